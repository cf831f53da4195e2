import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

/** A PDF with one page for each text. */
export function buildPdf(
  pageTexts: string[],
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const pdf = new PDFDocument({ ...options, autoFirstPage: false });
  for (const text of pageTexts) pdf.addPage().text(text);
  pdf.end();
  return buffer(pdf);
}
