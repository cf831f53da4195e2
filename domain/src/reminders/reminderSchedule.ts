import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';

import { DUE_KIND_LABELS, type DueEntry, sortDueEntries } from './dueEntries';
import { calendarDateSchema, idSchema } from '../models/fields';
import { groupByKey } from '../utils/collections';
import { type CalendarDate, toLocalNoon } from '../values/calendarDate';
import { compareStrings, formatCount, formatInteger, joinParts } from '../values/text';

/** iOS keeps at most 64 pending notifications per app. */
const MAX_REMINDER_COUNT = 60;
const MAX_NAMED_ENTRY_COUNT = 3;
const REMINDER_ID_NAMESPACE = '6d1f3a52-8c0e-4b7a-9f24-51e7c9b0d3a8';

/** What a tap on a reminder opens. */
export const reminderTargetSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('record'),
    homeId: idSchema,
    table: z.enum(['tasks', 'items', 'documents']),
    recordId: idSchema,
  }),
  z.object({ type: z.literal('taskList'), homeId: idSchema }),
  z.object({ type: z.literal('dueList'), date: calendarDateSchema }),
]);

type ReminderTarget = z.infer<typeof reminderTargetSchema>;

interface ReminderContent {
  title: string;
  body: string;
  target: ReminderTarget;
}

export interface Reminder extends ReminderContent {
  /** Derived from the other fields, so two reminders with one id are identical. */
  id: string;
  date: CalendarDate;
  triggerAtMs: number;
}

function describeSingleEntry({
  id,
  table,
  kind,
  name,
  homeId,
  homeName,
}: DueEntry): ReminderContent {
  return {
    title: name,
    body: joinParts([DUE_KIND_LABELS[kind], homeName]),
    target: { type: 'record', homeId, table, recordId: id },
  };
}

function describeEntries(date: CalendarDate, entries: DueEntry[]): ReminderContent {
  const [firstEntry] = entries;
  if (firstEntry && entries.length === 1) return describeSingleEntry(firstEntry);

  const unnamedCount = entries.length - MAX_NAMED_ENTRY_COUNT;
  const body = joinParts([
    ...entries
      .slice(0, MAX_NAMED_ENTRY_COUNT)
      .map(({ kind, name }) => (kind === 'task' ? name : `${name} (${kind} ending)`)),
    unnamedCount > 0 && `${formatInteger(unnamedCount)} more`,
  ]);
  if (
    firstEntry &&
    entries.every(({ kind, homeId }) => kind === 'task' && homeId === firstEntry.homeId)
  ) {
    return {
      title: joinParts([`${formatCount(entries.length, 'task')} due today`, firstEntry.homeName]),
      body,
      target: { type: 'taskList', homeId: firstEntry.homeId },
    };
  }
  return {
    title: `${formatCount(entries.length, 'reminder')} for today`,
    body,
    target: { type: 'dueList', date },
  };
}

/** The entries of the nearest `maxDayCount` days that have any, from `today` on. */
export function groupEntriesByDay(
  entries: readonly DueEntry[],
  today: CalendarDate,
  maxDayCount: number,
): { date: CalendarDate; entries: DueEntry[] }[] {
  const upcomingEntries = entries.filter((entry) => entry.reminderDate >= today);
  return [...groupByKey(upcomingEntries, (entry) => entry.reminderDate)]
    .sort(([leftDate], [rightDate]) => compareStrings(leftDate, rightDate))
    .slice(0, maxDayCount)
    .map(([date, dayEntries]) => ({ date, entries: sortDueEntries(dayEntries) }));
}

/** One reminder per day that has entries, at the local `hour`. Today's is included after its hour too. */
export function buildReminderSchedule(
  entries: readonly DueEntry[],
  today: CalendarDate,
  hour: number,
): Reminder[] {
  return groupEntriesByDay(entries, today, MAX_REMINDER_COUNT).map((day) => {
    const fields = {
      date: day.date,
      triggerAtMs: toLocalNoon(day.date).setHours(hour),
      ...describeEntries(day.date, day.entries),
    };
    return { id: createUuidV5(JSON.stringify(fields), REMINDER_ID_NAMESPACE), ...fields };
  });
}
