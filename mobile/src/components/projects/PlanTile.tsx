import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, TEXT_STYLES } from '../../styles/theme';
import { RowCard } from '../data/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PlanTileProps {
  label: string;
  value: string | null;
  /** The action that shows in place of a missing value. */
  placeholder: string;
  onPress: () => void;
}

/** A project's estimate or date. */
export function PlanTile({ label, value, placeholder, onPress }: PlanTileProps): ReactElement {
  return (
    <RowCard>
      <Touchable onPress={onPress} style={styles.tile}>
        <Text variant="detail" tone="muted">
          {label}
        </Text>
        {value === null ? (
          <Text variant="button" tone="accent" style={styles.placeholder}>
            {placeholder}
          </Text>
        ) : (
          <Text variant="subtitle" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
        )}
      </Touchable>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  tile: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.lg },
  placeholder: { lineHeight: TEXT_STYLES.subtitle.lineHeight },
});
