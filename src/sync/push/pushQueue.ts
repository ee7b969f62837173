import { METRIC_KEYS, type MetricKey } from '@/metrics/catalog';
import { changeSetting, type HubReading } from '@/stores/metricStore';

import type { SyncDependencies } from '../SyncDependencies';
import type { SyncRun } from '../SyncRun';
import { getPushedMetrics } from '../syncSelectors';

/** Replaces the metric's pending push, so an old value never overwrites a new one on the hub. */
export function queuePush(
  { metricStore, clock, createUuid }: SyncDependencies,
  metricKey: MetricKey,
  reading: HubReading,
): void {
  const pendingPush = {
    id: createUuid(),
    reading,
    attemptCount: 0,
    nextAttemptAt: clock.getTime(),
  };
  metricStore.setState(changeSetting(metricKey, { pendingPush, lastFailure: null }));
}

/** Queues the metric's last delivered reading again, unless it is disabled or has a newer one. */
export function queueLastDelivery(dependencies: SyncDependencies, metricKey: MetricKey): void {
  const { pushEnabled, pendingPush, lastFailure, lastDelivery } =
    dependencies.metricStore.getState().settings[metricKey];
  if (pushEnabled && lastDelivery && !pendingPush && !lastFailure) {
    queuePush(dependencies, metricKey, lastDelivery.reading);
  }
}

/** The hub deletes pushed entities when it restarts. Queues those that this run has not sent. */
export function queueAfterHubRestart(run: SyncRun): void {
  const { settings } = run.metricStore.getState();
  for (const key of METRIC_KEYS) {
    if (!settings[key].isOnHub || run.sendOutcomes.get(key) === 'sent') continue;
    run.metricStore.setState(changeSetting(key, { isOnHub: false }));
    queueLastDelivery(run, key);
  }
}

/** Queues failed pushes on the user's request, and exhausted ones once the hub responds. */
export function queueFailedPushes(run: SyncRun): void {
  for (const { key } of getPushedMetrics(run)) {
    const { lastFailure } = run.metricStore.getState().settings[key];
    if (!lastFailure || run.sendOutcomes.has(key)) continue;
    const canSucceedNow = lastFailure.reason === 'attemptsExhausted' && run.hasHubResponded;
    if (run.options.resendsFailedPushes || canSucceedNow) queuePush(run, key, lastFailure.reading);
  }
}
