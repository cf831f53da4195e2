import { unzipSync } from 'fflate';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';

interface PdfPage {
  /** In drawing order, with single spaces. */
  text: string;
  imageCount: number;
  /** The x coordinate at which the rightmost text ends, in points. */
  textRightEdge: number;
}

export async function readPdfPages(bytes: Uint8Array): Promise<PdfPage[]> {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
    const { fnArray } = await page.getOperatorList();
    pages.push({
      text: items
        .map((item) => item.str)
        .join(' ')
        .replace(/\s+/g, ' '),
      imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
      textRightEdge: Math.max(...items.map((item) => Number(item.transform[4]) + item.width)),
    });
  }
  await pdf.destroy();
  return pages;
}

/** The content of each entry, by path. */
export function readZipEntries(bytes: Uint8Array): Map<string, Buffer> {
  const entries = Object.entries(unzipSync(bytes));
  return new Map(entries.map(([path, content]) => [path, Buffer.from(content)]));
}
