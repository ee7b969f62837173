import { computeBuckets, createBucketIntervals, sumSamples } from '@/metrics/buckets';
import { isPlausible, type MetricDef } from '@/metrics/catalog';
import type { Bucket } from '@/metrics/Sample';
import { findSleepDays, getSleepMinutes, type SleepDay } from '@/metrics/sleepPeriods';
import type { Clock } from '@/time/clock';
import { getCachedDayStart } from '@/time/days';
import { DAY_MS, MINUTE_MS } from '@/time/durations';
import { getOverlapMs, getSpan, type Interval, mergeIntervals } from '@/time/intervals';

import type { HealthStore, SampleFilter, StatisticsQuery } from './HealthStore';

/** How far the clock of a recording device may run ahead. A later sample is ignored until then. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** The inputs of one reading or series. The clock is read once, so its steps agree on the day. */
export interface MetricQuery {
  healthStore: HealthStore;
  metric: MetricDef;
  filter: SampleFilter;
  now: number;
  timeZone: string;
}

export function createMetricQuery(
  healthStore: HealthStore,
  metric: MetricDef,
  clock: Clock,
  filter: SampleFilter = {},
): MetricQuery {
  return { healthStore, metric, filter, now: clock.getTime(), timeZone: clock.getTimeZone() };
}

/** Returns the last time at which a sample can start and still count. */
export function getMaxStartTime({ metric, now, timeZone }: MetricQuery): number {
  // Garmin dates a day's total 23:59:59 from the morning on.
  if (metric.aggregation === 'daily_sum') return getCachedDayStart(now, timeZone, 1) - 1;
  return now + MAX_CLOCK_SKEW_MS;
}

/** Returns the local days that overlap `range`, up to today, and have a sleep reading. */
export async function querySleepDays(query: MetricQuery, range: Interval): Promise<SleepDay[]> {
  const { healthStore, metric, filter, now, timeZone } = query;
  const days = {
    startTime: getCachedDayStart(range.startTime, timeZone, 0),
    endTime: getCachedDayStart(Math.min(range.endTime - 1, now), timeZone, 1),
  };
  // The first day's night starts on the day before it.
  const samples = await healthStore.querySamples(metric, days.startTime - DAY_MS, {
    ...filter,
    maxStartTime: Math.min(days.endTime, getMaxStartTime(query)),
  });
  return findSleepDays(metric, samples, days, timeZone);
}

/** A sleep day on which the query's metric has a plausible value. */
export interface SleepTotal extends SleepDay {
  minutes: number;
}

export async function querySleepTotals(query: MetricQuery, range: Interval): Promise<SleepTotal[]> {
  const sleepDays = await querySleepDays(query, range);
  return sleepDays.flatMap((sleepDay) => {
    const minutes = getSleepMinutes(query.metric, sleepDay.period);
    return minutes !== null && isPlausible(query.metric, minutes) ? { ...sleepDay, minutes } : [];
  });
}

function isPlausibleBucket(metric: MetricDef, { value, min, max }: Bucket): boolean {
  return isPlausible(metric, value) && isPlausible(metric, min) && isPlausible(metric, max);
}

/** Returns the intervals of `range` in which `buckets` show an implausible sample. */
function findImplausibleIntervals(
  { metric, timeZone }: MetricQuery,
  range: Interval,
  buckets: readonly Bucket[],
): Interval[] {
  if (metric.aggregation === 'latest') {
    return buckets.filter((bucket) => !isPlausibleBucket(metric, bucket));
  }
  // A total's sample is divided among the hours that it covers, and each part can be plausible.
  const startTime = getCachedDayStart(range.startTime, timeZone, 0);
  const days = createBucketIntervals({ ...range, startTime }, 'day', timeZone);
  return sumSamples(buckets, days).filter((day) => !isPlausibleBucket(metric, day));
}

/** Computes the buckets of the consecutive `intervals` from their plausible samples. */
async function queryPlausibleBuckets(
  query: MetricQuery,
  intervals: readonly Interval[],
): Promise<Bucket[]> {
  const { healthStore, metric, filter } = query;
  const span = getSpan(intervals);
  if (!span) return [];
  // `since` is exclusive, but an instant at `startTime` belongs to the first bucket.
  const samples = await healthStore.querySamples(metric, span.startTime - 1, {
    ...filter,
    maxStartTime: Math.min(span.endTime, getMaxStartTime(query)),
  });
  const plausibleSamples = samples.filter((sample) => isPlausible(metric, sample.value));
  return computeBuckets(metric, plausibleSamples, intervals);
}

/**
 * Returns the buckets of `range` that have data, without future and implausible samples. The
 * platforms' statistics cannot filter by value, so the affected buckets are computed from samples.
 */
export async function queryBuckets(
  query: MetricQuery,
  range: Interval,
  bucketSize: StatisticsQuery['bucketSize'],
): Promise<Bucket[]> {
  const { healthStore, metric, filter, timeZone } = query;
  const platformBuckets = await healthStore.queryStatistics(metric, {
    ...filter,
    startTime: range.startTime,
    endTime: Math.min(range.endTime, getMaxStartTime(query) + 1),
    bucketSize,
  });
  const bucketsByStartTime = new Map(platformBuckets.map((bucket) => [bucket.startTime, bucket]));

  const intervals = createBucketIntervals(range, bucketSize, timeZone);
  const implausibleIntervals = findImplausibleIntervals(query, range, platformBuckets);
  for (const span of mergeIntervals(implausibleIntervals, DAY_MS)) {
    const affectedIntervals = intervals.filter((interval) => getOverlapMs(interval, span) > 0);
    for (const { startTime } of affectedIntervals) bucketsByStartTime.delete(startTime);
    for (const bucket of await queryPlausibleBuckets(query, affectedIntervals)) {
      bucketsByStartTime.set(bucket.startTime, bucket);
    }
  }

  return intervals.flatMap((interval) => {
    const bucket = bucketsByStartTime.get(interval.startTime);
    return bucket && isPlausibleBucket(metric, bucket) ? { ...bucket, ...interval } : [];
  });
}
