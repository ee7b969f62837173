import { shallow } from 'zustand/vanilla/shallow';

import type { MetricDef } from '@/metrics/catalog';
import { combineStopFunctions, type StopFunction } from '@/scheduling/subscriptions';
import type { SyncContext } from '@/sync/createSyncContext';

import type { RuntimeDependencies } from '../runtimeStores';

/** Calls `callback` with the result of `selectMetrics`, at once and whenever that result changes. */
export function observeMetricSelection(
  context: SyncContext,
  { entitlementStore, preferenceStore }: RuntimeDependencies,
  selectMetrics: () => MetricDef[],
  callback: (metrics: MetricDef[]) => void,
): StopFunction {
  let metrics = selectMetrics();
  callback(metrics);

  function handleStoreChange(): void {
    const currentMetrics = selectMetrics();
    if (shallow(currentMetrics, metrics)) return;
    metrics = currentMetrics;
    callback(metrics);
  }

  const stores = [context.metricStore, context.bindingStore, entitlementStore, preferenceStore];
  return combineStopFunctions(stores.map((store) => store.subscribe(handleStoreChange)));
}
