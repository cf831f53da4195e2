import { formatCount, type Item, joinParts } from '@gable/domain';
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useItemSuggestion } from '../../hooks/maintenance/useItemSuggestion';
import { RowCard } from '../data/Card';
import { ListRow } from '../data/ListRow';
import { IconTile } from '../ui/IconTile';

/** Offers the usual tasks that `item` lacks, on its detail. */
export function SuggestedTasksCard({ item }: { item: Item }): ReactElement | null {
  const navigation = useAppNavigation();
  const suggestion = useItemSuggestion(item);
  if (!suggestion) return null;

  return (
    <RowCard>
      <ListRow
        leading={<IconTile icon="lightbulb-on-outline" tone="warning" isRound />}
        title={formatCount(suggestion.missingTasks.length, 'suggested task')}
        subtitle={joinParts(suggestion.missingTasks.map((task) => task.title))}
        hasChevron
        onPress={() => navigation.navigate('MaintenanceReview', { itemId: item.id })}
      />
    </RowCard>
  );
}
