import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { type AppTheme, DARK_THEME, LIGHT_THEME } from './theme';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Builds a component's StyleSheet for both themes, and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
