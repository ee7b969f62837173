import { sum } from 'd3-array';

import { createTotalBucket } from '@/metrics/buckets';
import type { MetricDef } from '@/metrics/catalog';
import type { Bucket } from '@/metrics/Sample';
import {
  type BucketGrid,
  createBucketGrid,
  type Series,
  type SeriesRange,
  type SeriesSummary,
  type SleepBucket,
  type StageMinutes,
} from '@/metrics/Series';
import { getStageMinutes } from '@/metrics/sleepTimeline';
import type { Clock } from '@/time/clock';
import { DAY_MS } from '@/time/durations';
import { getSpan } from '@/time/intervals';

import type { HealthStore } from './HealthStore';
import { createMetricQuery, type MetricQuery, queryBuckets, querySleepTotals } from './MetricQuery';

const EMPTY_SERIES: Series = { kind: 'empty' };

/** `values` has at least one element. */
function summarizeValues(values: readonly number[]): SeriesSummary {
  return {
    min: Math.min(...values),
    max: Math.max(...values),
    average: sum(values) / values.length,
  };
}

/** Returns the value of each interval of `grid`, or null for an interval without a bucket. */
function getGridValues(grid: BucketGrid, buckets: readonly Bucket[]): (number | null)[] {
  return grid.intervals.map(
    ({ startTime }) => buckets.find((bucket) => bucket.startTime === startTime)?.value ?? null,
  );
}

async function queryLineSeries(query: MetricQuery, grid: BucketGrid): Promise<Series> {
  // Buckets hold different numbers of samples, so the mean of their means is not the average.
  const [buckets, [wholeRange]] = await Promise.all([
    queryBuckets(query, grid, grid.bucketSize),
    queryBuckets(query, grid, 'whole'),
  ]);
  if (!wholeRange || buckets.length === 0) return EMPTY_SERIES;
  const { min, max, value: average } = wholeRange;
  return { ...grid, kind: 'line', buckets, summary: { min, max, average } };
}

/** An hour without samples is a zero. A day without samples is a day that was not recorded. */
function summarizeTotals(grid: BucketGrid, buckets: readonly Bucket[]): SeriesSummary {
  const values = getGridValues(grid, buckets);
  if (grid.bucketSize === 'hour') return summarizeValues(values.map((value) => value ?? 0));

  const summary = summarizeValues(values.filter((value) => value !== null));
  // Today's unfinished total can be the highest, but would lower the minimum and the average.
  const finishedValues = values.slice(0, -1).filter((value) => value !== null);
  if (finishedValues.length === 0) return summary;
  return { ...summarizeValues(finishedValues), max: summary.max };
}

async function queryTotalSeries(query: MetricQuery, grid: BucketGrid): Promise<Series> {
  const buckets = await queryBuckets(query, grid, grid.bucketSize);
  if (buckets.length === 0) return EMPTY_SERIES;
  return { ...grid, kind: 'bars', buckets, summary: summarizeTotals(grid, buckets) };
}

function createStageMinutes(getMinutes: (stage: keyof StageMinutes) => number): StageMinutes {
  return {
    deep: getMinutes('deep'),
    light: getMinutes('light'),
    rem: getMinutes('rem'),
    asleep: getMinutes('asleep'),
  };
}

function getAverageStageMinutes(buckets: readonly SleepBucket[]): StageMinutes {
  const stagedNights = buckets.filter(({ stageMinutes, value }) => stageMinutes.asleep < value);
  const nights = stagedNights.length > 0 ? stagedNights : buckets;
  return createStageMinutes(
    (stage) => sum(nights, (night) => night.stageMinutes[stage]) / nights.length,
  );
}

async function querySleepBuckets(query: MetricQuery, grid: BucketGrid): Promise<SleepBucket[]> {
  const sleepTotals = await querySleepTotals(query, grid);
  return sleepTotals.map(({ day, period, minutes }) => ({
    ...createTotalBucket(day, minutes),
    stageMinutes: createStageMinutes((stage) => getStageMinutes(period.segments, [stage])),
  }));
}

/** Shows the last sleep period, if it ended within the past 24 hours. */
async function querySleepTimeline(query: MetricQuery): Promise<Series> {
  const { metric, now } = query;
  const pastDay = { startTime: now - DAY_MS, endTime: now + 1 };
  const sleepTotal = (await querySleepTotals(query, pastDay)).at(-1);
  if (!sleepTotal || sleepTotal.period.endTime <= pastDay.startTime) return EMPTY_SERIES;

  const { period, minutes } = sleepTotal;
  const segments = period.segments.filter(
    (segment) => segment.stage !== 'inBed' || metric.key === 'time_in_bed',
  );
  const { startTime, endTime } = getSpan(segments) ?? period;
  return {
    kind: 'timeline',
    startTime,
    endTime,
    segments,
    bedtime: period.startTime,
    wakeTime: period.endTime,
    summary: summarizeValues([minutes]),
  };
}

async function querySleepSeries(query: MetricQuery, grid: BucketGrid): Promise<Series> {
  if (grid.bucketSize === 'hour') return querySleepTimeline(query);

  const buckets = await querySleepBuckets(query, grid);
  if (buckets.length === 0) return EMPTY_SERIES;
  const summary = summarizeValues(buckets.map((bucket) => bucket.value));
  if (query.metric.key !== 'sleep_duration') return { ...grid, kind: 'bars', buckets, summary };
  const averageStageMinutes = getAverageStageMinutes(buckets);
  return { ...grid, kind: 'stackedBars', buckets, averageStageMinutes, summary };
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
  const buckets =
    metric.aggregation === 'sleep_session'
      ? await querySleepBuckets(query, grid)
      : await queryBuckets(query, grid, 'day');
  return getGridValues(grid, buckets);
}
