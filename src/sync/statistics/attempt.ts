import { sort } from 'd3-array';

import { getHealthStoreErrorCode } from '@/health/HealthStoreError';
import { HubError, runUntilAborted } from '@/hub/HubError';
import { getStatisticId } from '@/hub/statisticsSession';
import type { MetricDef, MetricKey } from '@/metrics/catalog';
import { canWriteEntity } from '@/stores/metricStore';
import type { ImportInterruption } from '@/stores/statisticsStore';
import { hasElapsed } from '@/time/durations';

import type { SyncDependencies } from '../dependencies';
import { readSyncStatus } from '../status';
import { findResult, recordResult, UPDATE_INTERVAL_MS } from './checkpoints';
import { importMetric, StoreTimeoutError } from './metricImport';

export interface ImportProgress {
  metricCount: number;
  completedCount: number;
  /** The first of these is being imported. */
  remainingMetricKeys: MetricKey[];
}

interface AttemptOptions {
  signal: AbortSignal;
  /** Awaited before each metric, so that pushes never share the connection with a long import. */
  waitForSyncRuns: () => Promise<void>;
  onProgress: (progress: ImportProgress) => void;
}

/** Returns the metrics to import now. In this order, an attempt continues an interrupted one. */
function getDueMetrics(dependencies: SyncDependencies): MetricDef[] {
  const { statisticsStore, metricStore, selectionStore, clock } = dependencies;
  const metricState = metricStore.getState();

  function getCheckTime({ key }: MetricDef): number {
    const statisticId = getStatisticId(metricState.entityIds[key]);
    return findResult(statisticsStore.getState(), key, statisticId)?.checkedAt ?? 0;
  }

  const dueMetrics = selectionStore
    .getState()
    .pushedMetrics.filter(({ key }) => canWriteEntity(metricState, metricState.entityIds[key]))
    .filter((metric) => hasElapsed(getCheckTime(metric), UPDATE_INTERVAL_MS, clock.getTime()));
  return sort(dueMetrics, getCheckTime);
}

/**
 * Returns whether an attempt may start, and would import a metric or complete an earlier attempt.
 */
export function hasImportWork(dependencies: SyncDependencies): boolean {
  const { isEnabled, requestedRange, interruption } = dependencies.statisticsStore.getState();
  if (!isEnabled || !dependencies.isAdministrator()) return false;
  if (!requestedRange && !interruption && getDueMetrics(dependencies).length === 0) return false;
  // A phone that uses one of this phone's entity IDs is likely to use all its statistic IDs.
  return readSyncStatus(dependencies).conflictingEntityId === null;
}

async function importDueMetrics(
  dependencies: SyncDependencies,
  { signal, waitForSyncRuns, onProgress }: AttemptOptions,
): Promise<void> {
  const { hub, statisticsStore } = dependencies;
  const completedMetrics = new Set<MetricDef>();

  /** Selects again each time, because the user can change the metrics during an attempt. */
  function selectRemainingMetrics(): MetricDef[] {
    const metrics = getDueMetrics(dependencies).filter((metric) => !completedMetrics.has(metric));
    onProgress({
      metricCount: completedMetrics.size + metrics.length,
      completedCount: completedMetrics.size,
      remainingMetricKeys: metrics.map((metric) => metric.key),
    });
    return metrics;
  }

  async function waitForNextMetric(): Promise<MetricDef | undefined> {
    await runUntilAborted(waitForSyncRuns, signal);
    return selectRemainingMetrics()[0];
  }

  const dueMetrics = selectRemainingMetrics();
  if (dueMetrics.length === 0) return;
  const session = await hub.client.openStatisticsSession(signal);
  try {
    const attempt = { dependencies, session, signal };
    for (let metric = await waitForNextMetric(); metric; metric = await waitForNextMetric()) {
      recordResult(statisticsStore, metric.key, await importMetric(attempt, metric));
      completedMetrics.add(metric);
    }
  } finally {
    session.close();
  }
}

function classifyInterruption(error: unknown, hasAppStateChanged: boolean): ImportInterruption {
  if (error instanceof StoreTimeoutError) return 'hubBusy';
  if (error instanceof HubError) {
    // Android pauses an app's sockets when the phone is locked, which looks like a timeout.
    const wasSuspended = error.code === 'unreachable' && hasAppStateChanged;
    return wasSuspended || error.code === 'cancelled' ? 'suspended' : error.code;
  }
  const healthErrorCode = getHealthStoreErrorCode(error);
  if (healthErrorCode === 'deviceLocked') return 'suspended';
  return healthErrorCode === 'deferred' ? 'deferred' : 'unexpected';
}

/** Imports the due metrics one at a time and saves the result. Resolves with null when complete. */
export async function runImportAttempt(
  dependencies: SyncDependencies,
  options: AttemptOptions,
): Promise<ImportInterruption | null> {
  const { statisticsStore, appState, clock, reportError } = dependencies;
  let hasAppStateChanged = false;
  const unsubscribe = appState.subscribeToChanges(() => {
    hasAppStateChanged = true;
  });
  statisticsStore.setState({ lastAttemptAt: clock.getTime() });
  try {
    await importDueMetrics(dependencies, options);
    statisticsStore.setState(({ requestedRange, completedRange }) => ({
      interruption: null,
      completedRange: requestedRange ?? completedRange,
      requestedRange: null,
      lastCompletedAt: clock.getTime(),
    }));
  } catch (error) {
    const interruption = classifyInterruption(error, hasAppStateChanged);
    if (interruption === 'unexpected') reportError(error, 'importStatistics');
    statisticsStore.setState({ interruption });
  }
  unsubscribe();
  await statisticsStore.saveState().catch((error: unknown) => reportError(error, 'saveStatistics'));
  return statisticsStore.getState().interruption;
}
