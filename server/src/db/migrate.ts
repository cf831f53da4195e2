import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';

import { MIGRATIONS_DIRECTORY } from '../paths';
import { runWithConnection } from './runWithConnection';
import { syncEpoch } from './schema/homes';

/** Applies the pending migrations. Instances that start together are serialized by an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (db) => {
    await db.execute(sql`select pg_advisory_lock(hashtext('gable_migrations'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue({ connectionString: databaseUrl });
    await db.insert(syncEpoch).values({}).onConflictDoNothing();
  });
}
