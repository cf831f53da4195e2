import { type ChangesPage, type RecordLists, TABLE_NAMES, type TableName } from '@gable/domain';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { type Queryable, runTransaction } from '../db/database';
import { LONG_TEXT_COLUMNS, RECORD_TABLES } from '../records/recordTables';
import type { ServerContext } from '../serverContext';
import { getHomeAccess, type HomeAccess, prepareHomeAccessReader } from './homeAccess';
import type { HomeCaller } from './homeTransaction';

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

/** The earliest changed rows of each table, in revision order. */
async function listChangedRows(
  snapshot: Queryable,
  homeId: string,
  startRevision: number,
): Promise<ChangedRow[]> {
  const tableQueries = TABLE_NAMES.map(
    (tableName) => sql`(
      select ${tableName}::text as "tableName", revision,
        coalesce(octet_length(${LONG_TEXT_COLUMNS[tableName]}), 0) as "textBytes"
      from ${RECORD_TABLES[tableName]}
      where home_id = ${homeId} and revision > ${startRevision}
      order by revision limit ${PAGE_ROW_COUNT}
    )`,
  );
  const { rows } = await snapshot.execute<ChangedRow>(sql`
    ${sql.join(tableQueries, sql` union all `)}
    order by revision fetch first (${PAGE_ROW_COUNT}::int) rows with ties
  `);
  return rows;
}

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
  const changedRows = await listChangedRows(snapshot, homeId, startRevision);
  const endRevision = findPageEnd(changedRows) ?? home.revision;

  let records: RecordLists = {};
  for (const tableName of new Set(changedRows.map((row) => row.tableName))) {
    const table = RECORD_TABLES[tableName];
    const rows = await snapshot
      .select()
      .from(table)
      .where(
        and(
          eq(table.homeId, homeId),
          gt(table.revision, startRevision),
          lte(table.revision, endRevision),
        ),
      );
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

type ChangesReader = (caller: HomeCaller, cursor: string) => Promise<ChangesPage>;

/** The reader returns the page after `cursor`, which is empty for the first page. */
export function createChangesReader({ db }: ServerContext): ChangesReader {
  const readHomeAccess = prepareHomeAccessReader(db);

  return async (caller, cursor) => {
    // Most requests find no change, which takes one prepared query and no transaction.
    const { home, members, syncEpoch } = await readHomeAccess(caller.homeId, caller.userId);
    if (cursor === encodeCursor(syncEpoch, home.revision)) {
      return { home, members, records: {}, nextCursor: cursor, hasMore: false, isReset: false };
    }
    return runTransaction(db, (snapshot) => readPage(snapshot, caller, cursor), 'snapshot');
  };
}
