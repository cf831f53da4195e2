import { v5 as createUuidV5 } from 'uuid';

import { DomainError } from '../errors';
import { MAX_PAGE_BYTES, MAX_PAGE_COUNT, MAX_PDF_BYTES } from '../limits';

export const UPLOAD_LIMITS = {
  page: { maxByteCount: MAX_PAGE_BYTES, errorCode: 'page_too_large' },
  pdf: { maxByteCount: MAX_PDF_BYTES, errorCode: 'pdf_too_large' },
} as const;

export type UploadKind = keyof typeof UPLOAD_LIMITS;
export type FileVariant = UploadKind | 'thumbnail';

const SUFFIX_BY_VARIANT: Record<FileVariant, string> = {
  page: '.jpg',
  thumbnail: '.thumbnail.jpg',
  pdf: '.pdf',
};

export function buildStoredFileName(key: string, variant: FileVariant): string {
  return key + SUFFIX_BY_VARIANT[variant];
}

export function parseFileKey(storedFileName: string): string {
  return storedFileName.replace(/\..*/, '');
}

/**
 * The key of an uploaded file. A repeated upload gets the same key, and the app knows it while the
 * file is still queued.
 */
export function deriveFileKey(documentId: string, idempotencyKey: string): string {
  return createUuidV5(idempotencyKey, documentId);
}

export function createTooLargeError(kind: UploadKind): DomainError {
  const { errorCode, maxByteCount } = UPLOAD_LIMITS[kind];
  return new DomainError(errorCode, `${kind} is too large: the limit is ${maxByteCount} bytes`);
}

/** PDF readers accept a header anywhere in the first kilobyte. */
const SIGNATURE_SEARCH_BYTES = 1024;

export function assertFileSignature(kind: UploadKind, bytes: Uint8Array): void {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_SEARCH_BYTES));
  if (kind === 'page' && !header.startsWith('\xff\xd8\xff')) {
    throw new DomainError('invalid_jpeg', 'file does not start with the JPEG signature');
  }
  if (kind === 'pdf' && !header.includes('%PDF-')) {
    throw new DomainError('invalid_pdf', 'file has no PDF header');
  }
}

export function assertPageCount(pageCount: number): void {
  if (pageCount <= MAX_PAGE_COUNT) return;
  throw new DomainError(
    'page_count_exceeded',
    `pageCount ${pageCount} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`,
  );
}

/**
 * An order chosen offline may be out of date: pages that were removed since are ignored, and pages
 * that were added since come last.
 */
export function reorderPageKeys(
  currentKeys: readonly string[],
  requestedKeys: readonly string[],
): string[] {
  return [
    ...new Set([...requestedKeys.filter((key) => currentKeys.includes(key)), ...currentKeys]),
  ];
}
