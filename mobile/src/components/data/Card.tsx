import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';

interface CardProps {
  children: ReactNode;
}

/** A bordered surface with padding, for free-form content. */
export function Card({ children }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

/** A bordered surface with a divider between its rows. With no rows it renders nothing. */
export function RowCard({ children }: CardProps): ReactElement | null {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
