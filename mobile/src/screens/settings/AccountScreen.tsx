import type { ReactElement } from 'react';

import { ConfirmEmailCard } from '../../components/auth/ConfirmEmailCard';
import { RowCard } from '../../components/data/Card';
import { ListRow } from '../../components/data/ListRow';
import { MenuRow, MenuSection } from '../../components/data/Menu';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Avatar } from '../../components/members/Avatar';
import { ActionErrorNotice } from '../../components/ui/Notice';
import { useProfile } from '../../hooks/auth/useProfile';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useOpenPasswordForm } from '../../hooks/settings/useOpenPasswordForm';
import type { RouteProps } from '../../navigation/routes';

export function AccountScreen({ navigation }: RouteProps<'Account'>): ReactElement {
  const { displayName, email, hasPassword } = useProfile();
  const openPasswordForm = useOpenPasswordForm();
  const signOut = useSignOut();

  return (
    <StackScreen title="Account">
      <ScrollContent>
        <RowCard>
          <ListRow
            leading={<Avatar name={displayName} size={56} />}
            title={displayName}
            subtitle={email}
          />
        </RowCard>
        <ConfirmEmailCard />
        <MenuSection title="Profile and sign-in">
          <MenuRow
            icon="pencil"
            label="Change name"
            onPress={() => navigation.navigate('NameForm')}
          />
          <MenuRow
            icon="lock"
            label={hasPassword ? 'Change password' : 'Set a password'}
            value={openPasswordForm.isPending ? 'Sending a code…' : undefined}
            onPress={openPasswordForm.startAction}
          />
          <ActionErrorNotice action={openPasswordForm} />
          <MenuRow
            icon="cellphone-link"
            label="Signed-in devices"
            onPress={() => navigation.navigate('Devices')}
          />
          <MenuRow icon="logout" label="Sign out" isDestructive onPress={signOut} />
        </MenuSection>
        <MenuSection title="Your data">
          <MenuRow
            icon="shield-lock"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <MenuRow
            icon="account-remove"
            label="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </MenuSection>
      </ScrollContent>
    </StackScreen>
  );
}
