import { expect, it } from 'vitest';

import { splitTextByLinks } from './textLinks';

it.each([
  ['https://example.com/a?b=1#c', ['https://example.com/a?b=1#c']],
  ['See https://example.com/manual.', ['https://example.com/manual']],
  [
    'Manual (http://example.com/a), www.example.org',
    ['http://example.com/a', 'https://www.example.org'],
  ],
  ['https://example.com/Filter_(air)', ['https://example.com/Filter_(air)']],
  ['HTTPS://EXAMPLE.COM/A', ['https://EXAMPLE.COM/A']],
  ['javascript:alert(1) file:///notes.txt tel:5550100 https://', []],
])('finds the links of %s', (text, expectedUrls) => {
  expect(splitTextByLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('keeps every character of the text', () => {
  const text = 'Order at https://example.com/a,\nor (www.example.org).';

  expect(
    splitTextByLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
