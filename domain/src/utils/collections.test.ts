import { describe, expect, it } from 'vitest';

import { memoizeByIdentity } from './collections';

describe('memoizeByIdentity', () => {
  const listKeys = memoizeByIdentity(Object.keys);

  it('returns the cached result for the same object', () => {
    const item = { name: 'Furnace' };

    expect(listKeys(item)).toBe(listKeys(item));
  });

  it('computes a new result for a copy of the object', () => {
    const item = { name: 'Furnace' };

    expect(listKeys({ ...item })).not.toBe(listKeys(item));
  });
});
