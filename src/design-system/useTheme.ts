import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './themes';

/** A context, because `useColorScheme` would add a system listener for every text and icon. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a component's styles once per theme, and returns the hook that selects them. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightTheme);
  const darkStyles = buildStyles(darkTheme);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
