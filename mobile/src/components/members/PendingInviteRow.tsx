import type { Membership } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { useAccount, useFeedback } from '../../hooks/core/contexts';
import { usePendingAction } from '../../hooks/core/usePendingAction';
import { deleteMembership, postInvite } from '../../services/api/membersApi';
import { Button } from '../buttons/Button';
import { ListRow } from '../data/ListRow';
import { Sheet } from '../dialogs/Sheet';
import { IconTile } from '../ui/IconTile';
import { ActionErrorNotice } from '../ui/Notice';

interface PendingInviteRowProps {
  invite: Membership;
  reloadInvites: () => Promise<void>;
}

/** An invite as the owner sees it. Pressing it offers to resend or cancel. */
export function PendingInviteRow({ invite, reloadInvites }: PendingInviteRowProps): ReactElement {
  const { api } = useAccount();
  const { showSnackbar } = useFeedback();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, homeId, email } = invite;

  const resending = usePendingAction(async () => {
    await postInvite(api, { homeId, email });
    setIsSheetOpen(false);
    showSnackbar('Invite sent again');
  });
  const cancelling = usePendingAction(async () => {
    await deleteMembership(api, id);
    await reloadInvites();
    setIsSheetOpen(false);
    showSnackbar('Invite canceled');
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="email-outline" tone="purple" isRound />}
        title={email}
        subtitle="Hasn’t answered yet"
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={email} onDismiss={() => setIsSheetOpen(false)}>
          <ActionErrorNotice action={resending} />
          <Button
            variant="secondary"
            icon="email-fast-outline"
            label="Resend invite"
            isPending={resending.isPending}
            onPress={resending.startAction}
          />
          <ActionErrorNotice action={cancelling} />
          <Button
            variant="dangerSecondary"
            icon="email-remove-outline"
            label="Cancel invite"
            isPending={cancelling.isPending}
            onPress={cancelling.startAction}
          />
        </Sheet>
      )}
    </>
  );
}
