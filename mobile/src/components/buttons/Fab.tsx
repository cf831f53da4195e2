import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../styles/appearance';
import { FAB_SIZE, RADIUS, SHADOWS } from '../../styles/theme';
import { createThemedStyles, useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export interface FabProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function Fab({ label, onPress, icon = 'plus' }: FabProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.surface}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon name={icon} size={28} color={colors.onPrimary} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    alignSelf: 'flex-end',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  button: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
}));
