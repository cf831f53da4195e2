import { buildContractor, buildItem } from '@gable/dev/testing/builders';
import { describe, expect, it } from 'vitest';

import { parseSearchTerms } from './matcher';
import { contractorMatcher, itemMatcher } from './recordMatchers';

describe('itemMatcher', () => {
  const item = buildItem({ name: "Échangeur d'air", specs: { filter_size: '16x25x1' } });

  it.each(['echangeur', 'd’air', '16x25', '16×25', 'AIR filter size'])(
    'matches the query %s',
    (query) => {
      expect(itemMatcher.isMatch(item, parseSearchTerms(query))).toBe(true);
    },
  );

  it('requires every term', () => {
    expect(itemMatcher.isMatch(item, parseSearchTerms('air furnace'))).toBe(false);
  });
});

describe('contractorMatcher', () => {
  it.each([
    ['Søren', 'soren'],
    ['Łukasz', 'lukasz'],
    ['Đặng', 'dang'],
    ['Weiß', 'WEISS'],
  ])('matches the name %s with the query %s', (name, query) => {
    expect(contractorMatcher.isMatch(buildContractor({ name }), parseSearchTerms(query))).toBe(
      true,
    );
  });

  it('matches a phone number that is typed without punctuation', () => {
    const contractor = buildContractor({ phone: '(608) 555-0142' });

    expect(contractorMatcher.isMatch(contractor, parseSearchTerms('6085550142'))).toBe(true);
  });
});
