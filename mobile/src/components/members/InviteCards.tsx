import type { Invite } from '@gable/domain';
import type { ReactElement } from 'react';

import { useAccount } from '../../hooks/core/contexts';
import { useServerData } from '../../hooks/core/useServerData';
import { useInviteAnswers } from '../../hooks/members/useInviteAnswers';
import { fetchInvites } from '../../services/api/membersApi';
import { FilledButton } from '../buttons/FilledButton';
import { PromptCard } from '../data/PromptCard';
import { Columns } from '../layout/Columns';
import { ActionErrorNotice } from '../ui/Notice';

interface InviteCardProps {
  invite: Invite;
  reloadInvites: () => Promise<void>;
}

/** No changes feed carries invites, and one is often sent while its recipient watches this screen. */
const POLL_INTERVAL_MS = 10_000;

function InviteCard({ invite, reloadInvites }: InviteCardProps): ReactElement {
  const { accepting, declining } = useInviteAnswers(invite, reloadInvites);

  return (
    <PromptCard
      icon="email-outline"
      tone="purple"
      title={invite.homeName ?? 'You have an invite'}
      message={`${invite.inviterName} invited you`}
    >
      <ActionErrorNotice action={accepting} />
      <ActionErrorNotice action={declining} />
      <Columns>
        <FilledButton
          variant="secondary"
          label="Decline"
          isPending={declining.isPending}
          isDisabled={accepting.isPending}
          onPress={declining.startAction}
        />
        <FilledButton
          label="Accept"
          isPending={accepting.isPending}
          isDisabled={declining.isPending}
          onPress={accepting.startAction}
        />
      </Columns>
    </PromptCard>
  );
}

/** The account's pending invites. Offline, the sync banner explains why there are none. */
export function InviteCards(): ReactElement {
  const { api } = useAccount();
  const { data: invites = [], reloadData } = useServerData(() => fetchInvites(api), {
    pollIntervalMs: POLL_INTERVAL_MS,
  });

  return (
    <>
      {invites.map((invite) => (
        <InviteCard key={invite.id} invite={invite} reloadInvites={reloadData} />
      ))}
    </>
  );
}
