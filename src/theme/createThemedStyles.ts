import { StyleSheet } from 'react-native';

import { type Theme, THEMES, useTheme } from './useTheme';

/** Calls `createStyles` once per color scheme and returns a hook that selects the active result. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(THEMES.dark)),
    light: StyleSheet.create(createStyles(THEMES.light)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
