import { findEntityIdsWithStatistics, runWithSocketIfAvailable } from '@/hub/registry';
import type { HubSensor } from '@/hub/transport';
import { getSensor, type SensorKey, SENSORS } from '@/metrics/sensors';
import { canWriteEntity, type EntityOwnership, type MetricStore } from '@/stores/metricStore';

import type { SyncDependencies } from '../dependencies';
import type { PushQueue } from './pushQueue';

type Dependencies = Pick<SyncDependencies, 'hub' | 'metricStore' | 'pushQueue'>;

/** Stores that `entityId` is the sensor's entity, and whose it is. */
export function recordEntity(
  metricStore: MetricStore,
  sensorKey: SensorKey,
  entityId: string,
  ownership: EntityOwnership,
): void {
  const { entityIds, entityOwnership } = metricStore.getState();
  if (entityIds[sensorKey] === entityId && entityOwnership[entityId] === ownership) return;
  metricStore.setState({
    entityIds: { ...entityIds, [sensorKey]: entityId },
    entityOwnership: { ...entityOwnership, [entityId]: ownership },
  });
}

function determineOwnership(
  pushQueue: PushQueue,
  knownOwnership: EntityOwnership | undefined,
  hubSensor: HubSensor | undefined,
  hasStatistic: boolean,
): EntityOwnership {
  if (hubSensor?.deviceSensorKey) return 'owned';
  // Another phone's entity is absent after a hub restart, and is still that phone's.
  if (knownOwnership === 'foreign') return 'foreign';
  if (!hubSensor) return hasStatistic ? 'foreign' : 'owned';
  if (knownOwnership === 'claimed') return 'claimed';
  if (hubSensor.pushId === null) return knownOwnership ?? 'foreign';
  return pushQueue.isOwnHubPushId(hubSensor.pushId) ? 'owned' : 'foreign';
}

/** A restart deletes another phone's REST states, and leaves their statistics. */
async function findUnverifiedStatistics(
  { hub, metricStore }: Dependencies,
  absentKeys: SensorKey[],
  signal: AbortSignal,
): Promise<string[]> {
  const { entityIds, entityOwnership } = metricStore.getState();
  const unverifiedIds = absentKeys
    .filter((key) => getSensor(key).stateClass && !entityOwnership[entityIds[key]])
    .map((key) => entityIds[key]);
  if (unverifiedIds.length === 0) return [];
  const foundIds = await runWithSocketIfAvailable(hub.client, signal, (socket) =>
    findEntityIdsWithStatistics(socket, unverifiedIds),
  );
  return foundIds ?? [];
}

/** Reads the sensors' entities in one request, and stores their IDs and their ownership. */
export async function verifyEntities(
  dependencies: Dependencies,
  sensorKeys: readonly SensorKey[],
  signal: AbortSignal,
): Promise<Map<SensorKey, HubSensor | undefined>> {
  const { hub, metricStore, pushQueue } = dependencies;
  const { entityIds } = metricStore.getState();
  const hubSensors = await hub.transport.readStates(
    sensorKeys.map((key) => entityIds[key]),
    signal,
  );
  const hubSensorsByKey = new Map(
    sensorKeys.map((key) => [
      key,
      hubSensors.find(({ deviceSensorKey }) => deviceSensorKey === key) ??
        hubSensors.find(
          ({ entityId, deviceSensorKey }) => entityId === entityIds[key] && !deviceSensorKey,
        ),
    ]),
  );
  const absentKeys = sensorKeys.filter((key) => !hubSensorsByKey.get(key));
  const idsWithStatistics = await findUnverifiedStatistics(dependencies, absentKeys, signal);

  for (const [key, hubSensor] of hubSensorsByKey) {
    const entityId = hubSensor?.entityId ?? entityIds[key];
    const knownOwnership = metricStore.getState().entityOwnership[entityId];
    const hasStatistic = idsWithStatistics.includes(entityId);
    const ownership = determineOwnership(pushQueue, knownOwnership, hubSensor, hasStatistic);
    recordEntity(metricStore, key, entityId, ownership);
  }
  return hubSensorsByKey;
}

function reconcileSensor(
  { pushQueue, metricStore }: Dependencies,
  sensorKey: SensorKey,
  hubSensor: HubSensor | undefined,
): void {
  const { pushes, deliveries } = pushQueue.getState();
  const push = pushes[sensorKey];
  const delivery = deliveries[sensorKey];
  const hasDelivery = delivery && hubSensor?.pushId === pushQueue.getHubPushId(delivery.pushId);

  if (push) {
    const isEnabledAgain = push.failure === 'entityDisabled' && hubSensor !== undefined;
    const state = metricStore.getState();
    const hasConflictEnded =
      push.failure === 'entityConflict' && canWriteEntity(state, state.entityIds[sensorKey]);
    const canRetry = isEnabledAgain || hasConflictEnded || push.failure === 'attemptsExhausted';
    if (canRetry) pushQueue.queueResend(sensorKey);
    else if (!hasDelivery) pushQueue.requireRegistration({ ...push, sensorKey });
  } else if (delivery?.state.value === null && !hubSensor) {
    pushQueue.deleteSensor(sensorKey);
  } else if (!hasDelivery) {
    // A command's value is not kept current, so restoring it could bring back an outdated one.
    if (delivery?.state.isOneOff) pushQueue.deleteSensor(sensorKey);
    else pushQueue.queueResend(sensorKey);
  }
}

/**
 * Compares the hub with the deliveries, and queues what is missing or older there: after a restart,
 * a crash or a restored backup. With no sensor to compare, its request still tests the connection.
 */
export async function reconcileSensors(
  dependencies: Dependencies & Pick<SyncDependencies, 'isAllowed'>,
  signal: AbortSignal,
): Promise<void> {
  const { pushQueue, metricStore, isAllowed } = dependencies;

  function isClaimed(sensorKey: SensorKey): boolean {
    const { entityIds, entityOwnership } = metricStore.getState();
    return entityOwnership[entityIds[sensorKey]] === 'claimed';
  }

  const sensorKeys = SENSORS.filter(
    ({ key, metricKey }) =>
      metricKey === null || (pushQueue.getNewestState(key) ? isAllowed(metricKey) : isClaimed(key)),
  ).map((sensor) => sensor.key);

  for (const [sensorKey, hubSensor] of await verifyEntities(dependencies, sensorKeys, signal)) {
    if (pushQueue.getNewestState(sensorKey)) {
      reconcileSensor(dependencies, sensorKey, hubSensor);
    } else if (sensorKey !== 'last_sync' && isClaimed(sensorKey) && hubSensor?.pushId) {
      // No reading will replace the previous installation's value. An entity without a push ID
      // stays, because an edited ID can name one of the user's other sensors.
      pushQueue.queueState(sensorKey, { value: null, unit: null, attributes: {} });
    }
  }
}
