import { useEffect, useRef, useState } from 'react';

import { useServices } from './contexts';
import { describeError, isExpectedError } from '../../utils/errorMessages';

interface TaskProgress {
  title: string;
  message: string;
  /** From 0 to 1. Absent when the total is unknown. */
  fraction?: number;
}

export interface TaskContext {
  /** Aborts when the user cancels or the screen unmounts. */
  signal: AbortSignal;
  setProgress: (progress: TaskProgress | null) => void;
}

export interface CancelableTask {
  /** Does nothing while a task is running, so a double tap runs it once. */
  startTask: (runTask: (context: TaskContext) => Promise<void>) => void;
  cancelTask: () => void;
  progress: TaskProgress | null;
  /** Why the last task failed, in the user's words. */
  errorMessage: string | null;
  clearError: () => void;
}

/** Tracks long work that shows its progress and can be canceled. */
export function useCancelableTask(): CancelableTask {
  const { reportError } = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function trackTask(runTask: (context: TaskContext) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(null);
    try {
      await runTask({ signal, setProgress });
    } catch (error) {
      if (!isExpectedError(error)) reportError(error);
      if (!signal.aborted) setErrorMessage(describeError(error));
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return {
    startTask: (runTask) => void trackTask(runTask),
    cancelTask: () => controllerRef.current?.abort(),
    progress,
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}
