import { drawText, measureText, splitGraphemes, type TextStyle } from './textRuns';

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

const ELLIPSIS = '…';

/** The whole word or, when it is wider than `maxWidth`, each of its graphemes. */
function measureFragments(
  document: PDFKit.PDFDocument,
  word: string,
  style: TextStyle,
  maxWidth: number,
): { text: string; width: number }[] {
  const width = measureText(document, word, style);
  if (width <= maxWidth) return [{ text: word, width }];
  return splitGraphemes(word).map((text, index, graphemes) => {
    // Kerning makes a grapheme's width depend on the one before it.
    const previous = graphemes[index - 1] ?? '';
    return {
      text,
      width: measureText(document, previous + text, style) - measureText(document, previous, style),
    };
  });
}

function wrapParagraph(
  document: PDFKit.PDFDocument,
  paragraph: string,
  style: TextStyle,
  width: number,
): string[] {
  const fragments = (paragraph.match(WORD_PATTERN) ?? []).flatMap((word) =>
    measureFragments(document, word, style, width),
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
  return text
    .normalize('NFC')
    .split('\n')
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .flatMap((paragraph) => wrapParagraph(document, paragraph, style, width))
    .map((line) => ({ text: line, style }));
}

/** Like `wrapText`, but text that needs more than `maxLineCount` lines ends with an ellipsis. */
export function clampText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  { width, maxLineCount }: { width: number; maxLineCount: number },
): TextLine[] {
  const lines = wrapText(document, text, style, width);
  if (lines.length <= maxLineCount) return lines;
  return wrapText(document, text, style, width - measureText(document, ELLIPSIS, style))
    .slice(0, maxLineCount)
    .map((line, index) =>
      index === maxLineCount - 1 ? { text: line.text.trimEnd() + ELLIPSIS, style } : line,
    );
}

/** Returns the y coordinate below the last line. */
export function drawLines(document: PDFKit.PDFDocument, lines: TextLine[], box: TextBox): number {
  let { y } = box;
  for (const { text, style } of lines) {
    const indent = box.isRightAligned ? box.width - measureText(document, text, style) : 0;
    drawText(document, text, style, { x: box.x + indent, y });
    y += style.lineHeight;
  }
  return y;
}
