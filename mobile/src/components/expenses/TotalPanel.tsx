import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DisplayAmount } from './DisplayAmount';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { Text } from '../ui/Text';

interface TotalPanelProps {
  label: string;
  totalCents: number;
  children: ReactNode;
}

/** The tinted summary above a list of expenses. */
export function TotalPanel({ label, totalCents, children }: TotalPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View accessible>
        <Text variant="detail" tone="muted">
          {label}
        </Text>
        <DisplayAmount cents={totalCents} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  panel: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: tones.accent.tint,
  },
}));
