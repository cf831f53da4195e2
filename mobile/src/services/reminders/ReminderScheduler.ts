import {
  buildReminderSchedule,
  listDueEntries,
  listLiveRecords,
  type Reminder,
  toCalendarDate,
} from '@gable/domain';

import { replacePendingReminders } from './replacePendingReminders';
import type { AccountState, AccountStore } from '../../stores/accountStore';
import {
  createReminderStore,
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
  reminderSettingsSchema,
} from '../../stores/reminderStore';
import type { SessionState, SessionStore } from '../../stores/sessionStore';
import { Mutex } from '../../utils/async';
import type { AppServices } from '../appServices';
import { readValue, writeValue } from '../storage/keyValueStorage';
import { getReminderSettingsKey } from '../storage/storageKeys';

/** Lets a save's screen transition finish first, and merges the pages of a pull into one update. */
const UPDATE_DELAY_MS = 500;

function hasDatedTask({ homes }: AccountState): boolean {
  return [...homes.values()].some(({ records }) =>
    listLiveRecords(records.tasks).some((task) => task.due !== null),
  );
}

/** A schedule built now would drop the reminders of the homes that are about to load. */
function isLoadingHomes({ loadingHomeIds, connectionStatus }: AccountState): boolean {
  return loadingHomeIds.size > 0 && connectionStatus === 'online';
}

/** Keeps the phone's pending notifications equal to the signed-in account's reminder schedule. */
export class ReminderScheduler {
  readonly store = createReminderStore();
  /** Orders updates and sign-out, so that no update schedules after the schedule is cleared. */
  private readonly mutex = new Mutex();
  private accountStore: AccountStore | null = null;
  private unsubscribeAccount: (() => void) | undefined;
  private updateTimer: ReturnType<typeof setTimeout> | undefined;
  private isForeground = true;

  constructor(
    private readonly services: Pick<AppServices, 'notifications' | 'storage' | 'reportError'>,
  ) {}

  /** Returns the unsubscribe function, which leaves the pending notifications as they are. */
  subscribeToSession(sessionStore: SessionStore): () => void {
    const unsubscribeSession = sessionStore.subscribe((session) =>
      this.handleSessionChange(session),
    );
    this.handleSessionChange(sessionStore.getState());
    return () => {
      unsubscribeSession();
      this.detachAccount();
    };
  }

  /** Timers stop in the background, where the permission and the time zone can also change. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.startUpdate();
  }

  saveSettings(changes: Partial<ReminderSettings>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.writeSettings(changes);
      await this.updateSchedule();
    });
  }

  requestPermission(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.showPermissionPrompt();
      await this.updateSchedule();
    });
  }

  private handleSessionChange(session: SessionState): void {
    this.detachAccount();
    if (session.status === 'signedIn') this.attachAccount(session.account.store);
    if (session.status === 'signedOut') this.enqueueTask(() => this.clearNotifications());
  }

  private attachAccount(accountStore: AccountStore): void {
    this.accountStore = accountStore;
    this.unsubscribeAccount = accountStore.subscribe((state, previousState) => {
      // Delivered notifications may name the records of a home that has left the phone.
      if (state.homes.size < previousState.homes.size) {
        this.enqueueTask(() => this.services.notifications.dismissDelivered());
      }
      if (state.homes !== previousState.homes || isLoadingHomes(previousState)) {
        this.requestUpdate();
      }
    });
    this.enqueueTask(() => this.loadSettings(accountStore.getState().profile.id));
    this.startUpdate();
  }

  private detachAccount(): void {
    this.unsubscribeAccount?.();
    this.accountStore = null;
    this.cancelUpdateTimer();
  }

  private requestUpdate(): void {
    if (this.isForeground) {
      this.updateTimer ??= setTimeout(() => this.startUpdate(), UPDATE_DELAY_MS);
    } else this.startUpdate();
  }

  private startUpdate(): void {
    this.cancelUpdateTimer();
    this.enqueueTask(() => this.updateSchedule());
  }

  private cancelUpdateTimer(): void {
    clearTimeout(this.updateTimer);
    this.updateTimer = undefined;
  }

  private enqueueTask(task: () => Promise<void>): void {
    this.mutex.runExclusive(task).catch(this.services.reportError);
  }

  private async updateSchedule(): Promise<void> {
    await this.refreshPermission();
    const state = this.accountStore?.getState();
    if (!state) return;
    const { isEnabled, hour } = this.store.getState().settings;
    if (!isEnabled) return replacePendingReminders(this.services.notifications, []);
    if (isLoadingHomes(state)) return;

    const entries = listDueEntries(state.homes.values(), state.profile.id);
    const reminders = buildReminderSchedule(entries, toCalendarDate(new Date()), hour);
    if (this.shouldShowPrompt(state, reminders)) await this.showPermissionPrompt();
    const isGranted = this.store.getState().permission === 'granted';
    await replacePendingReminders(this.services.notifications, isGranted ? reminders : []);
  }

  private shouldShowPrompt(state: AccountState, reminders: Reminder[]): boolean {
    const { permission, settings } = this.store.getState();
    if (permission !== 'requestable' || settings.hasRequestedPermission) return false;
    return this.isForeground && (reminders.length > 0 || hasDatedTask(state));
  }

  private async showPermissionPrompt(): Promise<void> {
    await this.services.notifications.requestPermission();
    await this.refreshPermission();
    await this.writeSettings({ hasRequestedPermission: true });
  }

  private async refreshPermission(): Promise<void> {
    const permission = await this.services.notifications.getPermission();
    if (permission !== this.store.getState().permission) this.store.setState({ permission });
  }

  private async clearNotifications(): Promise<void> {
    await replacePendingReminders(this.services.notifications, []);
    await this.services.notifications.dismissDelivered();
  }

  private async loadSettings(userId: string): Promise<void> {
    const key = getReminderSettingsKey(userId);
    const settings = await readValue(this.services.storage, key, reminderSettingsSchema);
    this.store.setState({ settings: settings ?? DEFAULT_REMINDER_SETTINGS });
  }

  private async writeSettings(changes: Partial<ReminderSettings>): Promise<void> {
    if (!this.accountStore) return;
    const key = getReminderSettingsKey(this.accountStore.getState().profile.id);
    const settings = { ...this.store.getState().settings, ...changes };
    await writeValue(this.services.storage, key, settings);
    this.store.setState({ settings });
  }
}
