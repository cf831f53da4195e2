import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { GUTTER, RADIUS, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TileProps {
  label: string;
  onPress: () => void;
}

/** Pictures in a row that scrolls from one screen edge to the other. */
export function TileStrip({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function PictureTile({
  label,
  onPress,
  children,
}: TileProps & { children: ReactNode }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().tile}>
      {children}
    </Touchable>
  );
}

export function AddTile({ label, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.tile, styles.addTile]}>
      <Icon name="plus" tone="accent" size={26} />
      <Text variant="labelStrong" tone="accent" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  tile: {
    width: 108,
    height: 132,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
