import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../styles/appearance';
import { RADIUS, SPACING, type Tone, TOUCH_TARGET } from '../../styles/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  tone?: Tone;
  color?: string;
  trailingIcon?: IconName;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  tone = 'accent',
  color,
  trailingIcon,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={onPress} style={styles.button}>
      <Text variant="labelStrong" tone={tone} color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    // The label, not the touch target, aligns with the content around it.
    paddingHorizontal: SPACING.sm,
    marginHorizontal: -SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
