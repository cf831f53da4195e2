import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { setImmediate, setTimeout } from 'node:timers/promises';

import type { FastifyReply } from 'fastify';
import PDFDocument from 'pdfkit';

import { INTER_FONTS, registerFonts } from './pdfFonts';

/** Long enough for a waiting request to finish, which takes several event loop turns. */
const FONT_LOAD_DELAY_MS = 5;

interface PdfOptions {
  title: string;
  /** ASCII with no user text, because it goes in a header. */
  fileName: string;
}

export interface PdfOutput {
  /** US Letter with no margins. It has no page until `addPage` is called. */
  document: PDFKit.PDFDocument;
  /**
   * Ends the current page and starts the next. Yields to other requests, waits while the client
   * reads slowly, and rejects once it has disconnected.
   */
  addPage: () => Promise<void>;
}

function createDocument(title: string): PDFKit.PDFDocument {
  return new PDFDocument({
    size: 'LETTER',
    margin: 0,
    autoFirstPage: false,
    pdfVersion: '1.5',
    lang: 'en-US',
    displayTitle: true,
    info: { Title: title, Creator: 'Gable' },
  });
}

/** A font's first measurement parses its tables, which is slow, so other requests run in between. */
async function loadFonts(document: PDFKit.PDFDocument): Promise<void> {
  registerFonts(document);
  for (const { name } of Object.values(INTER_FONTS)) {
    await setTimeout(FONT_LOAD_DELAY_MS);
    document.font(name).widthOfString('Gable');
  }
}

/** Streams the pages that `drawPages` draws. Check access first: the status is already 200. */
export function sendPdf(
  reply: FastifyReply,
  { title, fileName }: PdfOptions,
  drawPages: (output: PdfOutput) => Promise<void>,
): FastifyReply {
  const document = createDocument(title);
  // pdfkit ignores backpressure, so it is read from this stream's buffer.
  const body = document.pipe(new PassThrough());
  const controller = new AbortController();
  const { signal } = controller;
  body.once('close', () => controller.abort());

  async function addPage(): Promise<void> {
    document.addPage();
    await setImmediate(undefined, { signal });
    while (body.writableNeedDrain) await once(body, 'drain', { signal });
  }

  loadFonts(document)
    .then(() => drawPages({ document, addPage }))
    .then(() => document.end())
    .catch((cause: unknown) => body.destroy(new Error(`cannot draw ${fileName}`, { cause })));

  return reply
    .type('application/pdf')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(body);
}
