import { min } from 'd3-array';

import type { HealthStore } from '@/health/HealthStore';
import { HUB_ERROR_POLICIES, isHubErrorCode } from '@/hub/HubError';
import type { MetricDef } from '@/metrics/catalog';
import {
  combineStopFunctions,
  type StopFunction,
  subscribeToField,
} from '@/scheduling/subscriptions';
import type { FailureCode, SyncRunSummary } from '@/stores/statusStore';
import { getNextPullDelayMs } from '@/sync/pull/pullBindings';
import { getRetryDelayMs, getWaitTimeMs } from '@/sync/push/pushQueue';
import { getWaitingPushes } from '@/sync/push/sendStep';
import { getHealthQueryKey } from '@/sync/queryKeys';
import { getActiveBindings } from '@/sync/selection';
import type { SyncContext } from '@/sync/syncContext';
import { getTrailingDays } from '@/time/days';

import type { RuntimeDependencies } from './runtimeStores';

/** Calls `callback` when the samples of a metric in the current result of `selectMetrics` change. */
export function subscribeToMetricChanges(
  healthStore: HealthStore,
  selectMetrics: () => readonly MetricDef[],
  subscribeToSelection: (callback: () => void) => StopFunction,
  callback: (metric: MetricDef) => void,
): StopFunction {
  let removeSubscriptions: StopFunction | undefined;

  function updateSubscriptions(): void {
    // Subscribing first keeps the platform's observers of unchanged metrics running.
    const removeOldSubscriptions = removeSubscriptions;
    removeSubscriptions = combineStopFunctions(
      selectMetrics().map((metric) =>
        healthStore.subscribeToChanges(metric, () => callback(metric)),
      ),
    );
    removeOldSubscriptions?.();
  }

  updateSubscriptions();
  return combineStopFunctions([
    subscribeToSelection(updateSubscriptions),
    () => removeSubscriptions?.(),
  ]);
}

function startHealthChangeTrigger({
  healthStore,
  selectionStore,
  engine,
  invalidateQueries,
}: SyncContext): StopFunction {
  return subscribeToMetricChanges(
    healthStore,
    () => selectionStore.getState().syncedMetrics,
    (callback) => subscribeToField(selectionStore, 'syncedMetrics', callback),
    ({ key }) => {
      engine.notifyChange(key);
      invalidateQueries(getHealthQueryKey(key));
    },
  );
}

/**
 * Returns whether only a regained network or the user can end the failure, each of which starts a
 * run. A VPN can make an address usable without any event.
 */
function endsWithTrigger(failureCode: FailureCode): boolean {
  if (!isHubErrorCode(failureCode) || failureCode === 'cancelled') return false;
  const { retry, triesNextAddress } = HUB_ERROR_POLICIES[failureCode];
  return retry === 'wait' && !triesNextAddress;
}

/** Starts a run when a push is due and, in the foreground, for unfinished reads and pulls. */
function startRetryTrigger(context: SyncContext): StopFunction {
  const { engine, clock, appState, statusStore } = context;
  let failedRunCount = 0;
  let cancelTimer: StopFunction | undefined;

  function getDelayMs({ readDeferral }: SyncRunSummary): number | undefined {
    const { failureCode } = statusStore.getState();
    failedRunCount = failureCode || readDeferral ? failedRunCount + 1 : 0;
    if (failureCode && endsWithTrigger(failureCode)) return undefined;

    // A push that is due right after a run could not be attempted, so it waits as the run does.
    const runDelayMs = getRetryDelayMs(Math.max(failedRunCount, 1));
    const pushDelayMs = min(
      getWaitingPushes(context),
      (push) => getWaitTimeMs(push, clock.getTime()) || runDelayMs,
    );
    if (!appState.isInForeground()) return pushDelayMs;
    if (failureCode) return pushDelayMs ?? runDelayMs;

    const readDelayMs = readDeferral ? runDelayMs : undefined;
    const pullDelayMs = getNextPullDelayMs(getActiveBindings(context));
    return min([pushDelayMs, readDelayMs, pullDelayMs], (delayMs) => delayMs);
  }

  const unsubscribe = engine.subscribeToResults((summary) => {
    cancelTimer?.();
    const delayMs = getDelayMs(summary);
    if (delayMs !== undefined) {
      cancelTimer = clock.startTimer(() => void engine.runSync('retryDue'), delayMs);
    }
  });
  return combineStopFunctions([unsubscribe, () => cancelTimer?.()]);
}

/** Syncs at local midnight, when daily totals return to zero without a change notification. */
function startMidnightTrigger({ clock, engine }: SyncContext): StopFunction {
  let cancelTimer: StopFunction | undefined;

  // Scheduling after every run follows time zone changes, and repeats the timer each day.
  const unsubscribe = engine.subscribeToResults(() => {
    cancelTimer?.();
    const now = clock.getTime();
    const midnight = getTrailingDays(now, 1, clock.getTimeZone()).endTime;
    cancelTimer = clock.startTimer(() => void engine.runSync('midnight'), midnight - now);
  });
  return combineStopFunctions([unsubscribe, () => cancelTimer?.()]);
}

/** Keeps the OS's background delivery and periodic task registered for the synced metrics. */
function startBackgroundRegistration(
  { selectionStore, activityStore, reportError }: SyncContext,
  { healthStore, backgroundScheduler, preferenceStore, appState }: RuntimeDependencies,
): StopFunction {
  async function registerMetrics(metrics: MetricDef[]): Promise<void> {
    try {
      await Promise.all([
        healthStore.setBackgroundDelivery(metrics),
        backgroundScheduler.setEnabled(metrics.length > 0),
      ]);
      activityStore.setState({ hasBackgroundRegistrationFailed: false });
    } catch (error) {
      reportError(error, 'registerBackgroundSync');
      activityStore.setState({ hasBackgroundRegistrationFailed: true });
    }
  }

  function updateRegistration(): void {
    const { backgroundEnabled } = preferenceStore.getState();
    void registerMetrics(backgroundEnabled ? selectionStore.getState().syncedMetrics : []);
  }

  updateRegistration();
  return combineStopFunctions([
    subscribeToField(selectionStore, 'syncedMetrics', updateRegistration),
    subscribeToField(preferenceStore, 'backgroundEnabled', updateRegistration),
    appState.subscribeToChanges(() => {
      if (activityStore.getState().hasBackgroundRegistrationFailed) updateRegistration();
    }),
    () => void registerMetrics([]),
  ]);
}

/** A command can launch the app in the background, and Android keeps reporting networks there. */
function canSyncAutomatically({ appState, preferenceStore }: RuntimeDependencies): boolean {
  return appState.isInForeground() || preferenceStore.getState().backgroundEnabled;
}

/** Connects a real hub's context to the phone's network and to its background scheduling. */
export function startPhoneTriggers(
  context: SyncContext,
  dependencies: RuntimeDependencies,
): StopFunction {
  const { networkStore } = dependencies;
  context.activityStore.setState({ isOffline: networkStore.getState().type === 'none' });

  return combineStopFunctions([
    startBackgroundRegistration(context, dependencies),
    networkStore.subscribe(({ type, wifiAddress }, previous) => {
      if (type === previous.type && wifiAddress === previous.wifiAddress) return;
      context.activityStore.setState({ isOffline: type === 'none' });
      if (type !== 'none' && canSyncAutomatically(dependencies)) {
        void context.engine.runSync('networkChange');
      }
    }),
  ]);
}

/** Syncs `context` now, and whenever its health data, the date or a setting changes. */
export function startSyncTriggers(
  context: SyncContext,
  dependencies: RuntimeDependencies,
): StopFunction {
  const { appState, preferenceStore, entitlementStore } = dependencies;
  const { runSync } = context.engine;
  if (canSyncAutomatically(dependencies)) void runSync('launch');

  return combineStopFunctions([
    startHealthChangeTrigger(context),
    startRetryTrigger(context),
    startMidnightTrigger(context),
    appState.subscribeToChanges(() => {
      if (appState.isInForeground()) void runSync('foreground');
    }),
    subscribeToField(preferenceStore, 'units', () => void runSync('settingsChange')),
    subscribeToField(entitlementStore, 'pro', () => void runSync('settingsChange')),
  ]);
}
