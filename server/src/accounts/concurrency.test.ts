import { once } from 'node:events';
import { request } from 'node:http';

import { createConfirmedUser, createHousehold, inviteToHome } from '@gable/dev/testing/households';
import { readMagicLink } from '@gable/dev/testing/mail';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import {
  CAR_FIELDS,
  createOwnerWithHome,
  TEST_PASSWORD,
  TestUser,
} from '@gable/dev/testing/TestUser';
import pg from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';

const { url, transport, runQuery, databaseUrl } = await setUpTestServer({
  log: { level: 'silent' },
});

const BLOCKED_BACKENDS =
  "pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
const POLL_OPTIONS = { timeout: 15_000 };

/** Runs `statement` in a transaction that keeps its locks until the returned function commits it. */
async function holdLocks(statement, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('commit');
}

function waitUntilBlocked() {
  return expect
    .poll(() => runQuery(`select pid from ${BLOCKED_BACKENDS}`), POLL_OPTIONS)
    .toHaveLength(1);
}

async function terminateBlockedConnection() {
  await waitUntilBlocked();
  await runQuery(`select pg_terminate_backend(pid) from ${BLOCKED_BACKENDS}`);
}

describe('account deletion', () => {
  it('keeps every home and membership when its last statement fails', async () => {
    const { member, home } = await createHousehold(transport);
    const car = await member.createHome(CAR_FIELDS);
    await holdLocks('select from profiles where id = $1 for key share', [member.profile.id]);

    const deletion = member.sendRequest('DELETE', '/me');
    await terminateBlockedConnection();
    await deletion;

    expect((await member.sendRequest('GET', '/homes')).body.data).toMatchObject([
      { id: home.id },
      { id: car.id },
    ]);
  });

  it('deletes no home when an invite to one of them is accepted meanwhile', async () => {
    const owner = await createConfirmedUser(transport);
    const invitee = await createConfirmedUser(transport);
    await owner.createHome(CAR_FIELDS);
    const home = await owner.createHome();
    const inviteId = await inviteToHome(owner, home, invitee.profile.email);
    const commitAcceptance = await holdLocks(
      `update memberships set status = 'active'
       where id = $1 and home_id = (select id from homes where id = $2 for no key update)`,
      [inviteId, home.id],
    );

    const deletion = owner.sendRequest('DELETE', '/me');
    await waitUntilBlocked();
    await commitAcceptance();

    expect((await deletion).body.code).toBe('shared_homes_remain');
    expect((await owner.sendRequest('GET', '/homes')).body.data).toHaveLength(2);
  });
});

it('refuses a login whose password is removed during its verification', async () => {
  const { profile } = await TestUser.signUp(transport);
  const commitRemoval = await holdLocks('update profiles set password_hash = null where id = $1', [
    profile.id,
  ]);

  const body = { email: profile.email, password: TEST_PASSWORD };
  const login = transport.sendRequest({ method: 'POST', path: '/auth/login', body });
  await waitUntilBlocked();
  await commitRemoval();

  expect((await login).body.code).toBe('invalid_credentials');
});

it('leaves an address unconfirmed when clearing its share links fails', async () => {
  const { user, home } = await createOwnerWithHome(transport);
  const { token } = await readMagicLink(transport, user.profile.email);
  await holdLocks('select from homes where id = $1 for no key update', [home.id]);

  const body = { token };
  const redemption = transport.sendRequest({ method: 'POST', path: '/auth/magic/redeem', body });
  await terminateBlockedConnection();
  await redemption;

  expect(
    await runQuery('select email_verified_at from profiles where id = $1', [user.profile.id]),
  ).toEqual([{ email_verified_at: null }]);
});

it('refuses a request whose token is revoked before its body arrives', async () => {
  const user = await TestUser.signUp(transport);
  const userId = user.profile.id;
  // Authentication refreshes a stale `last_used_at`, which shows that the headers were accepted.
  await runQuery("update sessions set last_used_at = 'yesterday' where user_id = $1", [userId]);
  const listStaleSessions = () =>
    runQuery("select from sessions where user_id = $1 and last_used_at < 'today'", [userId]);
  const rename = request(`${url}/me`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
  });
  rename.flushHeaders();
  await expect.poll(listStaleSessions, POLL_OPTIONS).toEqual([]);

  await user.sendRequest('POST', '/auth/logout');
  const [response] = await once(rename.end('{"displayName":"Sam"}'), 'response');

  expect(response.resume().statusCode).toBe(401);
});
