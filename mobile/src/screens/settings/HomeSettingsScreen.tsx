import { formatInteger } from '@gable/domain';
import type { ReactElement } from 'react';

import { MenuRow, MenuSection } from '../../components/data/Menu';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { HomeRemovalSection } from '../../components/settings/HomeRemovalSection';
import { useHome, useRecords } from '../../hooks/core/useOpenHome';
import { useDeletedRecords } from '../../hooks/settings/useDeletedRecords';
import type { RouteProps } from '../../navigation/routes';

export function HomeSettingsScreen({ navigation }: RouteProps<'HomeSettings'>): ReactElement {
  const home = useHome();
  const unitCount = useRecords('units').length;
  const deletedCount = useDeletedRecords().length;
  const isCar = home.kind === 'car';

  function openHomeForm(): void {
    navigation.navigate(isCar ? 'CarForm' : 'PropertyForm', { homeId: home.id });
  }

  return (
    <StackScreen title={isCar ? 'Car settings' : 'Home settings'}>
      <ScrollContent>
        <MenuSection title="Details">
          <MenuRow
            icon="pencil"
            label={isCar ? 'Edit car' : 'Edit property'}
            value={home.name}
            onPress={openHomeForm}
          />
          {home.propertyType === 'multifamily' && (
            <MenuRow
              icon="door"
              label="Units"
              value={formatInteger(unitCount)}
              onPress={openHomeForm}
            />
          )}
        </MenuSection>
        <MenuSection title="Records">
          <MenuRow
            icon="delete-restore"
            label="Recently deleted"
            value={deletedCount > 0 ? formatInteger(deletedCount) : undefined}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </MenuSection>
        <HomeRemovalSection />
      </ScrollContent>
    </StackScreen>
  );
}
