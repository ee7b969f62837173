import { useMetric } from '@/data/metrics';
import { useAppMode } from '@/data/runtime';
import type { MetricKey } from '@/metrics/catalog';
import type { PullStatus } from '@/sync/pull/pullBindings';
import type { PushStatus } from '@/sync/status';

export interface MetricSyncStatus {
  direction: 'push' | 'pull' | 'both';
  name: 'sent' | 'saved' | 'bothWays' | 'pending' | 'failed' | 'skipped' | 'notSynced' | 'demo';
}

const BADGE_NAMES: Partial<Record<PushStatus | PullStatus, MetricSyncStatus['name']>> = {
  sent: 'sent',
  saved: 'saved',
  pending: 'pending',
  failed: 'failed',
  readFailed: 'failed',
  skipped: 'skipped',
  outOfRange: 'skipped',
  earlierDate: 'skipped',
  entityBound: 'skipped',
  entityConflict: 'skipped',
  entityDisabled: 'skipped',
};

/** Returns null for a metric that is neither pushed nor pulled. */
export function useMetricSyncStatus(metricKey: MetricKey): MetricSyncStatus | null {
  const { pushStatus, pullStatus } = useMetric(metricKey);
  const isDemo = useAppMode() === 'demo';
  const pushName = pushStatus === 'off' ? null : (BADGE_NAMES[pushStatus] ?? 'notSynced');
  const pullName = pullStatus && (BADGE_NAMES[pullStatus] ?? 'notSynced');
  const isPushPendingOrFailed = pushName === 'pending' || pushName === 'failed';

  if (pushName === 'sent' && pullName === 'saved') return { direction: 'both', name: 'bothWays' };
  if (pullName && !isPushPendingOrFailed) return { direction: 'pull', name: pullName };
  if (!pushName) return null;
  return { direction: 'push', name: isDemo ? 'demo' : pushName };
}
