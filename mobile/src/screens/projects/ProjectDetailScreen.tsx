import { formatAmount, formatShortDate, isProjectClosed, type Project } from '@gable/domain';
import { type ReactElement, useState } from 'react';

import { FilledButton } from '../../components/buttons/FilledButton';
import { TextButton } from '../../components/buttons/TextButton';
import { ContractorCard } from '../../components/contractors/ContractorCard';
import { Card } from '../../components/data/Card';
import { RecordTitle } from '../../components/data/RecordTitle';
import { Columns } from '../../components/layout/Columns';
import { DeletedRecordScreen } from '../../components/layout/DeletedRecordScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { DoneProjectService } from '../../components/projects/DoneProjectService';
import { LinkedItemsCard } from '../../components/projects/LinkedItemsCard';
import { PlanTile } from '../../components/projects/PlanTile';
import { ShareDialog } from '../../components/projects/ShareDialog';
import { SharedLinkSection } from '../../components/projects/SharedLinkSection';
import { StatusProgress } from '../../components/projects/StatusProgress';
import { ActionErrorNotice, Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useIsCompact } from '../../hooks/core/useIsCompact';
import { useCurrency, useRecord } from '../../hooks/core/useOpenHome';
import { useDeleteRecord } from '../../hooks/core/useRecordActions';
import { useToday } from '../../hooks/core/useToday';
import { useCloseProject } from '../../hooks/projects/useCloseProject';
import { useProjectShare } from '../../hooks/projects/useProjectShare';
import type { RouteProps } from '../../navigation/routes';

const MIN_SIDE_BY_SIDE_WIDTH = 340;

export function ProjectDetailScreen({ route }: RouteProps<'ProjectDetail'>): ReactElement {
  const project = useRecord('projects', route.params.projectId);
  return project ? <ProjectDetail project={project} /> : <DeletedRecordScreen table="projects" />;
}

function ProjectDetail({ project }: { project: Project }): ReactElement {
  const { id: projectId, title, scope, status, estimateCents, scheduledDate } = project;
  const navigation = useAppNavigation();
  const today = useToday();
  const currency = useCurrency();
  const isNarrow = useIsCompact(MIN_SIDE_BY_SIDE_WIDTH);
  const deleteRecord = useDeleteRecord();
  const closeProject = useCloseProject(project);
  const share = useProjectShare(project);
  const [isShareDialogOpen, setIsShareDialogOpen] = useState(false);
  const editProject = (): void => navigation.navigate('ProjectForm', { projectId });
  const isScheduled = status === 'scheduled';

  return (
    <StackScreen
      title="Project"
      actions={[{ icon: 'pencil-outline', label: 'Edit project', onPress: editProject }]}
      footer={
        <>
          <ActionErrorNotice action={share.creation} />
          <ActionErrorNotice action={share.revocation} />
          <Columns weights={[3, 4]}>
            {isScheduled && (
              <FilledButton
                variant="secondary"
                icon={isNarrow ? undefined : 'check'}
                label="Mark done"
                onPress={() => closeProject('done')}
              />
            )}
            <FilledButton
              variant={isProjectClosed(status) ? 'secondary' : 'primary'}
              icon="export-variant"
              label="Share with pro"
              isPending={share.creation.isPending}
              onPress={() => setIsShareDialogOpen(true)}
            />
          </Columns>
        </>
      }
    >
      <ScrollContent>
        <RecordTitle title={title} />
        <StatusProgress status={status} />
        <Columns minScreenWidth={MIN_SIDE_BY_SIDE_WIDTH}>
          <PlanTile
            label="Estimate"
            value={estimateCents === null ? null : formatAmount(estimateCents, currency)}
            placeholder="Add estimate"
            onPress={editProject}
          />
          <PlanTile
            label="Scheduled"
            value={scheduledDate && formatShortDate(scheduledDate, today)}
            placeholder="Set a date"
            onPress={editProject}
          />
        </Columns>
        {status === 'done' && <DoneProjectService project={project} />}
        {!isScheduled && !isProjectClosed(status) && (
          <Notice
            icon="information-outline"
            tone="accent"
            message="You can mark it done once it has an estimate and a date."
          />
        )}
        {scope !== '' && (
          <Card>
            <Text selectable>{scope}</Text>
          </Card>
        )}
        <ContractorCard contractorId={project.contractorId} />
        <LinkedItemsCard itemIds={project.itemIds} />
        <SharedLinkSection share={share} />
        {isScheduled && (
          <TextButton label="Cancel project" onPress={() => closeProject('cancelled')} />
        )}
        <TextButton
          tone="danger"
          label="Delete project"
          onPress={() => deleteRecord('projects', projectId, title)}
        />
      </ScrollContent>
      {isShareDialogOpen && (
        <ShareDialog share={share} onDismiss={() => setIsShareDialogOpen(false)} />
      )}
    </StackScreen>
  );
}
