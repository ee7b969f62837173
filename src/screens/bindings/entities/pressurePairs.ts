import type { HubSensor } from './hubSensors';

/** Matches "systolic" and "diastolic" in European languages, and their abbreviations. */
const ROLE_WORD_PATTERN = /\b(s[iy]st[oó]l\S*|diast[oó]l\S*|sys\b|dia\b)/gi;
const DIASTOLIC_PATTERN = /^(?!.*s[iy]stol).*(diastol|\bdia\b)/;

interface PressurePair {
  systolic: HubSensor | undefined;
  diastolic: HubSensor | undefined;
}

/** Turns "Cuff systolic" into "Cuff". */
export function removeRoleWord(text: string): string {
  return text.replace(ROLE_WORD_PATTERN, '').replace(/\s+/g, ' ').trim();
}

function isDiastolic(sensor: HubSensor): boolean {
  return DIASTOLIC_PATTERN.test(sensor.searchText);
}

function getDeviceKey(sensor: HubSensor): string {
  return removeRoleWord(sensor.entityId.replaceAll('_', ' '));
}

/** Assigns `sensor` its role, and finds the other blood pressure sensor of the same device. */
export function findPressurePair(sensor: HubSensor, sensors: HubSensor[]): PressurePair {
  const partner = sensors.find(
    (other) =>
      other.unit === sensor.unit &&
      isDiastolic(other) !== isDiastolic(sensor) &&
      getDeviceKey(other) === getDeviceKey(sensor),
  );
  return isDiastolic(sensor)
    ? { systolic: partner, diastolic: sensor }
    : { systolic: sensor, diastolic: partner };
}
