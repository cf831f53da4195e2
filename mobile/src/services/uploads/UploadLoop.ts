import type { Uploader } from './Uploader';
import type { UploadQueue } from './UploadQueue';
import { isUnsent, type Upload } from './uploads';
import type { AccountState, AccountStore } from '../../stores/accountStore';
import { waitForState } from '../../stores/waitForState';
import { computeRetryDelayMs } from '../../utils/async';
import { ApiError } from '../api/ApiClient';
import { NetworkError } from '../api/apiTransport';
import type { SyncLoop } from '../sync/SyncLoop';

/** Decides when to upload: while online, in order within a document, with backoff after a failure. */
export class UploadLoop {
  /** The documents that wait for the backoff delay. Other documents' uploads go on. */
  private readonly delayedDocumentIds = new Set<string>();

  constructor(
    private readonly store: AccountStore,
    private readonly queue: UploadQueue,
    private readonly uploader: Uploader,
    private readonly syncLoop: SyncLoop,
    private readonly reportError: (error: unknown) => void,
  ) {}

  /** Resolves after `signal` aborts. */
  async runLoop(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      this.delayedDocumentIds.clear();
      await this.sendUploads(signal);
      await this.removeFinishedUploads(signal).catch(this.reportError);

      const needsRetry = this.delayedDocumentIds.size > 0 || this.listFinishedUploads().length > 0;
      failureCount = needsRetry ? failureCount + 1 : 0;
      await this.waitForWork(signal, needsRetry ? computeRetryDelayMs(failureCount) : undefined);
    }
  }

  private findNextUpload(): Upload | undefined {
    if (this.store.getState().connectionStatus === 'offline') return undefined;
    return this.queue
      .listUploads()
      .find(
        (upload) =>
          isUnsent(upload) &&
          !this.delayedDocumentIds.has(upload.documentId) &&
          this.uploader.isReady(upload),
      );
  }

  private async sendUploads(signal: AbortSignal): Promise<void> {
    let upload = this.findNextUpload();
    while (upload && !signal.aborted) {
      try {
        await this.uploader.processUpload(upload, signal);
      } catch (error) {
        if (!(error instanceof NetworkError || error instanceof ApiError)) this.reportError(error);
        this.delayedDocumentIds.add(upload.documentId);
      }
      upload = this.findNextUpload();
    }
  }

  /** A document's uploads stay until its last one is sent, so that its progress counts them all. */
  private listFinishedUploads(): Upload[] {
    const uploads = this.queue.listUploads();
    const unsentDocumentIds = new Set(uploads.filter(isUnsent).map((upload) => upload.documentId));
    return uploads.filter(
      (upload) => upload.status === 'uploaded' && !unsentDocumentIds.has(upload.documentId),
    );
  }

  /** An upload stays applied until a pull has brought its result, so a page never flickers away. */
  private async removeFinishedUploads(signal: AbortSignal): Promise<void> {
    const uploads = this.listFinishedUploads();
    if (uploads.length === 0) return;
    await this.syncLoop.refreshAll();
    if (signal.aborted || this.store.getState().connectionStatus !== 'online') return;
    await this.queue.mutex.runExclusive(() => this.queue.removeUploads(uploads));
  }

  /** Resolves when an upload is ready, when the connection returns, or after `timeoutMs`. */
  private async waitForWork(signal: AbortSignal, timeoutMs?: number): Promise<void> {
    if (this.findNextUpload()) return;
    const hasWork = (state: AccountState, previousState: AccountState): boolean => {
      const isReconnected =
        state.connectionStatus === 'online' && previousState.connectionStatus !== 'online';
      return isReconnected || this.findNextUpload() !== undefined;
    };
    await waitForState(this.store, hasWork, { signal, timeoutMs });
  }
}
