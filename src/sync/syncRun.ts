import { union } from 'd3-array';

import { isDeferralCode } from '@/health/HealthStoreError';
import { type HubError, requireHubError } from '@/hub/HubError';
import { type MetricKey, METRICS } from '@/metrics/catalog';
import { getSensor } from '@/metrics/sensors';
import type { SyncTrigger } from '@/stores/statusStore';
import { hasElapsed, MINUTE_MS } from '@/time/durations';

import type { SyncDependencies } from './dependencies';
import { pullBinding, type PullOutcome } from './pull/pullBindings';
import { getWaitTimeMs, type QueuedPush } from './push/pushQueue';
import { clearDisabledMetrics, readMetrics } from './push/readStep';
import { reconcileSensors } from './push/reconciliation';
import {
  createFailedResults,
  findConnectionError,
  getWaitingPushes,
  type PushResult,
  recordResults,
  sendPushes,
} from './push/sendStep';
import { createTimestampState, getLocalDay } from './push/sensorStates';
import { getActiveBindings } from './selection';

/** Bounds how long a lost sensor or an unread binding goes unnoticed while only changes arrive. */
const FULL_RUN_INTERVAL_MS = 15 * MINUTE_MS;

/** Each update of the last sync sensor is a row in the hub's database. */
const LAST_SYNC_INTERVAL_MS = 15 * MINUTE_MS;

/** The user asked for these runs, so they read every metric and repeat the rejected pushes. */
const EXPLICIT_TRIGGERS: readonly SyncTrigger[] = ['manual', 'command'];

export interface SyncRequest {
  trigger: SyncTrigger;
  /** The metrics that have changed. Null asks for a full run: read all, reconcile and pull. */
  metricKeys: readonly MetricKey[] | null;
}

/** What one pass over pushes and pulls did. */
export interface RunOutcomes {
  pushResults: PushResult[];
  pullOutcomes: PullOutcome[];
  /** The first failure of the connection. */
  hubError: HubError | null;
}

/** Returns whether a run for changed metrics has to be a full run. */
export function isFullRunDue({
  statusStore,
  pushQueue,
  selectionStore,
  clock,
}: SyncDependencies): boolean {
  const { lastFullRunAt, failureCode } = statusStore.getState();
  const { reads } = pushQueue.getState();
  const now = clock.getTime();
  return (
    failureCode !== null ||
    hasElapsed(lastFullRunAt, FULL_RUN_INTERVAL_MS, now) ||
    (lastFullRunAt ?? 0) < getLocalDay(now, clock.getTimeZone()).startTime ||
    selectionStore
      .getState()
      .pushedMetrics.some(({ key }) => isDeferralCode(reads[key]?.outcome ?? null))
  );
}

function getDuePushes(dependencies: SyncDependencies): QueuedPush[] {
  const now = dependencies.clock.getTime();
  return getWaitingPushes(dependencies).filter((push) => getWaitTimeMs(push, now) === 0);
}

function getWaitingMetricKeys(dependencies: SyncDependencies): MetricKey[] {
  return getWaitingPushes(dependencies).flatMap(
    ({ sensorKey }) => getSensor(sensorKey).metricKey ?? [],
  );
}

/** Advances "Last sync" if nothing is queued. The caller has had a response from the hub. */
function recordCompletion(dependencies: SyncDependencies): boolean {
  const isComplete = getWaitingMetricKeys(dependencies).length === 0;
  if (isComplete) dependencies.statusStore.setState({ lastSyncAt: dependencies.clock.getTime() });
  return isComplete;
}

async function sendLastSync(
  dependencies: SyncDependencies,
  signal: AbortSignal,
): Promise<PushResult[]> {
  const { pushQueue, clock } = dependencies;
  const now = clock.getTime();
  if (
    hasElapsed(pushQueue.getState().deliveries.last_sync?.deliveredAt, LAST_SYNC_INTERVAL_MS, now)
  ) {
    pushQueue.queueState('last_sync', createTimestampState(now));
  }
  const pushes = getWaitingPushes(dependencies).filter((push) => push.sensorKey === 'last_sync');
  return sendPushes(dependencies, pushes, signal);
}

async function readAllMetrics(
  dependencies: SyncDependencies,
  trigger: SyncTrigger,
  signal: AbortSignal,
): Promise<void> {
  const { pushQueue, selectionStore } = dependencies;
  if (EXPLICIT_TRIGGERS.includes(trigger)) {
    pushQueue.clearFingerprints();
    for (const { sensorKey, failure } of pushQueue.listPushes()) {
      if (failure === 'rejected') pushQueue.queueResend(sensorKey);
    }
  }

  // A command's push that is still queued follows its samples too.
  const oneOffMetrics = METRICS.filter(
    ({ key }) => dependencies.isAllowed(key) && pushQueue.getState().pushes[key]?.state.isOneOff,
  );
  await readMetrics(
    dependencies,
    [...union(selectionStore.getState().pushedMetrics, oneOffMetrics)],
    signal,
  );
  clearDisabledMetrics(dependencies);
  await pushQueue.saveState();
}

async function pullActiveBindings(
  dependencies: SyncDependencies,
  signal: AbortSignal,
): Promise<PullOutcome[]> {
  const bindings = getActiveBindings(dependencies);
  // Every pull has ended before an error ends the run.
  const results = await Promise.allSettled(
    bindings.map((binding) => pullBinding(dependencies, binding, signal)),
  );
  return results.map((result) => {
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  });
}

/** Reads all metrics, reconciles, sends and pulls. */
export async function runFullSync(
  dependencies: SyncDependencies,
  trigger: SyncTrigger,
  signal: AbortSignal,
): Promise<RunOutcomes> {
  const startTime = dependencies.clock.getTime();
  await readAllMetrics(dependencies, trigger, signal);

  // Only the user ends a pause: an automation would repeat the failed login until the hub bans it.
  if (trigger === 'manual') dependencies.statusStore.setState({ pauseCode: null });

  let hubError: HubError | null = null;
  try {
    await reconcileSensors(dependencies, signal);
  } catch (error) {
    hubError = requireHubError(error);
  }

  clearDisabledMetrics(dependencies);
  const ignoresBackoff =
    !hubError || trigger === 'networkChange' || EXPLICIT_TRIGGERS.includes(trigger);
  const pushes = ignoresBackoff ? getWaitingPushes(dependencies) : getDuePushes(dependencies);
  if (hubError?.policy.endsRun) {
    const pushResults = createFailedResults(pushes, hubError);
    await recordResults(dependencies, pushResults);
    return { pushResults, pullOutcomes: [], hubError };
  }

  const pushResults = await sendPushes(dependencies, pushes, signal);
  const pushError = findConnectionError(pushResults);
  if (pushError?.policy.endsRun) return { pushResults, pullOutcomes: [], hubError: pushError };

  const pullOutcomes = await pullActiveBindings(dependencies, signal);
  hubError ??= pushError ?? pullOutcomes.find((outcome) => outcome.hubError)?.hubError ?? null;
  if (!hubError && recordCompletion(dependencies)) {
    hubError = findConnectionError(await sendLastSync(dependencies, signal));
  }
  if (!hubError) dependencies.statusStore.setState({ lastFullRunAt: startTime, failureCode: null });
  return { pushResults, pullOutcomes, hubError };
}

export async function sendWithoutReconciling(
  dependencies: SyncDependencies,
  pushes: QueuedPush[],
  signal: AbortSignal,
): Promise<RunOutcomes> {
  const pushResults = await sendPushes(dependencies, pushes, signal);
  if (pushResults.some(({ status }) => status === 'sent')) recordCompletion(dependencies);
  return { pushResults, pullOutcomes: [], hubError: findConnectionError(pushResults) };
}

/** Reads and sends the metrics `metricKeys`, with no other request. */
export async function runPartialSync(
  dependencies: SyncDependencies,
  metricKeys: readonly MetricKey[],
  signal: AbortSignal,
): Promise<RunOutcomes> {
  const { pushedMetrics } = dependencies.selectionStore.getState();
  await readMetrics(
    dependencies,
    pushedMetrics.filter(({ key }) => metricKeys.includes(key)),
    signal,
  );
  clearDisabledMetrics(dependencies);
  return sendWithoutReconciling(dependencies, getDuePushes(dependencies), signal);
}
