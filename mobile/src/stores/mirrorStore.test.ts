import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { mirrorStore } from './mirrorStore';

function startMirroring(debounceMs?: number) {
  const source = createStore(() => ({ count: 1 }));
  const target = createStore(() => ({ count: 0 }));
  return { source, target, stopMirroring: mirrorStore(source, target, debounceMs) };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('copies the current state without the debounce delay', () => {
  const { target } = startMirroring(100);

  expect(target.getState().count).toBe(1);
});

it('copies a change synchronously without debounceMs', () => {
  const { source, target } = startMirroring();

  source.setState({ count: 2 });

  expect(target.getState().count).toBe(2);
});

it('copies only the last of consecutive changes with debounceMs', () => {
  const { source, target } = startMirroring(100);
  const copiedCounts = [];
  target.subscribe(({ count }) => copiedCounts.push(count));

  source.setState({ count: 2 });
  vi.advanceTimersByTime(99);
  source.setState({ count: 3 });
  vi.advanceTimersByTime(99);
  source.setState({ count: 4 });
  vi.advanceTimersByTime(100);

  expect(copiedCounts).toEqual([4]);
});

it('cancels a scheduled copy when it stops', () => {
  const { source, target, stopMirroring } = startMirroring(100);
  source.setState({ count: 2 });

  stopMirroring();
  vi.runAllTimers();

  expect(target.getState().count).toBe(1);
});
