import type { ServiceEvent, ServiceEventFields } from '@gable/domain';
import type { ReactElement } from 'react';

import { ServiceEventRow } from './ServiceEventRow';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { FilledButton } from '../buttons/FilledButton';
import { RowCard } from '../data/Card';

interface LoggedServiceProps {
  event: ServiceEvent | undefined;
  initialFields: Partial<ServiceEventFields>;
}

/** The service `event` of a done task or project, or the button that logs it. */
export function LoggedService({ event, initialFields }: LoggedServiceProps): ReactElement {
  const navigation = useAppNavigation();
  return event ? (
    <RowCard>
      <ServiceEventRow event={event} />
    </RowCard>
  ) : (
    <FilledButton
      icon="wrench"
      label="Log service"
      onPress={() => navigation.navigate('ServiceEventForm', { initialFields })}
    />
  );
}
