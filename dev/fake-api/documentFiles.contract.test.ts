import { MAX_PAGE_BYTES, MAX_PAGE_COUNT, MAX_PDF_BYTES } from '@gable/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { buildPdf } from '../testing/buildPdf';
import { SAMPLE_JPEG } from '../testing/sampleFiles';
import { setUpContractTransports } from '../testing/setUpContractTransports';
import { createOwnerWithHome, TestUser } from '../testing/TestUser';

const transports = await setUpContractTransports();

function padBytes(bytes, byteCount) {
  return Buffer.concat([Buffer.from(bytes)], byteCount);
}

describe.each(transports)('%s', (_name, transport) => {
  let user, home, documentId;

  beforeAll(async () => {
    ({ user, home } = await createOwnerWithHome(transport));
  });

  beforeEach(async () => {
    documentId = await home.createRecord('documents', { title: 'Deed' });
  });

  async function fetchDocument() {
    return (await home.fetchState()).records.documents.get(documentId);
  }

  it('joins the pages into one PDF', async () => {
    await home.addPage(documentId);
    await home.addPage(documentId);

    const pdf = await home.downloadFile(`/documents/${documentId}/pages`);

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  });

  it('has no PDF of a document without pages', async () => {
    expect((await user.sendRequest('GET', `/documents/${documentId}/pages`)).status).toBe(404);
  });

  it('returns an uploaded page unchanged', async () => {
    const key = await home.addPage(documentId);

    expect(await home.downloadFile(`/pages/${key}`)).toEqual(SAMPLE_JPEG);
  });

  it('stores concurrent uploads with one Idempotency-Key once', async () => {
    const uploadPage = () => home.addFile(documentId, 'page', SAMPLE_JPEG, 'upload-1');

    const [key] = await Promise.all([uploadPage(), uploadPage(), uploadPage()]);

    expect((await fetchDocument()).pageKeys).toEqual([key]);
  });

  it('does not recreate a removed page when its upload is replayed', async () => {
    const key = await home.addFile(documentId, 'page', SAMPLE_JPEG, 'upload-1');
    await user.sendRequest('DELETE', `/pages/${key}`);

    await home.addFile(documentId, 'page', SAMPLE_JPEG, 'upload-1');

    expect((await fetchDocument()).pageKeys).toEqual([]);
    await expect(home.downloadFile(`/pages/${key}`)).rejects.toMatchObject({ status: 404 });
  });

  it('accepts exactly MAX_PAGE_COUNT of more concurrent uploads', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: MAX_PAGE_COUNT + 2 }, () => home.addPage(documentId)),
    );

    expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual([
      'page_count_exceeded',
      'page_count_exceeded',
    ]);
    expect((await fetchDocument()).pageKeys).toHaveLength(MAX_PAGE_COUNT);
  });

  describe.each([
    ['page', SAMPLE_JPEG, MAX_PAGE_BYTES],
    ['pdf', '%PDF-1.7', MAX_PDF_BYTES],
  ])('the size limit of a %s', (kind, bytes, limit) => {
    it('accepts a file at the limit', async () => {
      await expect(home.addFile(documentId, kind, padBytes(bytes, limit))).resolves.toBeDefined();
    });

    it('refuses one more byte', async () => {
      await expect(
        home.addFile(documentId, kind, padBytes(bytes, limit + 1)),
      ).rejects.toMatchObject({ status: 413, code: `${kind}_too_large` });
    });
  });

  it.each([
    ['page', 'invalid_jpeg'],
    ['pdf', 'invalid_pdf'],
  ])('refuses another kind of file as a %s', async (kind, expectedCode) => {
    await expect(home.addFile(documentId, kind, Buffer.from('<svg/>'))).rejects.toMatchObject({
      status: 400,
      code: expectedCode,
    });
  });

  it('ignores unknown keys in a page order, and puts unlisted pages last', async () => {
    const firstKey = await home.addPage(documentId);
    const secondKey = await home.addPage(documentId);
    const thirdKey = await home.addPage(documentId);

    await user.sendRequest('PUT', `/documents/${documentId}/page-order`, {
      pageKeys: [thirdKey, 'unknown', firstKey, thirdKey],
    });

    expect((await fetchDocument()).pageKeys).toEqual([thirdKey, firstKey, secondKey]);
  });

  it('hides a page from a non-member', async () => {
    const key = await home.addPage(documentId);
    const nonMember = await TestUser.signUp(transport);

    expect((await nonMember.sendRequest('GET', `/pages/${key}`)).status).toBe(404);
  });

  it("hides a deleted document's page until it is restored", async () => {
    await home.deleteRecord('documents', documentId);
    const key = await home.addPage(documentId);
    await expect(home.downloadFile(`/pages/${key}`)).rejects.toMatchObject({ status: 404 });

    await home.saveEdits([{ type: 'restore', table: 'documents', recordId: documentId }]);

    expect(await home.downloadFile(`/pages/${key}`)).toEqual(SAMPLE_JPEG);
  });

  it('does not let a replayed PDF replace a later one', async () => {
    const pdf = Buffer.from('%PDF-1.7');
    await home.addFile(documentId, 'pdf', pdf, 'upload-1');
    const laterKey = await home.addFile(documentId, 'pdf', pdf, 'upload-2');

    await home.addFile(documentId, 'pdf', pdf, 'upload-1');

    expect((await fetchDocument()).pdfKey).toBe(laterKey);
  });

  it("replaces a PDF's pages with the next PDF's, and keeps scanned pages", async () => {
    const scannedKey = await home.addPage(documentId);
    await home.addPdf(documentId, await buildPdf(['One', 'Two']));

    const pdfKey = await home.addPdf(documentId, await buildPdf(['Three']));

    expect(await fetchDocument()).toMatchObject({
      pdfKey,
      pdfPageCount: 1,
      pdfFailure: null,
      pageKeys: [scannedKey, expect.any(String)],
    });
  });

  it.each([
    ['password_protected', () => buildPdf(['Policy'], { userPassword: 'secret' })],
    ['damaged', () => Buffer.from('%PDF-1.7\n1 0 obj\n<<')],
  ])('keeps a %s PDF with the reason', async (expectedFailure, buildFile) => {
    const pdf = await buildFile();

    await home.addPdf(documentId, pdf);

    expect(await fetchDocument()).toMatchObject({ pdfFailure: expectedFailure, pageKeys: [] });
    expect(await home.downloadFile(`/documents/${documentId}/pdf`)).toEqual(pdf);
  });
});
