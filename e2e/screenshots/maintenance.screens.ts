import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { CAR_FIELDS, createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function checkEntries(phone, names) {
  for (const name of names) await phone.page.getByRole('checkbox', { name, exact: true }).click();
}

test('checklist of a new house', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await captureScreen(phone, 'checklist-card');
  await phone.pressButton('Start checklist');
  await checkEntries(phone, ['Gutters', 'Smoke alarms', 'Water heater', 'Furnace']);
  await captureScreen(phone, 'checklist');
  await phone.pressButton('Review 4 selected');
  await captureScreen(phone, 'checklist-review');
  await phone.pressButton('Add 3 items and 6 tasks');
  await phone.openTab('More');
  await phone.pressButton('Suggested maintenance');
  await captureScreen(phone, 'checklist-added');
});

test('checklist of a new car', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport, CAR_FIELDS);
  await phone.signIn(user, home.name);
  await captureScreen(phone, 'odometer-empty');
  await phone.pressRow('Service history');
  await captureScreen(phone, 'service-history-empty');
  await phone.pressButton('Back');
  await phone.pressButton('Start checklist');
  await checkEntries(phone, ['Engine oil', 'Tires']);
  await captureScreen(phone, 'checklist-car');
  await phone.pressButton('Review 2 selected');
  await captureScreen(phone, 'checklist-car-review');
});

test('one catalog item', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.openTab('Items');
  await captureScreen(phone, 'catalog-starters');
  await phone.pressButton('Furnace');
  await phone.pressButton('Filter size');
  await phone.getButton('Add spec').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'catalog-spec-labels');
  await phone.pressButton('Save item');
  await captureScreen(phone, 'catalog-task-offer');
  await phone.pressRow('Furnace');
  await phone.getText('2 suggested tasks').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'catalog-item-detail');
});

test('mileage task', async ({ phone, transport }) => {
  const { user } = await seedDemoHousehold(transport);
  await phone.signIn(user, 'Outback');
  await captureScreen(phone, 'odometer-dashboard');
  await phone.pressButton('Update odometer');
  await captureScreen(phone, 'odometer-update');
  await phone.pressDialogButton('Cancel');
  await phone.pressRow('Service history');
  await captureScreen(phone, 'service-history');
  await phone.openTab('Tasks');
  await phone.pressRow('Change the oil');
  await captureScreen(phone, 'mileage-task');
  await phone.pressButton('Edit task');
  await captureScreen(phone, 'mileage-task-form');
  await phone.pressButton('Cancel');
  await phone.pressButton('Mark done');
  await phone.fillField('Odometer', '61480');
  await captureScreen(phone, 'mileage-task-reading');
  await phone.pressDialogButton('Complete');
  await captureScreen(phone, 'mileage-task-snackbar');
  await phone.pressSegment('Done');
  await phone.pressRow('Change the oil');
  await captureScreen(phone, 'mileage-task-done');
});
