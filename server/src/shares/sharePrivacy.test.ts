import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { HOUSE_FIELDS, TestUser } from '@gable/dev/testing/TestUser';
import { expect, it } from 'vitest';

const MARKER = 'confidential';
const MARKER_CENTS = 9_876_500;
const MARKER_DATE = '1987-06-05';
const MARKER_PATTERN = /confidential|98,?765|1987|[\da-f]{8}-[\da-f]{4}-/i;

function fillWithMarker(...fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, `${MARKER} ${fieldName}`]));
}

/** Every field outside the allow-list holds a marker. Returns the URL of the shared project. */
async function shareMarkedHome(transport) {
  const user = await TestUser.signUp(transport, { displayName: MARKER });
  const home = await user.createHome({
    ...HOUSE_FIELDS,
    ...fillWithMarker('name', 'addressLine', 'city', 'region', 'postal'),
    ...fillWithMarker('make', 'model', 'plate', 'vin'),
    country: 'GB',
    year: 1987,
    odometer: 98_765,
    purchaseDate: MARKER_DATE,
    purchasePriceCents: MARKER_CENTS,
  });
  const unitId = await home.createRecord('units', fillWithMarker('label'));
  const contractorId = await home.createRecord('contractors', {
    ...fillWithMarker('name', 'trade', 'phone', 'notes'),
    email: `${MARKER}@example.com`,
  });
  const itemId = await home.createRecord('items', {
    ...fillWithMarker('location', 'brand', 'model', 'serial', 'notes'),
    name: 'Furnace',
    unitId,
    specs: { [MARKER]: MARKER },
    reorderUrl: `https://example.com/${MARKER}`,
    warrantyEnd: MARKER_DATE,
    purchaseDate: MARKER_DATE,
    purchasePriceCents: MARKER_CENTS,
  });
  const partId = await home.createRecord('items', { name: MARKER, parentItemId: itemId });
  const deletedItemId = await home.createRecord('items', { name: MARKER });
  const documentIds = await Promise.all(
    ['insurance', 'deed', 'receipt'].map((type) =>
      home.createRecord('documents', {
        ...fillWithMarker('title', 'ocrText', 'vendor', 'policyNumber'),
        type,
        itemId,
        amountCents: MARKER_CENTS,
        docDate: MARKER_DATE,
        expiresOn: MARKER_DATE,
      }),
    ),
  );
  const serviceEventId = await home.createRecord('serviceEvents', {
    description: 'Tune-up',
    date: '2025-09-18',
    odometer: 61_240,
    itemId,
    contractorId,
    documentIds,
    costCents: MARKER_CENTS,
  });
  const [deletedEventId] = await Promise.all(
    [itemId, partId, deletedItemId, null].map((eventItemId) =>
      home.createRecord('serviceEvents', {
        itemId: eventItemId,
        description: MARKER,
        date: MARKER_DATE,
      }),
    ),
  );
  await home.deleteRecord('serviceEvents', deletedEventId);
  await home.deleteRecord('items', deletedItemId);
  await home.createRecord('tasks', {
    ...fillWithMarker('title', 'notes'),
    due: MARKER_DATE,
    itemId,
    contractorId,
  });
  await home.createRecord('expenses', {
    ...fillWithMarker('vendor', 'note'),
    date: MARKER_DATE,
    amountCents: MARKER_CENTS,
    serviceEventId,
  });
  await home.createRecord('projects', {
    ...fillWithMarker('title', 'scope'),
    estimateCents: MARKER_CENTS,
    itemIds: [itemId],
  });
  const projectId = await home.createRecord('projects', {
    title: 'Replace blower',
    scope: 'It rattles.',
    estimateCents: 86_000,
    scheduledDate: '2025-10-28',
    contractorId,
    itemIds: [itemId, deletedItemId],
  });
  return (await user.sendRequest('POST', `/projects/${projectId}/share`)).body.url;
}

const shareUrl = await shareMarkedHome((await setUpTestServer()).transport);

it.each(['text/html', 'application/json'])('has no private field or id in %s', async (accept) => {
  const text = await (await fetch(shareUrl, { headers: { accept } })).text();

  expect(text).toContain('Tune-up');
  expect(text).not.toMatch(MARKER_PATTERN);
});

it('holds exactly the allow-listed fields', async () => {
  const response = await fetch(shareUrl, { headers: { accept: 'application/json' } });

  expect(await response.json()).toEqual({
    project: {
      title: 'Replace blower',
      scope: 'It rattles.',
      estimateCents: 86_000,
      scheduledDate: '2025-10-28',
      status: 'scheduled',
    },
    items: [
      {
        name: 'Furnace',
        serviceEvents: [{ date: '2025-09-18', description: 'Tune-up', odometer: 61_240 }],
      },
    ],
    currency: 'USD',
    odometerUnit: 'mi',
  });
});
