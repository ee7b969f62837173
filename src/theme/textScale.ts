import { useWindowDimensions } from 'react-native';

import { type TextVariant, TYPOGRAPHY } from './tokens';

const MAX_FONT_SCALE = 2;
const MAX_FONT_SIZE = 44;

/** Small text grows to 200%. Large text grows less, so a word still fits on a narrow phone. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / TYPOGRAPHY[variant].fontSize);
}

const LARGE_FONT_SCALE = 1.3;

/** Returns whether the system text size is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** At 100% text size. */
const MIN_REGULAR_WINDOW_WIDTH = 375;

/** Returns whether the window is narrow relative to the system text size. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WINDOW_WIDTH * fontScale;
}
