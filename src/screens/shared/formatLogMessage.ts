import type { Localizer } from '@/i18n/localizer';
import { preventLineBreaks } from '@/i18n/text';
import { getMetric } from '@/metrics/catalog';
import type { SyncLogEntry } from '@/stores/logStore';

export function formatLogMessage(
  { message, metricKey }: Pick<SyncLogEntry, 'message' | 'metricKey'>,
  { translate, formatRange }: Localizer,
): string {
  return translate(`logMessage.${message.key}`, {
    bindingName: message.bindingName ?? '',
    range: message.range ? preventLineBreaks(formatRange(getMetric(metricKey), message.range)) : '',
    unit: message.unit ?? '',
    attemptCount: message.attemptCount ?? '',
    httpStatus: message.httpStatus ?? '',
  });
}
