import { type MaintenanceSuggestion, needsNewItem } from '@gable/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCatalogEntryAppearance } from '../../styles/appearance';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { CheckboxIcon } from '../ui/CheckboxIcon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ChecklistTileProps {
  suggestion: MaintenanceSuggestion;
  isSelected: boolean;
  onPress: () => void;
}

export function ChecklistTile({
  suggestion,
  isSelected,
  onPress,
}: ChecklistTileProps): ReactElement {
  const styles = useStyles();
  const { entry, missingTasks } = suggestion;
  const { icon, tone } = getCatalogEntryAppearance(entry);
  const isAdded = missingTasks.length === 0 && !needsNewItem(suggestion);

  return (
    <Touchable
      role="checkbox"
      aria-label={isAdded ? `${entry.name}, added` : entry.name}
      aria-checked={isSelected || isAdded}
      disabled={isAdded}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <IconTile icon={icon} tone={isAdded ? 'muted' : tone} />
      <View>
        <Text variant="label" tone={isAdded ? 'muted' : undefined} isCentered>
          {entry.name}
        </Text>
        {isAdded && (
          <Text variant="badge" tone="success" isCentered>
            Added
          </Text>
        )}
      </View>
      {!isAdded && (
        <View style={styles.checkbox}>
          <CheckboxIcon isChecked={isSelected} size={20} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.menuRow },
  checkbox: { position: 'absolute', top: 6, right: 6 },
}));
