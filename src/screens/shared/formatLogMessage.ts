import { isHubErrorCode } from '@/hub/HubError';
import type { Localizer } from '@/i18n/localizer';
import { preventLineBreaks } from '@/i18n/text';
import { getMetric } from '@/metrics/catalog';
import type { LogEvent } from '@/stores/logStore';

function formatCause(entry: LogEvent, { translate, formatRange }: Localizer): string {
  const { code, range, httpStatus } = entry;
  if (isHubErrorCode(code)) {
    const cause = translate(
      code === 'unreachable' ? 'syncStatus.hubCauses.unreachable.title' : `hubError.${code}.title`,
    );
    return httpStatus && httpStatus >= 400
      ? translate('log.withStatus', { cause, httpStatus })
      : cause;
  }
  return translate(`logMessage.${code}`, {
    bindingName: entry.bindingName ?? '',
    range: range ? preventLineBreaks(formatRange(getMetric(entry.metricKey), range)) : '',
    unit: entry.sourceUnit ?? '',
    attemptCount: entry.attemptCount ?? '',
  });
}

export function formatLogMessage(entry: LogEvent, localizer: Localizer): string {
  const message = formatCause(entry, localizer);
  const { count = 1 } = entry;
  return count > 1 ? localizer.translate('log.repeated', { message, count }) : message;
}
