import { z } from 'zod';

import { type SensorKey, sensorKeySchema } from '@/metrics/sensors';

import { HubError } from '../HubError';
import type { HubRouter } from '../hubRouter';
import type { HubSensor, SendOutcome, SensorUpdate } from '../transport';
import type { WebhookMessage } from '../webhook';

/**
 * A hub converts these classes to its own unit system, so 120 mmHg would become 4.72 inHg. It also
 * exposes every `temperature` sensor to its voice assistants.
 */
const OMITTED_DEVICE_CLASSES = ['distance', 'pressure', 'temperature', 'volume'];

/** The webhook parses a rendered Python literal, so this template responds with a list. */
const READ_SENSORS_TEMPLATE = `[
  {% set deviceEntityIds = device_entities(deviceId) %}
  {% for state in states if state.entity_id in entityIds or state.entity_id in deviceEntityIds %}
    {{ {
      'entityId': state.entity_id,
      'pushId': state.attributes.get('push_id'),
      'deviceSensorKey': state.attributes.get('sensor_key') if state.entity_id in deviceEntityIds else none
    } }},
  {% endfor %}
]`;

const renderedSensorsSchema = z.object({
  sensors: z.array(
    z.object({
      entityId: z.string(),
      pushId: z.string().nullable().catch(null),
      deviceSensorKey: sensorKeySchema.nullable().catch(null),
    }),
  ),
});

const updateResultSchema = z.union([
  z.object({ is_disabled: z.literal(true) }).transform(() => 'disabled' as const),
  z.object({ success: z.literal(true) }).transform(() => 'sent' as const),
  z
    .object({ error: z.object({ code: z.string() }) })
    .transform(({ error }) => (error.code === 'not_registered' ? 'notRegistered' : 'rejected')),
]);

export const DEVICE_CONFIG_MESSAGE: WebhookMessage = { type: 'get_config', data: {} };

/** Reads the device's ID in the hub's registry from the response to `DEVICE_CONFIG_MESSAGE`. */
export const deviceIdSchema = z
  .object({ hass_device_id: z.string() })
  .transform((config) => config.hass_device_id);

/** `update_sensor_states` refuses a sensor that has any other field. */
function serializeState({ sensor, value, attributes }: SensorUpdate): object {
  return { type: 'sensor', unique_id: sensor.key, state: value, icon: sensor.hubIcon, attributes };
}

/** Sets any number of states with one request. A sensor that is not registered gets no outcome. */
export async function updateSensorStates(
  router: HubRouter,
  updates: SensorUpdate[],
  signal: AbortSignal,
): Promise<Partial<Record<SensorKey, SendOutcome>>> {
  if (updates.length === 0) return {};
  const results = await router.callWebhook(
    { type: 'update_sensor_states', data: updates.map(serializeState) },
    z.partialRecord(sensorKeySchema, updateResultSchema),
    signal,
  );

  const outcomes: Partial<Record<SensorKey, SendOutcome>> = {};
  for (const { sensor, entityId } of updates) {
    const status = results[sensor.key];
    if (status === 'sent') outcomes[sensor.key] = { status, entityId };
    if (status === 'disabled') outcomes[sensor.key] = { status };
    if (status === 'rejected') {
      outcomes[sensor.key] = { status: 'failed', error: new HubError(status) };
    }
  }
  return outcomes;
}

/**
 * Creates the sensor, with an entity ID made of the device's name and `name`. For an existing
 * sensor it changes the unit, and neither the name nor the ID.
 */
export async function registerSensor(
  router: HubRouter,
  update: SensorUpdate,
  name: string,
  signal: AbortSignal,
): Promise<void> {
  const { deviceClass, stateClass } = update.sensor;
  const data = {
    ...serializeState(update),
    name,
    unit_of_measurement: update.unit,
    device_class: deviceClass && OMITTED_DEVICE_CLASSES.includes(deviceClass) ? null : deviceClass,
    state_class: stateClass,
  };
  const resultSchema = z.object({ success: z.literal(true) });
  await router.callWebhook({ type: 'register_sensor', data }, resultSchema, signal);
}

/** Returns the device's enabled entities, and those of `entityIds` that exist. */
export async function readSensors(
  router: HubRouter,
  variables: { deviceId: string; entityIds: string[] },
  signal: AbortSignal,
): Promise<HubSensor[]> {
  const { sensors } = await router.callWebhook(
    { type: 'render_template', data: { sensors: { template: READ_SENSORS_TEMPLATE, variables } } },
    renderedSensorsSchema,
    signal,
  );
  return sensors;
}
