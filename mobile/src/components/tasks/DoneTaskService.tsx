import {
  buildTaskServiceFields,
  type CalendarDate,
  findTaskServiceEvent,
  type Task,
} from '@gable/domain';
import type { ReactElement } from 'react';

import { useRecords } from '../../hooks/core/useOpenHome';
import { LoggedService } from '../service-events/LoggedService';

interface DoneTaskServiceProps {
  task: Task;
  completedOn: CalendarDate;
}

export function DoneTaskService({ task, completedOn }: DoneTaskServiceProps): ReactElement {
  const serviceEvents = useRecords('serviceEvents');
  return (
    <LoggedService
      event={findTaskServiceEvent(task, serviceEvents)}
      initialFields={buildTaskServiceFields(task, completedOn, task.completedOdometer)}
    />
  );
}
