import { z } from 'zod';

import { type SensorKey, sensorKeySchema } from '@/metrics/sensors';

import type { HubClient } from './hubClient';
import { type HubErrorCode, requireHubError } from './HubError';
import type { HubSocket } from './hubSocket';
import { getStatisticId } from './statisticsSession';

/** The `manufacturer` of this app's devices, which is how the registry identifies them. */
export const DEVICE_MANUFACTURER = 'Vitalume';

/** The fields that users edit in the hub's registries. Each is null or empty until they do. */
const USER_OPTION_NAMES = ['name_by_user', 'name', 'icon', 'area_id', 'labels'];

const NO_SOCKET_CODES: HubErrorCode[] = ['unreachable', 'notAHub', 'proxyRefused', 'rejected'];

/** Values of `USER_OPTION_NAMES`, `disabled_by` and `hidden_by`, as the update commands take them. */
export const userOptionsSchema = z.record(z.string(), z.union([z.string(), z.array(z.string())]));

export type UserOptions = z.infer<typeof userOptionsSchema>;

export interface RegistrySensor {
  sensorKey: SensorKey;
  entityId: string;
  options: UserOptions;
}

/** A device that this app registered, from any phone. */
export interface AppDevice {
  id: string;
  /** The `device_id` of its registration. Registering it again replaces the device. */
  registrationId: string;
  configEntryId: string;
  name: string;
  options: UserOptions;
  sensors: RegistrySensor[];
}

export interface Registry {
  appDevices: AppDevice[];
  /** The IDs of every integration's entities. States that were set over REST have no entry. */
  entityIds: Set<string>;
}

const appDeviceSchema = z.looseObject({
  id: z.string(),
  manufacturer: z.literal(DEVICE_MANUFACTURER),
  identifiers: z.tuple([z.tuple([z.literal('mobile_app'), z.string()])]),
  config_entries: z.tuple([z.string()], z.string()),
  name: z.string(),
});

const entityEntriesSchema = z.array(z.looseObject({ entity_id: z.string() }));

type EntityEntry = z.infer<typeof entityEntriesSchema>[number];

const statisticListSchema = z.array(z.object({ statistic_id: z.string() }));

function getUserOptions(entry: Record<string, unknown>): UserOptions {
  const fields = Object.entries(entry).filter(([name, value]) =>
    name === 'disabled_by' || name === 'hidden_by'
      ? value === 'user'
      : USER_OPTION_NAMES.includes(name) && value !== null,
  );
  return userOptionsSchema.parse(Object.fromEntries(fields));
}

function parseSensor(entry: EntityEntry): RegistrySensor[] {
  // The hub prefixes a sensor's unique ID with the webhook ID.
  const sensorKey = sensorKeySchema.safeParse(String(entry.unique_id).replace(/^[^_]+_/, '')).data;
  return sensorKey
    ? [{ sensorKey, entityId: entry.entity_id, options: getUserOptions(entry) }]
    : [];
}

function parseAppDevice(deviceEntry: unknown, entityEntries: EntityEntry[]): AppDevice[] {
  const device = appDeviceSchema.safeParse(deviceEntry).data;
  if (!device) return [];
  const { id, identifiers, config_entries: configEntryIds, name, ...otherFields } = device;
  return [
    {
      id,
      name,
      registrationId: identifiers[0][1],
      configEntryId: configEntryIds[0],
      options: getUserOptions(otherFields),
      sensors: entityEntries.filter((entry) => entry.device_id === id).flatMap(parseSensor),
    },
  ];
}

/** Opens a socket for the duration of `task`. */
export async function runWithSocket<Result>(
  client: HubClient,
  signal: AbortSignal | undefined,
  task: (socket: HubSocket) => Promise<Result>,
): Promise<Result> {
  const socket = await client.openSocket(signal);
  try {
    return await task(socket);
  } finally {
    socket.close();
  }
}

/**
 * Like `runWithSocket`, but returns null when no socket opens. The caller also makes an HTTP
 * request, which distinguishes an unreachable hub from a proxy that forwards no WebSocket.
 */
export async function runWithSocketIfAvailable<Result>(
  client: HubClient,
  signal: AbortSignal | undefined,
  task: (socket: HubSocket) => Promise<Result>,
): Promise<Result | null> {
  let hasOpened = false;
  try {
    return await runWithSocket(client, signal, (socket) => {
      hasOpened = true;
      return task(socket);
    });
  } catch (error) {
    if (hasOpened || !NO_SOCKET_CODES.includes(requireHubError(error).code)) throw error;
    return null;
  }
}

/** Any user may read the registry. Changing it needs an administrator. */
export async function readRegistry(socket: HubSocket): Promise<Registry> {
  const [deviceEntries, entityEntries] = await Promise.all([
    socket.sendCommand({ type: 'config/device_registry/list' }, z.array(z.unknown())),
    socket.sendCommand({ type: 'config/entity_registry/list' }, entityEntriesSchema),
  ]);
  return {
    appDevices: deviceEntries.flatMap((entry) => parseAppDevice(entry, entityEntries)),
    entityIds: new Set(entityEntries.map((entry) => entry.entity_id)),
  };
}

/** A `new_entity_id` in `changes` moves the history too, unless that ID has its own. */
export async function updateEntityEntry(
  socket: HubSocket,
  entityId: string,
  changes: UserOptions,
): Promise<void> {
  const command = { ...changes, type: 'config/entity_registry/update', entity_id: entityId };
  await socket.sendCommand(command, z.unknown());
}

export async function updateDeviceEntry(
  socket: HubSocket,
  deviceId: string,
  changes: UserOptions,
): Promise<void> {
  const command = { ...changes, type: 'config/device_registry/update', device_id: deviceId };
  await socket.sendCommand(command, z.unknown());
}

/** Deletes the device with its sensors and its webhook. For other users it is a failed login. */
export async function deleteDevice(
  client: HubClient,
  { configEntryId }: AppDevice,
  signal: AbortSignal,
): Promise<void> {
  const path = `/api/config/config_entries/entry/${encodeURIComponent(configEntryId)}`;
  const responseSchema = z.object({ require_restart: z.boolean() });
  await client.sendRequest({ method: 'DELETE', path, signal }, responseSchema);
}

/** Returns those of `entityIds` that have a statistic: the hub's own, or one that this app imported. */
export async function findEntityIdsWithStatistics(
  socket: HubSocket,
  entityIds: string[],
): Promise<string[]> {
  // The hub reads an empty list as all statistics.
  if (entityIds.length === 0) return [];
  const getStatisticIds = (entityId: string): string[] => [entityId, getStatisticId(entityId)];
  try {
    const statistics = await socket.sendCommand(
      {
        type: 'recorder/get_statistics_metadata',
        statistic_ids: entityIds.flatMap(getStatisticIds),
      },
      statisticListSchema,
    );
    const existingIds = new Set(statistics.map((statistic) => statistic.statistic_id));
    return entityIds.filter((entityId) =>
      getStatisticIds(entityId).some((id) => existingIds.has(id)),
    );
  } catch (error) {
    if (requireHubError(error).code === 'recorderMissing') return [];
    throw error;
  }
}
