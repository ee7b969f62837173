import { getDefaultEntityId } from '@/hub/entityId';
import { METRIC_KEYS, type MetricKey } from '@/metrics/catalog';
import { createSensorRecord, getSensor, SENSOR_KEYS, type SensorKey } from '@/metrics/sensors';
import { canWriteEntity, isPushEnabled, type MetricState } from '@/stores/metricStore';

import type { SyncDependencies } from './dependencies';
import type { SyncEngine } from './engine';
import { findPushConflict, type PushConflict } from './entityRules';

/** Keeps the entities of several phones on one hub separate. A conflict changes nothing. */
export interface HouseholdActions {
  /** Returns the default entities of `personName` that exist and are not this installation's. */
  findForeignEntityIds: (personName: string | null) => Promise<string[]>;
  /** Returns whether the hub has the entity although it is not this installation's. */
  isForeignEntity: (entityId: string) => Promise<boolean>;
  /** Renames the entities that still have their default ID. A null name selects the plain IDs. */
  setPersonName: (personName: string | null) => Promise<PushConflict | null>;
  /** `entityId` must be an output of `entityIdSchema` that the user has agreed to write to. */
  setEntityId: (metricKey: MetricKey, entityId: string) => Promise<PushConflict | null>;
  /** Records the answer "They're mine" for every sensor's entity, and sends the held readings. */
  claimEntities: () => Promise<void>;
}

function getRenamedEntityIds(
  state: MetricState,
  personName: string | null,
): MetricState['entityIds'] {
  return createSensorRecord(({ key }) => {
    const hasDefaultId = state.entityIds[key] === getDefaultEntityId(key, state.personName);
    return hasDefaultId ? getDefaultEntityId(key, personName) : state.entityIds[key];
  });
}

/** Omits the entities that are no longer used, which another phone can take over. */
function retainOwnership(
  { entityOwnership }: MetricState,
  entityIds: MetricState['entityIds'],
): MetricState['entityOwnership'] {
  const usedIds = Object.values(entityIds);
  return Object.fromEntries(
    Object.entries(entityOwnership).filter(([entityId]) => usedIds.includes(entityId)),
  );
}

export function createHouseholdActions(
  dependencies: SyncDependencies,
  engine: SyncEngine,
): HouseholdActions {
  const { metricStore, pushQueue, hub } = dependencies;

  /** Applies `getChange` between sync runs, and then sends the sensors `sensorKeys` again. */
  async function changeEntities(
    sensorKeys: readonly SensorKey[],
    getChange: (state: MetricState) => Partial<MetricState>,
  ): Promise<void> {
    await engine.runExclusive(async (signal) => {
      const state = metricStore.getState();
      const { entityIds = state.entityIds } = getChange(state);
      for (const key of sensorKeys) {
        if (entityIds[key] !== state.entityIds[key]) {
          await hub.transport.renameEntity(key, entityIds[key], signal);
        }
      }
      await metricStore.commitChange(getChange);
      for (const key of sensorKeys) {
        // The new entity of a metric that is off must not receive its `unknown`.
        const { metricKey } = getSensor(key);
        const isOff = metricKey !== null && !isPushEnabled(state, metricKey);
        if (!isOff) pushQueue.queueResend(key);
        else if (entityIds[key] !== state.entityIds[key]) pushQueue.deleteSensor(key);
      }
    });
    // During setup nothing is queued, and nothing may sync.
    if (pushQueue.listPushes().length > 0) void engine.runSync('settingsChange');
  }

  return {
    async findForeignEntityIds(personName) {
      const existingIds = new Set((await hub.client.listStates()).map((entity) => entity.entityId));
      return SENSOR_KEYS.map((key) => getDefaultEntityId(key, personName)).filter(
        (entityId) =>
          existingIds.has(entityId) && !canWriteEntity(metricStore.getState(), entityId),
      );
    },

    async isForeignEntity(entityId) {
      if (canWriteEntity(metricStore.getState(), entityId)) return false;
      return (await hub.client.getState(entityId)) !== null;
    },

    async setPersonName(personName) {
      const entityIds = getRenamedEntityIds(metricStore.getState(), personName);
      for (const key of METRIC_KEYS) {
        const conflict = findPushConflict(dependencies, key, entityIds[key]);
        if (conflict && isPushEnabled(metricStore.getState(), key)) return conflict;
      }
      // An entity that keeps its ID needs the new friendly name too.
      await changeEntities(SENSOR_KEYS, (state) => ({
        personName,
        entityIds,
        entityOwnership: retainOwnership(state, entityIds),
      }));
      return null;
    },

    async setEntityId(metricKey, entityId) {
      if (entityId === metricStore.getState().entityIds[metricKey]) return null;
      const conflict = findPushConflict(dependencies, metricKey, entityId);
      if (conflict) return conflict;

      await changeEntities([metricKey], (state) => {
        const entityIds = { ...state.entityIds, [metricKey]: entityId };
        return {
          entityIds,
          entityOwnership: { ...retainOwnership(state, entityIds), [entityId]: 'claimed' },
        };
      });
      return null;
    },

    claimEntities: () =>
      changeEntities(SENSOR_KEYS, ({ entityIds }) => ({
        entityOwnership: Object.fromEntries(
          Object.values(entityIds).map((entityId) => [entityId, 'claimed']),
        ),
      })),
  };
}
