import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import pg from 'pg';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { CONNECTION_TIMEOUT_MS } from './database';
import { syncEpoch } from './schema/homes';

/** Applies the pending migrations. Instances that start together take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('gable_migrations'))");
    const db = drizzle({ client, casing: 'snake_case' });
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue({ connectionString: databaseUrl });
    await db.insert(syncEpoch).values({}).onConflictDoNothing();
  } finally {
    await client.end();
  }
}
