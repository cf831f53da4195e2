import type { ReactElement } from 'react';

import { EmptyState } from '../../components/data/EmptyState';
import { GroupedList } from '../../components/data/GroupedList';
import { RecordListScreen } from '../../components/layout/RecordListScreen';
import { ProjectRow } from '../../components/projects/ProjectRow';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useProjectGroups } from '../../hooks/projects/useProjectGroups';

export function ProjectListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const groups = useProjectGroups();
  const addAction = { label: 'Add project', onPress: () => navigation.navigate('ProjectForm', {}) };

  return (
    <RecordListScreen title="Projects" fab={groups.length > 0 ? addAction : undefined}>
      <GroupedList
        groups={groups}
        renderRow={(project) => <ProjectRow project={project} />}
        emptyState={
          <EmptyState
            icon="clipboard-text-outline"
            title="No projects yet"
            message="Plan a bigger job, then send a pro the details and the service history."
            action={{ ...addAction, icon: 'plus' }}
          />
        }
      />
    </RecordListScreen>
  );
}
