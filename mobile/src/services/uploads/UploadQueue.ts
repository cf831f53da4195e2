import { parseFileKey } from '@gable/domain';
import { shallow } from 'zustand/vanilla/shallow';

import {
  getUploadedFile,
  type Upload,
  type UploadEntry,
  uploadEntrySchema,
  type UploadResult,
  uploadResultSchema,
} from './uploads';
import type { AccountStore } from '../../stores/accountStore';
import { Mutex } from '../../utils/async';
import type { DocumentFile } from '../api/documentFilesApi';
import type { CoreServices } from '../appServices';
import type { FilePath, FileStore } from '../device/fileStore';
import { getUploadDirectory, getUploadPath } from '../files/filePaths';
import { PersistentList } from '../storage/PersistentList';
import { getUploadPrefix, getUploadResultPrefix } from '../storage/storageKeys';

/** An account's uploads in order, with their files and results, published to the store. */
export class UploadQueue {
  /** Guards the queue, which the user's changes and the upload loop both write. */
  readonly mutex = new Mutex();
  private readonly entries: PersistentList<UploadEntry>;
  private readonly results: PersistentList<UploadResult>;
  private readonly fileStore: FileStore;
  private readonly userId: string;
  private activeUploadId: string | null = null;

  constructor(
    { storage, fileStore }: CoreServices,
    private readonly store: AccountStore,
  ) {
    const userId = store.getState().profile.id;
    this.userId = userId;
    this.fileStore = fileStore;
    this.entries = new PersistentList(storage, getUploadPrefix(userId), uploadEntrySchema);
    this.results = new PersistentList(storage, getUploadResultPrefix(userId), uploadResultSchema);
  }

  /** Leaves out results, because an upload that lacks its result is sent again. */
  get unreadableCount(): number {
    return this.entries.unreadableCount;
  }

  async loadFromStorage(): Promise<void> {
    await Promise.all([this.entries.loadEntries(), this.results.loadEntries()]);
    this.publishUploads();
  }

  listUploads(): Upload[] {
    return this.store.getState().uploads;
  }

  hasUpload(uploadId: string): boolean {
    return this.listUploads().some((upload) => upload.id === uploadId);
  }

  getFilePath(file: DocumentFile): FilePath {
    return getUploadPath(this.userId, file);
  }

  /** The entries' files must be at `getFilePath` already. */
  async appendEntries(entries: UploadEntry[]): Promise<void> {
    await this.entries.appendEntries(entries);
    this.publishUploads();
  }

  setActiveUpload(uploadId: string | null): void {
    this.activeUploadId = uploadId;
    this.publishUploads();
  }

  /** Supersedes an earlier result of the same upload. */
  async saveResult(result: UploadResult): Promise<void> {
    await this.results.appendEntries([result]);
    this.publishUploads();
  }

  /** Makes the uploads wait again, at their old positions in the queue. */
  async removeResults(uploads: Upload[]): Promise<void> {
    const ids = new Set(uploads.map((upload) => upload.id));
    await this.results.removeEntries(this.results.listEntries().filter(({ id }) => ids.has(id)));
    this.publishUploads();
  }

  async removeUploads(uploads: Upload[]): Promise<void> {
    const ids = new Set(uploads.map((upload) => upload.id));
    await this.entries.removeEntries(this.entries.listEntries().filter(({ id }) => ids.has(id)));
    await this.removeResults(uploads);
    await this.deleteUnqueuedFiles();
  }

  /** Also deletes the files of a save that failed or was interrupted. */
  async deleteUnqueuedFiles(): Promise<void> {
    const directory = getUploadDirectory(this.userId);
    const queuedKeys = new Set(this.listUploads().map((upload) => getUploadedFile(upload)?.key));
    for (const name of await this.fileStore.listDirectory(directory)) {
      if (!queuedKeys.has(parseFileKey(name))) {
        await this.fileStore.deleteFile(`${directory}/${name}`);
      }
    }
  }

  private publishUploads(): void {
    const resultById = new Map(this.results.listEntries().map((result) => [result.id, result]));
    const previousById = new Map(this.listUploads().map((upload) => [upload.id, upload]));
    const uploads = this.entries.listEntries().map((entry) => {
      const status = entry.id === this.activeUploadId ? 'uploading' : 'waiting';
      const upload: Upload = { ...entry, ...(resultById.get(entry.id) ?? { status }) };
      // An unchanged upload keeps its identity, so that its document does not render again.
      const previous = previousById.get(entry.id);
      return previous && shallow(previous, upload) ? previous : upload;
    });
    this.store.setState({ uploads });
  }
}
