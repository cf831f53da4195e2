import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Snackbar } from './Snackbar';
import { GUTTER, SPACING } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themedStyles';
import { Fab, type FabProps } from '../buttons/Fab';

export interface ScreenProps {
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  fab?: FabProps;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, the FAB and the snackbar. */
export function Screen({ header, footer, fab, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <KeyboardAvoidingView behavior="padding" enabled={isFocused} style={styles.fill}>
        <View style={{ paddingTop: insets.top }}>{header}</View>
        <View style={styles.fill}>
          {children}
          <View style={styles.overlay}>
            {fab && <Fab {...fab} />}
            {isFocused && <Snackbar />}
          </View>
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    bottom: SPACING.lg,
    gap: SPACING.lg,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
