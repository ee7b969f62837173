import { difference } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CommandContext } from '@/commands/CommandContext';
import {
  createWatchSnapshot,
  queryWatchReadings,
  saveWatchReadings,
} from '@/commands/watchSnapshot';
import type { WatchSnapshot } from '@/commands/watchSnapshotSchema';
import { getMetric, type MetricDef } from '@/metrics/catalog';
import { createSerialQueue } from '@/scheduling/serialQueue';
import {
  combineStopFunctions,
  type StopFunction,
  subscribeToField,
} from '@/scheduling/subscriptions';

import type { ActiveContext } from './contextManager';
import type { RuntimeDependencies } from './runtimeStores';
import { subscribeToMetricChanges } from './syncTriggers';

export interface WatchPublisher {
  /** Null until the first snapshot has been created. */
  watchSnapshotStore: StoreApi<WatchSnapshot | null>;
  /**
   * Creates a snapshot from the health store, and publishes it when it has changed. Calls made
   * during a refresh share the next one. Rejects only when the stores cannot be loaded.
   */
  refreshWatchSnapshot: () => Promise<WatchSnapshot>;
  /** Resolves when the refreshes requested so far have ended. */
  waitForWatchSnapshot: () => Promise<WatchSnapshot | null>;
}

export function createWatchPublisher(
  { companionBridge, preferenceStore, diagnostics }: RuntimeDependencies,
  loadContext: () => Promise<CommandContext>,
): WatchPublisher {
  const watchSnapshotStore = createStore<WatchSnapshot | null>(() => null);
  const enqueueTask = createSerialQueue();
  let waitingRefresh: Promise<WatchSnapshot> | null = null;
  let publishedContent: string | null = null;

  async function publishSnapshot(snapshot: WatchSnapshot): Promise<void> {
    const content = JSON.stringify({ ...snapshot, generatedAt: null });
    if (content === publishedContent) return;
    await companionBridge.publishWatchSnapshot(snapshot);
    publishedContent = content;
  }

  async function runRefresh(): Promise<WatchSnapshot> {
    const context = await loadContext();
    const readings = await queryWatchReadings(context, preferenceStore.getState().watchMetrics);
    // The readings of a context that Disconnect has replaced must not reach the watch.
    if ((await loadContext()).contextId !== context.contextId) return runRefresh();

    const snapshot = createWatchSnapshot(context, readings);
    watchSnapshotStore.setState(snapshot, true);
    try {
      await Promise.all([publishSnapshot(snapshot), saveWatchReadings(context, readings)]);
    } catch (error) {
      diagnostics.reportError(error, 'publishWatchSnapshot');
    }
    return snapshot;
  }

  return {
    watchSnapshotStore,
    waitForWatchSnapshot: () => enqueueTask(async () => watchSnapshotStore.getState()),

    refreshWatchSnapshot() {
      waitingRefresh ??= enqueueTask(() => {
        waitingRefresh = null;
        return runRefresh();
      });
      return waitingRefresh;
    },
  };
}

/** Calls `refreshSnapshot` now, and whenever an input of the watch snapshot changes. */
export function startSnapshotTriggers(
  { mode, engine, healthStore, selectionStore, activityStore, isAllowed }: ActiveContext,
  { preferenceStore, localizerStore, entitlementStore }: RuntimeDependencies,
  refreshSnapshot: () => void,
): StopFunction {
  /** A change of a synced metric needs no subscription here, because it starts a sync run. */
  function selectUnsyncedMetrics(): MetricDef[] {
    if (mode !== 'connected') return [];
    const metrics = preferenceStore.getState().watchMetrics.filter(isAllowed).map(getMetric);
    return [...difference(metrics, selectionStore.getState().syncedMetrics)];
  }

  function subscribeToSelection(callback: () => void): StopFunction {
    return combineStopFunctions([
      subscribeToField(preferenceStore, 'watchMetrics', callback),
      subscribeToField(entitlementStore, 'pro', callback),
    ]);
  }

  refreshSnapshot();
  return combineStopFunctions([
    engine.subscribeToResults(refreshSnapshot),
    subscribeToSelection(refreshSnapshot),
    subscribeToField(activityStore, 'isOffline', refreshSnapshot),
    localizerStore.subscribe(refreshSnapshot),
    subscribeToMetricChanges(
      healthStore,
      selectUnsyncedMetrics,
      (callback) =>
        combineStopFunctions([subscribeToSelection(callback), selectionStore.subscribe(callback)]),
      refreshSnapshot,
    ),
  ]);
}
