import { DomainError } from '@gable/domain';

/** Tracks asynchronous tasks, so that none of them still writes a file after sign-out. */
export class TaskGroup {
  private readonly controllerByTask = new Map<Promise<unknown>, AbortController>();
  private isClosed = false;

  /** The task's signal aborts with `callerSignal`, and when the group closes. */
  async runTask<Result>(
    startTask: (signal: AbortSignal) => Promise<Result>,
    callerSignal?: AbortSignal,
  ): Promise<Result> {
    if (this.isClosed) throw new DomainError('unauthorized', 'account is signed out');
    const controller = new AbortController();
    const abortTask = (): void => controller.abort();
    if (callerSignal?.aborted) abortTask();
    callerSignal?.addEventListener('abort', abortTask);

    const task = startTask(controller.signal);
    this.controllerByTask.set(task, controller);
    try {
      return await task;
    } finally {
      this.controllerByTask.delete(task);
      callerSignal?.removeEventListener('abort', abortTask);
    }
  }

  /** Aborts the running tasks, waits for them, and refuses later ones. */
  async closeGroup(): Promise<void> {
    this.isClosed = true;
    for (const controller of this.controllerByTask.values()) controller.abort();
    await Promise.allSettled([...this.controllerByTask.keys()]);
  }
}
