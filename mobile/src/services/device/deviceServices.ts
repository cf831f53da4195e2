import type { CalendarDate } from '@gable/domain';

/** The phone's keychain, which holds the session token and nothing else. */
export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` when the connection is lost or regained. Returns the unsubscribe function. */
  subscribeToChanges: (listener: (isOnline: boolean) => void) => () => void;
}

export interface DeviceInfo {
  deviceName: string;
  /** The phone's region setting, as an ISO 3166-1 code. */
  regionCode: string | null;
}

export interface Haptics {
  signalSuccess: () => Promise<void>;
}

export interface Links {
  /** Opens a web, phone or mail link in its app. Rejects when no app handles it. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the phone's settings, where its permissions are. */
  openAppSettings: () => Promise<void>;
  /** The link that launched the app. */
  getInitialUrl: () => Promise<string | null>;
  /** Calls `listener` with each link that reaches the running app. Returns the unsubscribe function. */
  subscribeToUrls: (listener: (url: string) => void) => () => void;
}

/** The date picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onDismiss: () => void;
}
