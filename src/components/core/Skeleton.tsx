import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/theme/motion';
import { useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

const PULSE_PERIOD_MS = 1400;
const PULSE_OPACITIES = [0.55, 0.25, 0.55];

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof RADII;
}

/** A pulsing placeholder. It is hidden from screen readers, so label the container that loads. */
export function Skeleton({
  height,
  width = '100%',
  radius = 'small',
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const progress = useLoopProgress(true, PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], PULSE_OPACITIES),
  }));
  const shapeStyle = { width, height, borderRadius: RADII[radius], backgroundColor: colors.track };
  return <Animated.View aria-hidden style={[shapeStyle, pulseStyle]} />;
}
