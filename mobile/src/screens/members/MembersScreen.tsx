import type { ReactElement } from 'react';

import { ConfirmEmailCard } from '../../components/auth/ConfirmEmailCard';
import { FilledButton } from '../../components/buttons/FilledButton';
import { RowCard } from '../../components/data/Card';
import { EmptyRow } from '../../components/data/EmptyRow';
import { EmptyState } from '../../components/data/EmptyState';
import { Section } from '../../components/data/Section';
import { ServerDataFallback } from '../../components/data/ServerDataFallback';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { MemberRow } from '../../components/members/MemberRow';
import { PendingInviteRow } from '../../components/members/PendingInviteRow';
import { useIsEmailConfirmed } from '../../hooks/auth/useProfile';
import { useMembers } from '../../hooks/core/useOpenHome';
import { useIsOwner } from '../../hooks/members/useIsOwner';
import { useMemberships } from '../../hooks/members/useMemberships';
import type { RouteProps } from '../../navigation/routes';

export function MembersScreen({ navigation }: RouteProps<'Members'>): ReactElement {
  const isOwner = useIsOwner();
  const isEmailConfirmed = useIsEmailConfirmed();
  const members = useMembers();
  const memberships = useMemberships();
  const invites = memberships.data?.filter(({ status }) => status === 'invited');

  if (!isOwner) {
    return (
      <StackScreen title="Members">
        <EmptyState
          icon="key-variant"
          title="You’re no longer the owner"
          message="The owner invites and removes members."
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title="Members"
      footer={
        isEmailConfirmed && (
          <FilledButton
            icon="account-plus"
            label="Invite someone"
            onPress={() => navigation.navigate('InviteForm')}
          />
        )
      }
    >
      <ScrollContent>
        <ConfirmEmailCard />
        <RowCard>
          {members.map((member) => (
            <MemberRow
              key={member.userId}
              member={member}
              email={memberships.data?.find(({ userId }) => userId === member.userId)?.email}
            />
          ))}
        </RowCard>
        <Section title="Pending invites">
          <ServerDataFallback serverData={memberships} rowCount={1} />
          {invites?.length === 0 && (
            <EmptyRow
              icon="email-outline"
              title="No pending invites"
              message="Invite family or roommates to keep these records with you."
            />
          )}
          <RowCard>
            {invites?.map((invite) => (
              <PendingInviteRow
                key={invite.id}
                invite={invite}
                reloadInvites={memberships.reloadData}
              />
            ))}
          </RowCard>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
