import { MILLISECONDS_PER_DAY } from '@gable/domain';
import { eq, isNotNull } from 'drizzle-orm';

import { isAnyOf } from '../db/columns';
import { documentFiles } from '../db/schema/documentFiles';
import { homes } from '../db/schema/homes';
import type { ServerContext } from '../serverContext';

type StorageContext = Pick<ServerContext, 'db' | 'pageStorage'>;

/** Call after the deletion of the home has committed. */
export async function removeHomeFiles(
  { db, pageStorage }: StorageContext,
  homeId: string,
): Promise<void> {
  // Clients choose ids, so a home can have been created again before a delayed job runs.
  if ((await db.$count(homes, eq(homes.id, homeId))) > 0) return;
  await pageStorage.deleteHomeDirectory(homeId);
}

/** Call after the purge of `documentIds` has committed. Rows are deleted last, to allow a retry. */
export async function removeDocumentFiles(
  { db, pageStorage }: StorageContext,
  documentIds: string[],
): Promise<void> {
  const condition = isAnyOf(documentFiles.documentId, documentIds);
  const files = await db.select().from(documentFiles).where(condition);
  for (const { homeId, key } of files) await pageStorage.deleteFiles(homeId, [key]);
  await db.delete(documentFiles).where(condition);
}

/**
 * Deletes what a crash leaves: old staged files, and files whose row records their removal. A file
 * with no row stays, because the database may be empty, outdated or not this directory's.
 */
export async function removeOrphanedFiles({ db, pageStorage }: StorageContext): Promise<void> {
  await pageStorage.deleteStagedFiles(Date.now() - MILLISECONDS_PER_DAY);
  const files = await db.select().from(documentFiles).where(isNotNull(documentFiles.removedAt));
  for (const { homeId, key } of files) await pageStorage.deleteFiles(homeId, [key]);
}
