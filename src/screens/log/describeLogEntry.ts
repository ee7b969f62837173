import type { Localizer } from '@/i18n/localizer';
import { preventLineBreaks } from '@/i18n/text';
import { getMetric } from '@/metrics/catalog';
import { formatLogMessage } from '@/screens/shared/formatLogMessage';
import type { SyncLogEntry } from '@/stores/logStore';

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
  const name = translate(metric.labelKey);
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
