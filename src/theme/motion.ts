import { Easing } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`, which skips to the end value under reduced motion. */
export const TIMINGS = {
  fast: { duration: 150, easing },
  medium: { duration: 250, easing },
  slow: { duration: 350, easing },
} as const;
