import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme, useTheme } from './theme';

/** Builds a style sheet for each appearance and returns a hook that selects the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
