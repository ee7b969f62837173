import type { ActiveContext } from '@/runtime/createActiveContext';
import { getPushStatus } from '@/stores/metricStore';
import { isSyncPaused, type SyncInterruption } from '@/stores/statusStore';
import { getActiveBindings, getPushedMetrics, getQueuedPushes } from '@/sync/syncSelectors';

/** A condition that stops every sync run for as long as it lasts. */
export type SyncBlocker = Exclude<SyncInterruption, 'cancelled'>;

export type OverallStatus =
  | 'syncing'
  | 'demo'
  | 'upToDate'
  | 'waiting'
  | 'paused'
  | 'failed'
  | 'overwritten'
  | 'readDeferred'
  | 'nothingSent';

export interface SyncOverview {
  status: OverallStatus;
  blocker: SyncBlocker | null;
  pendingCount: number;
}

const STATUS_BY_BLOCKER: Record<SyncBlocker, OverallStatus> = {
  offline: 'waiting',
  awayFromHome: 'waiting',
  unreachable: 'waiting',
  unauthorized: 'paused',
  banned: 'paused',
  storageFailed: 'paused',
};

function findBlocker(context: ActiveContext, hasNetwork: boolean): SyncBlocker | null {
  const { hubStatus, recentRuns } = context.statusStore.getState();
  if (context.mode === 'demo') return null;
  if (isSyncPaused(hubStatus)) return hubStatus;
  if (recentRuns[0]?.interruption === 'storageFailed') return 'storageFailed';
  if (!hasNetwork) return 'offline';
  return hubStatus === 'unreachable' || hubStatus === 'awayFromHome' ? hubStatus : null;
}

function getDeliveryStatus(context: ActiveContext): OverallStatus {
  const { settings } = context.metricStore.getState();
  const { recentRuns, overwrittenEntityId } = context.statusStore.getState();
  const [lastRun] = recentRuns;
  const pushStatuses = getPushedMetrics(context).map(({ key }) => getPushStatus(settings[key]));
  const bindings = getActiveBindings(context);
  const hasPullFailed = bindings.some((binding) => binding.error);
  const hasPulled = bindings.some((binding) => binding.lastResult);

  if (pushStatuses.includes('pending')) return 'waiting';
  if (pushStatuses.includes('failed') || hasPullFailed || lastRun?.failedCount) return 'failed';
  if (overwrittenEntityId !== null) return 'overwritten';
  if (lastRun?.readDeferral) return 'readDeferred';
  return pushStatuses.includes('ok') || hasPulled ? 'upToDate' : 'nothingSent';
}

function getOverallStatus(context: ActiveContext, blocker: SyncBlocker | null): OverallStatus {
  if (context.activityStore.getState().isSyncing) return 'syncing';
  if (context.mode === 'demo') return 'demo';
  return blocker ? STATUS_BY_BLOCKER[blocker] : getDeliveryStatus(context);
}

/** Returns whether the hub is up to date and, if it is not, why. */
export function getSyncOverview(context: ActiveContext, hasNetwork: boolean): SyncOverview {
  const blocker = findBlocker(context, hasNetwork);
  return {
    status: getOverallStatus(context, blocker),
    blocker,
    pendingCount: getQueuedPushes(context).length,
  };
}

/** Returns whether `status` means that readings reach the hub. */
export function isHealthyStatus(status: OverallStatus): status is 'syncing' | 'demo' | 'upToDate' {
  return status === 'syncing' || status === 'demo' || status === 'upToDate';
}
