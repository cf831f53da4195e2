import { randomUUID } from 'node:crypto';

import { FakeApi } from '@gable/dev/fake-api/FakeApi';
import { launchApp } from '@gable/dev/testing/launchApp';
import { TestDevice } from '@gable/dev/testing/TestDevice';
import { createOwnerWithHome, TEST_PASSWORD, TestUser } from '@gable/dev/testing/TestUser';
import { buildCreateEdit } from '@gable/domain';
import { expect, it } from 'vitest';

import { SessionManager } from './SessionManager';

const api = new FakeApi();

async function launchWithUnsentItem() {
  const { user, home } = await createOwnerWithHome(api);
  const device = new TestDevice(api);
  await device.storeSession(user, home.id);
  const { sessionManager, account } = await launchApp(device);
  await account.syncLoop.refreshAll();
  device.setOnline(false);
  await account.editor.saveEdits(home.id, [
    buildCreateEdit('items', randomUUID(), { name: 'Piano' }),
  ]);
  return { user, home, device, sessionManager };
}

async function expireToken({ user, device, sessionManager }) {
  await user.sendRequest('POST', '/auth/logout');
  device.setOnline(true);
  await expect.poll(() => sessionManager.store.getState().status).toBe('signedOut');
}

async function signInAndSync(sessionManager, user) {
  await sessionManager.signIn({ email: user.profile.email, password: TEST_PASSWORD });
  await sessionManager.getAccount().syncLoop.refreshAll();
}

it('removes everything from the phone on sign-out', async () => {
  const { device, sessionManager } = await launchWithUnsentItem();

  await sessionManager.signOut();

  expect([device.token, ...device.storage.values.keys()]).toEqual([null]);
});

it('sends the queue when the same account signs in after a 401', async () => {
  const app = await launchWithUnsentItem();
  await expireToken(app);

  await signInAndSync(app.sessionManager, app.user);

  expect(api.state.homes.get(app.home.id).records.items.size).toBe(1);
});

it("never sends one account's queue as another account", async () => {
  const app = await launchWithUnsentItem();
  await expireToken(app);

  await signInAndSync(app.sessionManager, await TestUser.signUp(api));

  expect(JSON.stringify(app.device.sentRequests)).not.toContain('Piano');
});

it('deletes a token that survived an uninstall', async () => {
  const device = new TestDevice(api);
  device.token = 'token from the previous installation';

  await new SessionManager(device.services).restoreSession();

  expect(device.token).toBeNull();
});

it('keeps the session when the keychain cannot be read', async () => {
  const device = new TestDevice(api);
  const user = await TestUser.signUp(api);
  await device.storeSession(user);
  device.services.tokenStorage.readToken = () => Promise.reject(new Error('keychain is locked'));
  const sessionManager = new SessionManager(device.services);

  await sessionManager.restoreSession();

  expect([sessionManager.store.getState().status, device.token]).toEqual([
    'unreadable',
    user.token,
  ]);
});
