import { randomUUID } from 'node:crypto';

import { createConfirmedUser } from '@gable/dev/testing/households';
import { listSentMail, requestMagicLink } from '@gable/dev/testing/mail';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { beforeEach, expect, it, vi } from 'vitest';

const mailer = { sendMail: vi.fn(async () => {}) };
const { transport, runQuery, url } = await setUpTestServer({ mailer, log: { level: 'silent' } });
let email;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

async function getPostStatus(path, body) {
  return (await transport.sendRequest({ method: 'POST', path, body })).status;
}

function getRedemptionStatus(body) {
  return getPostStatus('/auth/magic/redeem', body);
}

function guessWrongCodes(code, guessCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: guessCount }, () => getRedemptionStatus({ email, code: wrongCode })),
  );
}

it.each([
  [14, 200],
  [15, 410],
])('answers a link that is %i minutes old with %i', async (minuteCount, status) => {
  const { token } = await requestMagicLink(transport, email);

  await runQuery(
    'update magic_links set expires_at = expires_at - make_interval(mins => $1) where email = $2',
    [minuteCount, email],
  );

  expect(await getRedemptionStatus({ token })).toBe(status);
});

it.each([
  [4, 200],
  [5, 400],
])('after %i wrong codes, answers the correct one with %i', async (guessCount, status) => {
  const { code } = await requestMagicLink(transport, email);

  await guessWrongCodes(code, guessCount);

  expect(await getRedemptionStatus({ email, code })).toBe(status);
});

it('keeps the link valid after its code reaches MAX_WRONG_CODE_COUNT', async () => {
  const { code, token } = await requestMagicLink(transport, email);

  await guessWrongCodes(code, 5);

  expect(await getRedemptionStatus({ token })).toBe(200);
});

it("invalidates an address's other links on redemption", async () => {
  const firstLink = await requestMagicLink(transport, email);
  const secondLink = await requestMagicLink(transport, email);

  expect(await getRedemptionStatus({ token: firstLink.token })).toBe(200);
  expect(await getRedemptionStatus({ token: secondLink.token })).toBe(410);
});

it('sends five emails an hour to one address', async () => {
  const statuses = await Promise.all(
    Array.from({ length: 6 }, () => getPostStatus('/auth/magic', { email })),
  );

  expect(statuses.sort()).toEqual([202, 202, 202, 202, 202, 429]);
  expect(await listSentMail(transport, email)).toHaveLength(5);
});

it.each([
  [14, 204],
  [15, 403],
])('answers a password reset %i minutes after a link with %i', async (minuteCount, status) => {
  const user = await createConfirmedUser(transport);

  await runQuery(
    'update sessions set password_reset_expires_at = password_reset_expires_at - make_interval(mins => $1) where user_id = $2',
    [minuteCount, user.profile.id],
  );

  expect(
    (await user.sendRequest('PUT', '/me/password', { newPassword: 'a new password' })).status,
  ).toBe(status);
});

it("consumes nothing when the link's page is opened", async () => {
  const link = await requestMagicLink(transport, email);

  expect(await (await fetch(link.url)).text()).toContain(
    `href="gable://sign-in?token=${link.token}"`,
  );
  expect(await getRedemptionStatus({ token: link.token })).toBe(200);
});

it('answers the page of an unknown link with 410', async () => {
  expect((await fetch(`${url}/sign-in?token=unknown`)).status).toBe(410);
});

it('clears the share links of whoever registered the address without confirming it', async () => {
  const { user, home } = await createOwnerWithHome(transport);
  const projectId = await home.createRecord('projects', { title: 'Roof' });
  const { body: share } = await user.sendRequest('POST', `/projects/${projectId}/share`);

  await getRedemptionStatus({
    token: (await requestMagicLink(transport, user.profile.email)).token,
  });

  expect((await fetch(share.url)).status).toBe(410);
});

it('does not store the token', async () => {
  const { token } = await requestMagicLink(transport, email);

  expect(JSON.stringify(await runQuery('select * from magic_links'))).not.toContain(token);
});

it('delivers the mail after an SMTP outage', async () => {
  mailer.sendMail.mockRejectedValueOnce(new Error('connect ECONNREFUSED'));

  expect(await getPostStatus('/auth/magic', { email })).toBe(202);

  await expect
    .poll(() => listSentMail(transport, email), { timeout: 30_000, interval: 500 })
    .toHaveLength(1);
});
