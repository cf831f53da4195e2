import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { CONNECTION_TIMEOUT_MS, type Queryable } from './database';

/** Runs `runQueries` on a connection of its own, for work that happens without the server's pool. */
export async function runWithConnection(
  databaseUrl: string,
  runQueries: (db: Queryable) => Promise<void>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await runQueries(drizzle({ client, casing: 'snake_case' }));
  } finally {
    await client.end();
  }
}
