import { RESTORE_WINDOW_DAYS } from '@gable/domain';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '../../components/data/EmptyState';
import { GroupedList } from '../../components/data/GroupedList';
import { StackScreen } from '../../components/layout/StackScreen';
import { DeletedRecordRow } from '../../components/settings/DeletedRecordRow';
import { Text } from '../../components/ui/Text';
import { useDeletedRecords } from '../../hooks/settings/useDeletedRecords';

const RETENTION_MESSAGE = `Deleted records stay here for ${RESTORE_WINDOW_DAYS} days. After that they’re erased for good.`;

export function RecentlyDeletedScreen(): ReactElement {
  const records = useDeletedRecords();
  const groups = useMemo(() => [{ title: '', rows: records }], [records]);

  return (
    <StackScreen title="Recently deleted">
      <GroupedList
        groups={groups}
        renderRow={(record) => <DeletedRecordRow record={record} />}
        header={
          records.length > 0 && (
            <Text variant="detail" tone="muted">
              {RETENTION_MESSAGE}
            </Text>
          )
        }
        emptyState={
          <EmptyState icon="delete-restore" title="Nothing deleted" message={RETENTION_MESSAGE} />
        }
      />
    </StackScreen>
  );
}
