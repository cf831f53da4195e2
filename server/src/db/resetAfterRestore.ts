import { EMPTY_SHARE_FIELDS } from '@gable/domain';
import { isNotNull, sql } from 'drizzle-orm';

import type { Queryable } from './database';
import { migrateDatabase } from './migrate';
import { runWithConnection } from './runWithConnection';
import { magicLinks, sessions } from './schema/accounts';
import { syncEpoch } from './schema/homes';
import { projects } from './schema/records';
import type { JobName } from '../jobs/enqueueJob';

const MAIL_JOB_NAMES: JobName[] = ['send_magic_link', 'send_invite'];

async function assertBackupRestored(db: Queryable): Promise<void> {
  const { rowCount } = await db.execute(sql`select where to_regclass('sync_epoch') is not null`);
  if (rowCount === 0) {
    throw new Error('The database at DATABASE_URL has no Gable tables: run pg_restore first');
  }
}

async function removeMailJobs(transaction: Queryable): Promise<void> {
  // A job that was running during the backup is still locked, and complete_jobs skips locked jobs.
  await transaction.execute(sql`
    select graphile_worker.force_unlock_workers(
      array(select locked_by from graphile_worker.jobs where locked_by is not null)
    )
  `);
  await transaction.execute(sql`
    select graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where task_identifier in ${MAIL_JOB_NAMES})
    )
  `);
}

/**
 * Makes a restored database safe to serve. Clients hold cursors from after the backup, and the
 * backup holds tokens that have since been revoked and mail jobs that have since run.
 */
export async function resetAfterRestore(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (db) => {
    await assertBackupRestored(db);
    await migrateDatabase(databaseUrl);
    await db.transaction(async (transaction) => {
      await transaction.update(syncEpoch).set({ epoch: sql`gen_random_uuid()` });
      await transaction.delete(sessions);
      await transaction.delete(magicLinks);
      // The revision stays, because the new epoch makes every client pull every row.
      await transaction
        .update(projects)
        .set(EMPTY_SHARE_FIELDS)
        .where(isNotNull(projects.shareToken));
      await removeMailJobs(transaction);
    });
  });
}
