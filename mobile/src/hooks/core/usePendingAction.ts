import { useRef, useState } from 'react';

import { useServices } from './contexts';
import { NetworkError } from '../../services/api/apiTransport';
import { describeError, isExpectedError } from '../../utils/errorMessages';

export interface PendingAction {
  /** Does nothing while the action is pending, so a double tap runs it once. */
  startAction: () => void;
  isPending: boolean;
  /** Why the last run failed, in the user's words. */
  errorMessage: string | null;
  /** The last run got no response, so running it again unchanged may succeed. */
  canRetry: boolean;
}

/**
 * Tracks an action whose progress and failure the screen shows: a save, or a request. With
 * `pendingDelayMs`, an action that ends sooner is never shown as pending.
 */
export function usePendingAction(
  action: () => Promise<unknown>,
  pendingDelayMs?: number,
): PendingAction {
  const { reportError } = useServices();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    let pendingTimer: ReturnType<typeof setTimeout> | undefined;
    if (pendingDelayMs === undefined) setIsPending(true);
    else pendingTimer = setTimeout(() => setIsPending(true), pendingDelayMs);
    setFailure(null);
    try {
      await action();
    } catch (error) {
      if (!isExpectedError(error)) reportError(error);
      setFailure({ error });
    }
    clearTimeout(pendingTimer);
    isRunningRef.current = false;
    setIsPending(false);
  }

  return {
    startAction: () => void runAction(),
    isPending,
    errorMessage: failure && describeError(failure.error),
    canRetry: failure?.error instanceof NetworkError,
  };
}
