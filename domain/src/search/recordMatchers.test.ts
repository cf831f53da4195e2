import { buildItem } from '@gable/dev/testing/builders';
import { describe, expect, it } from 'vitest';

import { parseSearchTerms } from './matcher';
import { itemMatcher } from './recordMatchers';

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
