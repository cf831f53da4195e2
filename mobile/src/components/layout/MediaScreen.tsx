import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader } from './StackHeader';
import { DARK_THEME, GUTTER, SPACING } from '../../styles/theme';
import { useAppTheme } from '../../styles/themedStyles';
import type { IconButtonProps } from '../buttons/IconButton';

interface MediaScreenProps {
  title: string;
  actions?: IconButtonProps[];
  onClose: () => void;
  /** False follows the system's theme, for a state that shows no picture. */
  isAlwaysDark?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The dark, full-screen frame of the camera, the crop and the page viewer. */
export function MediaScreen({
  title,
  actions,
  onClose,
  isAlwaysDark = true,
  footer,
  children,
}: MediaScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const systemTheme = useAppTheme();
  const theme = isAlwaysDark ? DARK_THEME : systemTheme;
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <View
        style={[
          styles.fill,
          {
            backgroundColor: theme.colors.background,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <StackHeader title={title} actions={actions} onBack={onClose} isModal />
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
