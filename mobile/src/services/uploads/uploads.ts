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
function applyUpload(pageKeys: string[], upload: Upload): string[] {
  const { operation } = upload;
  if (operation.type === 'addFile') {
    if (operation.kind === 'pdf' || pageKeys.includes(operation.key)) return pageKeys;
    const index = (upload.status === 'failed' ? upload.pageIndex : null) ?? pageKeys.length;
    return [...pageKeys.slice(0, index), operation.key, ...pageKeys.slice(index)];
  }
  if (upload.status === 'failed') return pageKeys;
  return operation.type === 'removePage'
    ? pageKeys.filter((key) => key !== operation.key)
    : reorderPageKeys(pageKeys, operation.pageKeys);
}

/** The server's page keys with the document's queued changes applied. */
export function listVisiblePageKeys(document: HomeDocument, uploads: Upload[]): string[] {
  return uploads
    .filter((upload) => upload.documentId === document.id)
    .reduce(applyUpload, document.pageKeys);
}

/** A queued PDF replaces the server's. */
export function findVisiblePdfKey(document: HomeDocument, uploads: Upload[]): string | null {
  const queuedPdfs = uploads
    .map(getUploadedFile)
    .filter((file) => file?.documentId === document.id && file.variant === 'pdf');
  return queuedPdfs.at(-1)?.key ?? document.pdfKey;
}
