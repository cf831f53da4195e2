import type { OdometerUnit } from '../models/home';
import { parseAmountCents } from '../values/money';
import { foldText } from '../values/text';

const KILOMETRES_PER_MILE = 1.609344;
const KILOMETRE_WORD = /(?<![a-z])(?:kms?|kilomet[a-z]+)\b/;
const MILE_WORD = /(?<![a-z])(?:mi|miles)\b/;

/** Spreadsheets write computed amounts unrounded. Three decimals could be a thousands group. */
const UNROUNDED_AMOUNT = /^\d{1,15}[.,]\d{4,20}$/;
export const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d{1,20})?e[+-]\d{1,2}$/i;
/** An odometer has at most one decimal, so the point in "61.240" groups thousands. */
const THOUSANDS_POINT = /(?<=^[1-9]\d{0,2})\.(?=\d{3}$)/;

/** Sufficient for a cell that `parseAmountCell` accepts, in which only a currency has letters. */
const CURRENCY_MARKS = [
  { code: 'EUR', pattern: /€|EUR/i },
  { code: 'GBP', pattern: /£/ },
  { code: 'USD', pattern: /US/i },
  { code: 'CAD', pattern: /C/i },
];

export function parseAmountCell(cell: string): number | null {
  if (UNROUNDED_AMOUNT.test(cell) || SCIENTIFIC_NOTATION.test(cell)) {
    return Math.round(Number(cell.replace(',', '.')) * 100);
  }
  return parseAmountCents(cell);
}

/** "-5.00", "$-5.00", "5.00-" and the accounting form "(5.00)". */
export function isNegativeAmount(cell: string): boolean {
  const unsignedCell = cell.replace(/^(\D{0,4})[-−(]|[-)]$/g, '$1');
  return unsignedCell !== cell && parseAmountCell(unsignedCell) !== null;
}

/** The code of the currency that `cell` names. Null for a bare number or "$". */
export function findCurrencyCode(cell: string): string | null {
  return CURRENCY_MARKS.find(({ pattern }) => pattern.test(cell))?.code ?? null;
}

export function findDistanceUnit(text: string): OdometerUnit | null {
  const foldedText = foldText(text);
  if (KILOMETRE_WORD.test(foldedText)) return 'km';
  return MILE_WORD.test(foldedText) ? 'mi' : null;
}

/** Reads "61,240 mi" as 61240. Distances group their digits the way amounts do. */
export function parseDistanceCell(cell: string): number | null {
  const numberText = foldText(cell).replace(KILOMETRE_WORD, '').replace(MILE_WORD, '');
  const hundredths = parseAmountCell(numberText.trim().replace(THOUSANDS_POINT, ''));
  return hundredths === null ? null : hundredths / 100;
}

export function convertDistance(distance: number, from: OdometerUnit, to: OdometerUnit): number {
  if (from === to) return distance;
  return to === 'km' ? distance * KILOMETRES_PER_MILE : distance / KILOMETRES_PER_MILE;
}
