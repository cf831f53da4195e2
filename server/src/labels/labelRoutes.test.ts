import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import { buildCreateEdit, parseTaskQrCode } from '@gable/domain';
import { createCanvas } from '@napi-rs/canvas';
import jsQR from 'jsqr';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { describe, expect, it } from 'vitest';

const { transport, url } = await setUpTestServer();
const { user, home } = await createOwnerWithHome(transport);

const DOTS_PER_INCH = 300;

async function downloadSheet(body) {
  const chunks = [];
  await transport.sendRequest({
    method: 'POST',
    path: `/homes/${home.id}/labels`,
    token: user.token,
    body,
    onChunk: (chunk) => chunks.push(chunk),
  });
  return getDocument({ data: new Uint8Array(Buffer.concat(chunks)) }).promise;
}

/** Renders only the area of one 2⅝ × 1 in label, so a misplaced code does not decode. */
async function decodeLabel(pdf, { pageNumber = 1, rowIndex = 0, columnIndex = 0 } = {}) {
  const page = await pdf.getPage(pageNumber);
  const canvas = createCanvas(Math.round(2.625 * DOTS_PER_INCH), DOTS_PER_INCH);
  const viewport = page.getViewport({
    scale: DOTS_PER_INCH / 72,
    offsetX: -(0.1875 + columnIndex * 2.75) * DOTS_PER_INCH,
    offsetY: -(0.5 + rowIndex) * DOTS_PER_INCH,
  });
  await page.render({ canvas, viewport }).promise;
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return jsQR(data, canvas.width, canvas.height)?.data;
}

describe('the label sheet', () => {
  it("encodes only a link with the item's id", async () => {
    const itemId = await home.createRecord('items', { name: 'Furnace', serial: '1219A48210' });

    const pdf = await downloadSheet({ itemIds: [itemId] });

    expect(await decodeLabel(pdf)).toBe(`${url}/label/${itemId}`);
  });

  it("encodes a task's JSON", async () => {
    const fields = { title: 'Nettoyer l’échangeur', due: '2025-03-10', recurrence: 'quarterly' };

    const pdf = await downloadSheet({ taskIds: [await home.createRecord('tasks', fields)] });

    expect(JSON.parse(await decodeLabel(pdf))).toEqual(fields);
  });

  it('keeps a task with a 200-character title scannable', async () => {
    const title = 'Vérifier l’échangeur'.repeat(10);

    const pdf = await downloadSheet({ taskIds: [await home.createRecord('tasks', { title })] });

    expect(parseTaskQrCode(await decodeLabel(pdf)).title).toBe(title);
  });

  it('fits 30 labels on a Letter page', async () => {
    const itemIds = Array.from({ length: 31 }, () => randomUUID());
    await home.saveEdits(itemIds.map((id) => buildCreateEdit('items', id, { name: 'Box' })));

    const pdf = await downloadSheet({ itemIds });

    expect((await pdf.getPage(1)).view).toEqual([0, 0, 612, 792]);
    expect(await decodeLabel(pdf, { rowIndex: 9, columnIndex: 2 })).toContain(itemIds[29]);
    expect(await decodeLabel(pdf, { pageNumber: 2 })).toContain(itemIds[30]);
  });

  it('skips the used labels of a page', async () => {
    const itemId = await home.createRecord('items', { name: 'Furnace' });

    const pdf = await downloadSheet({ itemIds: [itemId], usedLabelCount: 4 });

    expect(await decodeLabel(pdf, { rowIndex: 1, columnIndex: 1 })).toContain(itemId);
  });

  it("prints a part's name with its parent's location", async () => {
    const parentItemId = await home.createRecord('items', {
      name: 'Furnace',
      location: 'Basement',
    });
    const partId = await home.createRecord('items', { name: 'Échangeur', parentItemId });

    const page = await (await downloadSheet({ itemIds: [partId] })).getPage(1);

    const { items } = await page.getTextContent();
    expect(items.map(({ str }) => str).filter(Boolean)).toEqual([
      'Échangeur',
      'Basement',
      'Scan to open in Gable',
    ]);
  });
});

describe("the page behind an item's link", () => {
  async function fetchPage(itemId) {
    const response = await fetch(`${url}/label/${itemId}`);
    return { status: response.status, html: (await response.text()).replaceAll(itemId, 'ITEM_ID') };
  }

  it('links to the app without authentication', async () => {
    expect(await fetchPage(randomUUID())).toEqual({
      status: 200,
      html: expect.stringContaining('href="gable://label/ITEM_ID"'),
    });
  });

  it('is the same for an existing item and an unknown id', async () => {
    const itemId = await home.createRecord('items', { name: 'Safe' });

    expect(await fetchPage(itemId)).toEqual(await fetchPage(randomUUID()));
  });
});
