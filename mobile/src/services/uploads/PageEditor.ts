import {
  assertPageCount,
  deriveFileKey,
  DomainError,
  type HomeDocument,
  type UploadKind,
} from '@gable/domain';

import type { UploadQueue } from './UploadQueue';
import {
  type DocumentReference,
  findPageIndex,
  getUploadedFile,
  listVisiblePageKeys,
  type Upload,
  type UploadEntry,
  type UploadOperation,
} from './uploads';
import type { AccountStore } from '../../stores/accountStore';
import type { CoreServices } from '../appServices';
import type { TaskGroup } from '../files/TaskGroup';

/**
 * The app's only way to change the files of a saved document. A change resolves once it is in
 * storage and in the store, and otherwise changes nothing.
 */
export class PageEditor {
  constructor(
    private readonly services: CoreServices,
    private readonly store: AccountStore,
    private readonly queue: UploadQueue,
    private readonly tasks: TaskGroup,
  ) {}

  /**
   * Copies the JPEGs, which the system may delete from its cache, and returns the pages' keys.
   * The pages `replacedKeys` are removed in the same change, so they do not count toward the limit.
   */
  addPages(
    target: DocumentReference,
    uris: string[],
    replacedKeys: string[] = [],
  ): Promise<string[]> {
    return this.changeQueue(() => this.changePages(target, replacedKeys, uris));
  }

  async addPdf(target: DocumentReference, uri: string): Promise<void> {
    await this.changeQueue(() => this.enqueueFiles(target, 'pdf', [uri]));
  }

  async removePage(target: DocumentReference, key: string): Promise<void> {
    await this.changeQueue(() => this.changePages(target, [key], []));
  }

  reorderPages(target: DocumentReference, pageKeys: string[]): Promise<void> {
    return this.changeQueue(async () => {
      await this.enqueueOperation(target, { type: 'reorderPages', pageKeys });
      await this.saveFailedPageIndexes(target, pageKeys);
    });
  }

  retryFailedUploads(target: DocumentReference): Promise<void> {
    return this.changeQueue(async () => {
      const pageKeys = this.listPageKeys(target);
      await this.queue.removeResults(this.listFailedUploads(target));
      // The server appends a retried page after the pages that were uploaded meanwhile.
      if (this.listPageKeys(target).join() !== pageKeys.join()) {
        await this.enqueueOperation(target, { type: 'reorderPages', pageKeys });
      }
    });
  }

  discardFailedUploads(target: DocumentReference): Promise<void> {
    return this.changeQueue(() => this.queue.removeUploads(this.listFailedUploads(target)));
  }

  private changeQueue<Result>(applyChange: () => Promise<Result>): Promise<Result> {
    return this.tasks.runTask(() => this.queue.mutex.runExclusive(applyChange));
  }

  private async changePages(
    target: DocumentReference,
    removedKeys: string[],
    addedUris: string[],
  ): Promise<string[]> {
    const remainingKeys = this.listPageKeys(target).filter((key) => !removedKeys.includes(key));
    if (addedUris.length > 0) assertPageCount(remainingKeys.length + addedUris.length);
    const uploadByKey = new Map(
      this.queue.listUploads().map((upload) => [getUploadedFile(upload)?.key, upload]),
    );
    // The server may have a page that is still waiting, if its response was lost.
    const removals = removedKeys
      .filter((key) => uploadByKey.get(key)?.status !== 'failed')
      .map((key) => this.buildEntry(target, this.services.createId(), { type: 'removePage', key }));

    const addedKeys = await this.enqueueFiles(target, 'page', addedUris, removals);
    if (removedKeys.length === 0) return addedKeys;
    try {
      await this.queue.removeUploads(removedKeys.flatMap((key) => uploadByKey.get(key) ?? []));
      await this.saveFailedPageIndexes(target, remainingKeys);
    } catch (error) {
      // The added pages are already queued, so a retry would duplicate them.
      if (addedKeys.length === 0) throw error;
      this.services.reportError(error);
    }
    return addedKeys;
  }

  private listFailedUploads({ documentId }: DocumentReference): (Upload & { status: 'failed' })[] {
    return this.queue
      .listUploads()
      .filter((upload) => upload.documentId === documentId)
      .filter((upload) => upload.status === 'failed');
  }

  /** The server's order cannot hold the position of a page that it has refused. */
  private async saveFailedPageIndexes(
    target: DocumentReference,
    pageKeys: string[],
  ): Promise<void> {
    for (const upload of this.listFailedUploads(target)) {
      const { id, status, errorCode } = upload;
      const pageIndex = findPageIndex(upload, pageKeys);
      await this.queue.saveResult({ id, status, errorCode, pageIndex });
    }
  }

  private getDocument({ homeId, documentId }: DocumentReference): HomeDocument {
    const document = this.store.getState().homes.get(homeId)?.records.documents.get(documentId);
    if (!document) {
      throw new DomainError('not_found', `document ${documentId} is not on this device`);
    }
    return document;
  }

  private listPageKeys(target: DocumentReference): string[] {
    return listVisiblePageKeys(this.getDocument(target), this.queue.listUploads());
  }

  private buildEntry(
    target: DocumentReference,
    id: string,
    operation: UploadOperation,
  ): UploadEntry {
    const { homeId, id: documentId, title } = this.getDocument(target);
    const homeName = this.store.getState().homes.get(homeId)?.home.name ?? '';
    return { id, homeId, documentId, homeName, documentTitle: title, operation };
  }

  private enqueueOperation(target: DocumentReference, operation: UploadOperation): Promise<void> {
    return this.queue.appendEntries([this.buildEntry(target, this.services.createId(), operation)]);
  }

  private async enqueueFiles(
    target: DocumentReference,
    kind: UploadKind,
    uris: string[],
    precedingEntries: UploadEntry[] = [],
  ): Promise<string[]> {
    const entries = [...precedingEntries];
    try {
      for (const uri of uris) {
        const id = this.services.createId();
        const key = deriveFileKey(target.documentId, id);
        entries.push(this.buildEntry(target, id, { type: 'addFile', kind, key }));
        const path = this.queue.getFilePath({ ...target, key, variant: kind });
        await this.services.fileStore.copyFile(uri, path);
      }
      await this.queue.appendEntries(entries);
      return entries.flatMap((entry) => getUploadedFile(entry)?.key ?? []);
    } catch (error) {
      await this.queue.deleteUnqueuedFiles();
      throw error;
    }
  }
}
