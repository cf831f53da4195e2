import { buildProjectServiceFields, findProjectServiceEvent, type Project } from '@gable/domain';
import type { ReactElement } from 'react';

import { useRecordMap, useRecords } from '../../hooks/core/useOpenHome';
import { useToday } from '../../hooks/core/useToday';
import { LoggedService } from '../service-events/LoggedService';

export function DoneProjectService({ project }: { project: Project }): ReactElement {
  const today = useToday();
  const items = useRecordMap('items');
  const serviceEvents = useRecords('serviceEvents');
  return (
    <LoggedService
      event={findProjectServiceEvent(project, serviceEvents)}
      initialFields={buildProjectServiceFields(project, items, today)}
    />
  );
}
