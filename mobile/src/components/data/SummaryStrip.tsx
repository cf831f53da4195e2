import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { Text } from '../ui/Text';

interface SummaryStripProps {
  label: string;
  value?: string;
}

export function SummaryStrip({ label, value }: SummaryStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.strip}>
      <Text variant="bodyStrong">{label}</Text>
      {value !== undefined && <Text variant="heading">{value}</Text>}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: tones.accent.tint,
  },
}));
