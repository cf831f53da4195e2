import {
  formatAmount,
  formatShortDate,
  joinParts,
  type Project,
  PROJECT_STATUS_LABELS,
  type ProjectStatus,
} from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCurrency } from '../../hooks/core/useOpenHome';
import { useToday } from '../../hooks/core/useToday';
import { PROJECT_APPEARANCE } from '../../styles/appearance';
import type { Tone } from '../../styles/theme';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';
import { TextBadge } from '../ui/TextBadge';

const STATUS_TONES: Record<ProjectStatus, Tone> = {
  draft: 'muted',
  estimated: 'warning',
  scheduled: 'info',
  done: 'success',
  cancelled: 'danger',
};

export function ProjectRow({ project }: { project: Project }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const currency = useCurrency();
  const { estimateCents, scheduledDate, status } = project;

  return (
    <ListRow
      leading={<IconTile {...PROJECT_APPEARANCE} />}
      title={project.title}
      subtitle={joinParts([
        scheduledDate && formatShortDate(scheduledDate, today),
        estimateCents === null ? 'No estimate' : formatAmount(estimateCents, currency),
      ])}
      value={<TextBadge label={PROJECT_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />}
      isValueWide
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
    />
  );
}
