import { describe, expect, it } from 'vitest';

import { suggestAmount } from './suggestAmount';
import { buildOcrRows } from '../ocr/ocrRows';

function suggestFromText(text) {
  return suggestAmount(buildOcrRows([{ text }]));
}

describe('suggestAmount', () => {
  it.each([
    ['cash tendered and a prize', 'TOTAL 84.50\nCASH 100.00\nWIN $1,000'],
    ['savings', 'TOTAL 84.50\nTOTAL SAVINGS 120.00'],
    ['the total tendered', 'TOTAL 84.50\nTOTAL TENDERED 100.00\nCHANGE DUE 15.50'],
    ['a gift card balance', 'Total 84.50\nGift Card 50.00\nBAL: 215.50'],
    ['cash back', 'TOTAL 84.50\nCASH BACK 20.00\nDEBIT 104.50\n104.50 TOTAL PURCHASE'],
    ['suggested tips', 'Total $84.50\n20%: (Tip $16.90 Total $101.40)'],
    ['a total before a coupon', 'Total 94.50\nCoupon -10.00\nTotal 84.50\nVISA 84.50'],
    ['one of two payments', 'TOTAL 84.50\nGIFT CARD 50.00\nDEBIT 34.50\nTOTAL PURCHASE 34.50'],
    ['a paid balance', 'Invoice total $84.50\nPayment -$84.50\nBalance due 0.00'],
    ['the balance after a deposit', 'Total 84.50\nDeposit 20.00\nBalance due 64.50'],
    [
      'a product named Total',
      'TOTAL CARE RINSE 6.99\nBTL DEPOSIT 0.10\n**** BALANCE 84.50\nVISA 84.50',
    ],
    ['a discounted product named Total', 'RINSE TOTAL 99.00\nSUBTOTAL 80.00\nTOTAL 84.50'],
    [
      'suggested tips on rows of their own',
      'Total 84.50\nTip 15.00\nTotal 99.50\nTip 17.00\nTotal 101.50',
    ],
    [
      'the total of a savings summary',
      'BALANCE 84.50\nVISA 84.50\nCHANGE 0.00\nMember savings 90.00\nTotal 90.00',
    ],
    ['a balance that equals the deposit', 'Total 84.50\nDeposit 42.25\nBalance due 42.25'],
    ['fuel volume and unit price', 'GALLONS 121.130\nPRICE/GAL $3.999\nFUEL SALE $84.50'],
    ['a phone number and a date', '416.555.0142\n27.11.2025\nRepair 84.50'],
  ])('ignores %s', (_, text) => {
    expect(suggestFromText(text).value).toBe(8450);
  });

  it.each([
    ['a decimal comma', 'TOTAL 84,50 $', 8450],
    ['French thousands', 'Sous-total 1 233,96 $\nMontant dû 1 418,75 $', 141875],
    ['whole dollars', 'Labor $900\nAmount due $1,250', 125000],
    ['a total with its tip', 'Total 50.00\nVISA 50.00\nTip 9.00\nTotal 59.00', 5900],
    ['a total that includes tax', 'Total (tax included) 84.50\nList price 99.00', 8450],
    ['a total beside a tax', 'TAX 6.50 TOTAL 84.50', 8450],
    ['a label above its value', 'TOTAL\n84.50\nCASH\n100.00', 8450],
    ['a column of labels, then of values', 'TAX\nTOTAL\nCASH\n6.50\n84.50\n100.00', 8450],
    ['confused characters', 'Drill 99.00\nT0TAL 84.5O', 8450],
    ['dropped spaces', 'Drill 99.00\nTOTAL84.50\nTOTALSAVINGS94.00', 8450],
    ['an inserted space', 'Total $84 .50', 8450],
    [
      'the payment when the total is misread',
      'Subtotal 78.00\nTax 6.50\nTotal 34.50\nVisa 84.50',
      8450,
    ],
    ['the payment when nothing is due', 'Amount paid 84.50\nBalance due 0.00', 8450],
    ['a repair that is free of charge', 'Labor 120.00\nWarranty -120.00\nTotal 0.00', 0],
    ['cash less change when no total is labelled', 'Nails 3.00\nCash 100.00\nChange 15.50', 8450],
    ['the maximum amount', 'Total 1,000,000.00', 100_000_000],
  ])('reads %s', (_, text, expectedCents) => {
    expect(suggestFromText(text).value).toBe(expectedCents);
  });

  it('suggests nothing above the maximum amount', () => {
    expect(suggestFromText('Total 1,000,000.01')).toEqual({ value: null, candidates: [] });
  });

  it('keeps the largest amount as a candidate', () => {
    expect(suggestFromText('TOTAL 84.50\nCASH 100.00\nWIN $1,000').candidates).toEqual([
      8450, 100000, 10000,
    ]);
  });
});
