import { randomUUID } from 'node:crypto';

import { createHousehold } from '@gable/dev/testing/households';
import { launchApp } from '@gable/dev/testing/launchApp';
import { requestMagicLink } from '@gable/dev/testing/mail';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { TEST_PASSWORD } from '@gable/dev/testing/TestUser';
import { buildCreateEdit } from '@gable/domain';
import { describe, expect, it } from 'vitest';

const { transport } = await setUpTestServer();
const POLL_OPTIONS = { timeout: 20_000 };

/** Sam's phone, which holds a document of Alex's home and its page. */
async function launchMemberPhone() {
  const household = await createHousehold(transport);
  const { member, home } = household;
  const documentId = await home.createRecord('documents', { title: 'Deed' });
  const key = await home.addPage(documentId);
  const device = new TestDevice(transport);
  await device.storeSession(member, home.id);
  const app = await launchApp(device);
  await app.account.syncLoop.refreshAll();
  await app.account.files.pageCache.loadFile({ homeId: home.id, documentId, key, variant: 'page' });
  expect(await readStoredContent(device)).toEqual({ hasRecord: true, fileCount: 1 });
  return { ...household, ...app, device };
}

async function readStoredContent({ storage, services }) {
  return {
    hasRecord: [...storage.values.values()].join().includes('Deed'),
    fileCount: (await services.fileStore.listPaths()).length,
  };
}

function saveUnsentItem({ device, account, home }) {
  device.setOnline(false);
  return account.editor.saveEdits(home.id, [
    buildCreateEdit('items', randomUUID(), { name: 'Piano' }),
  ]);
}

it("removes the home's records and images from a revoked member's phone", async () => {
  const { owner, membershipId, device } = await launchMemberPhone();

  await owner.sendRequest('DELETE', `/members/${membershipId}`);

  await expect
    .poll(() => readStoredContent(device), POLL_OPTIONS)
    .toEqual({ hasRecord: false, fileCount: 0 });
});

it("removes the records and images from a deleted account's second phone", async () => {
  const { member, device } = await launchMemberPhone();

  await member.sendRequest('DELETE', '/me');

  await expect
    .poll(() => readStoredContent(device), POLL_OPTIONS)
    .toEqual({ hasRecord: false, fileCount: 0 });
});

describe('a shared phone', () => {
  it('holds no record or image after sign-out', async () => {
    const { sessionManager, device } = await launchMemberPhone();

    await sessionManager.signOut();

    expect(await readStoredContent(device)).toEqual({ hasRecord: false, fileCount: 0 });
  });

  it('never sends an unsent edit as the next user, even one of the same home', async () => {
    const phone = await launchMemberPhone();
    await saveUnsentItem(phone);
    await phone.sessionManager.signOut();
    phone.device.setOnline(true);

    await phone.sessionManager.signIn({
      email: phone.owner.profile.email,
      password: TEST_PASSWORD,
    });
    await phone.sessionManager.getAccount().syncLoop.refreshAll();

    expect(await phone.home.fetchRecords('items')).toEqual([]);
  });
});

it('sends the unsent edits when a magic link replaces a revoked token', async () => {
  const phone = await launchMemberPhone();
  await saveUnsentItem(phone);
  await phone.member.sendRequest('POST', '/auth/logout');
  const { token } = await requestMagicLink(transport, phone.member.profile.email);
  phone.device.setOnline(true);

  await phone.sessionManager.redeemMagicLink({ token });

  await expect
    .poll(() => phone.home.fetchRecords('items'), POLL_OPTIONS)
    .toMatchObject([{ name: 'Piano' }]);
});
