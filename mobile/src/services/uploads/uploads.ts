import { type HomeDocument, idSchema, reorderPageKeys } from '@gable/domain';
import { z } from 'zod';

import type { DocumentFile } from '../api/documentFilesApi';

const uploadOperationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('addFile'), kind: z.enum(['page', 'pdf']), key: z.string() }),
  z.object({ type: z.literal('removePage'), key: z.string() }),
  z.object({ type: z.literal('reorderPages'), pageKeys: z.array(z.string()) }),
]);

/** A queued change to a document's files. Its `id` is the request's idempotency key. */
export const uploadEntrySchema = z.object({
  id: idSchema,
  homeId: idSchema,
  documentId: idSchema,
  /** The names at the time of the change; the home may have left the phone since. */
  homeName: z.string(),
  documentTitle: z.string(),
  operation: uploadOperationSchema,
});

export const uploadResultSchema = z.discriminatedUnion('status', [
  z.object({ id: idSchema, status: z.literal('uploaded') }),
  z.object({
    id: idSchema,
    status: z.literal('failed'),
    /** An API error code, or ACCESS_LOST_CODE. */
    errorCode: z.string(),
    /** Where a failed page stays while the pages after it upload. */
    pageIndex: z.int().nullable(),
  }),
]);

export type UploadOperation = z.infer<typeof uploadOperationSchema>;
export type UploadEntry = z.infer<typeof uploadEntrySchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type Upload = UploadEntry & (UploadResult | { status: 'waiting' | 'uploading' });
export type DocumentReference = Pick<UploadEntry, 'homeId' | 'documentId'>;

export function isUnsent({ status }: Upload): boolean {
  return status === 'waiting' || status === 'uploading';
}

/** Null for a removal and for a new order. */
export function getUploadedFile({
  homeId,
  documentId,
  operation,
}: UploadEntry): DocumentFile | null {
  if (operation.type !== 'addFile') return null;
  return { homeId, documentId, key: operation.key, variant: operation.kind };
}

/** Applying an upload that the server's keys already reflect changes nothing. */
function applyUpload(pageKeys: string[], { operation, status }: Upload): string[] {
  if (operation.type === 'addFile') {
    const isNewPage = operation.kind === 'page' && !pageKeys.includes(operation.key);
    return isNewPage ? [...pageKeys, operation.key] : pageKeys;
  }
  if (status === 'failed') return pageKeys;
  return operation.type === 'removePage'
    ? pageKeys.filter((key) => key !== operation.key)
    : reorderPageKeys(pageKeys, operation.pageKeys);
}

function moveFailedPagesToIndexes(pageKeys: string[], uploads: Upload[]): string[] {
  const failedPages = uploads.flatMap((upload) => {
    const key = getUploadedFile(upload)?.key;
    const index = upload.status === 'failed' ? upload.pageIndex : null;
    return key && index !== null ? [{ key, index }] : [];
  });
  const orderedKeys = pageKeys.filter((key) => !failedPages.some((page) => page.key === key));
  for (const { key, index } of failedPages.sort((left, right) => left.index - right.index)) {
    orderedKeys.splice(index, 0, key);
  }
  return orderedKeys;
}

/** The server's page keys with the document's queued changes applied. */
export function listVisiblePageKeys(document: HomeDocument, allUploads: Upload[]): string[] {
  const uploads = allUploads.filter((upload) => upload.documentId === document.id);
  return moveFailedPagesToIndexes(uploads.reduce(applyUpload, document.pageKeys), uploads);
}

/** Null unless the upload adds one of `pageKeys`. */
export function findPageIndex(upload: Upload, pageKeys: string[]): number | null {
  const index = pageKeys.findIndex((key) => key === getUploadedFile(upload)?.key);
  return index === -1 ? null : index;
}

/** A queued PDF replaces the server's. */
export function findVisiblePdfKey(document: HomeDocument, uploads: Upload[]): string | null {
  const queuedPdfs = uploads
    .map(getUploadedFile)
    .filter((file) => file?.documentId === document.id && file.variant === 'pdf');
  return queuedPdfs.at(-1)?.key ?? document.pdfKey;
}
