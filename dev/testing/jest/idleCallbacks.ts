import { act } from '@testing-library/react-native/pure';

const pendingRequests = new Set();

/** Jest lacks these functions. The app is idle only while a test calls `runIdleCallbacks`. */
export function installIdleCallbacks() {
  globalThis.requestIdleCallback = (callback) => {
    const request = { callback };
    pendingRequests.add(request);
    return request;
  };
  globalThis.cancelIdleCallback = (request) => pendingRequests.delete(request);
}

/** Runs the pending idle callbacks, and those that they request. */
export async function runIdleCallbacks() {
  for (const request of pendingRequests) {
    pendingRequests.delete(request);
    await act(async () => request.callback());
  }
}
