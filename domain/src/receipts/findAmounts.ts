import { MAX_AMOUNT_CENTS } from '../limits';
import { type AmountKind, classifyAmountLabel, repairTotalLabel } from './amountLabels';
import { repairDigits } from './ocrPatterns';
import { parseAmountCents } from '../values/money';
import { foldText } from '../values/text';

export interface ReceiptAmount {
  cents: number;
  kind: AmountKind;
}

interface PrintedAmount {
  cents: number;
  label: string;
}

interface AmountRow {
  text: string;
  amounts: PrintedAmount[];
}

const AMOUNT_FORMATS = [
  /\d{1,3}(?:,\d{3}){1,2}\. ?\d{2}/, // 1,418.75
  /\d{1,3}(?:[ .]\d{3}){1,2},\d{2}/, // 1 418,75
  /(?<=\$ ?)\d{1,3} \d{3}\.\d{2}|\d{1,3} \d{3}\.\d{2}(?= ?\$$)/, // $1 418.75
  /\d{1,7}(?: ?\. ?|, ?)\d{2}/, // 84.50, 84,50 and 84 .50
  /(?<=^|[ $])\.\d{2}/, // .99
  /(?<=(?<![.,]\d\d ?)\$ ?)(?:\d{1,3}(?:,\d{3}){1,2}|\d{1,5})(?! \d\d\b)/, // $1,000
  /(?<![.,] )(?:\d{1,3} \d{3}|\d{1,5})(?= ?\$(?! ?\d))/, // 1 000 $
];

/** The lookarounds reject part of a longer number or date, a percentage and a measurement. */
const AMOUNT = new RegExp(
  `(?<!\\d|\\d[.,])(?:${AMOUNT_FORMATS.map(({ source }) => source).join('|')})` +
    '(?!\\d|[.,]\\d| ?%| ?(?:kg|lbs?|gal|oz)\\b)',
  'g',
);
const MISREAD_AMOUNT = /(?<![a-z\d])[\doil][\doilsb]{0,5}[.,][\doilsb]{2}(?![a-z\d])/g;
const CURRENCY_CODE = /(?<![a-z])(?:usd|cad|cdn)(?![a-z])/g;
const WORD = /[a-z]{3}/;
const MAX_LABEL_WORD_COUNT = 5;

/** A row such as "18%: Tip 5.44 Total 35.64" holds a total that nobody has paid. */
function isTipSuggestion({ text, amounts }: AmountRow): boolean {
  const hasTipRate = /(?<![\d.,])\d\d ?%/.test(text) && !/tax|[gh]st/.test(text);
  const hasTotal = amounts.length > 1 || /total.*(?:tip|gratuity)/.test(text);
  return /suggest|sugger/.test(text) || (hasTipRate && hasTotal);
}

/** An amount's label is the words before it, or else the words after it. */
function parseAmountRow(rowText: string): AmountRow {
  const foldedText = foldText(rowText).replace(CURRENCY_CODE, '');
  const text = repairDigits(repairTotalLabel(foldedText), MISREAD_AMOUNT);
  const segments = text.split(AMOUNT);
  const amounts = (text.match(AMOUNT) ?? []).flatMap((amountText, index) => {
    const cents = parseAmountCents(amountText.replace(/ /g, ''));
    if (cents === null || cents > MAX_AMOUNT_CENTS) return [];
    const label = segments.slice(index, index + 2).find((segment) => WORD.test(segment)) ?? '';
    return [{ cents, label }];
  });
  return { text, amounts };
}

function isValueRow(row: AmountRow | undefined): boolean {
  return row !== undefined && row.amounts.length > 0 && !WORD.test(row.text);
}

function isLabelRow(row: AmountRow | undefined): boolean {
  return row?.amounts.length === 0;
}

/** Without frames, a column of N labels is followed by its column of N values. Usually N is 1. */
function findDetachedLabels(rows: readonly AmountRow[]): Map<number, string> {
  const labelsByRowIndex = new Map<number, string>();
  for (let startIndex = 1; startIndex < rows.length; startIndex += 1) {
    if (!isLabelRow(rows[startIndex - 1])) continue;
    let rowCount = 0;
    while (isValueRow(rows[startIndex + rowCount]) && isLabelRow(rows[startIndex - rowCount - 1])) {
      rowCount += 1;
    }
    rows.slice(startIndex - rowCount, startIndex).forEach(({ text }, offset) => {
      labelsByRowIndex.set(startIndex + offset, text);
    });
  }
  return labelsByRowIndex;
}

/** Earlier words of a wide row belong to another column, such as an invoice's terms. */
function trimLabel(label: string): string {
  const words = label.split(' ').filter((word) => /[a-z]/.test(word));
  return words.slice(-MAX_LABEL_WORD_COUNT).join(' ');
}

/** Every currency value of `rowTexts`, in reading order. */
export function findAmounts(rowTexts: readonly string[]): ReceiptAmount[] {
  const rows = rowTexts
    .map(parseAmountRow)
    .filter(({ text, amounts }) => amounts.length > 0 || WORD.test(text));
  const detachedLabels = findDetachedLabels(rows);
  return rows.flatMap((row, rowIndex) => {
    const isExcluded = isTipSuggestion(row);
    return row.amounts.map(({ cents, label }) => ({
      cents,
      kind: isExcluded
        ? 'excluded'
        : classifyAmountLabel(trimLabel(detachedLabels.get(rowIndex) ?? label)),
    }));
  });
}
