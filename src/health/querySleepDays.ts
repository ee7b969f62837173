import { createBucketIntervals } from '@/metrics/bucketSamples';
import { findSleepDays, type SleepDay, type SleepPeriod } from '@/metrics/sleepPeriods';
import { getTrailingDays } from '@/time/days';
import { DAY_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import type { MetricQuery } from './MetricQuery';

/** Returns the sleep period that counts for each local day of `range` that has one. */
export async function querySleepDays(query: MetricQuery, range: Interval): Promise<SleepDay[]> {
  const { healthStore, metric, filter, timeZone } = query;
  // A period that ends on the first day starts on the day before it.
  const samples = await healthStore.querySamples(metric, range.startTime - DAY_MS, filter);
  return findSleepDays(metric, samples, createBucketIntervals(range, 'day', timeZone));
}

/** Returns today's sleep period, or yesterday's until today has one. */
export async function queryRecentSleepPeriod(query: MetricQuery): Promise<SleepPeriod | null> {
  const sleepDays = await querySleepDays(query, getTrailingDays(query.now, 2, query.timeZone));
  return sleepDays.at(-1)?.period ?? null;
}
