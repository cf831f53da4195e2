import type { ComponentType } from 'react';

import type { ApiClient } from './api/ApiClient';
import type { ApiTransport } from './api/apiTransport';
import type { BillingService } from './billing/billingService';
import type { Camera } from './device/camera';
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
import type { ImageProcessor } from './device/imageProcessor';
import type { Notifications } from './device/notifications';
import type { PhotoLibrary } from './device/photoLibrary';
import type { Sharing } from './device/sharing';
import type { TextRecognizer } from './device/textRecognizer';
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
  notifications: Notifications;
  documentPicker: DocumentPicker;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  imageProcessor: ImageProcessor;
  textRecognizer: TextRecognizer;
  /** Returns the billing of the account that `api` is signed in as. */
  createBilling: (api: ApiClient) => BillingService;
  hideSplashScreen: () => void;
  DatePicker: ComponentType<DatePickerProps>;
}
