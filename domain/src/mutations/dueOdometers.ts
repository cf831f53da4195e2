import type { HomeChanges, HomeState } from './homeState';
import type { Edit, MutationContext } from './mutation';
import { countDaysBetween, toCalendarDate } from '../rules/calendarDate';
import { listLiveRecords } from '../rules/deletion';
import { computeFirstDueOdometer } from '../rules/recurrence';

/** Counting from an older service would make the tasks overdue as soon as a newer one is logged. */
const MAX_READING_AGE_DAYS = 30;

export function hasOdometerReading(edit: Edit): boolean {
  if (edit.type === 'completeTask') return edit.odometer !== undefined;
  return 'fields' in edit && typeof edit.fields.odometer === 'number';
}

/** Extends the `changes` of an odometer reading with a due reading for each task that lacks one. */
export function addMissingDueOdometers(
  state: HomeState,
  changes: HomeChanges,
  { now, revision }: MutationContext,
): HomeChanges {
  const { odometer } = changes.home ?? state.home;
  const { tasks: changedTasks = [], serviceEvents = [] } = changes.records;
  const today = toCalendarDate(new Date(now));
  const isStaleReading = serviceEvents.some(
    ({ date }) => countDaysBetween(date, today) > MAX_READING_AGE_DAYS,
  );
  if (odometer === null || isStaleReading) return changes;

  const scheduledTasks = listLiveRecords(state.records.tasks)
    .filter(
      (task) =>
        task.status === 'open' && task.odometerInterval !== null && task.dueOdometer === null,
    )
    .filter((task) => !changedTasks.some(({ id }) => id === task.id))
    .map((task) => ({
      ...task,
      dueOdometer: computeFirstDueOdometer(task, odometer),
      revision,
      updatedAt: now,
    }));
  if (scheduledTasks.length === 0) return changes;
  return {
    ...changes,
    records: { ...changes.records, tasks: [...changedTasks, ...scheduledTasks] },
  };
}
