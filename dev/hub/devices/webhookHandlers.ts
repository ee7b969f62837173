import { z } from 'zod';

import { getHubConfig } from '../hubConfig';
import type { HubState } from '../HubState';
import { parsePythonLiteral } from '../templates/pythonValues';
import type { Device } from './Device';
import { sensorConfigSchema, sensorUpdateSchema } from './sensorConfig';
import type { SensorRegistry } from './SensorRegistry';

/** Returns the payload of the encrypted response. Throws `ZodError` for invalid `data`. */
type WebhookHandler = (hubState: HubState, device: Device, data: unknown) => object;

export const WEBHOOK_HANDLERS: Record<string, WebhookHandler> = {
  get_config: getConfig,
  register_sensor: registerSensor,
  render_template: renderTemplates,
  update_registration: updateRegistration,
  update_sensor_states: updateSensorStates,
};

const templatesSchema = z.record(
  z.string(),
  z.strictObject({ template: z.string(), variables: z.looseObject({}).optional() }),
);

const registrationUpdateSchema = z.strictObject({
  app_data: z.looseObject({}).optional(),
  app_version: z.string(),
  device_name: z.string(),
  manufacturer: z.string(),
  model: z.string(),
  os_version: z.string().optional(),
});

/** The other fields are validated for each sensor, so that one invalid sensor fails alone. */
const sensorIdentitySchema = z.looseObject({ type: z.literal('sensor'), unique_id: z.string() });

function getConfig({ settings, sensorRegistry }: HubState, device: Device): object {
  const entities = { [device.registration.device_id]: { disabled: false } };
  for (const { config, userOptions } of sensorRegistry.listSensors(device)) {
    entities[config.unique_id] = { disabled: userOptions.disabled_by !== null };
  }
  return { ...getHubConfig(settings), hass_device_id: device.id, theme_color: '#2980b9', entities };
}

function registerSensor({ sensorRegistry }: HubState, device: Device, data: unknown): object {
  sensorRegistry.registerSensor(device, sensorConfigSchema.parse(data));
  return { success: true };
}

function renderTemplates({ templateRenderer }: HubState, _device: Device, data: unknown): object {
  const resultsByKey: Record<string, unknown> = {};
  for (const [key, { template, variables }] of Object.entries(templatesSchema.parse(data))) {
    try {
      resultsByKey[key] = parsePythonLiteral(templateRenderer.renderTemplate(template, variables));
    } catch (error) {
      resultsByKey[key] = { error: String(error) };
    }
  }
  return resultsByKey;
}

function updateRegistration({ sensorRegistry }: HubState, device: Device, data: unknown): object {
  Object.assign(device.registration, registrationUpdateSchema.parse(data));
  sensorRegistry.writeDeviceStates(device);
  return { ...device.registration, device_id: undefined, os_name: undefined };
}

function updateSensorStates({ sensorRegistry }: HubState, device: Device, data: unknown): object {
  const items = z.array(sensorIdentitySchema).parse(data);
  return Object.fromEntries(
    items.map((item) => [item.unique_id, updateSensorState(sensorRegistry, device, item)]),
  );
}

function updateSensorState(
  sensorRegistry: SensorRegistry,
  device: Device,
  item: { unique_id: string },
): object {
  const sensor = sensorRegistry.findDeviceSensor(device, item.unique_id);
  if (!sensor) {
    const message = `sensor ${item.unique_id} is not registered`;
    return { success: false, error: { code: 'not_registered', message } };
  }
  const { data: update, error } = sensorUpdateSchema.safeParse(item);
  if (error) {
    return { success: false, error: { code: 'invalid_format', message: z.prettifyError(error) } };
  }
  sensorRegistry.updateConfig(sensor, update);
  return sensor.userOptions.disabled_by ? { success: true, is_disabled: true } : { success: true };
}
