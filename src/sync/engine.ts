import { sum } from 'd3-array';

import { HubError } from '@/hub/HubError';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { getSensor } from '@/metrics/sensors';
import type { StopFunction } from '@/scheduling/subscriptions';
import type { FailureCode, SyncRunSummary, SyncTrigger } from '@/stores/statusStore';
import { StorageError } from '@/stores/storage';
import { SECOND_MS } from '@/time/durations';

import type { SyncDependencies } from './dependencies';
import { pullBinding, type PullOutcome } from './pull/pullBindings';
import { type PushOutcome, runMetricPush } from './push/metricPush';
import { createRunScheduler, type RunScheduler } from './runScheduler';
import { getActiveBindings } from './selection';
import { readSyncStatus, type SyncStatus } from './status';
import { isFullRunDue, runFullSync, type RunOutcomes, runPartialSync } from './syncRun';

/** A watch delivers several sample types within milliseconds; one run sends them all. */
const COALESCING_WINDOW_MS = 50;

/** During a workout, samples arrive faster than anything on the hub needs them. */
const MIN_CHANGE_RUN_INTERVAL_MS = SECOND_MS;

/** A command's outcome, or the failure that prevented one. A failed request gives both. */
export interface CommandResult<Outcome> {
  outcome: Outcome | null;
  failureCode: FailureCode | null;
}

export interface SyncEngine extends Pick<RunScheduler, 'runExclusive' | 'waitUntilIdle'> {
  /** Makes a full run, and resolves with the status that follows it. */
  runSync: (trigger: SyncTrigger) => Promise<SyncStatus>;
  /** Reads and sends `metricKeys` after a change of their settings. */
  syncMetrics: (metricKeys: readonly MetricKey[]) => Promise<void>;
  /** Schedules a run for a change notification of the health store. */
  notifyChange: (metricKey: MetricKey) => void;
  pushMetric: (metricKey: MetricKey) => Promise<CommandResult<PushOutcome>>;
  /** The outcome is null for a binding that is missing, turned off or not allowed. */
  pullBinding: (bindingId: string, trigger?: SyncTrigger) => Promise<CommandResult<PullOutcome>>;
  /** Calls `callback` after each run and each command. */
  subscribeToResults: (callback: (summary: SyncRunSummary) => void) => StopFunction;
  /** Cancels the active run and all later ones. Once it resolves, nothing is sent or written. */
  stopEngine: () => Promise<void>;
}

function createRunSummary(
  dependencies: SyncDependencies,
  trigger: SyncTrigger,
  outcomes: RunOutcomes | null,
  failureCode: FailureCode | null,
): SyncRunSummary {
  const { pendingCount, failedCount, readDeferral } = readSyncStatus(dependencies);
  const sentMetricKeys = (outcomes?.pushResults ?? [])
    .filter(({ status, push }) => status === 'sent' && push.state.value !== null)
    .flatMap(({ push }) => getSensor(push.sensorKey).metricKey ?? []);
  return {
    finishedAt: dependencies.clock.getTime(),
    trigger,
    isInBackground: !dependencies.appState.isInForeground(),
    sentCount: new Set(sentMetricKeys).size,
    savedCount: sum(outcomes?.pullOutcomes ?? [], (outcome) => outcome.savedCount),
    failedCount,
    pendingCount,
    readDeferral,
    failureCode,
  };
}

export function createSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { statusStore, activityStore, pushQueue, log, runHistory, clock, reportError } =
    dependencies;
  const resultCallbacks = new Set<(summary: SyncRunSummary) => void>();
  let lastChangeRunAt = -Infinity;
  let cancelChangeTimer: StopFunction | undefined;
  let isStopped = false;

  const scheduler = createRunScheduler({
    deadline: dependencies.deadline,
    onActivityChange: (isSyncing) => activityStore.setState({ isSyncing }),

    async executeRun({ trigger, metricKeys }, signal, isSuperseded) {
      const { outcomes, failureCode } = await runSteps(() =>
        metricKeys && !isFullRunDue(dependencies)
          ? runPartialSync(dependencies, metricKeys, signal)
          : runFullSync(dependencies, trigger, signal),
      );
      if (!isSuperseded()) await recordRun(trigger, outcomes, failureCode);
    },
  });

  function classifyFailure(error: unknown): FailureCode {
    if (error instanceof HubError) return error.code;
    reportError(error, 'runSync');
    return error instanceof StorageError ? 'storageFailed' : 'unexpected';
  }

  /** Runs `steps` and saves what they changed. It never rejects. */
  async function runSteps<Outcomes extends RunOutcomes>(
    steps: () => Promise<Outcomes>,
  ): Promise<{ outcomes: Outcomes | null; failureCode: FailureCode | null }> {
    try {
      const outcomes = await steps();
      await dependencies.metricStore.saveState();
      await pushQueue.saveState();
      await dependencies.bindingStore.saveState();
      return { outcomes, failureCode: outcomes.hubError?.code ?? null };
    } catch (error) {
      return { outcomes: null, failureCode: classifyFailure(error) };
    } finally {
      await log.saveEntries();
    }
  }

  async function recordRun(
    trigger: SyncTrigger,
    outcomes: RunOutcomes | null,
    failureCode: FailureCode | null,
  ): Promise<void> {
    if (failureCode) statusStore.setState({ failureCode });
    const summary = createRunSummary(dependencies, trigger, outcomes, failureCode);
    runHistory.addEntry(summary);
    await runHistory.saveEntries();
    await statusStore.saveState().catch((error: unknown) => reportError(error, 'saveStatus'));
    for (const callback of resultCallbacks) callback(summary);
  }

  function runCommand<Outcome>(
    trigger: SyncTrigger,
    steps: (signal: AbortSignal) => Promise<RunOutcomes & { outcome: Outcome | null }>,
  ): Promise<CommandResult<Outcome>> {
    return scheduler.runExclusive(async (signal) => {
      if (signal.aborted) return { outcome: null, failureCode: 'cancelled' };
      const { outcomes, failureCode } = await runSteps(() => steps(signal));
      if (!isStopped) await recordRun(trigger, outcomes, failureCode);
      // Only a full run can show that an earlier failure is over.
      if (!failureCode && statusStore.getState().failureCode) void runSync('retryDue');
      return { outcome: outcomes?.outcome ?? null, failureCode };
    });
  }

  async function runSync(trigger: SyncTrigger): Promise<SyncStatus> {
    await scheduler.requestRun({ trigger, metricKeys: null });
    // The samples that a pull writes cause change notifications too.
    await syncChangedMetrics();
    const status = readSyncStatus(dependencies);
    return isStopped ? { ...status, code: 'notSynced', pendingCount: 0 } : status;
  }

  async function syncChangedMetrics(): Promise<void> {
    const { unreadChangeCounts } = activityStore.getState();
    const { pushedMetrics } = dependencies.selectionStore.getState();
    const metricKeys = pushedMetrics.map(({ key }) => key).filter((key) => unreadChangeCounts[key]);
    cancelChangeTimer?.();
    cancelChangeTimer = undefined;
    // Another run, such as the launch's, can have read the changes in the meantime.
    if (metricKeys.length === 0) return;
    lastChangeRunAt = clock.getTime();
    await scheduler.requestRun({ trigger: 'healthChange', metricKeys });
  }

  return {
    runSync,
    runExclusive: scheduler.runExclusive,
    waitUntilIdle: scheduler.waitUntilIdle,
    syncMetrics: (metricKeys) => scheduler.requestRun({ trigger: 'settingsChange', metricKeys }),

    notifyChange(metricKey) {
      activityStore.setState(({ unreadChangeCounts: counts }) => ({
        unreadChangeCounts: { ...counts, [metricKey]: (counts[metricKey] ?? 0) + 1 },
      }));
      const sinceLastRunMs = Math.abs(clock.getTime() - lastChangeRunAt);
      const delayMs = Math.max(COALESCING_WINDOW_MS, MIN_CHANGE_RUN_INTERVAL_MS - sinceLastRunMs);
      cancelChangeTimer ??= clock.startTimer(() => void syncChangedMetrics(), delayMs);
    },

    pushMetric: (metricKey) =>
      runCommand('command', (signal) => runMetricPush(dependencies, getMetric(metricKey), signal)),

    pullBinding: (bindingId, trigger = 'command') =>
      runCommand(trigger, async (signal) => {
        const binding = getActiveBindings(dependencies).find(({ id }) => id === bindingId);
        const outcome = binding ? await pullBinding(dependencies, binding, signal) : null;
        return {
          outcome,
          pushResults: [],
          pullOutcomes: outcome ? [outcome] : [],
          hubError: outcome?.hubError ?? null,
        };
      }),

    subscribeToResults(callback) {
      resultCallbacks.add(callback);
      return () => void resultCallbacks.delete(callback);
    },

    stopEngine() {
      isStopped = true;
      cancelChangeTimer?.();
      return scheduler.stopScheduler();
    },
  };
}
