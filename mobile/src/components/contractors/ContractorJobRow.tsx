import type { ContractorJob } from '@gable/domain';
import type { ReactElement } from 'react';

import { ProjectRow } from '../projects/ProjectRow';
import { ServiceEventRow } from '../service-events/ServiceEventRow';
import { TaskRow } from '../tasks/TaskRow';

export function ContractorJobRow({ job }: { job: ContractorJob }): ReactElement {
  switch (job.type) {
    case 'serviceEvent':
      return <ServiceEventRow event={job.event} showsItem />;
    case 'task':
      return <TaskRow task={job.task} />;
    case 'project':
      return <ProjectRow project={job.project} />;
  }
}
