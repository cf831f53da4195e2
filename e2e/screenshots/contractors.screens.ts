import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('contractors with data', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user, house.name);
  await phone.openTab('More');
  await phone.pressRow('Contractors');
  await captureScreen(phone, 'contractor-list');
  await phone.fillField('Search contractors', 'piano');
  await captureScreen(phone, 'contractor-list-no-results');
  await phone.pressButton('Show all contractors');
  await phone.pressRow('Dane Heating');
  await captureScreen(phone, 'contractor-detail');
  await phone.getButton('Delete contractor').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'contractor-detail-expenses');
  await phone.pressButton('Back');
  await phone.pressButton('Add contractor');
  await captureScreen(phone, 'contractor-form');
  await phone.pressButton('Copy from another home');
  await captureScreen(phone, 'contractor-copy');
});

test('contractors when empty and long-named', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.openTab('More');
  await phone.pressRow('Contractors');
  await captureScreen(phone, 'contractor-list-empty');

  const name = 'Gagnon, Côté et Fils '.repeat(10).slice(0, 200);
  await home.createRecord('contractors', {
    name,
    trade: 'Heating, cooling, ventilation and duct cleaning',
  });
  await phone.pressRow(name);
  await captureScreen(phone, 'contractor-detail-empty');
});
