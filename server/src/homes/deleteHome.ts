import { eq } from 'drizzle-orm';

import { type HomeCaller, type HomeWrite, runHomeTransaction } from './homeTransaction';
import type { Queryable } from '../db/database';
import { homes } from '../db/schema/homes';
import { removeHomeFiles } from '../document-pages/fileRemoval';
import { enqueueJob } from '../jobs/enqueueJob';
import type { ServerContext } from '../serverContext';

/** Call under the home's lock. The deletion cascades to its records and memberships. */
export async function deleteHomeRow(transaction: Queryable, homeId: string): Promise<void> {
  await transaction.delete(homes).where(eq(homes.id, homeId));
  // Removes the files even if this process stops after the commit.
  await enqueueJob(transaction, 'remove_home_files', homeId);
}

/** Deletes a home with every record and file, unless `assertAllowed` throws under the home's lock. */
export async function deleteHome(
  context: ServerContext,
  caller: HomeCaller,
  assertAllowed: (write: HomeWrite) => void,
): Promise<void> {
  await runHomeTransaction(context, caller, async (write) => {
    assertAllowed(write);
    await deleteHomeRow(write.transaction, caller.homeId);
  });
  await removeHomeFiles(context, caller.homeId);
}
