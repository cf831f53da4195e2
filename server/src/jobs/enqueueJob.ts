import { sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';

export type JobName = 'send_magic_link' | 'send_invite' | 'remove_home_files';

/**
 * The job commits or rolls back with `transaction`. Its payload is only the id of the row that the
 * job is about, so the queue holds no address, token or code.
 */
export async function enqueueJob(
  transaction: Queryable,
  jobName: JobName,
  rowId: string,
): Promise<void> {
  await transaction.execute(
    sql`select graphile_worker.add_job(${jobName}, ${JSON.stringify({ rowId })}::json)`,
  );
}
