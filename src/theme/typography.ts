import type { TextStyle } from 'react-native';

import type { FontFamily } from './fonts';

type Font = Pick<TextStyle, 'fontVariant'> & { fontFamily: FontFamily };

const regular: Font = { fontFamily: 'Sora_400Regular', fontVariant: ['tabular-nums'] };
const semiBold: Font = { fontFamily: 'Sora_600SemiBold', fontVariant: ['tabular-nums'] };
const bold: Font = { fontFamily: 'Sora_700Bold', fontVariant: ['tabular-nums'] };
// Contextual ligatures would merge characters such as "://" and "__" in URLs and entity IDs.
const mono: Font = { fontFamily: 'JetBrainsMono_400Regular', fontVariant: ['no-contextual'] };

export const TYPOGRAPHY = {
  display: { ...bold, fontSize: 32, lineHeight: 39, letterSpacing: -0.9 },
  title: { ...bold, fontSize: 28, lineHeight: 35, letterSpacing: -0.8 },
  titleSmall: { ...bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { ...semiBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  // Values have no lineHeight: a nested smaller unit would inherit it and displace the line.
  detailValue: { ...bold, fontSize: 40, letterSpacing: -1.4 },
  cardValue: { ...bold, fontSize: 27, letterSpacing: -0.9 },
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
  tabLabel: { ...semiBold, fontSize: 10, lineHeight: 14 },
  mono: { ...mono, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

const MAX_FONT_SCALE = 2;
const MAX_FONT_SIZE = 44;

/** Small text grows to 200%. Large text grows less, so a word still fits on a narrow phone. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize);
}
