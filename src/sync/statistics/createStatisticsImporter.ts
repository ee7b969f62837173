import { createStore, type StoreApi } from 'zustand/vanilla';

import { METRIC_KEYS } from '@/metrics/catalog';
import { createSerialQueue } from '@/scheduling/serialQueue';
import { getActiveRange, type ImportRange, type StatisticsState } from '@/stores/statisticsStore';

import type { SyncDependencies } from '../dependencies';
import type { SyncEngine } from '../engine';
import { executeImportAttempt, type ImportProgress } from './executeImportAttempt';
import { recordAttemptEnd, recordAttemptStart } from './importRecords';
import { isUpdateDue } from './isUpdateDue';

/** Sends health history to the hub as hourly statistics. Results go to the statistics store. */
export interface StatisticsImporter {
  /** Null between attempts. */
  progressStore: StoreApi<ImportProgress | null>;
  /** Requests read access and starts importing `range`. It does not wait for the import. */
  startImport: (range: ImportRange) => Promise<void>;
  /** Starts an attempt without waiting for the next hourly update. */
  resumeImport: () => void;
  /** Abandons the requested range. Updates continue only if an earlier import has completed. */
  cancelImport: () => Promise<void>;
  /** Ends the updates. The hub keeps its rows. */
  disableImport: () => Promise<void>;
  waitUntilIdle: () => Promise<void>;
  /** Cancels the active attempt and all later ones. Once it resolves, nothing is sent or written. */
  stopImporter: () => Promise<void>;
}

/** Attempts have their own queue, so a sync run never waits for one. */
export function createStatisticsImporter(
  dependencies: SyncDependencies,
  engine: SyncEngine,
): StatisticsImporter {
  const { statisticsStore, healthStore, isAllowed } = dependencies;
  const progressStore = createStore<ImportProgress | null>(() => null);
  const enqueueTask = createSerialQueue();
  let abortController = new AbortController();
  let isStopped = false;

  async function runAttempt(): Promise<void> {
    const range = getActiveRange(statisticsStore.getState());
    if (isStopped || range === null || !isAllowed('statistics')) return;

    abortController = dependencies.deadline.createAbortController();
    recordAttemptStart(dependencies);
    const interruption = await executeImportAttempt(dependencies, {
      range,
      signal: abortController.signal,
      waitForSyncRuns: engine.waitUntilIdle,
      onProgress: progressStore.setState,
    });
    await recordAttemptEnd(dependencies, interruption);
    progressStore.setState(null);
  }

  /** Never queues behind an active attempt, where it would restart a cancelled import. */
  function requestAttempt(isDue = (): boolean => true): void {
    if (progressStore.getState()) return;
    void enqueueTask(async () => {
      if (isDue()) await dependencies.deadline.runWork(runAttempt);
    });
  }

  function waitUntilIdle(): Promise<void> {
    return enqueueTask(() => Promise.resolve());
  }

  function abortAttempt(): Promise<void> {
    abortController.abort();
    return waitUntilIdle();
  }

  /** Aborts the active attempt even when `change` cannot be saved. */
  async function commitAndAbort(change: Partial<StatisticsState>): Promise<void> {
    if (isStopped) return;
    try {
      await statisticsStore.commitChange(() => ({ ...change, interruption: null }));
    } finally {
      await abortAttempt();
    }
  }

  engine.subscribeToResults((result) => requestAttempt(() => isUpdateDue(dependencies, result)));

  return {
    progressStore,
    waitUntilIdle,
    async startImport(range) {
      if (!isAllowed('statistics')) return;
      const read = dependencies.selectionStore.getState().pushedMetrics;
      await healthStore.requestAccess({ read, includesHistory: range === 'year' });
      await commitAndAbort({
        requestedRange: range,
        backfillMetricKeys: METRIC_KEYS,
        outcomes: {},
      });
      requestAttempt();
    },
    resumeImport: () => requestAttempt(),
    cancelImport: () => commitAndAbort({ requestedRange: null, backfillMetricKeys: [] }),
    disableImport: () => commitAndAbort({ requestedRange: null, completedRange: null }),
    stopImporter() {
      isStopped = true;
      return abortAttempt();
    },
  };
}
