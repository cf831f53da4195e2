import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { buildCreateEdit } from '@gable/domain';
import { describe, expect, it } from 'vitest';

const { transport, runQuery } = await setUpTestServer();
const { user, home } = await createOwnerWithHome(transport);

function postRecord(path, fields) {
  return user.sendRequest('POST', path, { homeId: home.id, ...fields });
}

describe('CRUD', () => {
  it('reads back the record that it created', async () => {
    const { body } = await postRecord('/items', {
      name: 'Furnace',
      warrantyEnd: '2029-01-01',
      specs: { Size: '16x25x1' },
    });

    expect(await user.sendRequest('GET', `/items/${body.id}`)).toEqual({ status: 200, body });
  });

  it('names the invalid field', async () => {
    expect(await postRecord('/tasks', { title: 'Mow', due: '2025-02-30' })).toMatchObject({
      status: 400,
      body: { code: 'invalid_input', fieldErrors: { due: 'Enter a real date, like 2025-03-02.' } },
    });
  });

  it('answers 404 for a deleted record', async () => {
    const itemId = await home.createRecord('items', { name: 'Furnace' });

    await user.sendRequest('DELETE', `/items/${itemId}`);

    expect((await user.sendRequest('GET', `/items/${itemId}`)).status).toBe(404);
  });

  it('hides the service events of a deleted item', async () => {
    const itemId = await home.createRecord('items', { name: 'Furnace' });
    const eventId = await home.createRecord('serviceEvents', {
      itemId,
      description: 'Tune-up',
      date: '2025-03-01',
    });

    await home.deleteRecord('items', itemId);

    expect((await user.sendRequest('GET', `/service-events/${eventId}`)).status).toBe(404);
  });

  it('lists each record once across pages', async () => {
    await home.saveEdits(
      Array.from({ length: 501 }, () => buildCreateEdit('units', randomUUID(), { label: 'Unit' })),
    );

    const firstPage = (await user.sendRequest('GET', `/units?homeId=${home.id}`)).body;
    const lastPage = (
      await user.sendRequest('GET', `/units?homeId=${home.id}&cursor=${firstPage.nextCursor}`)
    ).body;

    expect(new Set([...firstPage.data, ...lastPage.data].map((unit) => unit.id)).size).toBe(501);
    expect(lastPage.nextCursor).toBeNull();
  });

  it('creates one successor for concurrent completions', async () => {
    const taskId = await home.createRecord('tasks', {
      title: 'Test alarms',
      due: '2025-03-10',
      recurrence: 'monthly',
    });
    const completeTask = () =>
      user.sendRequest('POST', `/tasks/${taskId}/complete`, { completedOn: '2025-03-10' });

    await Promise.all([completeTask(), completeTask()]);

    const tasks = await home.fetchRecords('tasks');
    expect(tasks.map(({ status, due }) => `${status} ${due}`).sort()).toEqual([
      'done 2025-03-10',
      'open 2025-04-10',
    ]);
  });

  it('rejects a cycle through an item that the request does not name', async () => {
    const topId = await home.createRecord('items', { name: 'Top' });
    const middleId = await home.createRecord('items', { name: 'Middle', parentItemId: topId });
    const bottomId = await home.createRecord('items', { name: 'Bottom', parentItemId: middleId });

    expect(
      (await user.sendRequest('PATCH', `/items/${topId}`, { parentItemId: bottomId })).body.code,
    ).toBe('part_cycle');
  });
});

describe('a record of another home', async () => {
  const otherHome = await user.createHome();
  const foreignItemId = await otherHome.createRecord('items', { name: 'Boiler' });

  it('cannot be linked', async () => {
    expect((await postRecord('/tasks', { title: 'Flush', itemId: foreignItemId })).body.code).toBe(
      'missing_reference',
    );
  });

  it('cannot be linked from an array', async () => {
    expect(
      (await postRecord('/projects', { title: 'Replace', itemIds: [foreignItemId] })).body.code,
    ).toBe('missing_reference');
  });

  it('cannot be overwritten by a create with its id', async () => {
    expect((await postRecord('/items', { id: foreignItemId, name: 'Copy' })).body.code).toBe(
      'duplicate_id',
    );
  });

  it('cannot be linked in the database either', async () => {
    const itemId = await home.createRecord('items', { name: 'Valve' });

    await expect(
      runQuery('update items set parent_item_id = $1 where id = $2', [foreignItemId, itemId]),
    ).rejects.toThrow('foreign key');
  });
});
