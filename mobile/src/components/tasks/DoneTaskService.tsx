import {
  buildTaskServiceFields,
  type CalendarDate,
  findTaskServiceEvent,
  type Task,
} from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRecords } from '../../hooks/core/useOpenHome';
import { Button } from '../buttons/Button';
import { RowCard } from '../data/Card';
import { ServiceEventRow } from '../service-events/ServiceEventRow';

interface DoneTaskServiceProps {
  task: Task;
  completedOn: CalendarDate;
}

/** The service that was logged for a done task, or the button that logs it. */
export function DoneTaskService({ task, completedOn }: DoneTaskServiceProps): ReactElement {
  const navigation = useAppNavigation();
  const event = findTaskServiceEvent(task, useRecords('serviceEvents'));
  if (event)
    return (
      <RowCard>
        <ServiceEventRow event={event} />
      </RowCard>
    );

  const initialFields = buildTaskServiceFields(task, completedOn, task.completedOdometer);
  return (
    <Button
      icon="wrench"
      label="Log service"
      onPress={() => navigation.navigate('ServiceEventForm', { initialFields })}
    />
  );
}
