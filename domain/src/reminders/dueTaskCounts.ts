import type { HomeState } from '../mutations/homeState';
import type { CalendarDate } from '../rules/calendarDate';
import { listLiveRecords } from '../rules/deletion';
import { groupOpenTasks } from '../rules/urgency';

/** The number of tasks in each of the two bands on a home's Dashboard. */
export function countDueTasks(
  { home, records }: HomeState,
  today: CalendarDate,
): { overdueCount: number; upcomingCount: number } {
  const groups = groupOpenTasks(listLiveRecords(records.tasks), today, home.odometer);
  return { overdueCount: groups.overdue.length, upcomingCount: groups.upcoming.length };
}
