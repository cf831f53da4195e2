import { createConfirmedUser, createHousehold, inviteToHome } from '@gable/dev/testing/households';
import { listSentMail } from '@gable/dev/testing/mail';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { HOUSE_FIELDS } from '@gable/dev/testing/TestUser';
import { expect, it } from 'vitest';

const { transport } = await setUpTestServer();

async function getInviteStatuses(emails) {
  const owner = await createConfirmedUser(transport);
  const home = await owner.createHome();
  const responses = await Promise.all(
    emails.map((email) => owner.sendRequest('POST', '/invites', { homeId: home.id, email })),
  );
  return responses.map(({ status }) => status).sort();
}

it('allows a sender twenty invites an hour', async () => {
  const emails = Array.from({ length: 21 }, (_, index) => `invitee${index}@example.com`);

  expect(await getInviteStatuses(emails)).toEqual([...Array(20).fill(201), 429]);
});

it('sends one invite five times an hour', async () => {
  expect(await getInviteStatuses(Array(6).fill('robin@example.com'))).toEqual([
    ...Array(5).fill(201),
    429,
  ]);
});

it("escapes the home's name in the invite's HTML", async () => {
  const owner = await createConfirmedUser(transport);
  const home = await owner.createHome({ ...HOUSE_FIELDS, name: '<b>Cabin</b>' });

  await inviteToHome(owner, home, 'kim@example.com');

  const [{ html }] = await listSentMail(transport, 'kim@example.com');
  expect(html).toContain('Join &lt;b&gt;Cabin&lt;/b&gt;');
});

it('answers 404 to a revoked member for a page that they opened before', async () => {
  const { owner, member, home, membershipId } = await createHousehold(transport);
  const pageKey = await home.addPage(await home.createRecord('documents', { title: 'Deed' }));
  expect((await member.sendRequest('GET', `/pages/${pageKey}`)).status).toBe(200);

  await owner.sendRequest('DELETE', `/members/${membershipId}`);

  expect((await member.sendRequest('GET', `/pages/${pageKey}`)).status).toBe(404);
});

it("clears the home's share links on a revocation", async () => {
  const { owner, home, membershipId } = await createHousehold(transport);
  const projectId = await home.createRecord('projects', { title: 'Roof' });
  const { body: share } = await owner.sendRequest('POST', `/projects/${projectId}/share`);

  await owner.sendRequest('DELETE', `/members/${membershipId}`);

  expect((await fetch(share.url)).status).toBe(410);
});
