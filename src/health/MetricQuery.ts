import type { MetricDef } from '@/metrics/catalog';
import type { Clock } from '@/time/clock';
import { MINUTE_MS } from '@/time/durations';

import type { HealthStore, SampleFilter } from './HealthStore';

/** The inputs of one reading or series. The clock is read once, so its steps agree on the day. */
export interface MetricQuery {
  healthStore: HealthStore;
  metric: MetricDef;
  filter: SampleFilter;
  now: number;
  timeZone: string;
}

export function createMetricQuery(
  healthStore: HealthStore,
  metric: MetricDef,
  clock: Clock,
  filter: SampleFilter = {},
): MetricQuery {
  return { healthStore, metric, filter, now: clock.getTime(), timeZone: clock.getTimeZone() };
}

/** How far the clock of a recording device may run ahead. A later sample is ignored until then. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
