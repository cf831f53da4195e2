import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@gable/mobile/src/services/device/notifications';

const IOS_MAX_PENDING_COUNT = 64;

/** Keeps notifications in memory, with the limits and failures of iOS. It delivers none by itself. */
export class MemoryNotifications implements Notifications {
  pending: LocalNotification[] = [];
  delivered: LocalNotification[] = [];
  /** The permission after the user answers the system's prompt. */
  promptResult: NotificationPermission = 'granted';
  promptCount = 0;
  private tapListener: ((data: unknown) => void) | null = null;
  private launchNotification: LocalNotification | null = null;

  constructor(public permission: NotificationPermission = 'requestable') {}

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<void> {
    if (this.permission === 'requestable') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    return Promise.resolve();
  }

  listPendingIds(): Promise<string[]> {
    return Promise.resolve(this.pending.map(({ id }) => id));
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    await this.cancelNotification(notification.id);
    if (notification.triggerAtMs <= Date.now()) {
      throw new Error(`triggerAtMs ${notification.triggerAtMs} has passed`);
    }
    if (this.pending.length === IOS_MAX_PENDING_COUNT) {
      throw new Error(`pending count exceeds IOS_MAX_PENDING_COUNT ${IOS_MAX_PENDING_COUNT}`);
    }
    this.pending.push(notification);
  }

  cancelNotification(id: string): Promise<void> {
    this.pending = this.pending.filter((notification) => notification.id !== id);
    return Promise.resolve();
  }

  dismissDelivered(): Promise<void> {
    this.delivered = [];
    return Promise.resolve();
  }

  subscribeToTaps(listener: (data: unknown) => void): () => void {
    if (this.launchNotification) listener(this.launchNotification.data);
    this.launchNotification = null;
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  }

  deliverNext(): void {
    this.delivered.push(...this.pending.splice(0, 1));
  }

  /** While the app is not running, the tap is kept for its launch. */
  tapNotification(notification: LocalNotification): void {
    if (this.tapListener) this.tapListener(notification.data);
    else this.launchNotification = notification;
  }
}
