import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TIMINGS } from '@/theme/motion';

import { useAnimatedNumber } from './useAnimatedNumber';

/** Shorter movements remain presses on the header's buttons. */
const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 100;
/** In points per second. */
const DISMISS_VELOCITY = 900;

interface SheetMotion {
  dragGesture: PanGesture;
  motionStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Slides a sheet in and out with `isVisible`, and calls `onClose` after a downward drag. */
export function useSheetMotion(isVisible: boolean, onClose: () => void): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const slideOffset = useAnimatedNumber(isVisible ? 0 : windowHeight, windowHeight);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isPastThreshold = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isCompleted && isPastThreshold) scheduleOnRN(onClose);
      // Always reset, because the parent can decline to close.
      dragOffset.set(withTiming(0, TIMINGS.medium));
    });

  const motionStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: slideOffset.get() + dragOffset.get() }],
  }));

  return { dragGesture, motionStyle };
}
