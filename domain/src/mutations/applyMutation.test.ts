import { randomUUID } from 'node:crypto';

import {
  applyEdits,
  buildCar,
  buildHome,
  buildHomeState,
  buildItem,
  buildProject,
  buildServiceEvent,
  buildTask,
} from '@gable/dev/testing/builders';
import { describe, expect, it } from 'vitest';

import { buildCreateEdit, buildUpdateEdit } from './mutation';

const RECENT_DELETION = '2025-02-20T00:00:00.000Z';
const EXPIRED_DELETION = '2025-01-20T00:00:00.000Z';

function editItem(items, item, fields) {
  return applyEdits(
    buildHomeState({ items }),
    buildUpdateEdit('items', item.id, fields),
  ).records.items.get(item.id);
}

function restoreItem(items, item) {
  return applyEdits(buildHomeState({ items }), {
    type: 'restore',
    table: 'items',
    recordId: item.id,
  }).records.items.get(item.id);
}

function buildItemChain(length) {
  const items = [];
  while (items.length < length) items.push(buildItem({ parentItemId: items.at(-1)?.id ?? null }));
  return items;
}

describe('update', () => {
  it('keeps the fields that the edit omits', () => {
    const item = buildItem({ serial: '000731' });

    expect(editItem([item], item, { name: 'Boiler' })).toMatchObject({
      name: 'Boiler',
      serial: '000731',
    });
  });

  it('rejects a field that users cannot edit', () => {
    const item = buildItem();

    expect(() => editItem([item], item, { homeId: randomUUID() })).toThrow('homeId');
  });

  it('rejects a reorder URL that is not http or https', () => {
    const item = buildItem();

    expect(() => editItem([item], item, { reorderUrl: 'javascript:alert(1)' })).toThrow(
      'reorderUrl',
    );
  });

  it('stores a former member as no assignee', () => {
    const task = buildTask();
    const state = applyEdits(
      buildHomeState({ tasks: [task] }),
      buildUpdateEdit('tasks', task.id, { assigneeId: randomUUID() }),
    );

    expect(state.records.tasks.get(task.id).assigneeId).toBeNull();
  });

  it('checks the stored postal code against a new country', () => {
    const state = buildHomeState({}, buildHome({ postal: '53703' }));

    expect(() => applyEdits(state, { type: 'updateHome', fields: { country: 'CA' } })).toThrow(
      'postal',
    );
  });
});

describe('deletion', () => {
  it('applies an edit without restoring the record', () => {
    const item = buildItem({ deletedAt: RECENT_DELETION });

    expect(editItem([item], item, { name: 'Boiler' })).toMatchObject({
      name: 'Boiler',
      deletedAt: RECENT_DELETION,
    });
  });

  it('accepts a link to a deleted record', () => {
    const parent = buildItem({ deletedAt: RECENT_DELETION });
    const part = buildItem();

    expect(editItem([parent, part], part, { parentItemId: parent.id }).parentItemId).toBe(
      parent.id,
    );
  });

  it('restores a record within 30 days', () => {
    const item = buildItem({ deletedAt: RECENT_DELETION });

    expect(restoreItem([item], item).deletedAt).toBeNull();
  });

  it('refuses to restore a record after 30 days', () => {
    const item = buildItem({ deletedAt: EXPIRED_DELETION });

    expect(() => restoreItem([item], item)).toThrow('RESTORE_WINDOW_DAYS');
  });

  it('clears the share token of a deleted project', () => {
    const project = buildProject({ shareToken: 'token' });
    const state = applyEdits(buildHomeState({ projects: [project] }), {
      type: 'delete',
      table: 'projects',
      recordId: project.id,
    });

    expect(state.records.projects.get(project.id).shareToken).toBeNull();
  });
});

describe('part nesting', () => {
  it.each([1, 2, 5])('rejects a cycle of length %i', (length) => {
    const items = buildItemChain(length);

    expect(() => editItem(items, items[0], { parentItemId: items.at(-1).id })).toThrow(
      'its own ancestor',
    );
  });

  it('accepts ten levels', () => {
    const chain = buildItemChain(9);
    const part = buildItem();

    expect(editItem([...chain, part], part, { parentItemId: chain[8].id }).parentItemId).toBe(
      chain[8].id,
    );
  });

  it('counts the parts of a moved item towards the depth', () => {
    const upperChain = buildItemChain(6);
    const lowerChain = buildItemChain(5);

    expect(() =>
      editItem([...upperChain, ...lowerChain], lowerChain[0], { parentItemId: upperChain[5].id }),
    ).toThrow('depth 11');
  });

  it('detaches a restored item that would close a cycle', () => {
    const deletedItemId = randomUUID();
    const liveItem = buildItem({ parentItemId: deletedItemId });
    const deletedItem = buildItem({
      id: deletedItemId,
      parentItemId: liveItem.id,
      deletedAt: RECENT_DELETION,
    });

    expect(restoreItem([liveItem, deletedItem], deletedItem).parentItemId).toBeNull();
  });
});

describe('odometer', () => {
  it('follows a correction of the reading that set it', () => {
    const event = buildServiceEvent({ odometer: 612_400 });
    const state = buildHomeState({ serviceEvents: [event] }, buildCar({ odometer: 612_400 }));

    expect(
      applyEdits(state, buildUpdateEdit('serviceEvents', event.id, { odometer: 61_240 })).home
        .odometer,
    ).toBe(61_240);
  });

  it.each([
    [62_000, 62_000],
    [50_000, 61_000],
  ])('after a service at %i reads %i', (odometer, expectedOdometer) => {
    const edit = buildCreateEdit('serviceEvents', randomUUID(), {
      description: 'Oil change',
      date: '2025-03-01',
      odometer,
    });

    expect(applyEdits(buildHomeState({}, buildCar({ odometer: 61_000 })), edit).home.odometer).toBe(
      expectedOdometer,
    );
  });
});
