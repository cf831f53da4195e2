import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sign in and sign up', async ({ phone }) => {
  await phone.launchApp();
  await phone.fillField('Email', 'alex@example.com');
  await phone.fillField('Password', 'wrong password');
  await captureScreen(phone, 'sign-in');
  await phone.pressButton('Sign in');
  await phone.getText('That email and password don’t match.').waitFor();
  await captureScreen(phone, 'sign-in-error');
  await phone.pressButton('Create an account');
  await captureScreen(phone, 'sign-up');
});
