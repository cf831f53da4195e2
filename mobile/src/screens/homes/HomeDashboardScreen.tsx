import { describeHome } from '@gable/domain';
import type { ReactElement } from 'react';

import { DueTaskCards } from '../../components/dashboard/DueTaskCards';
import { ExpirationCard } from '../../components/dashboard/ExpirationCard';
import { QuickActions } from '../../components/dashboard/QuickActions';
import { UpcomingProjectCard } from '../../components/dashboard/UpcomingProjectCard';
import { YearToDatePanel } from '../../components/expenses/YearToDatePanel';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { ChecklistCard } from '../../components/maintenance/ChecklistCard';
import { CarSummaryCard } from '../../components/odometer/CarSummaryCard';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHome } from '../../hooks/core/useOpenHome';

export function HomeDashboardScreen(): ReactElement {
  const navigation = useAppNavigation();
  const home = useHome();

  return (
    <TabScreen
      title={home.name}
      subtitle={describeHome(home)}
      titleAction={{
        label: 'switch home or car',
        onPress: () => navigation.navigate('HomePicker'),
      }}
    >
      <ScrollContent>
        <YearToDatePanel />
        <QuickActions />
        {home.kind === 'car' && <CarSummaryCard />}
        <ChecklistCard />
        <DueTaskCards />
        <UpcomingProjectCard />
        <ExpirationCard />
      </ScrollContent>
    </TabScreen>
  );
}
