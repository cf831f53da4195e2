import type { Edit } from './mutation';
import { deriveSuccessorId } from './taskEdits';
import { idSchema } from '../models/fields';
import type { TableName } from '../models/tables';

export interface RecordReference {
  table: TableName;
  id: string;
}

/** A link field has the same name, and the same target, in every table that has it. */
const TABLE_BY_LINK_FIELD: Record<string, TableName> = {
  unitId: 'units',
  contractorId: 'contractors',
  itemId: 'items',
  itemIds: 'items',
  parentItemId: 'items',
  documentId: 'documents',
  documentIds: 'documents',
  serviceEventId: 'serviceEvents',
};

/** The records that `fields` link to. A malformed id is left for field validation to report. */
export function listLinks(fields: Record<string, unknown>): RecordReference[] {
  return Object.entries(TABLE_BY_LINK_FIELD).flatMap(([field, table]) => {
    if (!fields[field]) return [];
    return [fields[field]].flat().flatMap((value) => {
      const id = idSchema.safeParse(value).data;
      return id ? [{ table, id }] : [];
    });
  });
}

/** The record that `edit` acts on, or null when it acts on the home. */
export function getEditTarget(edit: Edit): RecordReference | null {
  if (edit.type === 'updateHome') return null;
  return { table: 'table' in edit ? edit.table : 'tasks', id: edit.recordId };
}

/** The record that `edit` may create. */
export function getCreatedRecord(edit: Edit): RecordReference | null {
  if (edit.type === 'create') return getEditTarget(edit);
  if (edit.type === 'completeTask' || edit.type === 'skipTask') {
    return { table: 'tasks', id: deriveSuccessorId(edit.recordId) };
  }
  return null;
}

/** Every record that `edit` acts on, creates or links to. */
export function listEditReferences(edit: Edit): RecordReference[] {
  const links = 'fields' in edit ? listLinks(edit.fields) : [];
  return [getEditTarget(edit), getCreatedRecord(edit), ...links].filter(
    (reference) => reference !== null,
  );
}
