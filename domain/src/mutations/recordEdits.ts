import { DomainError } from '../errors';
import { RESTORE_WINDOW_DAYS } from '../limits';
import type { EditOfType, MutationContext } from './mutation';
import { RECORD_BUILDERS } from './recordBuilders';
import { listLinks } from './references';
import type { HomeState } from '../models/homeState';
import type { RecordByTable, TableName } from '../models/tables';
import { isPastRestoreWindow } from '../rules/deletion';

export type RecordEdit = EditOfType<'create' | 'update' | 'delete' | 'restore'>;

export function getExistingRecord<Table extends TableName>(
  state: HomeState,
  table: Table,
  recordId: string,
): RecordByTable[Table] {
  const record = state.records[table].get(recordId);
  if (!record) throw new DomainError('not_found', `${table} record ${recordId} does not exist`);
  return record;
}

function assertLinksExist(state: HomeState, fields: Record<string, unknown>): void {
  for (const { table, id } of listLinks(fields)) {
    if (!state.records[table].has(id)) {
      throw new DomainError(
        'missing_reference',
        `${table} record ${id} does not exist in home ${state.home.id}`,
      );
    }
  }
}

/** The version of the record that `edit` produces, or null when the edit changes nothing. */
export function buildEditedRecord<Table extends TableName>(
  state: HomeState,
  table: Table,
  edit: RecordEdit,
  { userId, now, revision }: MutationContext,
): RecordByTable[Table] | null {
  const builder = RECORD_BUILDERS[table];
  const buildContext = { userId, members: state.members };
  const { recordId } = edit;

  if (edit.type === 'create') {
    if (state.records[table].has(recordId)) {
      throw new DomainError('duplicate_id', `${table} record ${recordId} already exists`);
    }
    const metadata = {
      id: recordId,
      homeId: state.home.id,
      revision,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
    };
    const newRecord = builder.createRecord(metadata, edit.fields, buildContext);
    assertLinksExist(state, edit.fields);
    return newRecord;
  }

  const record = { ...getExistingRecord(state, table, recordId), revision, updatedAt: now };
  switch (edit.type) {
    case 'update': {
      // A purged record stays empty.
      if (isPastRestoreWindow(record, now)) return null;
      const updatedRecord = builder.updateRecord(record, edit.fields, buildContext);
      assertLinksExist(state, edit.fields);
      return updatedRecord;
    }
    case 'delete':
      return record.deletedAt === null ? { ...record, deletedAt: now } : null;
    case 'restore':
      if (isPastRestoreWindow(record, now)) {
        throw new DomainError(
          'restore_window_expired',
          `deletedAt ${record.deletedAt} is older than RESTORE_WINDOW_DAYS ${RESTORE_WINDOW_DAYS}`,
        );
      }
      return record.deletedAt === null ? null : { ...record, deletedAt: null };
  }
}
