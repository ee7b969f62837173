import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { TIMINGS } from '@/theme/motion';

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
