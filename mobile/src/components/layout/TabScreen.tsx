import type { ReactElement, ReactNode } from 'react';

import { Screen } from './Screen';
import { SyncBanner } from './SyncBanner';
import { TabHeader, type TabHeaderProps } from './TabHeader';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHomeState, useIsHomeLoading } from '../../hooks/core/useOpenHome';
import type { FabProps } from '../buttons/Fab';
import { LoadingState } from '../data/LoadingState';

interface TabScreenProps extends TabHeaderProps {
  fab?: FabProps;
  /** False for a screen that is usable before the home's records have loaded. */
  needsRecords?: boolean;
  children: ReactNode;
}

/** The first screen of a tab. Its subtitle is the home's name unless another is given. */
export function TabScreen({
  fab,
  actions = [],
  needsRecords = true,
  children,
  ...headerProps
}: TabScreenProps): ReactElement {
  const navigation = useAppNavigation();
  const homeName = useHomeState((state) => state.home.name);
  const isLoading = useIsHomeLoading() && needsRecords;

  return (
    <Screen
      header={
        <>
          <TabHeader
            subtitle={homeName}
            {...headerProps}
            actions={[
              ...actions,
              { icon: 'magnify', label: 'Search', onPress: () => navigation.navigate('Search') },
            ]}
          />
          <SyncBanner />
        </>
      }
      fab={isLoading ? undefined : fab}
    >
      {isLoading ? <LoadingState /> : children}
    </Screen>
  );
}
