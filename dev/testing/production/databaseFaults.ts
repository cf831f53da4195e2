import pg from 'pg';

import { runQuery } from '../../server/runQuery';
import { waitUntil } from '../waitUntil';

const LOCK_HOLDER_NAME = 'test_lock_holder';

interface TableLock {
  /** Resolves once `queryCount` queries that start with `statement` wait for the lock. */
  waitForBlockedQueries: (statement: string, queryCount?: number) => Promise<void>;
  releaseLock: () => Promise<void>;
}

/** Pauses the server at a known query. Share mode blocks writes; access exclusive, reads too. */
export async function lockTable(
  databaseUrl: string,
  tableName: string,
  mode: 'share' | 'access exclusive' = 'share',
): Promise<TableLock> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: LOCK_HOLDER_NAME,
  });
  await client.connect();
  await client.query(`begin; lock table ${tableName} in ${mode} mode`);
  return {
    waitForBlockedQueries: async (statement, queryCount = 1) => {
      const query = `select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock' and starts_with(query, $1)`;
      await waitUntil(
        async () => (await runQuery(databaseUrl, query, [statement])).length >= queryCount,
      );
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
