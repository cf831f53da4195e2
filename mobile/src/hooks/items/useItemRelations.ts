import {
  describeItemLocation,
  type Item,
  type ServiceEvent,
  sortByText,
  sortNewestFirst,
  sortTasksByDueDate,
  type Task,
} from '@gable/domain';
import { useMemo } from 'react';

import { useRecord, useRecordMap, useRecords } from '../core/useOpenHome';

interface ItemRelations {
  location: string;
  parentItem: Item | undefined;
  parts: Item[];
  openTasks: Task[];
  serviceEvents: ServiceEvent[];
}

export function useItemRelations(item: Item): ItemRelations {
  const itemId = item.id;
  const items = useRecords('items');
  const tasks = useRecords('tasks');
  const serviceEvents = useRecords('serviceEvents');

  return {
    location: describeItemLocation(item, {
      items: useRecordMap('items'),
      units: useRecordMap('units'),
    }),
    parentItem: useRecord('items', item.parentItemId),
    parts: useMemo(
      () =>
        sortByText(
          items.filter((part) => part.parentItemId === itemId),
          (part) => part.name,
        ),
      [itemId, items],
    ),
    openTasks: useMemo(
      () =>
        sortTasksByDueDate(
          tasks.filter((task) => task.itemId === itemId && task.status === 'open'),
        ),
      [itemId, tasks],
    ),
    serviceEvents: useMemo(
      () => sortNewestFirst(serviceEvents.filter((event) => event.itemId === itemId)),
      [itemId, serviceEvents],
    ),
  };
}
