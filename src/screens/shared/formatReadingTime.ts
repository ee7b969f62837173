import type { Localizer } from '@/i18n/localizer';
import type { MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import { DAY_MS } from '@/time/durations';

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
