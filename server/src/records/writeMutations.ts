import { randomUUID } from 'node:crypto';

import {
  applyMutationBatch,
  type BatchOutcome,
  createHomeState,
  type Edit,
  type HomeRecord,
  type HomeState,
  mutationSchema,
  type ResultMap,
  TABLE_NAMES,
  type TableName,
} from '@gable/domain';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/database';
import { mutationResults, homes } from '../db/schema/homes';
import { type HomeCaller, runHomeTransaction } from '../homes/homeTransaction';
import type { ServerContext } from '../serverContext';
import { loadEditedRecords } from './loadEditedRecords';
import { memoizeTableQuery } from './memoizeTableQuery';
import { RECORD_TABLES } from './recordTables';

async function findStoredResults(
  transaction: Queryable,
  homeId: string,
  mutationIds: string[],
): Promise<ResultMap> {
  const rows = await transaction
    .select()
    .from(mutationResults)
    .where(and(eq(mutationResults.homeId, homeId), isAnyOf(mutationResults.id, mutationIds)));
  return new Map(rows.map((row) => [row.id, row.errorCode]));
}

/** Takes the records as one JSON parameter, so that one statement serves any number of them. */
const getUpsertQuery = memoizeTableQuery((transaction, tableName) => {
  const table = RECORD_TABLES[tableName];
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  const columnDefinitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const newValues = columns.map(
    ([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`] as const,
  );
  const newRows = sql`
    select * from json_to_recordset(${sql.placeholder('recordsJson')})
    as records (${sql.join(columnDefinitions, sql`, `)})
  `;
  return transaction
    .insert(table)
    .select(newRows)
    .onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(newValues),
      setWhere: sql`${table.homeId} = excluded.home_id`,
    })
    .prepare(`upsert_${tableName}`);
});

async function upsertRecords(
  transaction: Queryable,
  tableName: TableName,
  records: HomeRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const { rowCount } = await getUpsertQuery(transaction, tableName).execute({
    recordsJson: JSON.stringify(records),
  });
  // Another home created one of the ids concurrently. The client's retry gets `duplicate_id`.
  if (rowCount !== records.length) {
    throw new Error(`upsert into ${tableName} wrote ${rowCount} of ${records.length} rows`);
  }
}

/** Applies untrusted mutations in one transaction, which also stores their results. */
export function writeMutations(
  context: ServerContext,
  caller: HomeCaller,
  inputs: readonly { id: string }[],
): Promise<BatchOutcome> {
  const { homeId, userId } = caller;
  const wellFormedMutations = inputs.flatMap((input) => mutationSchema.safeParse(input).data ?? []);

  return runHomeTransaction(context, caller, async (write) => {
    const { transaction, members, revision, now } = write;
    const home = { ...write.home, revision };
    const storedResults = await findStoredResults(
      transaction,
      homeId,
      inputs.map((input) => input.id),
    );
    const { records, foreignRecordIds } = await loadEditedRecords(
      transaction,
      homeId,
      wellFormedMutations,
    );

    const outcome = applyMutationBatch(createHomeState(home, members, records), inputs, {
      userId,
      now,
      revision,
      storedResults,
      foreignRecordIds,
    });
    const resultRows = [...outcome.newResults].map(([id, errorCode]) => ({
      homeId,
      id,
      errorCode,
    }));
    if (resultRows.length > 0) await transaction.insert(mutationResults).values(resultRows);
    if (resultRows.every((row) => row.errorCode !== null)) {
      write.markUnchanged();
      return outcome;
    }

    for (const tableName of TABLE_NAMES) {
      const changedRecords = [...outcome.state.records[tableName].values()].filter(
        (record) => record.revision === revision,
      );
      await upsertRecords(transaction, tableName, changedRecords);
    }
    if (outcome.state.home !== home) {
      await transaction.update(homes).set(outcome.state.home).where(eq(homes.id, homeId));
    }

    return outcome;
  });
}

/** Applies one edit for a CRUD route. Returns the home and the records that the edit touched. */
export async function writeEdit(
  context: ServerContext,
  caller: HomeCaller,
  edit: Edit,
): Promise<HomeState> {
  const mutation = { ...edit, id: randomUUID() };
  const outcome = await writeMutations(context, caller, [mutation]);
  const error = outcome.errorByMutationId.get(mutation.id);
  if (error) throw error;
  return outcome.state;
}
