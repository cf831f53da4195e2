import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';

/** Mock `getInitialUrl` for a cold start, and call `receiveUrl` for a link to the running app. */
export function createFakeLinks() {
  const listeners = new Set();
  return {
    openUrl: jest.fn(async () => {}),
    openAppSettings: jest.fn(async () => {}),
    getInitialUrl: jest.fn(async () => null),
    subscribeToUrls: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveUrl: (url) => act(async () => listeners.forEach((listener) => listener(url))),
  };
}
