import { sum } from 'd3-array';

import type { MetricDef } from './catalog';
import { clampToRange } from './clampToRange';
import type { Bucket } from './Sample';
import type { SeriesSummary } from './Series';

const PERCENT_RANGE = { min: 0, max: 100 };

/** Clamps a percentage metric's buckets to 0–100, and omits buckets that cannot be drawn. */
export function sanitizeBuckets(metric: MetricDef, buckets: readonly Bucket[]): Bucket[] {
  const clampValue = (value: number): number =>
    metric.unit === '%' ? clampToRange(value, PERCENT_RANGE) : value;
  return buckets
    .map((bucket) => ({
      ...bucket,
      value: clampValue(bucket.value),
      min: clampValue(bucket.min),
      max: clampValue(bucket.max),
    }))
    .filter(({ value, min, max }) => [value, min, max].every(Number.isFinite));
}

/** Returns the extremes of `buckets` and the mean of their values, or null without a bucket. */
export function summarizeBuckets(buckets: readonly Bucket[]): SeriesSummary | null {
  if (buckets.length === 0) return null;
  return {
    min: Math.min(...buckets.map((bucket) => bucket.min)),
    max: Math.max(...buckets.map((bucket) => bucket.max)),
    average: sum(buckets, (bucket) => bucket.value) / buckets.length,
  };
}
