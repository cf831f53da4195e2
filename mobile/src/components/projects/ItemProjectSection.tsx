import { isProjectClosed } from '@gable/domain';
import type { ReactElement } from 'react';

import { ProjectRow } from './ProjectRow';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useRecords } from '../../hooks/core/useOpenHome';
import { EmptyRow } from '../data/EmptyRow';
import { ExpandableRows } from '../data/ExpandableRows';
import { Section } from '../data/Section';

/** The open projects that link an item. */
export function ItemProjectSection({ itemId }: { itemId: string }): ReactElement {
  const navigation = useAppNavigation();
  const openProjects = useRecords('projects').filter(
    ({ itemIds, status }) => itemIds.includes(itemId) && !isProjectClosed(status),
  );
  const addProject = (): void =>
    navigation.navigate('ProjectForm', { initialFields: { itemIds: [itemId] } });

  return (
    <Section title="Projects" action={{ label: 'Add project', onPress: addProject }}>
      <ExpandableRows
        rows={openProjects}
        renderRow={(project) => <ProjectRow project={project} />}
      />
      {openProjects.length === 0 && (
        <EmptyRow
          icon="clipboard-text-outline"
          title="Need a pro?"
          message="Add a project to send them the job and its service history."
        />
      )}
    </Section>
  );
}
