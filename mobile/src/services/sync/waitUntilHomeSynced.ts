import { waitForAbort } from '../../utils/async';
import { NetworkError, REQUEST_TIMEOUT_MS } from '../api/apiTransport';
import type { Account } from '../session/Account';
import { isUnsent } from '../uploads/uploads';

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
    const { unsentCountByHomeId, uploads } = store.getState();
    if (unsentCountByHomeId.has(homeId)) return false;
    return (
      !includesUploads || !uploads.some((upload) => upload.homeId === homeId && isUnsent(upload))
    );
  }
  const isOffline = (): boolean => store.getState().connectionStatus === 'offline';
  if (isSynced()) return;

  syncLoop.requestSync();
  if (!isOffline()) {
    const controller = new AbortController();
    const unsubscribe = store.subscribe(() => {
      if (isSynced() || isOffline()) controller.abort();
    });
    await waitForAbort(controller.signal, REQUEST_TIMEOUT_MS);
    unsubscribe();
  }
  if (isSynced()) return;
  throw new NetworkError(
    { method: 'POST', path: `/homes/${homeId}/mutations` },
    isOffline() ? 'unreachable' : 'timeout',
  );
}
