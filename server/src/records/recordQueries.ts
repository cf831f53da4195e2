import { DomainError, type HomeRecord, type ListPage, type TableName } from '@gable/domain';
import { and, eq, gt, isNull, type SQL, sql } from 'drizzle-orm';

import { RECORD_TABLES } from './recordTables';
import type { Queryable } from '../db/database';
import { isActiveMember } from '../homes/homeAccess';
import type { HomeCaller } from '../homes/homeTransaction';

const LIST_PAGE_SIZE = 500;

function createRecordNotFoundError(tableName: TableName, recordId: string): DomainError {
  return new DomainError('not_found', `${tableName} record ${recordId} does not exist`);
}

/** Excludes deleted records, and the service events of deleted items. */
function isVisible(tableName: TableName): SQL | undefined {
  const isLive = isNull(RECORD_TABLES[tableName].deletedAt);
  if (tableName !== 'serviceEvents') return isLive;
  return and(
    isLive,
    sql`not exists (
      select from items where items.id = service_events.item_id and items.deleted_at is not null
    )`,
  );
}

type RecordReader = (recordId: string, userId: string) => Promise<HomeRecord>;

/** The reader throws `not_found` unless the record is visible and `userId` is a member of its home. */
export function prepareRecordReader(db: Queryable, tableName: TableName): RecordReader {
  const table = RECORD_TABLES[tableName];
  const query = db
    .select()
    .from(table)
    .where(
      and(
        eq(table.id, sql.placeholder('recordId')),
        isVisible(tableName),
        isActiveMember(table.homeId, sql.placeholder('userId')),
      ),
    )
    .prepare(`get_${tableName}`);

  return async (recordId, userId) => {
    const [record] = await query.execute({ recordId, userId });
    if (!record) throw createRecordNotFoundError(tableName, recordId);
    return record;
  };
}

/** Finds the home of a record, deleted or not. Throws `not_found` unless `userId` is a member. */
export async function getRecordCaller(
  db: Queryable,
  tableName: TableName,
  recordId: string,
  userId: string,
): Promise<HomeCaller> {
  const table = RECORD_TABLES[tableName];
  const [record] = await db
    .select({ homeId: table.homeId })
    .from(table)
    .where(and(eq(table.id, recordId), isActiveMember(table.homeId, userId)));
  if (!record) throw createRecordNotFoundError(tableName, recordId);
  return { homeId: record.homeId, userId };
}

/** The visible records after the id `cursor`, in id order. The caller checks membership. */
export async function listRecords(
  db: Queryable,
  tableName: TableName,
  homeId: string,
  cursor?: string,
): Promise<ListPage<HomeRecord>> {
  const table = RECORD_TABLES[tableName];
  const rows = await db
    .select()
    .from(table)
    .where(
      and(
        eq(table.homeId, homeId),
        isVisible(tableName),
        cursor ? gt(table.id, cursor) : undefined,
      ),
    )
    .orderBy(table.id)
    .limit(LIST_PAGE_SIZE + 1);
  const data = rows.slice(0, LIST_PAGE_SIZE);
  return { data, nextCursor: rows.length > data.length ? (data.at(-1)?.id ?? null) : null };
}
