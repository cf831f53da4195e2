import {
  type Edit,
  groupByKey,
  hasOdometerReading,
  listEditReferences,
  type RecordLists,
  type RecordReference,
} from '@gable/domain';
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { RECORD_TABLES } from './recordTables';
import { isAnyOf } from '../db/columns';
import type { Queryable } from '../db/database';
import { tasks } from '../db/schema/records';

function canChangeNesting(edit: Edit): boolean {
  if (!('table' in edit) || edit.table !== 'items') return false;
  return edit.type === 'restore' || ('fields' in edit && Boolean(edit.fields.parentItemId));
}

/** The ancestors and parts of the items that `edits` move, which the nesting rule reads. */
async function listHierarchyReferences(
  transaction: Queryable,
  homeId: string,
  edits: Edit[],
): Promise<RecordReference[]> {
  const itemIds = edits
    .filter(canChangeNesting)
    .flatMap(listEditReferences)
    .map((reference) => reference.id);
  if (itemIds.length === 0) return [];

  const { rows } = await transaction.execute<{ id: string }>(sql`
    with recursive
      roots as (
        select id, parent_item_id from items
        where id = any(${sql.param(itemIds)}) and home_id = ${homeId}
      ),
      ancestors as (
        table roots union
        select items.id, items.parent_item_id
        from items join ancestors on items.id = ancestors.parent_item_id
      ),
      descendants as (
        table roots union
        select items.id, items.parent_item_id
        from items join descendants on items.parent_item_id = descendants.id
      )
    select id from ancestors union select id from descendants
  `);
  return rows.map(({ id }) => ({ table: 'items', id }));
}

/** The open mileage tasks, whose due readings an odometer reading in `edits` can set. */
async function listMileageTaskReferences(
  transaction: Queryable,
  homeId: string,
  edits: Edit[],
): Promise<RecordReference[]> {
  if (!edits.some(hasOdometerReading)) return [];

  const rows = await transaction
    .select({ id: tasks.id })
    .from(tasks)
    .where(
      and(eq(tasks.homeId, homeId), isNotNull(tasks.odometerInterval), eq(tasks.status, 'open')),
    );
  return rows.map(({ id }) => ({ table: 'tasks', id }));
}

interface EditedRecords {
  records: RecordLists;
  /** The referenced ids that belong to other homes. */
  foreignRecordIds: Set<string>;
}

/** Loads only what `applyMutation` reads for `edits`, so a write costs the same in any home. */
export async function loadEditedRecords(
  transaction: Queryable,
  homeId: string,
  edits: Edit[],
): Promise<EditedRecords> {
  const references = [
    ...edits.flatMap(listEditReferences),
    ...(await listHierarchyReferences(transaction, homeId, edits)),
    ...(await listMileageTaskReferences(transaction, homeId, edits)),
  ];
  let records: RecordLists = {};
  const foreignRecordIds = new Set<string>();

  for (const [tableName, tableReferences] of groupByKey(references, ({ table }) => table)) {
    const table = RECORD_TABLES[tableName];
    const ids = tableReferences.map((reference) => reference.id);
    const rows = await transaction.select().from(table).where(isAnyOf(table.id, ids));
    records = { ...records, [tableName]: rows.filter((row) => row.homeId === homeId) };
    for (const row of rows) {
      if (row.homeId !== homeId) foreignRecordIds.add(row.id);
    }
  }
  return { records, foreignRecordIds };
}
