import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Undefined when the total is unknown. */
  fraction: number | undefined;
}

const BAR_HEIGHT = 6;

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.barFrame}>
      <PaperProgressBar
        aria-label={label}
        animatedValue={fraction}
        indeterminate={fraction === undefined}
        style={styles.bar}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  barFrame: { height: BAR_HEIGHT },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.round, backgroundColor: tones.accent.tint },
}));
