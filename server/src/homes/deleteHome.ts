import { eq } from 'drizzle-orm';

import { type HomeCaller, type HomeWrite, runHomeTransaction } from './homeTransaction';
import { homes } from '../db/schema/homes';
import { removeHomeFiles } from '../document-pages/fileRemoval';
import { enqueueJob } from '../jobs/enqueueJob';
import type { ServerContext } from '../serverContext';

/** Deletes a home with every record and file, unless `assertAllowed` throws under the home's lock. */
export async function deleteHome(
  context: ServerContext,
  caller: HomeCaller,
  assertAllowed: (write: HomeWrite) => void,
): Promise<void> {
  await runHomeTransaction(context, caller, async (write) => {
    assertAllowed(write);
    await write.transaction.delete(homes).where(eq(homes.id, caller.homeId));
    // Removes the files even if this process stops after the commit.
    await enqueueJob(write.transaction, 'remove_home_files', caller.homeId);
  });
  await removeHomeFiles(context, caller.homeId);
}
