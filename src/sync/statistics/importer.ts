import { createStore, type StoreApi } from 'zustand/vanilla';

import { HUB_ERROR_POLICIES, isHubErrorCode } from '@/hub/HubError';
import { METRIC_KEYS } from '@/metrics/catalog';
import type { StopFunction } from '@/scheduling/subscriptions';
import type { ImportInterruption, ImportRange, StatisticsState } from '@/stores/statisticsStore';
import type { SyncRunSummary } from '@/stores/statusStore';
import { hasElapsed } from '@/time/durations';

import type { SyncDependencies } from '../dependencies';
import type { SyncEngine } from '../engine';
import { getRetryDelayMs } from '../push/pushQueue';
import { hasImportWork, type ImportProgress, runImportAttempt } from './attempt';
import { omitFailedResults, UPDATE_INTERVAL_MS } from './checkpoints';

/** Keeps the hub's hourly statistics current after sync runs. Results go to the statistics store. */
export interface StatisticsImporter {
  /** Null between attempts. */
  progressStore: StoreApi<ImportProgress | null>;
  /** "Send history": requests read access and starts importing `range`, without waiting for it. */
  startImport: (range: ImportRange) => Promise<void>;
  /** Abandons the range of `startImport`. The hourly updates continue. */
  cancelImport: () => Promise<void>;
  /** Repeats what failed or was interrupted, without waiting for the next update. */
  retryImport: () => void;
  /** Turns all statistics on or off. The hub keeps its rows. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
  waitUntilIdle: () => Promise<void>;
  /** Cancels the active attempt and all later ones. Once it resolves, nothing is sent or written. */
  stopImporter: () => Promise<void>;
}

/** Returns whether `interruption` ends when the app is active and the hub is reachable again. */
function isTransient(interruption: ImportInterruption): boolean {
  return isHubErrorCode(interruption)
    ? HUB_ERROR_POLICIES[interruption].retry !== 'never'
    : interruption === 'suspended';
}

function canFollowRun(
  { statisticsStore, statusStore, clock }: SyncDependencies,
  { trigger, readDeferral }: SyncRunSummary,
): boolean {
  if (statusStore.getState().failureCode || readDeferral) return false;

  const { interruption, lastAttemptAt } = statisticsStore.getState();
  if (!interruption || hasElapsed(lastAttemptAt, UPDATE_INTERVAL_MS, clock.getTime())) return true;
  // Changes can arrive every second, and a proxy that passes pushes can still refuse WebSockets.
  return isTransient(interruption) && trigger !== 'healthChange';
}

/** Attempts run beside the sync runs, so that a push never waits for one. */
export function createStatisticsImporter(
  dependencies: SyncDependencies,
  engine: SyncEngine,
): StatisticsImporter {
  const { statisticsStore, selectionStore, healthStore, deadline, appState, clock } = dependencies;
  const progressStore = createStore<ImportProgress | null>(() => null);
  let activeAttempt: Promise<void> | null = null;
  let abortController = new AbortController();
  let failureCount = 0;
  let cancelRetry: StopFunction | undefined;
  let isStopped = false;

  function scheduleRetry(interruption: ImportInterruption | null): void {
    failureCount = interruption ? failureCount + 1 : 0;
    if (!interruption || !isTransient(interruption)) return;
    cancelRetry = clock.startTimer(() => {
      if (appState.isInForeground()) startAttempt();
    }, getRetryDelayMs(failureCount));
  }

  async function runAttempt(): Promise<void> {
    abortController = deadline.createAbortController();
    const interruption = await runImportAttempt(dependencies, {
      signal: abortController.signal,
      waitForSyncRuns: engine.waitUntilIdle,
      onProgress: progressStore.setState,
    });
    scheduleRetry(interruption);
  }

  function startAttempt(): void {
    if (isStopped || activeAttempt || !hasImportWork(dependencies)) return;
    cancelRetry?.();
    activeAttempt = deadline.runWork(runAttempt).finally(() => {
      activeAttempt = null;
      progressStore.setState(null);
    });
  }

  async function abortAttempt(): Promise<void> {
    abortController.abort();
    await activeAttempt;
    cancelRetry?.();
  }

  /**
   * Ends the active attempt, which no longer matches the settings, even when `change` is not saved.
   */
  async function changeSettings(change: Partial<StatisticsState>): Promise<void> {
    if (isStopped) return;
    try {
      await statisticsStore.commitChange(() => change);
    } finally {
      await abortAttempt();
    }
    statisticsStore.setState({ interruption: null });
  }

  engine.subscribeToResults((summary) => {
    if (canFollowRun(dependencies, summary)) startAttempt();
  });

  return {
    progressStore,

    async startImport(range) {
      if (!dependencies.isAllowed('statistics') || !dependencies.isAdministrator()) return;
      const read = selectionStore.getState().pushedMetrics;
      await healthStore.requestAccess({ read, includesHistory: range === 'year' });
      await changeSettings({
        isEnabled: true,
        requestedRange: range,
        backfillMetricKeys: METRIC_KEYS,
        results: {},
      });
      startAttempt();
    },

    cancelImport: () => changeSettings({ requestedRange: null, backfillMetricKeys: [] }),

    retryImport() {
      statisticsStore.setState(omitFailedResults);
      startAttempt();
    },

    async setEnabled(isEnabled) {
      await changeSettings({ isEnabled });
      startAttempt();
    },

    async waitUntilIdle() {
      await activeAttempt;
    },

    stopImporter() {
      isStopped = true;
      return abortAttempt();
    },
  };
}
