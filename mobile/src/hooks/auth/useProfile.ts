import type { Profile } from '@gable/domain';
import { useEffect } from 'react';

import { isExpectedError } from '../../utils/errorMessages';
import { useAccount, useAccountState, useServices, useSessionManager } from '../core/contexts';

export function useProfile(): Profile {
  return useAccountState((state) => state.profile);
}

export function useIsEmailConfirmed(): boolean {
  return useAccountState((state) => state.profile.emailVerifiedAt !== null);
}

/** Reads the profile with each refresh of the homes, since another device can change it. */
export function useProfileRefresh(): void {
  const sessionManager = useSessionManager();
  const { reportError } = useServices();
  const { store } = useAccount();

  useEffect(() => {
    function refreshProfile(): void {
      sessionManager.refreshProfile().catch((error: unknown) => {
        // After an outage the stored profile stays until the next refresh.
        if (!isExpectedError(error)) reportError(error);
      });
    }

    // The first refresh can finish before the first screen has mounted.
    if (store.getState().refreshCount > 0) refreshProfile();
    return store.subscribe((state, previousState) => {
      if (state.refreshCount !== previousState.refreshCount) refreshProfile();
    });
  }, [reportError, sessionManager, store]);
}
