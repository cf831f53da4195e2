import { formatCount } from '@gable/domain';
import type { ReactElement } from 'react';

import { CategoryBreakdown } from './CategoryBreakdown';
import { ExpenseFilters } from './ExpenseFilters';
import { ExpenseRow } from './ExpenseRow';
import { TotalPanel } from './TotalPanel';
import type { ExpenseList } from '../../hooks/expenses/useExpenseList';
import { EmptyState } from '../data/EmptyState';
import { GroupedList } from '../data/GroupedList';
import { ScrollContent } from '../layout/ScrollContent';

interface MonthlyExpenseListProps {
  list: ExpenseList;
  onAddExpense: () => void;
}

export function MonthlyExpenseList({ list, onAddExpense }: MonthlyExpenseListProps): ReactElement {
  if (!list.hasExpenses) {
    return (
      <ScrollContent>
        <EmptyState
          icon="cash-multiple"
          title="No expenses yet"
          message="Add what you spend, and the totals are ready at tax time."
          action={{ icon: 'plus', label: 'Add expense', onPress: onAddExpense }}
        />
      </ScrollContent>
    );
  }

  return (
    <GroupedList
      groups={list.groups}
      renderRow={(expense) => <ExpenseRow expense={expense} />}
      header={
        <>
          <ExpenseFilters list={list} />
          {list.matches.length > 0 && (
            <TotalPanel
              label={`Total · ${formatCount(list.matches.length, 'expense')}`}
              totalCents={list.totalCents}
            >
              <CategoryBreakdown totals={list.categoryTotals} />
            </TotalPanel>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="filter-outline"
          title="No matching expenses"
          message="Try another year or category."
          action={{
            variant: 'secondary',
            label: 'Show all expenses',
            onPress: () => list.updateFilter({ year: null, category: null, unitId: null }),
          }}
        />
      }
    />
  );
}
