import { DomainError, type HomeDocument, idSchema, isPastRestoreWindow } from '@gable/domain';
import { and, eq, ne } from 'drizzle-orm';

import type { StagedFile } from './PageStorage';
import { assertWithinAllowance } from './storageAllowance';
import type { Queryable } from '../db/database';
import { documentFiles } from '../db/schema/documentFiles';
import { documents } from '../db/schema/records';
import { isActiveMember } from '../homes/homeAccess';
import { type HomeCaller, type HomeWrite, runHomeTransaction } from '../homes/homeTransaction';
import type { ServerContext } from '../serverContext';

export interface DocumentCaller extends HomeCaller {
  documentId: string;
}

export interface DocumentWrite extends HomeWrite {
  document: HomeDocument;
}

type FileRow = typeof documentFiles.$inferSelect;

export function createFileNotFoundError(key: string): DomainError {
  return new DomainError('not_found', `file ${key} does not exist`);
}

/** Reads a page's row, removed or not. Throws `not_found` unless `userId` is a member. */
export async function getPageRow(
  db: Queryable,
  key: string,
  userId: string,
): Promise<FileRow & { isVisible: boolean }> {
  if (!idSchema.safeParse(key).success) throw createFileNotFoundError(key);
  const [row] = await db
    .select({ file: documentFiles, documentDeletedAt: documents.deletedAt })
    .from(documentFiles)
    .innerJoin(documents, eq(documents.id, documentFiles.documentId))
    .where(
      and(
        eq(documentFiles.key, key),
        ne(documentFiles.kind, 'pdf'),
        isActiveMember(documentFiles.homeId, userId),
      ),
    );
  if (!row) throw createFileNotFoundError(key);
  return { ...row.file, isVisible: !row.file.removedAt && !row.documentDeletedAt };
}

export async function isKnownFileKey(db: Queryable, key: string): Promise<boolean> {
  return (await db.$count(documentFiles, eq(documentFiles.key, key))) > 0;
}

/** A deleted document accepts its queued pages for as long as it can be restored. */
export async function getDocument(db: Queryable, documentId: string): Promise<HomeDocument> {
  const [document] = await db.select().from(documents).where(eq(documents.id, documentId));
  if (!document || isPastRestoreWindow(document, new Date().toISOString())) {
    throw new DomainError('not_found', `document ${documentId} does not exist`);
  }
  return document;
}

/** Saves the fields that `computeChanges` returns under the home's lock. Null changes nothing. */
export function updateDocument(
  context: ServerContext,
  caller: DocumentCaller,
  computeChanges: (write: DocumentWrite) => Promise<Partial<HomeDocument> | null>,
): Promise<HomeDocument> {
  return runHomeTransaction(context, caller, async (write) => {
    const { transaction, revision, now } = write;
    const document = await getDocument(transaction, caller.documentId);
    const changes = await computeChanges({ ...write, document });
    if (!changes) {
      write.markUnchanged();
      return document;
    }
    const values = { ...changes, revision, updatedAt: now };
    await transaction.update(documents).set(values).where(eq(documents.id, document.id));
    return { ...document, ...values };
  });
}

/** Records the `entries`, checks the owner's allowance, and publishes their staged files. */
export async function storeFiles(
  { pageStorage, allowanceBytesByPlan }: ServerContext,
  { transaction, home, document }: DocumentWrite,
  entries: Pick<FileRow, 'key' | 'kind'>[],
  stagedFiles: StagedFile[],
): Promise<void> {
  const listFiles = (key: string): StagedFile[] => stagedFiles.filter((file) => file.key === key);
  await transaction.insert(documentFiles).values(
    entries.map(({ key, kind }) => ({
      key,
      kind,
      homeId: home.id,
      documentId: document.id,
      byteCount: listFiles(key).reduce((total, file) => total + file.bytes.length, 0),
    })),
  );
  await assertWithinAllowance(transaction, allowanceBytesByPlan, home.ownerId);
  await pageStorage.publishFiles(
    home.id,
    entries.flatMap(({ key }) => listFiles(key)),
  );
}
