import { z } from 'zod';

import type { MetricProperties, ValueRange } from './MetricProperties';
import { METRIC_TABLE } from './metricTable';

export type MetricKey = keyof typeof METRIC_TABLE;

export interface MetricDef extends MetricProperties {
  key: MetricKey;
  labelKey: `metric.names.${MetricKey}`;
}

export const METRIC_KEYS = Object.keys(METRIC_TABLE) as MetricKey[];

export const metricKeySchema = z.enum(METRIC_KEYS);

/** Returns an object with one entry per metric. */
export function createMetricRecord<Value>(
  createValue: (key: MetricKey) => Value,
): Record<MetricKey, Value> {
  const entries = METRIC_KEYS.map((key) => [key, createValue(key)]);
  return Object.fromEntries(entries) as Record<MetricKey, Value>;
}

const METRICS_BY_KEY = createMetricRecord<MetricDef>((key) => ({
  ...METRIC_TABLE[key],
  key,
  labelKey: `metric.names.${key}`,
}));

export const METRICS: readonly MetricDef[] = Object.values(METRICS_BY_KEY);

export const FREE_METRICS: readonly MetricDef[] = METRICS.filter((metric) => !metric.proOnly);

export function getMetric(key: MetricKey): MetricDef {
  return METRICS_BY_KEY[key];
}

export function isInRange(value: number, { min, max }: ValueRange): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, { min, max }: ValueRange): number {
  return Math.min(Math.max(value, min), max);
}

export function isPlausible(metric: MetricDef, value: number): boolean {
  return isInRange(value, metric.plausibleRange);
}
