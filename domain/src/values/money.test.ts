import { describe, expect, it } from 'vitest';

import { formatAmount, formatPlainAmount, getCurrency, parseAmountCents } from './money';

describe('parseAmountCents', () => {
  it.each([
    ['418,75', 41875],
    ['418.75', 41875],
    ['1 418,75', 141875],
    ['1\u202f418,75\u00a0$', 141875],
    ['$1,418.75', 141875],
    ['1.418,75', 141875],
    ['CA$19.99', 1999],
    ['19.99', 1999],
    ['84.5', 8450],
    ['.5', 50],
    ['0', 0],
    ['300,000', 30000000],
  ])('reads %s as %i cents', (text, expectedCents) => {
    expect(parseAmountCents(text)).toBe(expectedCents);
  });

  it.each(['abc', '', '$', '-5', '1.234', '0,500', '1,23,456', '12 34', '1e5', '1$2'])(
    'returns null for "%s"',
    (text) => {
      expect(parseAmountCents(text)).toBeNull();
    },
  );
});

describe('formatAmount', () => {
  it('groups thousands', () => {
    expect(formatAmount(31_500_000, 'USD')).toBe('$315,000.00');
  });

  it('marks the amounts of a Canadian home', () => {
    expect(formatAmount(2307, getCurrency('CA'))).toBe('CA$23.07');
  });
});

describe('formatPlainAmount', () => {
  it('pads the cents', () => {
    expect(formatPlainAmount(100_005)).toBe('1000.05');
  });
});
