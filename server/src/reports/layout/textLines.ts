import { PDF_COLORS, type PDF_FONTS } from '../../pdf/pdfTheme';

export interface TextStyle {
  font: keyof typeof PDF_FONTS;
  size: number;
  lineHeight: number;
  color: string;
}

/** Every line of a table has this height, so that a row can split between any two lines. */
export const TABLE_LINE_HEIGHT = 12;

const { text, muted, accent, primary } = PDF_COLORS;

export const TEXT_STYLES = {
  title: { font: 'bold', size: 24, lineHeight: 32, color: text },
  figure: { font: 'bold', size: 14, lineHeight: 20, color: text },
  brand: { font: 'bold', size: 13, lineHeight: 16, color: primary },
  heading: { font: 'semibold', size: 12, lineHeight: 16, color: text },
  headingValue: { font: 'semibold', size: 12, lineHeight: 16, color: accent },
  paragraph: { font: 'regular', size: 9.5, lineHeight: 14, color: muted },
  label: { font: 'semibold', size: 8, lineHeight: TABLE_LINE_HEIGHT, color: accent },
  cell: { font: 'regular', size: 9, lineHeight: TABLE_LINE_HEIGHT, color: text },
  total: { font: 'bold', size: 9, lineHeight: TABLE_LINE_HEIGHT, color: text },
  detail: { font: 'regular', size: 8, lineHeight: TABLE_LINE_HEIGHT, color: muted },
} satisfies Record<string, TextStyle>;

export interface TextLine {
  text: string;
  style: TextStyle;
}

interface TextBox {
  x: number;
  y: number;
  width: number;
  isRightAligned?: boolean;
}

/** A word with its trailing space or hyphen. */
const WORD_PATTERN = /[^ -]*[ -]|[^ -]+/g;

function applyStyle(document: PDFKit.PDFDocument, style: TextStyle): PDFKit.PDFDocument {
  return document.font(style.font).fontSize(style.size);
}

/** The whole word or, when it is wider than `maxWidth`, each of its characters. */
function measureFragments(
  document: PDFKit.PDFDocument,
  word: string,
  maxWidth: number,
): { text: string; width: number }[] {
  const width = document.widthOfString(word);
  if (width <= maxWidth) return [{ text: word, width }];
  return Array.from(word).map((text, index, characters) => {
    // Kerning makes a character's width depend on the one before it.
    const previous = characters[index - 1] ?? '';
    return {
      text,
      width: document.widthOfString(previous + text) - document.widthOfString(previous),
    };
  });
}

function wrapParagraph(document: PDFKit.PDFDocument, paragraph: string, width: number): string[] {
  const fragments = (paragraph.match(WORD_PATTERN) ?? []).flatMap((word) =>
    measureFragments(document, word, width),
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const fragment of fragments) {
    if (lineWidth + fragment.width > width) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    line += fragment.text;
    lineWidth += fragment.width;
  }
  return [...lines, line];
}

/**
 * Breaks `text` into lines no wider than `width`, and drops blank ones. pdfkit's own wrapping
 * does not return its lines, which a row needs to continue on the next page.
 */
export function wrapText(
  document: PDFKit.PDFDocument,
  text: string | null | undefined,
  style: TextStyle,
  width: number,
): TextLine[] {
  if (!text) return [];
  applyStyle(document, style);
  return text
    .normalize('NFC')
    .split('\n')
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .flatMap((paragraph) => wrapParagraph(document, paragraph, width))
    .map((line) => ({ text: line, style }));
}

/** Returns the y coordinate below the last line. */
export function drawLines(document: PDFKit.PDFDocument, lines: TextLine[], box: TextBox): number {
  let { y } = box;
  for (const line of lines) {
    applyStyle(document, line.style).fillColor(line.style.color);
    const indent = box.isRightAligned ? box.width - document.widthOfString(line.text) : 0;
    document.text(line.text, box.x + indent, y, { lineBreak: false });
    y += line.style.lineHeight;
  }
  return y;
}
