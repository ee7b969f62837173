import { sort } from 'd3-array';

import { getHealthStoreErrorCode } from '@/health/HealthStoreError';
import { HubError } from '@/hub/HubError';
import type { MetricDef, MetricKey } from '@/metrics/catalog';
import type { ImportInterruption, ImportRange } from '@/stores/statisticsStore';

import type { SyncDependencies } from '../dependencies';
import { readSyncStatus } from '../status';
import type { ImportAttempt } from './ImportAttempt';
import { importMetric } from './importMetric';
import { recordMetricResult } from './importRecords';

export interface ImportProgress {
  metricCount: number;
  /** The first of these is being imported. */
  remainingMetricKeys: MetricKey[];
}

interface AttemptOptions {
  range: ImportRange;
  signal: AbortSignal;
  /** Awaited before each metric, so that pushes never share the connection with a long import. */
  waitForSyncRuns: () => Promise<void>;
  onProgress: (progress: ImportProgress) => void;
}

/** Imports the enabled metrics one at a time. It never rejects, and returns null when complete. */
export async function executeImportAttempt(
  dependencies: SyncDependencies,
  options: AttemptOptions,
): Promise<ImportInterruption | null> {
  const { hub } = dependencies;
  const metrics = getMetricsByStaleness(dependencies);
  options.onProgress(createProgress(metrics, 0));
  try {
    if (readSyncStatus(dependencies).conflictingEntityId !== null) return 'entityOverwritten';
    const session = await hub.client.openStatisticsSession(options.signal);
    const attempt = { ...dependencies, session, range: options.range };
    await importMetrics(attempt, metrics, options).finally(() => session.close());
    return null;
  } catch (error) {
    if (error instanceof HubError) return error.code;
    return getHealthStoreErrorCode(error) === 'deviceLocked' ? 'suspended' : 'deferred';
  }
}

/** In this order, an attempt continues where an interrupted one ended. */
function getMetricsByStaleness(dependencies: SyncDependencies): MetricDef[] {
  const { backfillMetricKeys, checkpoints } = dependencies.statisticsStore.getState();
  return sort(dependencies.selectionStore.getState().pushedMetrics, ({ key }) =>
    backfillMetricKeys.includes(key) ? 0 : (checkpoints[key]?.importedAt ?? 0),
  );
}

function createProgress(metrics: readonly MetricDef[], completedCount: number): ImportProgress {
  const remainingMetricKeys = metrics.slice(completedCount).map((metric) => metric.key);
  return { metricCount: metrics.length, remainingMetricKeys };
}

async function importMetrics(
  attempt: ImportAttempt,
  metrics: readonly MetricDef[],
  { signal, waitForSyncRuns, onProgress }: AttemptOptions,
): Promise<void> {
  for (const [index, metric] of metrics.entries()) {
    await runUntilAborted(waitForSyncRuns, signal);
    // The user can disable a metric, or lose Pro, during the attempt.
    if (
      attempt.isAllowed('statistics') &&
      attempt.selectionStore.getState().pushedMetrics.includes(metric)
    ) {
      const result = await runUntilAborted(() => importMetric(attempt, metric), signal);
      await recordMetricResult(attempt, metric.key, result);
    }
    onProgress(createProgress(metrics, index + 1));
  }
}

/** A health query cannot be cancelled, so an aborted attempt stops waiting and ignores its result. */
function runUntilAborted<Result>(
  task: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new HubError('cancelled'));
    if (signal.aborted) return handleAbort();
    signal.addEventListener('abort', handleAbort);
    task()
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}
