import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface OptionRowProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress: () => void;
}

/** One choice in a sheet. */
export function OptionRow({
  label,
  detail,
  leading,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="check" tone="accent" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  selectedRow: { backgroundColor: tones.accent.tint },
  texts: { flex: 1 },
}));
