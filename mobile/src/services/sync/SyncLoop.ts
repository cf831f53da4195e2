import type { Replica } from './Replica';
import type { Synchronizer } from './Synchronizer';
import { computeRetryDelayMs, waitForAbort } from '../../utils/async';
import { ApiError, hasErrorCode } from '../api/ApiClient';
import { NetworkError } from '../api/apiTransport';

/** Decides when to sync: on request, when the open home changes, and with backoff after a failure. */
export class SyncLoop {
  private readonly stopController = new AbortController();
  /** Aborted to end the current long poll or backoff delay. */
  private wakeController = new AbortController();
  private runningLoop: Promise<void> = Promise.resolve();
  private readonly refreshCallbacks: (() => void)[] = [];
  private isForeground = true;

  constructor(
    private readonly synchronizer: Synchronizer,
    private readonly replica: Replica,
    private readonly reportError: (error: unknown) => void,
  ) {}

  startLoop(): void {
    this.runningLoop = this.runLoop();
  }

  /** Resolves when no request or storage write of the loop is in progress. */
  async stopLoop(): Promise<void> {
    this.stopController.abort();
    this.wakeController.abort();
    await this.runningLoop;
    for (const callback of this.refreshCallbacks.splice(0)) callback();
  }

  /** Sends the queue now, and restarts the long poll on the open home. */
  requestSync(): void {
    this.wakeController.abort();
  }

  /** Pulls every home. Resolves after the attempt, whose outcome is the connection status. */
  refreshAll(): Promise<void> {
    if (this.stopController.signal.aborted) return Promise.resolve();
    this.synchronizer.markAllStale();
    this.requestSync();
    return new Promise((resolve) => this.refreshCallbacks.push(resolve));
  }

  /** In the background the queue is still sent, but nothing long-polls. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (isForeground) this.synchronizer.markAllStale();
    this.requestSync();
  }

  private async runLoop(): Promise<void> {
    let failureCount = 0;
    while (!this.stopController.signal.aborted) {
      this.wakeController = new AbortController();
      const wakeSignal = this.wakeController.signal;
      try {
        await this.syncHomes();
        await this.waitForChange(wakeSignal);
        failureCount = 0;
      } catch (error) {
        if (!(error instanceof NetworkError || error instanceof ApiError)) this.reportError(error);
        // After a 404, only the list of homes can confirm that access is lost.
        this.synchronizer.markAllStale();
        failureCount += 1;
        await waitForAbort(wakeSignal, computeRetryDelayMs(failureCount));
      }
    }
  }

  private async syncHomes(): Promise<void> {
    const { store } = this.replica;
    const callbacks = this.refreshCallbacks.splice(0);
    try {
      await this.synchronizer.syncHomes(this.stopController.signal);
      store.setState({ connectionStatus: 'online' });
    } catch (error) {
      if (error instanceof NetworkError) store.setState({ connectionStatus: 'offline' });
      else if (!hasErrorCode(error, 'not_found')) store.setState({ connectionStatus: 'failing' });
      throw error;
    } finally {
      for (const callback of callbacks) callback();
    }
  }

  private async waitForChange(wakeSignal: AbortSignal): Promise<void> {
    const { openHomeId } = this.replica.store.getState();
    // Only the open home long-polls, because Android allows five requests per host.
    if (!this.isForeground || openHomeId === null || !this.replica.isKnownToServer(openHomeId)) {
      return waitForAbort(wakeSignal);
    }
    try {
      await this.synchronizer.pollHome(openHomeId, wakeSignal);
    } catch (error) {
      const isWakeUp = error instanceof NetworkError && error.reason === 'aborted';
      if (!isWakeUp) throw error;
    }
  }
}
