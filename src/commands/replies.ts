import { type DeferralCode, isDeferralCode } from '@/health/HealthStoreError';
import { type HubErrorCode, isHubErrorCode } from '@/hub/HubError';
import type { replies } from '@/i18n/locales/en/replies';
import type { Translate } from '@/i18n/translation';
import type { MetricDef } from '@/metrics/catalog';
import type { SyncStatus, SyncStatusCode } from '@/sync/status';

import type { Reply } from './commandSchema';

type ErrorCode = keyof typeof replies.errors | HubErrorCode;
type MetricErrorCode = keyof typeof replies.metricErrors | DeferralCode;

/** The user chose these, or can do nothing about them, so they do not fail an automation. */
const EXCEPTION_CODES = [
  'accessDenied',
  'outOfRange',
  'earlierDate',
  'entityBound',
  'entityDisabled',
  'proRequired',
] as const;

type ExceptionCode = (typeof EXCEPTION_CODES)[number];

function isExceptionCode(code: SyncStatusCode): code is ExceptionCode {
  return EXCEPTION_CODES.some((exceptionCode) => exceptionCode === code);
}

/** The message also says how many readings are queued, when `queuedCount` is not 0. */
export function createFailure(errorCode: ErrorCode, translate: Translate, queuedCount = 0): Reply {
  const cause = isHubErrorCode(errorCode)
    ? translate(`hubError.${errorCode}.reply`)
    : translate(`replies.errors.${errorCode}`);
  const message =
    queuedCount > 0 ? translate('replies.queued', { cause, count: queuedCount }) : cause;
  return { ok: false, errorCode, message };
}

export function createMetricFailure(
  errorCode: MetricErrorCode,
  metric: MetricDef,
  translate: Translate,
): Reply {
  if (isDeferralCode(errorCode)) return createFailure(errorCode, translate);
  const message = translate(`replies.metricErrors.${errorCode}`, {
    metric: translate(`shortcuts.metricNames.${metric.key}`),
  });
  return { ok: false, errorCode, message };
}

/** Returns the reply to "Sync now" for the status that followed its run. */
export function createStatusReply(
  { code, metricKeys, pendingCount }: SyncStatus,
  translate: Translate,
): Reply {
  if (code === 'upToDate' || code === 'noData' || code === 'nothingEnabled') {
    return { ok: true, message: translate(`replies.${code}`) };
  }
  if (isExceptionCode(code)) {
    return {
      ok: true,
      message: translate(`replies.exceptions.${code}`, { count: metricKeys.length }),
    };
  }
  return createFailure(code, translate, code === 'storageFailed' ? 0 : pendingCount);
}
