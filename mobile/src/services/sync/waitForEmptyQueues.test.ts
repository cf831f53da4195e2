import { expect, it, vi } from 'vitest';

import { waitForEmptyQueues } from './waitForEmptyQueues';
import { createAccountStore } from '../../stores/accountStore';

function startWaiting(state, signal = new AbortController().signal) {
  const store = createAccountStore({ id: 'user' });
  store.setState({ connectionStatus: 'online', ...state });
  const onProgress = vi.fn();
  return { store, onProgress, result: waitForEmptyQueues(store, 'house', { signal, onProgress }) };
}

const UPLOADS = [
  { homeId: 'house', status: 'waiting' },
  { homeId: 'house', status: 'failed' },
  { homeId: 'car', status: 'waiting' },
];

it("counts the home's edits and unsent pages until they are sent", async () => {
  const { store, onProgress, result } = startWaiting({
    uploads: UPLOADS,
    unsentCountByHomeId: new Map([['house', 2]]),
  });

  store.setState({ uploads: UPLOADS.slice(1), unsentCountByHomeId: new Map() });
  await result;

  expect(onProgress.mock.calls).toEqual([[3]]);
});

it('rejects when a page is unsent and the phone is offline', async () => {
  const { result } = startWaiting({ uploads: UPLOADS, connectionStatus: 'offline' });

  await expect(result).rejects.toMatchObject({ reason: 'unreachable' });
});

it('stops waiting on abort', async () => {
  const controller = new AbortController();
  const { result } = startWaiting({ uploads: UPLOADS }, controller.signal);

  controller.abort();

  await expect(result).resolves.toBeUndefined();
});
