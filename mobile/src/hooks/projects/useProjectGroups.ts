import { compareScheduledDates, isProjectClosed, type Project, sortByText } from '@gable/domain';
import { useMemo } from 'react';

import type { ListGroup } from '../../components/data/GroupedList';
import { useRecords } from '../core/useOpenHome';

function groupProjects(projects: Project[]): ListGroup<Project>[] {
  const projectsByTitle = sortByText(projects, (project) => project.title);
  return [
    {
      title: 'Scheduled',
      rows: projectsByTitle
        .filter(({ status }) => status === 'scheduled')
        .sort(compareScheduledDates),
    },
    {
      title: 'Planning',
      rows: projectsByTitle.filter(({ status }) => status === 'draft' || status === 'estimated'),
    },
    {
      title: 'Past',
      rows: projectsByTitle
        .filter(({ status }) => isProjectClosed(status))
        .sort((left, right) => compareScheduledDates(right, left)),
    },
  ].filter((group) => group.rows.length > 0);
}

/** The non-empty groups of the project list. */
export function useProjectGroups(): ListGroup<Project>[] {
  const projects = useRecords('projects');
  return useMemo(() => groupProjects(projects), [projects]);
}
