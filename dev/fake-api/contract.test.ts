import { randomUUID } from 'node:crypto';

import { buildCreateEdit, buildUpdateEdit } from '@gable/domain';
import { describe, expect, it } from 'vitest';

import { setUpContractTransports } from '../testing/setUpContractTransports';
import { createOwnerWithHome, HOUSE_FIELDS, TEST_PASSWORD, TestUser } from '../testing/TestUser';

const transports = await setUpContractTransports();

function assignId(edit) {
  return { ...edit, id: randomUUID() };
}

describe.each(transports)('%s', (_name, transport) => {
  function logIn(email, password) {
    return transport.sendRequest({
      method: 'POST',
      path: '/auth/login',
      body: { email, password },
    });
  }

  it('signs in with the email in any case', async () => {
    const { profile } = await TestUser.signUp(transport);

    const response = await logIn(` ${profile.email.toUpperCase()} `, TEST_PASSWORD);

    expect(response.body).toEqual({ token: expect.any(String), profile });
  });

  it('gives an unknown email and a wrong password the same answer', async () => {
    const { profile } = await TestUser.signUp(transport);

    expect(await logIn(profile.email, 'wrong password')).toEqual(
      await logIn('unknown@example.com', 'wrong password'),
    );
  });

  it('refuses a second account for one email', async () => {
    const { profile } = await TestUser.signUp(transport);

    await expect(TestUser.signUp(transport, profile)).rejects.toMatchObject({
      status: 409,
      code: 'email_taken',
    });
  });

  it('refuses a token after logout', async () => {
    const user = await TestUser.signUp(transport);

    await user.sendRequest('POST', '/auth/logout');

    expect((await user.sendRequest('GET', '/me')).status).toBe(401);
  });

  it('keeps one home when its owner replays the creation', async () => {
    const { user, home } = await createOwnerWithHome(transport);

    await user.api.sendRequest({
      method: 'POST',
      path: '/homes',
      body: { ...HOUSE_FIELDS, id: home.id },
    });

    expect((await user.sendRequest('GET', '/homes')).body.data).toMatchObject([
      { id: home.id, role: 'owner' },
    ]);
  });

  it('answers 404 to a non-member', async () => {
    const { home } = await createOwnerWithHome(transport);
    const nonMember = await TestUser.signUp(transport);

    expect((await nonMember.sendRequest('GET', `/homes/${home.id}/changes`)).status).toBe(404);
  });

  it('applies the mutations that follow a rejected one', async () => {
    const { home } = await createOwnerWithHome(transport);
    const edits = [
      { type: 'unknown' },
      buildCreateEdit('items', randomUUID(), { name: '' }),
      buildCreateEdit('items', randomUUID(), { name: 'Furnace' }),
    ];

    const results = await home.sendMutations(edits.map(assignId));

    expect(results.map((result) => result.status)).toEqual(['rejected', 'rejected', 'applied']);
  });

  it('does not let a replayed mutation overwrite a later one', async () => {
    const { home } = await createOwnerWithHome(transport);
    const itemId = await home.createRecord('items', { name: 'Furnace' });
    const rename = assignId(buildUpdateEdit('items', itemId, { name: 'First' }));
    await home.sendMutations([rename]);
    await home.updateRecord('items', itemId, { name: 'Second' });

    await home.sendMutations([rename]);

    expect(await home.fetchRecords('items')).toMatchObject([{ name: 'Second' }]);
  });

  it('rejects a replayed mutation again after its record is created', async () => {
    const { home } = await createOwnerWithHome(transport);
    const itemId = randomUUID();
    const rename = assignId(buildUpdateEdit('items', itemId, { name: 'Older' }));
    await home.sendMutations([
      rename,
      assignId(buildCreateEdit('items', itemId, { name: 'Newer' })),
    ]);

    expect(await home.sendMutations([rename])).toMatchObject([{ error: { code: 'not_found' } }]);
  });

  it('returns only the changes after the cursor, deletions included', async () => {
    const { home } = await createOwnerWithHome(transport);
    const itemId = await home.createRecord('items', { name: 'Furnace' });
    await home.createRecord('items', { name: 'Sofa' });
    const { nextCursor } = await home.fetchChanges();

    await home.deleteRecord('items', itemId);

    expect((await home.fetchChanges(nextCursor)).records).toMatchObject({
      items: [{ id: itemId, deletedAt: expect.any(String) }],
    });
  });

  it('returns an empty page when a long poll times out', async () => {
    const { home } = await createOwnerWithHome(transport);
    const { nextCursor } = await home.fetchChanges();

    expect((await home.fetchChanges(nextCursor, 0.05)).records).toEqual({});
  });
});
