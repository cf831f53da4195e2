import { waitUntilHomeSynced } from '../../services/sync/waitUntilHomeSynced';
import { useAccount } from '../core/contexts';
import { useHomeId } from '../core/useOpenHome';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';

/** Tracks a request that must run after the server has received the open home's queued changes. */
export function useSyncedHomeAction(action: () => Promise<unknown>): PendingAction {
  const account = useAccount();
  const homeId = useHomeId();

  return usePendingAction(async () => {
    await waitUntilHomeSynced(account, homeId);
    await action();
  });
}
