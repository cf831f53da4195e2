import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../styles/appearance';
import { RADIUS, type Tone, TOUCH_TARGET } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Draws the button as a tile, to set it apart from the row that it ends. */
  isTinted?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'accent',
  isTinted = false,
}: IconButtonProps): ReactElement {
  const tileStyle = { backgroundColor: useAppTheme().tones[tone].tint, borderRadius: RADIUS.card };
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, isTinted && tileStyle]}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
