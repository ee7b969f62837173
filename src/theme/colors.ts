const darkColors = {
  background: '#0B0D17',
  surface: '#151927',
  surfaceRaised: '#1E2335',
  inputBackground: '#0E111C',
  border: '#FFFFFF14',
  borderStrong: '#FFFFFF29',
  textPrimary: '#F7F7FB',
  textSecondary: '#B3B9CC',
  textTertiary: '#8D95AD',
  accent: '#FF8A65',
  textOnAccent: '#240B05',
  textOnBrand: '#240B05',
  success: '#4FDD9B',
  warning: '#FFC24B',
  error: '#FF7085',
  info: '#6DB4FF',
  activity: '#5BE08A',
  heart: '#FF6685',
  vitals: '#3FD9DB',
  body: '#C39BFF',
  sleep: '#8C9BFF',
  nutrition: '#FFB547',
  wellbeing: '#F59BE0',
};

/** Each metric category is also a color name. */
export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'dark' | 'light';

const lightColors: Colors = {
  background: '#F7F4F2',
  surface: '#FFFFFF',
  surfaceRaised: '#F0ECE9',
  inputBackground: '#F7F4F2',
  border: '#1E141412',
  borderStrong: '#1E141429',
  textPrimary: '#171A26',
  textSecondary: '#4A5064',
  textTertiary: '#626980',
  accent: '#BF3F19',
  textOnAccent: '#FFFFFF',
  textOnBrand: '#240B05',
  success: '#0B7A4B',
  warning: '#8F5B00',
  error: '#C4243F',
  info: '#1763C2',
  activity: '#148A45',
  heart: '#DC2A55',
  vitals: '#08858C',
  body: '#8447DB',
  sleep: '#4A57D9',
  nutrition: '#B86A00',
  wellbeing: '#B5339A',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** Returns `hexColor` ("#RRGGBB") with an alpha channel. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
