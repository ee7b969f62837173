import { useWindowDimensions } from 'react-native';

/** At 100% text size. */
const MIN_REGULAR_WINDOW_WIDTH = 375;

/** Returns whether the window is narrow relative to the system text size. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WINDOW_WIDTH * fontScale;
}
