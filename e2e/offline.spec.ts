import { createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { expect, test } from './support/fixtures';

test('acceptance 10: an offline rename reaches a second device after reconnecting', async ({
  phone,
  secondPhone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport);
  await home.createRecord('items', { name: 'Furnace' });
  await secondPhone.signIn(user, home.name);
  await secondPhone.openTab('Items');
  await phone.signIn(user, home.name);
  await phone.openTab('Items');
  await phone.pressRow('Furnace');

  await phone.setOnline(false);
  await phone.pressButton('Edit item');
  await phone.fillField('Name', 'Gas furnace');
  await phone.pressButton('Save item');
  await expect(phone.getText('Offline')).toBeVisible();
  await expect(phone.getText('1 change waiting to sync')).toBeVisible();

  await phone.setOnline(true);
  await expect(secondPhone.getText('Gas furnace')).toBeVisible();
  await expect(phone.getText('Offline')).toBeHidden();
});

test('a launch with no server reopens the last home from the cache', async ({
  phone,
  transport,
}) => {
  const { user, home } = await createOwnerWithHome(transport);
  await home.createRecord('tasks', { title: 'Clean gutters', due: '2025-03-10' });
  const longPoll = phone.page.waitForRequest(/timeoutSeconds=25/);
  await phone.signIn(user, home.name);
  await longPoll;

  await phone.page.route(`${transport.baseUrl}/**`, (route) => route.abort());
  await phone.launchApp();

  await expect(phone.getText('Clean gutters')).toBeVisible();
  await expect(phone.getText('Offline')).toBeVisible();
});
