import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { RADIUS, SPACING, type Tone } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';

export interface TextBadgeProps {
  label: string;
  tone: Tone;
}

export function TextBadge({ label, tone }: TextBadgeProps): ReactElement {
  const backgroundColor = useAppTheme().tones[tone].tint;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
