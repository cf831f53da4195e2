import { lt, not, sql } from 'drizzle-orm';

import { purgeDeletedRecords } from './purgeDeletedRecords';
import { IS_SESSION_LIVE } from '../auth/authentication';
import { NOW } from '../db/columns';
import { magicLinks, rateLimits, sessions } from '../db/schema/accounts';
import { removeOrphanedFiles } from '../document-pages/fileRemoval';
import type { ServerContext } from '../serverContext';

export async function purgeExpiredData(context: ServerContext): Promise<void> {
  const { db } = context;
  await db.delete(sessions).where(not(IS_SESSION_LIVE));
  await db.delete(rateLimits).where(lt(rateLimits.expiresAt, NOW));
  // The extra day keeps a link whose mail job is waiting for its next attempt.
  await db.delete(magicLinks).where(lt(magicLinks.expiresAt, sql`now() - interval '1 day'`));
  await purgeDeletedRecords(context);
  await removeOrphanedFiles(context);
}
