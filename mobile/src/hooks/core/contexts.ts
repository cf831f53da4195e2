import { type Context, createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { AppServices } from '../../services/appServices';
import type { ReminderScheduler } from '../../services/reminders/ReminderScheduler';
import type { Account } from '../../services/session/Account';
import type { SessionManager } from '../../services/session/SessionManager';
import type { AccountState, AccountStore } from '../../stores/accountStore';
import type { DestinationStore } from '../../stores/destinationStore';
import type { FeedbackActions, FeedbackState } from '../../stores/feedbackStore';

/** What lives as long as the app. */
export interface AppRuntime {
  services: AppServices;
  sessionManager: SessionManager;
  feedbackStore: StoreApi<FeedbackState>;
  destinationStore: DestinationStore;
  reminderScheduler: ReminderScheduler;
}

export interface ScreenStoreControls {
  /** The screen shows no change for `durationMs` after the last call, or until it loses focus. */
  pauseUpdates: (durationMs: number) => void;
  resumeUpdates: () => void;
}

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const AccountContext = createContext<Account | null>(null);
/** Null outside a screen. See `ScreenStoreProvider`. */
export const ScreenStoreContext = createContext<AccountStore | null>(null);
export const ScreenStoreControlsContext = createContext<ScreenStoreControls | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider`);
  return value;
}

function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useSessionManager(): SessionManager {
  return useRuntime().sessionManager;
}

export function useFeedback(): FeedbackActions {
  return useRuntime().feedbackStore.getInitialState();
}

export function useFeedbackState<Value>(selector: (state: FeedbackState) => Value): Value {
  return useStore(useRuntime().feedbackStore, selector);
}

export function useReminderScheduler(): ReminderScheduler {
  return useRuntime().reminderScheduler;
}

export function useDestinationStore(): DestinationStore {
  return useRuntime().destinationStore;
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useScreenStoreControls(): ScreenStoreControls {
  return useRequiredContext(ScreenStoreControlsContext, 'ScreenStoreControlsContext');
}

/** `selector` must return a value from the store, not build a new object. */
export function useAccountState<Value>(selector: (state: AccountState) => Value): Value {
  const account = useAccount();
  return useStore(useContext(ScreenStoreContext) ?? account.store, selector);
}
