import { expect, it } from 'vitest';

import { joinPageTexts, splitPageTexts } from './documents';

it.each([[['a\nb', 'c']], [['', 'a', '', 'b', '']], [['', '']]])(
  'recovers the page texts %j',
  (pageTexts) => {
    expect(splitPageTexts(joinPageTexts(pageTexts), pageTexts.length)).toEqual(pageTexts);
  },
);

it('gives pages with no text an empty ocrText', () => {
  expect(joinPageTexts(['', ''])).toBe('');
});

it('does not split at a paragraph break', () => {
  expect(splitPageTexts('a\n\nb', 2)).toBeNull();
});
