import { readFile } from 'node:fs/promises';

import type { HomeDocument } from '@gable/domain';
import type { FastifyReply } from 'fastify';

import { openStoredFile } from './fileTransfer';
import type { PageStorage } from './PageStorage';
import { sendPdf } from '../pdf/sendPdf';

/** A quarter of an inch, which most printers cannot reach. */
const MARGIN_POINTS = 18;

/** Fits each page of `document` on a sheet. Throws `not_found` rather than omit a missing page. */
export async function sendPagesAsPdf(
  reply: FastifyReply,
  pageStorage: PageStorage,
  { homeId, title, pageKeys }: HomeDocument,
): Promise<FastifyReply> {
  for (const key of pageKeys) {
    const handle = await openStoredFile(reply, pageStorage, { homeId, key, variant: 'page' });
    await handle.close();
  }

  return sendPdf(reply, { title, fileName: 'document.pdf' }, async ({ document, addPage }) => {
    for (const key of pageKeys) {
      const jpeg = await readFile(pageStorage.getFilePath(homeId, key, 'page'));
      await addPage();
      const { width, height } = document.page;
      document.image(jpeg, MARGIN_POINTS, MARGIN_POINTS, {
        fit: [width - 2 * MARGIN_POINTS, height - 2 * MARGIN_POINTS],
        align: 'center',
      });
    }
  });
}
