import { useEffect, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';

import { playSelectionHaptic } from '@/components/core/feedback';

import { findTargetIndex, type ScrubTarget } from './layout/ChartLayout';

/** The direction in which a touch first moves this far decides between scrubbing and scrolling. */
const DIRECTION_THRESHOLD = 8;
/** Longer than a finger rests on the screen before it scrolls. */
const HOLD_DURATION_MS = 250;

interface Scrubbing {
  gesture: ComposedGesture;
  selectedIndex: number | null;
}

/** Selects a target by a horizontal drag, a hold or a tap. Tapping the selected target clears it. */
export function useScrubbing(targets: readonly ScrubTarget[]): Scrubbing {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);

  useEffect(() => {
    if (selectedIndex !== null) playSelectionHaptic();
  }, [selectedIndex]);

  const gesture = useMemo(() => {
    function selectTarget({ x }: { x: number }): void {
      setSelectedIndex(findTargetIndex(targets, x));
    }
    function toggleTarget({ x }: { x: number }): void {
      const index = findTargetIndex(targets, x);
      setSelectedIndex((previousIndex) => (previousIndex === index ? null : index));
    }
    function createPan(): PanGesture {
      return Gesture.Pan().runOnJS(true).onStart(selectTarget).onUpdate(selectTarget);
    }
    return Gesture.Race(
      createPan()
        .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
        .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
        .withTestId('chart-drag'),
      createPan().activateAfterLongPress(HOLD_DURATION_MS),
      Gesture.Tap().runOnJS(true).maxDistance(DIRECTION_THRESHOLD).onStart(toggleTarget),
    );
  }, [targets]);

  return { gesture, selectedIndex };
}
