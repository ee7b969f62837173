import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '@/scheduling/serialQueue';
import type { SyncTrigger } from '@/stores/statusStore';

import { executeSyncRun, type SyncRequest } from './executeSyncRun';
import { startBackgroundTimeout } from './startBackgroundTimeout';
import type { SyncDependencies } from './SyncDependencies';
import { createSyncOptions, mergeSyncOptions, type SyncOptions } from './syncOptions';
import type { SyncResult } from './SyncRun';

interface SyncActivity {
  isSyncing: boolean;
  lastResult: SyncResult | null;
}

export interface SyncEngine {
  activityStore: StoreApi<SyncActivity>;
  /** Runs one at a time. Calls made during a run merge into one more run and share its result. */
  runSync: (trigger: SyncTrigger, overrides?: Partial<SyncOptions>) => Promise<SyncResult>;
  /** Calls `callback` after each run. Returns a function that unsubscribes. */
  subscribeToResults: (callback: (result: SyncResult) => void) => () => void;
  /** Resolves when the runs requested so far have ended. */
  waitUntilIdle: () => Promise<void>;
  /** Cancels the active run and all later ones. Once it resolves, nothing is sent or written. */
  stopEngine: () => Promise<void>;
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { metricStore, bindingStore, logStore, statusStore } = dependencies;
  const activityStore = createStore<SyncActivity>(() => ({ isSyncing: false, lastResult: null }));
  const enqueueTask = createSerialQueue();
  let waitingRun: { request: SyncRequest; result: Promise<SyncResult> } | null = null;
  let abortController = new AbortController();
  let isStopped = false;

  async function startRun(request: SyncRequest): Promise<SyncResult> {
    waitingRun = null;
    if (isStopped) return executeSyncRun(dependencies, request, abortController.signal);

    abortController = new AbortController();
    const cancelTimeout = startBackgroundTimeout(dependencies, () => abortController.abort());
    activityStore.setState({ isSyncing: true });
    const result = await executeSyncRun(dependencies, request, abortController.signal);
    cancelTimeout();

    // A store whose write fails keeps its state in memory, and the next run writes it.
    await Promise.allSettled(
      [metricStore, bindingStore, logStore, statusStore].map((store) => store.saveState()),
    );
    activityStore.setState({ isSyncing: false, lastResult: result });
    return result;
  }

  function waitUntilIdle(): Promise<void> {
    return enqueueTask(() => Promise.resolve());
  }

  return {
    activityStore,
    waitUntilIdle,
    subscribeToResults: (callback) =>
      activityStore.subscribe(({ lastResult }, previous) => {
        if (lastResult && lastResult !== previous.lastResult) callback(lastResult);
      }),
    runSync(trigger, overrides = {}) {
      const options = createSyncOptions(trigger, overrides);
      if (waitingRun) {
        const { request } = waitingRun;
        request.options = mergeSyncOptions(request.options, options);
        // A merged run is a `healthChange` run only when nothing else requested it.
        if (trigger !== 'healthChange') request.trigger = trigger;
      } else {
        const request = { trigger, options };
        waitingRun = { request, result: enqueueTask(() => startRun(request)) };
      }
      return waitingRun.result;
    },
    stopEngine() {
      isStopped = true;
      abortController.abort();
      return waitUntilIdle();
    },
  };
}
