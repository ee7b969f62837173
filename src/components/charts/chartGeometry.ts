import { max, min, range } from 'd3-array';
import { scaleBand, scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import type { ValueRange } from '@/metrics/MetricProperties';

/** One value per bucket, oldest first; null is a bucket without data. */
export type ChartValues = readonly (number | null)[];

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export interface Bar extends Rectangle {
  bucketIndex: number;
}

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

/** Returns one bar inside `plotArea` per non-null value, on an axis from zero to `axisMax`. */
export function createBars(values: ChartValues, axisMax: number, plotArea: Rectangle): Bar[] {
  const bands = scaleBand(range(values.length), [0, plotArea.width]).paddingInner(BAR_GAP_RATIO);
  // d3 maps a zero-length domain to the middle of the range, which would give zeros half height.
  const heightScale = scaleLinear([0, axisMax || 1], [0, plotArea.height]).clamp(true);
  return values.flatMap((value, bucketIndex) => {
    if (value === null) return [];
    const height = Math.max(heightScale(value), MIN_BAR_HEIGHT);
    const x = plotArea.x + bucketIndex * bands.step();
    const y = plotArea.y + plotArea.height - height;
    return { bucketIndex, x, y, width: bands.bandwidth(), height };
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

/** Returns a closed SVG path between the line through `points` and `baselineY`. */
export function createAreaPath(points: readonly Point[], baselineY: number): string {
  const generatePath = area<Point>()
    .x(({ x }) => x)
    .y0(baselineY)
    .y1(({ y }) => y)
    .curve(curveMonotoneX);
  return generatePath(points) ?? '';
}
