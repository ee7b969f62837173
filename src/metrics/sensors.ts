import { z } from 'zod';

import { createMetricRecord, type MetricDef, type MetricKey, METRICS } from './catalog';
import { UNIT_CHOICES } from './units';

/** The sensors whose state is a time. Each follows the switch and the Pro rule of its metric. */
const TIMESTAMP_SENSOR_TABLE = {
  sleep_start: { metricKey: 'sleep_duration', hubIcon: 'mdi:bed-clock' },
  sleep_end: { metricKey: 'sleep_duration', hubIcon: 'mdi:weather-sunset-up' },
  last_workout: { metricKey: 'exercise_time', hubIcon: 'mdi:run-fast' },
  last_sync: { metricKey: null, hubIcon: 'mdi:sync' },
} as const;

type TimestampSensorKey = keyof typeof TIMESTAMP_SENSOR_TABLE;

export type SensorKey = MetricKey | TimestampSensorKey;

/** One value that the app keeps on the hub. */
export interface SensorDef {
  key: SensorKey;
  /** Null for a sensor that belongs to the connection. */
  metricKey: MetricKey | null;
  labelKey: MetricDef['labelKey'] | `hubEntity.names.${TimestampSensorKey}`;
  hubIcon: string;
  deviceClass: string | null;
  stateClass: 'measurement' | 'total' | null;
}

function createMetricSensor(metric: MetricDef): SensorDef {
  const { key, labelKey, hubIcon, deviceClass = null, aggregation } = metric;
  // `total_increasing` would count a total that a deleted sample lowered as a new day.
  const stateClass = aggregation === 'daily_sum' ? 'total' : 'measurement';
  return { key, metricKey: key, labelKey, hubIcon, deviceClass, stateClass };
}

function createTimestampSensor(key: TimestampSensorKey): SensorDef {
  return {
    ...TIMESTAMP_SENSOR_TABLE[key],
    key,
    labelKey: `hubEntity.names.${key}`,
    deviceClass: 'timestamp',
    stateClass: null,
  };
}

export const SENSORS: readonly SensorDef[] = [
  ...METRICS.map(createMetricSensor),
  ...(Object.keys(TIMESTAMP_SENSOR_TABLE) as TimestampSensorKey[]).map(createTimestampSensor),
];

export const SENSOR_KEYS = SENSORS.map((sensor) => sensor.key);

export const sensorKeySchema = z.enum(SENSOR_KEYS);

/** Every unit in which a sensor's value can be sent. */
export const unitSchema = z.enum([
  ...METRICS.map((metric) => metric.unit),
  ...Object.values(UNIT_CHOICES).flat(),
]);

/** Returns an object with one entry per sensor. */
export function createSensorRecord<Value>(
  createValue: (sensor: SensorDef) => Value,
): Record<SensorKey, Value> {
  const entries = SENSORS.map((sensor) => [sensor.key, createValue(sensor)]);
  return Object.fromEntries(entries) as Record<SensorKey, Value>;
}

const SENSORS_BY_KEY = createSensorRecord((sensor) => sensor);

const SENSOR_KEYS_BY_METRIC = createMetricRecord((metricKey) =>
  SENSOR_KEYS.filter((key) => SENSORS_BY_KEY[key].metricKey === metricKey),
);

export function getSensor(key: SensorKey): SensorDef {
  return SENSORS_BY_KEY[key];
}

/** Returns the metric's own sensor first, then its further sensors. */
export function getSensorKeys(metricKey: MetricKey): readonly SensorKey[] {
  return SENSOR_KEYS_BY_METRIC[metricKey];
}
