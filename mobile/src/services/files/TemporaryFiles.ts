import { toFileBaseName } from '@gable/domain';

import { getTemporaryDirectory } from './filePaths';
import { appendToTail, isFileTrailer } from './fileTrailer';
import type { TaskGroup } from './TaskGroup';
import { writeFileAtomically } from './writeFile';
import type { ApiClient } from '../api/ApiClient';
import { type ApiRequest, NetworkError } from '../api/apiTransport';
import type { CoreServices } from '../appServices';
import type { FilePath, FileWriter, LocalFile } from '../device/fileStore';

export interface DownloadProgress {
  receivedByteCount: number;
  /** Null when the server streams the file without a length. */
  totalByteCount: number | null;
}

/** `fileName` may hold the user's text, such as the title of a document. */
function sanitizeFileName(fileName: string): string {
  const extension = /\.\w{1,5}$/.exec(fileName)?.[0] ?? '';
  return toFileBaseName(fileName.slice(0, fileName.length - extension.length)) + extension;
}

/**
 * Files made for the share sheet. The receiving app may read one after the sheet has closed, so
 * they stay until the next launch or sign-out.
 */
export class TemporaryFiles {
  private readonly directory: FilePath;

  constructor(
    private readonly services: CoreServices,
    private readonly api: ApiClient,
    private readonly tasks: TaskGroup,
    userId: string,
  ) {
    this.directory = getTemporaryDirectory(userId);
  }

  /** Encodes `text` as UTF-8. */
  writeText(fileName: string, text: string): Promise<LocalFile> {
    return this.tasks.runTask(() =>
      writeFileAtomically(this.services.fileStore, this.createPath(fileName), (writeChunk) =>
        writeChunk(new TextEncoder().encode(text)),
      ),
    );
  }

  copyFile(fileName: string, sourceUri: string): Promise<LocalFile> {
    return this.tasks.runTask(() =>
      this.services.fileStore.copyFile(sourceUri, this.createPath(fileName)),
    );
  }

  /** Streams a PDF or ZIP to a file. Aborting `request.signal` cancels, and leaves no file. */
  downloadFile(
    fileName: string,
    request: ApiRequest,
    onProgress?: (progress: DownloadProgress) => void,
  ): Promise<LocalFile> {
    return this.tasks.runTask(
      (signal) =>
        writeFileAtomically(this.services.fileStore, this.createPath(fileName), (writeChunk) =>
          this.streamBody({ ...request, signal }, writeChunk, onProgress),
        ),
      request.signal,
    );
  }

  removeFiles(): Promise<void> {
    return this.services.fileStore.deleteDirectory(this.directory);
  }

  private async streamBody(
    request: ApiRequest,
    writeChunk: FileWriter['writeChunk'],
    onProgress?: (progress: DownloadProgress) => void,
  ): Promise<void> {
    const body = { byteCount: 0, tail: '', hasLength: false };
    await this.api.sendRequest({
      ...request,
      onChunk: (chunk, totalByteCount) => {
        writeChunk(chunk);
        body.byteCount += chunk.byteLength;
        body.tail = appendToTail(body.tail, chunk);
        body.hasLength = totalByteCount !== null;
        onProgress?.({ receivedByteCount: body.byteCount, totalByteCount });
      },
    });
    // The transport detects a silently dropped connection only when the body has a length.
    if (!body.hasLength && !isFileTrailer(body.tail)) {
      throw new NetworkError(request, 'unreachable');
    }
  }

  private createPath(fileName: string): FilePath {
    return `${this.directory}/${this.services.createId()}/${sanitizeFileName(fileName)}`;
  }
}
