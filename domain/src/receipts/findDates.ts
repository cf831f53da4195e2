import { repairDigits } from './ocrPatterns';
import { type CalendarDate, isCalendarDate } from '../values/calendarDate';
import { expandYear, MONTH_NAMES, parseMonthName } from '../values/writtenDates';

export type DateFieldOrder = 'mdy' | 'dmy' | 'ymd';

export interface PrintedDate {
  startIndex: number;
  endIndex: number;
  /** The real dates that the text can mean. */
  readings: { order: DateFieldOrder; date: CalendarDate }[];
}

const MONTH = `(${MONTH_NAMES.join('|')})`;
const DAY = '(\\d{1,2})(?:st|nd|rd|th|er)?';
const LONG_YEAR = '((?:19|20)\\d\\d)';
const YEAR = '((?:19|20)?\\d\\d)';
const SEPARATOR = ' ?[-/.] ?';
const GAP = "[-/.,' ]";
const START = '(?<!\\d|\\d[-/.])';
/** OCR can drop the space between a date and its time. */
const END = '(?:(?=[-/,]?\\d\\d:\\d\\d)|(?!\\d|[-/.,:]\\d))';

/** Each pattern captures three fields, which can be in any of its orders. */
const DATE_FORMATS: { source: string; orders: DateFieldOrder[] }[] = [
  { source: `${LONG_YEAR}${SEPARATOR}(\\d\\d?)${SEPARATOR}(\\d\\d?)`, orders: ['ymd'] },
  { source: `(\\d\\d?)${SEPARATOR}(\\d\\d?)${SEPARATOR}${LONG_YEAR}`, orders: ['mdy', 'dmy'] },
  { source: '(\\d\\d?)/(\\d\\d?)/(\\d\\d)', orders: ['mdy', 'dmy', 'ymd'] },
  { source: '(\\d\\d?)-(\\d\\d?)-(\\d\\d)', orders: ['mdy', 'dmy', 'ymd'] },
  { source: '(\\d\\d)\\.(\\d\\d)\\.(\\d\\d)', orders: ['mdy', 'dmy', 'ymd'] },
  { source: `${LONG_YEAR}${GAP}?${MONTH}${GAP}{0,2}${DAY}`, orders: ['ymd'] },
  { source: `${MONTH}${GAP}{0,2}${DAY}${GAP}{1,3}${YEAR}`, orders: ['mdy'] },
  { source: `${DAY}(?: of)?${GAP}?${MONTH}${GAP}{0,3}${YEAR}`, orders: ['dmy'] },
];
const DATE_PATTERNS = DATE_FORMATS.map(({ source, orders }) => ({
  pattern: new RegExp(START + source + END, 'g'),
  orders,
}));

const MISREAD_DATE = /(?<![a-z\d])[\doilsb]{1,4}[-/][\doilsb]{1,2}[-/][\doilsb]{2,4}(?![a-z])/g;

function parseMonth(month: string): number {
  return parseMonthName(month) ?? Number(month);
}

function joinDateFields(fields: readonly string[], order: DateFieldOrder): string {
  const [year = '', month = '', day = ''] = ['y', 'm', 'd'].map(
    (letter) => fields[order.indexOf(letter)],
  );
  return [expandYear(year), String(parseMonth(month)).padStart(2, '0'), day.padStart(2, '0')].join(
    '-',
  );
}

/** The dates of `foldedText`, from left to right. Of overlapping matches, the earlier format wins. */
export function findDates(foldedText: string): PrintedDate[] {
  const text = repairDigits(foldedText, MISREAD_DATE);
  const dates: PrintedDate[] = [];
  for (const { pattern, orders } of DATE_PATTERNS) {
    for (const match of text.matchAll(pattern)) {
      const startIndex = match.index;
      const endIndex = startIndex + match[0].length;
      const readings = orders
        .map((order) => ({ order, date: joinDateFields(match.slice(1), order) }))
        .filter(({ date }) => isCalendarDate(date));
      const hasOverlap = dates.some(
        (other) => startIndex < other.endIndex && other.startIndex < endIndex,
      );
      if (readings.length > 0 && !hasOverlap) dates.push({ startIndex, endIndex, readings });
    }
  }
  return dates.sort((first, second) => first.startIndex - second.startIndex);
}
