import { minIndex } from 'd3-array';

import type {
  BandPoint,
  Bar,
  LineSegment,
  Point,
  Rectangle,
} from '@/components/charts/chartGeometry';
import type { Localizer } from '@/i18n/localizer';
import type { MetricDef } from '@/metrics/catalog';
import type { SleepStage } from '@/metrics/Sample';
import type { Series } from '@/metrics/Series';

export type ChartSeries = Exclude<Series, { kind: 'empty' }>;
export type TimelineSeries = Extract<Series, { kind: 'timeline' }>;
export type StackedSeries = Extract<Series, { kind: 'stackedBars' }>;
export type GridSeries = Exclude<ChartSeries, TimelineSeries>;

export interface LayoutOptions {
  metric: MetricDef;
  localizer: Localizer;
  timeZone: string;
  plotArea: Rectangle;
}

export interface AxisLabel {
  /** The x coordinate on the time axis, or the y coordinate on the value axis. */
  position: number;
  text: string;
}

/** A bucket or a sleep segment that scrubbing can select. */
export interface ScrubTarget extends Point {
  /** The width, centered on `x`, inside which a touch has no distance from the target. */
  width: number;
  title: string;
  detail?: string;
}

export interface StageBlock extends Rectangle {
  stage: SleepStage;
  /** The index of the `ScrubTarget` to which the block belongs. */
  targetIndex: number;
}

export type ChartMarks =
  | { kind: 'line'; points: Point[]; band: BandPoint[] }
  | { kind: 'bars'; bars: Bar[] }
  | { kind: 'stages'; blocks: StageBlock[]; transitions: LineSegment[] };

/** Everything that a trend chart draws, in canvas coordinates. */
export interface ChartLayout {
  marks: ChartMarks;
  gridLines: LineSegment[];
  averageY: number | null;
  valueLabels: AxisLabel[];
  /** Empty when `valueLabels` need no unit. */
  unitCaption: string;
  timeLabels: AxisLabel[];
  targets: ScrubTarget[];
}

/** Returns the index of the target that contains `touchX`, or else of the nearest one. */
export function findTargetIndex(targets: readonly ScrubTarget[], touchX: number): number {
  return minIndex(targets, ({ x, width }) => Math.abs(touchX - x) - width / 2);
}
