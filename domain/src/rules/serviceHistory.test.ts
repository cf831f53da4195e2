import { buildHomeState, buildItem, buildServiceEvent } from '@gable/dev/testing/builders';
import { expect, it } from 'vitest';

import { listServiceHistory } from './serviceHistory';

it('lists the newest event first', () => {
  const olderEvent = buildServiceEvent({ date: '2024-01-06' });
  const newerEvent = buildServiceEvent({ date: '2024-09-18' });
  const { records } = buildHomeState({ serviceEvents: [olderEvent, newerEvent] });

  expect(listServiceHistory(records.serviceEvents, records.items)).toEqual([
    newerEvent,
    olderEvent,
  ]);
});

it('hides the events of a deleted item', () => {
  const item = buildItem({ deletedAt: '2025-03-01T00:00:00.000Z' });
  const { records } = buildHomeState({
    items: [item],
    serviceEvents: [buildServiceEvent({ itemId: item.id })],
  });

  expect(listServiceHistory(records.serviceEvents, records.items)).toEqual([]);
});
