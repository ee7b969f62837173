// The config plugins load this module in Node, so it imports nothing.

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
  segmentTrack: '#151927',
  segment: '#343A50',
  backdrop: '#000000A6',
  watchScreen: '#000000',
  textPrimary: '#F7F7FB',
  textSecondary: '#B3B9CC',
  textTertiary: '#8D95AD',
  /** For text and icons. */
  accent: '#FF8A65',
  /** For toggles and other controls that only their fill identifies, which needs 3:1 contrast. */
  accentFill: '#FF8A65',
  buttonFill: '#FF8A65',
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
  segmentTrack: '#EDE8E4',
  segment: '#FFFFFF',
  backdrop: '#171A2673',
  watchScreen: '#000000',
  textPrimary: '#171A26',
  textSecondary: '#4A5064',
  textTertiary: '#5E657B',
  accent: '#B73B15',
  accentFill: '#F2683C',
  buttonFill: '#FF8A65',
  textOnAccent: '#240B05',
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

/** The same in both color schemes. `start` and `end` are fractions of the filled shape's size. */
export const BRAND_GRADIENT = {
  colors: ['#FF5C8A', '#FF8A5C', '#FFC55C'],
  start: { x: 0, y: 0.15 },
  end: { x: 1, y: 0.85 },
} as const;

/** The radial gradients in the top corners of every screen. `opacity` applies at the center. */
export const BACKGROUND_GLOWS = [
  { centerX: '0%', color: '#FF5C8A', opacity: 0.13 },
  { centerX: '100%', color: '#FFB547', opacity: 0.11 },
] as const;

export const OPACITIES = {
  tint: 0.13,
  iconTile: 0.15,
  tintBorder: 0.35,
  chartFill: 0.32,
  disabled: 0.45,
  pressed: 0.75,
  /** High enough to keep the labels legible on Android, where the bar is not blurred. */
  tabBar: 0.88,
} as const;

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

export const SPACING = {
  micro: 2,
  tiny: 4,
  small: 8,
  medium: 12,
  large: 16,
  extraLarge: 24,
  huge: 32,
  rowPadding: 11,
  cardPadding: 14,
  screenMargin: 16,
  /** Aligns text outside a card optically with the card's rounded edge. */
  textInset: 4,
} as const;

export const RADII = {
  small: 8,
  input: 16,
  button: 18,
  card: 22,
  sheet: 30,
  full: 999,
} as const;

export const SIZES = {
  border: 1,
  borderThick: 2,
  track: 5,
  selectionMark: 24,
  touchTarget: 44,
  input: 52,
  button: 54,
  row: 56,
  syncButton: 56,
  tabBar: 68,
  maxDialogWidth: 380,
  maxContentWidth: 560,
} as const;

export const ICON_SIZES = { tiny: 13, small: 16, medium: 20, large: 24, huge: 30 } as const;

export type FontFamily =
  'Sora_400Regular' | 'Sora_600SemiBold' | 'Sora_700Bold' | 'JetBrainsMono_400Regular';

interface Font {
  fontFamily: FontFamily;
  fontVariant?: 'tabular-nums'[];
}

const regular: Font = { fontFamily: 'Sora_400Regular', fontVariant: ['tabular-nums'] };
const semiBold: Font = { fontFamily: 'Sora_600SemiBold', fontVariant: ['tabular-nums'] };
const bold: Font = { fontFamily: 'Sora_700Bold', fontVariant: ['tabular-nums'] };
const mono: Font = { fontFamily: 'JetBrainsMono_400Regular' };

export const TYPOGRAPHY = {
  display: { ...bold, fontSize: 32, lineHeight: 39, letterSpacing: -0.9 },
  title: { ...bold, fontSize: 28, lineHeight: 35, letterSpacing: -0.8 },
  titleSmall: { ...bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { ...semiBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  // Values have no lineHeight: a nested smaller unit would inherit it and displace the line.
  detailValue: { ...bold, fontSize: 40, letterSpacing: -1.4 },
  cardValue: { ...bold, fontSize: 27, letterSpacing: -0.9 },
  narrowCardValue: { ...bold, fontSize: 22, letterSpacing: -0.8 },
  rowValue: { ...bold, fontSize: 17, letterSpacing: -0.2 },
  button: { ...bold, fontSize: 16, lineHeight: 21 },
  row: { ...semiBold, fontSize: 15, lineHeight: 20 },
  bodyLarge: { ...regular, fontSize: 15, lineHeight: 22 },
  body: { ...regular, fontSize: 14, lineHeight: 20 },
  bodySmall: { ...regular, fontSize: 13, lineHeight: 18 },
  label: { ...semiBold, fontSize: 13, lineHeight: 18 },
  caption: { ...regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { ...semiBold, fontSize: 12, lineHeight: 17 },
  footnote: { ...regular, fontSize: 11, lineHeight: 15 },
  badge: { ...semiBold, fontSize: 11, lineHeight: 15 },
  sectionLabel: {
    ...bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  /** Has no lineHeight, because it can be nested in a `label`. */
  proMark: { ...bold, fontSize: 9, letterSpacing: 0.8, textTransform: 'uppercase' },
  tabLabel: { ...semiBold, fontSize: 10, lineHeight: 14 },
  mono: { ...mono, fontSize: 12, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const DURATIONS_MS = { fast: 150, medium: 250, slow: 350 } as const;
