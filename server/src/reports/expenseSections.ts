import {
  type Expense,
  EXPENSE_CATEGORY_LABELS,
  findExpenseReceipt,
  findLiveRecord,
  formatAmount,
  formatDate,
  groupByKey,
  type HomeDocument,
  joinParts,
  sumExpenses,
} from '@gable/domain';

import { buildAmountColumn, buildDateColumn } from './columns';
import { drawTable } from './layout/drawTable';
import { CONTENT } from './layout/ReportWriter';
import { TEXT_STYLES } from './layout/textStyles';
import type { ReportContext } from './reportContext';

interface Receipt {
  /** "R1", by which the table of expenses refers to it. */
  reference: string;
  document: HomeDocument;
  expenses: Expense[];
}

/** By document id. */
type ReceiptMap = ReadonlyMap<string | undefined, Receipt>;

const IMAGE_GAP = 12;

/** Numbers the receipts in the order of `expenses`. One that several share is attached once. */
export function indexReceipts({ records }: ReportContext, expenses: Expense[]): ReceiptMap {
  const receipts = new Map<string, Receipt>();
  const expensesByDocument = groupByKey(expenses, (expense) =>
    findExpenseReceipt(expense, records),
  );
  for (const [document, group] of expensesByDocument) {
    if (!document) continue;
    receipts.set(document.id, { reference: `R${receipts.size + 1}`, document, expenses: group });
  }
  return receipts;
}

export function drawExpenseTable(
  { writer, records, currency }: ReportContext,
  table: { heading: string; emptyMessage: string; rows: Expense[] },
  receipts: ReceiptMap,
): Promise<void> {
  const getReference = (expense: Expense): string | undefined =>
    receipts.get(findExpenseReceipt(expense, records)?.id)?.reference;

  return drawTable<Expense>(writer, {
    ...table,
    columns: [
      { ...buildDateColumn('Date', (expense) => expense.date), total: 'Total' },
      {
        label: 'Paid to',
        getText: (expense) =>
          expense.vendor || findLiveRecord(records.contractors, expense.contractorId)?.name,
        getDetail: (expense) => expense.note,
      },
      {
        label: 'Category',
        width: 112,
        getText: (expense) => EXPENSE_CATEGORY_LABELS[expense.category],
        getDetail: (expense) => findLiveRecord(records.units, expense.unitId)?.label,
      },
      { label: 'Receipt', width: 48, getText: getReference, getDestination: getReference },
      buildAmountColumn('Amount', currency, (row) => row.amountCents, sumExpenses(table.rows)),
    ],
  });
}

function describeReceiptExpenses({ currency }: ReportContext, expenses: Expense[]): string {
  const [expense] = expenses;
  const amountText = formatAmount(sumExpenses(expenses), currency);
  if (!expense || expenses.length > 1) return `${expenses.length} expenses · ${amountText}`;
  return joinParts([formatDate(expense.date), expense.vendor, amountText]);
}

async function drawReceiptPage(
  context: ReportContext,
  { reference, document, expenses }: Receipt,
  pageIndex: number,
): Promise<void> {
  const { writer, images } = context;
  const heading = `Receipt ${reference} · ${document.title}`;
  const pageCount = document.pageKeys.length;
  await writer.startPage();
  if (pageIndex === 0) {
    writer.document.addNamedDestination(reference);
    writer.document.outline.addItem(heading);
  }
  const caption = joinParts([
    describeReceiptExpenses(context, expenses),
    pageCount > 1 && `sheet ${pageIndex + 1} of ${pageCount}`,
  ]);
  writer.drawBlock(writer.wrapBlock(heading, TEXT_STYLES.heading));
  writer.drawBlock(writer.wrapBlock(caption, TEXT_STYLES.paragraph));

  const pageKey = document.pageKeys[pageIndex];
  const image = pageKey && (await images.loadPage(pageKey));
  if (!image) return writer.drawParagraph('No image of this receipt is available.');
  writer.document.image(image, CONTENT.left, writer.y + IMAGE_GAP, {
    fit: [CONTENT.width, writer.remainingHeight - IMAGE_GAP],
    align: 'center',
  });
}

/** Gives each page of each receipt a page of the report, so that it stays legible in print. */
export async function drawReceipts(context: ReportContext, receipts: ReceiptMap): Promise<void> {
  for (const receipt of receipts.values()) {
    const pageCount = Math.max(receipt.document.pageKeys.length, 1);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      await drawReceiptPage(context, receipt, pageIndex);
    }
  }
}
