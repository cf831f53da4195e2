import {
  formatAmount,
  formatDate,
  formatDistance,
  joinParts,
  type ServiceEvent,
} from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCurrency, useHome, useRecord } from '../../hooks/core/useOpenHome';
import { SERVICE_EVENT_APPEARANCE } from '../../styles/appearance';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface ServiceEventRowProps {
  event: ServiceEvent;
  /** Names the item in place of the contractor, in a list that spans items. */
  showsItem?: boolean;
}

export function ServiceEventRow({ event, showsItem = false }: ServiceEventRowProps): ReactElement {
  const navigation = useAppNavigation();
  const home = useHome();
  const currency = useCurrency();
  const item = useRecord('items', event.itemId);
  const contractor = useRecord('contractors', event.contractorId);

  return (
    <ListRow
      leading={<IconTile {...SERVICE_EVENT_APPEARANCE} />}
      title={event.description}
      subtitle={joinParts([
        formatDate(event.date),
        event.odometer !== null && formatDistance(event.odometer, home),
        showsItem ? item?.name : contractor?.name,
      ])}
      value={
        event.costCents !== null && (
          <Text variant="amount">{formatAmount(event.costCents, currency)}</Text>
        )
      }
      onPress={() => navigation.navigate('ServiceEventDetail', { serviceEventId: event.id })}
    />
  );
}
