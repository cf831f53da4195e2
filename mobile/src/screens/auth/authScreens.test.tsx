import { fillField, openTab, pressButton } from '@gable/dev/testing/jest/interactions';
import {
  createPhone,
  createPhoneWithHome,
  renderApp,
  setOnline,
} from '@gable/dev/testing/jest/renderApp';
import { TEST_PASSWORD } from '@gable/dev/testing/TestUser';
import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

async function submitSignIn() {
  await fillField('Email', 'alex@example.com');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign in');
}

it('shows the empty Home Picker after sign-up', async () => {
  await renderApp(createPhone());
  await pressButton('Create an account');
  await fillField('Your name', 'Alex');
  await fillField('Email', 'alex@example.com');
  await fillField('Password', TEST_PASSWORD);

  await pressButton('Create account');

  expect(await screen.findByText('Add your first home or car')).toBeOnTheScreen();
});

it('explains a refused sign-in', async () => {
  await renderApp(createPhone());

  await submitSignIn();

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
});

it('says that signing in needs a connection', async () => {
  const phone = createPhone();
  phone.device.setOnline(false);
  await renderApp(phone);

  await submitSignIn();

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

it('returns to sign-in when the token is refused', async () => {
  const phone = await createPhoneWithHome();
  await phone.user.sendRequest('POST', '/auth/logout');

  await renderApp(phone);

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});

it('warns about an unsent change before signing out', async () => {
  const phone = await createPhoneWithHome();
  await renderApp(phone);
  await pressButton('Add task');
  await setOnline(phone, false);
  await fillField('Title', 'Clean gutters');
  await pressButton('Save task');

  await openTab('More');
  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
});
