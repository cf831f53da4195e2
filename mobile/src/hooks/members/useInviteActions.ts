import type { Membership } from '@gable/domain';

import { deleteMembership, postInvite } from '../../services/api/membersApi';
import { useAccount, useFeedback } from '../core/contexts';
import { useActionRunner } from '../core/useActionRunner';

interface InviteActions {
  resendInvite: () => void;
  cancelInvite: () => void;
}

/** What the owner can do with a pending invite. Snackbars show the progress and the outcome. */
export function useInviteActions(
  { id, homeId, email }: Membership,
  reloadInvites: () => Promise<void>,
): InviteActions {
  const { api } = useAccount();
  const { showSnackbar } = useFeedback();
  const runAction = useActionRunner();

  return {
    resendInvite: () =>
      runAction(async () => {
        showSnackbar('Sending the invite…');
        await postInvite(api, { homeId, email });
        showSnackbar('Invite sent again');
      }),
    cancelInvite: () =>
      runAction(async () => {
        showSnackbar('Canceling the invite…');
        await deleteMembership(api, id);
        await reloadInvites();
        showSnackbar('Invite canceled');
      }),
  };
}
