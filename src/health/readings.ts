import { clampToRange, isPlausible, type MetricDef } from '@/metrics/catalog';
import type { Aggregation } from '@/metrics/MetricProperties';
import type { Reading } from '@/metrics/Reading';
import type { Sample } from '@/metrics/Sample';
import { getSleepMinutes, type SleepDay } from '@/metrics/sleepPeriods';
import type { Clock } from '@/time/clock';
import { getTrailingDays } from '@/time/days';
import { DAY_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import type { HealthStore, SampleFilter } from './HealthStore';
import {
  createMetricQuery,
  getMaxStartTime,
  type MetricQuery,
  queryBuckets,
  querySleepDays,
} from './MetricQuery';

/** How far back to look for a total that makes today's a zero, or for an older sleep period. */
const LOOKBACK_DAY_COUNT = 30;

/** Each implausible sample that precedes a plausible one costs a query. */
const MAX_SKIPPED_SAMPLE_COUNT = 20;

function queryLatestSample(
  query: MetricQuery,
  maxStartTime = getMaxStartTime(query),
): Promise<Sample | null> {
  return query.healthStore.queryLatestSample(query.metric, { ...query.filter, maxStartTime });
}

function createSampleReading(query: MetricQuery, sample: Sample): Reading {
  const { value, startTime, endTime, sourceName, isOwn } = sample;
  const sampleEnd = endTime <= getMaxStartTime(query) ? endTime : startTime;
  return { value, sampleEnd, period: null, sourceName, isOwn };
}

async function queryLatestReading(query: MetricQuery): Promise<Reading | null> {
  const sample = await queryLatestSample(query);
  return sample && createSampleReading(query, sample);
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
  const { now, timeZone } = query;
  const today = getTrailingDays(now, 1, timeZone);
  const midnight = today.startTime;

  const total = await queryTotal(query, today);
  if (total === null) {
    const pastDays = { startTime: midnight - LOOKBACK_DAY_COUNT * DAY_MS, endTime: midnight };
    if ((await queryTotal(query, pastDays)) === null) return null;
    return { value: 0, sampleEnd: midnight, period: today, sourceName: null, isOwn: false };
  }

  const sample = await queryLatestSample(query);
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
async function queryLastSleepDay(query: MetricQuery): Promise<SleepDay | undefined> {
  const { now, timeZone } = query;
  const recentDays = await querySleepDays(query, getTrailingDays(now, 2, timeZone));
  if (recentDays.length > 0) return recentDays.at(-1);

  const sample = await queryLatestSample(query);
  if (!sample) return undefined;
  // A sample that starts in the evening belongs to the next day's night.
  const range = getTrailingDays(sample.startTime + DAY_MS, LOOKBACK_DAY_COUNT, timeZone);
  const olderDays = await querySleepDays(query, range);
  return olderDays.at(-1);
}

async function querySleepReading(query: MetricQuery): Promise<Reading | null> {
  const sleepDay = await queryLastSleepDay(query);
  if (!sleepDay) return null;
  const value = getSleepMinutes(query.metric, sleepDay.period);
  if (value === null) return null;
  const { startTime, endTime, sourceName, isOwn } = sleepDay.period;
  return { value, sampleEnd: endTime, period: { startTime, endTime }, sourceName, isOwn };
}

const QUERY_BY_AGGREGATION: Record<Aggregation, (query: MetricQuery) => Promise<Reading | null>> = {
  latest: queryLatestReading,
  daily_sum: queryDailyReading,
  sleep_session: querySleepReading,
};

/**
 * Returns the metric's current value, or null without data. The value can be implausible, and the
 * caller then reports it as skipped. Rejects with `HealthStoreError`.
 */
export function queryReading(
  healthStore: HealthStore,
  metric: MetricDef,
  clock: Clock,
  filter?: SampleFilter,
): Promise<Reading | null> {
  const query = createMetricQuery(healthStore, metric, clock, filter);
  return QUERY_BY_AGGREGATION[metric.aggregation](query);
}

async function queryLastPlausibleReading(query: MetricQuery): Promise<Reading | null> {
  let sample = await queryLatestSample(query);
  for (let skippedCount = 0; sample && skippedCount < MAX_SKIPPED_SAMPLE_COUNT; skippedCount += 1) {
    if (isPlausible(query.metric, sample.value)) return createSampleReading(query, sample);
    sample = await queryLatestSample(query, sample.startTime - 1);
  }
  return null;
}

/**
 * Like `queryReading` without implausible samples, for callers that cannot mark a value as skipped.
 */
export async function queryPlausibleReading(
  healthStore: HealthStore,
  metric: MetricDef,
  clock: Clock,
): Promise<Reading | null> {
  const query = createMetricQuery(healthStore, metric, clock);
  const reading = await QUERY_BY_AGGREGATION[metric.aggregation](query);
  if (!reading || isPlausible(metric, reading.value)) return reading;
  if (metric.aggregation === 'latest') return queryLastPlausibleReading(query);
  if (metric.aggregation === 'sleep_session') return null;

  const [today] = await queryBuckets(query, getTrailingDays(query.now, 1, query.timeZone), 'day');
  return today ? { ...reading, value: today.value } : null;
}
