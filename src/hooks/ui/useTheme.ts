import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../config/theme';

interface Theme {
  isDark: boolean;
  colors: Colors;
}

/** Follows the system setting. */
export function useTheme(): Theme {
  const isDark = useColorScheme() === 'dark';
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS };
}

/** Builds the styles once per theme, and returns a hook that picks the current set. */
export function createStylesHook<const Styles extends Record<string, TextStyle>>(
  buildStyles: (colors: Colors) => Styles,
): () => Readonly<Styles> {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
