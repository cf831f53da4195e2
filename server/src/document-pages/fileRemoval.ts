import { MILLISECONDS_PER_DAY } from '@gable/domain';
import { and, eq, isNull } from 'drizzle-orm';

import { isAnyOf } from '../db/columns';
import { runTransaction } from '../db/database';
import { documentFiles } from '../db/schema/documentFiles';
import { homes } from '../db/schema/homes';
import type { ServerContext } from '../serverContext';

type StorageContext = Pick<ServerContext, 'db' | 'pageStorage'>;

/** Call after the deletion of the home has committed. */
export function removeHomeFiles({ pageStorage }: StorageContext, homeId: string): Promise<void> {
  return pageStorage.deleteHomeDirectory(homeId);
}

/** Call after the purge of the documents has committed. */
export async function removeDocumentFiles(
  { db, pageStorage }: StorageContext,
  documentIds: string[],
): Promise<void> {
  const files = await db
    .delete(documentFiles)
    .where(isAnyOf(documentFiles.documentId, documentIds))
    .returning();
  for (const { homeId, key } of files) await pageStorage.deleteFiles(homeId, [key]);
}

async function removeOrphansOfHome(
  { db, pageStorage }: StorageContext,
  homeId: string,
): Promise<void> {
  const storedKeys = await pageStorage.listKeys(homeId);
  await runTransaction(db, async (transaction) => {
    // Waits for an upload that has published its files and not yet committed their rows.
    const [home] = await transaction
      .select({ id: homes.id })
      .from(homes)
      .where(eq(homes.id, homeId))
      .for('share');
    if (!home) return pageStorage.deleteHomeDirectory(homeId);

    const files = await transaction
      .select({ key: documentFiles.key })
      .from(documentFiles)
      .where(and(eq(documentFiles.homeId, homeId), isNull(documentFiles.removedAt)));
    const referencedKeys = new Set(files.map((file) => file.key));
    await pageStorage.deleteFiles(
      homeId,
      storedKeys.filter((key) => !referencedKeys.has(key)),
    );
  });
}

/** Deletes the files that no row refers to, which a crash between disk and database leaves. */
export async function removeOrphanedFiles(context: StorageContext): Promise<void> {
  await context.pageStorage.deleteStagedFiles(Date.now() - MILLISECONDS_PER_DAY);
  for (const homeId of await context.pageStorage.listHomeIds()) {
    await removeOrphansOfHome(context, homeId);
  }
}
