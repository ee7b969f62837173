import { type ReactElement, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Polyline, Stop } from 'react-native-svg';

import type { Point } from '@/components/charts/chartGeometry';
import { applyOpacity } from '@/theme/colors';
import { useLoopProgress } from '@/theme/motion';
import { BRAND_GRADIENT, OPACITIES, RADII, SIZES, SPACING } from '@/theme/tokens';

const HEIGHT = SIZES.touchTarget;
const BASELINE_Y = HEIGHT / 2;
const STROKE_WIDTH = 2.5;
const HALO_SIZE = 18;
const DOT_COLOR = BRAND_GRADIENT.colors[1];
const LOOP_PERIOD_MS = 1200;
/** The dot's position between sync runs, as a fraction of the width. */
const IDLE_POSITION = 0.8;

/** Offsets from the center of the line. */
const PULSE_OFFSETS: Point[] = [
  { x: -30, y: 0 },
  { x: -22, y: -8 },
  { x: -13, y: 14 },
  { x: -1, y: -18 },
  { x: 9, y: 8 },
  { x: 15, y: 0 },
];

function createPulsePoints(width: number): Point[] {
  return [
    { x: STROKE_WIDTH, y: BASELINE_Y },
    ...PULSE_OFFSETS.map(({ x, y }) => ({ x: width / 2 + x, y: BASELINE_Y + y })),
    { x: width - STROKE_WIDTH, y: BASELINE_Y },
  ];
}

/** A heartbeat line that fills a row. Its dot moves along it while `isAnimating`. */
export function PulseLine({ isAnimating }: { isAnimating: boolean }): ReactElement {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const progress = useLoopProgress(isAnimating, LOOP_PERIOD_MS);
  const points = createPulsePoints(width);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);

  const dotPositionStyle = useAnimatedStyle(() => {
    const x = ((IDLE_POSITION + progress.get()) % 1) * width;
    return { transform: [{ translateX: x }, { translateY: interpolate(x, xValues, yValues) }] };
  });

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.container}>
      {width > 0 && (
        <>
          <Svg width={width} height={HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId}>
                {BRAND_GRADIENT.colors.map((color, index, colors) => (
                  <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
                ))}
              </LinearGradient>
            </Defs>
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={`url(#${gradientId})`}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          <Animated.View style={[styles.halo, dotPositionStyle]}>
            <View style={styles.dot} />
          </Animated.View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, height: HEIGHT },
  halo: {
    position: 'absolute',
    top: -HALO_SIZE / 2,
    left: -HALO_SIZE / 2,
    width: HALO_SIZE,
    height: HALO_SIZE,
    padding: SPACING.tiny,
    borderRadius: RADII.full,
    backgroundColor: applyOpacity(DOT_COLOR, OPACITIES.chartFill),
  },
  dot: { flex: 1, borderRadius: RADII.full, backgroundColor: DOT_COLOR },
});
