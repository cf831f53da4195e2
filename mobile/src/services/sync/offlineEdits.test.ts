import { randomUUID } from 'node:crypto';

import { FakeApi } from '@gable/dev/fake-api/FakeApi';
import { launchApp } from '@gable/dev/testing/launchApp';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { createOwnerWithHome, HOUSE_FIELDS } from '@gable/dev/testing/TestUser';
import { buildCreateEdit, buildUpdateEdit, deriveSuccessorId } from '@gable/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { UNDO_WINDOW_MS } from './HomeEditor';
import { selectUnsentCount } from '../../stores/accountStore';

const api = new FakeApi();
let user, home, device, account, sessionManager;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  ({ user, home } = await createOwnerWithHome(api));
  device = new TestDevice(api);
  await device.storeSession(user, home.id);
  ({ account, sessionManager } = await launchApp(device));
  await account.syncLoop.refreshAll();
});

afterEach(() => {
  vi.useRealTimers();
});

function saveItem(fields, itemId = randomUUID()) {
  return account.editor.saveEdits(home.id, [buildCreateEdit('items', itemId, fields)]);
}

function listVisibleRecords(table) {
  return [...account.store.getState().homes.get(home.id).records[table].values()];
}

function listSentBatches() {
  return device.sentRequests
    .filter(({ path }) => path.endsWith('/mutations'))
    .map(({ body }) => body.mutations);
}

async function reconnectAndSync() {
  device.setOnline(true);
  await account.syncLoop.refreshAll();
}

async function restartApp() {
  await sessionManager.suspendSession();
  ({ account, sessionManager } = await launchApp(device));
}

describe('the queue', () => {
  it('sends offline edits once and in order after a restart', async () => {
    const taskId = await home.createRecord('tasks', { title: 'Mow' });
    await account.syncLoop.refreshAll();
    device.setOnline(false);
    const furnaceId = randomUUID();
    await saveItem({ name: 'Furnace' }, furnaceId);
    await saveItem({ name: 'Filter', parentItemId: furnaceId });
    await account.editor.saveUndoableEdits(home.id, [
      { type: 'completeTask', recordId: taskId, completedOn: '2025-03-10' },
    ]);

    await restartApp();
    await reconnectAndSync();

    expect(listSentBatches()).toMatchObject([
      [{ fields: { name: 'Furnace' } }, { fields: { name: 'Filter' } }, { type: 'completeTask' }],
    ]);
    expect(selectUnsentCount(account.store.getState())).toBe(0);
  });

  it('retries by itself after a lost response, and creates one record', async () => {
    device.shouldLoseResponse = ({ path }) =>
      path.endsWith('/mutations') && listSentBatches().length === 1;

    await saveItem({ name: 'Piano' });
    await vi.advanceTimersByTimeAsync(1_000);

    expect(listSentBatches()).toHaveLength(2);
    expect(await home.fetchRecords('items')).toHaveLength(1);
  });

  it('keeps an acknowledged edit visible until its result is pulled', async () => {
    device.shouldLoseResponse = ({ path }) => path.endsWith('/changes');
    await saveItem({ name: 'Piano' });
    await account.syncLoop.refreshAll();

    await restartApp();

    expect(listVisibleRecords('items')).toMatchObject([{ name: 'Piano' }]);
  });

  it('sends a new home ahead of its records', async () => {
    device.setOnline(false);
    const homeId = await account.editor.createHome(HOUSE_FIELDS, [
      buildCreateEdit('items', randomUUID(), { name: 'Piano' }),
    ]);

    await reconnectAndSync();

    expect(api.state.homes.get(homeId).records.items.size).toBe(1);
  });

  it('fills a batch up to 100 mutations', async () => {
    device.setOnline(false);
    for (let count = 0; count < 101; count++) await saveItem({ name: 'Chair' });

    await reconnectAndSync();

    expect(listSentBatches().map((batch) => batch.length)).toEqual([100, 1]);
  });

  it('fills a batch up to 2 MB', async () => {
    device.setOnline(false);
    for (let count = 0; count < 70; count++) {
      await saveItem({ name: 'Chair', notes: '€'.repeat(10_000) });
    }

    await reconnectAndSync();

    expect(listSentBatches().map((batch) => batch.length)).toEqual([69, 1]);
  });

  it('sends smaller batches after a 413 from a proxy', async () => {
    const { sendRequest } = device.services.apiTransport;
    device.services.apiTransport.sendRequest = async (request) =>
      request.body?.mutations.length > 10 ? { status: 413 } : sendRequest(request);
    device.setOnline(false);
    for (let count = 0; count < 30; count++) await saveItem({ name: 'Chair' });

    await reconnectAndSync();

    expect(await home.fetchRecords('items')).toHaveLength(30);
  });

  it('ignores an undefined field', async () => {
    await saveItem({ name: 'Piano', category: undefined });

    expect(listVisibleRecords('items')).toMatchObject([{ category: 'other' }]);
  });

  it('shows nothing of a save that storage refused', async () => {
    device.storage.isFull = true;

    await expect(saveItem({ name: 'Piano' })).rejects.toThrow('storage failed');

    expect(listVisibleRecords('items')).toEqual([]);
  });
});

describe('completing a task', () => {
  let taskId;

  beforeEach(async () => {
    taskId = await home.createRecord('tasks', {
      title: 'Test alarms',
      due: '2025-03-10',
      recurrence: 'monthly',
    });
    await account.syncLoop.refreshAll();
  });

  function completeTask() {
    return account.editor.saveUndoableEdits(home.id, [
      { type: 'completeTask', recordId: taskId, completedOn: '2025-03-10' },
    ]);
  }

  async function listServerTasksAfterUndoWindow() {
    await vi.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    await reconnectAndSync();
    return (await home.fetchRecords('tasks')).map(({ status, due }) => `${status} ${due}`);
  }

  it('sends nothing during the undo window', async () => {
    await completeTask();

    await account.syncLoop.refreshAll();

    expect(listSentBatches()).toEqual([]);
  });

  it('sends at once when the app leaves the foreground', async () => {
    await completeTask();

    account.editor.closeUndoWindows();
    await account.syncLoop.refreshAll();

    expect(listSentBatches()).toMatchObject([[{ type: 'completeTask' }]]);
  });

  it('leaves one successor after complete, undo and complete', async () => {
    const undoSave = await completeTask();
    await undoSave();
    await completeTask();

    expect(await listServerTasksAfterUndoWindow()).toEqual(['done 2025-03-10', 'open 2025-04-10']);
  });

  it('leaves one successor when another phone completed it too', async () => {
    device.setOnline(false);
    await completeTask();
    await home.saveEdits([{ type: 'completeTask', recordId: taskId, completedOn: '2025-03-11' }]);

    expect(await listServerTasksAfterUndoWindow()).toEqual(['done 2025-03-10', 'open 2025-04-10']);
  });

  it('undoes a double tap with one undo', async () => {
    const [undoSave] = await Promise.all([completeTask(), completeTask()]);

    await undoSave();

    expect(await listServerTasksAfterUndoWindow()).toEqual(['open 2025-03-10']);
  });

  it("undoes the successor's edits and keeps unrelated ones", async () => {
    const undoSave = await completeTask();
    await account.editor.saveEdits(home.id, [
      buildUpdateEdit('tasks', deriveSuccessorId(taskId), { title: 'Renamed' }),
    ]);
    await saveItem({ name: 'Piano' });

    await undoSave();
    await account.syncLoop.refreshAll();

    expect(listSentBatches()).toMatchObject([[{ fields: { name: 'Piano' } }]]);
  });

  it('refuses to undo after the window', async () => {
    const undoSave = await completeTask();

    await vi.advanceTimersByTimeAsync(UNDO_WINDOW_MS);

    expect(await undoSave()).toBe(false);
  });
});

describe('losing access', () => {
  let serverState;

  beforeEach(async () => {
    await home.createRecord('items', { name: 'Safe' });
    await account.syncLoop.refreshAll();
    device.setOnline(false);
    await saveItem({ name: 'Piano' });
    serverState = api.state.homes.get(home.id);
    api.state.commitHome({ ...serverState, members: [] });
    await reconnectAndSync();
  });

  it("removes the home's records from storage", () => {
    expect([...device.storage.values.values()].join()).not.toContain('Safe');
  });

  it('keeps the unsent edit under Not synced across a restart', async () => {
    await restartApp();

    expect(account.store.getState().rejectedChanges).toMatchObject([
      { recordName: 'Piano', errorCode: 'access_lost' },
    ]);
  });

  it('applies the retried edit once access is back', async () => {
    api.state.commitHome(serverState);
    await account.syncLoop.refreshAll();

    await account.editor.retryRejectedChanges(home.id, account.store.getState().rejectedChanges);
    await account.syncLoop.refreshAll();

    expect(await home.fetchRecords('items')).toMatchObject([{ name: 'Safe' }, { name: 'Piano' }]);
  });
});
