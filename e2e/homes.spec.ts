import { TEST_PASSWORD, TestUser } from '@gable/dev/testing/TestUser';

import { expect, test } from './support/fixtures';

test('acceptance 1: a first home needs a valid ZIP code and opens an empty Dashboard', async ({
  phone,
  transport,
}) => {
  await phone.signIn(await TestUser.signUp(transport));
  await expect(phone.getText('Add your first home or car')).toBeVisible();

  await phone.pressButton('Add property');
  await phone.fillField('Name', 'Maple Street');
  await phone.fillField('Street', '48 Maple St');
  await phone.fillField('City', 'Madison');
  await phone.selectOption('State', 'Wisconsin');
  await phone.fillField('ZIP code', '1234');
  await phone.pressButton('Save property');
  await expect(phone.getText('Enter 5 digits, like 53703, or ZIP+4.')).toBeVisible();

  await phone.fillField('ZIP code', '12345');
  await phone.pressButton('Save property');
  await expect(phone.getText('48 Maple St, Madison, WI')).toBeVisible();
  await expect(phone.getText('Nothing due this week')).toBeVisible();
  await expect(phone.getText('No warranties ending soon')).toBeVisible();
});

test('what a new user records reaches their second phone', async ({ phone, secondPhone }) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await phone.launchApp();
  await phone.pressButton('Create an account');
  await phone.fillField('Your name', 'Alex');
  await phone.fillField('Email', email);
  await phone.fillField('Password', TEST_PASSWORD);
  await phone.pressButton('Create account');
  await phone.pressButton('Add property');
  await phone.fillField('Name', 'Maple Street');
  await phone.pressButton('Save property');
  await phone.openTab('Items');
  await phone.pressButton('Add item');
  await phone.fillField('Name', 'Furnace');
  await phone.pressButton('Save item');
  await phone.pressRow('Furnace');
  await phone.pressButton('Add part');
  await phone.fillField('Name', 'Air filter');
  await phone.pressButton('Save part');
  await phone.pressButton('Log service');
  await phone.fillField('What was done', 'Annual tune-up');
  await phone.pressButton('Save service');

  await secondPhone.signIn({ profile: { email } }, 'Maple Street');
  await secondPhone.openTab('Items');
  await secondPhone.pressRow('Furnace');

  await expect(secondPhone.getText('Annual tune-up')).toBeVisible();
  await expect(secondPhone.getText('Air filter')).toBeVisible();
});
