import { findLiveRecord, formatCount, groupByKey } from '@gable/domain';
import { type ReactElement, useMemo } from 'react';

import { useRecordMap, useRecords } from '../../hooks/core/useOpenHome';
import { ExpandableRows } from '../data/ExpandableRows';
import { ItemRow } from '../items/ItemRow';

/** A project's items, each with the size of the history that a pro would see. */
export function LinkedItemsCard({ itemIds }: { itemIds: string[] }): ReactElement {
  const itemMap = useRecordMap('items');
  const events = useRecords('serviceEvents');
  const eventsByItemId = useMemo(() => groupByKey(events, (event) => event.itemId), [events]);

  return (
    <ExpandableRows
      rows={itemIds.flatMap((itemId) => findLiveRecord(itemMap, itemId) ?? [])}
      renderRow={(item) => (
        <ItemRow
          item={item}
          detail={formatCount(eventsByItemId.get(item.id)?.length ?? 0, 'service record')}
        />
      )}
    />
  );
}
