import { formatCount } from '@gable/domain';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/data/EmptyState';
import { GroupedList } from '../../components/data/GroupedList';
import { SummaryStrip } from '../../components/data/SummaryStrip';
import { RecordListScreen } from '../../components/layout/RecordListScreen';
import { ServiceEventRow } from '../../components/service-events/ServiceEventRow';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHome } from '../../hooks/core/useOpenHome';
import { useServiceHistoryList } from '../../hooks/service-events/useServiceHistory';

export function ServiceHistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const home = useHome();
  const { groups, eventCount, totalCostText } = useServiceHistoryList();
  const logAction = {
    label: 'Log service',
    onPress: (): void => navigation.navigate('ServiceEventForm', {}),
  };

  return (
    <RecordListScreen title="Service history" fab={eventCount > 0 ? logAction : undefined}>
      <GroupedList
        groups={groups}
        renderRow={(event) => <ServiceEventRow event={event} showsItem />}
        header={
          eventCount > 0 && (
            <SummaryStrip label={formatCount(eventCount, 'service')} value={totalCostText} />
          )
        }
        emptyState={
          <EmptyState
            icon="wrench-outline"
            title="No service logged"
            message={`Repairs and tune-ups of this ${home.kind} and its items show up here.`}
            action={{ icon: 'plus', ...logAction }}
          />
        }
      />
    </RecordListScreen>
  );
}
