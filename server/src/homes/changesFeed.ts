import {
  type ChangesPage,
  memoizeByIdentity,
  type RecordLists,
  TABLE_NAMES,
  type TableName,
} from '@gable/domain';
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';

import { getHomeAccess, type HomeAccess } from './homeAccess';
import type { HomeCaller } from './homeTransaction';
import { type Database, type Queryable, runTransaction } from '../db/database';
import { memoizeTableQuery } from '../records/memoizeTableQuery';
import { LONG_TEXT_COLUMNS, RECORD_TABLES } from '../records/recordTables';

/** A page ends with the revision in which it reaches either size. */
const PAGE_ROW_COUNT = 2000;
const PAGE_TEXT_BYTES = 1_000_000;

export const CURSOR_PATTERN = /^[0-9a-f-]{36}\.\d{1,9}$/;

function encodeCursor(epoch: string, revision: number): string {
  return `${epoch}.${revision}`;
}

/** The revision in `cursor`, or null when the cursor is from before a restored backup. */
function decodeCursor(cursor: string, { home, syncEpoch }: HomeAccess): number | null {
  const [epoch, revisionText] = cursor.split('.');
  const revision = Number(revisionText);
  return epoch === syncEpoch && revision <= home.revision ? revision : null;
}

type ChangedRow = { tableName: TableName; revision: number; textBytes: number };

/** Takes the placeholders `homeId` and `startRevision`. */
function isChangedRow(tableName: TableName): SQL | undefined {
  const table = RECORD_TABLES[tableName];
  return and(
    eq(table.homeId, sql.placeholder('homeId')),
    gt(table.revision, sql.placeholder('startRevision')),
  );
}

/** The earliest changed rows of each table, in revision order. */
const getChangedRowsQuery = memoizeByIdentity((snapshot: Queryable) => {
  const rowLimit = sql.raw(String(PAGE_ROW_COUNT));
  const tableQueries = TABLE_NAMES.map(
    (tableName) => sql`(
      select ${tableName}::text as table_name, revision,
        coalesce(octet_length(${LONG_TEXT_COLUMNS[tableName]}), 0) as text_bytes
      from ${RECORD_TABLES[tableName]}
      where ${isChangedRow(tableName)}
      order by revision limit ${rowLimit}
    )`,
  );
  const changedRows = sql`(
    ${sql.join(tableQueries, sql` union all `)}
    order by revision fetch first ${rowLimit} rows with ties
  ) as changed_rows`;
  return snapshot
    .select({
      tableName: sql<TableName>`table_name`,
      revision: sql<number>`revision`,
      textBytes: sql<number>`text_bytes`,
    })
    .from(changedRows)
    .orderBy(sql`revision`)
    .prepare('list_changed_rows');
});

const getPageRecordsQuery = memoizeTableQuery((snapshot, tableName) => {
  const table = RECORD_TABLES[tableName];
  return snapshot
    .select()
    .from(table)
    .where(and(isChangedRow(tableName), lte(table.revision, sql.placeholder('endRevision'))))
    .prepare(`list_page_${tableName}`);
});

/** The revision at which the page is full, or null when all of `changedRows` fit. */
function findPageEnd(changedRows: ChangedRow[]): number | null {
  let textBytes = 0;
  for (const [index, row] of changedRows.entries()) {
    textBytes += row.textBytes;
    if (index + 1 >= PAGE_ROW_COUNT || textBytes >= PAGE_TEXT_BYTES) return row.revision;
  }
  return null;
}

async function readPage(
  snapshot: Queryable,
  { homeId, userId }: HomeCaller,
  cursor: string,
): Promise<ChangesPage> {
  const access = await getHomeAccess(snapshot, homeId, userId);
  const { home, members, syncEpoch } = access;
  const cursorRevision = cursor === '' ? 0 : decodeCursor(cursor, access);
  const startRevision = cursorRevision ?? 0;
  const changedRows = await getChangedRowsQuery(snapshot).execute({ homeId, startRevision });
  const endRevision = findPageEnd(changedRows) ?? home.revision;

  let records: RecordLists = {};
  for (const tableName of new Set(changedRows.map((row) => row.tableName))) {
    const query = getPageRecordsQuery(snapshot, tableName);
    const rows = await query.execute({ homeId, startRevision, endRevision });
    records = { ...records, [tableName]: rows };
  }
  return {
    home,
    members,
    records,
    nextCursor: encodeCursor(syncEpoch, endRevision),
    hasMore: endRevision < home.revision,
    isReset: cursorRevision === null,
  };
}

/** Returns the page after `cursor`, which is empty for the first page. */
export async function readChanges(
  db: Database,
  caller: HomeCaller,
  cursor: string,
): Promise<ChangesPage> {
  // Most requests find no change, which takes one prepared query and no transaction.
  const { home, members, syncEpoch } = await getHomeAccess(db, caller.homeId, caller.userId);
  if (cursor === encodeCursor(syncEpoch, home.revision)) {
    return { home, members, records: {}, nextCursor: cursor, hasMore: false, isReset: false };
  }
  return runTransaction(db, (snapshot) => readPage(snapshot, caller, cursor), 'snapshot');
}
