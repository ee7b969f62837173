import type { MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import { createQuantity, type UnitPreferences } from '@/metrics/units';
import type { HubReading, MetricSetting } from '@/stores/metricStore';
import { getLocalDate } from '@/time/days';

export function createHubReading(
  metric: MetricDef,
  { value, sampleEnd, period }: Reading,
  units: UnitPreferences,
  timeZone: string,
): HubReading {
  const quantity = createQuantity(metric, value, units);
  const isTotal = metric.aggregation === 'daily_sum' && period !== null;
  return {
    value,
    state: String(quantity.value),
    unit: quantity.unit,
    sampleEnd,
    period,
    date: isTotal ? getLocalDate(period.startTime, timeZone) : null,
  };
}

/** Returns whether `reading` differs from the one that was last queued for the entity. */
export function isNewReading(reading: HubReading, setting: MetricSetting): boolean {
  const previous = (setting.pendingPush ?? setting.lastFailure ?? setting.lastDelivery)?.reading;
  if (!previous) return true;
  if (reading.state !== previous.state || reading.unit !== previous.unit) return true;
  return reading.date === null
    ? reading.sampleEnd !== previous.sampleEnd
    : reading.date !== previous.date;
}

/**
 * The hub starts a new statistics cycle whenever `last_reset` changes, so after a time zone change
 * it would count a day twice. Returns null for a total dated before the `delivered` one, and gives
 * a total of the same date the period that was already sent.
 */
export function alignWithDeliveredTotal(
  reading: HubReading,
  delivered: HubReading | undefined,
): HubReading | null {
  if (!reading.date || !delivered?.date) return reading;
  if (reading.date < delivered.date) return null;
  return reading.date === delivered.date ? { ...reading, period: delivered.period } : reading;
}
