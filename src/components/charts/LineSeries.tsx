import { Circle, Group, LinearGradient, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { applyOpacity } from '@/theme/colors';
import { OPACITIES } from '@/theme/tokens';

import { createAreaPath, createLinePath, type Point } from './chartGeometry';

const LINE_WIDTH = 2;
export const END_DOT_RADIUS = 3.5;

interface LineSeriesProps {
  points: readonly Point[];
  /** Where the fill below the line becomes transparent. Without it there is no fill. */
  baselineY?: number;
  /** A "#RRGGBB" value, because the theme's context does not reach into a Skia canvas. */
  hexColor: string;
}

/** A line with a gradient fill and a dot on its last point, for a Skia canvas. */
export function LineSeries({ points, baselineY, hexColor }: LineSeriesProps): ReactElement | null {
  const lastPoint = points.at(-1);
  if (!lastPoint) return null;
  return (
    <Group color={hexColor}>
      {baselineY !== undefined && (
        <Path path={createAreaPath(points, baselineY)}>
          <LinearGradient
            start={{ x: 0, y: 0 }}
            end={{ x: 0, y: baselineY }}
            colors={[applyOpacity(hexColor, OPACITIES.chartFill), applyOpacity(hexColor, 0)]}
          />
        </Path>
      )}
      <Path
        path={createLinePath(points)}
        style="stroke"
        strokeWidth={LINE_WIDTH}
        strokeCap="round"
        strokeJoin="round"
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={END_DOT_RADIUS} />
    </Group>
  );
}
