import { max, min, range } from 'd3-array';
import { type ScaleBand, scaleBand, scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import type { ValueRange } from '@/metrics/MetricProperties';

/** One value per bucket, oldest first; null is a bucket without data. */
export type ChartValues = readonly (number | null)[];

export interface Point {
  x: number;
  y: number;
}

export type LineSegment = [start: Point, end: Point];

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export interface Bar extends Rectangle {
  bucketIndex: number;
}

/** The vertical extent of a bucket's samples. */
export interface BandPoint {
  x: number;
  topY: number;
  bottomY: number;
}

/** Maps a value, a time or an index to a coordinate. */
export type Scale = (value: number) => number;

const BAR_GAP_RATIO = 0.3;
/** Distinguishes a measured zero from a bucket without data, which has no bar. */
const MIN_BAR_HEIGHT = 2;

/** Returns the lowest and highest of `values`, or 0 for both when there is no data. */
export function getValueRange(values: ChartValues): ValueRange {
  const numbers = values.filter((value) => value !== null);
  return { min: min(numbers) ?? 0, max: max(numbers) ?? 0 };
}

/** Returns one point inside `plotArea` per non-null value. `axisRange` spans the area's height. */
export function createPoints(
  values: ChartValues,
  axisRange: ValueRange,
  plotArea: Rectangle,
): Point[] {
  const xScale = scaleLinear([0, values.length - 1], [plotArea.x, plotArea.x + plotArea.width]);
  const yScale = scaleLinear(
    [axisRange.min, axisRange.max],
    [plotArea.y + plotArea.height, plotArea.y],
  ).clamp(true);
  return values.flatMap((value, index) =>
    value === null ? [] : { x: xScale(index), y: yScale(value) },
  );
}

function createBucketBands(bucketCount: number, plotArea: Rectangle): ScaleBand<number> {
  return scaleBand(range(bucketCount), [0, plotArea.width]).paddingInner(BAR_GAP_RATIO);
}

/** Returns a function from a bucket's index to the horizontal center of its bar. */
export function createBucketScale(bucketCount: number, plotArea: Rectangle): Scale {
  const bands = createBucketBands(bucketCount, plotArea);
  return (bucketIndex) => plotArea.x + bucketIndex * bands.step() + bands.bandwidth() / 2;
}

/** Returns a function from a value to its y coordinate. `axisRange` spans the area's height. */
export function createValueScale(axisRange: ValueRange, plotArea: Rectangle): Scale {
  const bottomY = plotArea.y + plotArea.height;
  // d3 maps a zero-length domain to the middle of the range, which would give zeros half height.
  if (axisRange.min === axisRange.max) return () => bottomY;
  return scaleLinear([axisRange.min, axisRange.max], [bottomY, plotArea.y]).clamp(true);
}

/** Returns one bar inside `plotArea` per non-null value, on an axis from zero to `axisMax`. */
export function createBars(values: ChartValues, axisMax: number, plotArea: Rectangle): Bar[] {
  const bands = createBucketBands(values.length, plotArea);
  const yScale = createValueScale({ min: 0, max: axisMax }, plotArea);
  const baselineY = yScale(0);
  return values.flatMap((value, bucketIndex) => {
    if (value === null) return [];
    const height = Math.max(baselineY - yScale(value), MIN_BAR_HEIGHT);
    const x = plotArea.x + bucketIndex * bands.step();
    return { bucketIndex, x, y: baselineY - height, width: bands.bandwidth(), height };
  });
}

/** Returns an SVG path through `points`. The curve is monotone, so it never overshoots them. */
export function createLinePath(points: readonly Point[]): string {
  const generatePath = line<Point>()
    .x(({ x }) => x)
    .y(({ y }) => y)
    .curve(curveMonotoneX);
  return generatePath(points) ?? '';
}

/** Returns a closed SVG path between two monotone curves. */
export function createBandPath(points: readonly BandPoint[]): string {
  const generatePath = area<BandPoint>()
    .x(({ x }) => x)
    .y0(({ bottomY }) => bottomY)
    .y1(({ topY }) => topY)
    .curve(curveMonotoneX);
  return generatePath(points) ?? '';
}

/** Returns a closed SVG path between the line through `points` and `baselineY`. */
export function createAreaPath(points: readonly Point[], baselineY: number): string {
  return createBandPath(points.map(({ x, y }) => ({ x, topY: y, bottomY: baselineY })));
}

export function createHorizontalLine(y: number, plotArea: Rectangle): LineSegment {
  return [
    { x: plotArea.x, y },
    { x: plotArea.x + plotArea.width, y },
  ];
}
