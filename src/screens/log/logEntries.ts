import { group } from 'd3-array';

import { isHubErrorCode } from '@/hub/HubError';
import type { Localizer } from '@/i18n/localizer';
import { preventLineBreaks } from '@/i18n/text';
import { getMetric } from '@/metrics/catalog';
import { getSensor } from '@/metrics/sensors';
import { formatHubCause } from '@/screens/sync-status/statusText';
import type { LogEvent, SyncLogEntry } from '@/stores/logStore';
import { getTrailingDays } from '@/time/days';
import type { Interval } from '@/time/intervals';

function formatCause(entry: LogEvent, { translate, formatRange }: Localizer): string {
  const { code, range, httpStatus } = entry;
  if (isHubErrorCode(code)) {
    const cause = formatHubCause(code, translate);
    return httpStatus && httpStatus >= 400
      ? translate('log.withStatus', { cause, httpStatus })
      : cause;
  }
  return translate(`logMessage.${code}`, {
    bindingName: entry.bindingName ?? '',
    range: range
      ? preventLineBreaks(formatRange(getMetric(entry.metricKey), range, entry.unit))
      : '',
    unit: entry.sourceUnit ?? '',
    attemptCount: entry.attemptCount ?? '',
  });
}

export function formatLogMessage(entry: LogEvent, localizer: Localizer): string {
  const message = formatCause(entry, localizer);
  const { count = 1 } = entry;
  return count > 1 ? localizer.translate('log.repeated', { message, count }) : message;
}

export type LogFilter = 'all' | SyncLogEntry['result'];

export function filterEntries(entries: readonly SyncLogEntry[], filter: LogFilter): SyncLogEntry[] {
  return entries.filter((entry) => filter === 'all' || entry.result === filter);
}

/** Groups `entries` by the start of their local day, and keeps their order. */
export function groupEntriesByDay(
  entries: readonly SyncLogEntry[],
  timeZone: string,
): Map<number, SyncLogEntry[]> {
  // Time zone arithmetic is slow, so consecutive entries of one day share its result.
  let day: Interval | undefined;
  return group(entries, ({ at }) => {
    if (!day || at < day.startTime || at >= day.endTime) day = getTrailingDays(at, 1, timeZone);
    return day.startTime;
  });
}

interface LogEntryDescription {
  title: string;
  message: string;
  result: string;
  time: string;
  /** The other fields and the direction, for screen readers. */
  summary: string;
}

/** Uses the unit that was sent, and gives a blood pressure both halves: "131/84 mmHg". */
export function formatLogValue(
  { metricKey, value, diastolicValue, unit }: LogEvent,
  { formatValue, formatNumber }: Localizer,
): string | null {
  if (value === null) return null;
  const metric = getMetric(metricKey);
  if (diastolicValue === undefined) return formatValue(metric, value, unit);
  return `${formatNumber(Math.round(value))}/${formatValue(metric, diastolicValue)}`;
}

function formatTitle(entry: SyncLogEntry, localizer: Localizer): string {
  const { translate } = localizer;
  const name = translate(getSensor(entry.sensorKey ?? entry.metricKey).labelKey);
  const value = formatLogValue(entry, localizer);
  if (value === null) return name;
  return translate('log.metricAndValue', { metric: name, value: preventLineBreaks(value) });
}

export function describeLogEntry(entry: SyncLogEntry, localizer: Localizer): LogEntryDescription {
  const { translate, formatTime } = localizer;
  const fields = {
    title: formatTitle(entry, localizer),
    message: formatLogMessage(entry, localizer),
    result: translate(`log.results.${entry.result}`),
    time: formatTime(entry.at, 'time'),
  };
  return { ...fields, summary: translate(`log.summary.${entry.direction}`, fields) };
}
