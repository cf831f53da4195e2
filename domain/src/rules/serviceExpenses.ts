import { findLiveRecord } from './deletion';
import { listAncestors } from './parts';
import type { Expense, ExpenseCategory, ExpenseFields } from '../models/expense';
import type { HomeKind } from '../models/home';
import type { RecordMaps } from '../models/homeState';
import type { ServiceEvent, ServiceEventFields } from '../models/serviceEvent';

/** The fields of a service event that its expense repeats. */
export type ServiceBill = Pick<ServiceEventFields, 'costCents' | 'date' | 'contractorId'>;

/** The expense that is linked to the service event or, failing that, to one of its documents. */
export function findServiceExpense(
  expenses: readonly Expense[],
  { id, documentIds }: Pick<ServiceEvent, 'id' | 'documentIds'>,
): Expense | undefined {
  return (
    expenses.find((expense) => expense.serviceEventId === id) ??
    expenses.find(({ documentId }) => documentId !== null && documentIds.includes(documentId))
  );
}

export function getDefaultServiceCategory(homeKind: HomeKind): ExpenseCategory {
  return homeKind === 'car' ? 'vehicle' : 'maintenance';
}

/** What a new expense takes from the service event. Null when the event has no cost, or cost 0. */
export function buildServiceExpenseFields(
  event: ServiceEventFields & { id: string },
  { contractors, items }: Pick<RecordMaps, 'contractors' | 'items'>,
): Partial<ExpenseFields> | null {
  if (!event.costCents) return null;
  const contractor = findLiveRecord(contractors, event.contractorId);
  const item = findLiveRecord(items, event.itemId);
  const itemWithUnit = item && [item, ...listAncestors(items, item)].find(({ unitId }) => unitId);
  return {
    serviceEventId: event.id,
    date: event.date,
    amountCents: event.costCents,
    note: event.description,
    vendor: contractor?.name ?? '',
    contractorId: contractor?.id ?? null,
    unitId: itemWithUnit?.unitId ?? null,
  };
}

/**
 * The changes that an edit of a service event propagates to its expense. A field of the expense
 * that already differed from `oldEvent` was set on purpose, and keeps its value.
 */
export function buildServiceExpenseChanges(
  expense: Expense,
  oldEvent: ServiceBill,
  newEvent: ServiceBill,
  contractors: RecordMaps['contractors'],
): Partial<ExpenseFields> {
  const getVendor = (event: ServiceBill): string =>
    contractors.get(event.contractorId ?? '')?.name ?? '';
  const shouldPropagate = (field: keyof ServiceBill, expenseValue: unknown): boolean =>
    expenseValue === oldEvent[field] && expenseValue !== newEvent[field];

  const changes: Partial<ExpenseFields> = {};
  if (newEvent.costCents !== null && shouldPropagate('costCents', expense.amountCents)) {
    changes.amountCents = newEvent.costCents;
  }
  if (shouldPropagate('date', expense.date)) changes.date = newEvent.date;
  if (shouldPropagate('contractorId', expense.contractorId)) {
    changes.contractorId = newEvent.contractorId;
    if (expense.vendor === getVendor(oldEvent)) changes.vendor = getVendor(newEvent);
  }
  return changes;
}
