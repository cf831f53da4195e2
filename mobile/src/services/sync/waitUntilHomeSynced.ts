import { countUnsentEdits, countUnsentUploads } from '../../stores/accountStore';
import { waitForState } from '../../stores/waitForState';
import { NetworkError, REQUEST_TIMEOUT_MS } from '../api/apiTransport';
import type { Account } from '../session/Account';

interface SyncWaitOptions {
  /** Also waits for the home's queued pages and PDFs. */
  includesUploads?: boolean;
}

/**
 * Resolves when the server has received every queued change of the home. Rejects with a
 * NetworkError at once when changes are queued offline, and after REQUEST_TIMEOUT_MS otherwise.
 */
export async function waitUntilHomeSynced(
  { store, syncLoop }: Account,
  homeId: string,
  { includesUploads = false }: SyncWaitOptions = {},
): Promise<void> {
  function isSynced(): boolean {
    const state = store.getState();
    if (countUnsentEdits(state, homeId) > 0) return false;
    return !includesUploads || countUnsentUploads(state, homeId) === 0;
  }
  const isOffline = (): boolean => store.getState().connectionStatus === 'offline';
  if (isSynced()) return;

  syncLoop.requestSync();
  if (!isOffline()) {
    await waitForState(store, () => isSynced() || isOffline(), { timeoutMs: REQUEST_TIMEOUT_MS });
  }
  if (isSynced()) return;
  throw new NetworkError(
    { method: 'POST', path: `/homes/${homeId}/mutations` },
    isOffline() ? 'unreachable' : 'timeout',
  );
}
