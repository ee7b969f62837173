import { type DeferralCode, isDeferralCode } from '@/health/HealthStoreError';
import type { replies } from '@/i18n/locales/en/replies';
import type { Translate } from '@/i18n/translation';
import type { MetricDef } from '@/metrics/catalog';
import type { SyncInterruption, SyncRunSummary } from '@/stores/statusStore';

import type { Reply } from './commandSchema';

type ErrorCode = keyof typeof replies.errors;
type MetricErrorCode = keyof typeof replies.metricErrors | DeferralCode;

/** The interruptions after which the queue is sent without an action by the user. */
const TRANSIENT_INTERRUPTIONS = ['offline', 'awayFromHome', 'unreachable'] as const;

export function createFailure(errorCode: ErrorCode, translate: Translate): Reply {
  return { ok: false, errorCode, message: translate(`replies.errors.${errorCode}`) };
}

export function createMetricFailure(
  errorCode: MetricErrorCode,
  metric: MetricDef,
  translate: Translate,
): Reply {
  if (isDeferralCode(errorCode)) {
    return createFailure(errorCode, translate);
  }
  const message = translate(`replies.metricErrors.${errorCode}`, {
    metric: translate(`shortcuts.metricNames.${metric.key}`),
  });
  return { ok: false, errorCode, message };
}

export function createInterruptionFailure(
  interruption: SyncInterruption,
  queuedCount: number,
  translate: Translate,
): Reply {
  const errorCode = TRANSIENT_INTERRUPTIONS.find((code) => code === interruption);
  if (!errorCode || queuedCount === 0) return createFailure(interruption, translate);
  const message = translate(`replies.queued.${errorCode}`, { count: queuedCount });
  return { ok: false, errorCode, message };
}

/** Returns why a sync run did not complete its pushes and pulls, or null when it did. */
export function findSyncFailure(
  { interruption, pendingCount, failedCount }: SyncRunSummary,
  translate: Translate,
): Reply | null {
  // A server error leaves pushes in the queue without interrupting the run.
  if (interruption || pendingCount > 0) {
    return createInterruptionFailure(interruption ?? 'unreachable', pendingCount, translate);
  }
  return failedCount > 0 ? createFailure('syncFailed', translate) : null;
}
