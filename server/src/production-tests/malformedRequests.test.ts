import { randomUUID } from 'node:crypto';

import { runQuery } from '@gable/dev/server/runQuery';
import { addMember } from '@gable/dev/testing/households';
import { setUpDeployment } from '@gable/dev/testing/production/setUpDeployment';
import { createRouteInputBuilder, listRoutes } from '@gable/dev/testing/routeRequests';
import { SAMPLE_JPEG } from '@gable/dev/testing/sampleFiles';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const SEED = 8;
const REQUESTS_PER_FIELD = 5;

const MALFORMED_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '😀\u202e\r\n', "'; --", '../x', '%zz'],
  ...['__proto__', 'constructor', 'NaN', '1e309', '9'.repeat(30), 'W'.repeat(200)],
  ...['0000-00-00', '1000-01-01', '2025-02-30', '9999-12-31', 'a'.repeat(200_000)],
  '33333333-3333-4333-8333-333333333333',
];

/** As JSON source, because `JSON.stringify` can write neither 1e999 nor this depth. */
const MALFORMED_JSON = [
  ...['null', 'true', '0', '-0', '-1', '0.5', '2147483648', '9007199254740993', '1e999'],
  ...['[]', '[null]', '["\\u0000"]', '{}', '{"\\u0000":"\\ud800"}', '{"toString":1}', '{"a":'],
  '{"__proto__":{"id":1}}',
  '['.repeat(20_000) + ']'.repeat(20_000),
  `${'{"a":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
];

const malformedValueArbitrary = fc.constantFrom(
  ...MALFORMED_TEXTS.map((text) => ({ text, json: JSON.stringify(text) })),
  ...MALFORMED_JSON.map((json) => ({ text: json, json })),
);

const FILE_BY_ROUTE = {
  'POST /documents/{id}/pages': SAMPLE_JPEG,
  'PUT /documents/{id}/pdf': Buffer.from('%PDF-1.7\n%%EOF\n'),
};

const { server, databaseUrl, signInByLink } = await setUpDeployment();
await server.startProcess();
const description = await server.transport.sendRequest({ method: 'GET', path: '/openapi.json' });
const routes = listRoutes(description.body.paths);

/** The builder returns a valid request, by the owner of a new household. */
async function createRequestBuilder() {
  const [owner, member] = await Promise.all([signInByLink(), signInByLink()]);
  const home = await owner.createHome();
  const membershipId = await addMember(owner, home, member);
  const buildInput = await createRouteInputBuilder({ owner, member, home, membershipId });
  return (route) => {
    const { pathParameter, query = {}, body } = buildInput(route);
    return {
      route,
      path: { [/\{(\w+)\}/.exec(route)?.[1]]: pathParameter },
      query,
      header: { authorization: `Bearer ${owner.token}` },
      json: JSON.stringify(body),
      file: FILE_BY_ROUTE[route],
    };
  };
}

/** The key path of `value` itself and of everything in it. */
function listKeyPaths(value, keyPath) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [keyPath, ...entries.flatMap(([key, child]) => listKeyPaths(child, [...keyPath, key]))];
}

/** The parameters and body fields that the description declares, and the request's nested ones. */
function listFields({ parameters = [], requestBody }, { json, file }) {
  const fields = [{ in: 'header', name: 'authorization' }, ...parameters];
  if (file) return [...fields, { in: 'file' }];
  if (!json) return fields;
  const names = Object.keys(requestBody.content['application/json'].schema.properties ?? {});
  const body = { ...Object.fromEntries(names.map((name) => [name, null])), ...JSON.parse(json) };
  return [...fields, ...listKeyPaths(body, ['body']).map((keyPath) => ({ in: 'json', keyPath }))];
}

function replaceJsonValue(json, keyPath, valueJson) {
  const root = { body: JSON.parse(json) };
  const placeholder = randomUUID();
  const parent = keyPath.slice(0, -1).reduce((value, key) => value[key], root);
  parent[keyPath.at(-1)] = placeholder;
  return JSON.stringify(root.body).replace(`"${placeholder}"`, () => valueJson);
}

/** Keeps "%zz" invalid, and the text within Node's limit on the size of a request's head. */
function encodeParameter(text) {
  return text.isWellFormed()
    ? encodeURIComponent(text.slice(0, 2_000)).replaceAll('%25', '%')
    : '%ED%A0%80';
}

function replaceField(request, field, { text, json }) {
  if (field.in === 'json') {
    return { ...request, json: replaceJsonValue(request.json, field.keyPath, json) };
  }
  if (field.in === 'file') {
    const firstHalf = request.file.subarray(0, request.file.length / 2);
    return { ...request, file: Buffer.concat([firstHalf, Buffer.from(text)]) };
  }
  return { ...request, [field.in]: { ...request[field.in], [field.name]: encodeParameter(text) } };
}

/** Unlike the app's transport, this sends the URL and the JSON as they are. */
async function sendRawRequest({ route, path, query, header, json, file }) {
  const [method, pattern] = route.split(' ');
  const url = new URL(
    pattern.replace(/\{(\w+)\}/, (_, name) => path[name]),
    server.transport.baseUrl,
  );
  url.search = Object.entries(query)
    .map((entry) => entry.join('='))
    .join('&');
  const formData = new FormData();
  if (file) formData.append('file', new Blob([file]));
  const response = await fetch(url, {
    method,
    headers: json ? { ...header, 'content-type': 'application/json' } : header,
    body: file ? formData : json,
    redirect: 'manual',
  });
  return { status: response.status, text: await response.text() };
}

describe('with one malformed field', async () => {
  const buildRequest = await createRequestBuilder();

  it.each(routes)('%s answers with no server error', async (route, operation) => {
    // A 429 would keep the requests from reaching the rest of the handler.
    if (operation.requestBody) await runQuery(databaseUrl, 'delete from rate_limits');
    const fields = listFields(operation, buildRequest(route));

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...fields),
        malformedValueArbitrary,
        async (field, value) => {
          const response = await sendRawRequest(replaceField(buildRequest(route), field, value));

          expect(response.status).toBeLessThan(500);
        },
      ),
      {
        seed: SEED + routes.findIndex(([name]) => name === route),
        numRuns: fields.length * REQUESTS_PER_FIELD,
        unbiased: true,
        endOnFailure: true,
      },
    );
  });

  it('leaves the session and the home that those requests relied on', async () => {
    expect((await sendRawRequest(buildRequest('GET /homes/{id}'))).status).toBe(200);
  });
});

describe('with no malformed field', async () => {
  const buildRequest = await createRequestBuilder();
  const routesWithInput = routes.filter(
    ([, { parameters, requestBody }]) => parameters ?? requestBody,
  );

  it.each(routesWithInput)('%s passes validation', async (route) => {
    // Revoking the session would make every later request fail before its validation.
    const request = route.startsWith('DELETE /me')
      ? (await createRequestBuilder())(route)
      : buildRequest(route);

    expect((await sendRawRequest(request)).text).not.toMatch(/invalid_input|unauthorized/);
  });
});
