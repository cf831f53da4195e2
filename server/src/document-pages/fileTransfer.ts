import { randomUUID } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import {
  assertFileSignature,
  createTooLargeError,
  deriveFileKey,
  DomainError,
  type FileVariant,
  MAX_NAME_LENGTH,
  UPLOAD_LIMITS,
  type UploadKind,
} from '@gable/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { createFileNotFoundError } from './documentFileQueries';
import type { PageStorage } from './PageStorage';

interface StoredFile {
  homeId: string;
  key: string;
  variant: FileVariant;
}

const uploadHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(MAX_NAME_LENGTH).optional(),
});

export const UPLOAD_ROUTE_SCHEMA = {
  headers: uploadHeadersSchema,
  consumes: ['multipart/form-data'],
  documentedBody: z.object({ file: z.file() }),
};

export function getUploadKey(
  documentId: string,
  headers: z.infer<typeof uploadHeadersSchema>,
): string {
  return deriveFileKey(documentId, headers['idempotency-key'] ?? randomUUID());
}

function throwMalformedUpload(error: Error): never {
  throw new DomainError('invalid_input', `multipart body is unreadable: ${error.message}`);
}

/** Reads the multipart field `file`. Its name and declared type are not trusted. */
export async function receiveFile(request: FastifyRequest, kind: UploadKind): Promise<Buffer> {
  const part = await request
    .file({ limits: { fileSize: UPLOAD_LIMITS[kind].maxByteCount }, throwFileSizeLimit: false })
    .catch(throwMalformedUpload);
  if (part?.fieldname !== 'file') {
    throw new DomainError('invalid_input', 'multipart field "file" is missing');
  }

  const bytes = await buffer(part.file).catch(throwMalformedUpload);
  // At the size limit the parser truncates the stream without an error.
  if (part.file.truncated) throw createTooLargeError(kind);
  assertFileSignature(kind, bytes);
  return bytes;
}

export async function openStoredFile(
  reply: FastifyReply,
  pageStorage: PageStorage,
  { homeId, key, variant }: StoredFile,
): Promise<FileHandle> {
  const handle = await pageStorage.openFile(homeId, key, variant);
  if (!handle) {
    reply.log.warn({ homeId, key, variant }, 'file is missing from the storage directory');
    throw createFileNotFoundError(key);
  }
  return handle;
}

export async function sendStoredFile(
  reply: FastifyReply,
  pageStorage: PageStorage,
  file: StoredFile,
): Promise<FastifyReply> {
  const handle = await openStoredFile(reply, pageStorage, file);
  const { size } = await handle.stat();
  return reply
    .type(file.variant === 'pdf' ? 'application/pdf' : 'image/jpeg')
    .header('content-length', size)
    .send(handle.createReadStream());
}
