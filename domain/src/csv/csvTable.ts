import Papa from 'papaparse';

import {
  MAX_CSV_BYTES,
  MAX_CSV_COLUMN_COUNT,
  MAX_CSV_MEGABYTES,
  MAX_CSV_ROW_COUNT,
} from '../limits';
import { unescapeCell } from './cellText';
import { findDelimiter, findTableStartIndex, isHeaderRow, SAMPLE_ROW_COUNT } from './tableLayout';
import { formatInteger } from '../values/text';

export interface CsvRow {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** A column with no heading is named by its position: "Column 3". */
  headings: string[];
  rows: CsvRow[];
}

/** A file that cannot be imported at all. `userMessage` says why and what to do. */
export class CsvFileError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'CsvFileError';
    this.userMessage = userMessage;
  }
}

/** Empty, a ruled line or a Markdown fence. */
const BLANK_CELL = /^[-=_`]*$/;
/** Papa keeps the quotes of a cell when a space precedes them, as in `a, "b"`. */
const PADDED_QUOTED_CELL = /^ +"(.*)" *$/;

const ENCODING_MESSAGE =
  'This file isn’t a UTF-8 CSV. In Excel, choose File > Save As > “CSV UTF-8”. In Numbers or Google Sheets, export it as CSV. Then pick the new file.';

/** Throws a CsvFileError for an oversized file. Callable before the file is loaded into memory. */
export function assertCsvSize(byteCount: number): void {
  if (byteCount <= MAX_CSV_BYTES) return;
  throw new CsvFileError(
    `byteCount ${byteCount} exceeds MAX_CSV_BYTES ${MAX_CSV_BYTES}`,
    `A file can be up to ${MAX_CSV_MEGABYTES} MB. Split this one into smaller files.`,
  );
}

function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_CSV_ROW_COUNT) return;
  throw new CsvFileError(
    `rowCount ${rowCount} exceeds MAX_CSV_ROW_COUNT ${MAX_CSV_ROW_COUNT}`,
    `A file can have up to ${formatInteger(MAX_CSV_ROW_COUNT)} rows. Split this one into smaller files.`,
  );
}

function assertWellFormedRow(
  { data, errors: [error] }: Papa.ParseStepResult<string[]>,
  lineNumber: number,
): void {
  // A quoting error merges the rows that follow into one cell, so none of them can be trusted.
  if (error) {
    throw new CsvFileError(
      `${error.code} in the row at lineNumber ${lineNumber}`,
      `Line ${formatInteger(lineNumber)} has a quotation mark (") that is out of place or never closed. Fix it, then pick the file again.`,
    );
  }
  if (data.length > MAX_CSV_COLUMN_COUNT) {
    throw new CsvFileError(
      `columnCount ${data.length} exceeds MAX_CSV_COLUMN_COUNT ${MAX_CSV_COLUMN_COUNT}`,
      `A file can have up to ${formatInteger(MAX_CSV_COLUMN_COUNT)} columns. Delete the ones that you don’t need.`,
    );
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new CsvFileError('bytes are not valid UTF-8', ENCODING_MESSAGE, { cause });
  }
}

/** Spreadsheets append up to a million empty rows, which are slow to parse one by one. */
function trimTrailingEmptyRows(text: string): string {
  let offset = text.length;
  while (offset > 0 && ',;\t\n '.includes(text.charAt(offset - 1))) offset -= 1;
  const lineEndOffset = text.indexOf('\n', offset);
  return lineEndOffset === -1 ? text : text.slice(0, lineEndOffset);
}

function cleanCell(cell: string): string {
  const quotedText = PADDED_QUOTED_CELL.exec(cell)?.[1]?.replaceAll('""', '"');
  return unescapeCell((quotedText ?? cell).trim());
}

function parseNonEmptyRows(text: string): CsvRow[] {
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  let rowStartOffset = 0;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
    step: (result) => {
      assertWellFormedRow(result, lineNumber);
      const cells = result.data.map(cleanCell);
      if (cells.some((cell) => !BLANK_CELL.test(cell))) rows.push({ lineNumber, cells });
      // Stops early. The exact count is checked once the header is known.
      assertRowCount(rows.length - SAMPLE_ROW_COUNT);
      lineNumber += text.slice(rowStartOffset, result.meta.cursor).split('\n').length - 1;
      rowStartOffset = result.meta.cursor;
    },
  });
  return rows;
}

function nameColumns(headings: string[]): string[] {
  return headings.map((heading, columnIndex) => heading || `Column ${columnIndex + 1}`);
}

function buildTable(fileRows: CsvRow[]): CsvTable {
  const sampleRows = fileRows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => cells);
  const rows = fileRows.slice(findTableStartIndex(sampleRows));
  const firstCells = rows[0]?.cells ?? [];
  if (!isHeaderRow(firstCells)) return { headings: nameColumns(firstCells.map(() => '')), rows };
  return {
    headings: nameColumns(firstCells),
    // Concatenated files repeat the header.
    rows: rows.filter(({ cells }) => firstCells.some((heading, index) => heading !== cells[index])),
  };
}

/** Reads the bytes of a file as a table, or throws a CsvFileError. */
export function readCsvTable(bytes: Uint8Array): CsvTable {
  assertCsvSize(bytes.length);
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new CsvFileError('text contains NUL', ENCODING_MESSAGE);

  const table = buildTable(parseNonEmptyRows(trimTrailingEmptyRows(text)));
  assertRowCount(table.rows.length);
  if (table.rows.length === 0) {
    throw new CsvFileError('rowCount is 0', 'This file has no rows to import.');
  }
  return table;
}
