import { getDefaultEntityId } from '@/hub/entityId';
import { type AppDevice, runWithSocketIfAvailable } from '@/hub/registry';
import { METRIC_KEYS, type MetricKey } from '@/metrics/catalog';
import { createSensorRecord, SENSOR_KEYS, SENSORS } from '@/metrics/sensors';
import { isPushEnabled, type MetricState } from '@/stores/metricStore';

import type { SyncDependencies } from './dependencies';
import type { SyncEngine } from './engine';
import { findPushConflict, type PushConflict } from './entityRules';
import {
  type ExistingEntities,
  findExistingEntities,
  findForeignDevice,
  findForeignEntityIds,
  type HubIdentity,
  type HubRecords,
  readHubRecords,
} from './existingEntities';

type EntityIds = MetricState['entityIds'];

/** `reserved` is an ID in the hub's registry, which a device's sensor cannot take. */
export type EntityAvailability = 'free' | 'foreign' | 'reserved';

/** Keeps the entities of several phones on one hub separate. A conflict changes nothing. */
export interface HouseholdActions {
  /** Returns null when the phone can push as `personName` without asking the user. */
  findExistingEntities: (personName: string | null) => Promise<ExistingEntities | null>;
  getEntityAvailability: (entityId: string) => Promise<EntityAvailability>;
  /**
   * Renames the entities that still have their default ID. A null name selects the plain IDs.
   * `isClaimed` is the answer "They're mine" for what exists under that name.
   */
  setPersonName: (personName: string | null, isClaimed?: boolean) => Promise<PushConflict | null>;
  /** `entityId` must be an output of `entityIdSchema` that the user has agreed to write to. */
  setEntityId: (metricKey: MetricKey, entityId: string) => Promise<PushConflict | null>;
  /** Records the answer "They're mine" for every sensor's entity, and sends the held readings. */
  claimEntities: () => Promise<void>;
}

const NO_RECORDS: HubRecords = {
  registry: { appDevices: [], entityIds: new Set() },
  idsWithStatistics: [],
};

/** Returns `entityIds` with the IDs that the sensors of `device` have. */
export function adoptEntityIds(entityIds: EntityIds, { sensors }: AppDevice): EntityIds {
  return {
    ...entityIds,
    ...Object.fromEntries(sensors.map(({ sensorKey, entityId }) => [sensorKey, entityId])),
  };
}

export function createClaims(entityIds: string[]): MetricState['entityOwnership'] {
  return Object.fromEntries(entityIds.map((entityId) => [entityId, 'claimed']));
}

function getRenamedIdentity(state: MetricState, personName: string | null): HubIdentity {
  const entityIds = createSensorRecord(({ key }) => {
    const hasDefaultId = state.entityIds[key] === getDefaultEntityId(key, state.personName);
    return hasDefaultId ? getDefaultEntityId(key, personName) : state.entityIds[key];
  });
  return { personName, entityIds };
}

/** Omits the entities that are no longer used, which another phone can take over. */
function retainOwnership(
  { entityOwnership }: MetricState,
  entityIds: EntityIds,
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
  const { client, transport, deviceManager } = hub;

  async function fetchRecords(entityIds: string[], signal?: AbortSignal): Promise<HubRecords> {
    const records = await runWithSocketIfAvailable(client, signal, (socket) =>
      readHubRecords(socket, entityIds),
    );
    return records ?? NO_RECORDS;
  }

  /** Deletes the device that `identity` collides with, and returns the entity IDs to continue. */
  async function takeOverDevice(identity: HubIdentity, signal: AbortSignal): Promise<EntityIds> {
    if (!dependencies.isAdministrator()) return identity.entityIds;
    // Without this request, an unreachable hub would look like one without a registry.
    await transport.readStates([], signal);
    const { registry } = await fetchRecords([], signal);
    const device = findForeignDevice(dependencies, registry, identity);
    if (!device) return identity.entityIds;
    await deviceManager?.takeOverDevice(device, signal);
    return adoptEntityIds(identity.entityIds, device);
  }

  /** Applies `identity` to the hub and the store, and queues the sensors that it changes. */
  async function applyIdentity(
    { personName, entityIds }: HubIdentity,
    claimedIds: string[],
    signal: AbortSignal,
  ): Promise<void> {
    const previous = metricStore.getState();
    const hasNewName = personName !== previous.personName;
    const renamedKeys = SENSOR_KEYS.filter((key) => entityIds[key] !== previous.entityIds[key]);
    if (renamedKeys.length > 0) {
      await transport.renameEntities(
        new Map(renamedKeys.map((key) => [key, entityIds[key]])),
        signal,
      );
    }
    if (hasNewName && deviceManager?.hasDevice()) {
      await deviceManager.renameDevice(personName, signal);
    }
    await metricStore.commitChange((state) => ({
      personName,
      entityIds,
      entityOwnership: { ...retainOwnership(state, entityIds), ...createClaims(claimedIds) },
    }));

    for (const { key, metricKey } of SENSORS) {
      const isRenamed = renamedKeys.includes(key);
      if (metricKey === null || isPushEnabled(previous, metricKey)) {
        if (isRenamed || hasNewName || claimedIds.includes(entityIds[key])) {
          pushQueue.queueResend(key);
        }
      } else if (isRenamed) {
        // The hub gives a renamed `unknown` sensor the last value of its new ID, so that needs
        // `unknown` again. Over REST, the same push would create an entity for a metric that is off.
        if (deviceManager?.hasDevice()) pushQueue.queueResend(key);
        else pushQueue.deleteSensor(key);
      }
    }
  }

  async function claimIdentity(identity: HubIdentity, signal: AbortSignal): Promise<void> {
    const entityIds = await takeOverDevice(identity, signal);
    await applyIdentity({ ...identity, entityIds }, Object.values(entityIds), signal);
  }

  /** Runs `applyChange` between sync runs, and then sends what it has queued. */
  async function changeEntities(
    applyChange: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    await engine.runExclusive(applyChange);
    // During setup nothing is queued, and nothing may sync.
    if (pushQueue.listPushes().length > 0) void engine.runSync('settingsChange');
  }

  return {
    async findExistingEntities(personName) {
      const identity = getRenamedIdentity(metricStore.getState(), personName);
      const records = await fetchRecords(Object.values(identity.entityIds));
      return findExistingEntities(dependencies, records, identity);
    },

    async getEntityAvailability(entityId) {
      const records = await fetchRecords([entityId]);
      if (deviceManager?.hasDevice() && records.registry.entityIds.has(entityId)) return 'reserved';
      const foreignIds = await findForeignEntityIds(dependencies, records, [entityId]);
      return foreignIds.length > 0 ? 'foreign' : 'free';
    },

    async setPersonName(personName, isClaimed = false) {
      const { entityIds } = getRenamedIdentity(metricStore.getState(), personName);
      for (const key of METRIC_KEYS) {
        const conflict = findPushConflict(dependencies, key, entityIds[key]);
        if (conflict && isPushEnabled(metricStore.getState(), key)) return conflict;
      }
      await changeEntities((signal) => {
        const identity = getRenamedIdentity(metricStore.getState(), personName);
        return isClaimed ? claimIdentity(identity, signal) : applyIdentity(identity, [], signal);
      });
      return null;
    },

    async setEntityId(metricKey, entityId) {
      if (entityId === metricStore.getState().entityIds[metricKey]) return null;
      const conflict = findPushConflict(dependencies, metricKey, entityId);
      if (conflict) return conflict;

      await changeEntities((signal) => {
        const { personName, entityIds } = metricStore.getState();
        const identity = { personName, entityIds: { ...entityIds, [metricKey]: entityId } };
        return applyIdentity(identity, [entityId], signal);
      });
      return null;
    },

    claimEntities: () => changeEntities((signal) => claimIdentity(metricStore.getState(), signal)),
  };
}
