import type { CatalogTask } from './catalogEntry';
import { MAX_ODOMETER } from '../limits';
import type { Home } from '../models/home';
import { getOdometerUnit } from '../rules/homes';
import { RECURRENCE_PERIODS } from '../rules/recurrence';
import {
  addDays,
  addMonths,
  type CalendarDate,
  getDayOfMonth,
  getMonth,
} from '../values/calendarDate';

interface FirstSchedule {
  due: CalendarDate;
  dueOdometer: number | null;
  odometerInterval: number | null;
}

/** Countries and territories where most people live south of the equator. */
const SOUTHERN_COUNTRY_CODES = new Set(
  `AO AQ AR AS AU BI BO BR BV BW CC CD CG CK CL CX EC FJ FK GS HM ID IO KE KM LS MG MU MW MZ NA NC
  NF NR NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT ZA ZM ZW`.split(
    /\s+/,
  ),
);

const DAYS_PER_WEEK = 7;
const WEEKS_PER_MONTH = 4;
const DAYS_PER_MONTH = 30;
const FIRST_TASK_DELAY_DAYS = 3;

/** The length of one period of `task` in its unit, days or months. */
function getPeriodLength({ recurrence, interval = 1 }: CatalogTask): number {
  return RECURRENCE_PERIODS[recurrence].length * interval;
}

export function estimatePeriodDays(task: CatalogTask): number {
  const isMonthBased = RECURRENCE_PERIODS[task.recurrence].unit === 'month';
  return getPeriodLength(task) * (isMonthBased ? DAYS_PER_MONTH : 1);
}

/** A date in the nearest month of a series that includes `month`, the current month included. */
function computeSeasonalDate(
  task: CatalogTask,
  month: number,
  taskIndex: number,
  today: CalendarDate,
): CalendarDate {
  const monthOffset = (month - getMonth(today) + 12) % getPeriodLength(task);
  const dayOfMonth = FIRST_TASK_DELAY_DAYS + (taskIndex % WEEKS_PER_MONTH) * DAYS_PER_WEEK;
  const minDayOfMonth = monthOffset === 0 ? getDayOfMonth(today) + FIRST_TASK_DELAY_DAYS : 1;
  return addMonths(today, monthOffset, Math.max(dayOfMonth, minDayOfMonth));
}

/** One week later for each `taskIndex`, wrapping around so that the delay is at most one period. */
function computeStaggeredDate(
  task: CatalogTask,
  taskIndex: number,
  today: CalendarDate,
): CalendarDate {
  const delayDays = FIRST_TASK_DELAY_DAYS + taskIndex * DAYS_PER_WEEK;
  return addDays(today, ((delayDays - 1) % estimatePeriodDays(task)) + 1);
}

/** When `task` is first due. `taskIndex` staggers the tasks that are added together. */
export function computeFirstSchedule(
  task: CatalogTask,
  taskIndex: number,
  home: Home,
  today: CalendarDate,
): FirstSchedule {
  const odometerInterval = task.odometerInterval?.[getOdometerUnit(home)] ?? null;

  if (odometerInterval !== null && home.odometer !== null) {
    // The last service is unknown, so the task is due at the next multiple of odometerInterval.
    const remainingDistance = odometerInterval - (home.odometer % odometerInterval);
    const remainingDays = (estimatePeriodDays(task) * remainingDistance) / odometerInterval;
    return {
      due: addDays(today, Math.ceil(remainingDays)),
      dueOdometer: Math.min(home.odometer + remainingDistance, MAX_ODOMETER),
      odometerInterval,
    };
  }

  const hemisphereOffset = SOUTHERN_COUNTRY_CODES.has(home.country) ? 6 : 0;
  const due =
    task.month === undefined
      ? computeStaggeredDate(task, taskIndex, today)
      : computeSeasonalDate(task, task.month + hemisphereOffset, taskIndex, today);
  return { due, dueOdometer: null, odometerInterval };
}
