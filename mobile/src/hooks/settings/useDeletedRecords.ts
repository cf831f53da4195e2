import {
  compareStrings,
  getRecordName,
  isPastRestoreWindow,
  isSkippedTask,
  RECORD_NOUNS,
  type RecordMaps,
  TABLE_NAMES,
  type TableName,
} from '@gable/domain';
import { useMemo } from 'react';

import { useHomeState } from '../core/useOpenHome';

export interface DeletedRecord {
  id: string;
  table: TableName;
  name: string;
  deletedAt: string;
}

function listDeletedRecords(records: RecordMaps): DeletedRecord[] {
  const now = new Date().toISOString();
  const deletedRecords: DeletedRecord[] = [];
  for (const table of TABLE_NAMES) {
    for (const record of records[table].values()) {
      if (record.deletedAt === null || isPastRestoreWindow(record, now)) continue;
      // Skipping an occurrence also sets `deletedAt`, but the task lives on in its successor.
      if (isSkippedTask(records.tasks, record.id)) continue;
      const name = getRecordName(record) || `Unnamed ${RECORD_NOUNS[table]}`;
      deletedRecords.push({ id: record.id, table, name, deletedAt: record.deletedAt });
    }
  }
  return deletedRecords.sort((left, right) => compareStrings(right.deletedAt, left.deletedAt));
}

/** The open home's records that can still be restored, latest deletion first. */
export function useDeletedRecords(): DeletedRecord[] {
  const records = useHomeState((state) => state.records);
  return useMemo(() => listDeletedRecords(records), [records]);
}
