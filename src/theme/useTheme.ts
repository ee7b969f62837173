import { createContext, use } from 'react';

import { COLORS, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export function useTheme(): Theme {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}
