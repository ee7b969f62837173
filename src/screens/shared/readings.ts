import type { Localizer } from '@/i18n/localizer';
import { getMetric, type MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import { DAY_MS } from '@/time/durations';

/** Displayed together wherever both are available. */
export const BLOOD_PRESSURE_METRICS = [
  getMetric('blood_pressure_systolic'),
  getMetric('blood_pressure_diastolic'),
];

export function formatReadingTime(
  { aggregation }: MetricDef,
  { sampleEnd, period }: Reading,
  now: number,
  { translate, formatAge, formatDay }: Localizer,
): string {
  if (aggregation === 'sleep_session' && now - sampleEnd < DAY_MS) {
    return translate('metric.aggregations.sleep_session');
  }
  // A total without samples is dated midnight, when nothing was measured.
  if (sampleEnd === period?.startTime) return formatDay(sampleEnd, now);
  return formatAge(sampleEnd, now);
}

/** Returns why a read that succeeded can have found no value, which selects the hint. */
export function getNoDataCause(
  metric: MetricDef,
  platformName: 'ios' | 'android',
): 'noData' | 'noDataOrAccess' | 'totalCaloriesOnly' {
  // HealthKit responds to a denied read with no samples.
  if (platformName === 'ios') return 'noDataOrAccess';
  return metric.key === 'active_energy' ? 'totalCaloriesOnly' : 'noData';
}
