import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('expenses with data', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user, house.name);
  await phone.pressButton(/^Spent this year/);
  await captureScreen(phone, 'expense-list');
  await phone.pressButton('All categories');
  await captureScreen(phone, 'expense-filter');
  await phone.pressRadio('Vehicle');
  await captureScreen(phone, 'expense-list-no-results');
  await phone.pressButton('Show all expenses');
  await captureScreen(phone, 'expense-list-all-years');
  await phone.pressRow('Isthmus Plumbing');
  await captureScreen(phone, 'expense-detail');
  await phone.pressButton('Back');
  await phone.pressButton('Add expense');
  await captureScreen(phone, 'expense-form');
  await phone.pressButton('Cancel');
  await phone.pressSegment('Cost basis');
  await captureScreen(phone, 'cost-basis');

  await phone.openTab('Items');
  await phone.pressRow('Furnace');
  await phone.pressButton('Log service');
  await phone.fillField('Cost', '149');
  await captureScreen(phone, 'service-form-expense');
});

test('expenses of a multifamily home', async ({ phone, transport }) => {
  const { user, triplex } = await seedDemoHousehold(transport);
  await phone.signIn(user, triplex.name);
  await phone.pressButton(/^Spent this year/);
  await captureScreen(phone, 'expense-list-multifamily');
  await phone.pressSegment('Cost basis');
  await captureScreen(phone, 'cost-basis-no-improvements');
});

test('expenses when empty', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.pressButton(/^Spent this year/);
  await captureScreen(phone, 'expense-list-empty');
  await phone.pressSegment('Cost basis');
  await captureScreen(phone, 'cost-basis-empty');
  await phone.pressButton('Add purchase price');
  await captureScreen(phone, 'purchase-price-form');
});

test('a service whose bill is already an expense', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await home.createRecord('items', { name: 'Furnace' });
  await home.createRecord('expenses', { date: '2025-03-02', amountCents: 28_500 });
  await phone.signIn(user, home.name);
  await phone.openTab('Items');
  await phone.pressRow('Furnace');
  await phone.pressButton('Log service');
  await phone.fillField('What was done', 'Replaced igniter');
  await phone.pickDate('Date', '2025-03-02');
  await phone.fillField('Cost', '285');
  await captureScreen(phone, 'service-form-matching-expense');
});
