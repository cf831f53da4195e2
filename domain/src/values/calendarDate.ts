import dayjs from 'dayjs';
import { z } from 'zod';

import { compareStrings } from './text';

/** A day with no time zone, as `YYYY-MM-DD`. These strings compare and sort chronologically. */
export type CalendarDate = string;

export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

export function isCalendarDate(text: string): boolean {
  return z.regexes.date.test(text) && text >= '1000-01-01';
}

/** The date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Noon keeps the day intact across daylight saving changes. */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** The result's day is `dayOfMonth`, clamped to the last day of a shorter month. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
  dayOfMonth = getDayOfMonth(date),
): CalendarDate {
  const month = dayjs(date).date(1).add(monthCount, 'month');
  return month.date(Math.min(dayOfMonth, month.daysInMonth())).format('YYYY-MM-DD');
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** January is 1. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

/** "Mar 2, 2025" */
export function formatDate(date: CalendarDate): string {
  return dayjs(date).format('MMM D, YYYY');
}

/** "Mar 2" in the year of `today`, otherwise "Mar 2, 2025". */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return getYear(date) === getYear(today) ? dayjs(date).format('MMM D') : formatDate(date);
}

/** "Mar 2025" */
export function formatMonthAndYear(date: CalendarDate): string {
  return dayjs(date).format('MMM YYYY');
}

/** "January" for 1. */
export function formatMonthName(month: number): string {
  return dayjs(new Date(2000, month - 1)).format('MMMM');
}

/** "Sat" */
export function formatWeekday(date: CalendarDate): string {
  return dayjs(date).format('ddd');
}

/** Returns a copy with the latest date first; the later entry comes first within a day. */
export function sortNewestFirst<Dated extends { date: CalendarDate; createdAt: string }>(
  records: readonly Dated[],
): Dated[] {
  return [...records].sort(
    (left, right) =>
      compareStrings(right.date, left.date) || compareStrings(right.createdAt, left.createdAt),
  );
}
