import type { Member } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { Avatar } from './Avatar';
import { useAccount, useFeedback } from '../../hooks/core/contexts';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHome } from '../../hooks/core/useOpenHome';
import { deleteMembership, transferOwnership } from '../../services/api/membersApi';
import { ListRow } from '../data/ListRow';
import { ActionSheet } from '../dialogs/ActionSheet';
import { RequestDialog } from '../dialogs/RequestDialog';
import { TextBadge } from '../ui/TextBadge';

interface MemberRowProps {
  member: Member;
  /** Undefined until the server has answered. */
  email: string | undefined;
}

/** A member as the owner sees them. Pressing another member offers to transfer or revoke. */
export function MemberRow({ member, email }: MemberRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { api, syncLoop } = useAccount();
  const { showSnackbar } = useFeedback();
  const home = useHome();
  const [overlay, setOverlay] = useState<'actions' | 'transfer' | 'revoke' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { membershipId, displayName } = member;
  const isOwner = member.role === 'owner';

  async function transferHome(): Promise<void> {
    await transferOwnership(api, membershipId);
    navigation.goBack();
    showSnackbar(`${displayName} is now the owner`);
  }

  async function revokeAccess(): Promise<void> {
    await deleteMembership(api, membershipId);
    await syncLoop.refreshAll();
    showSnackbar(`${displayName} no longer has access`);
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={isOwner ? `${displayName} (you)` : displayName}
        subtitle={email}
        value={isOwner && <TextBadge label="Owner" tone="accent" />}
        hasChevron={!isOwner}
        onPress={isOwner ? undefined : () => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet
          title={displayName}
          actions={[
            { icon: 'key-variant', label: 'Make owner', onPress: () => setOverlay('transfer') },
            {
              icon: 'account-remove',
              tone: 'danger',
              label: 'Revoke access',
              onPress: () => setOverlay('revoke'),
            },
          ]}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'transfer' && (
        <RequestDialog
          icon="key-variant"
          title={`Make ${displayName} the owner?`}
          message={`They’ll manage the members of ${home.name} and be able to delete it, and its files will count toward their storage. You’ll stay as a member. Only they can undo this.`}
          confirmLabel="Transfer"
          sendRequest={transferHome}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'revoke' && (
        <RequestDialog
          icon="account-remove"
          title={`Revoke access for ${displayName}?`}
          message={`They’ll lose access to ${home.name} right away. Their open tasks will be unassigned, and all of its project share links will stop working.`}
          confirmLabel="Revoke"
          isDestructive
          sendRequest={revokeAccess}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
