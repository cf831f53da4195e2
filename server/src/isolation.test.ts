import { randomUUID } from 'node:crypto';

import { createHousehold, inviteToHome } from '@gable/dev/testing/households';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { TestUser } from '@gable/dev/testing/TestUser';
import { expect, it } from 'vitest';

import { RECORD_RESOURCES } from './records/recordResources';

const { server, transport } = await setUpTestServer();
const { owner, home, membershipId } = await createHousehold(transport);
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

const FIELDS_BY_TABLE = {
  units: { label: 'Upstairs' },
  contractors: { name: 'Dane Heating' },
  items: { name: 'Furnace' },
  documents: { title: 'Deed' },
  serviceEvents: { description: 'Tune-up', date: '2025-03-01' },
  tasks: { title: 'Mow' },
  expenses: { amountCents: 100, date: '2025-03-01' },
  projects: { title: 'Roof' },
};

/** The value for a route's path parameter, by the first segment of its path. */
const parameterByResource = {
  homes: home.id,
  members: membershipId,
  invites: await inviteToHome(owner, home, 'robin@example.com'),
  me: (await owner.sendRequest('GET', '/me/sessions')).body.data[0].id,
};

/** What makes each request valid, so that only the membership check can refuse it. */
const inputByRoute = {
  'GET /homes/{id}/reports/tax-year': { query: { year: '2025' } },
  'PATCH /homes/{id}': { body: { name: 'Renamed' } },
  'DELETE /homes/{id}': { body: { confirmationName: home.name } },
  'POST /invites': { body: { homeId: home.id, email: nonMember.profile.email } },
  'GET /members': { query: { homeId: home.id } },
  'PATCH /members/{id}': { body: { role: 'owner' } },
  'POST /homes/{id}/mutations': {
    body: { mutations: [{ id: randomUUID(), type: 'updateHome', fields: { name: 'Renamed' } }] },
  },
  'POST /tasks/{id}/complete': { body: { completedOn: '2025-03-01' } },
};

for (const { tableName, path } of RECORD_RESOURCES) {
  const fields = FIELDS_BY_TABLE[tableName];
  parameterByResource[path.slice(1)] = await home.createRecord(tableName, fields);
  inputByRoute[`GET ${path}`] = { query: { homeId: home.id } };
  inputByRoute[`POST ${path}`] = { body: { ...fields, homeId: home.id } };
  inputByRoute[`PATCH ${path}/{id}`] = { body: fields };
}

parameterByResource.pages = await home.addPage(parameterByResource.documents);
inputByRoute['PUT /documents/{id}/page-order'] = { body: { pageKeys: [] } };

inputByRoute['POST /homes/{id}/labels'] = { body: { itemIds: [parameterByResource.items] } };

const allRoutes = Object.entries(server.swagger().paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);
const privateRoutes = allRoutes.filter((route) => !PUBLIC_ROUTES.includes(route));
const homeRoutes = privateRoutes.filter((route) => !ACCOUNT_ROUTES.includes(route));

function callRoute(route, token) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/\{\w+\}/, parameterByResource[pattern.split('/')[1]]);
  return transport.sendRequest({ method, path, token, ...inputByRoute[route] });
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

  for (const route of homeRoutes)
    await Promise.all([callRoute(route, null), callRoute(route, nonMember.token)]);

  expect(await home.fetchState()).toEqual(stateBefore);
});

it("omits the home from a non-member's list", async () => {
  expect((await nonMember.sendRequest('GET', '/homes')).body.data).toEqual([]);
});
