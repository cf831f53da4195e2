import { type DateFieldOrder, findDates, type PrintedDate } from './findDates';
import { createWordPattern } from './ocrPatterns';
import { getRowText, type OcrRow } from '../ocr/ocrRows';
import { listCandidates, type Suggestion } from '../ocr/suggestion';
import { type CalendarDate, countDaysBetween } from '../values/calendarDate';
import { foldText } from '../values/text';

interface ReceiptDate {
  readings: PrintedDate['readings'];
  /** True when the label names something other than the day of the transaction. */
  isExcluded: boolean;
}

interface DateContext {
  countryCode: string;
  today: CalendarDate;
  orders: DateFieldOrder[];
  unambiguousDates: Set<CalendarDate>;
}

const DEADLINE_WORDS = [
  'exp|expir\\w*|valid|until|thru|through|before|after|ends?|by|due|since|period',
  "(?:return|refund|exchange)(?:by| ?:| date)|echeance|limite|avant|jusqu'au",
].join('|');
const EXCLUDED_LABEL = createWordPattern(
  `(?:${DEADLINE_WORDS})\\W{0,2}(?:date|on|from|le)?\\W*$`,
  '(?:next|previous|last) (?!time)\\w+|prochaine?|date limite',
);
const FRENCH_WORD = createWordPattern('sous.?total|tvq|facture|montant');
const MAX_LABEL_WORD_COUNT = 4;
const RECENT_DAY_COUNT = 60;

/**
 * The previous row when it ends with a colon. Otherwise the cell above the one that holds only
 * `dateText`, when both rows have the same columns.
 */
function findHeading(dateText: string, row: OcrRow, previousRow: OcrRow = []): string {
  const previousText = foldText(getRowText(previousRow));
  if (previousRow.length === 1 && previousText.endsWith(':')) return previousText;
  if (previousRow.length !== row.length) return '';
  const cellIndex = row.findIndex(({ text }) => foldText(text).replace(/\.$/, '') === dateText);
  const heading = foldText(previousRow[cellIndex]?.text ?? '');
  return findDates(heading).length === 0 ? heading : '';
}

function findReceiptDates(rows: readonly OcrRow[]): ReceiptDate[] {
  return rows.flatMap((row, rowIndex) => {
    const text = foldText(getRowText(row));
    let label = '';
    let labelStartIndex = 0;
    return findDates(text).map(({ startIndex, endIndex, readings }) => {
      const precedingText = text.slice(labelStartIndex, startIndex).trim();
      const isRangeEnd = /^(?:-|to|au)$/.test(precedingText);
      if (!isRangeEnd) {
        label =
          precedingText || findHeading(text.slice(startIndex, endIndex), row, rows[rowIndex - 1]);
      }
      labelStartIndex = endIndex;
      const nearestWords = label.split(' ').slice(-MAX_LABEL_WORD_COUNT).join(' ');
      return { readings, isExcluded: EXCLUDED_LABEL.test(nearestWords) };
    });
  });
}

function listDateOrders(rows: readonly OcrRow[], countryCode: string): DateFieldOrder[] {
  if (countryCode === 'US') return ['mdy', 'dmy', 'ymd'];
  if (countryCode !== 'CA') return ['dmy', 'mdy', 'ymd'];
  const isFrench = rows.some((row) => FRENCH_WORD.test(foldText(getRowText(row))));
  return isFrench ? ['ymd', 'dmy', 'mdy'] : ['mdy', 'ymd', 'dmy'];
}

function rankReadings({ readings }: ReceiptDate, context: DateContext): CalendarDate[] {
  const { countryCode, today, orders, unambiguousDates } = context;
  const monthFirstReading = readings.find(({ order }) => order === 'mdy');
  if (countryCode === 'US' && monthFirstReading) return [monthFirstReading.date];

  const dates = orders
    // A first field that can be a month would be a year before 2013.
    .filter((order) => order !== 'ymd' || !monthFirstReading)
    .flatMap((order) => readings.filter((reading) => reading.order === order))
    .map(({ date }) => date);
  const pastDates = dates.filter((date) => date <= today);
  return [
    ...dates.filter((date) => unambiguousDates.has(date)),
    ...pastDates.filter((date) => countDaysBetween(date, today) <= RECENT_DAY_COUNT),
    ...pastDates,
    ...dates,
  ];
}

export function suggestDate(
  rows: readonly OcrRow[],
  countryCode: string,
  today: CalendarDate,
): Suggestion<CalendarDate> {
  const receiptDates = findReceiptDates(rows);
  const unambiguousDates = new Set(
    receiptDates
      .flatMap(({ readings }) => (readings.length === 1 ? readings : []))
      .map(({ date }) => date),
  );
  const context = {
    countryCode,
    today,
    orders: listDateOrders(rows, countryCode),
    unambiguousDates,
  };
  const allDates = receiptDates.flatMap((date) => rankReadings(date, context));
  const rankedDates = receiptDates
    .filter(({ isExcluded }) => !isExcluded)
    .flatMap((date) => rankReadings(date, context));
  return {
    value: rankedDates[0] ?? null,
    candidates: listCandidates([...rankedDates, ...allDates], allDates.slice(0, 1)),
  };
}
