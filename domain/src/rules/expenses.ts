import type { Expense, ExpenseCategory } from '../models/expense';
import type { Home } from '../models/home';
import { groupByKey, sumValues } from '../utils/collections';
import { type CalendarDate, getMonth, getYear, sortNewestFirst } from '../values/calendarDate';
import { foldText } from '../values/text';

/** A null criterion matches every expense. */
export interface ExpenseFilter {
  year: number | null;
  category: ExpenseCategory | null;
  unitId: string | null;
}

export interface CategoryTotal {
  category: ExpenseCategory;
  totalCents: number;
}

export interface YearToDateSummary {
  totalCents: number;
  /** Twelve totals, January first. */
  monthlyTotalsCents: number[];
}

interface CostBasis {
  /** The capital improvements of every year, newest first. */
  improvements: Expense[];
  improvementsCents: number;
  /** Null when the home has no purchase price. */
  totalCents: number | null;
}

export function sumExpenses(expenses: readonly Expense[]): number {
  return sumValues(expenses, (expense) => expense.amountCents);
}

export function filterExpenses(
  expenses: readonly Expense[],
  { year = null, category = null, unitId = null }: Partial<ExpenseFilter>,
): Expense[] {
  return expenses.filter(
    (expense) =>
      (year === null || getYear(expense.date) === year) &&
      (category === null || expense.category === category) &&
      (unitId === null || expense.unitId === unitId),
  );
}

/** The years that have an expense, latest first. */
export function listExpenseYears(expenses: readonly Expense[]): number[] {
  const years = new Set(expenses.map((expense) => getYear(expense.date)));
  return [...years].sort((left, right) => right - left);
}

/** The categories that have an expense, largest total first. */
export function sumExpensesByCategory(expenses: readonly Expense[]): CategoryTotal[] {
  return [...groupByKey(expenses, (expense) => expense.category)]
    .map(([category, group]) => ({ category, totalCents: sumExpenses(group) }))
    .sort((left, right) => right.totalCents - left.totalCents);
}

/** Covers January 1 to `today`, so an expense with a later date does not count yet. */
export function summarizeYearToDate(
  expenses: readonly Expense[],
  today: CalendarDate,
): YearToDateSummary {
  const pastExpenses = filterExpenses(expenses, { year: getYear(today) }).filter(
    (expense) => expense.date <= today,
  );
  const expensesByMonth = groupByKey(pastExpenses, (expense) => getMonth(expense.date));
  return {
    totalCents: sumExpenses(pastExpenses),
    monthlyTotalsCents: Array.from({ length: 12 }, (_, monthIndex) =>
      sumExpenses(expensesByMonth.get(monthIndex + 1) ?? []),
    ),
  };
}

/** The purchase price plus the capital improvements. `expenses` excludes deleted ones. */
export function computeCostBasis(
  { purchasePriceCents }: Pick<Home, 'purchasePriceCents'>,
  expenses: readonly Expense[],
): CostBasis {
  const improvements = sortNewestFirst(
    filterExpenses(expenses, { category: 'capital_improvement' }),
  );
  const improvementsCents = sumExpenses(improvements);
  return {
    improvements,
    improvementsCents,
    totalCents: purchasePriceCents === null ? null : purchasePriceCents + improvementsCents,
  };
}

/** Equal for two spellings of a vendor that differ in case, accents or outer spaces. */
export function getVendorKey(vendor: string): string {
  return foldText(vendor.trim());
}

/** The latest expense of each vendor by `getVendorKey`, most recently paid first. */
export function indexLatestExpenseByVendor(expenses: readonly Expense[]): Map<string, Expense> {
  // Sorting and folding only the last day's expenses of each spelling keeps a long history cheap.
  const lastDateByVendor = new Map<string, CalendarDate>();
  for (const { vendor, date } of expenses) {
    if (date > (lastDateByVendor.get(vendor) ?? '')) lastDateByVendor.set(vendor, date);
  }
  const candidates = expenses.filter(({ vendor, date }) => date === lastDateByVendor.get(vendor));

  const expenseByVendorKey = new Map<string, Expense>();
  for (const expense of sortNewestFirst(candidates)) {
    const vendorKey = getVendorKey(expense.vendor);
    if (vendorKey !== '' && !expenseByVendorKey.has(vendorKey)) {
      expenseByVendorKey.set(vendorKey, expense);
    }
  }
  return expenseByVendorKey;
}
