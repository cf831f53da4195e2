import type { FilePath } from '@gable/mobile/src/services/device/fileStore';
import { StorageWriteError } from '@gable/mobile/src/services/storage/keyValueStorage';

import { BlobFileStore } from './BlobFileStore';

const URI_PREFIX = 'file:///';

/** The phone's files in memory. */
export class MemoryFileStore extends BlobFileStore {
  /** Refuses writes, and still allows deletions. */
  isFull = false;
  private readonly blobByPath = new Map<string, Blob>();
  private readonly externalBlobByUri = new Map<string, Blob>();

  /** Adds a file outside the store, as a camera or a picker does. Returns its URI. */
  addExternalFile(content: string | Uint8Array): string {
    const uri = `${URI_PREFIX}external/${this.externalBlobByUri.size}`;
    const part = typeof content === 'string' ? content : new Uint8Array(content);
    this.externalBlobByUri.set(uri, new Blob([part]));
    return uri;
  }

  listPaths(): Promise<string[]> {
    return Promise.resolve([...this.blobByPath.keys()]);
  }

  deleteFile(path: string): Promise<void> {
    this.blobByPath.delete(path);
    return Promise.resolve();
  }

  readUri(uri: string): Promise<Blob> {
    const blob =
      this.externalBlobByUri.get(uri) ?? this.blobByPath.get(uri.slice(URI_PREFIX.length));
    return blob ? Promise.resolve(blob) : Promise.reject(new Error(`file ${uri} does not exist`));
  }

  protected readBlob(path: FilePath): Promise<Blob | undefined> {
    return Promise.resolve(this.blobByPath.get(path));
  }

  protected writeBlob(path: FilePath, blob: Blob): Promise<void> {
    if (this.isFull) return Promise.reject(new StorageWriteError(path, 'storage is full'));
    this.blobByPath.set(path, blob);
    return Promise.resolve();
  }

  protected createUri(path: FilePath): string {
    return URI_PREFIX + path;
  }
}
