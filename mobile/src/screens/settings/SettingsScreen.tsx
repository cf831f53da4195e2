import type { ReactElement } from 'react';

import { MenuRow, MenuSection } from '../../components/data/Menu';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { RemindersMenuRow } from '../../components/reminders/RemindersMenuRow';
import { AccountMenuSection } from '../../components/settings/AccountMenuSection';
import { useHome } from '../../hooks/core/useOpenHome';
import type { RouteProps } from '../../navigation/routes';
import { getHomeAppearance } from '../../styles/appearance';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const home = useHome();
  const isCar = home.kind === 'car';

  return (
    <StackScreen title="Settings">
      <ScrollContent>
        <MenuSection title={isCar ? 'This car' : 'This home'}>
          <MenuRow
            icon={getHomeAppearance(home).icon}
            label={isCar ? 'Car settings' : 'Home settings'}
            value={home.name}
            onPress={() => navigation.navigate('HomeSettings')}
          />
        </MenuSection>
        <MenuSection title="This phone">
          <RemindersMenuRow />
        </MenuSection>
        <AccountMenuSection />
      </ScrollContent>
    </StackScreen>
  );
}
