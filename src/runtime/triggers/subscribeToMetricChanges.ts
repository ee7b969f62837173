import type { MetricDef, MetricKey } from '@/metrics/catalog';
import { combineStopFunctions, type StopFunction } from '@/scheduling/subscriptions';
import type { SyncContext } from '@/sync/createSyncContext';

import type { RuntimeDependencies } from '../runtimeStores';
import { observeMetricSelection } from './observeMetricSelection';

/** Calls `callback` when the samples of a metric in the current result of `selectMetrics` change. */
export function subscribeToMetricChanges(
  context: SyncContext,
  dependencies: RuntimeDependencies,
  selectMetrics: () => MetricDef[],
  callback: (metricKey: MetricKey) => void,
): StopFunction {
  let removeSubscriptions: StopFunction | undefined;

  const stopObserving = observeMetricSelection(context, dependencies, selectMetrics, (metrics) => {
    // Subscribing first keeps the platform's observers of unchanged metrics running.
    const removeOldSubscriptions = removeSubscriptions;
    removeSubscriptions = combineStopFunctions(
      metrics.map((metric) =>
        context.healthStore.subscribeToChanges(metric, () => callback(metric.key)),
      ),
    );
    removeOldSubscriptions?.();
  });

  return () => {
    stopObserving();
    removeSubscriptions?.();
  };
}
