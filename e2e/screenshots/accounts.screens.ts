import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { createHousehold, inviteToHome, signInOnTablet } from '@gable/dev/testing/households';
import { listSentMail, readMagicLink } from '@gable/dev/testing/mail';
import { TestUser } from '@gable/dev/testing/TestUser';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openDemoMore(phone, transport) {
  const household = await seedDemoHousehold(transport);
  await phone.signIn(household.user, household.house.name);
  await phone.openTab('More');
  return household;
}

test('an unconfirmed account', async ({ phone, transport }) => {
  const { owner, home } = await createHousehold(transport);
  const user = await TestUser.signUp(transport, { displayName: 'Robin' });
  const { email } = user.profile;
  await inviteToHome(owner, home, email);
  await phone.signIn(user);
  await phone.getButton('Accept').waitFor();
  await captureScreen(phone, 'home-picker-unconfirmed');
  await phone.pressButton('Change email');
  await captureScreen(phone, 'email-form');
  await phone.pressButton('Cancel');
  await phone.pressButton('Account');
  await phone.pressButton('Sign out');
  await phone.pressDialogButton('Sign out');

  await phone.fillField('Email', email);
  await phone.pressButton('Email me a sign-in link');
  await phone.getText('Check your email').waitFor();
  await captureScreen(phone, 'email-code');
  await phone.fillField('6-digit code', (await readMagicLink(transport, email)).code);
  await phone.getText('Choose a password').waitFor();
  await captureScreen(phone, 'password-removed');
});

test('mail and its pages', async ({ page, transport }) => {
  const { owner, home } = await createHousehold(transport);
  const { email } = (await TestUser.signUp(transport, { displayName: 'Robin' })).profile;
  const { url } = await readMagicLink(transport, email);
  await inviteToHome(owner, home, email);
  const [linkMail, inviteMail] = await listSentMail(transport, email);
  await page.setContent(linkMail.html);
  await captureScreen({ page }, 'mail-magic-link');
  await page.setContent(inviteMail.html);
  await captureScreen({ page }, 'mail-invite');
  await page.goto(url);
  await captureScreen({ page }, 'page-sign-in');
  await page.goto(`${transport.baseUrl}/sign-in`);
  await captureScreen({ page }, 'page-sign-in-expired');
  await page.goto(`${transport.baseUrl}/join`);
  await captureScreen({ page }, 'page-join');
  await page.goto(`${transport.baseUrl}/privacy`);
  await captureScreen({ page }, 'page-privacy');
});

test('members', async ({ phone, transport }) => {
  await openDemoMore(phone, transport);
  await phone.pressRow('Members');
  await phone.getText('No pending invites').waitFor();
  await captureScreen(phone, 'members');
  await phone.pressButton('Invite someone');
  await phone.fillField('Their email', 'jordan@example.com');
  await captureScreen(phone, 'invite-form');
  await phone.pressButton('Send invite');
  await phone.pressRow('jordan@example.com');
  await captureScreen(phone, 'invite-actions');
  await phone.pressDialogButton('Close');
  await phone.pressRow('Sam');
  await captureScreen(phone, 'member-actions');
  await phone.pressDialogButton('Make owner');
  await captureScreen(phone, 'transfer-dialog');
  await phone.pressDialogButton('Cancel');
  await phone.pressRow('Sam');
  await phone.pressDialogButton('Revoke access');
  await phone.setOnline(false);
  await phone.pressDialogButton('Revoke');
  await captureScreen(phone, 'revoke-dialog-offline');
});

test('home settings and plan', async ({ phone, transport }) => {
  const { house } = await openDemoMore(phone, transport);
  await phone.pressRow('Settings');
  await captureScreen(phone, 'settings');
  await phone.pressRow('Plan and storage');
  await phone.getText('Free plan').waitFor();
  await captureScreen(phone, 'plan');
  await phone.page.evaluate(() => {
    globalThis.fakeBilling.purchaseOutcome = 'failed';
  });
  await phone.pressButton('Upgrade to Plus');
  await captureScreen(phone, 'plan-purchase-failed');
  await phone.pressButton('Back');

  await phone.pressRow('Home settings');
  await captureScreen(phone, 'home-settings');
  await phone.pressRow('Delete this home');
  await captureScreen(phone, 'delete-home-dialog');
  await phone.pressDialogButton('Cancel');
  await phone.pressRow('Recently deleted');
  await captureScreen(phone, 'recently-deleted-empty');
  for (const table of ['items', 'tasks', 'expenses', 'contractors']) {
    await house.deleteRecord(table, (await house.fetchRecords(table))[0].id);
  }
  await phone.getText(/^Contractor ·/).waitFor();
  await captureScreen(phone, 'recently-deleted');
});

test('account', async ({ phone, transport }) => {
  const { user } = await seedDemoHousehold(transport);
  await signInOnTablet(transport, user);
  await phone.signIn(user);
  await phone.pressButton('Account');
  await captureScreen(phone, 'account');
  await phone.pressRow('Change name');
  await captureScreen(phone, 'name-form');
  await phone.pressButton('Cancel');
  await phone.pressRow('Change password');
  await captureScreen(phone, 'password-form');
  await phone.pressButton('Cancel');
  await phone.pressRow('Signed-in devices');
  await phone.getText('Tablet').waitFor();
  await captureScreen(phone, 'devices');
  await phone.pressButton('Back');
  await phone.pressRow('Privacy');
  await captureScreen(phone, 'privacy');
  await phone.pressButton('Back');
  await phone.pressRow('Delete account');
  await captureScreen(phone, 'delete-account');
  await phone.pressRow('Maple Street');
  await phone.pressRadio('Transfer to Sam');
  await phone.pressButton('Delete my account');
  await captureScreen(phone, 'delete-account-dialog');
});
