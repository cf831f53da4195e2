import { rm } from 'node:fs/promises';
import path from 'node:path';

import { buildPdf } from '@gable/dev/testing/buildPdf';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { startTestServer } from '@gable/dev/testing/testServer';
import { createOwnerWithHome } from '@gable/dev/testing/TestUser';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';

const defaultServer = await setUpTestServer();

async function uploadPdf(pdf, { transport } = defaultServer) {
  const { home } = await createOwnerWithHome(transport);
  await home.addPdf(await home.createRecord('documents', { title: 'Manual' }), pdf);
  const [document] = await home.fetchRecords('documents');
  return { home, document };
}

async function startServerWithRenderer(pdfRenderer) {
  const { databaseUrl } = defaultServer;
  const testServer = await startTestServer({ databaseUrl, pdfRenderer, log: { level: 'silent' } });
  onTestFinished(testServer.stopServer);
  return testServer;
}

describe('a PDF of 21 pages', async () => {
  const pageTexts = Array.from({ length: 21 }, (_, index) => `Étape ${index + 1}`);
  const { document } = await uploadPdf(await buildPdf(pageTexts, { size: [600, 30], margin: 0 }));

  it('has 20 rendered pages', () => {
    expect(document.pageKeys).toHaveLength(20);
  });

  it('keeps its own page count', () => {
    expect(document.pdfPageCount).toBe(21);
  });

  it('has the text of every page', () => {
    expect(document.ocrText).toBe(pageTexts.join('\n\n'));
  });
});

it('draws dark text on a white page', async () => {
  const { home, document } = await uploadPdf(await buildPdf(['Policy']));

  const page = await home.downloadFile(`/pages/${document.pageKeys[0]}`);

  const [{ min, mean }] = (await sharp(page).stats()).channels;
  expect(min).toBeLessThan(50);
  expect(mean).toBeGreaterThan(250);
});

it('renders a PDF whose password only restricts editing', async () => {
  const { document } = await uploadPdf(await buildPdf(['Policy'], { ownerPassword: 'secret' }));

  expect(document).toMatchObject({ pdfFailure: null, ocrText: 'Policy' });
});

it('replaces the text of a replaced PDF', async () => {
  const { home, document } = await uploadPdf(await buildPdf(['Old policy']));

  await home.addPdf(document.id, await buildPdf(['New policy']));

  expect(await home.fetchRecords('documents')).toMatchObject([{ ocrText: 'New policy' }]);
});

it('refuses to join the pages when the file of one is missing', async () => {
  const { user, home } = await createOwnerWithHome(defaultServer.transport);
  const documentId = await home.createRecord('documents', { title: 'Deed' });
  await home.addPage(documentId);
  const missingKey = await home.addPage(documentId);
  await rm(path.join(defaultServer.storageDirectory, 'homes', home.id, `${missingKey}.jpg`));

  const response = await user.sendRequest('GET', `/documents/${documentId}/pages`);

  expect(response.status).toBe(404);
});

it.each([{ timeoutMs: 1 }, { maxMemoryBytes: 1 }])(
  'keeps a PDF as too_complex past the limit %o',
  async (limits) => {
    const testServer = await startServerWithRenderer(limits);

    const { document } = await uploadPdf(await buildPdf(['Policy']), testServer);

    expect(document).toMatchObject({ pdfKey: expect.any(String), pdfFailure: 'too_complex' });
  },
);

it('answers 500, so that the app retries, when the PDF process cannot start', async () => {
  const testServer = await startServerWithRenderer({ nodeArguments: ['-e', 'process.exit(1)'] });

  await expect(uploadPdf(await buildPdf(['Policy']), testServer)).rejects.toMatchObject({
    status: 500,
  });
});
