import { randomUUID } from 'node:crypto';

import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { buildItemAppLink, buildItemLink } from '@gable/domain';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('choosing labels', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user, house.name);
  await phone.openTab('Items');
  await phone.pressRow('Furnace');
  await phone.pressButton('Print QR label');
  await phone.pressButton('Clear search');
  await captureScreen(phone, 'labels-items');
  await phone.pressSegment('Tasks');
  await phone.pressButton('Select all');
  await captureScreen(phone, 'labels-tasks');
  await phone.pressButton('Start at label 1');
  await captureScreen(phone, 'labels-start');
});

test('nothing to label or to open', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.openTab('More');
  await phone.pressRow('QR labels');
  await captureScreen(phone, 'labels-empty');
  await phone.page.goto(`${process.env.E2E_PREVIEW_URL}#link=${buildItemAppLink(randomUUID())}`);
  await phone.getText('This item isn’t in your homes').waitFor();
  await captureScreen(phone, 'item-link-non-member');
  await phone.setOnline(false);
  await captureScreen(phone, 'item-link-offline');
  await phone.setOnline(true);
  await phone.page.goto(buildItemLink(transport.baseUrl, randomUUID()));
  await captureScreen(phone, 'item-link-page');
});
