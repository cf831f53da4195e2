import { type CalendarDate, addDays, isCalendarDate } from '../values/calendarDate';
import { foldText } from '../values/text';
import { expandYear, parseMonthName } from '../values/writtenDates';

const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
  yearFirst: 'Year first',
};

export interface DateReading {
  order: DateOrder;
  date: CalendarDate;
}

const MAX_DATE_TEXT_LENGTH = 60;
/** Day zero of spreadsheets' serial dates. */
const SERIAL_DATE_EPOCH = '1899-12-30';
/** 1954 to 2064. Smaller numbers are more likely a bare year or a quantity. */
const SERIAL_DATE = /^([2-5]\d{4})(?:[.,]\d+)?$/;

const WEEKDAY =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche)\b/;
const TIME_OF_DAY =
  /(?:t|\s(?:at\s|a\s)?)\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?\s?(?:[ap]\.?\s?m\.?)?\s?(?:z|utc|gmt)?(?:[+-]\d{2}(?::?\d{2})?)?$/;
const ORDINAL_SUFFIX = /(?<=\d)(?:st|nd|rd|th|er)\b(?: of\b)?/;

function buildDate(year: string, month: string | number, day: string): CalendarDate | null {
  const date = `${expandYear(year)}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

/** The date's components in the order written. A time and its zone are dropped, not applied. */
function splitDate(cell: string): string[] {
  const text = foldText(cell)
    .trim()
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(ORDINAL_SUFFIX, '');
  const serialDay = SERIAL_DATE.exec(text)?.[1];
  if (serialDay) return addDays(SERIAL_DATE_EPOCH, Number(serialDay)).split('-');
  const compactMatch = /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text);
  return compactMatch ? compactMatch.slice(1) : text.split(/[\s/.,-]+/).filter(Boolean);
}

/** `order` applies only when neither a four-digit year nor a month name fixes the order. */
function readComponents(components: string[], order: DateOrder): CalendarDate | null {
  const [first = '', second = '', third = ''] = components;
  const leadingMonth = parseMonthName(first);
  if (leadingMonth) return buildDate(third, leadingMonth, second);
  const middleMonth = parseMonthName(second);
  if (first.length === 4) return buildDate(first, middleMonth ?? second, third);
  if (middleMonth) return buildDate(third, middleMonth, first);

  if (order === 'monthFirst') return buildDate(third, first, second);
  if (order === 'dayFirst') return buildDate(third, second, first);
  const isZeroPadded = components.every((component) => component.length === 2);
  return isZeroPadded ? buildDate(first, second, third) : null;
}

/** The date that `cell` denotes under each order that can read it. */
export function listDateReadings(cell: string): DateReading[] {
  if (cell.length > MAX_DATE_TEXT_LENGTH) return [];
  const components = splitDate(cell);
  if (components.length !== 3) return [];
  return DATE_ORDERS.flatMap((order) => {
    const date = readComponents(components, order);
    return date ? [{ order, date }] : [];
  });
}

export function isAmbiguous(readings: DateReading[]): boolean {
  return readings.some(({ date }) => date !== readings[0]?.date);
}

/** The orders that can read every date of a column; all of them when its dates disagree. */
export function listPossibleOrders(cells: Iterable<string>): readonly DateOrder[] {
  let orders: readonly DateOrder[] = DATE_ORDERS;
  for (const cell of cells) {
    const cellOrders = listDateReadings(cell).map(({ order }) => order);
    if (cellOrders.length > 0) orders = orders.filter((order) => cellOrders.includes(order));
  }
  return orders.length > 0 ? orders : DATE_ORDERS;
}

/** The readings of `cell` under `orders`, or its other readings when those orders give none. */
export function listPreferredReadings(cell: string, orders: readonly DateOrder[]): DateReading[] {
  const readings = listDateReadings(cell);
  const preferredReadings = readings.filter(({ order }) => orders.includes(order));
  return preferredReadings.length > 0 ? preferredReadings : readings;
}
