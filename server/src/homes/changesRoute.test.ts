import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { startTestServer } from '@gable/dev/testing/testServer';
import { createOwnerWithHome, HOUSE_FIELDS, TestUser } from '@gable/dev/testing/TestUser';
import { buildCreateEdit } from '@gable/domain';
import { expect, it } from 'vitest';

const { transport, runQuery, databaseUrl } = await setUpTestServer();
const secondInstance = await setUpTestServer({ databaseUrl });

function buildItemEdits(count, fields = {}) {
  return Array.from({ length: count }, () =>
    buildCreateEdit('items', randomUUID(), { name: 'Item', ...fields }),
  );
}

it('ends a page after a whole revision', async () => {
  const { home } = await createOwnerWithHome(transport);
  await home.saveEdits(buildItemEdits(50));
  await home.saveEdits(buildItemEdits(2100));

  const page = await home.fetchChanges();

  expect([page.records.items.length, page.hasMore]).toEqual([2050, true]);
});

it('ends a page early when its records are large', async () => {
  const { home } = await createOwnerWithHome(transport);
  await home.saveEdits(buildItemEdits(200, { notes: 'x'.repeat(10_000) }));

  expect((await home.fetchChanges()).records.items).toHaveLength(100);
});

it('resets a cursor from another epoch', async () => {
  const { home } = await createOwnerWithHome(transport);
  await home.createRecord('items', { name: 'Furnace' });
  const { nextCursor } = await home.fetchChanges();

  await runQuery('update sync_epoch set epoch = gen_random_uuid()');

  expect(await home.fetchChanges(nextCursor)).toMatchObject({
    isReset: true,
    records: { items: [{ name: 'Furnace' }] },
  });
});

it('delivers a change to a request that waits on another instance', async () => {
  const { user, home } = await createOwnerWithHome(transport);
  const { nextCursor } = await home.fetchChanges();
  const remoteUser = new TestUser(secondInstance.transport, user);
  const pollChanges = (timeoutSeconds) =>
    remoteUser.sendRequest(
      'GET',
      `/homes/${home.id}/changes?cursor=${nextCursor}&timeoutSeconds=${timeoutSeconds}`,
    );
  // The client times out after 15 s, so only a notification ends this request in time.
  const response = pollChanges(25);
  await pollChanges(0.1);

  await home.createRecord('items', { name: 'Furnace' });

  expect((await response).body.records).toMatchObject({ items: [{ name: 'Furnace' }] });
});

it('logs no error for a long poll that the client aborts', async () => {
  const logLines = [];
  const instance = await startTestServer({
    databaseUrl,
    log: { level: 'error', stream: { write: (line) => logLines.push(line) } },
  });
  // The long fields make even an empty page large enough to be compressed.
  const longText = 'x'.repeat(200);
  const { user, home } = await createOwnerWithHome(instance.transport, {
    ...HOUSE_FIELDS,
    name: longText,
    city: longText,
    addressLine: longText,
  });
  const { nextCursor } = await home.fetchChanges();

  const path = `/homes/${home.id}/changes?cursor=${nextCursor}&timeoutSeconds=25`;
  await expect(user.api.sendRequest({ method: 'GET', path, timeoutMs: 200 })).rejects.toThrow(
    'timeout',
  );
  await home.fetchChanges();
  await instance.stopServer();

  expect(logLines).toEqual([]);
});
