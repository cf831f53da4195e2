import { createConfirmedUser, createHousehold, inviteToHome } from '@gable/dev/testing/households';
import { fillField, openTab, pressButton } from '@gable/dev/testing/jest/interactions';
import {
  createPhone,
  createSignedInPhone,
  renderApp,
  setOnline,
} from '@gable/dev/testing/jest/renderApp';
import { waitForServerRecords } from '@gable/dev/testing/jest/waitForServerRecords';
import { listSentMail, readMagicLink } from '@gable/dev/testing/mail';
import { INVITES_APP_URL } from '@gable/domain';
import { expect, it } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

/** Opens More on the phone of a household's `owner` or `member`. */
async function openMoreAs(role) {
  const phone = createPhone();
  const household = await createHousehold(phone.api);
  await phone.device.storeSession(household[role], household.home.id);
  await renderApp(phone);
  await openTab('More');
  return { ...phone, ...household };
}

async function sendInviteTo(api, invitee) {
  const owner = await createConfirmedUser(api, { displayName: 'Robin' });
  const home = await owner.createHome();
  await inviteToHome(owner, home, invitee.profile.email);
  return home;
}

async function submitInvite(email) {
  await pressButton(/^Members/);
  await pressButton('Invite someone');
  await fillField('Their email', email);
  await pressButton('Send invite');
}

it('acceptance 6: the owner sees the task of an invitee who accepted', async () => {
  const phone = createPhone();
  const invitee = await createConfirmedUser(phone.api);
  const home = await sendInviteTo(phone.api, invitee);
  await phone.device.storeSession(invitee);
  await renderApp(phone);

  await pressButton('Accept');
  await pressButton(/^Maple Street/);
  await pressButton('Add task');
  await fillField('Title', 'Clean gutters');
  await pressButton('Save task');

  await waitForServerRecords(home, 'tasks', [{ title: 'Clean gutters' }]);
});

it('acceptance 6: a revoked member no longer sees the home, and is told why', async () => {
  const { owner, membershipId } = await openMoreAs('member');

  await act(() => owner.sendRequest('DELETE', `/members/${membershipId}`));

  expect(await screen.findByText('You no longer have access to Maple Street')).toBeOnTheScreen();
  await pressButton('OK');
  expect(await screen.findByText('Add your first home or car')).toBeOnTheScreen();
});

it('removes an invite from the open Members screen when it is accepted', async () => {
  const { api, owner, home } = await openMoreAs('owner');
  const invitee = await act(() => createConfirmedUser(api));
  const inviteId = await act(() => inviteToHome(owner, home, invitee.profile.email));
  await pressButton(/^Members/);
  await screen.findByText('Hasn’t answered yet');

  await act(() => invitee.sendRequest('POST', `/invites/${inviteId}/accept`));

  await waitFor(() => expect(screen.queryByText('Hasn’t answered yet')).not.toBeOnTheScreen());
});

it('asks an unconfirmed invitee for the emailed code, then accepts', async () => {
  const phone = await createSignedInPhone();
  await sendInviteTo(phone.api, phone.user);
  await renderApp(phone);
  await screen.findByText('Robin invited you');
  expect(screen.queryByText('Maple Street')).not.toBeOnTheScreen();

  await pressButton('Accept');
  await fillField('6-digit code', (await readMagicLink(phone.api, phone.user.profile.email)).code);

  expect(await screen.findByRole('button', { name: /^Maple Street/ })).toBeOnTheScreen();
});

it('removes a declined invite', async () => {
  const phone = await createSignedInPhone();
  await sendInviteTo(phone.api, phone.user);
  await renderApp(phone);

  await pressButton('Decline');

  await waitFor(() => expect(screen.queryByText('Robin invited you')).not.toBeOnTheScreen());
});

it("shows the invite when its mail's link opens the app", async () => {
  const { api, services, member } = await openMoreAs('member');
  await sendInviteTo(api, member);

  await services.links.receiveUrl(INVITES_APP_URL);

  expect(await screen.findByText('Robin invited you')).toBeOnTheScreen();
});

it('resends a pending invite', async () => {
  const { api } = await openMoreAs('owner');
  await submitInvite('robin@example.com');

  await pressButton(/^robin@example.com/);
  await pressButton('Resend invite');

  await screen.findByText('Invite sent again');
  expect(await listSentMail(api, 'robin@example.com')).toHaveLength(2);
});

it('cancels a pending invite', async () => {
  await openMoreAs('owner');
  await submitInvite('robin@example.com');

  await pressButton(/^robin@example.com/);
  await pressButton('Cancel invite');

  expect(await screen.findByText('No pending invites')).toBeOnTheScreen();
});

it('says that inviting needs a connection', async () => {
  await setOnline(await openMoreAs('owner'), false);

  await submitInvite('robin@example.com');

  expect(await screen.findByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

it('removes Members from More after a transfer', async () => {
  await openMoreAs('owner');
  await pressButton(/^Members/);
  await pressButton(/^Sam/);
  await pressButton('Make owner');

  await pressButton('Transfer');

  await screen.findByText('Sam is now the owner');
  await waitFor(() => expect(screen.queryByText('Members')).not.toBeOnTheScreen());
});

it('lets a member leave without reporting lost access', async () => {
  await openMoreAs('member');
  await pressButton('Settings');
  await pressButton(/^Home settings/);
  await pressButton('Leave this home');

  await pressButton('Leave');

  await screen.findByText('You left Maple Street');
  expect(screen.getByText('Add your first home or car')).toBeOnTheScreen();
  expect(screen.queryByText(/no longer have access/)).not.toBeOnTheScreen();
});
