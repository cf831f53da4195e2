import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { TestUser } from '@gable/dev/testing/TestUser';
import { applyMutationBatch, buildCreateEdit, buildUpdateEdit } from '@gable/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { HomeEditor } from './HomeEditor';
import { Replica } from './Replica';
import { Synchronizer } from './Synchronizer';
import { createAccountStore } from '../../stores/accountStore';
import { NetworkError } from '../api/apiTransport';

const { transport } = await setUpTestServer();
const user = await TestUser.signUp(transport);

async function launchClient(device) {
  const replica = new Replica(device.storage, createAccountStore(user.profile));
  await replica.loadInitialData();
  await replica.loadRemainingData();
  const synchronizer = new Synchronizer(
    new TestUser(device.services.apiTransport, user).api,
    replica,
  );
  return {
    device,
    store: replica.store,
    synchronizer,
    editor: new HomeEditor(replica, randomUUID, () => {}),
  };
}

async function syncClient({ device, synchronizer }, lostPathSuffix = null) {
  device.shouldLoseResponse = ({ path }) =>
    lostPathSuffix !== null && path.endsWith(lostPathSuffix);
  synchronizer.markAllStale();
  await synchronizer.syncHomes().catch((error) => {
    if (!(error instanceof NetworkError)) throw error;
  });
}

/** Builds an edit that holds the unique `marker`, or that deletes or completes a record. */
function buildEdit({ type, recordIndex }, { records }, marker) {
  const pickId = (values) =>
    values.sort((left, right) =>
      (left.name ?? left.title).localeCompare(right.name ?? right.title),
    )[recordIndex % values.length].id;
  const itemId = pickId([...records.items.values()]);
  const taskId = pickId([...records.tasks.values()].filter((task) => task.status === 'open'));
  return {
    create: buildCreateEdit('items', randomUUID(), { name: marker }),
    rename: buildUpdateEdit('items', itemId, { name: marker }),
    setSerial: buildUpdateEdit('items', itemId, { serial: marker }),
    delete: { type: 'delete', table: 'items', recordId: itemId },
    restore: { type: 'restore', table: 'items', recordId: itemId },
    complete: { type: 'completeTask', recordId: taskId, completedOn: '2025-03-10' },
  }[type];
}

/** The state that results from applying each mutation once, in order of first arrival. */
function replayOnce(initialState, receivedMutations) {
  const context = {
    userId: user.profile.id,
    now: new Date().toISOString(),
    revision: 0,
    storedResults: new Map(),
    foreignRecordIds: new Set(),
  };
  return applyMutationBatch(initialState, receivedMutations, context).state;
}

function summarizeContent({ records }) {
  const items = [...records.items.values()].map((item) => [
    item.id,
    item.name,
    item.serial,
    item.deletedAt !== null,
  ]);
  const tasks = [...records.tasks.values()].map((task) => [task.id, task.status, task.due]);
  return [...items, ...tasks].sort();
}

async function checkScenario(steps) {
  const home = await user.createHome();
  await home.createRecord('items', { name: 'Furnace' });
  await home.createRecord('tasks', {
    title: 'Test alarms',
    due: '2025-01-31',
    recurrence: 'monthly',
  });
  const initialState = await home.fetchState();
  const receivedMutations = [];
  const recordingTransport = {
    sendRequest: async (request) => {
      receivedMutations.push(...(request.body?.mutations ?? []));
      const response = await transport.sendRequest(request);
      // Hides the homes of earlier scenarios.
      if (request.path === '/homes') {
        response.body.data = response.body.data.filter(({ id }) => id === home.id);
      }
      return response;
    },
  };
  const clients = await Promise.all(
    [0, 1, 2].map(() => launchClient(new TestDevice(recordingTransport))),
  );
  for (const client of clients) await syncClient(client);

  const savedEdits = [];
  for (const [stepIndex, { clientIndex, action }] of steps.entries()) {
    const client = clients[clientIndex];
    if (action.type === 'restart') clients[clientIndex] = await launchClient(client.device);
    else if (action.type === 'sync') await syncClient(client, action.lostPathSuffix);
    else {
      const state = client.store.getState().homes.get(home.id);
      const edit = buildEdit(action, state, `step ${stepIndex}`);
      await client.editor.saveEdits(home.id, [edit]);
      if (client.store.getState().homes.get(home.id) !== state) savedEdits.push(edit);
    }
  }
  for (const client of [...clients, ...clients]) await syncClient(client);

  const serverState = await home.fetchState();
  for (const client of clients) {
    expect(client.store.getState().homes.get(home.id)).toEqual(serverState);
  }
  expect(new Set(receivedMutations.map(({ id }) => id)).size).toBe(savedEdits.length);
  expect(summarizeContent(serverState)).toEqual(
    summarizeContent(replayOnce(initialState, receivedMutations)),
  );
}

const stepArbitrary = fc.record({
  clientIndex: fc.nat(2),
  action: fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({
        type: fc.constantFrom('create', 'rename', 'setSerial', 'delete', 'restore', 'complete'),
        recordIndex: fc.nat(2),
      }),
    },
    {
      weight: 3,
      arbitrary: fc.record({
        type: fc.constant('sync'),
        lostPathSuffix: fc.constantFrom(null, '/mutations', '/changes'),
      }),
    },
    { weight: 1, arbitrary: fc.constant({ type: 'restart' }) },
  ),
});

it('converges three clients on the server state, with each edit applied exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 50 }), checkScenario),
    { seed: 20250310, numRuns: 20, endOnFailure: true },
  );
}, 180_000);
