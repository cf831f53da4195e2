import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { TestUser } from '@gable/dev/testing/TestUser';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('a new account', async ({ phone, transport }) => {
  await phone.signIn(await TestUser.signUp(transport));
  await phone.getText('Add your first home or car').waitFor();
  await captureScreen(phone, 'home-picker-empty');
  await phone.pressButton('Add car');
  await captureScreen(phone, 'car-form');
  await phone.pressButton('Cancel');

  await phone.pressButton('Add property');
  await phone.fillField('Name', 'Maple Street');
  await phone.fillField('Street', '48 Maple St');
  await phone.fillField('City', 'Madison');
  await phone.selectOption('State', 'Wisconsin');
  await phone.fillField('ZIP code', '1234');
  await phone.pressButton('Save property');
  await captureScreen(phone, 'property-form-error');
  await phone.pressButton('Cancel');
  await captureScreen(phone, 'discard-dialog');
  await phone.pressDialogButton('Keep editing');
  await phone.fillField('ZIP code', '53703');
  await phone.pressRadio('Multifamily');
  await phone.pressButton('Add unit');
  await phone.pressButton('Add unit');
  await captureScreen(phone, 'property-form-units');
  await phone.pressButton('Save property');
  await phone.getText('Nothing due this week').waitFor();
  await captureScreen(phone, 'dashboard-empty');
});

test('the demo household', async ({ phone, transport }) => {
  const { user, house } = await seedDemoHousehold(transport);
  await phone.signIn(user);
  await phone.getText(/3 units/).waitFor();
  await captureScreen(phone, 'home-picker');
  await phone.openHome(house.name);
  await captureScreen(phone, 'dashboard');
  await phone.openTab('More');
  await captureScreen(phone, 'more');
});
