import { combineStopFunctions, type StopFunction } from '@/scheduling/subscriptions';
import type { SyncContext } from '@/sync/createSyncContext';

import type { RuntimeStores } from '../runtimeStores';

/** Calls `refreshCatalog` now, and whenever an input of the command catalog changes. */
export function startCatalogTriggers(
  { activityStore, bindingStore, metricStore }: SyncContext,
  { entitlementStore, localizerStore }: RuntimeStores,
  refreshCatalog: () => void,
): StopFunction {
  /** A sync run updates its stores for every reading, so one refresh follows the whole run. */
  function refreshUnlessSyncing(): void {
    if (!activityStore.getState().isSyncing) refreshCatalog();
  }

  refreshCatalog();
  return combineStopFunctions([
    activityStore.subscribe(refreshUnlessSyncing),
    bindingStore.subscribe(refreshUnlessSyncing),
    metricStore.subscribe(refreshUnlessSyncing),
    entitlementStore.subscribe(refreshCatalog),
    localizerStore.subscribe(refreshCatalog),
  ]);
}
