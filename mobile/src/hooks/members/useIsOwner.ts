import { useAccountState } from '../core/contexts';
import { useHomeState } from '../core/useOpenHome';

/** Whether the signed-in account owns the open home. */
export function useIsOwner(): boolean {
  const userId = useAccountState((state) => state.profile.id);
  return useHomeState((state) => state.home.ownerId === userId);
}
