import Papa from 'papaparse';

import { ESCAPED_TEXT_PATTERN, formatSpecsCell } from './cellText';
import { DOCUMENT_TYPE_LABELS } from '../models/document';
import { type Expense, EXPENSE_CATEGORY_LABELS } from '../models/expense';
import type { HomeState } from '../models/homeState';
import { ITEM_CATEGORY_LABELS } from '../models/item';
import { PROJECT_STATUS_LABELS } from '../models/project';
import { findLiveRecord, listLiveRecords } from '../rules/deletion';
import { findExpenseReceipt } from '../rules/expenseReceipts';
import { getOdometerUnit } from '../rules/homes';
import { describeRecurrence } from '../rules/recurrence';
import { listServiceHistory } from '../rules/serviceHistory';
import { sortTasksByDueDate } from '../rules/urgency';
import { formatPlainAmount, getCurrency } from '../values/money';
import { joinParts, sortByText } from '../values/text';

type Cell = string | number | null | undefined;

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

function buildCsv<Value>(
  records: readonly Value[],
  cellGetterByHeading: Record<string, (record: Value) => Cell>,
): string {
  const cellGetters = Object.values(cellGetterByHeading);
  const rows = records.map((record) => cellGetters.map((getCell) => getCell(record)));
  const text = Papa.unparse([Object.keys(cellGetterByHeading), ...rows], {
    escapeFormulae: ESCAPED_TEXT_PATTERN,
    // Excel splits unquoted cells at semicolons in locales that use a decimal comma.
    quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return BYTE_ORDER_MARK + text;
}

function formatOptionalAmount(cents: number | null): string | null {
  return cents === null ? null : formatPlainAmount(cents);
}

function joinNames(names: (string | undefined)[]): string {
  return joinParts(names, '\n');
}

export function buildUnitsCsv({ records }: HomeState): string {
  const units = sortByText(listLiveRecords(records.units), (unit) => unit.label);
  return buildCsv(units, { Name: (unit) => unit.label, ID: (unit) => unit.id });
}

export function buildContractorsCsv({ records }: HomeState): string {
  const contractors = sortByText(listLiveRecords(records.contractors), ({ name }) => name);
  return buildCsv(contractors, {
    Name: (contractor) => contractor.name,
    Trade: (contractor) => contractor.trade,
    Phone: (contractor) => contractor.phone,
    Email: (contractor) => contractor.email,
    Notes: (contractor) => contractor.notes,
    ID: (contractor) => contractor.id,
  });
}

export function buildItemsCsv({ home, records }: HomeState): string {
  const items = sortByText(listLiveRecords(records.items), (item) => item.name);
  return buildCsv(items, {
    Name: (item) => item.name,
    Category: (item) => ITEM_CATEGORY_LABELS[item.category],
    'Part of': (item) => findLiveRecord(records.items, item.parentItemId)?.name,
    Unit: (item) => findLiveRecord(records.units, item.unitId)?.label,
    Location: (item) => item.location,
    Brand: (item) => item.brand,
    Model: (item) => item.model,
    'Serial number': (item) => item.serial,
    'Purchase date': (item) => item.purchaseDate,
    'Purchase price': (item) => formatOptionalAmount(item.purchasePriceCents),
    Currency: () => getCurrency(home.country),
    'Warranty end': (item) => item.warrantyEnd,
    Specs: formatSpecsCell,
    'Reorder link': (item) => item.reorderUrl,
    Notes: (item) => item.notes,
    ID: (item) => item.id,
    'Part of ID': (item) => findLiveRecord(records.items, item.parentItemId)?.id,
  });
}

export function buildDocumentsCsv({ home, records }: HomeState): string {
  const documents = sortByText(listLiveRecords(records.documents), ({ title }) => title);
  return buildCsv(documents, {
    Title: (document) => document.title,
    Type: (document) => DOCUMENT_TYPE_LABELS[document.type],
    Date: (document) => document.docDate,
    Vendor: (document) => document.vendor,
    Amount: (document) => formatOptionalAmount(document.amountCents),
    Currency: () => getCurrency(home.country),
    Item: (document) => findLiveRecord(records.items, document.itemId)?.name,
    Expires: (document) => document.expiresOn,
    'Policy number': (document) => document.policyNumber,
    Pages: (document) => document.pageKeys.length,
    ID: (document) => document.id,
  });
}

export function buildServiceEventsCsv({ home, records }: HomeState): string {
  return buildCsv(listServiceHistory(records.serviceEvents, records.items), {
    Date: (event) => event.date,
    'Work done': (event) => event.description,
    Item: (event) => findLiveRecord(records.items, event.itemId)?.name,
    Contractor: (event) => findLiveRecord(records.contractors, event.contractorId)?.name,
    Cost: (event) => formatOptionalAmount(event.costCents),
    Currency: () => getCurrency(home.country),
    Odometer: (event) => event.odometer,
    'Odometer unit': (event) => (event.odometer === null ? null : getOdometerUnit(home)),
    Documents: (event) =>
      joinNames(event.documentIds.map((id) => findLiveRecord(records.documents, id)?.title)),
    ID: (event) => event.id,
    'Item ID': (event) => event.itemId,
  });
}

export function buildTasksCsv({ home, members, records }: HomeState): string {
  return buildCsv(sortTasksByDueDate(listLiveRecords(records.tasks)), {
    Title: (task) => task.title,
    Status: (task) => (task.status === 'done' ? 'Done' : 'Open'),
    'Due date': (task) => task.due,
    'Due odometer': (task) => task.dueOdometer,
    Repeats: (task) => describeRecurrence(task, home),
    'Completed on': (task) => task.completedOn,
    'Completed odometer': (task) => task.completedOdometer,
    'Assigned to': (task) => members.find(({ userId }) => userId === task.assigneeId)?.displayName,
    Item: (task) => findLiveRecord(records.items, task.itemId)?.name,
    Contractor: (task) => findLiveRecord(records.contractors, task.contractorId)?.name,
    Notes: (task) => task.notes,
    ID: (task) => task.id,
  });
}

/** One row for each of `expenses`, in the given order. */
export function buildExpensesCsv(
  expenses: readonly Expense[],
  { home, records }: HomeState,
): string {
  return buildCsv(expenses, {
    Date: (expense) => expense.date,
    Vendor: (expense) => expense.vendor,
    Category: (expense) => EXPENSE_CATEGORY_LABELS[expense.category],
    Amount: (expense) => formatPlainAmount(expense.amountCents),
    Currency: () => getCurrency(home.country),
    Unit: (expense) => findLiveRecord(records.units, expense.unitId)?.label,
    Contractor: (expense) => findLiveRecord(records.contractors, expense.contractorId)?.name,
    Note: (expense) => expense.note,
    Receipt: (expense) => findExpenseReceipt(expense, records)?.title,
    'Linked service': (expense) =>
      findLiveRecord(records.serviceEvents, expense.serviceEventId)?.description,
    ID: (expense) => expense.id,
  });
}

export function buildProjectsCsv({ home, records }: HomeState): string {
  const projects = sortByText(listLiveRecords(records.projects), ({ title }) => title);
  return buildCsv(projects, {
    Title: (project) => project.title,
    Status: (project) => PROJECT_STATUS_LABELS[project.status],
    Scope: (project) => project.scope,
    Contractor: (project) => findLiveRecord(records.contractors, project.contractorId)?.name,
    Estimate: (project) => formatOptionalAmount(project.estimateCents),
    Currency: () => getCurrency(home.country),
    'Scheduled date': (project) => project.scheduledDate,
    Items: (project) =>
      joinNames(project.itemIds.map((id) => findLiveRecord(records.items, id)?.name)),
    ID: (project) => project.id,
  });
}
