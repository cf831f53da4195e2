import { describe, expect, it } from 'vitest';

import { listDateReadings } from './dateCells';

function listDates(cell) {
  return [...new Set(listDateReadings(cell).map(({ date }) => date))];
}

describe('listDateReadings', () => {
  it.each([
    '2025-08-22',
    '2025/8/22',
    '20250822',
    '8/22/2025',
    '8/22/25',
    '22.08.2025',
    '22-Aug-25',
    'Aug. 22, 2025',
    '22nd August 2025',
    'Friday, August 22, 2025',
    '22 août 2025',
    '2025-08-22T23:30:00-10:00',
    '2025-08-22T00:00:00.000Z',
    '8/22/2025 12:00:00 AM',
    '45891',
  ])('reads %s as 2025-08-22', (cell) => {
    expect(listDates(cell)).toEqual(['2025-08-22']);
  });

  it('gives both readings of 03/02/2025', () => {
    expect(listDates('03/02/2025')).toEqual(['2025-03-02', '2025-02-03']);
  });

  it('considers a leading two-digit year', () => {
    expect(listDates('25-03-02')).toEqual(['2002-03-25', '2025-03-02']);
  });

  it.each(['2025-02-30', '13/13/2025', '2025', 'March 2025', '3/2/202', 'soon', ''])(
    'has no reading of %j',
    (cell) => {
      expect(listDates(cell)).toEqual([]);
    },
  );
});
