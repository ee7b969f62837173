import { type HubError, requireHubError } from '@/hub/HubError';
import type { SendOutcome } from '@/hub/transport';
import { getSensor } from '@/metrics/sensors';
import type { LogEvent } from '@/stores/logStore';
import type { EntityOwnership } from '@/stores/metricStore';

import type { SyncDependencies } from '../dependencies';
import { MAX_ATTEMPT_COUNT, type PushQueue, type QueuedPush } from './pushQueue';
import { recordEntity, verifyEntities } from './reconciliation';
import { createSensorUpdate } from './sensorStates';

/** What became of one push in the send step. */
export type PushResult = { push: QueuedPush } & (SendOutcome | { status: 'conflict' });

type LogDetails = Pick<LogEvent, 'result' | 'code' | 'httpStatus' | 'attemptCount'>;

/** Returns the pushes that wait for an attempt, without those that the entitlement forbids. */
export function getWaitingPushes({
  pushQueue,
  isAllowed,
}: Pick<SyncDependencies, 'pushQueue' | 'isAllowed'>): QueuedPush[] {
  return pushQueue.listPushes().filter(({ sensorKey, state, failure }) => {
    const { metricKey } = getSensor(sensorKey);
    return failure === null && (metricKey === null || state.value === null || isAllowed(metricKey));
  });
}

function recordError(
  pushQueue: PushQueue,
  push: QueuedPush,
  { code, httpStatus, policy }: HubError,
): LogDetails | null {
  const failure: LogDetails = { result: 'failed', code, httpStatus };
  if (policy.retry === 'wait') return policy.status === 'waiting' ? null : failure;
  if (policy.retry === 'never') {
    pushQueue.recordFailure(push, 'rejected');
    return failure;
  }

  const attemptCount = pushQueue.recordFailedAttempt(push);
  if (attemptCount === MAX_ATTEMPT_COUNT) {
    return { result: 'failed', code: 'attemptsExhausted', attemptCount };
  }
  return attemptCount === 1 ? failure : null;
}

/** Applies `result` to the queue, and returns what the log says about it. */
function applyResult(
  { pushQueue, metricStore }: SyncDependencies,
  result: PushResult,
): LogDetails | null {
  const { push } = result;
  switch (result.status) {
    case 'sent':
      pushQueue.recordDelivery(push);
      recordEntity(metricStore, push.sensorKey, result.entityId, 'owned');
      return { result: 'ok', code: 'sent' };
    case 'disabled':
      pushQueue.recordFailure(push, 'entityDisabled');
      return { result: 'skipped', code: 'entityDisabled' };
    case 'conflict':
      pushQueue.recordFailure(push, 'entityConflict');
      return { result: 'skipped', code: 'entityConflict' };
    case 'failed':
      return recordError(pushQueue, push, result.error);
  }
}

/** Writes only the log. If the process ends before the run saves the queue, the pushes are repeated. */
export async function recordResults(
  dependencies: SyncDependencies,
  results: PushResult[],
): Promise<void> {
  const { log, clock } = dependencies;
  for (const result of results) {
    const { sensorKey, state } = result.push;
    const { metricKey } = getSensor(sensorKey);
    const details = applyResult(dependencies, result);
    // Sleep's start and end are sent with its duration, whose entry stands for all three.
    const isImplied =
      metricKey === 'sleep_duration' && sensorKey !== metricKey && result.status !== 'conflict';
    const isCleared = state.value === null && details?.result !== 'failed';
    if (!details || !metricKey || isCleared || isImplied) continue;

    log.addEntry({
      ...details,
      at: clock.getTime(),
      direction: 'push',
      metricKey,
      sensorKey: sensorKey === metricKey ? undefined : sensorKey,
      value: state.catalogValue ?? null,
      unit: state.unit ?? undefined,
    });
  }
  await log.saveEntries();
}

export function createFailedResults(pushes: QueuedPush[], error: HubError): PushResult[] {
  return pushes.map((push) => ({ push, status: 'failed', error }));
}

async function transmitPushes(
  dependencies: SyncDependencies,
  pushes: QueuedPush[],
  signal: AbortSignal,
): Promise<PushResult[]> {
  const { hub, metricStore } = dependencies;

  function getOwnership({ sensorKey }: QueuedPush): EntityOwnership | undefined {
    const { entityIds, entityOwnership } = metricStore.getState();
    return entityOwnership[entityIds[sensorKey]];
  }

  const unverifiedKeys = pushes.filter((push) => !getOwnership(push)).map((push) => push.sensorKey);
  if (unverifiedKeys.length > 0) await verifyEntities(dependencies, unverifiedKeys, signal);
  await metricStore.saveState();

  const ownPushes = pushes.filter((push) => getOwnership(push) !== 'foreign');
  const updates = ownPushes.map((push) => createSensorUpdate(dependencies, push));
  const outcomes = updates.length > 0 ? await hub.transport.sendStates(updates, signal) : [];
  const outcomesByPush = new Map(ownPushes.map((push, index) => [push, outcomes[index]]));
  return pushes.map((push) => {
    const outcome = outcomesByPush.get(push);
    return outcome ? { push, ...outcome } : { push, status: 'conflict' };
  });
}

/** Sends `pushes` and records their results. Rejects only when storage fails. */
export async function sendPushes(
  dependencies: SyncDependencies,
  pushes: QueuedPush[],
  signal: AbortSignal,
): Promise<PushResult[]> {
  // The OS can end the process during the request, and does not repeat a change notification.
  if (pushes.some((push) => push.sensorKey !== 'last_sync')) {
    await dependencies.pushQueue.saveState();
  }

  let results: PushResult[];
  try {
    results = await transmitPushes(dependencies, pushes, signal);
  } catch (error) {
    results = createFailedResults(pushes, requireHubError(error));
  }
  await recordResults(dependencies, results);
  return results;
}

/** Returns the first error that concerns the connection, and not only the push that met it. */
export function findConnectionError(results: PushResult[]): HubError | null {
  const errors = results.flatMap((result) => (result.status === 'failed' ? result.error : []));
  return (
    errors.find((error) => error.policy.endsRun) ??
    errors.find((error) => error.code !== 'rejected') ??
    null
  );
}
