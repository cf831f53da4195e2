import {
  describeRecurrence,
  formatShortDate,
  needsNewItem,
  type PlannedEntry,
  type PlannedTask,
} from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHome } from '../../hooks/core/useOpenHome';
import { useToday } from '../../hooks/core/useToday';
import { getCatalogEntryAppearance } from '../../styles/appearance';
import { SPACING } from '../../styles/theme';
import { RowCard } from '../data/Card';
import { ListRow } from '../data/ListRow';
import { CheckboxIcon } from '../ui/CheckboxIcon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { TextBadge } from '../ui/TextBadge';
import { Touchable } from '../ui/Touchable';

interface PlannedEntryCardProps {
  plannedEntry: PlannedEntry;
  excludedTitles: string[];
  onToggleTask: (title: string) => void;
}

export function PlannedEntryCard({
  plannedEntry,
  excludedTitles,
  onToggleTask,
}: PlannedEntryCardProps): ReactElement {
  const { entry, existingItem, tasks } = plannedEntry;
  return (
    <RowCard>
      <View style={styles.header}>
        <IconTile {...getCatalogEntryAppearance(entry)} size={ICON_SIZE} />
        <Text role="heading" variant="button" numberOfLines={2} style={styles.name}>
          {existingItem?.name ?? entry.name}
        </Text>
        {needsNewItem(plannedEntry) && <TextBadge label="New item" tone="accent" />}
      </View>
      {tasks.map((task) => (
        <PlannedTaskRow
          key={task.title}
          task={task}
          isSelected={!excludedTitles.includes(task.title)}
          onPress={() => onToggleTask(task.title)}
        />
      ))}
    </RowCard>
  );
}

interface PlannedTaskRowProps {
  task: PlannedTask;
  isSelected: boolean;
  onPress: () => void;
}

function PlannedTaskRow({ task, isSelected, onPress }: PlannedTaskRowProps): ReactElement {
  const home = useHome();
  const today = useToday();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        leading={
          <View style={styles.checkbox}>
            <CheckboxIcon isChecked={isSelected} size={24} />
          </View>
        }
        title={task.title}
        subtitleIcon="repeat"
        subtitle={describeRecurrence(task, home) ?? undefined}
        value={<TextBadge label={formatShortDate(task.due, today)} tone="muted" />}
      />
    </Touchable>
  );
}

const ICON_SIZE = 32;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1, minWidth: '45%' },
  checkbox: { width: ICON_SIZE, alignItems: 'center' },
});
