import { min } from 'd3-array';

import {
  type Binding,
  type BindingError,
  EMPTY_SUMMARY,
  MAX_RECENT_READING_COUNT,
} from '@/bindings/binding';
import {
  type Cursor,
  getLastChangeTime,
  listUnreadSources,
  shortenInterval,
} from '@/bindings/cursor';
import type { SkipReason } from '@/bindings/pulledReadings';
import { hasUnpairedValue } from '@/bindings/sensorReadings';
import { PAIRING_WINDOW_MS } from '@/bindings/sourceChanges';
import type { HealthStore } from '@/health/HealthStore';
import { HealthStoreError } from '@/health/HealthStoreError';
import { HubError, requireHubError } from '@/hub/HubError';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { commitBinding } from '@/stores/bindingStore';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

import type { SyncDependencies } from '../dependencies';
import { BindingChangedError, BindingProgress } from './BindingProgress';
import {
  type FetchContext,
  fetchHistory,
  fetchSources,
  hasHistoryExpired,
  processObservedChanges,
} from './fetch';
import { prepareCursor } from './preparation';
import { logPullFailure, logReadings } from './pullLog';
import { classifyWriteError } from './write';

/** Updating `caughtUpAt` at every pull would rewrite the store although nothing has changed. */
const CAUGHT_UP_PRECISION_MS = 6 * HOUR_MS;
/** Leaves room for pushes and commands between the pulls of a long history. */
const CATCH_UP_DELAY_MS = SECOND_MS;
const RETRY_DELAY_MS = 2 * MINUTE_MS;
/** Outlasts a migration of the hub's database. */
const MIN_HISTORY_RETRY_DURATION_MS = 6 * HOUR_MS;

export interface PullOutcome {
  savedCount: number;
  skippedCount: number;
  /** The reason of the newest skipped reading. */
  skipCode: SkipReason['code'] | null;
  hasUnreadChanges: boolean;
  error: BindingError | null;
  hubError: HubError | null;
}

/** `idle`: pulled, with nothing to save. `notSynced`: not pulled yet, or not completely. */
export type PullStatus = 'saved' | 'skipped' | 'idle' | 'notSynced' | 'accessDenied' | 'failed';

export function getPullStatus({
  error,
  hasUnreadChanges,
  recentReadings: [reading],
}: Binding): PullStatus {
  if (error === 'accessDenied') return 'accessDenied';
  if (error && error !== 'deferred') return 'failed';
  if (error || hasUnreadChanges) return 'notSynced';
  if (!reading) return 'idle';
  return reading.status === 'accepted' ? 'saved' : 'skipped';
}

/** Returns when a further pull can finish what the last ones left, or undefined when they left nothing. */
export function getNextPullDelayMs(bindings: Binding[]): number | undefined {
  return min(bindings, ({ error, hasUnreadChanges, cursor }) => {
    if (error === 'deferred' || error === 'historyFailed') return RETRY_DELAY_MS;
    if (error || !hasUnreadChanges || !cursor) return undefined;
    return hasUnpairedValue(cursor.sourceState)
      ? PAIRING_WINDOW_MS + CATCH_UP_DELAY_MS
      : CATCH_UP_DELAY_MS;
  });
}

/** Writes the binding's new readings to the health store. Rejects only when storage fails. */
export async function pullBinding(
  dependencies: SyncDependencies,
  binding: Binding,
  signal: AbortSignal,
): Promise<PullOutcome> {
  const progress = new BindingProgress(dependencies, binding);
  let hubError: HubError | null = null;
  try {
    await pullChanges(dependencies, progress, signal);
  } catch (error) {
    if (error instanceof HubError) hubError = error;
    await recordFailure(dependencies, progress, error);
  }

  const { unloggedReadings, hasUnreadChanges, error } = progress.binding;
  const { accepted, skipped } = unloggedReadings;
  if (accepted.count + skipped.count > 0) {
    logReadings(dependencies, binding, unloggedReadings);
    await dependencies.log.saveEntries();
    await commitBinding(dependencies.bindingStore, binding.id, (storedBinding) => ({
      ...storedBinding,
      unloggedReadings: EMPTY_SUMMARY,
    }));
  }
  return {
    savedCount: accepted.count,
    skippedCount: skipped.count,
    skipCode:
      skipped.readings.findLast((reading) => reading.status === 'skipped')?.skipReason.code ?? null,
    hasUnreadChanges,
    error: hubError ? 'hubFailed' : error,
    hubError,
  };
}

async function pullChanges(
  dependencies: SyncDependencies,
  progress: BindingProgress,
  signal: AbortSignal,
): Promise<void> {
  const { binding } = progress;
  // After a first pull that fails, the next one reads the history since this attempt.
  const isFirstAttempt = !binding.cursor && binding.historyStartTime === null;
  if (isFirstAttempt) {
    await progress.updateBinding({ historyStartTime: dependencies.clock.getTime() });
  }

  const { context, missingRoles } = await fetchSources(
    dependencies.hub.client,
    dependencies.clock,
    binding,
    signal,
  );
  if (!context) {
    logPullFailure(dependencies, binding, 'entityMissing');
    return progress.updateBinding({ error: 'entityMissing', missingRoles });
  }

  if (isFirstAttempt) {
    await progress.updateBinding({ historyStartTime: getLastChangeTime(context.sources) });
  }
  if (!binding.cursor) await assertWriteAccess(dependencies.healthStore, binding.metricKey);

  const unavailableRoles = context.sources
    .filter(({ entity }) => entity.state === 'unavailable')
    .map(({ role }) => role);
  const initialCursor = await prepareCursor(dependencies, binding, context);
  await progress.updateBinding({
    cursor: initialCursor,
    missingRoles,
    unavailableRoles,
    hasUnreadChanges:
      binding.hasUnreadChanges || listUnreadSources(initialCursor, context.sources).length > 0,
  });

  const { cursor, isComplete, historyError } = await pullHistory(
    dependencies,
    progress,
    context,
    initialCursor,
  );
  // The current state is not written ahead of history that the next pull can read.
  const result =
    isComplete || historyError
      ? await processObservedChanges(context, cursor)
      : { cursor, updates: [] };
  await progress.applyFinalUpdates(cursor, result.updates);

  if (historyError?.policy.retry === 'wait') throw historyError;
  if (historyError) logPullFailure(dependencies, binding, 'historyFailed', historyError.httpStatus);
  await progress.updateBinding({
    error: historyError ? 'historyFailed' : null,
    hasUnreadChanges: !isComplete || hasUnpairedValue(result.cursor.sourceState),
  });
}

/** A first cursor needs an earlier binding's samples, which cannot be read without any access. */
async function assertWriteAccess(healthStore: HealthStore, metricKey: MetricKey): Promise<void> {
  if ((await healthStore.getAccessStatus(getMetric(metricKey), 'write')) === 'denied') {
    throw new HealthStoreError('accessDenied', `Write access to ${metricKey} is denied`);
  }
}

/** Applies the unread history, and returns the cursor after the part that it could read. */
async function pullHistory(
  dependencies: SyncDependencies,
  progress: BindingProgress,
  context: FetchContext,
  initialCursor: Cursor,
): Promise<{ cursor: Cursor; isComplete: boolean; historyError: HubError | null }> {
  let cursor = initialCursor;
  try {
    if (await hasHistoryExpired(context, cursor)) {
      logPullFailure(dependencies, progress.binding, 'historyExpired');
    }
    const isComplete = await fetchHistory(context, cursor, async (result) => {
      cursor = await progress.applyHistory(result);
      return cursor;
    });
    const isCaughtUpAtStale =
      isComplete && context.now - cursor.caughtUpAt > CAUGHT_UP_PRECISION_MS;
    return {
      cursor: isCaughtUpAtStale ? { ...cursor, caughtUpAt: context.now } : cursor,
      isComplete,
      historyError: null,
    };
  } catch (error) {
    const historyError = requireHubError(error);
    if (historyError.code === 'cancelled') throw historyError;
    if (historyError.policy.endsRun || !isHistoryLost(cursor, context.now)) {
      return { cursor: shortenInterval(cursor), isComplete: false, historyError };
    }
  }

  logPullFailure(dependencies, progress.binding, 'historyExpired');
  cursor = await progress.applyHistory(await processObservedChanges(context, cursor));
  return { cursor, isComplete: true, historyError: null };
}

/** Each pull without history stores another current state, so the attempts have to end. */
function isHistoryLost({ observedChanges }: Cursor, now: number): boolean {
  return (
    observedChanges.length >= MAX_RECENT_READING_COUNT &&
    observedChanges.some(({ changedAt }) => now - changedAt > MIN_HISTORY_RETRY_DURATION_MS)
  );
}

async function recordFailure(
  dependencies: SyncDependencies,
  progress: BindingProgress,
  error: unknown,
): Promise<void> {
  if (error instanceof BindingChangedError) return;
  if (error instanceof HealthStoreError) {
    const failure = classifyWriteError(error);
    if (failure === 'writeFailed') dependencies.reportError(error, 'writeSamples');
    if (failure !== 'deferred') logPullFailure(dependencies, progress.binding, failure);
    return progress.updateBinding({ error: failure });
  }

  const { code, httpStatus, policy } = requireHubError(error);
  const wasSent = policy.retry !== 'wait' || policy.status === 'paused';
  if (wasSent) logPullFailure(dependencies, progress.binding, code, httpStatus);
  if (code !== 'cancelled') await progress.updateBinding({ error: 'hubFailed' });
}
