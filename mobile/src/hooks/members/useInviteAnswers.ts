import type { Invite } from '@gable/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { hasErrorCode } from '../../services/api/ApiClient';
import { postInviteAnswer } from '../../services/api/membersApi';
import { useEmailConfirmation } from '../auth/useEmailConfirmation';
import { useIsEmailConfirmed } from '../auth/useProfile';
import { useAccount, useFeedback } from '../core/contexts';
import { type PendingAction, usePendingAction } from '../core/usePendingAction';

interface InviteAnswers {
  /** For an unconfirmed address, asks for the emailed code first and accepts after it. */
  accepting: PendingAction;
  declining: PendingAction;
}

export function useInviteAnswers(
  invite: Invite,
  reloadInvites: () => Promise<void>,
): InviteAnswers {
  const { api, syncLoop } = useAccount();
  const { showSnackbar } = useFeedback();
  const isEmailConfirmed = useIsEmailConfirmed();
  const confirmation = useEmailConfirmation();
  const isAcceptanceDeferredRef = useRef(false);

  async function answerInvite(answer: 'accept' | 'decline'): Promise<void> {
    try {
      await postInviteAnswer(api, invite.id, answer);
      if (answer === 'accept') await syncLoop.refreshAll();
      showSnackbar(answer === 'accept' ? 'Invite accepted' : 'Invite declined');
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      showSnackbar('That invite is no longer open.');
    }
    await reloadInvites();
  }

  const accepting = usePendingAction(() => answerInvite('accept'));
  const declining = usePendingAction(() => answerInvite('decline'));

  const startAccepting = useEffectEvent(accepting.startAction);
  useEffect(() => {
    if (isEmailConfirmed && isAcceptanceDeferredRef.current) startAccepting();
  }, [isEmailConfirmed]);

  function confirmThenAccept(): void {
    isAcceptanceDeferredRef.current = true;
    confirmation.startAction();
  }

  return {
    accepting: isEmailConfirmed ? accepting : { ...confirmation, startAction: confirmThenAccept },
    declining,
  };
}
