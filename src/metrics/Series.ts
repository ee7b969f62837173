import type { Interval } from '@/time/intervals';

import type { SleepSegment } from './createSleepTimeline';
import type { Bucket } from './Sample';

export const SERIES_RANGES = ['24h', '7d', '30d'] as const;

export type SeriesRange = (typeof SERIES_RANGES)[number];

/** Describes the samples of a `latest` metric, and the buckets that have data for the others. */
export interface SeriesSummary {
  min: number;
  max: number;
  average: number;
}

/** A chart's time axis. It ends with the current hour or day. */
export interface BucketGrid extends Interval {
  bucketSize: 'hour' | 'day';
  /** Every hour or local day of the axis, with or without data. */
  intervals: Interval[];
}

export interface SleepBucket extends Bucket {
  /** Adds up to `value`. `asleep` is the sleep for which no source recorded a stage. */
  stageMinutes: Record<'deep' | 'light' | 'rem' | 'asleep', number>;
}

/** `line` for a `latest` metric, with a band where `min < max`; `bars` for a total. */
interface BucketSeries extends BucketGrid {
  kind: 'line' | 'bars';
  /** The intervals that have data, in ascending order; at least one. */
  buckets: Bucket[];
  summary: SeriesSummary;
}

/** Sleep duration by day. */
interface StackedSeries extends BucketGrid {
  kind: 'stackedBars';
  buckets: SleepBucket[];
  summary: SeriesSummary;
}

/** The 24 h view of a sleep metric. Its interval spans its segments. */
interface TimelineSeries extends Interval {
  kind: 'timeline';
  /** Ascending and without overlaps. Only time in bed has `inBed` segments. */
  segments: SleepSegment[];
  bedtime: number;
  wakeTime: number;
  summary: SeriesSummary;
}

/** A chart's data, in the metric's catalog unit. */
export type Series = BucketSeries | StackedSeries | TimelineSeries | { kind: 'empty' };
