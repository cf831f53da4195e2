import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findSnippet, splitAtMatches } from './highlights';
import { parseSearchTerms } from './matcher';

function bracketMatches(text, query) {
  return splitAtMatches(text, parseSearchTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('splitAtMatches', () => {
  it.each([
    ["Échangeur d'air", 'echangeur', "[Échangeur] d'air"],
    ["Échangeur d'air", 'd’air', "Échangeur [d'air]"],
    ['Cafe\u0301 filter', 'cafe', '[Cafe\u0301] filter'],
    ['Main-d’œuvre 16×25', '16x25', 'Main-d’œuvre [16×25]'],
    ['Air filter, air duct', 'duct air', '[Air] filter, [air] [duct]'],
    ['Furnace', 'furn nace', '[Furnace]'],
    ['Pipe (1/2")', '(1/2', 'Pipe [(1/2]")'],
  ])('splits %s at %s', (text, query, expected) => {
    expect(bracketMatches(text, query)).toBe(expected);
  });

  it('keeps every character of the text', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (suffix) => {
      const text = `Filter ${suffix}`;
      const segments = splitAtMatches(
        text,
        parseSearchTerms(`il ${[...suffix].slice(1, 3).join('')}`),
      );
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('findSnippet', () => {
  it('returns a short text whole', () => {
    expect(findSnippet(['Furnace', 'Filter size: 16x25x1'], ['16x25'])).toBe(
      'Filter size: 16x25x1',
    );
  });

  it('truncates a long text around the match and joins its lines', () => {
    const text = `${'Main-d’œuvre\n'.repeat(5_000)}DÉTECTEUR   24,99`;

    expect(findSnippet([text], ['detecteur'])).toBe('…Main-d’œuvre DÉTECTEUR 24,99');
  });

  it('never splits a surrogate pair', () => {
    const emojis = '🔧'.repeat(60);

    expect(findSnippet([`${emojis}-valve${emojis}`], ['valve']).isWellFormed()).toBe(true);
  });

  it('returns null when no text matches', () => {
    expect(findSnippet(['Furnace'], ['boiler'])).toBeNull();
  });
});
