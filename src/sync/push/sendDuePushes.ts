import { HubError } from '@/hub/HubError';
import { getMetric } from '@/metrics/catalog';

import { getFriendlyName } from '../getFriendlyName';
import { sendConcurrently } from '../sendConcurrently';
import type { SyncRun } from '../SyncRun';
import { getQueuedPushes, type QueuedPush } from '../syncSelectors';
import { createStateUpdate } from './createStateUpdate';
import { queueFailedPushes } from './pushQueue';
import {
  countFailedAttempt,
  isStillQueued,
  recordDelivery,
  recordEntityCheck,
  recordPushError,
} from './recordPushResult';

/** Sends each due push once. A response can make more pushes due, as after a hub restart. */
export async function sendDuePushes(run: SyncRun): Promise<void> {
  while (!run.interruption) {
    queueFailedPushes(run);
    const duePushes = getDuePushes(run);
    if (duePushes.length === 0) return;

    await sendConcurrently(run, duePushes, (push) => sendPush(run, push));
    if (run.interruption === 'unreachable') {
      for (const push of getDuePushes(run)) countFailedAttempt(run, push);
    }
  }
}

function getDuePushes(run: SyncRun): QueuedPush[] {
  const hasHubRecovered = run.wasHubUnreachable && run.hasHubResponded;
  const ignoresBackoff = run.options.ignoresBackoff || hasHubRecovered;
  return getQueuedPushes(run)
    .filter((push) => !run.sendOutcomes.has(push.metricKey))
    .filter((push) => ignoresBackoff || push.nextAttemptAt <= run.clock.getTime());
}

function canSendPush(run: SyncRun, push: QueuedPush): boolean {
  return isStillQueued(run, push) && run.isAllowed(push.metricKey);
}

async function sendPush(run: SyncRun, push: QueuedPush): Promise<void> {
  // The OS can end the process during the request, and does not repeat a change notification.
  await run.metricStore.saveState();
  if (!canSendPush(run, push)) return;

  const metric = getMetric(push.metricKey);
  const { entityId, needsEntityCheck } = run.metricStore.getState().settings[metric.key];
  const update = createStateUpdate(metric, push.reading, getFriendlyName(run, metric));
  try {
    if (needsEntityCheck) {
      recordEntityCheck(run, push, await run.hubClient.getState(entityId, run.signal));
      run.hasHubResponded = true;
      if (!canSendPush(run, push)) return;
    }
    const { wasCreated } = await run.hubClient.postState(entityId, update, run.signal);
    recordDelivery(run, push, entityId, wasCreated);
  } catch (error) {
    if (!(error instanceof HubError)) throw error;
    recordPushError(run, push, error);
  }
}
