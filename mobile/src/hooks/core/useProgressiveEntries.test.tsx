import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';

import { useProgressiveEntries } from './useProgressiveEntries';

const ENTRIES = Array.from({ length: 100 }, (_, index) => index);

function advanceFrames(frameCount) {
  for (let index = 0; index < frameCount; index += 1) act(() => jest.advanceTimersByTime(17));
}

beforeEach(() => {
  jest.useFakeTimers();
});

it.each([
  [0, 4],
  [1, 8],
  [2, 100],
])('after %i frames, returns the first %i entries', (frameCount, expectedCount) => {
  const { result } = renderHook(useProgressiveEntries, { initialProps: ENTRIES });

  advanceFrames(frameCount);

  expect(result.current).toEqual(ENTRIES.slice(0, expectedCount));
});

it.each([4, 100])('returns every entry after an insertion into %i', (entryCount) => {
  const entries = ENTRIES.slice(0, entryCount);
  const { result, rerender } = renderHook(useProgressiveEntries, { initialProps: entries });
  advanceFrames(2);

  rerender([-1, ...entries]);

  expect(result.current).toEqual([-1, ...entries]);
});

it('restarts at one batch after the entries were empty', () => {
  const { result, rerender } = renderHook(useProgressiveEntries, { initialProps: ENTRIES });
  advanceFrames(2);
  rerender([]);

  rerender(ENTRIES);

  expect(result.current).toHaveLength(4);
});
