import type { MetricDef } from '@/metrics/catalog';
import { clampToRange } from '@/metrics/clampToRange';
import type { Aggregation } from '@/metrics/MetricProperties';
import type { Reading } from '@/metrics/Reading';
import { getSleepMinutes, type SleepPeriod } from '@/metrics/sleepPeriods';
import type { Clock } from '@/time/clock';
import { getTrailingDays } from '@/time/days';
import { DAY_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import type { HealthStore, SampleFilter } from './HealthStore';
import { createMetricQuery, type MetricQuery } from './MetricQuery';
import { queryRecentSleepPeriod, querySleepDays } from './querySleepDays';

/** How far back to look for a total that makes today's a zero, or for an older sleep period. */
const LOOKBACK_DAY_COUNT = 30;

async function queryLatestReading(query: MetricQuery): Promise<Reading | null> {
  const sample = await query.healthStore.queryLatestSample(query.metric, query.filter);
  if (!sample) return null;
  const { value, endTime, sourceName, isOwn } = sample;
  return { value, sampleEnd: endTime, period: null, sourceName, isOwn };
}

async function queryTotal(query: MetricQuery, interval: Interval): Promise<number | null> {
  const [bucket] = await query.healthStore.queryStatistics(query.metric, {
    ...query.filter,
    ...interval,
    bucketSize: 'whole',
  });
  return bucket?.value ?? null;
}

async function queryDailyReading(query: MetricQuery): Promise<Reading | null> {
  const { healthStore, metric, filter, now, timeZone } = query;
  const today = getTrailingDays(now, 1, timeZone);
  const midnight = today.startTime;

  const total = await queryTotal(query, today);
  if (total === null) {
    const pastDays = { startTime: midnight - LOOKBACK_DAY_COUNT * DAY_MS, endTime: midnight };
    if ((await queryTotal(query, pastDays)) === null) return null;
    return { value: 0, sampleEnd: midnight, period: today, sourceName: null, isOwn: false };
  }

  const sample = await healthStore.queryLatestSample(metric, filter);
  return {
    value: total,
    // A record that covers the whole day ends in the future.
    sampleEnd: clampToRange(sample?.endTime ?? now, { min: midnight, max: now }),
    period: today,
    sourceName: sample?.sourceName ?? null,
    isOwn: sample?.isOwn ?? false,
  };
}

/** Needs one query when the last night is recent, and searches further back only otherwise. */
async function queryLastSleepPeriod(query: MetricQuery): Promise<SleepPeriod | null> {
  const recentPeriod = await queryRecentSleepPeriod(query);
  if (recentPeriod) return recentPeriod;

  const sample = await query.healthStore.queryLatestSample(query.metric, query.filter);
  if (!sample) return null;
  const range = getTrailingDays(sample.endTime, LOOKBACK_DAY_COUNT, query.timeZone);
  const sleepDays = await querySleepDays(query, range);
  return sleepDays.at(-1)?.period ?? null;
}

async function querySleepReading(query: MetricQuery): Promise<Reading | null> {
  const period = await queryLastSleepPeriod(query);
  if (!period) return null;
  const value = getSleepMinutes(query.metric, period);
  if (value === null) return null;
  const { startTime, endTime, sourceName, isOwn } = period;
  return { value, sampleEnd: endTime, period: { startTime, endTime }, sourceName, isOwn };
}

const QUERY_BY_AGGREGATION: Record<Aggregation, (query: MetricQuery) => Promise<Reading | null>> = {
  latest: queryLatestReading,
  daily_sum: queryDailyReading,
  sleep_session: querySleepReading,
};

/** Returns the metric's current value, or null without data. Rejects with `HealthStoreError`. */
export function queryReading(
  healthStore: HealthStore,
  metric: MetricDef,
  clock: Clock,
  filter?: SampleFilter,
): Promise<Reading | null> {
  const query = createMetricQuery(healthStore, metric, clock, filter);
  return QUERY_BY_AGGREGATION[metric.aggregation](query);
}
