import { createStore, type StoreApi } from 'zustand/vanilla';

import { createWatchSnapshot } from '@/commands/createWatchSnapshot';
import { queryWatchReadings, saveWatchReadings } from '@/commands/watchReadings';
import type { WatchSnapshot } from '@/commands/watchSnapshotSchema';

import type { ContextManager } from '../createContextManager';
import type { RuntimeDependencies } from '../runtimeStores';
import { createCommandContext } from './createCommandContext';
import { createDistinctPublisher } from './createDistinctPublisher';

/** The methods reject only when the stores cannot be loaded. */
export interface WatchPublisher {
  /** Null until the first snapshot has been created. */
  watchSnapshotStore: StoreApi<WatchSnapshot | null>;
  /** Creates a snapshot from the health store, and publishes it when it has changed. */
  refreshWatchSnapshot: () => Promise<WatchSnapshot>;
  /** Returns the result of the most recent refresh, once it has been published. */
  waitForWatchSnapshot: () => Promise<WatchSnapshot>;
}

export function createWatchPublisher(
  dependencies: RuntimeDependencies,
  { waitForContext }: ContextManager,
): WatchPublisher {
  const { companionBridge, localizerStore, preferenceStore } = dependencies;
  const watchSnapshotStore = createStore<WatchSnapshot | null>(() => null);
  const publishSnapshot = createDistinctPublisher(
    (snapshot: WatchSnapshot) => companionBridge.publishWatchSnapshot(snapshot),
    (snapshot) => ({ ...snapshot, generatedAt: null }),
  );
  let latestRefreshId = 0;
  let latestRefresh: Promise<WatchSnapshot> | undefined;

  /** A refresh that a later one has superseded publishes nothing and returns the later result. */
  async function runRefresh(refreshId: number): Promise<WatchSnapshot> {
    const activeContext = await waitForContext();
    if (refreshId !== latestRefreshId) return waitForWatchSnapshot();

    const context = createCommandContext(activeContext, dependencies, localizerStore.getState());
    const readings = await queryWatchReadings(context, preferenceStore.getState().watchMetrics);
    // A Disconnect that began during the query supersedes this refresh when it completes.
    await waitForContext();
    if (refreshId !== latestRefreshId) return waitForWatchSnapshot();

    const snapshot = createWatchSnapshot(context, readings);
    watchSnapshotStore.setState(snapshot, true);
    await Promise.allSettled([publishSnapshot(snapshot), saveWatchReadings(context, readings)]);
    return snapshot;
  }

  function refreshWatchSnapshot(): Promise<WatchSnapshot> {
    latestRefreshId += 1;
    latestRefresh = runRefresh(latestRefreshId);
    return latestRefresh;
  }

  function waitForWatchSnapshot(): Promise<WatchSnapshot> {
    return latestRefresh ?? refreshWatchSnapshot();
  }

  return { watchSnapshotStore, refreshWatchSnapshot, waitForWatchSnapshot };
}
