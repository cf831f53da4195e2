import { MAGIC_LINK_LIFETIME_MINUTES } from '@gable/domain';

import { useProfile } from './useProfile';
import { useSendEmailCode } from './useSendEmailCode';
import { useAppNavigation } from '../core/useAppNavigation';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';

/** Leaves five minutes to find the sign-up mail and enter its code. */
const SIGN_UP_CODE_REUSE_MS = (MAGIC_LINK_LIFETIME_MINUTES - 5) * 60_000;

/** Asks for the code that confirms the address, after mailing one unless sign-up just did. */
export function useEmailConfirmation(): PendingAction {
  const navigation = useAppNavigation();
  const { email, createdAt } = useProfile();
  const sendEmailCode = useSendEmailCode();

  return usePendingAction(async () => {
    const request = { email, purpose: 'confirm_email' } as const;
    const hasRecentCode = Date.now() - Date.parse(createdAt) < SIGN_UP_CODE_REUSE_MS;
    if (hasRecentCode) navigation.navigate('EmailCode', request);
    else await sendEmailCode(request);
  });
}
