import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS_MS } from './tokens';

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`, which skips to the end value under reduced motion. */
export const TIMINGS = {
  fast: { duration: DURATIONS_MS.fast, easing },
  medium: { duration: DURATIONS_MS.medium, easing },
  slow: { duration: DURATIONS_MS.slow, easing },
} as const;

/** Returns a value that starts at `initialValue` and animates to each new `targetValue`. */
export function useAnimatedNumber(
  targetValue: number,
  initialValue = targetValue,
): SharedValue<number> {
  const value = useSharedValue(initialValue);

  useEffect(() => {
    value.set(withTiming(targetValue, TIMINGS.medium));
  }, [targetValue, value]);

  return value;
}

/**
 * Returns a value that runs from 0 to 1 every `periodMs` while `isActive`, then completes its
 * cycle. It stays 0 under reduced motion.
 */
export function useLoopProgress(isActive: boolean, periodMs: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isActive || isMotionReduced) return;
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
    return () => progress.set(withTiming(1, TIMINGS.slow));
  }, [isActive, isMotionReduced, periodMs, progress]);

  return progress;
}
