import type { MetricDef } from '@/metrics/catalog';
import { createBucketGrid } from '@/metrics/createBucketGrid';
import type { Bucket } from '@/metrics/Sample';
import type { BucketGrid, Series, SeriesRange, SleepBucket } from '@/metrics/Series';
import { sanitizeBuckets, summarizeBuckets } from '@/metrics/seriesBuckets';
import { createSleepBuckets, createTimelineSeries } from '@/metrics/sleepSeries';
import type { Clock } from '@/time/clock';

import type { HealthStore, StatisticsQuery } from './HealthStore';
import { createMetricQuery, type MetricQuery } from './MetricQuery';
import { queryRecentSleepPeriod, querySleepDays } from './querySleepDays';

const EMPTY_SERIES: Series = { kind: 'empty' };

async function queryBuckets(
  { healthStore, metric }: MetricQuery,
  { startTime, endTime, bucketSize }: StatisticsQuery,
): Promise<Bucket[]> {
  const buckets = await healthStore.queryStatistics(metric, { startTime, endTime, bucketSize });
  return sanitizeBuckets(metric, buckets);
}

async function querySleepBuckets(query: MetricQuery, grid: BucketGrid): Promise<SleepBucket[]> {
  return createSleepBuckets(query.metric, await querySleepDays(query, grid));
}

async function queryLineSeries(query: MetricQuery, grid: BucketGrid): Promise<Series> {
  // Buckets hold different numbers of samples, so the mean of their means is not the average.
  const [buckets, wholeRangeBuckets] = await Promise.all([
    queryBuckets(query, grid),
    queryBuckets(query, { ...grid, bucketSize: 'whole' }),
  ]);
  const summary = summarizeBuckets(wholeRangeBuckets);
  return summary && buckets.length > 0 ? { ...grid, kind: 'line', buckets, summary } : EMPTY_SERIES;
}

async function queryTotalSeries(query: MetricQuery, grid: BucketGrid): Promise<Series> {
  const buckets = await queryBuckets(query, grid);
  const summary = summarizeBuckets(buckets);
  return summary ? { ...grid, kind: 'bars', buckets, summary } : EMPTY_SERIES;
}

async function querySleepSeries(query: MetricQuery, grid: BucketGrid): Promise<Series> {
  if (grid.bucketSize === 'hour') {
    const period = await queryRecentSleepPeriod(query);
    return period ? createTimelineSeries(query.metric, period) : EMPTY_SERIES;
  }
  const buckets = await querySleepBuckets(query, grid);
  const summary = summarizeBuckets(buckets);
  const kind = query.metric.key === 'sleep_duration' ? 'stackedBars' : 'bars';
  return summary ? { ...grid, kind, buckets, summary } : EMPTY_SERIES;
}

const QUERY_BY_AGGREGATION = {
  latest: queryLineSeries,
  daily_sum: queryTotalSeries,
  sleep_session: querySleepSeries,
};

/** Returns a chart's data, pulled samples included. Rejects with `HealthStoreError`. */
export function querySeries(
  healthStore: HealthStore,
  metric: MetricDef,
  range: SeriesRange,
  clock: Clock,
): Promise<Series> {
  const query = createMetricQuery(healthStore, metric, clock);
  const grid = createBucketGrid(range, query.now, query.timeZone);
  return QUERY_BY_AGGREGATION[metric.aggregation](query, grid);
}

/** Returns the values of the 7-day series, today's last, with null for a day without data. */
export async function queryDailyValues(
  healthStore: HealthStore,
  metric: MetricDef,
  clock: Clock,
): Promise<(number | null)[]> {
  const query = createMetricQuery(healthStore, metric, clock);
  const grid = createBucketGrid('7d', query.now, query.timeZone);
  const buckets: Bucket[] =
    metric.aggregation === 'sleep_session'
      ? await querySleepBuckets(query, grid)
      : await queryBuckets(query, grid);
  return grid.intervals.map(
    (day) => buckets.find((bucket) => bucket.startTime === day.startTime)?.value ?? null,
  );
}
