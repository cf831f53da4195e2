import { findLiveRecord, listLiveRecords } from './deletion';
import { isPaymentType } from './documents';
import { getVendorKey } from './expenses';
import type { HomeDocument } from '../models/document';
import type { Expense } from '../models/expense';
import type { RecordMaps } from '../models/homeState';
import { countDaysBetween } from '../values/calendarDate';

/** Less than half a week, so that a weekly payment never matches the previous or next one. */
const MAX_RECEIPT_OFFSET_DAYS = 3;

/** The expense's own document or, failing that, the first receipt or work order of its service. */
export function findExpenseReceipt(
  expense: Expense,
  { documents, serviceEvents }: RecordMaps,
): HomeDocument | undefined {
  return (
    findLiveRecord(documents, expense.documentId) ??
    findLiveRecord(serviceEvents, expense.serviceEventId)
      ?.documentIds.map((id) => findLiveRecord(documents, id))
      .find((document) => document && isPaymentType(document.type))
  );
}

/** The expense that already records the payment on `receipt`, and that has no receipt yet. */
export function findMatchingExpense(
  receipt: Pick<Expense, 'amountCents' | 'date' | 'vendor'>,
  records: RecordMaps,
): Expense | undefined {
  return listLiveRecords(records.expenses).find(
    (expense) =>
      expense.amountCents === receipt.amountCents &&
      Math.abs(countDaysBetween(expense.date, receipt.date)) <= MAX_RECEIPT_OFFSET_DAYS &&
      // A typed vendor is often empty, or a part of the printed one.
      getVendorKey(receipt.vendor).includes(getVendorKey(expense.vendor)) &&
      !findExpenseReceipt(expense, records),
  );
}
