import {
  countDaysBetween,
  formatCount,
  joinParts,
  RESTORE_WINDOW_DAYS,
  type TableName,
  toCalendarDate,
} from '@gable/domain';
import type { ReactElement } from 'react';

import { useFeedback } from '../../hooks/core/contexts';
import { useActionRunner } from '../../hooks/core/useActionRunner';
import { useSaveEdits } from '../../hooks/core/useRecordActions';
import { useToday } from '../../hooks/core/useToday';
import type { DeletedRecord } from '../../hooks/settings/useDeletedRecords';
import type { IconName } from '../../styles/appearance';
import { TextButton } from '../buttons/TextButton';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';

const RECORD_KINDS: Record<TableName, { icon: IconName; label: string }> = {
  units: { icon: 'door', label: 'Unit' },
  contractors: { icon: 'account-hard-hat-outline', label: 'Contractor' },
  items: { icon: 'archive-outline', label: 'Item' },
  documents: { icon: 'file-document-outline', label: 'Document' },
  serviceEvents: { icon: 'wrench-outline', label: 'Service' },
  tasks: { icon: 'check-circle-outline', label: 'Task' },
  expenses: { icon: 'cash', label: 'Expense' },
  projects: { icon: 'clipboard-text-outline', label: 'Project' },
};

export function DeletedRecordRow({ record }: { record: DeletedRecord }): ReactElement {
  const today = useToday();
  const saveEdits = useSaveEdits();
  const runAction = useActionRunner();
  const { showSnackbar } = useFeedback();
  const { icon, label } = RECORD_KINDS[record.table];
  const remainingDayCount =
    RESTORE_WINDOW_DAYS - countDaysBetween(toCalendarDate(new Date(record.deletedAt)), today);

  async function restoreRecord(): Promise<void> {
    await saveEdits([{ type: 'restore', table: record.table, recordId: record.id }]);
    showSnackbar(`${label} restored`);
  }

  return (
    <ListRow
      leading={<IconTile icon={icon} tone="muted" />}
      title={record.name}
      subtitle={joinParts([
        label,
        remainingDayCount > 0 ? `${formatCount(remainingDayCount, 'day')} left` : 'Last day',
      ])}
      trailingControl={
        <TextButton
          label="Restore"
          accessibilityLabel={`Restore ${record.name}`}
          onPress={() => runAction(restoreRecord)}
        />
      }
    />
  );
}
