import type { ReactElement } from 'react';

import { ContractorsMenuRow } from '../../components/contractors/ContractorsMenuRow';
import { MenuRow, MenuSection } from '../../components/data/Menu';
import { ExpensesMenuRow } from '../../components/expenses/ExpensesMenuRow';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { MembersMenuRow } from '../../components/members/MembersMenuRow';
import { ProjectsMenuRow } from '../../components/projects/ProjectsMenuRow';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';

export function MoreMenuScreen(): ReactElement {
  const navigation = useAppNavigation();
  const signOut = useSignOut();

  return (
    <TabScreen title="More" needsRecords={false}>
      <ScrollContent>
        <MenuSection title="Money">
          <ExpensesMenuRow />
          <MenuRow
            icon="file-chart"
            label="Reports and export"
            onPress={() => navigation.navigate('Reports')}
          />
        </MenuSection>
        <MenuSection title="Work">
          <ContractorsMenuRow />
          <ProjectsMenuRow />
        </MenuSection>
        <MenuSection title="Maintenance">
          <MenuRow
            icon="wrench"
            label="Service history"
            onPress={() => navigation.navigate('ServiceHistory')}
          />
          <MenuRow
            icon="format-list-checks"
            label="Suggested maintenance"
            onPress={() => navigation.navigate('MaintenanceChecklist')}
          />
          <MenuRow
            icon="qrcode"
            label="QR labels"
            onPress={() => navigation.navigate('Labels', { itemIds: [] })}
          />
        </MenuSection>
        <MenuSection title="Account">
          <MembersMenuRow />
          <MenuRow icon="cog" label="Settings" onPress={() => navigation.navigate('Settings')} />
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
