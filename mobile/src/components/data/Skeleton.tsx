import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowCard } from './Card';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';

export function Skeleton({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      <RowCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.titleLine]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </RowCard>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  tile: { width: 40, height: 40, borderRadius: RADIUS.card, backgroundColor: tones.muted.tint },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '40%', height: 12, borderRadius: RADIUS.round, backgroundColor: tones.muted.tint },
  titleLine: { width: '65%' },
}));
