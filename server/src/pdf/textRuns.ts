import { sumValues } from '@gable/domain';

import { FALLBACK_FONTS, INTER_FONTS, type PdfFont } from './pdfFonts';

export interface TextStyle {
  font: keyof typeof INTER_FONTS;
  size: number;
  lineHeight: number;
  color: string;
}

/** Consecutive characters that one font draws. */
interface TextRun {
  text: string;
  font: PdfFont;
}

const TEXT_OPTIONS = { lineBreak: false, baseline: 'alphabetic' } as const;
const GRAPHEME_SEGMENTER = new Intl.Segmenter('en-US');

export function splitGraphemes(text: string): string[] {
  return Array.from(GRAPHEME_SEGMENTER.segment(text), ({ segment }) => segment);
}

function hasGlyphs({ face }: PdfFont, text: string): boolean {
  const visibleCharacters = text.match(/\P{Default_Ignorable_Code_Point}/gu) ?? [];
  return visibleCharacters.every((character) =>
    face.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

function splitRuns(text: string, style: TextStyle): TextRun[] {
  const primaryFont = INTER_FONTS[style.font];
  if (hasGlyphs(primaryFont, text)) return [{ text, font: primaryFont }];

  const fonts = [primaryFont, ...FALLBACK_FONTS];
  const runs: TextRun[] = [];
  for (const grapheme of splitGraphemes(text)) {
    const font = fonts.find((candidate) => hasGlyphs(candidate, grapheme)) ?? primaryFont;
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.text += grapheme;
    else runs.push({ text: grapheme, font });
  }
  return runs;
}

function measureRun(document: PDFKit.PDFDocument, run: TextRun, style: TextStyle): number {
  return document.font(run.font.name, style.size).widthOfString(run.text);
}

/** The width of one line, in points. */
export function measureText(document: PDFKit.PDFDocument, text: string, style: TextStyle): number {
  return sumValues(splitRuns(text, style), (run) => measureRun(document, run, style));
}

/** Draws one line from its top left corner, with every run on Inter's baseline. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  { x, y }: { x: number; y: number },
): void {
  const { ascent, unitsPerEm } = INTER_FONTS[style.font].face;
  const baselineY = y + (ascent / unitsPerEm) * style.size;
  document.fillColor(style.color);
  // pdfkit advances `document.x` past each run.
  document.x = x;
  for (const run of splitRuns(text, style)) {
    document.font(run.font.name, style.size).text(run.text, document.x, baselineY, TEXT_OPTIONS);
  }
}
