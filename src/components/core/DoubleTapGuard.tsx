import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

/** Longer than the double tap timeouts of Android (300 ms) and iOS (350 ms). */
const BLOCK_DURATION_MS = 400;
/** How far the second tap of a double tap can be from the first, on each axis. */
const BLOCK_RADIUS = 24;

interface TouchPoint {
  pageX: number;
  pageY: number;
}

interface TouchTracker {
  recordTouch: (point: TouchPoint) => void;
  /** Discards further touches around the last recorded one, for `BLOCK_DURATION_MS`. */
  blockLastTouch: () => void;
}

export const TouchTrackerContext = createContext<TouchTracker | null>(null);
const BlockedPointContext = createContext<TouchPoint | null>(null);

/** Shares the blocked point between the `DoubleTapGuard`s of the app's window and of its modals. */
export function DoubleTapProvider({ children }: { children: ReactNode }): ReactElement {
  const lastTouchRef = useRef<TouchPoint>(null);
  const [blockedPoint, setBlockedPoint] = useState<TouchPoint | null>(null);
  const touchTracker = useMemo(
    (): TouchTracker => ({
      recordTouch(point) {
        lastTouchRef.current = point;
      },
      blockLastTouch: () => setBlockedPoint(lastTouchRef.current),
    }),
    [],
  );

  useEffect(() => {
    if (!blockedPoint) return;
    const timerId = setTimeout(() => setBlockedPoint(null), BLOCK_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [blockedPoint]);

  return (
    <TouchTrackerContext value={touchTracker}>
      <BlockedPointContext value={blockedPoint}>
        <DoubleTapGuard>{children}</DoubleTapGuard>
      </BlockedPointContext>
    </TouchTrackerContext>
  );
}

/**
 * Fills a window and covers the point of the last press, so that the second tap of a double tap
 * reaches neither that control nor one that has replaced it.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const touchTracker = use(TouchTrackerContext);
  const blockedPoint = use(BlockedPointContext);

  // Also captures a touch that began while JavaScript was busy, before the cover was mounted.
  function shouldCaptureTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    touchTracker?.recordTouch({ pageX, pageY });
    return (
      blockedPoint !== null &&
      Math.abs(pageX - blockedPoint.pageX) < BLOCK_RADIUS &&
      Math.abs(pageY - blockedPoint.pageY) < BLOCK_RADIUS
    );
  }

  return (
    <View onStartShouldSetResponderCapture={shouldCaptureTouch} style={styles.window}>
      {children}
      {blockedPoint && (
        <View
          collapsable={false}
          style={[styles.cover, { left: blockedPoint.pageX, top: blockedPoint.pageY }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  cover: {
    position: 'absolute',
    width: 2 * BLOCK_RADIUS,
    height: 2 * BLOCK_RADIUS,
    margin: -BLOCK_RADIUS,
  },
});
