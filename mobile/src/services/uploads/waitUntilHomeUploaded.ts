import { isUnsent, type Upload } from './uploads';
import type { AccountState, AccountStore } from '../../stores/accountStore';
import { waitForState } from '../../stores/waitForState';
import { NetworkError } from '../api/apiTransport';

/**
 * Resolves when none of the home's uploads is still to be sent, or when `signal` aborts. It has no
 * timeout, because pages take minutes on a weak connection. Offline it rejects with a NetworkError.
 */
export async function waitUntilHomeUploaded(
  store: AccountStore,
  homeId: string,
  signal: AbortSignal,
): Promise<void> {
  const findUnsentUpload = ({ uploads }: AccountState): Upload | undefined =>
    uploads.find((upload) => upload.homeId === homeId && isUnsent(upload));
  const isSettled = (state: AccountState): boolean =>
    !findUnsentUpload(state) || state.connectionStatus === 'offline';

  if (!isSettled(store.getState())) await waitForState(store, isSettled, signal);
  const unsentUpload = findUnsentUpload(store.getState());
  if (!unsentUpload || signal.aborted) return;
  const path = `/documents/${unsentUpload.documentId}/pages`;
  throw new NetworkError({ method: 'POST', path }, 'unreachable');
}
