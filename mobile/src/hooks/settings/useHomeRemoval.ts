import { DomainError } from '@gable/domain';

import { deleteHome, deleteMembership } from '../../services/api/membersApi';
import { departHome } from '../../services/session/departHome';
import { waitUntilHomeSynced } from '../../services/sync/waitUntilHomeSynced';
import { useProfile } from '../auth/useProfile';
import { useAccount, useFeedback } from '../core/contexts';
import { useHome, useMembers } from '../core/useOpenHome';

interface HomeRemoval {
  deleteOpenHome: () => Promise<void>;
  leaveOpenHome: () => Promise<void>;
}

export function useHomeRemoval(): HomeRemoval {
  const account = useAccount();
  const profile = useProfile();
  const home = useHome();
  const ownMember = useMembers().find((member) => member.userId === profile.id);
  const { showSnackbar } = useFeedback();

  async function removeHome(sendRequest: () => Promise<void>, message: string): Promise<void> {
    // A leaving member's last edits belong to the home, and a new home must reach the server first.
    await waitUntilHomeSynced(account, home.id);
    await departHome(account, home.id, sendRequest);
    await account.syncLoop.refreshAll();
    showSnackbar(message);
  }

  async function deleteOwnMembership(): Promise<void> {
    if (!ownMember)
      throw new DomainError('internal_error', `members of home ${home.id} are not pulled yet`);
    await deleteMembership(account.api, ownMember.membershipId);
  }

  return {
    deleteOpenHome: () => removeHome(() => deleteHome(account.api, home), `${home.name} deleted`),
    leaveOpenHome: () => removeHome(deleteOwnMembership, `You left ${home.name}`),
  };
}
