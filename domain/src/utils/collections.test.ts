import { describe, expect, it } from 'vitest';

import { memoizeByIdentity, splitBySize } from './collections';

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

describe('splitBySize', () => {
  it('fills a chunk up to maxSize', () => {
    expect(splitBySize([4, 6, 1], (size) => size, { maxSize: 10 })).toEqual([[4, 6], [1]]);
  });

  it('fills a chunk up to maxCount', () => {
    expect(splitBySize([1, 2, 3], (size) => size, { maxSize: 10, maxCount: 2 })).toEqual([
      [1, 2],
      [3],
    ]);
  });

  it('gives an oversized value its own chunk', () => {
    expect(splitBySize([1, 11, 2], (size) => size, { maxSize: 10 })).toEqual([[1], [11], [2]]);
  });
});
