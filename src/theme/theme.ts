import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme, SHADOWS, type Shadows } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  shadows: Shadows;
}

const THEMES: Record<ColorScheme, Theme> = {
  dark: { colorScheme: 'dark', colors: COLORS.dark, shadows: SHADOWS.dark },
  light: { colorScheme: 'light', colors: COLORS.light, shadows: SHADOWS.light },
};

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}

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
