import { z } from 'zod';

import { type Device, deviceOptionsSchema } from '../devices/Device';
import { type Sensor, sensorEditSchema } from '../devices/SensorRegistry';
import { type Command, defineCommand } from './Command';

export const REGISTRY_COMMANDS: Record<string, Command> = {
  'config/device_registry/list': defineCommand('user', {}, ({ deviceRegistry }) =>
    deviceRegistry.listDevices().map(serializeDevice),
  ),

  'config/device_registry/update': defineCommand(
    'administrator',
    { device_id: z.string(), ...deviceOptionsSchema.partial().shape },
    ({ deviceRegistry }, { device_id: deviceId, ...changes }) =>
      serializeDevice(deviceRegistry.editDevice(deviceId, changes)),
  ),

  'config/entity_registry/list': defineCommand('user', {}, ({ deviceRegistry, sensorRegistry }) => [
    ...deviceRegistry.listDevices().map(serializeTracker),
    ...sensorRegistry.listSensors().map(serializeSensor),
  ]),

  'config/entity_registry/get': defineCommand(
    'user',
    { entity_id: z.string() },
    ({ sensorRegistry }, fields) =>
      serializeSensorDetails(sensorRegistry.getSensor(fields.entity_id)),
  ),

  'config/entity_registry/get_entries': defineCommand(
    'user',
    { entity_ids: z.array(z.string()) },
    ({ sensorRegistry }, fields) =>
      Object.fromEntries(
        fields.entity_ids.map((entityId) => {
          const sensor = sensorRegistry.findSensor(entityId);
          return [entityId, sensor ? serializeSensorDetails(sensor) : null];
        }),
      ),
  ),

  'config/entity_registry/update': defineCommand(
    'administrator',
    { entity_id: z.string(), ...sensorEditSchema.shape },
    ({ sensorRegistry }, { entity_id: entityId, ...edit }) => ({
      entity_entry: serializeSensorDetails(sensorRegistry.editSensor(entityId, edit)),
    }),
  ),

  'config/entity_registry/remove': defineCommand(
    'administrator',
    { entity_id: z.string() },
    ({ sensorRegistry }, fields) =>
      sensorRegistry.removeSensor(sensorRegistry.getSensor(fields.entity_id)),
  ),
};

/** The fields that a device and its entities share. The fake dates them all by the registration. */
function serializeConfigEntry({ configEntryId, createdAt }: Device): object {
  return {
    config_entry_id: configEntryId,
    config_subentry_id: null,
    created_at: createdAt / 1000,
    modified_at: createdAt / 1000,
  };
}

function serializeDevice(device: Device): object {
  const { id, configEntryId, registration, userOptions } = device;
  return {
    ...serializeConfigEntry(device),
    ...userOptions,
    id,
    identifiers: [['mobile_app', registration.device_id]],
    name: registration.device_name,
    manufacturer: registration.manufacturer,
    model: registration.model,
    sw_version: registration.os_version,
    config_entries: [configEntryId],
    config_entries_subentries: { [configEntryId]: [null] },
    primary_config_entry: configEntryId,
    configuration_url: null,
    connections: [],
    disabled_by: null,
    entry_type: null,
    hw_version: null,
    model_id: null,
    parent_device_id: null,
    serial_number: null,
    via_device_id: null,
  };
}

function serializeEntryDefaults(device: Device): object {
  return {
    ...serializeConfigEntry(device),
    device_id: device.id,
    platform: 'mobile_app',
    area_id: null,
    categories: {},
    disabled_by: null,
    entity_category: null,
    has_entity_name: false,
    hidden_by: null,
    icon: null,
    labels: [],
    name: null,
    options: {},
    translation_key: null,
  };
}

function serializeTracker(device: Device): object {
  return {
    ...serializeEntryDefaults(device),
    id: device.id,
    entity_id: device.trackerEntityId,
    unique_id: device.registration.device_id,
    original_name: '',
    entity_category: 'diagnostic',
  };
}

function serializeSensor(sensor: Sensor): object {
  const { id, entityId, device, originalName, config } = sensor;
  return {
    ...serializeEntryDefaults(device),
    ...sensor.userOptions,
    id,
    entity_id: entityId,
    unique_id: `${device.webhookId}_${config.unique_id}`,
    original_name: originalName,
    entity_category: config.entity_category ?? null,
    aliases: undefined,
  };
}

/** Adds the fields that `config/entity_registry/list` omits. */
function serializeSensorDetails(sensor: Sensor): object {
  const { config, userOptions } = sensor;
  return {
    ...serializeSensor(sensor),
    aliases: userOptions.aliases,
    capabilities: config.state_class ? { state_class: config.state_class } : null,
    device_class: null,
    original_device_class: config.device_class ?? null,
    original_icon: config.icon,
  };
}
