import { findLiveRecord, listLiveRecords } from './deletion';
import type { Item } from '../models/item';
import type { Project } from '../models/project';
import type { ServiceEvent, ServiceEventFields } from '../models/serviceEvent';
import type { Task } from '../models/task';
import { type CalendarDate, countDaysBetween, sortNewestFirst } from '../values/calendarDate';

/** Allows for a delayed job, and excludes another season's project of the same title. */
const MAX_SCHEDULE_OFFSET_DAYS = 90;

/** A deleted item's service events are hidden with it. */
export function isHiddenWithItem(event: ServiceEvent, items: ReadonlyMap<string, Item>): boolean {
  return event.itemId !== null && !findLiveRecord(items, event.itemId);
}

/** The visible service events of a home, newest first. */
export function listServiceHistory(
  serviceEvents: ReadonlyMap<string, ServiceEvent>,
  items: ReadonlyMap<string, Item>,
): ServiceEvent[] {
  return sortNewestFirst(
    listLiveRecords(serviceEvents).filter((event) => !isHiddenWithItem(event, items)),
  );
}

/** The service event that records doing `task` on `date` at the reading `odometer`. */
export function buildTaskServiceFields(
  { title, itemId, contractorId }: Task,
  date: CalendarDate,
  odometer: number | null,
): Partial<ServiceEventFields> {
  return { description: title, date, itemId, contractorId, odometer };
}

/** The event among `serviceEvents` that has the done `task`'s completion date, item and title. */
export function findTaskServiceEvent(
  task: Task,
  serviceEvents: readonly ServiceEvent[],
): ServiceEvent | undefined {
  return serviceEvents.find(
    ({ date, itemId, description }) =>
      date === task.completedOn && itemId === task.itemId && description.startsWith(task.title),
  );
}

/** The service event that records a done `project`, on the first of its items that still exists. */
export function buildProjectServiceFields(
  { title, scheduledDate, estimateCents, itemIds, contractorId }: Project,
  items: ReadonlyMap<string, Item>,
  today: CalendarDate,
): Partial<ServiceEventFields> {
  return {
    description: title,
    date: scheduledDate !== null && scheduledDate < today ? scheduledDate : today,
    costCents: estimateCents,
    itemId: itemIds.find((itemId) => findLiveRecord(items, itemId)) ?? null,
    contractorId,
  };
}

/** The event among `serviceEvents` with the `project`'s title, near its date, and on no other item. */
export function findProjectServiceEvent(
  { title, scheduledDate, itemIds }: Project,
  serviceEvents: readonly ServiceEvent[],
): ServiceEvent | undefined {
  const isNearSchedule = (date: CalendarDate): boolean =>
    scheduledDate === null ||
    Math.abs(countDaysBetween(scheduledDate, date)) <= MAX_SCHEDULE_OFFSET_DAYS;
  const isInScope = (itemId: string | null): boolean =>
    itemId === null || itemIds.length === 0 || itemIds.includes(itemId);

  return serviceEvents.find(
    ({ description, date, itemId }) =>
      description.startsWith(title) && isNearSchedule(date) && isInScope(itemId),
  );
}
