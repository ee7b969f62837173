import { createContext, type ReactElement, use, useEffect, useMemo, useState } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  type NativeGesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TIMINGS, useAnimatedNumber } from '@/theme/motion';

/** Shorter movements remain presses on the sheet's controls. */
const DRAG_ACTIVATION_DISTANCE = 8;
/** A horizontal movement of this length selects text or scrolls a row instead. */
const DRAG_FAILURE_DISTANCE = 16;
const DISMISS_DISTANCE = 100;
/** In points per second. */
const DISMISS_VELOCITY = 900;

interface BodyScroll {
  scrollGesture: NativeGesture;
  setIsScrolled: (isScrolled: boolean) => void;
}

export const BodyScrollContext = createContext<BodyScroll | null>(null);

interface SheetDrag {
  headerGesture: PanGesture;
  /** Disabled while the body is scrolled, when a downward drag scrolls it back. */
  bodyGesture: PanGesture;
  bodyScroll: BodyScroll;
  motionStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** Slides a sheet in and out with `isVisible`, and calls `onClose` after a downward drag. */
export function useSheetDrag(isVisible: boolean, onClose: () => void): SheetDrag {
  const { height: windowHeight } = useWindowDimensions();
  const slideOffset = useAnimatedNumber(isVisible ? 0 : windowHeight, windowHeight);
  const dragOffset = useSharedValue(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const bodyScroll = useMemo(() => ({ scrollGesture: Gesture.Native(), setIsScrolled }), []);
  const motionStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: slideOffset.get() + dragOffset.get() }],
  }));

  function createDragGesture(): PanGesture {
    return Gesture.Pan()
      .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
      .failOffsetX([-DRAG_FAILURE_DISTANCE, DRAG_FAILURE_DISTANCE])
      .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
      .onEnd(({ translationY, velocityY }, isCompleted) => {
        const isPastThreshold = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
        if (isCompleted && isPastThreshold) scheduleOnRN(onClose);
        // Always reset, because the parent can decline to close.
        dragOffset.set(withTiming(0, TIMINGS.medium));
      });
  }

  return {
    headerGesture: createDragGesture(),
    bodyGesture: createDragGesture()
      .enabled(!isScrolled)
      .failOffsetY(-DRAG_ACTIVATION_DISTANCE)
      .simultaneousWithExternalGesture(bodyScroll.scrollGesture),
    bodyScroll,
    motionStyle,
  };
}

/** A `ScrollView` that lets the enclosing sheet, if there is one, be dragged from its top offset. */
export function SheetScrollView(scrollViewProps: ScrollViewProps): ReactElement {
  const bodyScroll = use(BodyScrollContext);

  useEffect(() => () => bodyScroll?.setIsScrolled(false), [bodyScroll]);

  if (!bodyScroll) return <ScrollView {...scrollViewProps} />;

  return (
    <GestureDetector gesture={bodyScroll.scrollGesture}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}
        bounces={false}
        overScrollMode="never"
        onScroll={(event) => {
          bodyScroll.setIsScrolled(event.nativeEvent.contentOffset.y > 0);
          scrollViewProps.onScroll?.(event);
        }}
      />
    </GestureDetector>
  );
}
