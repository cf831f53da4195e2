import { useAccount } from '../core/contexts';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';

/** Syncs every home now, for pull to refresh and Retry. */
export function useRefresh(): PendingAction {
  const { syncLoop } = useAccount();
  return usePendingAction(() => syncLoop.refreshAll());
}
