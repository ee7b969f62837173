import { type ReactElement, use } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TIMINGS } from '@/theme/motion';
import { OPACITIES, SIZES } from '@/theme/tokens';

import { TouchTrackerContext } from './DoubleTapGuard';

export interface Action {
  label: string;
  onPress: () => void;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.975;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** Accepts both taps of a double tap, as a stepper must. */
  isRepeatable?: boolean;
}

/**
 * The base of every control: a touch target of at least 44 pt that shrinks and fades while pressed.
 * It is dimmed when `disabled`, unless it is also `aria-busy`.
 */
export function PressableScale({
  style,
  isRepeatable = false,
  onPress,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const touchTracker = use(TouchTrackerContext);
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  const idleOpacity = isDimmed ? OPACITIES.disabled : 1;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [idleOpacity, OPACITIES.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  function handlePress(event: GestureResponderEvent): void {
    if (!isRepeatable) touchTracker?.blockLastTouch();
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, TIMINGS.fast))}
      onPressOut={() => pressProgress.set(withTiming(0, TIMINGS.fast))}
      style={[styles.target, style, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
