/** The entry point of the process that PdfRenderer starts for one PDF. */
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import { createCanvas } from '@napi-rs/canvas';
import { getDocument, type PDFPageProxy, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { RenderMessage, RenderRequest } from './PdfRenderer';

const PAGE_LONG_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 80;
const PDFJS_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** V8's heap limit omits decoded images, and rendering blocks this thread, so another one polls. */
async function startMemoryWatchdog(maxMemoryBytes: number): Promise<void> {
  const source = `setInterval(() => {
    if (process.memoryUsage.rss() > ${maxMemoryBytes}) process.kill(process.pid, 'SIGKILL');
  }, 20);`;
  await once(new Worker(source, { eval: true, execArgv: [] }), 'online');
}

function sendMessage(message: RenderMessage): Promise<void> {
  return new Promise((resolve, reject) => {
    process.send?.(message, (error: Error | null) => (error ? reject(error) : resolve()));
  });
}

async function extractText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  return items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('')
    .trim();
}

async function renderPage(page: PDFPageProxy): Promise<Buffer> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: PAGE_LONG_SIDE_PIXELS / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  return canvas.encode('jpeg', JPEG_QUALITY);
}

async function processPdf({ pdf, maxPageCount, maxTextLength }: RenderRequest): Promise<void> {
  const document = await getDocument({
    data: new Uint8Array(pdf),
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    iccUrl: `${PDFJS_DIRECTORY}/iccs/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  await sendMessage({ type: 'opened', pageCount: document.numPages });

  let textLength = 0;
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const needsText = textLength < maxTextLength;
    const needsImage = pageNumber <= maxPageCount;
    if (!needsText && !needsImage) break;

    const page = await document.getPage(pageNumber);
    if (needsText) {
      const text = await extractText(page);
      textLength += text.length;
      await sendMessage({ type: 'text', text: text.slice(0, maxTextLength) });
    }
    if (needsImage) await sendMessage({ type: 'page', jpeg: await renderPage(page) });
  }
}

const request = await new Promise<RenderRequest>((resolve) => process.once('message', resolve));
await startMemoryWatchdog(request.maxMemoryBytes);
try {
  await processPdf(request);
} catch (error) {
  const needsPassword = error instanceof Error && error.name === 'PasswordException';
  await sendMessage({ type: 'failed', failure: needsPassword ? 'password_protected' : 'damaged' });
}
process.exit(0);
