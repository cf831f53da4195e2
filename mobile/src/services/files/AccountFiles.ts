import { getCacheDirectory, getUploadDirectory } from './filePaths';
import { PageCache } from './PageCache';
import { PageCachePruner } from './PageCachePruner';
import { TaskGroup } from './TaskGroup';
import { TemporaryFiles } from './TemporaryFiles';
import type { ApiClient } from '../api/ApiClient';
import type { CoreServices } from '../appServices';
import type { Replica } from '../sync/Replica';
import type { SyncLoop } from '../sync/SyncLoop';
import { PageEditor } from '../uploads/PageEditor';
import { Uploader } from '../uploads/Uploader';
import { UploadLoop } from '../uploads/UploadLoop';
import { UploadQueue } from '../uploads/UploadQueue';

/** An account's queued, cached and temporary files, and the background work on them. */
export class AccountFiles {
  readonly pageEditor: PageEditor;
  readonly pageCache: PageCache;
  readonly temporaryFiles: TemporaryFiles;
  readonly uploadQueue: UploadQueue;
  private readonly tasks = new TaskGroup();
  private readonly uploadLoop: UploadLoop;
  private readonly pruner: PageCachePruner;
  private readonly userId: string;
  private unsubscribeStore: (() => void) | undefined;

  constructor(
    private readonly services: CoreServices,
    api: ApiClient,
    private readonly replica: Replica,
    syncLoop: SyncLoop,
  ) {
    const { store } = replica;
    const queue = new UploadQueue(services, store);
    this.userId = store.getState().profile.id;
    this.uploadQueue = queue;
    this.pageEditor = new PageEditor(services, store, queue, this.tasks);
    this.pageCache = new PageCache(services.fileStore, api, this.tasks, this.userId);
    this.temporaryFiles = new TemporaryFiles(services, api, this.tasks, this.userId);
    this.pruner = new PageCachePruner(services.fileStore, replica);
    const uploader = new Uploader(services, api, replica, queue, this.pageCache);
    this.uploadLoop = new UploadLoop(store, queue, uploader, syncLoop, services.reportError);
  }

  async loadUploads(): Promise<void> {
    await this.uploadQueue.loadFromStorage();
    this.startTask(() => this.temporaryFiles.removeFiles());
  }

  /** Call once the replica has loaded every home. */
  startBackgroundWork(): void {
    const { uploadQueue } = this;
    this.startTask(() => uploadQueue.mutex.runExclusive(() => uploadQueue.deleteUnqueuedFiles()));
    this.startTask((signal) => this.uploadLoop.runLoop(signal));
    this.unsubscribeStore = this.replica.store.subscribe((state, previousState) => {
      if (state.homes !== previousState.homes || state.uploads !== previousState.uploads) {
        this.startTask(() => this.pruner.pruneCache());
      }
    });
  }

  /** Resolves when nothing writes a file any more. */
  stopBackgroundWork(): Promise<void> {
    this.unsubscribeStore?.();
    return this.tasks.closeGroup();
  }

  removeCachedFiles(): Promise<void> {
    return this.services.fileStore.deleteDirectory(getCacheDirectory(this.userId));
  }

  async removeAllFiles(): Promise<void> {
    await this.removeCachedFiles();
    await this.services.fileStore.deleteDirectory(getUploadDirectory(this.userId));
  }

  private startTask(task: (signal: AbortSignal) => Promise<void>): void {
    this.tasks.runTask(task).catch(this.services.reportError);
  }
}
