import { buildServiceExpenseFields, findServiceExpense, type ServiceEvent } from '@gable/domain';
import type { ReactElement } from 'react';

import { ExpenseRow } from './ExpenseRow';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHomeState, useRecords } from '../../hooks/core/useOpenHome';
import { FilledButton } from '../buttons/FilledButton';
import { RowCard } from '../data/Card';
import { Section } from '../data/Section';

/** The expense that paid for a service event or, when its cost is in no expense, the offer to add one. */
export function ServiceExpenseSection({ event }: { event: ServiceEvent }): ReactElement | null {
  const navigation = useAppNavigation();
  const records = useHomeState((state) => state.records);
  const expense = findServiceExpense(useRecords('expenses'), event);
  if (expense) {
    return (
      <Section title="Expense">
        <RowCard>
          <ExpenseRow expense={expense} />
        </RowCard>
      </Section>
    );
  }

  const initialFields = buildServiceExpenseFields(event, records);
  if (!initialFields) return null;
  return (
    <FilledButton
      variant="secondary"
      icon="cash-plus"
      label="Add as an expense"
      onPress={() => navigation.navigate('ExpenseForm', { initialFields })}
    />
  );
}
