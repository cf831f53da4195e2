import { type HomeState, type Profile, sumValues, type Task } from '@gable/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RejectedChange } from '../services/sync/MutationQueue';
import { isUnsent, type Upload } from '../services/uploads/uploads';

/** `failing`: the server answers with errors, or the phone cannot store what it sends. */
type ConnectionStatus = 'online' | 'offline' | 'failing';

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
  /** The queued edits and uploads that were corrupt at launch, until a dialog reports them. */
  unreadableChangeCount: number;
  /** The upload queue of every home, in order. */
  uploads: Upload[];
  /** The homes to which access was lost, until a dialog reports them. */
  lostHomeNames: string[];
  /** The homes that the user is leaving or deleting, which are not reported as lost. */
  removalRequestedHomeIds: string[];
  /** Counts the responses to `GET /homes`, so that data outside the cache can reload with them. */
  refreshCount: number;
  /** When this session last redeemed an emailed link or code since launch. */
  lastRedemptionMs: number | null;
  /** What an emailed link or code leads to, until its screen has opened. */
  pendingPrompt: 'passwordReset' | 'passwordRemoved' | 'invites' | null;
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
    unreadableChangeCount: 0,
    uploads: [],
    lostHomeNames: [],
    removalRequestedHomeIds: [],
    refreshCount: 0,
    lastRedemptionMs: null,
    pendingPrompt: null,
    connectionStatus: 'online',
  }));
}

export function isTaskDone({ homes }: AccountState, { homeId, id }: Task): boolean {
  return homes.get(homeId)?.records.tasks.get(id)?.status === 'done';
}

export function selectUnsentCount(state: AccountState): number {
  const editCount = sumValues([...state.unsentCountByHomeId.values()], (count) => count);
  return editCount + state.uploads.filter(isUnsent).length;
}

export function countUnsentEdits(state: AccountState, homeId: string): number {
  return state.unsentCountByHomeId.get(homeId) ?? 0;
}

export function countUnsentUploads(state: AccountState, homeId: string): number {
  return state.uploads.filter((upload) => upload.homeId === homeId && isUnsent(upload)).length;
}

/** The number of edits and uploads under "Not synced". */
export function selectRejectedCount({ rejectedChanges, uploads }: AccountState): number {
  return rejectedChanges.length + uploads.filter((upload) => upload.status === 'failed').length;
}
