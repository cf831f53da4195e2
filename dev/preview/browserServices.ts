import { createHttpTransport } from '@gable/mobile/src/services/api/httpTransport';
import type { AppServices } from '@gable/mobile/src/services/appServices';
import type { Connectivity, TokenStorage } from '@gable/mobile/src/services/device/deviceServices';
import type { KeyValueStorage } from '@gable/mobile/src/services/storage/keyValueStorage';
import * as indexedDb from 'idb-keyval';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocumentPicker } from './browserDocumentPicker';
import { BrowserFileStore } from './BrowserFileStore';
import { browserLinks } from './browserLinks';
import { createBrowserNotifications } from './browserNotifications';
import { browserSharing } from './browserSharing';
import { browserScanServices } from './scan/browserScanServices';
import { FakeBilling } from '../stand-ins/FakeBilling';
import { assertValidBatch } from '../stand-ins/storageLimits';

/** IndexedDB, because localStorage holds only 5 MB. */
const storage: KeyValueStorage = {
  getAllKeys: () => indexedDb.keys<string>(),
  multiGet: async (keys) => {
    const values = await indexedDb.getMany<string | undefined>(keys);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: async (entries) => {
    assertValidBatch(entries);
    await indexedDb.setMany(entries);
  },
  multiRemove: (keys) => indexedDb.delMany(keys),
};

const keychain = indexedDb.createStore('keychain', 'values');

const tokenStorage: TokenStorage = {
  readToken: async () => (await indexedDb.get<string>('token', keychain)) ?? null,
  writeToken: (token) => indexedDb.set('token', token, keychain),
  deleteToken: () => indexedDb.del('token', keychain),
};

const connectivity: Connectivity = {
  subscribeToChanges: (listener) => {
    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => controller.abort();
  },
};

/** Global, so that the browser's console and Playwright can set the plan and the next outcome. */
const fakeBilling = new FakeBilling();
Object.assign(globalThis, { fakeBilling });

export function createBrowserServices(apiUrl: string): AppServices {
  return {
    apiTransport: createHttpTransport(apiUrl),
    storage,
    fileStore: new BrowserFileStore(),
    sharing: browserSharing,
    tokenStorage,
    connectivity,
    deviceInfo: {
      deviceName: 'Browser preview',
      regionCode: navigator.language.split('-')[1] ?? null,
    },
    createId: () => crypto.randomUUID(),
    reportError: (error) => console.error(error),
    haptics: { signalSuccess: () => Promise.resolve() },
    links: browserLinks,
    notifications: createBrowserNotifications(),
    documentPicker: browserDocumentPicker,
    ...browserScanServices,
    createBilling: fakeBilling.createService,
    hideSplashScreen: () => {},
    DatePicker: BrowserDatePicker,
  };
}
