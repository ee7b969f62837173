import { difference } from 'd3-array';

import { getMetric, type MetricDef } from '@/metrics/catalog';
import { combineStopFunctions, type StopFunction } from '@/scheduling/subscriptions';
import { getSyncedMetrics } from '@/sync/syncSelectors';

import type { ActiveContext } from '../createActiveContext';
import type { RuntimeDependencies } from '../runtimeStores';
import { subscribeToMetricChanges } from '../triggers/subscribeToMetricChanges';

/** Calls `refreshSnapshot` now, and whenever an input of the watch snapshot changes. */
export function startSnapshotTriggers(
  context: ActiveContext,
  dependencies: RuntimeDependencies,
  refreshSnapshot: () => void,
): StopFunction {
  const { preferenceStore, localizerStore, entitlementStore } = dependencies;

  /** A change of a synced metric needs no subscription here, because it starts a sync run. */
  function selectUnsyncedMetrics(): MetricDef[] {
    if (context.mode !== 'connected') return [];
    const metrics = preferenceStore
      .getState()
      .watchMetrics.filter(context.isAllowed)
      .map(getMetric);
    return [...difference(metrics, getSyncedMetrics(context))];
  }

  refreshSnapshot();
  return combineStopFunctions([
    context.subscribeToResults(refreshSnapshot),
    subscribeToMetricChanges(context, dependencies, selectUnsyncedMetrics, refreshSnapshot),
    localizerStore.subscribe(refreshSnapshot),
    entitlementStore.subscribe(({ pro }, previous) => {
      if (pro !== previous.pro) refreshSnapshot();
    }),
    preferenceStore.subscribe(({ watchMetrics }, previous) => {
      if (watchMetrics !== previous.watchMetrics) refreshSnapshot();
    }),
  ]);
}
