import type { Localizer } from '@/i18n/createLocalizer';
import { getMetric } from '@/metrics/catalog';
import type { SyncLogEntry } from '@/stores/logStore';

import { formatLogMessage } from '../shared/formatLogMessage';

const NO_BREAK_SPACE = '\u00a0';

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
  // A title that wraps keeps the number and its unit on one line.
  const value = formatValue(metric, entry.value).replaceAll(' ', NO_BREAK_SPACE);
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
