import {
  type CategoryTotal,
  type Currency,
  type Expense,
  type ExpenseFilter,
  filterExpenses,
  formatAmount,
  formatMonthName,
  getMonth,
  getYear,
  groupByKey,
  joinParts,
  listExpenseYears,
  sortNewestFirst,
  sumExpenses,
  sumExpensesByCategory,
  type Unit,
} from '@gable/domain';
import { useMemo, useState } from 'react';

import type { ListGroup } from '../../components/data/GroupedList';
import { useCurrency, useRecords } from '../core/useOpenHome';
import { useToday } from '../core/useToday';
import { useUnits } from '../homes/useUnits';

export interface ExpenseList {
  hasExpenses: boolean;
  /** The expenses that pass the filter, newest first. */
  matches: Expense[];
  groups: ListGroup<Expense>[];
  totalCents: number;
  categoryTotals: CategoryTotal[];
  filter: ExpenseFilter;
  updateFilter: (changes: Partial<ExpenseFilter>) => void;
  years: number[];
  /** Empty unless the home is multifamily. */
  units: Unit[];
}

function groupByMonth(
  expenses: Expense[],
  currency: Currency,
  showsYear: boolean,
): ListGroup<Expense>[] {
  const expensesByMonthStart = groupByKey(expenses, ({ date }) => `${date.slice(0, 7)}-01`);
  return [...expensesByMonthStart].map(([monthStart, rows]) => ({
    title: joinParts(
      [formatMonthName(getMonth(monthStart)), showsYear && String(getYear(monthStart))],
      ' ',
    ),
    value: formatAmount(sumExpenses(rows), currency),
    rows,
  }));
}

/** Starts on the current year or, when that has no expense, on the last year that has one. */
export function useExpenseList(): ExpenseList {
  const currency = useCurrency();
  const currentYear = getYear(useToday());
  const expenses = useRecords('expenses');
  const units = useUnits();
  const [chosenFilter, setChosenFilter] = useState<Partial<ExpenseFilter>>({});

  const expenseYears = useMemo(() => listExpenseYears(expenses), [expenses]);
  const defaultYear = expenseYears.find((expenseYear) => expenseYear <= currentYear) ?? null;
  const { year = defaultYear, category = null } = chosenFilter;
  // A deleted unit stops filtering.
  const unitId = units.find((unit) => unit.id === chosenFilter.unitId)?.id ?? null;
  const years = [...new Set([...expenseYears, currentYear, year ?? currentYear])].sort(
    (left, right) => right - left,
  );

  const summary = useMemo(() => {
    const matches = sortNewestFirst(filterExpenses(expenses, { year, category, unitId }));
    return {
      matches,
      groups: groupByMonth(matches, currency, year === null),
      totalCents: sumExpenses(matches),
      categoryTotals: sumExpensesByCategory(matches),
    };
  }, [category, currency, expenses, unitId, year]);

  return {
    ...summary,
    hasExpenses: expenses.length > 0,
    filter: { year, category, unitId },
    updateFilter: (changes) => setChosenFilter({ ...chosenFilter, ...changes }),
    years,
    units,
  };
}
