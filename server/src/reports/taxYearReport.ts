import {
  type CategoryTotal,
  type Expense,
  EXPENSE_CATEGORY_LABELS,
  filterExpenses,
  findLiveRecord,
  formatAmount,
  formatInteger,
  groupByKey,
  listLiveRecords,
  REPORT_TITLES,
  sortByText,
  sortNewestFirst,
  sumExpenses,
  sumExpensesByCategory,
} from '@gable/domain';

import { buildAmountColumn } from './columns';
import { drawExpenseTable, drawReceipts, indexReceipts } from './expenseSections';
import { drawTable } from './layout/drawTable';
import type { Report, ReportContext } from './reportContext';

interface UnitGroup {
  label: string;
  expenses: Expense[];
}

function drawCategoryTotals(
  { writer, currency }: ReportContext,
  heading: string,
  expenses: Expense[],
): Promise<void> {
  return drawTable<CategoryTotal>(writer, {
    heading,
    rows: sumExpensesByCategory(expenses),
    columns: [
      {
        label: 'Category',
        getText: (row) => EXPENSE_CATEGORY_LABELS[row.category],
        total: 'Total',
      },
      buildAmountColumn('Amount', currency, (row) => row.totalCents, sumExpenses(expenses)),
    ],
  });
}

/** Empty for a home with no units. */
function groupExpensesByUnit({ records }: ReportContext, expenses: Expense[]): UnitGroup[] {
  const units = sortByText(listLiveRecords(records.units), (unit) => unit.label);
  if (units.length === 0) return [];
  const expensesByUnit = groupByKey(expenses, ({ unitId }) =>
    findLiveRecord(records.units, unitId),
  );
  return [...units, undefined]
    .map((unit) => ({
      label: unit?.label ?? 'Whole building',
      expenses: expensesByUnit.get(unit) ?? [],
    }))
    .filter((group) => group.expenses.length > 0);
}

async function drawUnitTotals(context: ReportContext, expenses: Expense[]): Promise<void> {
  const { writer, currency } = context;
  const groups = groupExpensesByUnit(context, expenses);
  await drawTable<UnitGroup>(writer, {
    heading: 'Totals by unit',
    rows: groups,
    columns: [
      { label: 'Unit', getText: (row) => row.label, total: 'Total' },
      buildAmountColumn(
        'Amount',
        currency,
        (row) => sumExpenses(row.expenses),
        sumExpenses(expenses),
      ),
    ],
  });
  // A single group's table would repeat the totals by category.
  if (groups.length === 1) return;
  for (const group of groups) {
    await drawCategoryTotals(context, `${group.label}, by category`, group.expenses);
  }
}

async function drawTaxYear(context: ReportContext, year: number): Promise<void> {
  const { writer, records, currency } = context;
  const expenses = sortNewestFirst(
    filterExpenses(listLiveRecords(records.expenses), { year }),
  ).reverse();
  const receipts = indexReceipts(context, expenses);

  writer.drawFigures([
    { label: `Total spent (${currency})`, value: formatAmount(sumExpenses(expenses), currency) },
    { label: 'Expenses', value: formatInteger(expenses.length) },
    { label: 'Receipts', value: formatInteger(receipts.size) },
  ]);
  await drawCategoryTotals(context, 'Totals by category', expenses);
  await drawUnitTotals(context, expenses);
  await drawExpenseTable(
    context,
    {
      heading: 'All expenses',
      emptyMessage: `No expenses were recorded in ${year}.`,
      rows: expenses,
    },
    receipts,
  );
  await drawReceipts(context, receipts);
}

export function createTaxYearReport(year: number): Report {
  return {
    title: `${REPORT_TITLES['tax-year']} ${year}`,
    fileName: `tax-year-${year}.pdf`,
    tableNames: ['units', 'contractors', 'documents', 'serviceEvents', 'expenses'],
    drawContent: (context) => drawTaxYear(context, year),
  };
}
