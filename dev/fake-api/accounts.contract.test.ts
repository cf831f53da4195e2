import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createConfirmedUser, createHousehold, signInOnTablet } from '../testing/households';
import { readMagicLink, requestMagicLink } from '../testing/mail';
import { setUpContractTransports } from '../testing/setUpContractTransports';
import { TestHome } from '../testing/TestHome';
import { TEST_PASSWORD, TestUser } from '../testing/TestUser';

const transports = await setUpContractTransports();
const NEW_PASSWORD = 'a new password';

describe.each(transports)('%s', (_name, transport) => {
  function redeemLink(body) {
    return transport.sendRequest({ method: 'POST', path: '/auth/magic/redeem', body });
  }

  async function signInByLink(email) {
    const { token } = await requestMagicLink(transport, email);
    return new TestUser(transport, (await redeemLink({ token })).body);
  }

  async function getLoginStatus({ profile }, password = TEST_PASSWORD) {
    const body = { email: profile.email, password };
    return (await transport.sendRequest({ method: 'POST', path: '/auth/login', body })).status;
  }

  async function getSessionStatus(user) {
    return (await user.sendRequest('GET', '/me')).status;
  }

  describe('a magic link', () => {
    it('creates a confirmed account for a new address', async () => {
      const email = `${randomUUID()}@example.com`;

      const { profile } = await signInByLink(email);

      expect(profile).toMatchObject({
        email,
        emailVerifiedAt: expect.any(String),
        hasPassword: false,
      });
    });

    it('signs in to the existing account by its code', async () => {
      const { profile } = await createConfirmedUser(transport);
      const { code } = await requestMagicLink(transport, profile.email);

      expect((await redeemLink({ email: profile.email, code })).body.profile).toEqual(profile);
    });

    it('cannot be redeemed a second time', async () => {
      const { token } = await requestMagicLink(transport, `${randomUUID()}@example.com`);
      await redeemLink({ token });

      expect((await redeemLink({ token })).body.code).toBe('sign_in_link_expired');
    });

    it('is redeemed by only one of two concurrent requests', async () => {
      const { token } = await requestMagicLink(transport, `${randomUUID()}@example.com`);

      const responses = await Promise.all([redeemLink({ token }), redeemLink({ token })]);

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
    });

    it("refuses another address's code", async () => {
      const { profile } = await createConfirmedUser(transport);
      const { code } = await requestMagicLink(transport, `${randomUUID()}@example.com`);

      expect((await redeemLink({ email: profile.email, code })).body.code).toBe('invalid_code');
    });

    it("keeps the password when the account's own session redeems it", async () => {
      expect(await getLoginStatus(await createConfirmedUser(transport))).toBe(200);
    });

    it('ends the access of whoever registered the address without confirming it', async () => {
      const registrant = await TestUser.signUp(transport);

      await signInByLink(registrant.profile.email);

      expect([await getSessionStatus(registrant), await getLoginStatus(registrant)]).toEqual([
        401, 401,
      ]);
    });
  });

  describe('changing the profile', () => {
    it('confirms a corrected address with the code mailed to it', async () => {
      const user = await TestUser.signUp(transport);
      const email = `${randomUUID()}@example.com`;
      await user.sendRequest('PATCH', '/me', { email });

      const { code } = await readMagicLink(transport, email);
      const { body } = await user.sendRequest('POST', '/auth/magic/redeem', { email, code });

      expect(body.profile).toMatchObject({
        id: user.profile.id,
        email,
        emailVerifiedAt: expect.any(String),
      });
    });

    it("does not confirm a corrected address with the previous address's link", async () => {
      const user = await TestUser.signUp(transport);
      const { token } = await readMagicLink(transport, user.profile.email);
      await user.sendRequest('PATCH', '/me', { email: `${randomUUID()}@example.com` });

      await user.sendRequest('POST', '/auth/magic/redeem', { token });

      expect((await user.sendRequest('GET', '/me')).body.emailVerifiedAt).toBeNull();
    });

    it("refuses another account's address", async () => {
      const { email } = (await TestUser.signUp(transport)).profile;
      const user = await TestUser.signUp(transport);

      expect((await user.sendRequest('PATCH', '/me', { email })).body.code).toBe('email_taken');
    });

    it('refuses to change a confirmed address', async () => {
      const user = await createConfirmedUser(transport);

      expect((await user.sendRequest('PATCH', '/me', { email: 'other@example.com' })).status).toBe(
        400,
      );
    });

    it('delivers a new name to the other members', async () => {
      const { member, home } = await createHousehold(transport);
      const { nextCursor } = await home.fetchChanges();

      await member.sendRequest('PATCH', '/me', { displayName: 'Samantha' });

      const page = await home.fetchChanges(nextCursor);
      expect(page.nextCursor).not.toBe(nextCursor);
      expect(page.members.map(({ displayName }) => displayName)).toEqual(['Alex', 'Samantha']);
    });
  });

  describe('changing the password', () => {
    function putPassword(user, currentPassword) {
      return user.sendRequest('PUT', '/me/password', {
        currentPassword,
        newPassword: NEW_PASSWORD,
      });
    }

    it('signs out the other devices only', async () => {
      const user = await TestUser.signUp(transport);
      const tablet = await signInOnTablet(transport, user);

      await putPassword(user, TEST_PASSWORD);

      expect([await getSessionStatus(user), await getSessionStatus(tablet)]).toEqual([200, 401]);
    });

    it('refuses a wrong current password', async () => {
      const { body } = await putPassword(await TestUser.signUp(transport), 'wrong password');

      expect(body.fieldErrors).toEqual({ currentPassword: 'That isn’t your current password.' });
    });

    it('needs no current password after a magic link', async () => {
      const user = await createConfirmedUser(transport);

      await putPassword(await signInByLink(user.profile.email));

      expect([await getLoginStatus(user), await getLoginStatus(user, NEW_PASSWORD)]).toEqual([
        401, 200,
      ]);
    });

    it('needs the current password on a device that redeemed no link', async () => {
      const tablet = await signInOnTablet(transport, await createConfirmedUser(transport));

      expect((await putPassword(tablet)).body.code).toBe('password_reset_expired');
    });
  });

  it('signs out another device', async () => {
    const user = await TestUser.signUp(transport);
    const tablet = await signInOnTablet(transport, user);
    const sessions = (await user.sendRequest('GET', '/me/sessions')).body.data;
    expect(sessions).toMatchObject([
      { isCurrent: true },
      { deviceName: 'Tablet', isCurrent: false },
    ]);

    await user.sendRequest('DELETE', `/me/sessions/${sessions[1].id}`);

    expect(await getSessionStatus(tablet)).toBe(401);
  });

  it('starts an account on the free plan', async () => {
    const user = await TestUser.signUp(transport);

    expect((await user.sendRequest('GET', '/me/entitlements')).body).toMatchObject({
      planId: 'free',
      usedBytes: 0,
      allowanceBytes: 20 * 1024 ** 3,
    });
  });

  describe('a deleted account', () => {
    it('refuses its password', async () => {
      const user = await TestUser.signUp(transport);
      await user.createHome();

      await user.sendRequest('DELETE', '/me');

      expect(await getLoginStatus(user)).toBe(401);
    });

    it('refuses the session of its second device', async () => {
      const user = await TestUser.signUp(transport);
      const tablet = await signInOnTablet(transport, user);

      await user.sendRequest('DELETE', '/me');

      expect(await getSessionStatus(tablet)).toBe(401);
    });

    it('refuses its unused sign-in link', async () => {
      const user = await createConfirmedUser(transport);
      const { token } = await requestMagicLink(transport, user.profile.email);

      await user.sendRequest('DELETE', '/me');

      expect((await redeemLink({ token })).status).toBe(410);
    });

    it('leaves its records in the homes that others own', async () => {
      const { member, home } = await createHousehold(transport);
      await new TestHome(member.api, home.id, home.name).createRecord('documents', {
        title: 'Deed',
      });

      await member.sendRequest('DELETE', '/me');

      expect(await home.fetchRecords('documents')).toMatchObject([{ title: 'Deed' }]);
      expect((await home.fetchChanges()).members).toMatchObject([{ displayName: 'Alex' }]);
    });
  });

  it('deletes nothing while the account owns a shared home', async () => {
    const { owner } = await createHousehold(transport);
    await owner.createHome();

    expect((await owner.sendRequest('DELETE', '/me')).body.code).toBe('shared_homes_remain');
    expect((await owner.sendRequest('GET', '/homes')).body.data).toHaveLength(2);
  });
});
