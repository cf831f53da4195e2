import { DomainError } from '@gable/domain';

import { deleteHome } from '../../services/api/homesApi';
import { deleteMembership } from '../../services/api/membersApi';
import { requestHomeRemoval } from '../../services/session/requestHomeRemoval';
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
    await requestHomeRemoval(account, home.id, sendRequest);
    await account.syncLoop.refreshAll();
    showSnackbar(message);
  }

  async function deleteOpenHome(): Promise<void> {
    // A new home must reach the server before it can be deleted there.
    await waitUntilHomeSynced(account, home.id);
    await removeHome(() => deleteHome(account.api, home), `${home.name} deleted`);
  }

  async function leaveOpenHome(): Promise<void> {
    if (!ownMember) {
      throw new DomainError('internal_error', `members of home ${home.id} are not pulled yet`);
    }
    // The member's last edits and pages belong to the home.
    await waitUntilHomeSynced(account, home.id, { includesUploads: true });
    await removeHome(
      () => deleteMembership(account.api, ownMember.membershipId),
      `You left ${home.name}`,
    );
  }

  return { deleteOpenHome, leaveOpenHome };
}
