import type { HomeState, Profile } from '@gable/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RejectedChange } from '../services/sync/MutationQueue';

/** `failing`: the server answers with errors, or the phone cannot store what it sends. */
export type ConnectionStatus = 'online' | 'offline' | 'failing';

/** Everything that the screens of a signed-in account read. */
export interface AccountState {
  profile: Profile;
  /** The server's records with the pending mutations applied, by home id. */
  homes: ReadonlyMap<string, HomeState>;
  /** The homes whose records are still being read from storage or pulled for the first time. */
  loadingHomeIds: ReadonlySet<string>;
  /** False until the cache or the server has said which homes the account has. */
  hasHomeList: boolean;
  openHomeId: string | null;
  /** Holds only the homes that have unsent changes. */
  unsentCountByHomeId: ReadonlyMap<string, number>;
  rejectedChanges: RejectedChange[];
  /** The homes that left the phone, until the user has been told. */
  lostHomeNames: string[];
  connectionStatus: ConnectionStatus;
}

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(profile: Profile): AccountStore {
  return createStore<AccountState>(() => ({
    profile,
    homes: new Map(),
    loadingHomeIds: new Set(),
    hasHomeList: false,
    openHomeId: null,
    unsentCountByHomeId: new Map(),
    rejectedChanges: [],
    lostHomeNames: [],
    connectionStatus: 'online',
  }));
}

export function selectUnsentCount(state: AccountState): number {
  return [...state.unsentCountByHomeId.values()].reduce((total, count) => total + count, 0);
}
