import type { ReactElement } from 'react';

import { useOpenTaskGroups } from '../../hooks/tasks/useTaskLists';
import { URGENCY_BANDS } from '../../utils/taskLabels';
import { EmptyRow } from '../data/EmptyRow';
import { ExpandableRows } from '../data/ExpandableRows';
import { UrgencyBand } from '../data/UrgencyBand';
import { TaskRow } from '../tasks/TaskRow';

const DASHBOARD_URGENCIES = ['overdue', 'upcoming'] as const;

export function DueTaskCards(): ReactElement {
  const groups = useOpenTaskGroups();
  if (groups.overdue.length + groups.upcoming.length === 0) {
    return (
      <EmptyRow
        icon="check-all"
        tone="success"
        title="Nothing due this week"
        message="Tasks that are overdue or due in the next 7 days show up here."
      />
    );
  }
  return (
    <>
      {DASHBOARD_URGENCIES.map((urgency) => (
        <ExpandableRows
          key={urgency}
          header={<UrgencyBand {...URGENCY_BANDS[urgency]} count={groups[urgency].length} />}
          rows={groups[urgency]}
          renderRow={(task) => <TaskRow task={task} />}
        />
      ))}
    </>
  );
}
