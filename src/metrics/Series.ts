import { getHourStart, getTrailingDays } from '@/time/days';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import { createBucketIntervals } from './buckets';
import type { Bucket } from './Sample';
import type { SleepSegment } from './sleepTimeline';

export const SERIES_RANGES = ['24h', '7d', '30d'] as const;

export type SeriesRange = (typeof SERIES_RANGES)[number];

/** Describes the samples of a `latest` metric, and the hours or days of the others. */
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

/** `asleep` is the sleep for which no source recorded a stage. */
export type StageMinutes = Record<'deep' | 'light' | 'rem' | 'asleep', number>;

export interface SleepBucket extends Bucket {
  /** Adds up to `value`. */
  stageMinutes: StageMinutes;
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
  /** Averages the nights that have stages, or all nights when none has. */
  averageStageMinutes: StageMinutes;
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

const DAY_COUNTS = { '7d': 7, '30d': 30 };

function getRangeInterval(range: SeriesRange, now: number, timeZone: string): Interval {
  if (range !== '24h') return getTrailingDays(now, DAY_COUNTS[range], timeZone);
  const endTime = getHourStart(now, timeZone) + HOUR_MS;
  return { startTime: endTime - DAY_MS, endTime };
}

export function createBucketGrid(range: SeriesRange, now: number, timeZone: string): BucketGrid {
  const bucketSize = range === '24h' ? 'hour' : 'day';
  const interval = getRangeInterval(range, now, timeZone);
  const intervals = createBucketIntervals(interval, bucketSize, timeZone);
  return { ...interval, bucketSize, intervals };
}
