import { getMetric, isInRange, type MetricDef } from '@/metrics/catalog';
import { DAY_MS, MINUTE_MS } from '@/time/durations';

import type { Measurement, SampleMetadata } from './HealthStore';
import { HealthStoreError } from './HealthStoreError';

/** The longest plausible sleep. HealthKit raises an exception for a sample of several days. */
const MAX_DURATION_MS = 2 * DAY_MS;

function assertValid(condition: boolean, message: string): void {
  if (!condition) throw new HealthStoreError('invalidSample', message);
}

function assertPlausible({ key, plausibleRange }: MetricDef, value: number): void {
  const { min, max } = plausibleRange;
  assertValid(isInRange(value, plausibleRange), `${key} must be ${min} to ${max}, got ${value}`);
}

function getStartTime(metric: MetricDef, { startTime, endTime, value }: Measurement): number {
  // A session stores no value, so its length is the only record of its minutes.
  if (metric.kind === 'category') return endTime - Math.round(value * MINUTE_MS);
  return metric.aggregation === 'latest' ? endTime : startTime;
}

/**
 * Returns the measurement as a health store saves it, or throws `invalidSample`. Adapters call this
 * before every write, because an invalid HealthKit sample terminates the process.
 */
export function validateMeasurement(
  metric: MetricDef,
  measurement: Measurement,
  { syncIdentifier, syncVersion }: SampleMetadata,
): Required<Measurement> {
  const { value, diastolicValue = NaN, endTime } = measurement;
  assertPlausible(metric, value);
  if (metric.kind === 'correlation') {
    assertPlausible(getMetric('blood_pressure_diastolic'), diastolicValue);
  }

  const startTime = getStartTime(metric, measurement);
  const durationMs = endTime - startTime;
  const minDurationMs = metric.kind === 'category' ? 1 : 0;
  assertValid(
    isInRange(durationMs, { min: minDurationMs, max: MAX_DURATION_MS }),
    `The duration must be ${minDurationMs} to ${MAX_DURATION_MS} ms, got ${durationMs}`,
  );

  assertValid(syncIdentifier !== '', 'syncIdentifier must not be empty');
  assertValid(
    Number.isSafeInteger(syncVersion) && syncVersion > 0,
    `syncVersion must be a positive integer, got ${syncVersion}`,
  );
  return { value, diastolicValue, startTime, endTime };
}
