import { useWindowDimensions } from 'react-native';

/** At 100% text size. */
const MIN_INLINE_WINDOW_WIDTH = 375;

/** Returns whether a card lacks the width for a name beside its icon, or a status beside its time. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_INLINE_WINDOW_WIDTH * fontScale;
}
