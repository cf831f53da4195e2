import {
  addDays,
  type CalendarDate,
  type DueEntry,
  type DueKind,
  EXPIRY_REMINDER_DAYS,
  formatShortDate,
  joinParts,
} from '@gable/domain';
import type { ReactElement } from 'react';

import { useOpenDestination } from '../../hooks/core/useOpenDestination';
import { useToday } from '../../hooks/core/useToday';
import { type Appearance, DOCUMENT_APPEARANCES, TASK_APPEARANCE } from '../../styles/appearance';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';

interface DueEntryRowProps {
  entry: DueEntry;
  /** The date of the due list that shows this row, to which Back returns. */
  dueListDate?: CalendarDate;
}

const APPEARANCES: Record<DueKind, Appearance> = {
  task: TASK_APPEARANCE,
  warranty: DOCUMENT_APPEARANCES.warranty,
  policy: DOCUMENT_APPEARANCES.insurance,
};

export function DueEntryRow({ entry, dueListDate }: DueEntryRowProps): ReactElement {
  const today = useToday();
  const openDestination = useOpenDestination();
  const { id, table, kind, name, homeId, homeName, reminderDate } = entry;
  const endDate = formatShortDate(addDays(reminderDate, EXPIRY_REMINDER_DAYS), today);
  const expiry = {
    task: null,
    warranty: `Warranty ends ${endDate}`,
    policy: `Policy ends ${endDate}`,
  }[kind];

  return (
    <ListRow
      leading={<IconTile {...APPEARANCES[kind]} />}
      title={name}
      subtitle={joinParts([expiry, homeName], '\n')}
      hasChevron
      onPress={() => openDestination({ type: 'record', homeId, table, recordId: id, dueListDate })}
    />
  );
}
