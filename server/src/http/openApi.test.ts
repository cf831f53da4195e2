import { listRoutes } from '@gable/dev/testing/routeRequests';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, it } from 'vitest';

const { url, transport } = await setUpTestServer();
const description = await (await fetch(`${url}/openapi.json`)).json();
const operationByRoute = new Map(
  listRoutes(description.paths).filter(([route]) => !route.includes(' /dev/')),
);

const { user, home } = await createOwnerWithHome(transport);
const itemId = await home.createRecord('items', { name: 'Furnace' });
const documentId = await home.createRecord('documents', { title: 'Receipt', type: 'receipt' });
const pageKey = await home.addPage(documentId);
const projectId = await home.createRecord('projects', { title: 'New roof' });
const { body: shareLink } = await user.sendRequest('POST', `/projects/${projectId}/share`);

function listRoutesWithout(hasProperty) {
  return [...operationByRoute]
    .filter(([, operation]) => !hasProperty(operation))
    .map(([route]) => route);
}

it('is valid OpenAPI', async () => {
  expect(await new Validator().validate(description)).toEqual({ valid: true });
});

it('gives every route a summary', () => {
  expect(listRoutesWithout(({ summary }) => summary)).toEqual([]);
});

it('gives every route a success response', () => {
  expect(
    listRoutesWithout(({ responses }) => Object.keys(responses).some((status) => status < 300)),
  ).toEqual([]);
});

it('gives every route the error body', () => {
  expect(
    listRoutesWithout(
      ({ responses }) => responses.default.content['application/json'].schema.properties.code,
    ),
  ).toEqual([]);
});

it.each([
  ['GET /me', 'accounts'],
  ['GET /members', 'members'],
  ['GET /homes/{id}/changes', 'sync'],
  ['GET /documents/{id}', 'documents'],
  ['GET /documents/{id}/pdf', 'files'],
])('tags %s with %s', (route, tag) => {
  expect(operationByRoute.get(route).tags).toEqual([tag]);
});

it('requires no token on a public route', () => {
  expect(operationByRoute.get('POST /auth/login').security).toEqual([]);
});

it.each(['POST /documents/{id}/pages', 'PUT /documents/{id}/pdf'])(
  'describes the multipart file of %s',
  (route) => {
    expect(operationByRoute.get(route).requestBody.content).toMatchObject({
      'multipart/form-data': { schema: { properties: { file: { format: 'binary' } } } },
    });
  },
);

it('describes the types of mutation in a batch', () => {
  const { requestBody } = operationByRoute.get('POST /homes/{id}/mutations');

  expect(JSON.stringify(requestBody)).toContain('completeTask');
});

it.each([
  ['/homes/{id}', 'application/json', home.id],
  ['/homes/{id}/export', 'application/zip', home.id],
  ['/homes/{id}/reports/inventory', 'application/pdf', home.id],
  ['/documents/{id}/pages', 'application/pdf', documentId],
  ['/pages/{key}', 'image/jpeg', pageKey],
  ['/share/{token}', 'text/html', shareLink.token],
  ['/share/{token}', 'application/json', shareLink.token],
])('describes that GET %s sends %s', async (path, mediaType, parameter) => {
  const response = await fetch(url + path.replace(/{\w+}/, parameter), {
    headers: { authorization: `Bearer ${user.token}`, accept: mediaType },
  });

  expect((await response.blob()).type).toContain(mediaType);
  expect(operationByRoute.get(`GET ${path}`).responses[response.status].content).toHaveProperty([
    mediaType,
  ]);
});

it.each([
  ['GET', '/health', undefined, 'No Content'],
  ['DELETE', '/items/{id}', undefined, 'No Content'],
  ['POST', '/auth/magic', { email: 'alex@example.com' }, 'Accepted'],
])('describes the empty response of %s %s', async (method, path, body, statusText) => {
  const { status } = await user.sendRequest(method, path.replace('{id}', itemId), body);

  expect(operationByRoute.get(`${method} ${path}`).responses[status]).toEqual({
    description: statusText,
  });
});
