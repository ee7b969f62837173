import { createMetricQuery, type MetricQuery, querySleepDays } from '@/health/MetricQuery';
import { createBucketIntervals, sumSamples } from '@/metrics/buckets';
import { isInRange, type MetricDef } from '@/metrics/catalog';
import type { Bucket } from '@/metrics/Sample';
import { getSleepMinutes } from '@/metrics/sleepPeriods';
import { getDayStart } from '@/time/days';
import type { Interval } from '@/time/intervals';

import type { SyncDependencies } from '../dependencies';

/** A night counts in the hour in which it ends, so the hub's daily total equals the reading. */
async function querySleepHours(query: MetricQuery, interval: Interval): Promise<Bucket[]> {
  const { metric, timeZone } = query;
  const startTime = getDayStart(interval.startTime, timeZone);
  const sleepDays = await querySleepDays(query, { ...interval, startTime });
  const sleepTotals = sleepDays.flatMap(({ period }) => {
    const value = getSleepMinutes(metric, period);
    return value === null ? [] : { startTime: period.endTime, endTime: period.endTime, value };
  });
  return sumSamples(sleepTotals, createBucketIntervals(interval, 'hour', timeZone));
}

/**
 * Returns the hours of `interval` that have data from other apps, except those with an implausible
 * value. `interval` starts on a whole UTC hour.
 */
export async function queryHourlyBuckets(
  { healthStore, clock }: SyncDependencies,
  metric: MetricDef,
  interval: Interval,
): Promise<Bucket[]> {
  const filter = { excludesOwnSamples: true };
  const buckets =
    metric.aggregation === 'sleep_session'
      ? await querySleepHours(createMetricQuery(healthStore, metric, clock, filter), interval)
      : await healthStore.queryStatistics(metric, { ...interval, ...filter, bucketSize: 'hour' });
  const { plausibleRange } = metric;
  return buckets.filter(
    ({ min, max }) => isInRange(min, plausibleRange) && isInRange(max, plausibleRange),
  );
}
