import { sortNewestFirst } from './calendarDate';
import { findLiveRecord, listLiveRecords } from './deletion';
import type { Item } from '../models/item';
import type { ServiceEvent } from '../models/serviceEvent';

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
