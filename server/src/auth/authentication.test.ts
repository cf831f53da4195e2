import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { TestUser } from '@gable/dev/testing/TestUser';
import { expect, it } from 'vitest';

const { server, transport } = await setUpTestServer();

/** Injected requests arrive in one event loop turn, so they share a session query. */
async function fetchProfiles(tokens) {
  const responses = await Promise.all(
    tokens.map((token) =>
      server.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } }),
    ),
  );
  return responses.map((response) => response.json());
}

it('answers each simultaneous request for its own token', async () => {
  const alex = await TestUser.signUp(transport);
  const sam = await TestUser.signUp(transport);

  expect(await fetchProfiles([sam.token, 'unknown', alex.token, sam.token])).toMatchObject([
    { id: sam.profile.id },
    { code: 'unauthorized' },
    { id: alex.profile.id },
    { id: sam.profile.id },
  ]);
});

it('refuses a token on the first request after its revocation', async () => {
  const user = await TestUser.signUp(transport);
  await fetchProfiles([user.token]);

  await user.sendRequest('POST', '/auth/logout');

  expect(await fetchProfiles([user.token])).toMatchObject([{ code: 'unauthorized' }]);
});
