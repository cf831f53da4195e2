import { createConfirmedUser } from '@gable/dev/testing/households';
import { fillField, openTab, pressButton } from '@gable/dev/testing/jest/interactions';
import {
  createPhone,
  createPhoneWithHome,
  createSignedInPhone,
  renderApp,
  setOnline,
} from '@gable/dev/testing/jest/renderApp';
import { readMagicLink, requestMagicLink } from '@gable/dev/testing/mail';
import { TEST_PASSWORD, TestUser } from '@gable/dev/testing/TestUser';
import { buildSignInAppUrl } from '@gable/domain';
import { describe, expect, it } from '@jest/globals';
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

describe('an emailed code', () => {
  async function submitEmailedCode({ api }, email) {
    await fillField('6-digit code', (await readMagicLink(api, email)).code);
  }

  async function requestCode(phone, buttonName) {
    await renderApp(phone);
    await fillField('Email', 'Alex@example.com ');
    await pressButton(buttonName);
  }

  it('signs in', async () => {
    const phone = createPhone();
    await requestCode(phone, 'Email me a sign-in link');

    await submitEmailedCode(phone, 'alex@example.com');

    expect(await screen.findByText('Add your first home or car')).toBeOnTheScreen();
  });

  it('is refused when it is wrong', async () => {
    await requestCode(createPhone(), 'Email me a sign-in link');

    await fillField('6-digit code', '000 000');

    expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
  });

  it('leads from "Forgot password?" to a form without the old password', async () => {
    const phone = createPhone();
    await createConfirmedUser(phone.api, { email: 'alex@example.com' });
    await requestCode(phone, 'Forgot password?');

    await submitEmailedCode(phone, 'alex@example.com');

    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
  });

  it('confirms a corrected address', async () => {
    const phone = await createSignedInPhone();
    await renderApp(phone);
    await pressButton('Change email');
    await fillField('Email', 'corrected@example.com');
    await pressButton('Send code');

    await submitEmailedCode(phone, 'corrected@example.com');

    await screen.findByText('Add your first home or car');
    expect(screen.queryByRole('button', { name: 'Confirm email' })).not.toBeOnTheScreen();
  });
});

describe('a magic link', () => {
  async function requestAppUrl({ api }, email) {
    return buildSignInAppUrl((await requestMagicLink(api, email)).token);
  }

  async function launchWithLink(phone, email) {
    phone.services.links.getInitialUrl.mockResolvedValue(await requestAppUrl(phone, email));
    await renderApp(phone);
  }

  it('signs in from a cold start', async () => {
    await launchWithLink(createPhone(), 'alex@example.com');

    expect(await screen.findByText('Add your first home or car')).toBeOnTheScreen();
  });

  it('signs in once when the running app receives it twice', async () => {
    const phone = createPhone();
    const url = await requestAppUrl(phone, 'alex@example.com');
    await renderApp(phone);

    await phone.services.links.receiveUrl(url);
    await phone.services.links.receiveUrl(url);

    expect(await screen.findByText('Signed in as alex@example.com')).toBeOnTheScreen();
  });

  it('keeps the password of the signed-in account that it confirms on a cold start', async () => {
    const phone = await createSignedInPhone();

    await launchWithLink(phone, phone.user.profile.email);

    await screen.findByText(/^Signed in as/);
    expect((await phone.user.sendRequest('GET', '/me')).body).toMatchObject({
      emailVerifiedAt: expect.any(String),
      hasPassword: true,
    });
  });

  it('explains that the password of an unconfirmed account was removed', async () => {
    const phone = createPhone();
    const { profile } = await TestUser.signUp(phone.api);

    await launchWithLink(phone, profile.email);

    expect(await screen.findByText(/we removed it and signed out/)).toBeOnTheScreen();
  });

  it('says that it has expired', async () => {
    const phone = createPhone();
    await renderApp(phone);

    await phone.services.links.receiveUrl(buildSignInAppUrl('unknown'));

    expect(await screen.findByText(/^That link has expired/)).toBeOnTheScreen();
  });

  it.each([
    ['Switch', /^Signed in as sam/],
    ['Cancel', /^Signed in as alex/],
  ])('asks before it signs in to another account, and obeys %s', async (buttonName, message) => {
    await launchWithLink(await createSignedInPhone(), 'sam@example.com');

    await pressButton(buttonName);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
