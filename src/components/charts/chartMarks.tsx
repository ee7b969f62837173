import { Circle, Group, Line, LinearGradient, Path, RoundedRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { applyOpacity } from '@/theme/colors';
import { type Colors, OPACITIES, SIZES } from '@/theme/tokens';

import {
  type BandPoint,
  type Bar,
  createAreaPath,
  createBandPath,
  createLinePath,
  type LineSegment,
  type Point,
} from './chartGeometry';
import type { StageBlock } from './layout/ChartLayout';
import { STAGE_COLORS } from './sleepStages';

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

/** Up to this many points each have a dot, which distinguishes measurements from the curve between them. */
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

const MAX_CORNER_RADIUS = 5;
/** Separates stacked stages for people who cannot distinguish their colors. */
const BLOCK_GAP = 1.5;

interface StageSeriesProps {
  blocks: readonly StageBlock[];
  /** Connect the consecutive blocks of a timeline. */
  transitions: readonly LineSegment[];
  isHighlighted: (block: StageBlock) => boolean;
  colors: Colors;
}

/** Rounded blocks in the colors of their sleep stages, for a Skia canvas. */
export function StageSeries({
  blocks,
  transitions,
  isHighlighted,
  colors,
}: StageSeriesProps): ReactElement {
  return (
    <Group>
      {transitions.map(([start, end]) => (
        <Line
          key={start.x}
          p1={start}
          p2={end}
          color={colors.sleep}
          opacity={OPACITIES.chartFill}
          strokeWidth={SIZES.border}
        />
      ))}
      {blocks.map((block) => (
        <RoundedRect
          key={`${block.targetIndex} ${block.stage}`}
          x={block.x}
          y={block.y}
          width={block.width}
          height={Math.max(block.height - BLOCK_GAP, block.height / 2)}
          r={Math.min(block.width / 3, MAX_CORNER_RADIUS)}
          color={colors[STAGE_COLORS[block.stage]]}
          opacity={isHighlighted(block) ? 1 : OPACITIES.chartFill}
        />
      ))}
    </Group>
  );
}
