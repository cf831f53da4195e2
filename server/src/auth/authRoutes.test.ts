import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { TEST_PASSWORD, TestUser } from '@gable/dev/testing/TestUser';
import { expect, it } from 'vitest';

const { transport, runQuery } = await setUpTestServer();

async function getLoginStatus(user, password) {
  const response = await transport.sendRequest({
    method: 'POST',
    path: '/auth/login',
    body: { email: user.profile.email, password },
  });
  return response.status;
}

function backdateSessions(user, dayCount) {
  return runQuery(
    'update sessions set last_used_at = last_used_at - make_interval(days => $1) where user_id = $2',
    [dayCount, user.profile.id],
  );
}

it('stores the password as an Argon2id hash', async () => {
  const user = await TestUser.signUp(transport);

  const [row] = await runQuery('select password_hash from profiles where id = $1', [
    user.profile.id,
  ]);

  expect(row.password_hash).toMatch(/^\$argon2id\$/);
});

it('omits the password hash from the profile', async () => {
  const user = await TestUser.signUp(transport);

  expect((await user.sendRequest('GET', '/me')).body).toEqual(user.profile);
});

it('does not store the token', async () => {
  const user = await TestUser.signUp(transport);

  expect(JSON.stringify(await runQuery('select * from sessions'))).not.toContain(user.token);
});

it('expires a token after 90 days unused', async () => {
  const user = await TestUser.signUp(transport);

  await backdateSessions(user, 90);

  expect((await user.sendRequest('GET', '/me')).status).toBe(401);
});

it('extends a token each time it is used', async () => {
  const user = await TestUser.signUp(transport);
  await backdateSessions(user, 89);
  await user.sendRequest('GET', '/me');

  await backdateSessions(user, 89);

  expect((await user.sendRequest('GET', '/me')).status).toBe(200);
});

it('checks only ten of twelve concurrent wrong passwords', async () => {
  const user = await TestUser.signUp(transport);

  const statuses = await Promise.all(
    Array.from({ length: 12 }, () => getLoginStatus(user, 'wrong password')),
  );

  expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
});

it('does not count successful logins towards the limit', async () => {
  const user = await TestUser.signUp(transport);

  for (let count = 0; count < 10; count++) await getLoginStatus(user, TEST_PASSWORD);

  expect(await getLoginStatus(user, TEST_PASSWORD)).toBe(200);
});
