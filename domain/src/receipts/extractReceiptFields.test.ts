import { describe, expect, it } from 'vitest';

import { extractReceiptFields } from './extractReceiptFields';

function buildLine(text, left, top) {
  return { text, frame: { left, top, width: 200, height: 20 } };
}

describe('extractReceiptFields', () => {
  it('reads the amount and date of "Total $84.50 03/02/2025"', () => {
    const fields = extractReceiptFields([{ text: 'Total $84.50 03/02/2025' }], {
      countryCode: 'US',
    });

    expect(fields).toMatchObject({ amountCents: 8450, date: '2025-03-02', vendor: null });
  });

  it('suggests nothing when there is no text', () => {
    expect(extractReceiptFields([], { countryCode: 'US' })).toEqual({
      date: null,
      amountCents: null,
      vendor: null,
      candidates: { dates: [], amountsCents: [], vendors: [] },
    });
  });

  it('reads a two-column invoice from its frames', () => {
    const lines = [
      buildLine('Invoice: 1042', 600, 0),
      buildLine('Invoice date', 600, 60),
      buildLine('03/02/2025', 600, 90),
      buildLine('$1,418.75', 600, 200),
      buildLine('$5,000.00', 600, 230),
      buildLine('Larch Plumbing', 0, 0),
      buildLine('Due date', 0, 60),
      buildLine('04/01/2025', 0, 90),
      buildLine('Amount due', 0, 200),
      buildLine('Insured for', 0, 230),
    ];

    expect(extractReceiptFields(lines, { countryCode: 'US' })).toMatchObject({
      amountCents: 141875,
      date: '2025-03-02',
      vendor: 'Larch Plumbing',
    });
  });
});
