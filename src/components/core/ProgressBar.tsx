import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '@/theme/motion';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { type ColorName, RADII, SIZES } from '@/theme/tokens';

interface ProgressBarProps {
  /** The accessible name; it is not drawn. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

/** A determinate progress indicator. */
export function ProgressBar({
  label,
  progress,
  color = 'accentFill',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  const animatedPercentage = useAnimatedNumber(percentage);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: RADII.full, backgroundColor: colors.track },
  fill: { height: SIZES.track, borderRadius: RADII.full },
}));
