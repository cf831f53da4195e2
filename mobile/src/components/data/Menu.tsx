import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../styles/appearance';
import { RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MenuSectionProps {
  title: string;
  children: ReactNode;
}

/** A ruled heading over tinted rows, as on More. */
export function MenuSection({ title, children }: MenuSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function MenuRow({
  icon,
  label,
  value,
  isDestructive = false,
  onPress,
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={icon} size={24} color={isDestructive ? colors.error : colors.primary} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone={isDestructive ? 'danger' : undefined} style={styles.text}>
          {label}
        </Text>
        {value !== undefined && (
          <Text variant="detail" tone="muted" numberOfLines={1} style={styles.text}>
            {value}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: SPACING.sm },
  heading: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.menuRow,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
}));
