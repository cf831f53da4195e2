import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, Role, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '../../styles/themedStyles';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  /** The default is `button`. */
  role?: Role;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a ripple on Android and a highlight on iOS. */
export function Touchable({
  role = 'button',
  onPress,
  children,
  ...props
}: TouchableProps): ReactElement {
  const { pressed } = useAppTheme().colors;
  return (
    <TouchableRipple
      {...props}
      role={role}
      onPress={() => onPress()}
      rippleColor={pressed}
      underlayColor={pressed}
      borderless
    >
      <>{children}</>
    </TouchableRipple>
  );
}
