import { buffer } from 'node:stream/consumers';

import { readPdfPages } from '@gable/dev/testing/downloads';
import PDFDocument from 'pdfkit';
import { expect, it } from 'vitest';

import { registerFonts } from './pdfFonts';
import { clampText, drawLines, wrapText } from './textLines';
import type { TextStyle } from './textRuns';

const STYLE: TextStyle = { font: 'regular', size: 10, lineHeight: 12, color: 'black' };

function createDocument() {
  const document = new PDFDocument();
  registerFonts(document);
  return document;
}

async function drawAndExtractText(text) {
  const document = createDocument();
  drawLines(document, [{ text, style: STYLE }], { x: 50, y: 50, width: 500 });
  document.end();
  const [page] = await readPdfPages(await buffer(document));
  return page.text;
}

it.each(['16x25x1 and 16×25×1', '4×2 and 4x2', 'AB->12--C'])(
  'extracts %s as typed',
  async (text) => {
    expect(await drawAndExtractText(text)).toBe(text);
  },
);

it.each(['Rice cooker 炊飯器', 'エアコン', '냉장고', '🏠 Home'])(
  'draws %s with a fallback font',
  async (text) => {
    expect(await drawAndExtractText(text)).toBe(text);
  },
);

it('keeps the order of digits beside a right-to-left word', async () => {
  expect(await drawAndExtractText('125 מקרר')).toMatch(/^125/);
});

it('never breaks a line inside an emoji sequence', () => {
  const lines = wrapText(createDocument(), '🇨🇦🇨🇦', STYLE, 20);

  expect(lines.map((line) => line.text)).toEqual(['🇨🇦', '🇨🇦']);
});

it.each([
  ['Water', 'Water'],
  ['Water heater anode', 'Water…'],
])('clamps %s to the line %s', (text, expectedText) => {
  const lines = clampText(createDocument(), text, STYLE, { width: 50, maxLineCount: 1 });

  expect(lines.map((line) => line.text)).toEqual([expectedText]);
});
