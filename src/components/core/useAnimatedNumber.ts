import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { TIMINGS } from '@/theme/motion';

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
