import { PASSWORD_RESET_WINDOW_MINUTES } from '@gable/domain';

import { useSendEmailCode } from '../auth/useSendEmailCode';
import { useAccount } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';

/** Opens the password form. An account with no password proves its address first. */
export function useOpenPasswordForm(): PendingAction {
  const navigation = useAppNavigation();
  const { store } = useAccount();
  const sendEmailCode = useSendEmailCode();

  return usePendingAction(async () => {
    const { profile, lastRedemptionMs } = store.getState();
    const isInResetWindow =
      lastRedemptionMs !== null &&
      Date.now() - lastRedemptionMs < PASSWORD_RESET_WINDOW_MINUTES * 60_000;
    if (isInResetWindow) navigation.navigate('PasswordForm', { mode: 'reset' });
    else if (profile.hasPassword) navigation.navigate('PasswordForm', { mode: 'change' });
    else await sendEmailCode({ email: profile.email, purpose: 'reset_password' });
  });
}
