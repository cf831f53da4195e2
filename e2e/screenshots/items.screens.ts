import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('items with data', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user, house.name);
  await phone.openTab('Items');
  await captureScreen(phone, 'item-list');
  await phone.pressButton('Sort items');
  await captureScreen(phone, 'item-sort');
  await phone.pressRadio('Location');
  await phone.fillField('Search items', 'piano');
  await captureScreen(phone, 'item-list-no-results');
  await phone.pressButton('Show all items');
  await phone.pressRow('Furnace');
  await captureScreen(phone, 'item-detail');
  await phone.pressButton('Edit item');
  await captureScreen(phone, 'item-form');
  await phone.pressButton('Cancel');
  await phone.pressButton('Log service');
  await captureScreen(phone, 'service-form');
  await phone.openPicker('Item');
  await captureScreen(phone, 'item-picker');
  await phone.pressDialogButton('Close');
  await phone.pressButton('Cancel');
  await phone.pressRow('Annual tune-up');
  await captureScreen(phone, 'service-detail');
});

test('items when empty, long-named and deleted', async ({ phone, transport }) => {
  const { user, home } = await createOwnerWithHome(transport);
  await phone.signIn(user, home.name);
  await phone.openTab('Items');
  await captureScreen(phone, 'item-list-empty');

  const name = 'Échangeur d’air à récupération de chaleur '.repeat(5).slice(0, 200);
  const itemId = await home.createRecord('items', {
    name,
    brand: name,
    location: name,
    category: 'vehicle_part',
  });
  await phone.getText('1 item').waitFor();
  await captureScreen(phone, 'item-list-long-name');
  await phone.pressRow(name);
  await captureScreen(phone, 'item-detail-long-name');
  await home.deleteRecord('items', itemId);
  await phone.getText('This item was deleted').waitFor();
  await captureScreen(phone, 'item-detail-deleted');
});
