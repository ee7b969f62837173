import { Group, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { OPACITIES } from '@/theme/tokens';

import type { Bar } from './chartGeometry';

const CORNER_RADIUS_RATIO = 0.28;

interface BarSeriesProps {
  bars: readonly Bar[];
  /** The bucket whose bar is opaque. */
  highlightedIndex: number | undefined;
  /** A "#RRGGBB" value, because the theme's context does not reach into a Skia canvas. */
  hexColor: string;
}

/** Rounded translucent bars, for a Skia canvas. */
export function BarSeries({ bars, highlightedIndex, hexColor }: BarSeriesProps): ReactElement {
  return (
    <Group color={hexColor}>
      {bars.map(({ bucketIndex, ...rectangle }) => (
        <RoundedRect
          key={bucketIndex}
          {...rectangle}
          r={rectangle.width * CORNER_RADIUS_RATIO}
          opacity={bucketIndex === highlightedIndex ? 1 : OPACITIES.chartFill}
        />
      ))}
    </Group>
  );
}
