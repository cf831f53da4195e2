import {
  buildTaskServiceFields,
  type CalendarDate,
  findTaskServiceEvent,
  isMileageTask,
  type Task,
} from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useHome, useRecords } from '../../hooks/core/useOpenHome';
import { useToday } from '../../hooks/core/useToday';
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
  const home = useHome();
  const today = useToday();
  const event = findTaskServiceEvent(task, useRecords('serviceEvents'));
  if (event)
    return (
      <RowCard>
        <ServiceEventRow event={event} />
      </RowCard>
    );

  // A task does not store its reading, and the car's is accurate only on the day of completion.
  const odometer = isMileageTask(task) && completedOn === today ? home.odometer : null;
  const initialFields = buildTaskServiceFields(task, completedOn, odometer);
  return (
    <Button
      icon="wrench"
      label="Log service"
      onPress={() => navigation.navigate('ServiceEventForm', { initialFields })}
    />
  );
}
