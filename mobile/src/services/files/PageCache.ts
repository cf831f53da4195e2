import { Semaphore } from '@gable/domain';

import { getCachedPath, getUploadPath } from './filePaths';
import type { TaskGroup } from './TaskGroup';
import { getPartialPath, writeFileAtomically } from './writeFile';
import type { ApiClient } from '../api/ApiClient';
import { NetworkError } from '../api/apiTransport';
import { buildDownloadRequest, type DocumentFile } from '../api/documentFilesApi';
import type { FileStore, LocalFile } from '../device/fileStore';

/** Android allows five requests per host, of which sync and uploads take one each. */
const MAX_DOWNLOAD_COUNT = 3;

interface PendingLoad {
  result: Promise<LocalFile>;
  /** One for each caller. A caller without a signal never cancels. */
  callerSignals: (AbortSignal | undefined)[];
}

/** Keeps each page, thumbnail and PDF that was viewed or uploaded, so that it opens offline. */
export class PageCache {
  private readonly downloadSemaphore = new Semaphore(MAX_DOWNLOAD_COUNT);
  private readonly pendingLoadByPath = new Map<string, PendingLoad>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly api: ApiClient,
    private readonly tasks: TaskGroup,
    private readonly userId: string,
  ) {}

  /**
   * Downloads the file unless the phone has it. A download is skipped when all of its callers have
   * aborted before its turn, as the tiles that were scrolled past do.
   */
  loadFile(file: DocumentFile, callerSignal?: AbortSignal): Promise<LocalFile> {
    const path = getCachedPath(this.userId, file);
    const pendingLoad = this.pendingLoadByPath.get(path);
    if (pendingLoad) {
      pendingLoad.callerSignals.push(callerSignal);
      return pendingLoad.result;
    }

    const callerSignals = [callerSignal];
    const isCancelled = (): boolean => callerSignals.every((signal) => signal?.aborted);
    const result = this.tasks
      .runTask(
        async (signal) =>
          (await this.findLocalFile(file)) ?? this.downloadFile(file, signal, isCancelled),
      )
      .finally(() => this.pendingLoadByPath.delete(path));
    this.pendingLoadByPath.set(path, { result, callerSignals });
    return result;
  }

  private async findLocalFile(file: DocumentFile): Promise<LocalFile | null> {
    const { fileStore, userId } = this;
    const cachedFile = await fileStore.findFile(getCachedPath(userId, file));
    if (cachedFile) return cachedFile;

    if (file.variant === 'thumbnail') {
      // A page that is on the phone serves as its own thumbnail.
      const page: DocumentFile = { ...file, variant: 'page' };
      const queuedPage = await fileStore.findFile(getUploadPath(userId, page));
      return queuedPage ? this.loadFile(page) : fileStore.findFile(getCachedPath(userId, page));
    }
    // Screens get a copy, whose URI stays valid when the upload finishes.
    const queuedFile = await fileStore.findFile(getUploadPath(userId, file));
    if (!queuedFile) return null;
    const partialPath = getPartialPath(getCachedPath(userId, file));
    await fileStore.copyFile(queuedFile.uri, partialPath);
    return fileStore.moveFile(partialPath, getCachedPath(userId, file));
  }

  private downloadFile(
    file: DocumentFile,
    signal: AbortSignal,
    isCancelled: () => boolean,
  ): Promise<LocalFile> {
    const request = buildDownloadRequest(file);
    return this.downloadSemaphore.runTask(() => {
      if (isCancelled()) throw new NetworkError(request, 'aborted');
      return writeFileAtomically(this.fileStore, getCachedPath(this.userId, file), (onChunk) =>
        this.api.sendRequest({ ...request, signal, onChunk }),
      );
    });
  }
}
