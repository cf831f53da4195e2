import { MAX_ODOMETER } from '../limits';
import { formatDistance } from './homes';
import type { HomeFields } from '../models/home';
import { type Recurrence, RECURRENCE_LABELS, type Task } from '../models/task';
import {
  addDays,
  addMonths,
  type CalendarDate,
  getDayOfMonth,
  isCalendarDate,
} from '../values/calendarDate';
import { formatCount } from '../values/text';

type RecurrenceRule = Pick<Task, 'recurrence' | 'interval' | 'odometerInterval'>;
type MileageRule = Pick<Task, 'dueOdometer' | 'odometerInterval'>;
type Schedule = Pick<Task, 'due' | 'anchorDay' | 'dueOdometer'>;

interface Period {
  unit: 'day' | 'month';
  length: number;
  noun: string;
}

export const RECURRENCE_PERIODS: Record<Exclude<Recurrence, 'none'>, Period> = {
  daily: { unit: 'day', length: 1, noun: 'day' },
  weekly: { unit: 'day', length: 7, noun: 'week' },
  monthly: { unit: 'month', length: 1, noun: 'month' },
  quarterly: { unit: 'month', length: 3, noun: 'quarter' },
  yearly: { unit: 'month', length: 12, noun: 'year' },
};

export function isRecurring(task: RecurrenceRule): boolean {
  return task.recurrence !== 'none' || task.odometerInterval !== null;
}

export function isMileageTask(task: MileageRule): boolean {
  return task.dueOdometer !== null || task.odometerInterval !== null;
}

/** The date from which the next occurrence is counted, and the day of month that it keeps. */
function getSeriesAnchor(
  task: Task,
  completedOn: CalendarDate,
): { date: CalendarDate; day: number } {
  if (task.due === null || task.recurrenceBasis === 'completion') {
    return { date: completedOn, day: getDayOfMonth(completedOn) };
  }
  return { date: task.due, day: task.anchorDay ?? getDayOfMonth(task.due) };
}

/** Null when the task does not repeat by date, or the result is past the year 9999. */
export function computeNextDueDate(task: Task, completedOn: CalendarDate): CalendarDate | null {
  if (task.recurrence === 'none') return null;
  const period = RECURRENCE_PERIODS[task.recurrence];
  const anchor = getSeriesAnchor(task, completedOn);
  const unitCount = period.length * task.interval;
  const nextDue =
    period.unit === 'day'
      ? addDays(anchor.date, unitCount)
      : addMonths(anchor.date, unitCount, anchor.day);
  return isCalendarDate(nextDue) ? nextDue : null;
}

export function computeNextDueOdometer(task: MileageRule, odometer: number | null): number | null {
  const startOdometer = odometer ?? task.dueOdometer;
  if (task.odometerInterval === null || startOdometer === null) return null;
  return Math.min(startOdometer + task.odometerInterval, MAX_ODOMETER);
}

/** The task's own due reading or, without one, one interval after the car's `odometer`. */
export function computeFirstDueOdometer(task: MileageRule, odometer: number | null): number | null {
  return task.dueOdometer ?? computeNextDueOdometer(task, odometer);
}

/** The schedule that follows completing `task` on `completedOn` at the reading `odometer`. */
export function computeNextSchedule(
  task: Task,
  completedOn: CalendarDate,
  odometer: number | null,
): Schedule {
  const due = computeNextDueDate(task, completedOn);
  const isMonthBased =
    task.recurrence !== 'none' && RECURRENCE_PERIODS[task.recurrence].unit === 'month';
  return {
    due,
    anchorDay: due !== null && isMonthBased ? getSeriesAnchor(task, completedOn).day : null,
    dueOdometer: computeNextDueOdometer(task, odometer),
  };
}

/** The schedule that follows skipping `task` on `skippedOn`, when the car reads `odometer`. */
export function computeScheduleAfterSkip(
  task: Task,
  skippedOn: CalendarDate,
  odometer: number | null,
): Schedule {
  // Counting from a skippedOn before the due date could return the skipped date itself.
  const isOverdue = task.due !== null && task.due < skippedOn;
  const recurrenceBasis = isOverdue ? task.recurrenceBasis : 'due';
  return computeNextSchedule({ ...task, recurrenceBasis }, skippedOn, task.dueOdometer ?? odometer);
}

/** "Quarterly", "Every 2 weeks" or "Every 5,000 mi or 6 months"; null for a one-time task. */
export function describeRecurrence(task: RecurrenceRule, home: HomeFields): string | null {
  const distance =
    task.odometerInterval === null ? null : formatDistance(task.odometerInterval, home);
  if (task.recurrence === 'none') return distance && `Every ${distance}`;

  const duration = formatCount(task.interval, RECURRENCE_PERIODS[task.recurrence].noun);
  if (distance) return `Every ${distance} or ${duration}`;
  return task.interval === 1 ? RECURRENCE_LABELS[task.recurrence] : `Every ${duration}`;
}
