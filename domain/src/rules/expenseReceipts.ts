import { findLiveRecord, listLiveRecords } from './deletion';
import { isPaymentType } from './documents';
import { getVendorKey } from './expenses';
import type { HomeDocument } from '../models/document';
import type { Expense } from '../models/expense';
import type { RecordMaps } from '../models/homeState';
import { countDaysBetween } from '../values/calendarDate';

/** Less than half a week, so that a weekly payment never matches the previous or next one. */
const MAX_PAYMENT_OFFSET_DAYS = 3;

type Payment = Pick<Expense, 'amountCents' | 'date' | 'vendor'>;

/** A typed vendor is often empty, or a part of the printed one. */
function isSamePayment(typedPayment: Payment, printedPayment: Payment): boolean {
  return (
    typedPayment.amountCents === printedPayment.amountCents &&
    Math.abs(countDaysBetween(typedPayment.date, printedPayment.date)) <= MAX_PAYMENT_OFFSET_DAYS &&
    getVendorKey(printedPayment.vendor).includes(getVendorKey(typedPayment.vendor))
  );
}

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
export function findMatchingExpense(receipt: Payment, records: RecordMaps): Expense | undefined {
  return listLiveRecords(records.expenses).find(
    (expense) => isSamePayment(expense, receipt) && !findExpenseReceipt(expense, records),
  );
}

/** The expense that already records the `payment` for a service, and that has no service yet. */
export function findUnlinkedExpense(payment: Payment, records: RecordMaps): Expense | undefined {
  return listLiveRecords(records.expenses).find(
    (expense) =>
      isSamePayment(payment, expense) &&
      !findLiveRecord(records.serviceEvents, expense.serviceEventId),
  );
}
