/** Runs at most `maxTaskCount` asynchronous tasks at a time, in the order of the calls. */
export class Semaphore {
  private runningTaskCount = 0;
  private readonly waitingTasks: (() => void)[] = [];

  constructor(private readonly maxTaskCount: number) {}

  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.runningTaskCount < this.maxTaskCount) this.runningTaskCount += 1;
    else await new Promise<void>((resolve) => this.waitingTasks.push(resolve));
    try {
      return await task();
    } finally {
      const startNextTask = this.waitingTasks.shift();
      if (startNextTask) startNextTask();
      else this.runningTaskCount -= 1;
    }
  }
}
