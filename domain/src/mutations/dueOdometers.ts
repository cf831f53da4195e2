import type { Edit, MutationContext } from './mutation';
import type { HomeChanges, HomeState } from '../models/homeState';
import type { Task } from '../models/task';
import { listLiveRecords } from '../rules/deletion';
import { computeNextDueOdometer } from '../rules/recurrence';
import { countDaysBetween, toCalendarDate } from '../values/calendarDate';

/** Counting from an older service would make the tasks overdue as soon as a newer one is logged. */
const MAX_READING_AGE_DAYS = 30;

export function hasOdometerReading(edit: Edit): boolean {
  if (edit.type === 'completeTask') return edit.odometer !== undefined;
  return 'fields' in edit && typeof edit.fields.odometer === 'number';
}

/** Whether the mileage `task` has no due reading, or one counted from `incorrectOdometer`. */
function needsDueOdometer(task: Task, incorrectOdometer: number | null): boolean {
  if (task.status !== 'open' || task.odometerInterval === null) return false;
  return (
    task.dueOdometer === null || task.dueOdometer - task.odometerInterval === incorrectOdometer
  );
}

/** Extends the `changes` of an odometer reading with the mileage tasks that count from it. */
export function addDueOdometerChanges(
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

  // An odometer decreases only when a mistyped reading is corrected.
  const incorrectOdometer = odometer < (state.home.odometer ?? 0) ? state.home.odometer : null;
  const scheduledTasks = listLiveRecords(state.records.tasks)
    .filter((task) => needsDueOdometer(task, incorrectOdometer))
    .filter((task) => !changedTasks.some(({ id }) => id === task.id))
    .map((task) => ({
      ...task,
      dueOdometer: computeNextDueOdometer(task, odometer),
      revision,
      updatedAt: now,
    }));
  if (scheduledTasks.length === 0) return changes;
  return {
    ...changes,
    records: { ...changes.records, tasks: [...changedTasks, ...scheduledTasks] },
  };
}
