/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class Mutex {
  private lastTask: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    // The previous task's caller receives its error; this task runs either way.
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}

/** Resolves when `signal` aborts or, if given, after `timeoutMs`. */
export function waitForAbort(signal: AbortSignal, timeoutMs?: number): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = timeoutMs === undefined ? undefined : setTimeout(finishWaiting, timeoutMs);
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

const BASE_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
export function computeRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}
