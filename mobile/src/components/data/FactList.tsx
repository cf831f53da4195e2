import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from './Card';
import { SPACING } from '../../styles/theme';
import { Text } from '../ui/Text';

export interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value: string | null | undefined | false;
}

/** A card of label and value rows. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <RowCard>
      {facts
        .filter((fact) => fact.value)
        .map(({ label, value }, index) => (
          <View key={`${index}:${label}`} accessible style={styles.row}>
            <Text variant="detail" tone="muted" style={styles.text}>
              {label}
            </Text>
            <Text variant="bodyStrong" selectable style={styles.text}>
              {value}
            </Text>
          </View>
        ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  text: { flexShrink: 1 },
});
