import { findLiveRecord, listLiveRecords } from './deletion';
import type { Item } from '../models/item';
import type { ServiceEvent, ServiceEventFields } from '../models/serviceEvent';
import type { Task } from '../models/task';
import { type CalendarDate, sortNewestFirst } from '../values/calendarDate';

/** The service events of a home, newest first. A deleted item's events are hidden with it. */
export function listServiceHistory(
  serviceEvents: ReadonlyMap<string, ServiceEvent>,
  items: ReadonlyMap<string, Item>,
): ServiceEvent[] {
  return sortNewestFirst(
    listLiveRecords(serviceEvents).filter(
      (event) => event.itemId === null || findLiveRecord(items, event.itemId),
    ),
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
