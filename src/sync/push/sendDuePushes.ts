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
  const hasHubRecovered = run.wasHubUnreachable && run.hasHubAnswered;
  const ignoresBackoff = run.options.ignoresBackoff || hasHubRecovered;
  return getQueuedPushes(run)
    .filter((push) => !run.sendOutcomes.has(push.metricKey))
    .filter((push) => ignoresBackoff || push.nextAttemptAt <= run.clock.getTime());
}

async function sendPush(run: SyncRun, push: QueuedPush): Promise<void> {
  // The OS can end the process during the request, and does not repeat a change notification.
  await run.metricStore.saveState();
  if (!isStillQueued(run, push) || !run.isAllowed(push.metricKey)) return;

  const metric = getMetric(push.metricKey);
  const { entityId } = run.metricStore.getState().settings[metric.key];
  const update = createStateUpdate(metric, push.reading, getFriendlyName(run, metric));
  try {
    const { wasCreated } = await run.hubClient.postState(entityId, update, run.signal);
    recordDelivery(run, push, entityId, wasCreated);
  } catch (error) {
    if (!(error instanceof HubError)) throw error;
    recordPushError(run, push, error);
  }
}
