import {
  createHomeState,
  type HomeRecord,
  type HomeState,
  type RecordLists,
  type TableName,
} from '@gable/domain';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';

import { getHomeAccess } from './homeAccess';
import type { HomeCaller } from './homeTransaction';
import { type Database, type Queryable, runTransaction } from '../db/database';
import { RECORD_TABLES } from '../records/recordTables';

/** Decoding a result blocks the event loop, so a large table is read in batches. */
const BATCH_ROW_COUNT = 500;

function readBatch(
  snapshot: Queryable,
  tableName: TableName,
  homeId: string,
  cursor: string | undefined,
): Promise<HomeRecord[]> {
  const table = RECORD_TABLES[tableName];
  const condition = and(eq(table.homeId, homeId), cursor ? gt(table.id, cursor) : undefined);
  const { documents } = RECORD_TABLES;
  if (tableName !== 'documents') {
    return snapshot.select().from(table).where(condition).orderBy(table.id).limit(BATCH_ROW_COUNT);
  }
  return snapshot
    .select({ ...getTableColumns(documents), ocrText: sql<string>`''` })
    .from(documents)
    .where(condition)
    .orderBy(documents.id)
    .limit(BATCH_ROW_COUNT);
}

async function readTable(
  snapshot: Queryable,
  tableName: TableName,
  homeId: string,
): Promise<HomeRecord[]> {
  const records: HomeRecord[] = [];
  let batch: HomeRecord[];
  do {
    batch = await readBatch(snapshot, tableName, homeId, records.at(-1)?.id);
    records.push(...batch);
  } while (batch.length === BATCH_ROW_COUNT);
  return records;
}

/**
 * Reads `tableNames` from one snapshot, deleted records included. Every `ocrText` is empty,
 * because a home's recognized text may not fit in memory. Throws `not_found` for a non-member.
 */
export function readHomeSnapshot(
  db: Database,
  { homeId, userId }: HomeCaller,
  tableNames: readonly TableName[],
): Promise<HomeState> {
  async function readState(snapshot: Queryable): Promise<HomeState> {
    const { home, members } = await getHomeAccess(snapshot, homeId, userId);
    let records: RecordLists = {};
    for (const tableName of tableNames) {
      records = { ...records, [tableName]: await readTable(snapshot, tableName, homeId) };
    }
    return createHomeState(home, members, records);
  }
  return runTransaction(db, readState, 'snapshot');
}
