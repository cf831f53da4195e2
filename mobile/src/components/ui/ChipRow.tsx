import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { GUTTER, SPACING } from '../../styles/theme';
import type { LabeledOption } from '../../utils/options';

interface ChipRowProps {
  /** Wraps onto more lines. By default the row scrolls from one screen edge to the other. */
  isWrapping?: boolean;
  children: ReactNode;
}

export function ChipRow({ isWrapping = false, children }: ChipRowProps): ReactElement {
  if (isWrapping) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

interface SuggestionChipsProps {
  suggestions: string[];
  onSelect: (suggestion: string) => void;
}

/** Completions for the text field above it. */
export function SuggestionChips({
  suggestions,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </ChipRow>
  );
}

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly LabeledOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isWrapping?: boolean;
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  isWrapping,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow isWrapping={isWrapping}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

/** Cancels the space between a chip's pill and the edge of its touch target. */
const CHIP_INSET = -6;

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: CHIP_INSET,
  },
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: CHIP_INSET },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
