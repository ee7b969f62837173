import { sort, union } from 'd3-array';

import {
  getMaxStartTime,
  type MetricQuery,
  queryBuckets,
  querySleepTotals,
} from '@/health/MetricQuery';
import type { StatisticRow, TotalRow } from '@/hub/statisticsSession';
import { createBucketIntervals, sumSamples } from '@/metrics/buckets';
import type { MetricDef } from '@/metrics/catalog';
import type { Bucket } from '@/metrics/Sample';
import { convertCatalogValue, roundToDecimals } from '@/metrics/units';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

/** Rounding each term makes a running sum independent of the hour at which an import starts. */
const ROW_DECIMALS = 4;

const EARLIER_DATA_LOOKBACK_MS = 30 * DAY_MS;

/** No history limit is assumed to be shorter than this. Health Connect's is at least 30 days. */
const MIN_READABLE_HISTORY_MS = 7 * DAY_MS;

/** The part of a hub statistic that an import replaces. */
interface RowTarget {
  unit: string;
  /** A whole UTC hour. */
  startTime: number;
  /** The hub's rows from `startTime` on, and at least the last one before it. */
  hubRows: readonly StatisticRow[];
  /** The start of the oldest row that this phone imported, or null before its first import. */
  oldestOwnRowTime: number | null;
}

export function floorToHour(time: number): number {
  return Math.floor(time / HOUR_MS) * HOUR_MS;
}

function ceilToHour(time: number): number {
  return Math.ceil(time / HOUR_MS) * HOUR_MS;
}

/**
 * A night counts in the hour in which it ends, but on its own date, so the hub's day equals the
 * reading.
 */
async function querySleepHours(query: MetricQuery, interval: Interval): Promise<Bucket[]> {
  const sleepTotals = await querySleepTotals(query, interval);
  const instants = sleepTotals.map(({ day, period, minutes }) => {
    const time = Math.max(period.endTime, ceilToHour(day.startTime));
    return { startTime: time, endTime: time, value: minutes };
  });
  return sumSamples(instants, createBucketIntervals(interval, 'hour', query.timeZone));
}

function queryHours(query: MetricQuery, interval: Interval): Promise<Bucket[]> {
  return query.metric.aggregation === 'sleep_session'
    ? querySleepHours(query, interval)
    : queryBuckets(query, interval, 'hour');
}

function convertBucket(metric: MetricDef, bucket: Bucket, unit: string): Bucket {
  const convertValue = (value: number): number =>
    roundToDecimals(convertCatalogValue(metric, value, unit), ROW_DECIMALS);
  const { value, min, max } = bucket;
  return { ...bucket, value: convertValue(value), min: convertValue(min), max: convertValue(max) };
}

function getSumBefore(hubRows: readonly StatisticRow[], time: number): number {
  const row = hubRows.findLast(({ startTime }) => startTime < time);
  return row && 'sum' in row ? row.sum : 0;
}

async function hasDataBefore(query: MetricQuery, time: number): Promise<boolean> {
  const hours = await queryHours(query, {
    startTime: time - EARLIER_DATA_LOOKBACK_MS,
    endTime: time,
  });
  return hours.length > 0;
}

/**
 * Returns the time from which the health store's totals are known to be complete, or null when none
 * is. A hub row before `firstBucket` can lack samples because they were deleted, but also because of
 * a history limit, a read that iOS silently denied, or a previous phone.
 */
async function findRewriteTime(
  query: MetricQuery,
  { startTime, hubRows, oldestOwnRowTime }: RowTarget,
  firstBucket: Bucket | undefined,
): Promise<number | null> {
  const firstHubRow = hubRows.find((row) => row.startTime >= startTime);
  const isEveryRowCovered =
    !firstHubRow || (firstBucket && firstBucket.startTime <= firstHubRow.startTime);
  if (isEveryRowCovered || (await hasDataBefore(query, startTime))) return startTime;
  if (!firstBucket) return null;

  const hubTotal =
    getSumBefore(hubRows, firstBucket.endTime) - getSumBefore(hubRows, firstBucket.startTime);
  const firstWholeHour = firstBucket.value < hubTotal ? firstBucket.endTime : firstBucket.startTime;
  if (oldestOwnRowTime === null) return firstWholeHour;
  const readableTime = Math.max(startTime, oldestOwnRowTime, query.now - MIN_READABLE_HISTORY_MS);
  return Math.min(readableTime, firstWholeHour);
}

/**
 * Continues the hub's running sum at `rewriteTime`. The hub cannot delete a row, so each later one
 * gets a new sum, even when its hour no longer has a bucket.
 */
function createTotalRows(
  buckets: readonly Bucket[],
  hubRows: readonly StatisticRow[],
  rewriteTime: number,
): TotalRow[] {
  const valuesByHour = new Map(buckets.map(({ startTime, value }) => [startTime, value]));
  const hubHours = hubRows.map((row) => row.startTime);
  const hours = sort(union(valuesByHour.keys(), hubHours)).filter((hour) => hour >= rewriteTime);
  let sum = getSumBefore(hubRows, rewriteTime);
  return hours.map((startTime) => {
    sum = roundToDecimals(sum + (valuesByHour.get(startTime) ?? 0), ROW_DECIMALS);
    return { startTime, sum };
  });
}

/** Returns the ascending rows that the statistic should have from `target.startTime` on. */
export async function queryRows(query: MetricQuery, target: RowTarget): Promise<StatisticRow[]> {
  const { metric } = query;
  const endTime = ceilToHour(getMaxStartTime(query) + 1);
  const hours = await queryHours(query, { startTime: target.startTime, endTime });
  const buckets = hours.map((bucket) => convertBucket(metric, bucket, target.unit));
  if (metric.aggregation === 'latest') {
    return buckets.map(({ startTime, min, value, max }) => ({ startTime, min, mean: value, max }));
  }
  const rewriteTime = await findRewriteTime(query, target, buckets[0]);
  return rewriteTime === null ? [] : createTotalRows(buckets, target.hubRows, rewriteTime);
}

function isEqualRow(first: StatisticRow, second: StatisticRow | undefined): boolean {
  if (first.startTime !== second?.startTime) return false;
  if ('sum' in first) return 'sum' in second && first.sum === second.sum;
  return (
    'mean' in second &&
    first.min === second.min &&
    first.mean === second.mean &&
    first.max === second.max
  );
}

/** Returns the `rows` that `hubRows` lacks or has with other values. */
export function findMissingRows(
  rows: readonly StatisticRow[],
  hubRows: readonly StatisticRow[],
): StatisticRow[] {
  const hubRowsByHour = new Map(hubRows.map((row) => [row.startTime, row]));
  return rows.filter((row) => !isEqualRow(row, hubRowsByHour.get(row.startTime)));
}

export function includesRow(hubRows: readonly StatisticRow[], row: StatisticRow): boolean {
  return hubRows.some((hubRow) => isEqualRow(row, hubRow));
}
