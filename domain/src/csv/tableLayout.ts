import Papa from 'papaparse';

import { listDateReadings } from './dateCells';
import { isKnownHeading } from './importFields';
import { parseAmountCents } from '../values/money';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_TEXT_LENGTH = 64 * 1024;

/** The header is among this many leading non-empty rows. */
export const SAMPLE_ROW_COUNT = 30;

function hasDate(cells: string[]): boolean {
  return cells.some((cell) => listDateReadings(cell).length > 0);
}

/** A dated row is data, even when its cells ("Repair", "Garage") could be headings. */
function countKnownHeadings(cells: string[]): number {
  return hasDate(cells) ? 0 : cells.filter(isKnownHeading).length;
}

function countFilledCells(cells: string[]): number {
  return cells.filter((cell) => cell !== '').length;
}

function findIndexOfMax(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

function getMedian(values: number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor((values.length - 1) / 2)] ?? 0;
}

/**
 * The delimiter that reveals the most known headings, or else gives the widest rows. Papa's own
 * guess is misled by title rows and decimal commas.
 */
export function findDelimiter(text: string): string {
  const sampleText = text.slice(0, SAMPLE_TEXT_LENGTH);
  const samples = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sampleText, {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    });
    return data.slice(0, SAMPLE_ROW_COUNT);
  });
  const headingCounts = samples.map((rows) => Math.max(0, ...rows.map(countKnownHeadings)));
  const widths = samples.map((rows) => getMedian(rows.map((cells) => cells.length)));
  const scores = Math.max(...headingCounts) > 1 ? headingCounts : widths;
  return DELIMITERS[findIndexOfMax(scores)] ?? ',';
}

/** The index of the table's first row, below any title rows. */
export function findTableStartIndex(sampleRows: string[][]): number {
  const headingCounts = sampleRows.map(countKnownHeadings);
  const width = getMedian(sampleRows.map(countFilledCells));
  if (Math.max(...headingCounts) > 1 || width === 1) return findIndexOfMax(headingCounts);
  return sampleRows.findIndex((cells) => countFilledCells(cells) > width / 2);
}

/** False for the first row of a table that has no header. */
export function isHeaderRow(cells: string[]): boolean {
  if (countKnownHeadings(cells) > 1) return true;
  return !hasDate(cells) && cells.every((cell) => parseAmountCents(cell) === null);
}
