import { union } from 'd3-array';

import { classifyReadError, isDeferralCode } from '@/health/HealthStoreError';
import { queryReading } from '@/health/queryReading';
import { getMetric, isInRange, type MetricDef, type MetricKey } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import { changeSetting } from '@/stores/metricStore';

import { findPushConflict } from '../entityRules';
import { logEvent, type ReadOutcome, type SyncRun } from '../SyncRun';
import { getPushedMetrics } from '../syncSelectors';
import { alignWithDeliveredTotal, createHubReading, isNewReading } from './hubReading';
import { queuePush } from './pushQueue';

/** Reads the run's metrics from the health store and queues each reading that the hub lacks. */
export async function queueChangedReadings(run: SyncRun): Promise<void> {
  const { metricKeys, forcedMetricKeys } = run.options;
  const metrics = union(
    getPushedMetrics(run).filter((metric) => metricKeys.includes(metric.key)),
    forcedMetricKeys.filter(run.isAllowed).map(getMetric),
  );
  const reads = [...metrics].map(async (metric) => {
    run.readOutcomes.set(metric.key, await readMetric(run, metric));
  });
  // A health query cannot be cancelled, so an aborted run stops waiting and ignores its result.
  const abortEvent = new Promise((resolve) => run.signal.addEventListener('abort', resolve));
  await Promise.race([Promise.all(reads), abortEvent]);
}

async function readMetric(run: SyncRun, metric: MetricDef): Promise<ReadOutcome> {
  const timeZone = run.clock.getTimeZone();
  let reading: Reading | null;
  try {
    reading = await queryReading(run.healthStore, metric, run.clock, { excludesOwnSamples: true });
  } catch (error) {
    return run.signal.aborted ? 'deferred' : logReadError(run, metric.key, error);
  }

  if (run.signal.aborted) return 'deferred';
  if (!reading) {
    discardUndeliveredReading(run, metric.key);
    return 'noData';
  }
  if (!isInRange(reading.value, metric.plausibleRange)) {
    const message = { key: 'outOfRange', range: metric.plausibleRange } as const;
    logEvent(run, {
      direction: 'push',
      metricKey: metric.key,
      value: reading.value,
      result: 'skipped',
      message,
    });
    return 'outOfRange';
  }
  return queueReading(run, metric, reading, timeZone);
}

/** A pending or failed push must not be sent after its samples were deleted. */
function discardUndeliveredReading({ metricStore }: SyncRun, metricKey: MetricKey): void {
  const { pendingPush, lastFailure } = metricStore.getState().settings[metricKey];
  if (pendingPush || lastFailure) {
    metricStore.setState(changeSetting(metricKey, { pendingPush: null, lastFailure: null }));
  }
}

function queueReading(
  run: SyncRun,
  metric: MetricDef,
  reading: Reading,
  timeZone: string,
): ReadOutcome {
  const setting = run.metricStore.getState().settings[metric.key];
  if (findPushConflict(run, metric.key, setting.entityId)?.code === 'entityBound') {
    return 'entityBound';
  }

  const hubReading = alignWithDeliveredTotal(
    createHubReading(metric, reading, run.getLocalizer().units, timeZone),
    setting.lastDelivery?.reading,
  );
  if (!hubReading) return 'unchanged';
  // The user can disable the metric while it is being read.
  const isChanged = setting.pushEnabled && isNewReading(hubReading, setting);
  if (!isChanged && !run.options.forcedMetricKeys.includes(metric.key)) return 'unchanged';

  queuePush(run, metric.key, hubReading);
  return 'queued';
}

function logReadError(run: SyncRun, metricKey: MetricKey, error: unknown): ReadOutcome {
  const outcome = classifyReadError(error);
  if (isDeferralCode(outcome)) return outcome;

  const result = outcome === 'noAccess' ? 'skipped' : 'failed';
  logEvent(run, { direction: 'push', metricKey, value: null, result, message: { key: outcome } });
  return outcome;
}
