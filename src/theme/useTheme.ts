import { createContext, use } from 'react';

import { COLORS, type Colors, type ColorScheme } from './colors';
import { SHADOWS, type Shadows } from './shadows';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  shadows: Shadows;
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { colorScheme: 'dark', colors: COLORS.dark, shadows: SHADOWS.dark },
  light: { colorScheme: 'light', colors: COLORS.light, shadows: SHADOWS.light },
};

export function useTheme(): Theme {
  return THEMES[use(ColorSchemeContext)];
}
