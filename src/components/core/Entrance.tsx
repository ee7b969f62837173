import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { TIMINGS } from '@/theme/motion';
import { SPACING } from '@/theme/tokens';

const STAGGER_DELAY_MS = 50;
const MAX_DELAY_MS = 300;

interface EntranceProps extends ViewProps {
  /** The index among siblings that mount together; a higher index starts later. */
  index?: number;
}

/** Fades and slides its children in once, on mount. */
export function Entrance({ index = 0, style, ...viewProps }: EntranceProps): ReactElement {
  const delayMs = Math.min(index * STAGGER_DELAY_MS, MAX_DELAY_MS);
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.medium }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, TIMINGS.slow)));
  }, [delayMs, progress]);

  return <Animated.View {...viewProps} style={[style, entranceStyle]} />;
}
