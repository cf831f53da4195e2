import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  countDaysBetween,
  formatDate,
  isCalendarDate,
  toCalendarDate,
  toLocalNoon,
} from './calendarDate';

afterEach(() => vi.unstubAllEnvs());

describe('isCalendarDate', () => {
  it('accepts a leap day', () => {
    expect(isCalendarDate('2024-02-29')).toBe(true);
  });

  it.each([
    '2025-02-29',
    '2025-02-30',
    '2025-13-01',
    '2025-3-2',
    '0000-01-01',
    '2025-03-02T00:00:00Z',
  ])('rejects %s', (text) => {
    expect(isCalendarDate(text)).toBe(false);
  });
});

describe.each(['Pacific/Honolulu', 'America/Toronto', 'Pacific/Auckland'])('in %s', (timeZone) => {
  it('formats 2025-01-01 as January 1', () => {
    vi.stubEnv('TZ', timeZone);

    expect(formatDate('2025-01-01')).toBe('Jan 1, 2025');
  });

  it('keeps the day through the date picker conversion', () => {
    vi.stubEnv('TZ', timeZone);

    expect(toCalendarDate(toLocalNoon('2025-01-01'))).toBe('2025-01-01');
  });

  it('counts whole days across a daylight saving change', () => {
    vi.stubEnv('TZ', timeZone);

    expect(countDaysBetween('2025-03-01', '2025-04-30')).toBe(60);
  });
});
