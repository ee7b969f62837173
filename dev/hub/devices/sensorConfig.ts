import { z } from 'zod';

import { createTimestampSchema, formatTimestamp } from '../formats';
import type { UnitSystem } from '../hubConfig';
import { SENSOR_CONVERSIONS } from '../units';

/** The hub's sensor classes that a health metric could use. */
const DEVICE_CLASSES = [
  'blood_glucose_concentration',
  'distance',
  'duration',
  'energy',
  'power',
  'pressure',
  'sound_pressure',
  'speed',
  'temperature',
  'temperature_delta',
  'timestamp',
  'volume',
  'volume_storage',
  'water',
  'weight',
];

const stateSchema = z.union([z.string(), z.number(), z.null()]);

/** An item of `update_sensor_states`. */
export const sensorUpdateSchema = z.strictObject({
  type: z.literal('sensor'),
  unique_id: z.string(),
  state: stateSchema,
  attributes: z.record(z.string(), z.unknown()).default({}),
  icon: z.string().includes(':').nullable().default('mdi:cellphone'),
});

/** The data of `register_sensor`. */
export const sensorConfigSchema = sensorUpdateSchema.extend({
  name: z.string(),
  state: stateSchema.default(null),
  unit_of_measurement: z.string().nullish(),
  device_class: z.enum(DEVICE_CLASSES).nullish(),
  state_class: z.enum(['measurement', 'total', 'total_increasing']).nullish(),
  entity_category: z.enum(['config', 'diagnostic']).nullish(),
});

export type SensorConfig = z.infer<typeof sensorConfigSchema>;

const timestampSchema = createTimestampSchema('Invalid datetime');

/** `state` is null when the native value does not fit the sensor, which the hub only logs. */
export function convertNativeValue(
  config: SensorConfig,
  unitSystem: UnitSystem,
): { state: string | null; unit: string | null } {
  const { state: value, device_class: deviceClass, unit_of_measurement: nativeUnit } = config;
  const conversion = SENSOR_CONVERSIONS[unitSystem][`${deviceClass} ${nativeUnit}`];
  const unit = conversion?.unit ?? nativeUnit ?? null;
  if (value === null || value === 'unknown' || value === 'unavailable') {
    return { state: value ?? 'unknown', unit };
  }
  if (deviceClass === 'timestamp') return { state: unit ? null : formatSeconds(value), unit };

  const isNumeric = Boolean(unit ?? deviceClass ?? config.state_class);
  if (isNumeric && (value === '' || !Number.isFinite(Number(value)))) return { state: null, unit };
  const convertedValue = conversion
    ? Number(value) * conversion.factor + (conversion.offset ?? 0)
    : value;
  return { state: formatValue(convertedValue), unit };
}

function formatSeconds(value: string | number): string | null {
  const time = timestampSchema.safeParse(value).data;
  return time === undefined ? null : formatTimestamp(time - (time % 1000));
}

/** The hub keeps 15 significant digits of a number. */
function formatValue(value: string | number): string {
  return typeof value === 'string' ? value : String(Number(value.toPrecision(15)));
}
