import { randomUUID } from 'node:crypto';

import { SAMPLE_JPEG } from '@gable/dev/testing/sampleFiles';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { describe, expect, it } from 'vitest';

import { buildPageFiles } from './document-pages/pageImages';

// The limits of pages, PDFs, CSV files and sign-in links are tested beside their code.

const ALLOWANCE_BYTES = 10_000;

const { transport } = await setUpTestServer({
  allowanceBytesByPlan: { free: ALLOWANCE_BYTES, plus: ALLOWANCE_BYTES },
});
const { user, home } = await createOwnerWithHome(transport);

const REQUIRED_FIELDS_BY_PATH = {
  '/contractors': { name: 'Dane Heating' },
  '/documents': { title: 'Deed' },
  '/expenses': { amountCents: 100, date: '2025-03-01' },
  '/items': { name: 'Furnace' },
  '/projects': { title: 'Roof' },
  '/service-events': { date: '2025-03-01' },
  '/tasks': { title: 'Mow' },
};

function postRecord(path, fields) {
  return user.sendRequest('POST', path, {
    homeId: home.id,
    ...REQUIRED_FIELDS_BY_PATH[path],
    ...fields,
  });
}

function matchRefusal(status, limitText) {
  return { status, body: { message: expect.stringContaining(limitText) } };
}

describe.each([
  ['/items', 'name', 200],
  ['/contractors', 'name', 200],
  ['/tasks', 'title', 200],
  ['/documents', 'title', 200],
  ['/projects', 'title', 200],
  ['/documents', 'vendor', 200],
  ['/expenses', 'vendor', 200],
  ['/items', 'notes', 10_000],
  ['/contractors', 'notes', 10_000],
  ['/tasks', 'notes', 10_000],
  ['/expenses', 'note', 10_000],
  ['/projects', 'scope', 10_000],
  ['/service-events', 'description', 10_000],
])('%s %s', (path, field, maxLength) => {
  it(`stores ${maxLength} characters`, async () => {
    const text = 'é'.repeat(maxLength);

    expect((await postRecord(path, { [field]: text })).body[field]).toBe(text);
  });

  it('refuses one more', async () => {
    expect(await postRecord(path, { [field]: 'é'.repeat(maxLength + 1) })).toMatchObject(
      matchRefusal(400, `${maxLength.toLocaleString('en-US')} characters`),
    );
  });
});

it.each([100_000, 100_001])('saves 100,000 of %i characters of OCR text', async (length) => {
  const { body } = await postRecord('/documents', { ocrText: 'é'.repeat(length) });

  expect(body.ocrText).toHaveLength(100_000);
});

it.each([
  [50, { status: 201 }],
  [51, matchRefusal(400, '50 specs')],
])('answers an item with %i specs', async (specCount, expectedResponse) => {
  const specs = Array.from({ length: specCount }, (_, index) => [`Label ${index}`, 'Value']);

  expect(await postRecord('/items', { specs: Object.fromEntries(specs) })).toMatchObject(
    expectedResponse,
  );
});

it.each([
  [10, { status: 201 }],
  [11, matchRefusal(409, 'MAX_PART_DEPTH 10')],
])('answers a part at nesting level %i', async (depth, expectedResponse) => {
  let parentItemId = null;
  for (let level = 1; level < depth; level++) {
    parentItemId = await home.createRecord('items', { name: 'Assembly', parentItemId });
  }

  expect(await postRecord('/items', { parentItemId })).toMatchObject(expectedResponse);
});

describe('a mutation batch', () => {
  const postBatch = (batch) => user.sendRequest('POST', `/homes/${home.id}/mutations`, batch);
  const buildMutation = (name) => ({ id: randomUUID(), type: 'updateHome', fields: { name } });

  it.each([
    [100, { status: 200 }],
    [101, matchRefusal(400, '100 mutations')],
  ])('of %i mutations', async (mutationCount, expectedResponse) => {
    const mutations = Array.from({ length: mutationCount }, () => buildMutation('Cabin'));

    expect(await postBatch({ mutations })).toMatchObject(expectedResponse);
  });

  it.each([
    [2_097_152, { status: 200 }],
    [2_097_153, matchRefusal(413, '2097152 bytes')],
  ])('of %i bytes', async (byteCount, expectedResponse) => {
    const envelopeLength = JSON.stringify({ mutations: [buildMutation('')] }).length;
    const mutations = [buildMutation('Cabin'.padEnd(byteCount - envelopeLength))];

    expect(await postBatch({ mutations })).toMatchObject(expectedResponse);
  });
});

it.each([
  [7, matchRefusal(400, '8 characters')],
  [8, { status: 201 }],
  [256, { status: 201 }],
  [257, matchRefusal(400, '256 characters')],
])('answers a password of %i characters', async (length, expectedResponse) => {
  const body = {
    displayName: 'Sam',
    email: `sam${length}@example.com`,
    password: 'é'.repeat(length),
  };

  expect(await user.sendRequest('POST', '/auth/signup', body)).toMatchObject(expectedResponse);
});

it.each([
  [ALLOWANCE_BYTES, { status: 201 }],
  [ALLOWANCE_BYTES + 1, matchRefusal(413, `${ALLOWANCE_BYTES} bytes`)],
])(
  "answers a page that brings an owner's storage to %i bytes",
  async (byteCount, expectedResponse) => {
    const owner = await createOwnerWithHome(transport);
    const documentId = await owner.home.createRecord('documents', { title: 'Deed' });
    const [, thumbnail] = await buildPageFiles(randomUUID(), SAMPLE_JPEG);

    const response = await transport.sendRequest({
      method: 'POST',
      path: `/documents/${documentId}/pages`,
      token: owner.user.token,
      file: new Blob([Buffer.concat([SAMPLE_JPEG], byteCount - thumbnail.bytes.length)]),
    });

    expect(response).toMatchObject(expectedResponse);
  },
);
