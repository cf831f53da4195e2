import { createStore, type StoreApi } from 'zustand/vanilla';

/** A record that has a detail screen, in any home of the account. */
export interface RecordReference {
  homeId: string;
  table: 'items' | 'tasks' | 'serviceEvents';
  recordId: string;
}

export type Destination =
  ({ type: 'record' } & RecordReference) | { type: 'itemLink'; itemId: string };

/** Holds a destination until its navigator is mounted: after launch, sign-in or a home switch. */
export type DestinationStore = StoreApi<{ destination: Destination | null }>;

export function createDestinationStore(): DestinationStore {
  return createStore<{ destination: Destination | null }>(() => ({ destination: null }));
}
