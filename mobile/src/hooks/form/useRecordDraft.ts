import {
  buildCreateEdit,
  buildUpdateEdit,
  type Edit,
  type FieldsByTable,
  type RecordByTable,
  type TableName,
} from '@gable/domain';
import { useState } from 'react';

import { pickChangedFields } from '../../utils/formValues';
import { useServices } from '../core/contexts';
import { useHomeState } from '../core/useOpenHome';

interface RecordDraft<Table extends TableName> {
  recordId: string;
  /** The record as it was when the form opened; undefined for a new one. */
  initialRecord: RecordByTable[Table] | undefined;
  /** A create, an update of the changed fields, or nothing. */
  buildEdits: (fields: Partial<FieldsByTable[Table]>) => Edit[];
}

/** The record that a form edits or, without `existingId`, creates. */
export function useRecordDraft<Table extends TableName>(
  table: Table,
  existingId: string | undefined,
): RecordDraft<Table> {
  const { createId } = useServices();
  const [recordId] = useState(() => existingId ?? createId());
  const [initialRecord] = useState(useHomeState((state) => state.records[table].get(recordId)));

  function buildEdits(fields: Partial<FieldsByTable[Table]>): Edit[] {
    if (!initialRecord) return [buildCreateEdit(table, recordId, fields)];
    const changedFields = pickChangedFields(initialRecord, fields);
    return Object.keys(changedFields).length > 0
      ? [buildUpdateEdit(table, recordId, changedFields)]
      : [];
  }

  return { recordId, initialRecord, buildEdits };
}
