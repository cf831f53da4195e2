import type { MagicLinkRequest } from '@gable/domain';

import { hasErrorCode } from '../../services/api/ApiClient';
import { describeError } from '../../utils/errorMessages';
import { useFeedback, useSessionManager } from '../core/contexts';
import { useAppNavigation } from '../core/useAppNavigation';

/** Returns the function that mails a link and code, and opens the screen that takes the code. */
export function useSendEmailCode(): (request: MagicLinkRequest) => Promise<void> {
  const navigation = useAppNavigation();
  const sessionManager = useSessionManager();
  const { showSnackbar } = useFeedback();

  return async (request) => {
    try {
      await sessionManager.requestMagicLink(request);
    } catch (error) {
      // Past the limit, the code of an earlier mail may still be valid.
      if (!hasErrorCode(error, 'rate_limited')) throw error;
      showSnackbar(describeError(error));
    }
    navigation.navigate('EmailCode', request);
  };
}
