import type { ComponentType } from 'react';

import type { ApiTransport } from './api/apiTransport';
import type {
  Connectivity,
  DatePickerProps,
  DeviceInfo,
  Haptics,
  Links,
  TokenStorage,
} from './device/deviceServices';
import type { DocumentPicker } from './device/documentPicker';
import type { FileStore } from './device/fileStore';
import type { Sharing } from './device/sharing';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** What sessions and sync need. None of it depends on React Native. */
export interface CoreServices {
  apiTransport: ApiTransport;
  storage: KeyValueStorage;
  fileStore: FileStore;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  deviceInfo: DeviceInfo;
  /** Returns a random UUID. */
  createId: () => string;
  /** Logs an unexpected error. */
  reportError: (error: unknown) => void;
}

/** Everything outside the app's own code. An entry point passes the implementations to `<App>`. */
export interface AppServices extends CoreServices {
  haptics: Haptics;
  sharing: Sharing;
  links: Links;
  documentPicker: DocumentPicker;
  hideSplashScreen: () => void;
  DatePicker: ComponentType<DatePickerProps>;
}
