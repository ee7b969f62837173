import type { MetricResource } from '@/data/metrics';
import { preventLineBreaks } from '@/i18n/text';
import type { Reading } from '@/metrics/Reading';
import { getLocalDate } from '@/time/days';

import type { TextContext } from './readingText';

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
    describePush(pushState, context),
  ];
  return statements.filter((statement) => statement !== null);
}
