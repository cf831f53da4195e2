import { describe, expect, it } from 'vitest';

import { suggestDate } from './suggestDate';
import { buildOcrRows } from '../ocr/ocrRows';

function suggestFromText(text, countryCode = 'US', today = '2026-06-15') {
  return suggestDate(buildOcrRows([{ text }]), countryCode, today);
}

describe('suggestDate', () => {
  it.each([
    ['03/02/2025', '2025-03-02'],
    ['27/11/2025', '2025-11-27'],
    ['2025-12-06', '2025-12-06'],
    ['22nd May 2025', '2025-05-22'],
    ['3/2/25 4:15 PM', '2025-03-02'],
    ['Sept. 4, 2025', '2025-09-04'],
    ["Sep04'25 06:29PM", '2025-09-04'],
    ['04-SEP-25', '2025-09-04'],
    ['le 1er août 2025', '2025-08-01'],
    ['MAR 11 FÉVRIER 2025', '2025-02-11'],
    ['Return policy 30 days\n03/02/2025', '2025-03-02'],
    ['O3/O2/2O25', '2025-03-02'],
    ['DATE03/02/202514:05', '2025-03-02'],
    ['03/02/2025-14:05', '2025-03-02'],
    ['2025-03-02T14:05:00', '2025-03-02'],
  ])('reads %s for a US home', (text, expectedDate) => {
    expect(suggestFromText(text)).toEqual({ value: expectedDate, candidates: [expectedDate] });
  });

  it.each(['02/30/2025', '1-800-555-0142', '1-01-4-10-0025', 'May 22 10:15'])(
    'finds no date in %s',
    (text) => {
      expect(suggestFromText(text).candidates).toEqual([]);
    },
  );

  it.each(['Return by ', 'Due date: ', 'Date d’échéance : ', 'Offer expires\n'])(
    'ranks the date after %j last',
    (label) => {
      expect(suggestFromText(`${label}2025-04-01\n2025-03-02`).candidates).toEqual([
        '2025-03-02',
        '2025-04-01',
      ]);
    },
  );

  it('ignores a date whose label ends the previous row with a colon', () => {
    const text = 'Next service due:\n06/02/2025 or 48,500 miles\nDate 03/02/2025';

    expect(suggestFromText(text).value).toBe('2025-03-02');
  });

  it('ignores both ends of a billing period', () => {
    expect(suggestFromText('Period 01/01/2025 - 01/31/2025\nIssued 02/04/2025').value).toBe(
      '2025-02-04',
    );
  });

  describe('for a Canadian home', () => {
    it('offers both readings of an ambiguous date', () => {
      expect(suggestFromText('03/02/2025', 'CA').candidates).toEqual(['2025-03-02', '2025-02-03']);
    });

    it('prefers the reading that another date confirms', () => {
      expect(suggestFromText('03/02/2025\n03-Feb-2025', 'CA').value).toBe('2025-02-03');
    });

    it('reads the day first on a French receipt', () => {
      expect(suggestFromText('Facture\n03/02/2025', 'CA').value).toBe('2025-02-03');
    });

    it('reads a two-digit year first', () => {
      expect(suggestFromText('25/02/11', 'CA').value).toBe('2025-02-11');
    });

    it('prefers a past reading to a future one', () => {
      expect(suggestFromText('11/02/2025', 'CA', '2025-08-01').value).toBe('2025-02-11');
    });

    it('prefers a recent reading', () => {
      expect(suggestFromText('02/11/2025', 'CA', '2025-11-03').value).toBe('2025-11-02');
    });
  });
});
