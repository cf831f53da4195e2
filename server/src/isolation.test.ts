import { createHousehold } from '@gable/dev/testing/households';
import { createRouteInputBuilder, listRoutes } from '@gable/dev/testing/routeRequests';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { TestUser } from '@gable/dev/testing/TestUser';
import { expect, it } from 'vitest';

const { server, transport } = await setUpTestServer();
const household = await createHousehold(transport);
const { home } = household;
const nonMember = await TestUser.signUp(transport);

const PUBLIC_ROUTES = [
  'GET /dev/mail',
  'GET /fonts/{weight}',
  'GET /health',
  'GET /label/{id}',
  'GET /join',
  'GET /privacy',
  'GET /sign-in',
  'GET /openapi.json',
  'GET /share/{token}',
  'POST /auth/login',
  'POST /auth/magic',
  'POST /auth/magic/redeem',
  'POST /auth/signup',
];

/** These name no home or record, and act on the caller's own account. */
const ACCOUNT_ROUTES = [
  'GET /homes',
  'GET /invites',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'PUT /me/password',
  'GET /me/sessions',
  'GET /me/entitlements',
  'POST /auth/logout',
  'POST /homes',
];

/** Each request is valid, so that only the membership check can refuse it. */
const buildRouteInput = await createRouteInputBuilder(household);

const allRoutes = listRoutes(server.swagger().paths).map(([route]) => route);
const privateRoutes = allRoutes.filter((route) => !PUBLIC_ROUTES.includes(route));
const homeRoutes = privateRoutes.filter((route) => !ACCOUNT_ROUTES.includes(route));

function callRoute(route, token) {
  const [method, pattern] = route.split(' ');
  const { pathParameter, ...input } = buildRouteInput(route);
  const path = pattern.replace(/\{\w+\}/, pathParameter);
  return transport.sendRequest({ method, path, token, ...input });
}

it.each(privateRoutes)('%s answers 401 to a signed-out caller', async (route) => {
  expect(await callRoute(route, null)).toMatchObject({
    status: 401,
    body: { code: 'unauthorized' },
  });
});

it.each(homeRoutes)('%s answers 404 to a non-member', async (route) => {
  expect(await callRoute(route, nonMember.token)).toMatchObject({
    status: 404,
    body: { code: 'not_found' },
  });
});

it('leaves the home unchanged by all of those requests', async () => {
  const stateBefore = await home.fetchState();

  for (const route of homeRoutes) {
    await Promise.all([callRoute(route, null), callRoute(route, nonMember.token)]);
  }

  expect(await home.fetchState()).toEqual(stateBefore);
});

it("omits the home from a non-member's list", async () => {
  expect((await nonMember.sendRequest('GET', '/homes')).body.data).toEqual([]);
});
