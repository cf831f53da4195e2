import {
  CONTRACTOR_DEFAULTS,
  DOCUMENT_DEFAULTS,
  EMPTY_FILE_FIELDS,
  EMPTY_SHARE_FIELDS,
  EXPENSE_DEFAULTS,
  ITEM_DEFAULTS,
  MILLISECONDS_PER_DAY,
  OPEN_TASK_FIELDS,
  PROJECT_DEFAULTS,
  type RecordByTable,
  type RecordMetadata,
  RESTORE_WINDOW_DAYS,
  SERVICE_EVENT_DEFAULTS,
  TABLE_NAMES,
  type TableName,
  TASK_DEFAULTS,
} from '@gable/domain';
import { and, eq, getTableColumns, inArray, lt, or, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import type { Queryable } from '../db/database';
import { documentFiles } from '../db/schema/documentFiles';
import { homes } from '../db/schema/homes';
import { documents, items, serviceEvents } from '../db/schema/records';
import { removeDocumentFiles } from '../document-pages/fileRemoval';
import { runHomeTransaction } from '../homes/homeTransaction';
import { RECORD_TABLES } from '../records/recordTables';
import type { ServerContext } from '../serverContext';

const TOMBSTONE_NAME = 'Deleted';
const TOMBSTONE_DATE = '1970-01-01';

/** Every field but the metadata, so a new field does not compile until it has a neutral value. */
const TOMBSTONE_FIELDS: { [Table in TableName]: Omit<RecordByTable[Table], keyof RecordMetadata> } =
  {
    units: { label: TOMBSTONE_NAME },
    contractors: { ...CONTRACTOR_DEFAULTS, name: TOMBSTONE_NAME },
    items: { ...ITEM_DEFAULTS, name: TOMBSTONE_NAME },
    documents: {
      ...DOCUMENT_DEFAULTS,
      title: TOMBSTONE_NAME,
      ...EMPTY_FILE_FIELDS,
      createdBy: null,
    },
    serviceEvents: { ...SERVICE_EVENT_DEFAULTS, description: TOMBSTONE_NAME, date: TOMBSTONE_DATE },
    tasks: {
      ...TASK_DEFAULTS,
      title: TOMBSTONE_NAME,
      anchorDay: null,
      ...OPEN_TASK_FIELDS,
    },
    expenses: { ...EXPENSE_DEFAULTS, date: TOMBSTONE_DATE, amountCents: 0 },
    projects: { ...PROJECT_DEFAULTS, title: TOMBSTONE_NAME, ...EMPTY_SHARE_FIELDS },
  };

/** The condition that a record was deleted before `cutoff` and is not a tombstone yet. */
function isPurgeable(tableName: TableName, cutoff: string): SQL | undefined {
  const table = RECORD_TABLES[tableName];
  const columns: Record<string, AnyPgColumn> = getTableColumns(table);
  const differences = Object.entries(TOMBSTONE_FIELDS[tableName]).map(
    ([key, value]) => sql`${columns[key]} is distinct from ${sql.param(value, columns[key])}`,
  );
  return and(lt(table.deletedAt, cutoff), or(...differences));
}

/** An item's service events and photos are reachable only through it, so they expire with it. */
async function expireItemDependents(db: Queryable, cutoff: string): Promise<void> {
  const deletion = { deletedAt: sql`${items.deletedAt}` };
  const isItemExpired = lt(items.deletedAt, cutoff);
  await db
    .update(serviceEvents)
    .set(deletion)
    .from(items)
    .where(and(eq(serviceEvents.itemId, items.id), isItemExpired));
  await db
    .update(documents)
    .set(deletion)
    .from(items)
    .where(and(eq(documents.itemId, items.id), eq(documents.type, 'photo'), isItemExpired));
}

/**
 * Erases the content of the records that are past the restore window. Their rows stay as tombstones
 * with a new revision, so that links remain valid and phones erase their copies too.
 */
export async function purgeDeletedRecords(context: ServerContext): Promise<void> {
  const { db } = context;
  const cutoff = new Date(Date.now() - RESTORE_WINDOW_DAYS * MILLISECONDS_PER_DAY).toISOString();

  await expireItemDependents(db, cutoff);
  for (const tableName of TABLE_NAMES) {
    const table = RECORD_TABLES[tableName];
    const condition = isPurgeable(tableName, cutoff);
    const owners = await db
      .select({ homeId: homes.id, userId: homes.ownerId })
      .from(homes)
      .where(inArray(homes.id, db.select({ homeId: table.homeId }).from(table).where(condition)));

    for (const owner of owners) {
      await runHomeTransaction(context, owner, async ({ transaction, revision, now }) => {
        await transaction
          .update(table)
          .set({ ...TOMBSTONE_FIELDS[tableName], revision, updatedAt: now })
          .where(and(eq(table.homeId, owner.homeId), condition));
      });
    }
  }

  // Selected by age, not by the updates above, so that a retry finishes an interrupted run.
  const expiredFiles = await db
    .selectDistinct({ documentId: documents.id })
    .from(documentFiles)
    .innerJoin(documents, eq(documents.id, documentFiles.documentId))
    .where(lt(documents.deletedAt, cutoff));
  await removeDocumentFiles(
    context,
    expiredFiles.map((file) => file.documentId),
  );
}
