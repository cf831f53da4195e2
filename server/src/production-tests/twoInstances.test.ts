import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { runQuery } from '@gable/dev/server/runQuery';
import { setUpDeployment } from '@gable/dev/testing/production/setUpDeployment';
import { beforeAll, expect, it } from 'vitest';

import { MIGRATIONS_DIRECTORY } from '../paths';

const { server, addServer, databaseUrl, requestMagicLink, signInByLink } = await setUpDeployment();
const servers = [server, await addServer()];

beforeAll(() => Promise.all(servers.map((instance) => instance.startProcess())));

/** Posts concurrently, alternating between the instances. Returns the count of each status. */
async function postToBothInstances(requestCount, buildRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      servers[index % 2].transport.sendRequest({ method: 'POST', ...buildRequest(index) }),
    ),
  );
  const countByStatus = {};
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}

async function postInvites(inviteCount, buildEmail) {
  const owner = await signInByLink();
  const home = await owner.createHome();
  return postToBothInstances(inviteCount, (index) => ({
    path: '/invites',
    token: owner.token,
    body: { homeId: home.id, email: buildEmail(index) },
  }));
}

it('applies each migration once when both start on an empty database', async () => {
  const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).filter((name) => name.endsWith('.sql'));

  const rows = await runQuery(databaseUrl, 'table drizzle.__drizzle_migrations');

  expect(rows).toHaveLength(fileNames.length);
});

it('checks 10 wrong passwords in all', async () => {
  const body = { email: 'alex@example.com', password: 'wrong password' };

  expect(await postToBothInstances(11, () => ({ path: '/auth/login', body }))).toEqual({
    401: 10,
    429: 1,
  });
});

it('sends 5 sign-in emails to one address in all', async () => {
  const body = { email: 'robin@example.com' };

  expect(await postToBothInstances(6, () => ({ path: '/auth/magic', body }))).toEqual({
    202: 5,
    429: 1,
  });
});

it.each([
  [4, 200],
  [5, 400],
])('after %i wrong codes in all, answers the correct one with %i', async (guessCount, status) => {
  const email = `${randomUUID()}@example.com`;
  const buildRequest = (code) => ({ path: '/auth/magic/redeem', body: { email, code } });
  const { code } = await requestMagicLink(email);

  await postToBothInstances(guessCount, () =>
    buildRequest(code === '000000' ? '000001' : '000000'),
  );

  expect(await postToBothInstances(1, () => buildRequest(code))).toEqual({ [status]: 1 });
});

it('sends 20 invites of one owner in all', async () => {
  expect(await postInvites(21, (index) => `guest${index}@example.com`)).toEqual({
    201: 20,
    429: 1,
  });
});

it('sends the same invite 5 times in all', async () => {
  expect(await postInvites(6, () => 'sam@example.com')).toEqual({ 201: 5, 429: 1 });
});
