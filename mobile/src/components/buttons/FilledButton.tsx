import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '../../styles/appearance';
import { type AppTheme, RADIUS, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSecondary';

export interface FilledButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers, when the icon carries part of the meaning. */
  accessibilityLabel?: string;
  isPending?: boolean;
  isDisabled?: boolean;
}

function getButtonColors(
  { colors, tones }: AppTheme,
  variant: ButtonVariant,
): { backgroundColor: string; color: string } {
  return {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    secondary: { backgroundColor: tones.accent.tint, color: tones.accent.text },
    danger: { backgroundColor: tones.danger.text, color: colors.background },
    dangerSecondary: { backgroundColor: tones.danger.tint, color: tones.danger.text },
  }[variant];
}

export function FilledButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isPending = false,
  isDisabled = false,
}: FilledButtonProps): ReactElement {
  const { backgroundColor, color } = getButtonColors(useAppTheme(), variant);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      {isPending && <ActivityIndicator color={color} aria-hidden />}
      {!isPending && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="button" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
