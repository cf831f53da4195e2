import type { ReactElement } from 'react';

import { useProfile } from '../../hooks/auth/useProfile';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { MenuRow, MenuSection } from '../data/Menu';

export function AccountMenuSection(): ReactElement {
  const navigation = useAppNavigation();
  const { displayName } = useProfile();

  return (
    <MenuSection title="You">
      <MenuRow
        icon="account-circle"
        label="Account"
        value={displayName}
        onPress={() => navigation.navigate('Account')}
      />
      <MenuRow icon="cloud" label="Plan and storage" onPress={() => navigation.navigate('Plan')} />
      <MenuRow icon="shield-lock" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
    </MenuSection>
  );
}
