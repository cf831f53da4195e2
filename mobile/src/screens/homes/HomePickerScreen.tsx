import type { HomeState } from '@gable/domain';
import type { ReactElement } from 'react';

import { ConfirmEmailCard } from '../../components/auth/ConfirmEmailCard';
import { FilledButton } from '../../components/buttons/FilledButton';
import type { IconButtonProps } from '../../components/buttons/IconButton';
import { RowCard } from '../../components/data/Card';
import { EmptyState } from '../../components/data/EmptyState';
import { LoadingState } from '../../components/data/LoadingState';
import { Section } from '../../components/data/Section';
import { HomeRow } from '../../components/homes/HomeRow';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { TabHeader } from '../../components/layout/TabHeader';
import { InviteCards } from '../../components/members/InviteCards';
import { useHomePicker } from '../../hooks/homes/useHomePicker';
import type { RouteProps } from '../../navigation/routes';

export function HomePickerScreen({ navigation }: RouteProps<'HomePicker'>): ReactElement {
  const { isLoading, properties, cars, selectHome } = useHomePicker();
  const isFirstScreen = navigation.getState().routes[0]?.name === 'HomePicker';
  const Header = isFirstScreen ? TabHeader : StackHeader;
  const actions: IconButtonProps[] = [
    {
      icon: 'account-circle-outline',
      label: 'Account',
      onPress: () => navigation.navigate('Account'),
    },
  ];

  function renderSection(title: string, homes: HomeState[]): ReactElement | null {
    if (homes.length === 0) return null;
    return (
      <Section title={title}>
        <RowCard>
          {homes.map((homeState) => (
            <HomeRow
              key={homeState.home.id}
              homeState={homeState}
              onPress={() => selectHome(homeState.home.id)}
            />
          ))}
        </RowCard>
      </Section>
    );
  }

  return (
    <Screen
      header={
        <>
          <Header title="Homes and cars" actions={actions} />
          <SyncBanner />
        </>
      }
      footer={
        <Columns weights={[9, 8]}>
          <FilledButton
            icon="home-plus"
            label="Add property"
            onPress={() => navigation.navigate('PropertyForm', {})}
          />
          <FilledButton
            variant="secondary"
            icon="car"
            label="Add car"
            onPress={() => navigation.navigate('CarForm', {})}
          />
        </Columns>
      }
    >
      {isLoading ? (
        <LoadingState />
      ) : (
        <ScrollContent>
          <InviteCards />
          <ConfirmEmailCard />
          {properties.length + cars.length === 0 && (
            <EmptyState
              icon="home-plus-outline"
              title="Add your first home or car"
              message="Keep its items, tasks, documents and expenses in one place."
            />
          )}
          {renderSection('Properties', properties)}
          {renderSection('Cars', cars)}
        </ScrollContent>
      )}
    </Screen>
  );
}
