import { isProjectClosed } from './projectStatus';
import type { Project } from '../models/project';
import type { Task } from '../models/task';
import { type CalendarDate, countDaysBetween } from '../values/calendarDate';
import { compareStrings } from '../values/text';

export const UPCOMING_TASK_DAYS = 7;
export const EXPIRY_NOTICE_DAYS = 60;
/** A mileage task counts as upcoming within this many miles or kilometres. */
const UPCOMING_TASK_DISTANCE = 500;

export const TASK_URGENCIES = ['overdue', 'upcoming', 'later', 'undated'] as const;

export type TaskUrgency = (typeof TASK_URGENCIES)[number];

function classifyRemainder(remainder: number, upcomingThreshold: number): TaskUrgency {
  if (remainder < 0) return 'overdue';
  return remainder <= upcomingThreshold ? 'upcoming' : 'later';
}

export function getDateUrgency(task: Task, today: CalendarDate): TaskUrgency {
  if (task.due === null) return 'undated';
  return classifyRemainder(countDaysBetween(today, task.due), UPCOMING_TASK_DAYS);
}

function getOdometerUrgency(task: Task, odometer: number | null): TaskUrgency {
  if (task.dueOdometer === null) return 'undated';
  if (odometer === null) return 'later';
  return classifyRemainder(task.dueOdometer - odometer, UPCOMING_TASK_DISTANCE);
}

/** The urgency by date or by the car's `odometer`, whichever comes first. */
export function getTaskUrgency(
  task: Task,
  today: CalendarDate,
  odometer: number | null,
): TaskUrgency {
  const dateUrgency = getDateUrgency(task, today);
  const odometerUrgency = getOdometerUrgency(task, odometer);
  return TASK_URGENCIES.indexOf(odometerUrgency) < TASK_URGENCIES.indexOf(dateUrgency)
    ? odometerUrgency
    : dateUrgency;
}

const LAST_DATE = '9999-12-31';

export function sortTasksByDueDate(tasks: readonly Task[]): Task[] {
  return [...tasks].sort(
    (left, right) =>
      compareStrings(left.due ?? LAST_DATE, right.due ?? LAST_DATE) ||
      compareStrings(left.title, right.title),
  );
}

/** The open ones among `tasks` by urgency, earliest due date first. */
export function groupOpenTasks(
  tasks: readonly Task[],
  today: CalendarDate,
  odometer: number | null,
): Record<TaskUrgency, Task[]> {
  const groups: Record<TaskUrgency, Task[]> = { overdue: [], upcoming: [], later: [], undated: [] };
  for (const task of sortTasksByDueDate(tasks.filter(({ status }) => status === 'open'))) {
    groups[getTaskUrgency(task, today, odometer)].push(task);
  }
  return groups;
}

/** The done ones among `tasks`, newest first. */
export function listDoneTasks(tasks: readonly Task[]): Task[] {
  return tasks
    .filter((task) => task.status === 'done')
    .sort(
      (left, right) =>
        compareStrings(right.completedOn ?? '', left.completedOn ?? '') ||
        compareStrings(right.completedAt ?? '', left.completedAt ?? ''),
    );
}

export function compareScheduledDates(left: Project, right: Project): number {
  return compareStrings(left.scheduledDate ?? '', right.scheduledDate ?? '');
}

/** The open projects dated from `today` through the last day of upcoming tasks, earliest first. */
export function listUpcomingProjects(projects: readonly Project[], today: CalendarDate): Project[] {
  return projects
    .filter(
      ({ status, scheduledDate }) =>
        !isProjectClosed(status) &&
        scheduledDate !== null &&
        scheduledDate >= today &&
        countDaysBetween(today, scheduledDate) <= UPCOMING_TASK_DAYS,
    )
    .sort(compareScheduledDates);
}

export function isExpiringSoon(endDate: CalendarDate, today: CalendarDate): boolean {
  return endDate >= today && countDaysBetween(today, endDate) <= EXPIRY_NOTICE_DAYS;
}
