import { formatInteger } from '@gable/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';
import { Text } from '../ui/Text';

interface UrgencyBandProps {
  title: string;
  count: number;
  tone: Tone;
}

/** The tinted first row of a card. */
export function UrgencyBand({ title, count, tone }: UrgencyBandProps): ReactElement {
  const { text, tint } = useAppTheme().tones[tone];
  return (
    <View style={[styles.band, { backgroundColor: tint }]}>
      <View style={[styles.dot, { backgroundColor: text }]} />
      <Text
        role="heading"
        variant="labelStrong"
        tone={tone}
        style={styles.title}
      >{`${title} · ${formatInteger(count)}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round },
  title: { flexShrink: 1 },
});
