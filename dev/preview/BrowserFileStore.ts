import type { FilePath } from '@gable/mobile/src/services/device/fileStore';
import * as indexedDb from 'idb-keyval';

import { BlobFileStore } from '../stand-ins/BlobFileStore';

/** The phone's files in IndexedDB. As on a phone, a URI stops working when its file is gone. */
export class BrowserFileStore extends BlobFileStore {
  private readonly blobs = indexedDb.createStore('files', 'blobs');
  private readonly objectUrlByPath = new Map<string, string>();

  listPaths(): Promise<string[]> {
    return indexedDb.keys<string>(this.blobs);
  }

  async deleteFile(path: string): Promise<void> {
    await indexedDb.del(path, this.blobs);
    this.revokeUri(path);
  }

  async readUri(uri: string): Promise<Blob> {
    return (await fetch(uri)).blob();
  }

  protected readBlob(path: FilePath): Promise<Blob | undefined> {
    return indexedDb.get<Blob>(path, this.blobs);
  }

  protected async writeBlob(path: FilePath, blob: Blob): Promise<void> {
    await indexedDb.set(path, blob, this.blobs);
    this.revokeUri(path);
  }

  protected createUri(path: FilePath, blob: Blob): string {
    const objectUrl = this.objectUrlByPath.get(path) ?? URL.createObjectURL(blob);
    this.objectUrlByPath.set(path, objectUrl);
    return objectUrl;
  }

  private revokeUri(path: string): void {
    const objectUrl = this.objectUrlByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    this.objectUrlByPath.delete(path);
  }
}
