import type { CalendarDate, SearchTable } from '@gable/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A screen of one home, which is opened first if it is not the open home. */
export type HomeDestination =
  | {
      type: 'record';
      homeId: string;
      table: SearchTable;
      recordId: string;
      /** Keeps that day's due list under the record, across the home switch. */
      dueListDate?: CalendarDate;
    }
  | { type: 'taskList'; homeId: string };

export type Destination =
  HomeDestination | { type: 'dueList'; date: CalendarDate } | { type: 'itemLink'; itemId: string };

/** Holds a destination until its navigator is mounted: after launch, sign-in or a home switch. */
export type DestinationStore = StoreApi<{ destination: Destination | null }>;

export function createDestinationStore(): DestinationStore {
  return createStore<{ destination: Destination | null }>(() => ({ destination: null }));
}
