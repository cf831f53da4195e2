import { type MaintenanceSuggestion, splitIntoChunks } from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChecklistTile } from './ChecklistTile';
import { GUTTER, SPACING } from '../../styles/theme';

interface ChecklistGridProps {
  suggestions: MaintenanceSuggestion[];
  selectedNames: string[];
  onToggle: (entryName: string) => void;
}

/** Fits the longest word of an entry's name at a font scale of 1. */
const MIN_COLUMN_WIDTH = 108;

export function ChecklistGrid({
  suggestions,
  selectedNames,
  onToggle,
}: ChecklistGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    Math.floor((width - 2 * GUTTER) / (MIN_COLUMN_WIDTH * fontScale)),
    1,
  );

  return (
    <View style={styles.grid}>
      {splitIntoChunks(suggestions, columnCount).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((suggestion) => (
            <View
              key={suggestion.entry.name}
              style={[styles.cell, { width: `${100 / columnCount}%` }]}
            >
              <ChecklistTile
                suggestion={suggestion}
                isSelected={selectedNames.includes(suggestion.entry.name)}
                onPress={() => onToggle(suggestion.entry.name)}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  row: { flexDirection: 'row' },
  cell: { padding: SPACING.xs },
});
