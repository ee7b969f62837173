import type { Localizer } from '@/i18n/localizer';
import { preventLineBreaks } from '@/i18n/text';
import type { MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import type { Series } from '@/metrics/Series';
import { formatReadingTime } from '@/screens/shared/readings';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

export interface TextContext {
  localizer: Localizer;
  now: number;
  timeZone: string;
}

/** Returns "Today so far", "Last night", "Measured 2 min ago", or the time of an older reading. */
export function describeReadingAge(
  metric: MetricDef,
  reading: Reading,
  { localizer, now }: TextContext,
): string {
  const { translate } = localizer;
  if (metric.aggregation === 'daily_sum') return translate('metricDetail.age.todaySoFar');

  const ageMs = now - reading.sampleEnd;
  if (metric.aggregation === 'sleep_session' || ageMs >= HOUR_MS) {
    return formatReadingTime(metric, reading, now, localizer);
  }
  if (ageMs < MINUTE_MS) return translate('metricDetail.age.justNow');
  return translate('metricDetail.age.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
}

/** Compares `value` with the average of `weekSeries`. Returns null with fewer than two days of data. */
export function describeWeekComparison(
  metric: MetricDef,
  value: number,
  weekSeries: Series,
  { translate, formatValueWithUnit }: Localizer,
): string | null {
  if (!('buckets' in weekSeries) || weekSeries.buckets.length < 2) return null;

  const formattedAverage = formatValueWithUnit(metric, weekSeries.summary.average);
  const average = preventLineBreaks(formattedAverage);
  if (formatValueWithUnit(metric, value) === formattedAverage) {
    return translate('metricDetail.comparison.equal', { average });
  }
  if (value > weekSeries.summary.average) {
    return translate('metricDetail.comparison.above', { average });
  }
  const name = metric.aggregation === 'daily_sum' ? 'belowSoFar' : 'below';
  return translate(`metricDetail.comparison.${name}`, { average });
}
