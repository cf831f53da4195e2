import { enqueuePageOffline } from '@gable/dev/testing/enqueuePageOffline';
import { createHousehold, signInOnTablet } from '@gable/dev/testing/households';
import { fillField, openTab, pressButton, pressRadio } from '@gable/dev/testing/jest/interactions';
import {
  createPhone,
  createPhoneWithHome,
  createSignedInPhone,
  renderApp,
  setOnline,
} from '@gable/dev/testing/jest/renderApp';
import { readMagicLink } from '@gable/dev/testing/mail';
import { TEST_PASSWORD } from '@gable/dev/testing/TestUser';
import { describe, expect, it } from '@jest/globals';
import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { createServerBilling } from '../../services/billing/serverBilling';
import { PROFILE_KEY } from '../../services/storage/storageKeys';

async function openSetting(phone, rowName) {
  await renderApp(phone);
  await openTab('More');
  await pressButton('Settings');
  await pressButton(rowName);
}

async function openAccountSetting(phone, rowName) {
  await renderApp(phone);
  await pressButton('Account');
  await pressButton(rowName);
}

async function submitAccountDeletion() {
  await pressButton('Delete my account');
  await fillField('Type “delete” to confirm', 'Delete');
  await pressButton('Delete');
}

describe('Home settings', () => {
  async function submitHomeDeletion(typedName) {
    const phone = await createPhoneWithHome();
    await openSetting(phone, /^Home settings/);
    await pressButton('Delete this home');
    await fillField('Type “Maple Street” to confirm', typedName);
    await pressButton('Delete');
    return phone;
  }

  it('restores a deleted record', async () => {
    const phone = await createPhoneWithHome();
    await phone.home.deleteRecord(
      'items',
      await phone.home.createRecord('items', { name: 'Piano' }),
    );
    await openSetting(phone, /^Home settings/);
    await pressButton(/^Recently deleted/);

    await pressButton('Restore Piano');

    expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
  });

  it('keeps the home when the typed name differs', async () => {
    const { api } = await submitHomeDeletion('Maple');

    await screen.findByText('That doesn’t match.');
    expect(api.state.homes.size).toBe(1);
  });

  it('deletes the home without reporting lost access', async () => {
    await submitHomeDeletion('Maple Street');

    await screen.findByText('Maple Street deleted');
    expect(screen.getByText('Add your first home or car')).toBeOnTheScreen();
    expect(screen.queryByText(/no longer have access/)).not.toBeOnTheScreen();
  });
});

describe('Account', () => {
  async function saveNewPassword({ api, user }) {
    await fillField('New password', 'a new password');
    await pressButton('Save password');
    await screen.findByText('Password saved');
    return api.state.userByEmail.get(user.profile.email).password;
  }

  it('changes the name', async () => {
    await openAccountSetting(await createSignedInPhone(), 'Change name');
    await fillField('Your name', 'Alexandra');

    await pressButton('Save name');

    expect(await screen.findByText('Alexandra')).toBeOnTheScreen();
  });

  it('shows and stores a name that another device changed', async () => {
    const phone = await createSignedInPhone();
    await phone.user.sendRequest('PATCH', '/me', { displayName: 'Alexandra' });

    await renderApp(phone);
    await pressButton('Account');

    expect(await screen.findByText('Alexandra')).toBeOnTheScreen();
    expect(phone.device.storage.values.get(PROFILE_KEY)).toContain('Alexandra');
  });

  it('changes the password with the current one', async () => {
    const phone = await createSignedInPhone();
    await openAccountSetting(phone, 'Change password');

    await fillField('Current password', TEST_PASSWORD);

    expect(await saveNewPassword(phone)).toBe('a new password');
  });

  it('changes a forgotten password with an emailed code', async () => {
    const phone = await createSignedInPhone();
    await openAccountSetting(phone, 'Change password');
    await fillField('Current password', 'wrong password');

    await pressButton('Forgot password?');
    await fillField(
      '6-digit code',
      (await readMagicLink(phone.api, phone.user.profile.email)).code,
    );

    expect(await saveNewPassword(phone)).toBe('a new password');
    expect(screen.getByText('Signed-in devices')).toBeOnTheScreen();
  });

  it('signs out another device', async () => {
    const phone = await createSignedInPhone();
    const tablet = await signInOnTablet(phone.api, phone.user);
    await openAccountSetting(phone, 'Signed-in devices');

    await pressButton('Sign out Tablet');
    const dialog = within(await screen.findByLabelText('Sign out Tablet?'));
    await fireEventAsync.press(dialog.getByRole('button', { name: 'Sign out' }));

    await screen.findByText('Tablet signed out');
    expect((await tablet.sendRequest('GET', '/me')).status).toBe(401);
  });

  it('is deleted only after a shared home has a new owner', async () => {
    const phone = createPhone();
    const { owner, member } = await createHousehold(phone.api);
    await phone.device.storeSession(owner);
    await openAccountSetting(phone, 'Delete account');
    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();

    await pressButton(/^Maple Street/);
    await pressRadio('Transfer to Sam');
    await submitAccountDeletion();

    await screen.findByText('Your account was deleted');
    expect((await member.sendRequest('GET', '/homes')).body.data).toMatchObject([
      { role: 'owner' },
    ]);
    expect([phone.device.token, ...phone.device.storage.values.keys()]).toEqual([null]);
  });

  it('is deleted on Retry after the response to a transfer was lost', async () => {
    const phone = createPhone();
    await phone.device.storeSession((await createHousehold(phone.api)).owner);
    phone.device.shouldLoseResponse = ({ method }) => method === 'PATCH';
    await openAccountSetting(phone, 'Delete account');
    await pressButton(/^Maple Street/);
    await pressRadio('Transfer to Sam');
    await submitAccountDeletion();

    await pressButton('Retry');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });
});

describe('a member with a page that has not uploaded', () => {
  /** The phone reaches every route but the upload's. */
  async function createMemberPhone() {
    const phone = createPhone();
    const { member, home } = await createHousehold(phone.api);
    await phone.device.storeSession(member, home.id);
    await enqueuePageOffline(phone.device, home);
    phone.device.shouldLoseResponse = ({ path }) => path.endsWith('/pages');
    phone.device.setOnline(true);
    return { ...phone, member };
  }

  async function expectRefusalWhenOffline(phone) {
    await setOnline(phone, false);
    await screen.findByText('You’re offline. This needs a connection.');
    expect((await phone.member.sendRequest('GET', '/homes')).body.data).toHaveLength(1);
  }

  it('does not leave the home', async () => {
    const phone = await createMemberPhone();
    await openSetting(phone, /^Home settings/);
    await pressButton('Leave this home');

    await pressButton('Leave');

    await expectRefusalWhenOffline(phone);
  });

  it('keeps their account', async () => {
    const phone = await createMemberPhone();
    await openSetting(phone, /^Account/);
    await pressButton('Delete account');

    await submitAccountDeletion();

    await expectRefusalWhenOffline(phone);
  });
});

describe('Plan', () => {
  async function openPlan(billingSettings) {
    const phone = await createPhoneWithHome();
    Object.assign(phone.billing, billingSettings);
    await openSetting(phone, 'Plan and storage');
  }

  it.each([
    ['purchased', 'You’re on Plus', 'used of 200 GB'],
    ['cancelled', 'Purchase canceled', 'used of 20 GB'],
    ['failed', /didn’t go through/, 'used of 20 GB'],
  ])('handles a %s outcome', async (purchaseOutcome, message, allowanceText) => {
    await openPlan({ purchaseOutcome });

    await pressButton('Upgrade to Plus');

    await screen.findByText(message);
    expect(screen.getByText(allowanceText)).toBeOnTheScreen();
  });

  it('explains a slow purchase, and completes it', async () => {
    await openPlan({ purchaseDelayMs: 4_500 });

    await pressButton('Upgrade to Plus');

    expect(await screen.findByText(/^Still waiting for the store/)).toBeOnTheScreen();
    expect(await screen.findByText('Plus plan')).toBeOnTheScreen();
  });

  it('shows no purchase button with the production billing', async () => {
    const phone = await createPhoneWithHome();
    phone.services.createBilling = createServerBilling;

    await openSetting(phone, 'Plan and storage');

    await screen.findByText('Free plan');
    expect(screen.queryByText(/^Upgrade/)).not.toBeOnTheScreen();
  });
});
