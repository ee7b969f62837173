import { combineStopFunctions, type StopFunction } from '@/scheduling/subscriptions';
import type { SyncTrigger } from '@/stores/statusStore';
import type { SyncContext } from '@/sync/createSyncContext';

import type { RuntimeDependencies } from '../runtimeStores';
import { startHealthChangeTrigger } from './startHealthChangeTrigger';
import { startMidnightTrigger } from './startMidnightTrigger';
import { startRetryTrigger } from './startRetryTrigger';

/** Syncs `context` now, and on every trigger that occurs while the process is running. */
export function startSyncTriggers(
  context: SyncContext,
  dependencies: RuntimeDependencies,
): StopFunction {
  const { appState, networkStore, preferenceStore, entitlementStore } = dependencies;
  /** A command can launch the app in the background, and Android keeps reporting networks there. */
  function runSyncIfAllowed(trigger: SyncTrigger): void {
    if (appState.isInForeground() || preferenceStore.getState().backgroundEnabled) {
      void context.runSync(trigger);
    }
  }

  const stopTriggers = combineStopFunctions([
    startHealthChangeTrigger(context, dependencies),
    startRetryTrigger(context),
    startMidnightTrigger(context),
    appState.subscribeToChanges(() => {
      if (appState.isInForeground()) void context.runSync('foreground');
    }),
    networkStore.subscribe(({ type, wifiAddress }, previous) => {
      const hasChanged = type !== previous.type || wifiAddress !== previous.wifiAddress;
      if (hasChanged && type !== 'none') runSyncIfAllowed('networkRegained');
    }),
    preferenceStore.subscribe(({ units }, previous) => {
      if (units !== previous.units) void context.runSync('settingsChange');
    }),
    entitlementStore.subscribe(({ pro }, previous) => {
      if (pro !== previous.pro) void context.runSync('settingsChange');
    }),
  ]);
  runSyncIfAllowed(appState.isInForeground() ? 'foreground' : 'backgroundTask');
  return stopTriggers;
}
