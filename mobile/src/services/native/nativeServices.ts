import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import { createHttpTransport } from '../api/httpTransport';
import type { AppServices } from '../appServices';
import { getApiUrl } from './apiUrl';
import { nativeCamera } from './camera';
import { createNativeConnectivity } from './connectivity';
import { createNativeDocumentPicker } from './documentPicker';
import { nativeFileStore } from './fileStore';
import { nativeImageProcessor } from './imageProcessor';
import { nativeLinks } from './links';
import { NativeDatePicker } from './NativeDatePicker';
import { createNativeNotifications } from './notifications';
import { nativePhotoLibrary } from './photoLibrary';
import { createNativeSharing } from './sharing';
import { nativeTextRecognizer } from './textRecognizer';
import { nativeTokenStorage } from './tokenStorage';
import { createServerBilling } from '../billing/serverBilling';

export function createNativeServices(): AppServices {
  const apiUrl = getApiUrl();
  return {
    apiTransport: createHttpTransport(apiUrl),
    storage: AsyncStorage,
    fileStore: nativeFileStore,
    sharing: createNativeSharing(),
    tokenStorage: nativeTokenStorage,
    connectivity: createNativeConnectivity(apiUrl),
    deviceInfo: {
      deviceName: Constants.deviceName ?? 'Phone',
      regionCode: getLocales()[0].regionCode,
    },
    createId: randomUUID,
    reportError: (error) => console.error(error),
    haptics: { signalSuccess: () => notificationAsync(NotificationFeedbackType.Success) },
    links: nativeLinks,
    notifications: createNativeNotifications(),
    documentPicker: createNativeDocumentPicker(),
    camera: nativeCamera,
    photoLibrary: nativePhotoLibrary,
    imageProcessor: nativeImageProcessor,
    textRecognizer: nativeTextRecognizer,
    createBilling: createServerBilling,
    hideSplashScreen: SplashScreen.hide,
    DatePicker: NativeDatePicker,
  };
}
