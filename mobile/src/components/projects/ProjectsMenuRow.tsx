import { formatInteger, isProjectClosed, type Project } from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRecords } from '../../hooks/core/useOpenHome';
import { PROJECT_APPEARANCE } from '../../styles/appearance';
import { MenuRow } from '../data/Menu';

function describeOpenProjects(projects: Project[]): string | undefined {
  const openProjects = projects.filter(({ status }) => !isProjectClosed(status));
  const scheduledCount = openProjects.filter(({ status }) => status === 'scheduled').length;
  if (scheduledCount > 0) return `${formatInteger(scheduledCount)} scheduled`;
  return openProjects.length > 0 ? `${formatInteger(openProjects.length)} open` : undefined;
}

export function ProjectsMenuRow(): ReactElement {
  const navigation = useAppNavigation();
  const projects = useRecords('projects');
  return (
    <MenuRow
      icon={PROJECT_APPEARANCE.icon}
      label="Projects"
      value={describeOpenProjects(projects)}
      onPress={() => navigation.navigate('ProjectList')}
    />
  );
}
