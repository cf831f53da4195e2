import {
  type CalendarDate,
  countDaysBetween,
  describeRecurrence,
  formatCount,
  formatDate,
  formatDistance,
  formatShortDate,
  formatWeekday,
  getDateUrgency,
  getTaskUrgency,
  type HomeFields,
  type Task,
  type TaskUrgency,
  UPCOMING_TASK_DAYS,
} from '@gable/domain';

import type { Fact } from '../components/data/FactList';
import type { TextBadgeProps } from '../components/ui/TextBadge';
import type { Tone } from '../styles/theme';

export const URGENCY_BANDS: Record<TaskUrgency, { title: string; tone: Tone }> = {
  overdue: { title: 'Overdue', tone: 'danger' },
  upcoming: { title: `Next ${UPCOMING_TASK_DAYS} days`, tone: 'success' },
  later: { title: 'Later', tone: 'muted' },
  undated: { title: 'No date', tone: 'muted' },
};

function buildDateBadge(due: CalendarDate, today: CalendarDate): TextBadgeProps {
  const dayCount = countDaysBetween(today, due);
  if (dayCount < 0) return { label: `${formatCount(-dayCount, 'day')} late`, tone: 'danger' };
  if (dayCount === 0) return { label: 'Today', tone: 'warning' };
  if (dayCount === 1) return { label: 'Tomorrow', tone: 'warning' };
  return { label: dayCount < 7 ? formatWeekday(due) : formatShortDate(due, today), tone: 'muted' };
}

function buildOdometerBadge(
  dueOdometer: number,
  home: HomeFields,
  urgency: TaskUrgency,
): TextBadgeProps {
  if (home.odometer === null) {
    return { label: `At ${formatDistance(dueOdometer, home)}`, tone: 'muted' };
  }
  const distance = formatDistance(Math.abs(dueOdometer - home.odometer), home);
  if (urgency === 'overdue') return { label: `${distance} over`, tone: 'danger' };
  return { label: `In ${distance}`, tone: urgency === 'upcoming' ? 'warning' : 'muted' };
}

/** When a task is due, by the date or the reading that comes first, or when it was done. */
export function buildDueBadge(
  task: Task,
  home: HomeFields,
  today: CalendarDate,
): TextBadgeProps | null {
  if (task.completedOn !== null) {
    return { label: `Done ${formatShortDate(task.completedOn, today)}`, tone: 'success' };
  }

  const urgency = getTaskUrgency(task, today, home.odometer);
  if (task.dueOdometer !== null && urgency !== getDateUrgency(task, today)) {
    return buildOdometerBadge(task.dueOdometer, home, urgency);
  }
  return task.due === null ? null : buildDateBadge(task.due, today);
}

export function listScheduleFacts(task: Task, home: HomeFields): Fact[] {
  const repeatsFromCompletion = task.recurrence !== 'none' && task.recurrenceBasis === 'completion';
  return [
    { label: 'Due', value: task.due && formatDate(task.due) },
    {
      label: task.due === null ? 'Due at' : 'Or, if sooner, at',
      value: task.dueOdometer !== null && formatDistance(task.dueOdometer, home),
    },
    {
      label: 'Done at',
      value: task.completedOdometer !== null && formatDistance(task.completedOdometer, home),
    },
    { label: 'Repeats', value: describeRecurrence(task, home) },
    { label: 'Repeats from', value: repeatsFromCompletion && 'The day it’s finished' },
  ];
}
