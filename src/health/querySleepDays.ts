import type { MetricDef } from '@/metrics/catalog';
import { findSleepDays, type SleepDay } from '@/metrics/sleepPeriods';
import { DAY_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import type { HealthStore, SampleFilter } from './HealthStore';

/** Returns the sleep period that counts for each of the ascending local `days` that has one. */
export async function querySleepDays(
  healthStore: HealthStore,
  metric: MetricDef,
  days: readonly Interval[],
  filter?: SampleFilter,
): Promise<SleepDay[]> {
  const [firstDay] = days;
  if (!firstDay) return [];
  // A period that ends on the first day starts on the day before it.
  const samples = await healthStore.querySamples(metric, firstDay.startTime - DAY_MS, filter);
  return findSleepDays(metric, samples, days);
}
