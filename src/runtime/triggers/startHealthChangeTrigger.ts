import type { MetricKey } from '@/metrics/catalog';
import type { StopFunction } from '@/scheduling/subscriptions';
import type { SyncContext } from '@/sync/createSyncContext';
import { getHealthQueryKey } from '@/sync/queryKeys';
import { getSyncedMetrics } from '@/sync/syncSelectors';

import type { RuntimeDependencies } from '../runtimeStores';
import { subscribeToMetricChanges } from './subscribeToMetricChanges';

/** A watch delivers several sample types at once; one run sends them all. */
const COALESCING_WINDOW_MS = 50;

export function startHealthChangeTrigger(
  context: SyncContext,
  dependencies: RuntimeDependencies,
): StopFunction {
  const changedKeys = new Set<MetricKey>();
  let cancelTimer: StopFunction | undefined;

  function syncChangedMetrics(): void {
    const metricKeys = [...changedKeys];
    changedKeys.clear();
    void context.runSync('healthChange', { metricKeys });
    for (const key of metricKeys) context.invalidateQueries(getHealthQueryKey(key));
  }

  function handleChange(metricKey: MetricKey): void {
    if (changedKeys.size === 0) {
      cancelTimer = context.clock.startTimer(syncChangedMetrics, COALESCING_WINDOW_MS);
    }
    changedKeys.add(metricKey);
  }

  const unsubscribe = subscribeToMetricChanges(
    context,
    dependencies,
    () => getSyncedMetrics(context),
    handleChange,
  );

  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
