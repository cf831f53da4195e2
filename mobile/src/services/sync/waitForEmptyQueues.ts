import { type AccountStore, countUnsentEdits, countUnsentUploads } from '../../stores/accountStore';
import { waitForAbort } from '../../utils/async';
import { NetworkError } from '../api/apiTransport';

interface WaitOptions {
  signal: AbortSignal;
  onProgress: (unsentCount: number) => void;
}

const POLL_INTERVAL_MS = 200;

/**
 * Resolves when the home's edits and pages have reached the server, or when `signal` aborts. An
 * import or many scans can take minutes, so it rejects on a failed sync and has no timeout.
 */
export async function waitForEmptyQueues(
  store: AccountStore,
  homeId: string,
  { signal, onProgress }: WaitOptions,
): Promise<void> {
  while (!signal.aborted) {
    const state = store.getState();
    const unsentCount = countUnsentEdits(state, homeId) + countUnsentUploads(state, homeId);
    if (unsentCount === 0) return;
    if (state.connectionStatus !== 'online') {
      const reason = state.connectionStatus === 'offline' ? 'unreachable' : 'timeout';
      throw new NetworkError({ method: 'POST', path: `/homes/${homeId}/mutations` }, reason);
    }
    onProgress(unsentCount);
    await waitForAbort(signal, POLL_INTERVAL_MS);
  }
}
