import { sql } from 'drizzle-orm';

import type { Queryable } from '../db/database';

export type MailJobName = 'send_magic_link' | 'send_invite';

/**
 * The job commits or rolls back with `transaction`. Its payload is only the id of the row that the
 * mail is about, so the queue holds no address, token or code.
 */
export async function enqueueMailJob(
  transaction: Queryable,
  jobName: MailJobName,
  rowId: string,
): Promise<void> {
  await transaction.execute(
    sql`select graphile_worker.add_job(${jobName}, ${JSON.stringify({ rowId })}::json)`,
  );
}
