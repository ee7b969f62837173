import { sort, union } from 'd3-array';

import type { MeasurementRow, TotalRow } from '@/hub/statisticsSession';
import type { MetricDef } from '@/metrics/catalog';
import type { Bucket } from '@/metrics/Sample';
import { convertCatalogValue, roundToDecimals } from '@/metrics/units';

/** Rounding each term makes a running sum independent of the hour at which an import starts. */
const ROW_DECIMALS = 4;

/** Converts `bucket` from the metric's catalog unit to `unit`. */
export function convertBucket(metric: MetricDef, bucket: Bucket, unit: string): Bucket {
  const convertValue = (value: number): number =>
    roundToDecimals(convertCatalogValue(metric, value, unit), ROW_DECIMALS);
  const { value, min, max } = bucket;
  return { ...bucket, value: convertValue(value), min: convertValue(min), max: convertValue(max) };
}

export function createMeasurementRow({ startTime, min, value, max }: Bucket): MeasurementRow {
  return { startTime, min, mean: value, max };
}

/**
 * Returns running sums that continue from `baseSum`. The hub cannot delete a row, so each of
 * `replacedRows` gets a new sum, even when its hour no longer has a bucket.
 */
export function createTotalRows(
  buckets: readonly Bucket[],
  replacedRows: readonly TotalRow[],
  baseSum: number,
): TotalRow[] {
  const valuesByHour = new Map(buckets.map(({ startTime, value }) => [startTime, value]));
  const replacedHours = replacedRows.map((row) => row.startTime);
  let sum = baseSum;
  return sort(union(valuesByHour.keys(), replacedHours)).map((startTime) => {
    sum = roundToDecimals(sum + (valuesByHour.get(startTime) ?? 0), ROW_DECIMALS);
    return { startTime, sum };
  });
}
