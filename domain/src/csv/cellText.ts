import Papa from 'papaparse';

import type { Item } from '../models/item';
import { listSpecs } from '../rules/inventory';

/**
 * Text that is written after an apostrophe, because a spreadsheet would evaluate it as a formula
 * or rewrite it as a number (000731, 12 or more digits, 12E4). Text that already has leading
 * apostrophes gains one more, so that `unescapeCell` is an exact inverse.
 */
export const ESCAPED_TEXT_PATTERN = /^'*(?:[=+\-@\t\r]|(?:0\d+|\d{12,}|\d+[eE]\d+)$)/;

export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && ESCAPED_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}

const SPECS_DIALECT = { delimiter: ': ', newline: '\n' } as const;

/** One "label: value" line per spec. A label or value that holds a separator is quoted. */
export function formatSpecsCell(item: Pick<Item, 'specs'>): string {
  const lines = listSpecs(item).map(({ label, value }) => [label, value]);
  return Papa.unparse(lines, SPECS_DIALECT);
}

export function parseSpecsCell(cell: string): [label: string, value: string][] {
  if (cell === '') return [];
  // Trimming the cell removed the space from the separator of an empty last value.
  const text = cell.endsWith(':') ? `${cell} ` : cell;
  const lines = Papa.parse<string[]>(text, { ...SPECS_DIALECT, skipEmptyLines: 'greedy' }).data;
  return lines.map(([label = '', ...values]) => [label, values.join(SPECS_DIALECT.delimiter)]);
}
