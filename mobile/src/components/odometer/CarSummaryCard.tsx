import { formatDistance, formatShortDate } from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHome } from '../../hooks/core/useOpenHome';
import { useToday } from '../../hooks/core/useToday';
import { useUpdateOdometer } from '../../hooks/odometer/useUpdateOdometer';
import { useServiceHistory } from '../../hooks/service-events/useServiceHistory';
import { SERVICE_EVENT_APPEARANCE } from '../../styles/appearance';
import { TextButton } from '../buttons/TextButton';
import { RowCard } from '../data/Card';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';

/** A car's odometer and latest service, for its Dashboard. */
export function CarSummaryCard(): ReactElement {
  const navigation = useAppNavigation();
  const car = useHome();
  const today = useToday();
  const updateOdometer = useUpdateOdometer();
  const [latestEvent] = useServiceHistory();

  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="speedometer" tone="accent" />}
        title={car.odometer === null ? 'No reading yet' : formatDistance(car.odometer, car)}
        subtitle="Odometer"
        trailingControl={
          <TextButton
            label="Update"
            accessibilityLabel="Update odometer"
            onPress={updateOdometer}
          />
        }
      />
      <ListRow
        leading={<IconTile {...SERVICE_EVENT_APPEARANCE} />}
        title="Service history"
        subtitle={
          latestEvent
            ? `Last serviced ${formatShortDate(latestEvent.date, today)}`
            : 'Nothing logged yet'
        }
        hasChevron
        onPress={() => navigation.navigate('ServiceHistory')}
      />
    </RowCard>
  );
}
