import { least } from 'd3-array';

import type { EntityState } from '@/hub/HubClient';
import { HubError } from '@/hub/HubError';
import type { MetricKey } from '@/metrics/catalog';
import { getPushStatus, type MetricSetting } from '@/stores/metricStore';

import { getInterruption } from '../hubFailures';
import type { SyncRun } from '../SyncRun';
import { getPushedMetrics } from '../syncSelectors';
import { queueAfterHubRestart } from './pushQueue';

/** Reads one pushed entity, to detect a hub restart or another phone that overwrites it. */
export async function checkPushedEntity(run: SyncRun): Promise<void> {
  const hasEveryPushFailed = run.sendOutcomes.size > 0 && !run.hasHubResponded;
  const metricKey = selectMetricToCheck(run);
  if (run.interruption || hasEveryPushFailed || !metricKey) return;

  const setting = run.metricStore.getState().settings[metricKey];
  try {
    const entity = await run.hubClient.getState(setting.entityId, run.signal);
    run.hasHubResponded = true;
    run.statusStore.setState(({ entityCheckTimes }) => ({
      entityCheckTimes: { ...entityCheckTimes, [metricKey]: run.clock.getTime() },
    }));
    if (!entity && setting.isOnHub) queueAfterHubRestart(run);
    if (entity && isOverwritten(entity, setting)) {
      run.statusStore.setState({ overwrittenEntityId: entity.entityId });
    }
  } catch (error) {
    if (!(error instanceof HubError)) throw error;
    run.interruption = getInterruption(error);
  }
}

/**
 * Selects the entity least recently delivered or checked. Successive runs thus read every entity,
 * and one that a push recreated after a restart comes last. An exhausted push counts too: it waits
 * for any request to succeed.
 */
function selectMetricToCheck(run: SyncRun): MetricKey | undefined {
  const { settings } = run.metricStore.getState();
  const { entityCheckTimes } = run.statusStore.getState();
  const getVerificationTime = (key: MetricKey): number =>
    Math.max(settings[key].lastDelivery?.deliveredAt ?? 0, entityCheckTimes[key] ?? 0);

  const unsentKeys = getPushedMetrics(run)
    .map((metric) => metric.key)
    .filter((key) => !run.sendOutcomes.has(key));
  const deliveredKeys = unsentKeys.filter((key) => settings[key].isOnHub);
  return (
    least(deliveredKeys, getVerificationTime) ??
    unsentKeys.find((key) => settings[key].lastFailure?.reason === 'attemptsExhausted')
  );
}

function isOverwritten(entity: EntityState, setting: MetricSetting): boolean {
  // A pending or failed push may have reached the hub although its response did not arrive.
  return getPushStatus(setting) === 'ok' && entity.state !== setting.lastDelivery?.reading.state;
}
