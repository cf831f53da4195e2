import { type HomeState, parseFileKey } from '@gable/domain';

import { getPageCacheDirectory } from './filePaths';
import type { FilePath, FileStore } from '../device/fileStore';
import type { Replica } from '../sync/Replica';
import { getUploadedFile } from '../uploads/uploads';

/** What a home's directory was last pruned against. */
interface HomeSnapshot {
  documents: HomeState['records']['documents'];
  queuedKeys: string[];
  keys: Set<string>;
}

/** Deletes the cached files of lost homes, purged documents and removed pages. */
export class PageCachePruner {
  private readonly directory: FilePath;
  private readonly snapshotByHomeId = new Map<string, HomeSnapshot>();

  constructor(
    private readonly fileStore: FileStore,
    private readonly replica: Replica,
  ) {
    this.directory = getPageCacheDirectory(replica.store.getState().profile.id);
  }

  /** Lists a home's files only on the first call and after a key has disappeared. */
  async pruneCache(): Promise<void> {
    for (const homeId of await this.fileStore.listDirectory(this.directory)) {
      const homeDirectory: FilePath = `${this.directory}/${homeId}`;
      if (this.replica.store.getState().homes.has(homeId)) {
        await this.pruneHome(homeId, homeDirectory);
      } else if (this.replica.hasServerHomeList) {
        await this.fileStore.deleteDirectory(homeDirectory);
      }
    }
  }

  private async pruneHome(homeId: string, homeDirectory: FilePath): Promise<void> {
    const previousKeys = this.snapshotByHomeId.get(homeId)?.keys;
    const keys = this.getReferencedKeys(homeId);
    if (!keys || keys === previousKeys) return;
    if (previousKeys && [...previousKeys].every((key) => keys.has(key))) return;

    const names = await this.fileStore.listDirectory(homeDirectory);
    for (const name of names.filter((fileName) => !keys.has(parseFileKey(fileName)))) {
      await this.fileStore.deleteFile(`${homeDirectory}/${name}`);
    }
  }

  /** Null until the home is pulled in full. Returns the same set while nothing has changed. */
  private getReferencedKeys(homeId: string): Set<string> | null {
    const documents = this.replica.getServerState(homeId)?.records.documents;
    if (!documents) return null;
    const { uploads } = this.replica.store.getState();
    const queuedKeys = uploads.flatMap((upload) => getUploadedFile(upload)?.key ?? []);
    const snapshot = this.snapshotByHomeId.get(homeId);
    if (snapshot?.documents === documents && snapshot.queuedKeys.join() === queuedKeys.join()) {
      return snapshot.keys;
    }

    const keys = new Set(queuedKeys);
    for (const { pageKeys, pdfKey } of documents.values()) {
      for (const key of pageKeys) keys.add(key);
      if (pdfKey) keys.add(pdfKey);
    }
    this.snapshotByHomeId.set(homeId, { documents, queuedKeys, keys });
    return keys;
  }
}
