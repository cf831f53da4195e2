import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { formatSequence, getQueuePrefix } from '@gable/mobile/src/services/storage/storageKeys';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('a first pull that hangs and then fails', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  const pendingRoutes = [];
  await phone.page.route(/\/changes/, (route) => void pendingRoutes.push(route));
  await phone.signIn(user);
  await phone.pressRow(home.name);
  await captureScreen(phone, 'dashboard-loading');

  await phone.page.route(/\/changes/, (route) => route.abort());
  for (const route of pendingRoutes) await route.abort();
  await phone.getButton('Retry').waitFor();
  await captureScreen(phone, 'dashboard-error');
});

test('an offline edit that is rejected', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  const pumpId = await home.createRecord('items', { name: 'Pump' });
  const motorId = await home.createRecord('items', { name: 'Motor' });
  await phone.signIn(user, home.name);
  await phone.setOnline(false);
  await phone.openTab('Items');
  await phone.pressRow('Pump');
  await phone.pressButton('Edit item');
  await phone.openPicker('Part of');
  await phone.pressRadio('Motor');
  await phone.pressButton('Save item');
  await captureScreen(phone, 'offline');

  await home.updateRecord('items', motorId, { parentItemId: pumpId });
  await phone.setOnline(true);
  await phone.pressButton('Review');
  await captureScreen(phone, 'not-synced');
});

test('a home that is deleted elsewhere', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);

  await user.sendRequest('DELETE', `/homes/${home.id}`, { confirmationName: home.name });
  await phone.getButton('OK').waitFor();
  await captureScreen(phone, 'lost-home-dialog');
});

test('a corrupt queue entry', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);

  await phone.page.evaluate(
    async (key) => {
      const request = indexedDB.open('keyval-store');
      await new Promise((resolve) => (request.onsuccess = resolve));
      const transaction = request.result.transaction('keyval', 'readwrite');
      transaction.objectStore('keyval').put('{', key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    getQueuePrefix(user.profile.id) + formatSequence(0),
  );
  await phone.launchApp();
  await phone.getButton('OK').waitFor();
  await captureScreen(phone, 'unreadable-changes-dialog');
});

test('storage that cannot be read', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);

  await phone.page.addInitScript(() => {
    console.error = () => {};
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new Error('getAllKeys failed');
    };
  });
  await phone.launchApp();
  await phone.getButton('Try again').waitFor();
  await captureScreen(phone, 'recovery');
});
