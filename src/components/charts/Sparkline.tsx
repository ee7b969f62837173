import { Canvas } from '@shopify/react-native-skia';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

import {
  type ChartValues,
  createBars,
  createPoints,
  getValueRange,
  type Rectangle,
} from './chartGeometry';
import { BarSeries, END_DOT_RADIUS, LineSeries } from './chartMarks';

const DEFAULT_HEIGHT = 36;
/** The rest of the height shows the fill below the lowest point. */
const LINE_HEIGHT_RATIO = 0.55;

interface SparklineProps {
  values: ChartValues;
  variant: 'bars' | 'line';
  color: ColorName;
  height?: number;
}

function getLinePlotArea(width: number, height: number): Rectangle {
  const inset = Math.ceil(END_DOT_RADIUS);
  return { x: inset, y: inset, width: width - 2 * inset, height: height * LINE_HEIGHT_RATIO };
}

/**
 * A decorative chart without axes that fills the width of a column. A null has no bar, and the
 * line connects the values on either side of it.
 */
export function Sparkline({
  values,
  variant,
  color,
  height = DEFAULT_HEIGHT,
}: SparklineProps): ReactElement {
  const hexColor = useTheme().colors[color];
  const [width, setWidth] = useState(0);
  const valueRange = getValueRange(values);
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height, pointerEvents: 'none' }}
    >
      {width > 0 && (
        <Canvas style={{ position: 'absolute', width, height }}>
          {variant === 'bars' ? (
            <BarSeries
              bars={createBars(values, valueRange.max, { x: 0, y: 0, width, height })}
              highlightedIndex={values.findLastIndex((value) => value !== null)}
              hexColor={hexColor}
            />
          ) : (
            <LineSeries
              points={createPoints(values, valueRange, getLinePlotArea(width, height))}
              baselineY={height}
              hexColor={hexColor}
            />
          )}
        </Canvas>
      )}
    </View>
  );
}
