import type { EntityStore } from './EntityStore';

type SensorRow = [
  entityId: string,
  name: string,
  state: string,
  unit: string,
  deviceClass?: string,
];

const SENSORS: SensorRow[] = [
  ['sensor.scale_weight', 'Bathroom scale', '71.4', 'kg', 'weight'],
  ['sensor.gym_scale_weight', 'Gym scale', '158.2', 'lb', 'weight'],
  ['sensor.cuff_systolic', 'Cuff systolic', '120', 'mmHg', 'pressure'],
  ['sensor.cuff_diastolic', 'Cuff diastolic', '80', 'mmHg', 'pressure'],
  ['sensor.cuff_pulse', 'Cuff pulse', 'unavailable', 'bpm'],
  ['sensor.sleep_mat_duration', 'Sleep mat', '7.5', 'h', 'duration'],
  ['sensor.thermometer_temperature', 'Thermometer', '36.6', '°C', 'temperature'],
  ['sensor.washing_machine_power', 'Washing machine power', '412', 'W', 'power'],
];

const NON_NUMERIC_ENTITIES: [entityId: string, name: string, state: string][] = [
  ['light.bedroom', 'Bedroom light', 'off'],
  ['binary_sensor.front_door', 'Front door', 'off'],
  ['sun.sun', 'Sun', 'above_horizon'],
];

export function seedEntities(entityStore: EntityStore): void {
  for (const [entityId, name, state, unit, deviceClass] of SENSORS) {
    entityStore.setEntity(entityId, state, {
      friendly_name: name,
      unit_of_measurement: unit,
      device_class: deviceClass,
    });
  }
  for (const [entityId, name, state] of NON_NUMERIC_ENTITIES) {
    entityStore.setEntity(entityId, state, { friendly_name: name });
  }
}
