import {
  buildHomeState,
  buildItem,
  buildProject,
  buildServiceEvent,
} from '@gable/dev/testing/builders';
import { describe, expect, it } from 'vitest';

import {
  buildProjectServiceFields,
  findProjectServiceEvent,
  listServiceHistory,
} from './serviceHistory';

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

describe('the service event of a project', () => {
  const project = buildProject({
    title: 'Replace blower',
    scheduledDate: '2025-01-01',
    itemIds: ['furnace'],
  });

  it('is dated today when the project is done early', () => {
    expect(buildProjectServiceFields(project, new Map(), '2024-12-30').date).toBe('2024-12-30');
  });

  it('is not linked to a deleted item, which would hide it', () => {
    const items = new Map([['furnace', buildItem({ deletedAt: '2025-03-01T00:00:00.000Z' })]]);

    expect(buildProjectServiceFields(project, items, '2025-03-02').itemId).toBeNull();
  });

  it.each([
    [{ date: '2025-04-01' }, true],
    [{ date: '2025-04-02' }, false],
    [{ itemId: 'furnace' }, true],
    [{ itemId: 'dryer' }, false],
    [{ description: 'Tune-up' }, false],
  ])('with %o is found: %s', (fields, isExpected) => {
    const event = buildServiceEvent({ description: project.title, date: '2025-01-01', ...fields });

    expect(findProjectServiceEvent(project, [event]) === event).toBe(isExpected);
  });
});
