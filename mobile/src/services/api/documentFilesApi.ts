import { type FileVariant, PDF_RENDER_TIMEOUT_MS, type UploadKind } from '@gable/domain';

import type { ApiClient } from './ApiClient';
import { type ApiRequest, computeUploadTimeoutMs } from './apiTransport';

/** Identifies a page, a thumbnail or a PDF. */
export interface DocumentFile {
  homeId: string;
  documentId: string;
  key: string;
  variant: FileVariant;
}

interface FileUpload {
  documentId: string;
  kind: UploadKind;
  file: Blob;
  idempotencyKey: string;
}

export async function uploadFile(
  api: ApiClient,
  { documentId, kind, file, idempotencyKey }: FileUpload,
  signal?: AbortSignal,
): Promise<void> {
  const isPdf = kind === 'pdf';
  await api.sendRequest({
    method: isPdf ? 'PUT' : 'POST',
    path: `/documents/${documentId}/${isPdf ? 'pdf' : 'pages'}`,
    headers: { 'idempotency-key': idempotencyKey },
    file,
    // The server renders a PDF before it answers.
    timeoutMs: computeUploadTimeoutMs(file.size) + (isPdf ? PDF_RENDER_TIMEOUT_MS : 0),
    signal,
  });
}

export async function deletePage(api: ApiClient, key: string, signal?: AbortSignal): Promise<void> {
  await api.sendRequest({ method: 'DELETE', path: `/pages/${key}`, signal });
}

export async function putPageOrder(
  api: ApiClient,
  documentId: string,
  pageKeys: string[],
  signal?: AbortSignal,
): Promise<void> {
  const path = `/documents/${documentId}/page-order`;
  await api.sendRequest({ method: 'PUT', path, body: { pageKeys }, signal });
}

export function buildDownloadRequest({ documentId, key, variant }: DocumentFile): ApiRequest {
  if (variant === 'pdf') return { method: 'GET', path: `/documents/${documentId}/pdf` };
  const query = variant === 'thumbnail' ? { size: 'thumbnail' } : undefined;
  return { method: 'GET', path: `/pages/${key}`, query };
}
