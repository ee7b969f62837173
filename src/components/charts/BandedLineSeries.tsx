import { Circle, Group, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { OPACITIES } from '@/theme/tokens';

import { type BandPoint, createBandPath, type Point } from './chartGeometry';
import { END_DOT_RADIUS, LineSeries } from './LineSeries';

/** Up to this many points each have a dot, which tells measurements from the curve between them. */
const MAX_DOT_COUNT = 16;
const DOT_RADIUS = 2.5;

interface BandedLineSeriesProps {
  points: readonly Point[];
  /** Replaces the fill below the line, unless it is empty. */
  band: readonly BandPoint[];
  baselineY: number;
  hexColor: string;
}

/** A line of averages over the band between their minimums and maximums, for a Skia canvas. */
export function BandedLineSeries({
  points,
  band,
  baselineY,
  hexColor,
}: BandedLineSeriesProps): ReactElement {
  const hasBand = band.length > 0;
  return (
    <Group color={hexColor}>
      {hasBand && (
        <Path
          path={createBandPath(band)}
          opacity={OPACITIES.tint}
          // The band of one bucket has no area to fill.
          style={band.length === 1 ? 'stroke' : 'fill'}
          strokeWidth={2 * END_DOT_RADIUS}
          strokeJoin="round"
        />
      )}
      <LineSeries points={points} baselineY={hasBand ? undefined : baselineY} hexColor={hexColor} />
      {points.length <= MAX_DOT_COUNT &&
        points.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} />)}
    </Group>
  );
}
