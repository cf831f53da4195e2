import { UPLOAD_LIMITS } from '@gable/domain';

import type { UploadQueue } from './UploadQueue';
import { findPageIndex, getUploadedFile, listVisiblePageKeys, type Upload } from './uploads';
import { type ApiClient, ApiError, hasErrorCode } from '../api/ApiClient';
import { deletePage, putPageOrder, uploadFile } from '../api/documentFilesApi';
import type { CoreServices } from '../appServices';
import type { PageCache } from '../files/PageCache';
import { ACCESS_LOST_CODE } from '../sync/MutationQueue';
import type { Replica } from '../sync/Replica';

const REFUSAL_STATUSES = [400, 404, 409, 413];

/** Whether repeating the request would get the same answer. A proxy's error page says nothing. */
function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || hasErrorCode(error, 'internal_error')) return false;
  return REFUSAL_STATUSES.includes(error.status);
}

/** Sends one upload at a time, and records its result in the queue. */
export class Uploader {
  constructor(
    private readonly services: CoreServices,
    private readonly api: ApiClient,
    private readonly replica: Replica,
    private readonly queue: UploadQueue,
    private readonly pageCache: PageCache,
  ) {}

  /** False while the server has yet to receive the upload's document. */
  isReady(upload: Upload): boolean {
    const serverDocuments = this.replica.getServerState(upload.homeId)?.records.documents;
    return serverDocuments?.has(upload.documentId) || this.findTargetErrorCode(upload) !== null;
  }

  /** Rejects when the upload should be sent again later. */
  async processUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    this.queue.setActiveUpload(upload.id);
    try {
      const errorCode = this.findTargetErrorCode(upload) ?? (await this.sendUpload(upload, signal));
      await this.queue.mutex.runExclusive(() => this.saveResult(upload, errorCode));
    } finally {
      this.queue.setActiveUpload(null);
    }
  }

  /** Non-null when the home has left the phone, or the document's creation was rejected. */
  private findTargetErrorCode({ homeId, documentId }: Upload): string | null {
    const visibleState = this.replica.store.getState().homes.get(homeId);
    if (!visibleState) return this.replica.hasServerHomeList ? ACCESS_LOST_CODE : null;
    if (visibleState.records.documents.has(documentId)) return null;
    return this.replica.getServerState(homeId) ? 'missing_reference' : null;
  }

  /** Returns the error code of a refusal, or null on success. */
  private async sendUpload(upload: Upload, signal: AbortSignal): Promise<string | null> {
    const { operation, documentId } = upload;
    try {
      if (operation.type === 'addFile') return await this.sendFile(upload, operation, signal);
      if (operation.type === 'removePage') await deletePage(this.api, operation.key, signal);
      else await putPageOrder(this.api, documentId, operation.pageKeys, signal);
      return null;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (operation.type !== 'addFile') return hasErrorCode(error, 'not_found') ? null : error.code;
      // A proxy's 413 does not say what is too large.
      const { errorCode: tooLargeCode } = UPLOAD_LIMITS[operation.kind];
      return hasErrorCode(error, 'payload_too_large') ? tooLargeCode : error.code;
    }
  }

  private async sendFile(
    { id, homeId, documentId }: Upload,
    { key, kind }: Extract<Upload['operation'], { type: 'addFile' }>,
    signal: AbortSignal,
  ): Promise<string | null> {
    const { fileStore } = this.services;
    const path = this.queue.getFilePath({ homeId, documentId, key, variant: kind });
    const localFile = await fileStore.findFile(path);
    if (!localFile) return 'not_found';
    // Sending it first would take minutes on a weak connection, only to get a 413.
    const { maxByteCount, errorCode } = UPLOAD_LIMITS[kind];
    if (localFile.byteCount > maxByteCount) return errorCode;

    const file = await fileStore.openFile(path);
    await uploadFile(this.api, { documentId, kind, file, idempotencyKey: id }, signal);
    return null;
  }

  private async saveResult(upload: Upload, errorCode: string | null): Promise<void> {
    const { id, homeId, documentId } = upload;
    // The user removed the page during its request.
    if (!this.queue.hasUpload(id)) return;

    const file = getUploadedFile(upload);
    if (errorCode === null) {
      // Without the copy, which fails on a full phone, the file is downloaded when it is viewed.
      if (file) await this.pageCache.loadFile(file).catch(this.services.reportError);
      return this.queue.saveResult({ id, status: 'uploaded' });
    }
    const { homes, uploads } = this.replica.store.getState();
    const document = homes.get(homeId)?.records.documents.get(documentId);
    const pageKeys = document ? listVisiblePageKeys(document, uploads) : [];
    const pageIndex = findPageIndex(upload, pageKeys);
    return this.queue.saveResult({ id, status: 'failed', errorCode, pageIndex });
  }
}
