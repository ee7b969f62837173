import { group } from 'd3-array';

import type { Localizer } from '@/i18n/localizer';
import { preventLineBreaks } from '@/i18n/text';
import { getMetric } from '@/metrics/catalog';
import { getSensor } from '@/metrics/sensors';
import { formatLogMessage } from '@/screens/shared/formatLogMessage';
import type { SyncLogEntry } from '@/stores/logStore';
import { getTrailingDays } from '@/time/days';
import type { Interval } from '@/time/intervals';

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

function formatTitle(entry: SyncLogEntry, { translate, formatValue }: Localizer): string {
  const metric = getMetric(entry.metricKey);
  const name = translate(getSensor(entry.sensorKey ?? metric.key).labelKey);
  if (entry.value === null) return name;
  const value = preventLineBreaks(formatValue(metric, entry.value));
  return translate('log.metricAndValue', { metric: name, value });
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
