import { useMetric } from '@/data/metrics';
import { useAppMode, useLocalizer } from '@/data/runtime';
import type { metrics } from '@/i18n/locales/en/metrics';
import { preventLineBreaks } from '@/i18n/text';
import type { MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import type { PullStatus } from '@/sync/pull/pullBindings';
import type { PushStatus } from '@/sync/status';

export type MetricStatusName =
  | 'sent'
  | 'saved'
  | 'bothWays'
  | 'pending'
  | 'waiting'
  | 'failed'
  | 'skipped'
  | 'noAccess'
  | 'paused'
  | 'disabled'
  | 'notSynced'
  | 'demo';

/** A metric's push and pull statuses, reduced to the one that its card, row and page display. */
export interface MetricStatus {
  direction: 'push' | 'pull' | 'both';
  name: MetricStatusName;
  reason?: keyof typeof metrics.statusReasons;
}

type Problem = Omit<MetricStatus, 'direction'>;

const PUSH_PROBLEMS: Record<PushStatus, Problem | null> = {
  sent: null,
  noData: null,
  notSynced: null,
  off: null,
  pending: { name: 'pending' },
  accessDenied: { name: 'noAccess' },
  failed: { name: 'failed', reason: 'pushFailed' },
  readFailed: { name: 'failed', reason: 'readFailed' },
  deviceLocked: { name: 'waiting', reason: 'readDeferred' },
  deferred: { name: 'waiting', reason: 'readDeferred' },
  outOfRange: { name: 'skipped', reason: 'outOfRange' },
  earlierDate: { name: 'skipped', reason: 'earlierDate' },
  entityBound: { name: 'skipped', reason: 'entityBound' },
  entityConflict: { name: 'skipped', reason: 'entityConflict' },
  entityDisabled: { name: 'disabled', reason: 'entityDisabled' },
  proRequired: { name: 'paused', reason: 'proRequired' },
};

const PULL_PROBLEMS: Record<PullStatus, Problem | null> = {
  saved: null,
  idle: null,
  notSynced: null,
  failed: { name: 'failed', reason: 'pullFailed' },
  accessDenied: { name: 'noAccess', reason: 'writeDenied' },
  skipped: { name: 'skipped', reason: 'pullSkipped' },
};

/**
 * Returns null for a metric that is neither pushed nor pulled. `isReadingPulled` is true when the
 * displayed reading came from a binding; such a reading is never sent.
 */
export function getMetricStatus(
  pushStatus: PushStatus,
  pullStatus: PullStatus | undefined,
  isReadingPulled: boolean,
): MetricStatus | null {
  const pushProblem = PUSH_PROBLEMS[pushStatus];
  if (pushProblem) return { direction: 'push', ...pushProblem };
  const pullProblem = pullStatus && PULL_PROBLEMS[pullStatus];
  if (pullProblem) return { direction: 'pull', ...pullProblem };

  if (pushStatus === 'sent' && pullStatus === 'saved') {
    return { direction: 'both', name: 'bothWays' };
  }
  if (isReadingPulled) return { direction: 'pull', name: 'saved' };
  if (pushStatus !== 'off') {
    return { direction: 'push', name: pushStatus === 'sent' ? 'sent' : 'notSynced' };
  }
  if (!pullStatus) return null;
  return { direction: 'pull', name: pullStatus === 'saved' ? 'saved' : 'notSynced' };
}

export interface DisplayedStatus extends MetricStatus {
  label: string;
  reasonText: string | undefined;
}

export function useMetricStatus(
  metric: MetricDef,
  reading?: Reading | null,
): DisplayedStatus | null {
  const { translate, formatRange } = useLocalizer();
  const { pushStatus, pullStatus } = useMetric(metric.key);
  const isDemo = useAppMode() === 'demo';
  const status = getMetricStatus(pushStatus, pullStatus, reading?.isOwn ?? false);
  if (!status) return null;

  const name = isDemo && ['sent', 'saved', 'bothWays'].includes(status.name) ? 'demo' : status.name;
  const reasonText =
    status.reason &&
    translate(`metrics.statusReasons.${status.reason}`, {
      range: preventLineBreaks(formatRange(metric, metric.plausibleRange)),
    });
  return { ...status, name, label: translate(`metrics.statuses.${name}`), reasonText };
}
