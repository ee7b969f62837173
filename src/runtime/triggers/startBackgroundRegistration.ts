import type { MetricDef } from '@/metrics/catalog';
import { combineStopFunctions, type StopFunction } from '@/scheduling/subscriptions';
import type { SyncContext } from '@/sync/createSyncContext';
import { getSyncedMetrics } from '@/sync/syncSelectors';

import type { RuntimeDependencies } from '../runtimeStores';
import { observeMetricSelection } from './observeMetricSelection';

/** Keeps the OS's background delivery and periodic task registered for the synced metrics. */
export function startBackgroundRegistration(
  context: SyncContext,
  dependencies: RuntimeDependencies,
): StopFunction {
  const { healthStore, backgroundScheduler, preferenceStore, appState } = dependencies;
  let hasFailed = false;

  function selectMetrics(): MetricDef[] {
    return preferenceStore.getState().backgroundEnabled ? getSyncedMetrics(context) : [];
  }

  function registerMetrics(metrics: MetricDef[]): void {
    void Promise.allSettled([
      healthStore.setBackgroundDelivery(metrics),
      backgroundScheduler.setEnabled(metrics.length > 0),
    ]).then((results) => {
      hasFailed = results.some(({ status }) => status === 'rejected');
    });
  }

  return combineStopFunctions([
    observeMetricSelection(context, dependencies, selectMetrics, registerMetrics),
    appState.subscribeToChanges(() => {
      if (hasFailed) registerMetrics(selectMetrics());
    }),
    () => registerMetrics([]),
  ]);
}
