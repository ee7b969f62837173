import type { Localizer } from '@/i18n/createLocalizer';
import { getMetric } from '@/metrics/catalog';
import type { SyncLogEntry } from '@/stores/logStore';

import { preventLineBreaks } from './preventLineBreaks';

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
