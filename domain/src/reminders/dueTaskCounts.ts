import type { HomeState } from '../models/homeState';
import { listLiveRecords } from '../rules/deletion';
import { groupOpenTasks } from '../rules/urgency';
import type { CalendarDate } from '../values/calendarDate';

/** The number of tasks in each of the two bands on a home's Dashboard. */
export function countDueTasks(
  { home, records }: HomeState,
  today: CalendarDate,
): { overdueCount: number; upcomingCount: number } {
  const groups = groupOpenTasks(listLiveRecords(records.tasks), today, home.odometer);
  return { overdueCount: groups.overdue.length, upcomingCount: groups.upcoming.length };
}
