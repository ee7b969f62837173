import { classifyReadError } from '@/health/HealthStoreError';
import { queryReading } from '@/health/readings';
import { queryLastWorkout } from '@/health/workouts';
import { runUntilAborted } from '@/hub/HubError';
import { isPlausible, METRIC_KEYS, type MetricDef, type MetricKey } from '@/metrics/catalog';
import { createSensorRecord, getSensorKeys, type SensorKey } from '@/metrics/sensors';
import { getPreferredUnit } from '@/metrics/units';
import type { Workout } from '@/metrics/workouts';
import { canWriteEntity, isPushEnabled } from '@/stores/metricStore';
import type { ReadOutcome, SensorState } from '@/stores/pushStores';

import type { SyncDependencies } from '../dependencies';
import { findPushConflict } from '../entityRules';
import {
  alignTotal,
  createClearedState,
  createReadingState,
  createTimestampState,
  createWorkoutState,
  getLocalDay,
  isSameState,
  type LocalDay,
} from './sensorStates';

/** What the health store holds for one metric. A sensor without data has no entry in `states`. */
interface MetricRead {
  outcome: ReadOutcome;
  states: Partial<Record<SensorKey, SensorState>>;
}

const LOGGED_OUTCOMES = [
  'accessDenied',
  'readFailed',
  'outOfRange',
  'earlierDate',
  'entityBound',
] as const;

/** Access to workouts is a separate permission, without which exercise time is still pushed. */
async function queryPermittedWorkout({
  healthStore,
  clock,
}: SyncDependencies): Promise<Workout | undefined> {
  try {
    return (await queryLastWorkout(healthStore, clock)) ?? undefined;
  } catch (error) {
    if (classifyReadError(error) === 'accessDenied') return undefined;
    throw error;
  }
}

async function queryStates(
  dependencies: SyncDependencies,
  metric: MetricDef,
  today: LocalDay,
): Promise<MetricRead> {
  const { healthStore, clock, pushQueue, metricStore } = dependencies;
  const reading = await queryReading(healthStore, metric, clock, { excludesOwnSamples: true });
  const workout =
    metric.key === 'exercise_time' ? await queryPermittedWorkout(dependencies) : undefined;
  const { units } = dependencies.getLocalizer();

  const states: MetricRead['states'] = {
    last_workout: workout && createWorkoutState(workout, units),
  };
  if (!reading) return { outcome: 'noData', states };

  const state = createReadingState(metric, reading, units, today);
  const alignedState = alignTotal(state, pushQueue.getNewestState(metric.key), clock.getTime());
  states[metric.key] = alignedState ?? state;
  if (metric.key === 'sleep_duration' && reading.period) {
    states.sleep_start = createTimestampState(reading.period.startTime);
    states.sleep_end = createTimestampState(reading.period.endTime);
  }

  const conflict = findPushConflict(
    dependencies,
    metric.key,
    metricStore.getState().entityIds[metric.key],
  );
  if (conflict?.code === 'entityBound') return { outcome: 'entityBound', states };
  if (!isPlausible(metric, reading.value)) return { outcome: 'outOfRange', states };
  return { outcome: alignedState ? 'read' : 'earlierDate', states };
}

function markOneOff({ outcome, states }: MetricRead): MetricRead {
  return {
    outcome,
    states: createSensorRecord(({ key }) => states[key] && { ...states[key], isOneOff: true }),
  };
}

/** Sets the sensor to `unknown` on the hub, unless the hub cannot have a value of it. */
function clearSensor({ pushQueue, metricStore }: SyncDependencies, sensorKey: SensorKey): void {
  const newestState = pushQueue.getNewestState(sensorKey);
  if (!newestState || newestState.value === null) return;

  const settings = metricStore.getState();
  if (canWriteEntity(settings, settings.entityIds[sensorKey])) {
    pushQueue.queueState(sensorKey, createClearedState(newestState));
  } else {
    pushQueue.deleteSensor(sensorKey);
  }
}

/** A total starts each day at zero, also when the health store gives no total for that day. */
function resetEarlierTotal(
  dependencies: SyncDependencies,
  metric: MetricDef,
  today: LocalDay,
): void {
  const { pushQueue, clock, getLocalizer } = dependencies;
  const newestState = pushQueue.getNewestState(metric.key);
  if (!newestState?.day || newestState.value === null || newestState.day.date === today.date) {
    return;
  }

  const reading = { value: 0, sampleEnd: today.startTime, period: null };
  const zeroState = createReadingState(metric, reading, getLocalizer().units, today);
  if (alignTotal(zeroState, newestState, clock.getTime())) {
    pushQueue.queueState(metric.key, { ...zeroState, isOneOff: newestState.isOneOff });
  }
}

function queueChangedStates(
  dependencies: SyncDependencies,
  metric: MetricDef,
  { states }: MetricRead,
): void {
  const { pushQueue, appState } = dependencies;

  for (const sensorKey of getSensorKeys(metric.key)) {
    const state = states[sensorKey];
    const newestState = pushQueue.getNewestState(sensorKey);
    if (state) {
      if (!newestState || !isSameState(state, newestState)) pushQueue.queueState(sensorKey, state);
    } else if (appState.isInForeground() || pushQueue.getState().pushes[sensorKey]) {
      // A background read can be empty although there are samples, so it keeps a delivered value.
      clearSensor(dependencies, sensorKey);
    }
  }
}

function applyRead(
  dependencies: SyncDependencies,
  metric: MetricDef,
  read: MetricRead,
  today: LocalDay,
): void {
  const { log, clock, appState } = dependencies;
  const { outcome, states } = read;

  if (outcome === 'read' || outcome === 'noData') queueChangedStates(dependencies, metric, read);
  if (outcome === 'accessDenied' && appState.isInForeground()) {
    for (const sensorKey of getSensorKeys(metric.key)) clearSensor(dependencies, sensorKey);
  }
  resetEarlierTotal(dependencies, metric, today);

  const code = LOGGED_OUTCOMES.find((loggedOutcome) => loggedOutcome === outcome);
  if (code) {
    log.addEntry({
      at: clock.getTime(),
      direction: 'push',
      metricKey: metric.key,
      value: states[metric.key]?.catalogValue ?? null,
      unit: states[metric.key]?.unit ?? undefined,
      result: code === 'readFailed' ? 'failed' : 'skipped',
      code,
      range: code === 'outOfRange' ? metric.plausibleRange : undefined,
    });
  }
}

/** Returns a fingerprint for each metric of which the platform can tell whether it has changed. */
async function createFingerprints(
  { healthStore, getLocalizer, reportError }: SyncDependencies,
  metrics: readonly MetricDef[],
  today: LocalDay,
): Promise<Map<MetricKey, string>> {
  const fingerprints = new Map<MetricKey, string>();
  try {
    const revisions = await healthStore.getRevisions(metrics);
    for (const metric of metrics) {
      const unit = getPreferredUnit(metric, getLocalizer().units);
      const revision = revisions[metric.key];
      if (revision !== undefined) {
        fingerprints.set(metric.key, `${revision} ${today.startTime} ${unit}`);
      }
    }
  } catch (error) {
    reportError(error, 'getRevisions');
  }
  return fingerprints;
}

/**
 * Reads `metrics` and queues each state that the hub lacks. It skips a metric that the platform
 * reports unchanged since its last read. Rejects with `cancelled` when `signal` aborts.
 */
export async function readMetrics(
  dependencies: SyncDependencies,
  metrics: readonly MetricDef[],
  signal: AbortSignal,
): Promise<ReadOutcome[]> {
  const { pushQueue, activityStore, clock, reportError } = dependencies;
  if (metrics.length === 0) return [];
  // A metric that the user turns off during the read must still be cleared afterwards.
  const settings = dependencies.metricStore.getState();
  const coveredCounts = activityStore.getState().unreadChangeCounts;
  const getToday = (): LocalDay => getLocalDay(clock.getTime(), clock.getTimeZone());
  const fingerprints = await runUntilAborted(
    () => createFingerprints(dependencies, metrics, getToday()),
    signal,
  );
  const today = getToday();

  async function queryMetric(metric: MetricDef): Promise<MetricRead> {
    try {
      return await queryStates(dependencies, metric, today);
    } catch (error) {
      const outcome = classifyReadError(error);
      if (outcome === 'readFailed') reportError(error, 'readMetric');
      return { outcome, states: {} };
    }
  }

  async function readMetric(metric: MetricDef): Promise<ReadOutcome> {
    const fingerprint = fingerprints.get(metric.key);
    const lastRead = pushQueue.getState().reads[metric.key];
    if (fingerprint !== undefined && fingerprint === lastRead?.fingerprint) return lastRead.outcome;

    const read = await queryMetric(metric);
    // A health query cannot be cancelled, so an aborted run ignores its result.
    if (signal.aborted) return 'deferred';

    const { outcome } = read;
    applyRead(
      dependencies,
      metric,
      isPushEnabled(settings, metric.key) ? read : markOneOff(read),
      today,
    );
    const hasValue = (pushQueue.getNewestState(metric.key)?.value ?? null) !== null;
    const isFinal = outcome === 'read' || (outcome === 'noData' && !hasValue);
    pushQueue.recordRead(metric.key, { outcome, fingerprint: isFinal ? fingerprint : undefined });
    return outcome;
  }

  const outcomes = await runUntilAborted(() => Promise.all(metrics.map(readMetric)), signal);
  // A notification that arrived during the read stays unread.
  const unreadChangeCounts = { ...activityStore.getState().unreadChangeCounts };
  for (const { key } of metrics) {
    unreadChangeCounts[key] = (unreadChangeCounts[key] ?? 0) - (coveredCounts[key] ?? 0);
  }
  activityStore.setState({ unreadChangeCounts });
  return outcomes;
}

/** Clears the sensors of each metric whose push was turned off, and marks it as not read. */
export function clearDisabledMetrics(dependencies: SyncDependencies): void {
  const { pushQueue, metricStore } = dependencies;
  for (const metricKey of METRIC_KEYS) {
    if (isPushEnabled(metricStore.getState(), metricKey)) continue;
    pushQueue.recordRead(metricKey, undefined);
    for (const sensorKey of getSensorKeys(metricKey)) {
      if (!pushQueue.getNewestState(sensorKey)?.isOneOff) clearSensor(dependencies, sensorKey);
    }
  }
}
