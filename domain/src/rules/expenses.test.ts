import { buildExpense } from '@gable/dev/testing/builders';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  computeCostBasis,
  filterExpenses,
  getVendorKey,
  indexLatestExpenseByVendor,
  listExpenseYears,
  sumExpenses,
  sumExpensesByCategory,
  summarizeYearToDate,
} from './expenses';

describe('totals', () => {
  it('sums 1,200 expenses of 100.00 to 120,000.00', () => {
    const expenses = Array.from({ length: 1200 }, () => buildExpense({ amountCents: 10_000 }));

    expect(sumExpenses(expenses)).toBe(12_000_000);
  });

  it('orders categories by their total', () => {
    const expenses = [
      buildExpense({ category: 'tax', amountCents: 300 }),
      buildExpense({ category: 'repair', amountCents: 200 }),
      buildExpense({ category: 'repair', amountCents: 200 }),
    ];

    expect(sumExpensesByCategory(expenses)).toEqual([
      { category: 'repair', totalCents: 400 },
      { category: 'tax', totalCents: 300 },
    ]);
  });
});

describe('filters', () => {
  it('requires the year, category and unit together', () => {
    const match = buildExpense({ date: '2025-12-31', category: 'repair', unitId: 'upstairs' });
    const expenses = [
      match,
      { ...match, date: '2026-01-01' },
      { ...match, category: 'tax' },
      { ...match, unitId: null },
    ];

    expect(
      filterExpenses(expenses, { year: 2025, category: 'repair', unitId: 'upstairs' }),
    ).toEqual([match]);
  });

  it('lists each year once, latest first', () => {
    const expenses = ['2023-05-01', '2025-05-01', '2023-06-01'].map((date) =>
      buildExpense({ date }),
    );

    expect(listExpenseYears(expenses)).toEqual([2025, 2023]);
  });
});

describe('summarizeYearToDate', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('counts January 1 through today', () => {
    const expenses = ['2024-12-31', '2025-01-01', '2025-03-10', '2025-03-11'].map((date) =>
      buildExpense({ date, amountCents: 5 }),
    );

    expect(summarizeYearToDate(expenses, '2025-03-10')).toEqual({
      totalCents: 10,
      monthlyTotalsCents: [5, 0, 5, 0, 0, 0, 0, 0, 0, 0, 0, 0],
    });
  });

  it.each(['Pacific/Honolulu', 'America/Toronto', 'Pacific/Auckland'])(
    'counts 2025-01-01 in January 2025 in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const expenses = [buildExpense({ date: '2025-01-01', amountCents: 2307 })];

      expect(summarizeYearToDate(expenses, '2025-01-01').monthlyTotalsCents[0]).toBe(2307);
    },
  );
});

describe('computeCostBasis', () => {
  const expenses = [
    buildExpense({ category: 'capital_improvement', amountCents: 1_000_000, date: '2019-05-01' }),
    buildExpense({ category: 'capital_improvement', amountCents: 500_000, date: '2025-05-01' }),
    buildExpense({ category: 'repair', amountCents: 20_000 }),
  ];

  it('adds the capital improvements of every year to the purchase price', () => {
    expect(computeCostBasis({ purchasePriceCents: 30_000_000 }, expenses).totalCents).toBe(
      31_500_000,
    );
  });

  it('has no total without a purchase price', () => {
    expect(computeCostBasis({ purchasePriceCents: null }, expenses).totalCents).toBeNull();
  });

  it('accepts a purchase price of 0', () => {
    expect(computeCostBasis({ purchasePriceCents: 0 }, expenses).totalCents).toBe(1_500_000);
  });
});

describe('indexLatestExpenseByVendor', () => {
  it('finds the latest expense whatever the case and accents', () => {
    const index = indexLatestExpenseByVendor([
      buildExpense({ vendor: 'Hydro-Québec', date: '2025-01-01', category: 'other' }),
      buildExpense({ vendor: 'HYDRO-QUÉBEC', date: '2025-02-01', category: 'utility' }),
    ]);

    expect(index.get(getVendorKey('hydro-quebec ')).category).toBe('utility');
  });

  it('omits expenses with no vendor', () => {
    expect(indexLatestExpenseByVendor([buildExpense({ vendor: '' })]).size).toBe(0);
  });
});
