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
