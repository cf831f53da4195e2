import { listUpcomingProjects } from '@gable/domain';
import type { ReactElement } from 'react';

import { useRecords } from '../../hooks/core/useOpenHome';
import { useToday } from '../../hooks/core/useToday';
import { ExpandableRows } from '../data/ExpandableRows';
import { UrgencyBand } from '../data/UrgencyBand';
import { ProjectRow } from '../projects/ProjectRow';

export function UpcomingProjectCard(): ReactElement {
  const projects = listUpcomingProjects(useRecords('projects'), useToday());
  return (
    <ExpandableRows
      header={<UrgencyBand title="Projects coming up" count={projects.length} tone="info" />}
      rows={projects}
      renderRow={(project) => <ProjectRow project={project} />}
    />
  );
}
