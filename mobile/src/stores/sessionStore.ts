import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '../services/session/Account';

export type SessionState =
  | { status: 'loading' }
  /** The keychain or the cache could not be read. The session is kept for another attempt. */
  | { status: 'unreadable' }
  /** `expiredEmail` is set when the server, not the user, ended the session. */
  | { status: 'signedOut'; expiredEmail: string | null }
  | { status: 'signedIn'; account: Account };

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'loading' }));
}
