import type { ReactElement } from 'react';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '@/theme/motion';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { playImpactHaptic } from './feedback';
import { PressableScale } from './PressableScale';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 23;
const THUMB_MAX_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface ToggleProps {
  /** The accessible name; it is not drawn. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A controlled switch: it moves only when `isOn` changes, so the parent can decline a change. */
export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps): ReactElement {
  const { track, accentFill } = useTheme().colors;
  const styles = useStyles();
  const progress = useAnimatedNumber(isOn ? 1 : 0);
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [track, accentFill]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_MAX_OFFSET }],
  }));

  function handlePress(): void {
    playImpactHaptic();
    onChange(!isOn);
  }

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={handlePress}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADII.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.full,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
  },
}));
