import { createConfirmedUser } from '@gable/dev/testing/households';
import { readMagicLink } from '@gable/dev/testing/mail';
import { TestUser } from '@gable/dev/testing/TestUser';

import { expect, test } from './support/fixtures';

test('acceptance 6: an invitee adds a task, and loses the home when revoked', async ({
  phone,
  secondPhone,
  transport,
}) => {
  const owner = await createConfirmedUser(transport);
  const home = await owner.createHome();
  const invitee = await TestUser.signUp(transport, { displayName: 'Sam' });
  await phone.signIn(owner, home.name);
  await phone.openTab('More');
  await phone.pressRow('Members');
  await phone.pressButton('Invite someone');
  await phone.fillField('Their email', invitee.profile.email);
  await phone.pressButton('Send invite');
  await expect(phone.getText('Invite sent')).toBeVisible();

  await secondPhone.signIn(invitee);
  await secondPhone.pressButton('Accept');
  await secondPhone.fillField(
    '6-digit code',
    (await readMagicLink(transport, invitee.profile.email)).code,
  );
  await secondPhone.openHome(home.name);
  await secondPhone.pressButton('Add task');
  await secondPhone.fillField('Title', 'Water the ferns');
  await secondPhone.pressButton('Save task');

  await phone.openTab('Tasks');
  await expect(phone.getText('Water the ferns')).toBeVisible();

  await phone.openTab('More');
  await phone.pressRow('Sam');
  await phone.pressDialogButton('Revoke access');
  await phone.pressDialogButton('Revoke');

  await expect(secondPhone.getText('You no longer have access to Maple Street')).toBeVisible();
  await secondPhone.pressDialogButton('OK');
  await expect(secondPhone.getText('Add your first home or car')).toBeVisible();
});

test('a forgotten password is replaced with an emailed code', async ({ phone, transport }) => {
  const user = await createConfirmedUser(transport);
  await phone.launchApp();
  await phone.fillField('Email', user.profile.email);
  await phone.pressButton('Forgot password?');
  await expect(phone.getText('Check your email')).toBeVisible();

  await phone.fillField('6-digit code', (await readMagicLink(transport, user.profile.email)).code);
  await phone.fillField('New password', 'a new password');
  await phone.pressButton('Save password');

  await expect(phone.getText('Password saved')).toBeVisible();
  expect((await user.sendRequest('GET', '/me')).status).toBe(401);
});
