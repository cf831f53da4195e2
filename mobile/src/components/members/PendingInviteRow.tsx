import type { Membership } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { useInviteActions } from '../../hooks/members/useInviteActions';
import { ListRow } from '../data/ListRow';
import { ActionSheet } from '../dialogs/ActionSheet';
import { IconTile } from '../ui/IconTile';

interface PendingInviteRowProps {
  invite: Membership;
  reloadInvites: () => Promise<void>;
}

/** An invite as the owner sees it. Pressing it offers to resend or cancel. */
export function PendingInviteRow({ invite, reloadInvites }: PendingInviteRowProps): ReactElement {
  const { resendInvite, cancelInvite } = useInviteActions(invite, reloadInvites);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="email-outline" tone="purple" isRound />}
        title={invite.email}
        subtitle="Hasn’t answered yet"
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={invite.email}
          actions={[
            { icon: 'email-fast-outline', label: 'Resend invite', onPress: resendInvite },
            {
              icon: 'email-remove-outline',
              tone: 'danger',
              label: 'Cancel invite',
              onPress: cancelInvite,
            },
          ]}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
