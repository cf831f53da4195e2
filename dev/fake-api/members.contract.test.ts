import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  addMember,
  createConfirmedUser,
  createHousehold,
  inviteToHome,
} from '../testing/households';
import { listSentMail } from '../testing/mail';
import { setUpContractTransports } from '../testing/setUpContractTransports';
import { createOwnerWithHome, TestUser } from '../testing/TestUser';

const transports = await setUpContractTransports();

async function fetchList(user, path) {
  return (await user.sendRequest('GET', path)).body.data;
}

describe.each(transports)('%s', (_name, transport) => {
  /** A pending invite to an address that has no account. */
  async function createInvite() {
    const owner = await createConfirmedUser(transport);
    const home = await owner.createHome();
    const email = `${randomUUID()}@example.com`;
    return { owner, home, email, inviteId: await inviteToHome(owner, home, email) };
  }

  function requestMembers({ token }, home) {
    return transport.sendRequest({
      method: 'GET',
      path: '/members',
      query: { homeId: home.id },
      token,
    });
  }

  describe('an invite', () => {
    it('is listed for its recipient after sign-up', async () => {
      const { home, email, inviteId } = await createInvite();

      const invitee = await createConfirmedUser(transport, { email });

      expect(await fetchList(invitee, '/invites')).toEqual([
        { id: inviteId, homeId: home.id, homeName: 'Maple Street', inviterName: 'Alex' },
      ]);
    });

    it('is attached to the account on sign-up', async () => {
      const { owner, home, email } = await createInvite();

      const invitee = await createConfirmedUser(transport, { email });

      expect((await requestMembers(owner, home)).body.data).toMatchObject([
        { role: 'owner', email: owner.profile.email },
        { status: 'invited', email, userId: invitee.profile.id, displayName: null },
      ]);
    });

    it('gives no access to the home before it is accepted', async () => {
      const { home, email } = await createInvite();

      const invitee = await createConfirmedUser(transport, { email });

      expect((await invitee.sendRequest('GET', `/homes/${home.id}/changes`)).status).toBe(404);
    });

    it('is mailed again, not duplicated, for the same address in another case', async () => {
      const { owner, home, email, inviteId } = await createInvite();

      expect(await inviteToHome(owner, home, ` ${email.toUpperCase()} `)).toBe(inviteId);
      expect((await listSentMail(transport, email)).map((mail) => mail.subject)).toEqual(
        Array(2).fill('Alex invited you to Maple Street on Gable'),
      );
    });

    it('cannot be sent from an unconfirmed address', async () => {
      const { user, home } = await createOwnerWithHome(transport);

      await expect(inviteToHome(user, home, 'sam@example.com')).rejects.toMatchObject({
        status: 403,
        code: 'email_unconfirmed',
      });
    });

    it('cannot be sent to a member', async () => {
      const { owner, member, home } = await createHousehold(transport);

      await expect(inviteToHome(owner, home, member.profile.email)).rejects.toMatchObject({
        code: 'already_member',
      });
    });

    it("shows only the inviter's name to an unconfirmed account", async () => {
      const { email, inviteId } = await createInvite();

      expect(await fetchList(await TestUser.signUp(transport, { email }), '/invites')).toEqual([
        { id: inviteId, homeId: null, homeName: null, inviterName: 'Alex' },
      ]);
    });

    it('cannot be accepted by someone who only registered the address', async () => {
      const { email, inviteId } = await createInvite();
      const registrant = await TestUser.signUp(transport, { email });

      expect((await registrant.sendRequest('POST', `/invites/${inviteId}/accept`)).body.code).toBe(
        'email_unconfirmed',
      );
    });

    it('outlives the deletion of an unconfirmed account with its address', async () => {
      const { email } = await createInvite();
      const registrant = await TestUser.signUp(transport, { email });

      await registrant.sendRequest('DELETE', '/me');

      expect(await fetchList(await TestUser.signUp(transport, { email }), '/invites')).toHaveLength(
        1,
      );
    });

    it('cannot be accepted once it is cancelled', async () => {
      const { owner, email, inviteId } = await createInvite();
      const invitee = await createConfirmedUser(transport, { email });

      await owner.sendRequest('DELETE', `/members/${inviteId}`);

      expect((await invitee.sendRequest('POST', `/invites/${inviteId}/accept`)).status).toBe(404);
    });

    it('can be accepted again after a lost response', async () => {
      const { member, membershipId } = await createHousehold(transport);

      const response = await member.sendRequest('POST', `/invites/${membershipId}/accept`);

      expect(response).toMatchObject({ status: 200, body: { status: 'active' } });
    });

    it('is not listed once it is declined', async () => {
      const { email, inviteId } = await createInvite();
      const invitee = await createConfirmedUser(transport, { email });

      await invitee.sendRequest('POST', `/invites/${inviteId}/decline`);

      expect(await fetchList(invitee, '/invites')).toEqual([]);
    });

    it('can follow a declined one', async () => {
      const { owner, home, email, inviteId } = await createInvite();
      const invitee = await createConfirmedUser(transport, { email });
      await invitee.sendRequest('POST', `/invites/${inviteId}/decline`);

      await addMember(owner, home, invitee);

      expect(await fetchList(invitee, '/homes')).toMatchObject([{ id: home.id, role: 'member' }]);
    });

    it('can follow a revocation', async () => {
      const { owner, member, home, membershipId } = await createHousehold(transport);
      await owner.sendRequest('DELETE', `/members/${membershipId}`);

      await addMember(owner, home, member);

      expect(await fetchList(member, '/homes')).toHaveLength(1);
    });
  });

  describe('revoking a member', () => {
    it('answers their waiting changes request with 404', async () => {
      const { owner, member, home, membershipId } = await createHousehold(transport);
      const waitingRequest = transport.sendRequest({
        method: 'GET',
        path: `/homes/${home.id}/changes`,
        query: { cursor: (await home.fetchChanges()).nextCursor, timeoutSeconds: '25' },
        token: member.token,
      });

      await owner.sendRequest('DELETE', `/members/${membershipId}`);

      expect((await waitingRequest).status).toBe(404);
    });

    it('unassigns their open tasks', async () => {
      const { owner, member, home, membershipId } = await createHousehold(transport);
      await home.createRecord('tasks', { title: 'Mow', assigneeId: member.profile.id });
      await home.createRecord('tasks', { title: 'Rake', assigneeId: owner.profile.id });
      const { nextCursor } = await home.fetchChanges();

      await owner.sendRequest('DELETE', `/members/${membershipId}`);

      expect((await home.fetchChanges(nextCursor)).records.tasks).toMatchObject([
        { title: 'Mow', assigneeId: null },
      ]);
    });
  });

  it('lets a member leave', async () => {
    const { member, membershipId } = await createHousehold(transport);

    await member.sendRequest('DELETE', `/members/${membershipId}`);

    expect(await fetchList(member, '/homes')).toEqual([]);
  });

  it('does not let the owner leave', async () => {
    const { user, home } = await createOwnerWithHome(transport);
    const [{ membershipId }] = (await home.fetchChanges()).members;

    expect((await user.sendRequest('DELETE', `/members/${membershipId}`)).body.code).toBe(
      'owner_cannot_leave',
    );
  });

  describe('a member who is not the owner', async () => {
    const { member, home, membershipId } = await createHousehold(transport);
    const [ownerMember] = (await home.fetchChanges()).members;

    it('cannot list the members', async () => {
      expect((await requestMembers(member, home)).status).toBe(403);
    });

    it.each([
      ['invite', 'POST', '/invites', { homeId: home.id, email: 'robin@example.com' }],
      ['transfer the home', 'PATCH', `/members/${membershipId}`, { role: 'owner' }],
      ['revoke a membership', 'DELETE', `/members/${ownerMember.membershipId}`, undefined],
      ['delete the home', 'DELETE', `/homes/${home.id}`, { confirmationName: home.name }],
    ])('cannot %s', async (_action, method, path, body) => {
      expect((await member.sendRequest(method, path, body)).status).toBe(403);
    });
  });

  it('swaps the roles on a transfer', async () => {
    const { owner, member, membershipId } = await createHousehold(transport);

    await owner.sendRequest('PATCH', `/members/${membershipId}`, { role: 'owner' });

    expect(await fetchList(member, '/homes')).toMatchObject([{ role: 'owner' }]);
    expect(await fetchList(owner, '/homes')).toMatchObject([{ role: 'member' }]);
  });

  it('refuses a transfer to a pending invite', async () => {
    const { owner, inviteId } = await createInvite();

    expect(
      (await owner.sendRequest('PATCH', `/members/${inviteId}`, { role: 'owner' })).body.code,
    ).toBe('invite_pending');
  });

  it.each([
    ['maple street ', 0],
    ['Maple', 1],
  ])(
    'after deleting Maple Street with the name "%s", its member has %i homes',
    async (confirmationName, homeCount) => {
      const { owner, member, home } = await createHousehold(transport);

      await owner.sendRequest('DELETE', `/homes/${home.id}`, { confirmationName });

      expect(await fetchList(member, '/homes')).toHaveLength(homeCount);
    },
  );
});
