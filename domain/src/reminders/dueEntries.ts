import type { DocumentType } from '../models/document';
import type { HomeState } from '../models/homeState';
import { listLiveRecords } from '../rules/deletion';
import { isItemWarranty } from '../rules/documents';
import { addDays, type CalendarDate } from '../values/calendarDate';
import { compareStrings } from '../values/text';

export const EXPIRY_REMINDER_DAYS = 30;

export type DueKind = 'task' | 'warranty' | 'policy';

/** A record that its user is reminded of on `reminderDate`. */
export interface DueEntry {
  id: string;
  table: 'tasks' | 'items' | 'documents';
  kind: DueKind;
  name: string;
  homeId: string;
  homeName: string;
  reminderDate: CalendarDate;
}

export const DUE_KIND_LABELS: Record<DueKind, string> = {
  task: 'Due today',
  warranty: `Warranty ends in ${EXPIRY_REMINDER_DAYS} days`,
  policy: `Policy ends in ${EXPIRY_REMINDER_DAYS} days`,
};

const DUE_KIND_BY_DOCUMENT_TYPE: Partial<Record<DocumentType, DueKind>> = {
  warranty: 'warranty',
  insurance: 'policy',
};

const reminderDateByEndDate = new Map<CalendarDate, CalendarDate>();

/** Memoized, because it runs for every warranty after each edit. */
function getExpiryReminderDate(endDate: CalendarDate): CalendarDate {
  const reminderDate =
    reminderDateByEndDate.get(endDate) ?? addDays(endDate, -EXPIRY_REMINDER_DAYS);
  reminderDateByEndDate.set(endDate, reminderDate);
  return reminderDate;
}

function listHomeEntries({ home, members, records }: HomeState, userId: string): DueEntry[] {
  const entries: DueEntry[] = [];
  const addEntry = (entry: Omit<DueEntry, 'homeId' | 'homeName'>): void =>
    void entries.push({ homeId: home.id, homeName: home.name, ...entry });
  const isOtherMember = (assigneeId: string | null): boolean =>
    assigneeId !== userId && members.some((member) => member.userId === assigneeId);

  for (const { id, title, due, status, assigneeId } of listLiveRecords(records.tasks)) {
    if (status !== 'open' || due === null || isOtherMember(assigneeId)) continue;
    addEntry({ id, table: 'tasks', kind: 'task', name: title, reminderDate: due });
  }
  for (const { id, name, warrantyEnd } of listLiveRecords(records.items)) {
    if (warrantyEnd === null) continue;
    const reminderDate = getExpiryReminderDate(warrantyEnd);
    addEntry({ id, table: 'items', kind: 'warranty', name, reminderDate });
  }
  for (const document of listLiveRecords(records.documents)) {
    const { id, title, type, expiresOn } = document;
    const kind = DUE_KIND_BY_DOCUMENT_TYPE[type];
    if (!kind || expiresOn === null || isItemWarranty(document, records.items)) continue;
    const reminderDate = getExpiryReminderDate(expiresOn);
    addEntry({ id, table: 'documents', kind, name: title, reminderDate });
  }
  return entries;
}

/** The open, dated tasks that are `userId`'s or unassigned, and every warranty and policy. */
export function listDueEntries(homes: Iterable<HomeState>, userId: string): DueEntry[] {
  return [...homes].flatMap((homeState) => listHomeEntries(homeState, userId));
}

/** Returns a copy in an order that does not depend on the order in which records were loaded. */
export function sortDueEntries(entries: readonly DueEntry[]): DueEntry[] {
  return [...entries].sort(
    (left, right) =>
      compareStrings(left.homeName, right.homeName) || compareStrings(left.name, right.name),
  );
}
