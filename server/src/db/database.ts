import { memoizeByIdentity } from '@gable/domain';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The pool, or one connection inside a transaction. */
export type Queryable = NodePgDatabase;

export const CONNECTION_TIMEOUT_MS = 10_000;

export function openDatabase(databaseUrl: string, log: FastifyBaseLogger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled 'error' event ends the process. The pool emits it for idle connections only.
  const logConnectionError = (error: Error): void =>
    log.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Returns the driver's error for a failed query, because Drizzle's message holds the parameters. */
export function removeQueryParameters(error: Error): Error {
  return error instanceof DrizzleQueryError ? (error.cause ?? new Error(error.query)) : error;
}

/** One instance for each connection, so that a query can be prepared once for all its transactions. */
const getQueryable = memoizeByIdentity((client: pg.PoolClient): Queryable =>
  drizzle({ client, casing: 'snake_case' }),
);

const BEGIN_STATEMENTS = {
  write: 'begin',
  snapshot: 'begin isolation level repeatable read read only',
};

/** Used in place of Drizzle's `transaction`, which leaks the connection when BEGIN fails. */
export async function runTransaction<Result>(
  db: Database,
  runQueries: (transaction: Queryable) => Promise<Result>,
  mode: keyof typeof BEGIN_STATEMENTS = 'write',
): Promise<Result> {
  const client = await db.$client.connect();
  let isBroken = false;
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await runQueries(getQueryable(client));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}
