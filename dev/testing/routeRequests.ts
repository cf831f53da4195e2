import { randomUUID } from 'node:crypto';

import {
  buildCreateEdit,
  buildUpdateEdit,
  type FieldsByTable,
  type TableName,
} from '@gable/domain';
import { fetchSessions } from '@gable/mobile/src/services/api/accountApi';
import type { ApiRequest } from '@gable/mobile/src/services/api/apiTransport';
import { RECORD_RESOURCES } from '@gable/server/records/recordResources';

import { type Household, inviteToHome } from './households';
import { TEST_PASSWORD } from './TestUser';

type RouteInput = Pick<ApiRequest, 'query' | 'body'>;

/** Takes a route such as `GET /items/{id}`. */
type RouteInputBuilder = (route: string) => RouteInput & { pathParameter: string | undefined };

const DATE = '2025-03-01';

const FIELDS_BY_TABLE: { [Table in TableName]: Partial<FieldsByTable[Table]> } = {
  units: { label: 'Upstairs' },
  contractors: { name: 'Dane Heating' },
  items: { name: 'Furnace', specs: { Filter: '16x25' } },
  documents: { title: 'Deed' },
  serviceEvents: { description: 'Tune-up', date: DATE },
  tasks: { title: 'Mow', due: DATE, recurrence: 'monthly' },
  expenses: { amountCents: 100, date: DATE },
  projects: { title: 'Roof' },
};

/** Each route of an OpenAPI description's `paths`, with its operation. */
export function listRoutes(paths: Record<string, object>): [route: string, operation: unknown][] {
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]): [string, unknown] => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  );
}

function buildInputByRoute(
  { owner, home }: Household,
  { items: itemId = '', tasks: taskId }: Record<string, string | undefined>,
): Record<string, RouteInput> {
  const email = `${randomUUID()}@example.com`;
  const edits = [
    { type: 'updateHome', fields: { city: 'Madison' } },
    buildCreateEdit('tasks', randomUUID(), FIELDS_BY_TABLE.tasks),
    buildUpdateEdit('items', itemId, FIELDS_BY_TABLE.items),
    { type: 'skipTask', recordId: taskId, skippedOn: DATE },
  ];
  const inputByRoute: Record<string, RouteInput> = {
    'POST /auth/signup': { body: { displayName: 'Robin', email, password: TEST_PASSWORD } },
    'POST /auth/login': { body: { email: owner.profile.email, password: TEST_PASSWORD } },
    'POST /auth/magic': { body: { email } },
    'POST /auth/magic/redeem': { body: { email, code: '123456' } },
    'GET /sign-in': { query: { token: 'unknown' } },
    'PATCH /me': { body: { displayName: 'Alex' } },
    'PUT /me/password': { body: { newPassword: TEST_PASSWORD } },
    'POST /homes': { body: { kind: 'car', name: 'Outback', country: 'US' } },
    'PATCH /homes/{id}': { body: { city: 'Madison' } },
    'DELETE /homes/{id}': { body: { confirmationName: home.name } },
    'POST /homes/{id}/mutations': {
      body: { mutations: edits.map((edit) => ({ ...edit, id: randomUUID() })) },
    },
    'POST /homes/{id}/labels': { body: { itemIds: [itemId] } },
    'GET /homes/{id}/reports/tax-year': { query: { year: '2025' } },
    'POST /invites': { body: { homeId: home.id, email } },
    'GET /members': { query: { homeId: home.id } },
    'PATCH /members/{id}': { body: { role: 'owner' } },
    'POST /tasks/{id}/complete': { body: { completedOn: DATE } },
    'PUT /documents/{id}/page-order': { body: { pageKeys: [randomUUID()] } },
  };
  for (const { tableName, path } of RECORD_RESOURCES) {
    const fields = FIELDS_BY_TABLE[tableName];
    inputByRoute[`GET ${path}`] = { query: { homeId: home.id } };
    inputByRoute[`POST ${path}`] = { body: { ...fields, homeId: home.id } };
    inputByRoute[`PATCH ${path}/{id}`] = { body: fields };
  }
  return inputByRoute;
}

/** Adds one of each resource to the home. The builder returns a route's valid input for the owner. */
export async function createRouteInputBuilder(household: Household): Promise<RouteInputBuilder> {
  const { owner, home, membershipId } = household;
  // A resource is the first segment of a route's path.
  const idByResource: Record<string, string | undefined> = {
    homes: home.id,
    members: membershipId,
    invites: await inviteToHome(owner, home, 'robin@example.com'),
    me: (await fetchSessions(owner.api))[0]?.id,
    label: randomUUID(),
    share: 'unknown',
    fonts: 'regular',
  };
  for (const { tableName, path } of RECORD_RESOURCES) {
    const recordId = await home.createRecord(tableName, FIELDS_BY_TABLE[tableName]);
    idByResource[path.slice(1)] = recordId;
    if (tableName === 'documents') idByResource.pages = await home.addPage(recordId);
  }

  return (route) => ({
    ...structuredClone(buildInputByRoute(household, idByResource)[route]),
    pathParameter: idByResource[route.split('/')[1] ?? ''],
  });
}
