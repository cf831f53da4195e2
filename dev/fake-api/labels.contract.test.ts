import { describe, expect, it } from 'vitest';

import { setUpContractTransports } from '../testing/setUpContractTransports';
import { createOwnerWithHome } from '../testing/TestUser';

const transports = await setUpContractTransports();

describe.each(transports)('%s', async (_name, transport) => {
  const { user, home } = await createOwnerWithHome(transport);

  function requestSheet(body, onChunk) {
    const path = `/homes/${home.id}/labels`;
    return transport.sendRequest({ method: 'POST', path, token: user.token, body, onChunk });
  }

  it('sends a PDF', async () => {
    const itemId = await home.createRecord('items', { name: 'Furnace' });
    const chunks = [];

    await requestSheet({ itemIds: [itemId] }, (chunk) => chunks.push(chunk));

    expect(Buffer.concat(chunks).toString('latin1', 0, 5)).toBe('%PDF-');
  });

  it('refuses an empty sheet and names the limits', async () => {
    expect(await requestSheet({})).toMatchObject({
      status: 400,
      body: { fieldErrors: { itemIds: 'Choose from 1 to 600 labels.' } },
    });
  });

  it.each([
    ['items', 'itemIds', { name: 'Safe' }],
    ['tasks', 'taskIds', { title: 'Change the code' }],
  ])('refuses the %s of another home', async (table, fieldName, fields) => {
    const { home: otherHome } = await createOwnerWithHome(transport);
    const recordId = await otherHome.createRecord(table, fields);

    expect((await requestSheet({ [fieldName]: [recordId] })).status).toBe(404);
  });

  it('refuses a deleted item', async () => {
    const itemId = await home.createRecord('items', { name: 'Furnace' });
    await home.deleteRecord('items', itemId);

    expect((await requestSheet({ itemIds: [itemId] })).status).toBe(404);
  });
});
