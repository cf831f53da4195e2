import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { downloadBytes } from '@gable/dev/testing/downloadBytes';
import { readPdfPages } from '@gable/dev/testing/downloads';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { CAR_FIELDS, HOUSE_FIELDS, TestUser } from '@gable/dev/testing/TestUser';
import { buildCreateEdit } from '@gable/domain';
import { describe, expect, it } from 'vitest';

const { transport, storageDirectory } = await setUpTestServer();
const user = await TestUser.signUp(transport);

async function fetchPages(home, name) {
  const query = { year: '2025', today: '2025-10-20' };
  return readPdfPages(await downloadBytes(user.api, `/homes/${home.id}/reports/${name}`, query));
}

async function fetchText(home, name) {
  return (await fetchPages(home, name)).map((page) => page.text).join(' ');
}

function createExpense(home, fields) {
  return home.createRecord('expenses', { date: '2025-03-02', amountCents: 100, ...fields });
}

async function createDocumentWithPage(home, fields = {}) {
  const documentId = await home.createRecord('documents', { title: 'Invoice', ...fields });
  await home.addPage(documentId);
  return documentId;
}

it.each([
  ['tax-year', 'No expenses were recorded in 2025.'],
  ['cost-basis', 'The purchase price was not recorded.'],
  ['inventory', 'No items were recorded.'],
  ['service-history', 'No service was recorded.'],
])('prints the empty message in the %s report of an empty home', async (name, expectedText) => {
  expect(await fetchText(await user.createHome(), name)).toContain(expectedText);
});

describe('tax-year', () => {
  it('totals January 1 to December 31 by category, without deleted expenses', async () => {
    const home = await user.createHome();
    await createExpense(home, { date: '2024-12-31' });
    await createExpense(home, { date: '2025-01-01', category: 'tax', amountCents: 312_000 });
    await createExpense(home, { date: '2025-12-31', category: 'repair', amountCents: 41_875 });
    await createExpense(home, { date: '2026-01-01' });
    await home.deleteRecord('expenses', await createExpense(home));

    expect(await fetchText(home, 'tax-year')).toContain(
      'Tax $3,120.00 Repair $418.75 Total $3,538.75',
    );
  });

  it("counts a deleted unit's expenses under the whole building", async () => {
    const home = await user.createHome({ ...HOUSE_FIELDS, country: 'CA' });
    const unitId = await home.createRecord('units', { label: 'Upstairs' });
    const deletedUnitId = await home.createRecord('units', { label: 'Attic' });
    await createExpense(home, { unitId, amountCents: 500 });
    await createExpense(home, { unitId: deletedUnitId, amountCents: 200 });
    await home.deleteRecord('units', deletedUnitId);

    expect(await fetchText(home, 'tax-year')).toMatch(
      /Upstairs .*CA\$5\.00 Whole building .*CA\$2\.00 Total CA\$7\.00/,
    );
  });

  it('attaches each page of a receipt once when two expenses share it', async () => {
    const home = await user.createHome();
    const documentId = await createDocumentWithPage(home);
    await home.addPage(documentId);
    await createExpense(home, { documentId });
    await createExpense(home, { documentId });

    expect((await fetchPages(home, 'tax-year')).map((page) => page.imageCount)).toEqual([0, 1, 1]);
  });

  it('omits a deleted receipt', async () => {
    const home = await user.createHome();
    const documentId = await createDocumentWithPage(home);
    await createExpense(home, { documentId });
    await home.deleteRecord('documents', documentId);

    expect(await fetchPages(home, 'tax-year')).toHaveLength(1);
  });

  it("prints a notice when a receipt's file is missing", async () => {
    const home = await user.createHome();
    await createExpense(home, { documentId: await createDocumentWithPage(home) });
    await rm(path.join(storageDirectory, 'homes', home.id), { recursive: true });

    expect(await fetchText(home, 'tax-year')).toContain('No image of this receipt is available.');
  });
});

it('adds the improvements of every year to the purchase price in cost-basis', async () => {
  const home = await user.createHome({ ...HOUSE_FIELDS, purchasePriceCents: 30_000_000 });
  await createExpense(home, {
    date: '2019-06-01',
    category: 'capital_improvement',
    amountCents: 500_000,
  });
  await createExpense(home, { category: 'repair' });

  expect(await fetchText(home, 'cost-basis')).toContain('Cost basis (USD) $305,000.00');
});

it.each(['tax-year', 'cost-basis'])("attaches a service's work order in %s", async (name) => {
  const home = await user.createHome();
  const serviceEventId = await home.createRecord('serviceEvents', {
    date: '2025-03-02',
    description: 'New igniter',
    documentIds: [await createDocumentWithPage(home, { type: 'work_order' })],
  });
  await createExpense(home, { serviceEventId, category: 'capital_improvement' });

  expect(await fetchText(home, name)).toContain('Receipt R1 · Invoice');
});

describe('inventory', () => {
  it("lists a part with its serial number and price in its parent's location", async () => {
    const home = await user.createHome();
    const parentItemId = await home.createRecord('items', {
      name: 'Furnace',
      location: 'Basement',
      purchasePriceCents: 400_000,
    });
    await home.createRecord('items', {
      name: 'Échangeur',
      parentItemId,
      serial: '000731',
      purchasePriceCents: 9_950,
    });

    expect(await fetchText(home, 'inventory')).toMatch(
      /Basement 2 \$4,099\.50 .* Échangeur 000731 — \$99\.50/,
    );
  });

  it("shows one of an item's photos and none of its documents", async () => {
    const home = await user.createHome();
    const itemId = await home.createRecord('items', { name: 'Sofa' });
    const otherItemId = await home.createRecord('items', { name: 'Lamp' });
    await createDocumentWithPage(home, { type: 'photo', itemId });
    await createDocumentWithPage(home, { type: 'photo', itemId });
    await createDocumentWithPage(home, { type: 'manual', itemId: otherItemId });

    expect(await fetchPages(home, 'inventory')).toMatchObject([{ imageCount: 1 }]);
  });
});

describe('service-history', async () => {
  const car = await user.createHome({ ...CAR_FIELDS, purchasePriceCents: 2_800_000 });
  const itemId = await car.createRecord('items', {
    name: 'Battery',
    warrantyEnd: '2025-10-20',
    purchasePriceCents: 18_900,
    notes: 'Private note',
  });
  const documentId = await createDocumentWithPage(car, { title: 'Private invoice', itemId });
  const contractorId = await car.createRecord('contractors', {
    name: 'Côté Auto',
    notes: 'Private remark',
  });
  await car.createRecord('serviceEvents', {
    date: '2025-03-02',
    description: 'Load test',
    odometer: 61_240,
    costCents: 4_500,
    itemId,
    contractorId,
    documentIds: [documentId],
  });
  const deletedItemId = await car.createRecord('items', { name: 'Roof rack' });
  await car.createRecord('serviceEvents', {
    date: '2025-01-01',
    description: 'Tightened',
    itemId: deletedItemId,
  });
  await car.deleteRecord('items', deletedItemId);
  const pages = await fetchPages(car, 'service-history');

  it('lists the work with its contractor and odometer', () => {
    expect(pages[0].text).toContain('Mar 2, 2025 Load test Battery Côté Auto 61,240 mi');
  });

  it("counts a warranty as active on its last day, by the phone's date", () => {
    expect(pages[0].text).toContain('Battery Active Oct 20, 2025');
  });

  it('holds no amount, document or note', () => {
    expect(pages).toMatchObject([
      { imageCount: 0, text: expect.not.stringMatching(/\$|\.00|Private/) },
    ]);
  });

  it("hides a deleted item's service", () => {
    expect(pages[0].text).not.toMatch(/Roof rack|Tightened/);
  });
});

describe('a long table', () => {
  it('holds each of 2,001 rows once, with a header and a number on every page', async () => {
    const home = await user.createHome();
    const vendors = Array.from({ length: 2001 }, (_, index) => `Vendor${index}`);
    await home.saveEdits(
      vendors.map((vendor) =>
        buildCreateEdit('expenses', randomUUID(), { vendor, date: '2025-03-02', amountCents: 100 }),
      ),
    );

    const pages = await fetchPages(home, 'tax-year');

    expect(pages.flatMap((page) => page.text.match(/Vendor\d+/g)).sort()).toEqual(vendors.sort());
    for (const [index, page] of pages.entries()) {
      expect(page.text).toMatch(
        new RegExp(`Page ${index + 1} .*Date Paid to Category Receipt Amount`),
      );
    }
  });

  it('continues a row that is taller than a page', async () => {
    const home = await user.createHome();
    await home.createRecord('serviceEvents', {
      date: '2025-03-02',
      description: 'step\n'.repeat(150),
    });

    expect((await fetchText(home, 'service-history')).match(/step/g)).toHaveLength(150);
  });

  it('keeps a 200-character word inside the margin', async () => {
    const name = 'W'.repeat(200);
    const home = await user.createHome({ ...HOUSE_FIELDS, name });
    await home.createRecord('items', { name, location: name, serial: name });

    const pages = await fetchPages(home, 'inventory');

    expect(Math.max(...pages.map((page) => page.textRightEdge))).toBeLessThan(565);
  });
});
