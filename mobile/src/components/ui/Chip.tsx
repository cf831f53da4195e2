import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useIsCompact } from '../../hooks/core/useIsCompact';
import type { IconName } from '../../styles/appearance';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio';
  isSelected?: boolean;
  trailingIcon?: IconName;
}

/** A 36 dp pill inside a 48 dp touch target. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const maxLineCount = useIsCompact() ? 2 : 1;
  const color = isSelected ? colors.onPrimary : colors.text;
  return (
    <Pressable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Text variant="label" color={color} numberOfLines={maxLineCount} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: 280, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  pill: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
