import { sanitizeOcrText } from '../models/document';
import { truncateText } from '../values/text';

export interface OcrFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface OcrLine {
  text: string;
  frame?: OcrFrame;
}

/** The lines that are printed side by side, from left to right. Each is a cell of the row. */
export type OcrRow = OcrLine[];

interface PositionedLine {
  line: OcrLine;
  frame: OcrFrame;
  centerY: number;
}

const DEFAULT_FRAME: OcrFrame = { left: 0, top: 0, width: 1, height: 1 };

/** Rise over run of a tilted photo, up to about 3 degrees. A tie keeps the earlier slope. */
const TILT_SLOPES = [0.01, -0.01, 0.02, -0.02, 0.03, -0.03, 0.04, -0.04, 0.05, -0.05];

/** These bounds keep the work per line constant on malformed input. */
const ROW_LOOKBACK_COUNT = 3;
const MAX_CELL_COUNT = 20;
const MAX_PARSED_CELL_LENGTH = 300;

/** Replaces unstorable characters and runs of whitespace with one space. */
export function sanitizeLine(text: string): string {
  return sanitizeOcrText(text).replace(/\s+/g, ' ').trim();
}

/** A line with no frame takes that of the previous line, so it becomes the following row. */
function positionLines(lines: readonly OcrLine[], slope: number): PositionedLine[] {
  let frame = DEFAULT_FRAME;
  return lines.map((line) => {
    frame = line.frame ?? frame;
    const centerX = frame.left + frame.width / 2;
    return { line, frame, centerY: frame.top + frame.height / 2 - slope * centerX };
  });
}

function areSideBySide(first: PositionedLine, second: PositionedLine): boolean {
  const overlapWidth =
    Math.min(first.frame.left + first.frame.width, second.frame.left + second.frame.width) -
    Math.max(first.frame.left, second.frame.left);
  const meanHeight = (first.frame.height + second.frame.height) / 2;
  return (
    Math.abs(first.centerY - second.centerY) < meanHeight / 2 &&
    overlapWidth < Math.min(first.frame.width, second.frame.width) / 2
  );
}

function groupLinesAlongSlope(lines: readonly OcrLine[], slope: number): OcrRow[] {
  const rows: PositionedLine[][] = [];
  const cells = positionLines(lines, slope).sort((first, second) => first.centerY - second.centerY);
  for (const cell of cells) {
    const matchingRow = rows
      .slice(-ROW_LOOKBACK_COUNT)
      .find(
        (row) => row.length < MAX_CELL_COUNT && row.every((other) => areSideBySide(cell, other)),
      );
    if (matchingRow) matchingRow.push(cell);
    else rows.push([cell]);
  }
  return rows.map((row) =>
    row.sort((first, second) => first.frame.left - second.frame.left).map(({ line }) => line),
  );
}

/** ML Kit returns columns as separate blocks. The photo's tilt is the slope with fewest rows. */
function groupLines(lines: readonly OcrLine[]): OcrRow[] {
  const cleanLines = lines
    .flatMap(({ text, frame }) =>
      text.split('\n').map((part) => ({ text: sanitizeLine(part), frame })),
    )
    .filter(({ text }) => text !== '');
  if (!cleanLines.some(({ frame }) => frame)) return cleanLines.map((line) => [line]);

  let bestRows = groupLinesAlongSlope(cleanLines, 0);
  for (const slope of TILT_SLOPES) {
    const rows = groupLinesAlongSlope(cleanLines, slope);
    if (rows.length < bestRows.length) bestRows = rows;
  }
  return bestRows;
}

/** The rows of one page for a parser, from top to bottom, with cells of bounded length. */
export function buildOcrRows(lines: readonly OcrLine[]): OcrRow[] {
  return groupLines(lines).map((row) =>
    row.map(({ text, frame }) => ({ text: truncateText(text, MAX_PARSED_CELL_LENGTH), frame })),
  );
}

export function getRowText(row: OcrRow): string {
  return row.map(({ text }) => text).join(' ');
}

/** The text of one page in reading order, one printed row per line, valid as `ocrText`. */
export function buildOcrText(lines: readonly OcrLine[]): string {
  return sanitizeOcrText(groupLines(lines).map(getRowText).join('\n'));
}
