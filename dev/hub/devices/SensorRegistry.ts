import { z } from 'zod';

import type { EntityStore } from '../EntityStore';
import { CommandError } from '../errors';
import { createHexId, createSlug, ENTITY_ID_PATTERN } from '../formats';
import type { HubSettings } from '../hubConfig';
import type { StatisticsStore } from '../StatisticsStore';
import { type Device, getDeviceName } from './Device';
import { convertNativeValue, type SensorConfig } from './sensorConfig';

const sensorOptionsSchema = z.strictObject({
  name: z.string().nullable(),
  icon: z.string().nullable(),
  area_id: z.string().nullable(),
  disabled_by: z.literal('user').nullable(),
  hidden_by: z.literal('user').nullable(),
  labels: z.array(z.string()),
  aliases: z.array(z.string().nullable()),
});

/** The changes of `config/entity_registry/update`. */
export const sensorEditSchema = sensorOptionsSchema.extend({ new_entity_id: z.string() }).partial();

export type SensorEdit = z.infer<typeof sensorEditSchema>;

export interface Sensor {
  id: string;
  entityId: string;
  device: Device;
  /** The name of the first registration, which later ones do not change. */
  originalName: string;
  config: SensorConfig;
  /** What the hub restores when it starts. */
  savedValues: Partial<SensorConfig>;
  /** What an administrator can edit on the hub. */
  userOptions: z.infer<typeof sensorOptionsSchema>;
}

/** The entity registry's entries for device sensors. It keeps their states in `entityStore`. */
export class SensorRegistry {
  private readonly sensors = new Set<Sensor>();
  private readonly removedSensors = new Set<Sensor>();

  constructor(
    private readonly entityStore: EntityStore,
    private readonly statisticsStore: StatisticsStore,
    private readonly settings: HubSettings,
  ) {}

  /** Without `device`, returns the sensors of all devices. */
  listSensors(device?: Device): Sensor[] {
    return [...this.sensors].filter((sensor) => !device || sensor.device === device);
  }

  findSensor(entityId: string): Sensor | undefined {
    return this.listSensors().find((sensor) => sensor.entityId === entityId);
  }

  getSensor(entityId: string): Sensor {
    const sensor = this.findSensor(entityId);
    if (!sensor) throw new CommandError('not_found', 'Entity not found');
    return sensor;
  }

  findDeviceSensor(device: Device, uniqueId: string): Sensor | undefined {
    return this.listSensors(device).find((sensor) => sensor.config.unique_id === uniqueId);
  }

  /** Appends `_2`, `_3` and so on to an ID that a state or a disabled sensor has. */
  createEntityId(domain: string, name: string): string {
    const baseId = `${domain}.${createSlug(name)}`;
    let entityId = baseId;
    for (let suffix = 2; this.isInUse(entityId); suffix += 1) entityId = `${baseId}_${suffix}`;
    return entityId;
  }

  /** A sensor that was removed gets its entity ID and options back. */
  registerSensor(device: Device, config: SensorConfig): void {
    const sensor =
      [...this.sensors, ...this.removedSensors].find(
        (candidate) =>
          candidate.device === device && candidate.config.unique_id === config.unique_id,
      ) ?? this.createSensor(device, config);
    this.removedSensors.delete(sensor);
    this.sensors.add(sensor);
    this.updateConfig(sensor, config);
  }

  updateConfig(sensor: Sensor, changes: Partial<SensorConfig>): void {
    sensor.config = { ...sensor.config, ...changes };
    this.writeState(sensor);
  }

  editSensor(
    entityId: string,
    { new_entity_id: newEntityId = entityId, ...options }: SensorEdit,
  ): Sensor {
    const sensor = this.getSensor(entityId);
    if (newEntityId !== entityId) this.renameSensor(sensor, newEntityId);
    sensor.userOptions = { ...sensor.userOptions, ...options };
    if (options.disabled_by) this.entityStore.deleteEntity(sensor.entityId);
    this.writeState(sensor);
    return sensor;
  }

  removeSensor(sensor: Sensor): void {
    this.sensors.delete(sensor);
    this.removedSensors.add(sensor);
    this.entityStore.deleteEntity(sensor.entityId);
  }

  saveStates(): void {
    for (const sensor of this.sensors) {
      const { state, attributes, icon, unit_of_measurement: unit } = sensor.config;
      sensor.savedValues = { state, attributes, icon, unit_of_measurement: unit };
    }
  }

  restoreStates(): void {
    for (const sensor of this.sensors) this.updateConfig(sensor, sensor.savedValues);
  }

  /** Applies a changed device name to the friendly names. */
  writeDeviceStates(device: Device): void {
    for (const sensor of this.listSensors(device)) this.writeState(sensor);
  }

  private createSensor(device: Device, config: SensorConfig): Sensor {
    // The fake has no area registry, so an area's ID is also its name.
    const { area_id: areaName, name_by_user: editedName } = device.userOptions;
    const fullName = [areaName, editedName, device.registration.device_name, config.name].join(' ');
    return {
      id: createHexId(),
      entityId: this.createEntityId('sensor', fullName),
      device,
      originalName: config.name.charAt(0).toUpperCase() + config.name.slice(1),
      config,
      savedValues: { state: null, attributes: {} },
      userOptions: {
        name: null,
        icon: null,
        area_id: null,
        disabled_by: null,
        hidden_by: null,
        labels: [],
        aliases: [null],
      },
    };
  }

  private isInUse(entityId: string): boolean {
    return Boolean(this.entityStore.getEntity(entityId) ?? this.findSensor(entityId));
  }

  private renameSensor(sensor: Sensor, newEntityId: string): void {
    if (this.isInUse(newEntityId)) {
      throw new CommandError('invalid_info', 'Entity with this ID is already registered');
    }
    if (!ENTITY_ID_PATTERN.test(newEntityId)) {
      throw new CommandError('invalid_info', 'Invalid entity ID');
    }
    if (!newEntityId.startsWith('sensor.')) {
      throw new CommandError('invalid_info', 'New entity ID should be same domain');
    }
    this.statisticsStore.renameSensorStatistic(sensor.entityId, newEntityId);
    this.entityStore.deleteEntity(sensor.entityId);
    sensor.entityId = newEntityId;
  }

  private writeState({ entityId, device, originalName, config, userOptions }: Sensor): void {
    const { state, unit } = convertNativeValue(config, this.settings.unitSystem);
    if (state === null || userOptions.disabled_by) return;

    const hubAttributes = Object.entries({
      state_class: config.state_class,
      unit_of_measurement: unit,
      device_class: config.device_class,
      icon: userOptions.icon ?? config.icon,
      friendly_name: userOptions.name ?? `${getDeviceName(device)} ${originalName}`,
    }).filter(([, value]) => value);
    const sensorAttributes = state === 'unavailable' ? {} : config.attributes;
    this.entityStore.setEntity(entityId, state, {
      ...sensorAttributes,
      ...Object.fromEntries(hubAttributes),
    });
  }
}
