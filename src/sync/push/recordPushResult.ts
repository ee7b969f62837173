import { union } from 'd3-array';

import type { EntityState } from '@/hub/HubClient';
import type { HubError } from '@/hub/HubError';
import type { LogMessage, SyncLogEntry } from '@/stores/logStore';
import { changeSetting, type MetricSetting } from '@/stores/metricStore';

import { createHubFailureMessage, getInterruption, isWithheldRequest } from '../hubFailures';
import { logEvent, type SyncRun } from '../SyncRun';
import type { QueuedPush } from '../syncSelectors';
import { queueAfterHubRestart } from './pushQueue';
import { getRetryDelayMs, MAX_ATTEMPT_COUNT } from './retrySchedule';

/** False after the user disabled the metric or changed its entity ID during the run. */
export function isStillQueued(run: SyncRun, push: QueuedPush): boolean {
  return run.metricStore.getState().settings[push.metricKey].pendingPush?.id === push.id;
}

function updateSetting(run: SyncRun, push: QueuedPush, change: Partial<MetricSetting>): void {
  if (isStillQueued(run, push)) run.metricStore.setState(changeSetting(push.metricKey, change));
}

function logPush(
  run: SyncRun,
  { metricKey, reading }: QueuedPush,
  result: SyncLogEntry['result'],
  message: LogMessage,
): void {
  logEvent(run, { direction: 'push', metricKey, value: reading.value, result, message });
}

export function recordDelivery(
  run: SyncRun,
  push: QueuedPush,
  entityId: string,
  wasCreated: boolean,
): void {
  const { settings, pushedEntityIds } = run.metricStore.getState();
  const hasHubRestarted = wasCreated && settings[push.metricKey].isOnHub;

  run.hasHubResponded = true;
  run.sendOutcomes.set(push.metricKey, 'sent');
  const lastDelivery = { reading: push.reading, deliveredAt: run.clock.getTime() };
  updateSetting(run, push, { pendingPush: null, lastDelivery, isOnHub: true });
  run.metricStore.setState({ pushedEntityIds: [...union(pushedEntityIds, [entityId])] });
  logPush(run, push, 'ok', { key: 'sent' });

  if (hasHubRestarted) queueAfterHubRestart(run);
}

/** A push to a foreign entity leaves the queue until the user has said whose entity it is. */
export function recordEntityCheck(
  run: SyncRun,
  push: QueuedPush,
  entity: EntityState | null,
): void {
  if (!entity) {
    updateSetting(run, push, { needsEntityCheck: false });
  } else if (isStillQueued(run, push)) {
    run.sendOutcomes.set(push.metricKey, 'failed');
    run.statusStore.setState({ overwrittenEntityId: entity.entityId });
    const lastFailure = { reading: push.reading, reason: 'foreignEntity' } as const;
    updateSetting(run, push, { pendingPush: null, lastFailure });
  }
}

export function recordPushError(run: SyncRun, push: QueuedPush, error: HubError): void {
  run.interruption ??= getInterruption(error);
  run.sendOutcomes.set(push.metricKey, 'retrying');
  if (isWithheldRequest(error)) return;

  if (error.code === 'unauthorized' || error.code === 'banned') {
    // The push stays queued, with no attempt counted, until the user ends the pause.
    logPush(run, push, 'failed', createHubFailureMessage(error));
  } else if (isRetryable(error)) {
    countFailedAttempt(run, push);
  } else {
    recordFinalFailure(run, push, 'rejected', createHubFailureMessage(error));
  }
}

function isRetryable({ code, httpStatus }: HubError): boolean {
  const isClientError = httpStatus !== null && httpStatus >= 400 && httpStatus < 500;
  return code === 'serverError' || !isClientError;
}

export function countFailedAttempt(run: SyncRun, push: QueuedPush): void {
  const attemptCount = push.attemptCount + 1;
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    recordFinalFailure(run, push, 'attemptsExhausted', { key: 'attemptsExhausted', attemptCount });
    return;
  }
  const nextAttemptAt = run.clock.getTime() + getRetryDelayMs(attemptCount);
  run.sendOutcomes.set(push.metricKey, 'retrying');
  updateSetting(run, push, {
    pendingPush: { id: push.id, reading: push.reading, attemptCount, nextAttemptAt },
  });
}

function recordFinalFailure(
  run: SyncRun,
  push: QueuedPush,
  reason: 'attemptsExhausted' | 'rejected',
  message: LogMessage,
): void {
  run.sendOutcomes.set(push.metricKey, 'failed');
  updateSetting(run, push, { pendingPush: null, lastFailure: { reading: push.reading, reason } });
  logPush(run, push, 'failed', message);
}
