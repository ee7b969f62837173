import pMap from 'p-map';

import type { SensorKey } from '@/metrics/sensors';

import { getDeviceEntityId, getSensorName } from '../entityId';
import { HubError } from '../HubError';
import type { HubSocket } from '../hubSocket';
import {
  readRegistry,
  type RegistrySensor,
  runWithSocket,
  updateEntityEntry,
  type UserOptions,
} from '../registry';
import type { HubSensor, SensorUpdate } from '../transport';
import { type DeviceDependencies, requireDevice } from './deviceManager';
import {
  DEVICE_CONFIG_MESSAGE,
  deviceIdSchema,
  readSensors,
  registerSensor,
} from './sensorMessages';
import { deleteStates, MAX_CONCURRENT_REQUEST_COUNT } from './statesTransport';

type EntityIdsByKey = Map<SensorKey | null, string>;

/**
 * Creates the device's sensors and, for an administrator, configures their registry entries. A
 * sensor is stored as configured only after the last step, and every step can be repeated.
 */
export class SensorSetup {
  constructor(private readonly dependencies: DeviceDependencies) {}

  /** Only an administrator can configure a sensor, so other users' sensors need no such step. */
  isSetUp(sensorKey: SensorKey): boolean {
    return !this.isAdministrator || this.getConfiguredName(sensorKey) !== undefined;
  }

  needsConfiguration({ sensor, friendlyName }: SensorUpdate): boolean {
    return this.isAdministrator && this.getConfiguredName(sensor.key) !== friendlyName;
  }

  /** Registers the sensors, and returns their updates with the entity IDs that the hub assigned. */
  async setUpSensors(updates: SensorUpdate[], signal: AbortSignal): Promise<SensorUpdate[]> {
    if (updates.length === 0) return [];
    await this.refreshDeviceId(signal);
    const entityIds = this.isAdministrator
      ? await runWithSocket(this.dependencies.client, signal, (socket) =>
          this.registerAndConfigure(socket, updates, signal),
        )
      : await this.registerWithDefaultIds(updates, signal);
    return updates.map((update) => ({
      ...update,
      entityId: entityIds.get(update.sensor.key) ?? update.entityId,
    }));
  }

  /** Skips an ID that another entity in the registry has. */
  async renameEntities(entityIds: Map<SensorKey, string>, signal: AbortSignal): Promise<void> {
    if (!this.isAdministrator) throw new HubError('notAdministrator');
    await runWithSocket(this.dependencies.client, signal, async (socket) => {
      const { entries, usedIds } = await this.readEntries(socket);
      const freeIds = [...entityIds.values()].filter((entityId) => !usedIds.has(entityId));
      await this.deleteRestStates(freeIds, signal);

      for (const [sensorKey, newEntityId] of entityIds) {
        const entry = entries.get(sensorKey);
        if (entry && freeIds.includes(newEntityId)) {
          await updateEntityEntry(socket, entry.entityId, { new_entity_id: newEntityId });
        }
      }
    });
  }

  private get isAdministrator(): boolean {
    return this.dependencies.getConnection().isAdministrator;
  }

  private get deviceId(): string {
    return requireDevice(this.dependencies.getConnection()).deviceId;
  }

  private getConfiguredName(sensorKey: SensorKey): string | undefined {
    return this.dependencies.deviceStore.getState().configuredNames[sensorKey];
  }

  private readSensors(entityIds: string[], signal: AbortSignal): Promise<HubSensor[]> {
    return readSensors(this.dependencies.router, { deviceId: this.deviceId, entityIds }, signal);
  }

  /** Returns the registry entries of this device's sensors, and the IDs of all entries. */
  private async readEntries(
    socket: HubSocket,
  ): Promise<{ entries: Map<SensorKey, RegistrySensor>; usedIds: Set<string> }> {
    const { appDevices, entityIds } = await readRegistry(socket);
    const sensors = appDevices.find(({ id }) => id === this.deviceId)?.sensors ?? [];
    return {
      entries: new Map(sensors.map((entry) => [entry.sensorKey, entry])),
      usedIds: entityIds,
    };
  }

  /** A hub that crashes before it has saved its device registry gives the device another ID. */
  private async refreshDeviceId(signal: AbortSignal): Promise<void> {
    const { router, getConnection, saveConnection } = this.dependencies;
    const deviceId = await router.callWebhook(DEVICE_CONFIG_MESSAGE, deviceIdSchema, signal);
    const device = requireDevice(getConnection());
    if (deviceId !== device.deviceId) await saveConnection({ device: { ...device, deviceId } });
  }

  /** A state that was set over REST would make the hub append `_2` to a sensor's ID. */
  private async deleteRestStates(entityIds: string[], signal: AbortSignal): Promise<void> {
    if (entityIds.length === 0) return;
    const existingIds = (await this.readSensors(entityIds, signal))
      .map((hubSensor) => hubSensor.entityId)
      .filter((entityId) => entityIds.includes(entityId));
    await deleteStates(this.dependencies.client, existingIds, signal);
  }

  private async registerWithDefaultIds(
    updates: SensorUpdate[],
    signal: AbortSignal,
  ): Promise<EntityIdsByKey> {
    await this.registerSensors(updates, signal);
    const hubSensors = await this.readSensors([], signal);
    return new Map(hubSensors.map(({ deviceSensorKey, entityId }) => [deviceSensorKey, entityId]));
  }

  private async registerAndConfigure(
    socket: HubSocket,
    updates: SensorUpdate[],
    signal: AbortSignal,
  ): Promise<EntityIdsByKey> {
    const before = await this.readEntries(socket);
    // A restored backup can lack a sensor that was configured.
    await this.saveConfiguration(
      updates.filter(({ sensor }) => !before.entries.has(sensor.key) && this.isSetUp(sensor.key)),
      false,
    );
    const freeIds = updates
      .map((update) => update.entityId)
      .filter((id) => !before.usedIds.has(id));
    await this.deleteRestStates(freeIds, signal);
    await this.registerSensors(updates, signal);

    const { entries, usedIds } = await this.readEntries(socket);
    const entityIds: EntityIdsByKey = new Map();
    for (const update of updates) {
      const entry = entries.get(update.sensor.key);
      if (!entry) throw new HubError('notConfirmed');
      entityIds.set(entry.sensorKey, await this.configureSensor(socket, update, entry, usedIds));
    }
    await this.saveConfiguration(updates, true);
    return entityIds;
  }

  private async registerSensors(updates: SensorUpdate[], signal: AbortSignal): Promise<void> {
    const { router } = this.dependencies;
    await pMap(
      updates,
      (update) => registerSensor(router, update, this.getRegistrationName(update), signal),
      { concurrency: MAX_CONCURRENT_REQUEST_COUNT },
    );
  }

  /**
   * A sensor with an edited ID is registered under a unique name and then renamed. Its default ID
   * can be another installation's, whose history the rename would move.
   */
  private getRegistrationName({ sensor, entityId }: SensorUpdate): string {
    const { deviceName } = this.dependencies.deviceStore.getState();
    const name = getSensorName(sensor.key);
    const hasEditedId =
      this.isAdministrator && entityId !== getDeviceEntityId(deviceName, sensor.key);
    return hasEditedId ? `${name} ${this.deviceId.slice(0, 6)}` : name;
  }

  /** Gives a registered sensor its ID, its name and the options taken over. Returns its ID. */
  private async configureSensor(
    socket: HubSocket,
    update: SensorUpdate,
    { sensorKey, entityId, options }: RegistrySensor,
    usedIds: Set<string>,
  ): Promise<string> {
    if (!this.needsConfiguration(update)) return entityId;

    const changes: UserOptions = {};
    const hasUserName =
      options.name !== undefined && options.name !== this.getConfiguredName(sensorKey);
    if (!hasUserName) changes.name = update.friendlyName;
    const changesId = !this.isSetUp(sensorKey) && !usedIds.has(update.entityId);
    if (changesId) changes.new_entity_id = update.entityId;

    const { previousSensorOptions } = this.dependencies.deviceStore.getState();
    await updateEntityEntry(socket, entityId, { ...changes, ...previousSensorOptions[sensorKey] });
    return changesId ? update.entityId : entityId;
  }

  private async saveConfiguration(updates: SensorUpdate[], isConfigured: boolean): Promise<void> {
    if (updates.length === 0) return;
    await this.dependencies.deviceStore.commitChange((state) => {
      const configuredNames = { ...state.configuredNames };
      const previousSensorOptions = { ...state.previousSensorOptions };
      for (const { sensor, friendlyName } of updates) {
        configuredNames[sensor.key] = isConfigured ? friendlyName : undefined;
        previousSensorOptions[sensor.key] = undefined;
      }
      return { configuredNames, previousSensorOptions };
    });
  }
}
