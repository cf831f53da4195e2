import type { ReactElement } from 'react';

import { MenuRow, MenuSection } from '../../components/data/Menu';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHome } from '../../hooks/core/useOpenHome';

export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const home = useHome();
  const signOut = useSignOut();
  const isCar = home.kind === 'car';

  return (
    <TabScreen title="More" needsRecords={false}>
      <ScrollContent>
        <MenuSection title="Account">
          <MenuRow
            icon="pencil"
            label={isCar ? 'Edit car' : 'Edit property'}
            onPress={() =>
              navigation.navigate(isCar ? 'CarForm' : 'PropertyForm', { homeId: home.id })
            }
          />
          <MenuRow
            icon="swap-horizontal"
            label="Switch home or car"
            onPress={() => navigation.navigate('HomePicker')}
          />
          <MenuRow icon="logout" label="Sign out" isDestructive onPress={signOut} />
        </MenuSection>
      </ScrollContent>
    </TabScreen>
  );
}
