/** `requestable`: the system will show its prompt. `blocked`: only the phone's settings can allow it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  triggerAtMs: number;
  /** JSON values, which a tap hands back. */
  data: Record<string, unknown>;
}

/** Notifications that the phone itself delivers. No push service is involved. */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt, and resolves once it is answered. */
  requestPermission: () => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** On iOS, rejects when `triggerAtMs` has passed. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Removes the app's notifications from the lock screen and the notification list. */
  dismissDelivered: () => Promise<void>;
  /**
   * Calls `listener` with the `data` of the notification that launched the app, and of each one
   * tapped later. Returns the unsubscribe function.
   */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
}
