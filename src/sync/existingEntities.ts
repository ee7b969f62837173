import { getDefaultEntityId, getDeviceEntityId } from '@/hub/entityId';
import type { HubSocket } from '@/hub/hubSocket';
import {
  type AppDevice,
  findEntityIdsWithStatistics,
  readRegistry,
  type Registry,
} from '@/hub/registry';
import { canWriteEntity, type MetricState } from '@/stores/metricStore';

import type { SyncDependencies } from './dependencies';

/** The name and the entity IDs under which this phone would push. */
export type HubIdentity = Pick<MetricState, 'personName' | 'entityIds'>;

/** What the hub already has under an identity, and this installation may not write to. */
export interface ExistingEntities {
  /** Each has a state, a registry entry or a statistic. */
  entityIds: string[];
  /** The name of another phone's device that has the same name or one of the entity IDs. */
  deviceName: string | null;
  /** The IDs of other integrations' entities, which a device's sensors cannot take. */
  blockedEntityIds: string[];
}

type HubDependencies = Pick<SyncDependencies, 'hub' | 'metricStore'>;

/** The hub's registry, and those of some entity IDs that have a statistic. */
export interface HubRecords {
  registry: Registry;
  idsWithStatistics: string[];
}

export async function readHubRecords(socket: HubSocket, entityIds: string[]): Promise<HubRecords> {
  return {
    registry: await readRegistry(socket),
    idsWithStatistics: await findEntityIdsWithStatistics(socket, entityIds),
  };
}

/** Returns the device of another phone that `identity` would collide with. */
export function findForeignDevice(
  { hub }: Pick<SyncDependencies, 'hub'>,
  { appDevices }: Registry,
  { personName, entityIds }: HubIdentity,
): AppDevice | undefined {
  const foreignDevices = appDevices.filter((device) => !hub.deviceManager?.isOwnDevice(device));
  const usedIds = Object.values(entityIds);
  // Names are compared by an ID that they give, because "Zoë" and "zoe" give the same IDs.
  const sameNameDevice = foreignDevices.find(
    ({ name }) => getDeviceEntityId(name, 'steps') === getDefaultEntityId('steps', personName),
  );
  return (
    sameNameDevice ??
    foreignDevices.find(({ sensors }) => sensors.some(({ entityId }) => usedIds.includes(entityId)))
  );
}

/** Returns those of `entityIds` that exist on the hub and are not this installation's. */
export async function findForeignEntityIds(
  { hub, metricStore }: HubDependencies,
  { registry, idsWithStatistics }: HubRecords,
  entityIds: string[],
  signal?: AbortSignal,
): Promise<string[]> {
  const unownedIds = entityIds.filter(
    (entityId) => !canWriteEntity(metricStore.getState(), entityId),
  );
  const stateIds = new Set((await hub.client.listStates(signal)).map((state) => state.entityId));
  return unownedIds.filter(
    (id) => stateIds.has(id) || registry.entityIds.has(id) || idsWithStatistics.includes(id),
  );
}

/** Returns null when the phone can push under `identity` without asking the user. */
export async function findExistingEntities(
  dependencies: HubDependencies,
  records: HubRecords,
  identity: HubIdentity,
  signal?: AbortSignal,
): Promise<ExistingEntities | null> {
  const usedIds = Object.values(identity.entityIds);
  const foreignIds = await findForeignEntityIds(dependencies, records, usedIds, signal);
  const device = findForeignDevice(dependencies, records.registry, identity);
  if (!device && foreignIds.length === 0) return null;

  const deviceEntityIds = device?.sensors.map((sensor) => sensor.entityId) ?? [];
  const otherIds = foreignIds.filter((entityId) => !deviceEntityIds.includes(entityId));
  return {
    entityIds: [...deviceEntityIds, ...otherIds],
    deviceName: device?.name ?? null,
    blockedEntityIds: otherIds.filter((entityId) => records.registry.entityIds.has(entityId)),
  };
}
