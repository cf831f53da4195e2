import { beforeEach, expect, it, jest } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';

import { RuntimeContext } from './contexts';
import { usePendingAction } from './usePendingAction';

const PENDING_DELAY_MS = 150;
let action, result;

function RuntimeProvider({ children }) {
  return <RuntimeContext value={{ services: {} }}>{children}</RuntimeContext>;
}

beforeEach(() => {
  jest.useFakeTimers();
  action = jest.fn(() => new Promise(() => {}));
  ({ result } = renderHook(() => usePendingAction(action, PENDING_DELAY_MS), {
    wrapper: RuntimeProvider,
  }));
  act(() => result.current.startAction());
});

it.each([
  [149, false],
  [150, true],
])('after %i ms, isPending is %s', (elapsedMs, expectedIsPending) => {
  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current.isPending).toBe(expectedIsPending);
});

it('ignores a second start before pendingDelayMs', () => {
  act(() => result.current.startAction());

  expect(action).toHaveBeenCalledTimes(1);
});
