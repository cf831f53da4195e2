import pg from 'pg';

import { runQuery } from '../../server/runQuery';
import { waitUntil } from '../waitUntil';

const LOCK_HOLDER_NAME = 'test_lock_holder';

interface TableLock {
  /** Resolves once a query that starts with `statement` waits for the lock. */
  waitForBlockedQuery: (statement: string) => Promise<void>;
  releaseLock: () => Promise<void>;
}

/** Pauses the server at a known query, by blocking the writes to one table. */
export async function lockTable(databaseUrl: string, tableName: string): Promise<TableLock> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: LOCK_HOLDER_NAME,
  });
  await client.connect();
  await client.query(`begin; lock table ${tableName} in share mode`);
  return {
    waitForBlockedQuery: async (statement) => {
      const query = `select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock' and starts_with(query, $1)`;
      await waitUntil(async () => (await runQuery(databaseUrl, query, [statement])).length > 0);
    },
    releaseLock: () => client.end(),
  };
}

/** Ends the server's connections to this one database, and waits until they are gone. */
export async function terminateConnections(databaseUrl: string): Promise<void> {
  await runQuery(
    databaseUrl,
    `select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend'
      and pid <> pg_backend_pid() and application_name <> $1`,
    [LOCK_HOLDER_NAME],
  );
}
