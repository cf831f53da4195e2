import { describe, expect, it } from 'vitest';

import { suggestVendor } from './suggestVendor';
import { buildOcrRows } from '../ocr/ocrRows';

function suggestFromText(text) {
  return suggestVendor(buildOcrRows([{ text }]));
}

describe('suggestVendor', () => {
  it.each([
    ['on the first line', 'Larch Hardware\nTools for every job\n12 Elm St'],
    ['in a greeting', 'Welcome to Larch Hardware!\n12 Elm St'],
    ['in a French greeting', 'Bienvenue chez\nLarch Hardware'],
    ['below a title', '*** CUSTOMER COPY ***\nSALES RECEIPT\nLarch Hardware'],
    ['below the kind of order', 'Self Checkout\nPREPAID RECEIPT\nLarch Hardware'],
    ['below a promotion', 'Spring Rebate\nLarch Hardware'],
    ['beside a title', 'Larch Hardware INVOICE'],
    ['before a store number', '** Larch Hardware Store #0412 **'],
    ['before a branch name', 'Larch Hardware (Downtown)'],
    ['before an address', 'Larch Hardware, 12 Elm St'],
    ['before a phone number', 'Larch Hardware (503) 555-0142'],
    [
      'below a survey',
      'Tell us how we did\nFree Tape Measure\nSurvey code 4471\nLarch Hardware\n12 Elm St',
    ],
    ['below a slogan, by its website', 'Tools for every job\nLarch Hardware\nlarchhardware.com'],
    ['below a slogan, by its words', 'Where the job gets done\nLarch Hardware\n12 Elm St'],
    ['below a slogan, by its punctuation', 'Build more. Spend less.\nLarch Hardware\n12 Elm St'],
    ['in a two-row logo', 'Larch\nHardware\nTOTAL 4.00\nwww.larchhardware.com'],
    [
      'in the closing greeting',
      '12 Elm St\nGARDEN\nHose 24.00\nThanks for shopping at Larch Hardware',
    ],
    ['above an address in the footer', 'Order 17\nTOTAL 4.00\nLarch Hardware\n12 Elm St'],
    ['above the customer', 'INVOICE\nLarch Hardware\nBill to\nDana Reyes\ndana@danareyes.com'],
  ])('finds the name %s', (_, text) => {
    expect(suggestFromText(text).value).toBe('Larch Hardware');
  });

  it.each([
    'B&R',
    '9-Twelve',
    'Gagnon, Côté et Fils inc.',
    'Elm Street Cafe',
    'Larch Bros. Hardware',
    'Where Pigs Fly',
    'Your Corner Grocer',
  ])('keeps %s intact', (name) => {
    expect(suggestFromText(`${name}\n12 Elm St`).value).toBe(name);
  });

  it('joins two stacked words in capitals', () => {
    expect(suggestFromText('LARCH\nTOOLS\n12 Elm St').value).toBe('LARCH TOOLS');
  });

  it('keeps the first line as a candidate', () => {
    expect(suggestFromText('THANK YOU\nLarch Hardware').candidates).toEqual([
      'Larch Hardware',
      'THANK YOU',
    ]);
  });
});
