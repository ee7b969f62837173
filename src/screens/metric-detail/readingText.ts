import type { MetricResource } from '@/data/metrics';
import { useLocalizer, useNow, useTimeZone } from '@/data/runtime';
import type { Localizer } from '@/i18n/localizer';
import { preventLineBreaks } from '@/i18n/text';
import { isInRange, type MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import type { Series } from '@/metrics/Series';
import { formatReadingTime } from '@/screens/shared/readings';
import { getLocalDate } from '@/time/days';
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

/** Compares a plausible `value` with the average of a `weekSeries` of at least two days, else null. */
export function describeWeekComparison(
  metric: MetricDef,
  value: number,
  weekSeries: Series,
  { translate, formatValueWithUnit }: Localizer,
): string | null {
  if (!('buckets' in weekSeries) || weekSeries.buckets.length < 2) return null;
  if (!isInRange(value, metric.plausibleRange)) return null;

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

type PushState = Pick<MetricResource, 'pushStatus' | 'nextAttemptAt' | 'deliveredAt'>;

/** Returns the time, after its date unless it is today's. */
function formatTimestamp(timestamp: number, { localizer, now, timeZone }: TextContext): string {
  const { translate, formatTime } = localizer;
  const time = preventLineBreaks(formatTime(timestamp, 'time'));
  if (getLocalDate(timestamp, timeZone) === getLocalDate(now, timeZone)) return time;
  return translate('format.dayAndTime', { day: formatTime(timestamp, 'shortDate'), time });
}

function describeMeasurement(reading: Reading, context: TextContext): string | null {
  const { translate } = context.localizer;
  const { value, sampleEnd, period, sourceName, isOwn } = reading;
  const isTotalWithoutSamples = value === 0 && sampleEnd === period?.startTime;
  if (isTotalWithoutSamples) return null;

  const time = formatTimestamp(sampleEnd, context);
  if (sourceName === null) return translate('metricDetail.syncTimes.measured', { time });
  const name = isOwn ? 'measuredByBinding' : 'measuredBySource';
  return translate(`metricDetail.syncTimes.${name}`, { time, source: sourceName });
}

function describePush(
  { pushStatus, nextAttemptAt = 0, deliveredAt }: PushState,
  context: TextContext,
): string | null {
  const { translate } = context.localizer;
  if (pushStatus === 'pending' && nextAttemptAt > context.now) {
    const time = formatTimestamp(nextAttemptAt, context);
    return translate('metricDetail.syncTimes.nextRetry', { time });
  }
  if (pushStatus === 'pending') return translate('metricDetail.syncTimes.waiting');
  if (pushStatus === 'failed') return translate('metricDetail.syncTimes.notDelivered');
  if (pushStatus !== 'sent' || !deliveredAt) return null;
  return translate('metricDetail.syncTimes.sent', {
    time: formatTimestamp(deliveredAt, context),
  });
}

/** Returns those of "Measured 6:40 by Apple Watch", "Checked 9:41" and "Sent 6:41" that apply. */
export function describeSyncTimes(
  reading: Reading,
  checkedAt: number,
  pushState: PushState,
  context: TextContext,
): string[] {
  const statements = [
    describeMeasurement(reading, context),
    context.localizer.translate('metricDetail.syncTimes.checked', {
      time: formatTimestamp(checkedAt, context),
    }),
    // A pulled reading is never sent, so the push state describes an earlier one.
    reading.isOwn ? null : describePush(pushState, context),
  ];
  return statements.filter((statement) => statement !== null);
}

export function useTextContext(): TextContext {
  return { localizer: useLocalizer(), now: useNow(), timeZone: useTimeZone() };
}
