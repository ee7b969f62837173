import { OPACITIES } from './opacities';

const darkColors = {
  background: '#0B0D17',
  surface: '#151927',
  surfaceRaised: '#1E2335',
  inputBackground: '#0E111C',
  // Gray, because a warm color blended with the navy surface loses its hue.
  tintBase: '#131317',
  border: '#FFFFFF14',
  borderStrong: '#FFFFFF29',
  track: '#343A50',
  thumb: '#FFFFFF',
  backdrop: '#000000A6',
  watchScreen: '#000000',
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
  neutral: '#A0A7BD',
  hub: '#FFB547',
  activity: '#5BE08A',
  heart: '#FF6685',
  vitals: '#3FD9DB',
  body: '#C39BFF',
  sleep: '#8C9BFF',
  nutrition: '#FFB547',
  wellbeing: '#F59BE0',
  sleepDeep: '#7159EB',
  sleepLight: '#4D94FF',
  sleepRem: '#8FE0FF',
};

/** Each metric category is also a color name. */
export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'dark' | 'light';

/** The colors that have 4.5:1 contrast as text on their own tint. */
export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

const lightColors: Colors = {
  background: '#F7F4F2',
  surface: '#FFFFFF',
  surfaceRaised: '#F0ECE9',
  inputBackground: '#F7F4F2',
  tintBase: '#FFFFFF',
  border: '#1E141412',
  borderStrong: '#1E141429',
  track: '#D5D1CE',
  thumb: '#FFFFFF',
  backdrop: '#171A2673',
  watchScreen: '#000000',
  textPrimary: '#171A26',
  textSecondary: '#4A5064',
  textTertiary: '#5E657B',
  accent: '#B73B15',
  textOnAccent: '#FFFFFF',
  textOnBrand: '#240B05',
  success: '#0A7347',
  warning: '#8F5B00',
  error: '#BF223D',
  info: '#1763C2',
  neutral: '#565C72',
  hub: '#A35E00',
  activity: '#117F3F',
  heart: '#D1224D',
  vitals: '#077A81',
  body: '#8447DB',
  sleep: '#4A57D9',
  nutrition: '#A35E00',
  wellbeing: '#B5339A',
  sleepDeep: '#35278F',
  sleepLight: '#2673EB',
  sleepRem: '#3DB5E6',
};

export const COLORS: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

const CHANNEL_OFFSETS = [1, 3, 5];

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

function parseChannel(hexColor: string, offset: number): number {
  return parseInt(hexColor.slice(offset, offset + 2), 16);
}

/** Returns `hexColor` ("#RRGGBB") with an alpha channel. `opacity` is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return hexColor + formatChannel(opacity * 255);
}

/** Returns the opaque result of drawing `topColor` at `opacity` on `baseColor` (both "#RRGGBB"). */
export function blendColors(baseColor: string, topColor: string, opacity: number): string {
  const channels = CHANNEL_OFFSETS.map(
    (offset) =>
      parseChannel(baseColor, offset) * (1 - opacity) + parseChannel(topColor, offset) * opacity,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

/** Returns a background for text. It is opaque, so contrast does not depend on what is behind it. */
export function getTint(colors: Colors, colorName: ColorName): string {
  return blendColors(colors.tintBase, colors[colorName], OPACITIES.tint);
}
