import type { ColorScheme } from './colors';

/** Values for the `boxShadow` style. */
export type Shadows = Record<
  'card' | 'floating' | 'sheet' | 'thumb' | 'brandGlow' | 'softGlow',
  string
>;

export const SHADOWS: Record<ColorScheme, Shadows> = {
  dark: {
    card: '0 1px 2px #00000029',
    floating: '0 10px 30px #00000080',
    sheet: '0 0 0 1px #FFFFFF29',
    thumb: '0 1px 3px #00000040',
    brandGlow: '0 6px 26px #FF6E6E59',
    softGlow: '0 4px 28px #FF6E6E24',
  },
  light: {
    card: '0 1px 4px #1E14140A',
    floating: '0 8px 24px #1E14142E',
    sheet: '0 -4px 24px #1E141429',
    thumb: '0 1px 3px #1E141440',
    brandGlow: '0 6px 22px #FF6E6E52',
    softGlow: '0 4px 24px #FF6E6E1F',
  },
};
