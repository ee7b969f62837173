// The entity ID of a sensor with a Chinese name is in pinyin.
const SYSTOLIC_PATTERN =
  /\b(s[iy]st[oó]l\S*|sys\b|skurczow\S*|bovendruk|shou suo ya|gao ya)|收缩压|高压/i;
const DIASTOLIC_PATTERN =
  /\b(diast[oó]l\S*|dia\b|rozkurczow\S*|onderdruk|shu zhang ya|di ya)|舒张压|低压/i;

/** Matches the word for either half of a blood pressure, in the app's languages. */
export const PRESSURE_ROLE_PATTERN = new RegExp(
  `${SYSTOLIC_PATTERN.source}|${DIASTOLIC_PATTERN.source}`,
  'i',
);

interface PressureSensor {
  entityId: string;
  unit: string;
  searchText: string;
}

/** Turns "Cuff systolic" into "Cuff". */
export function removeRoleWord(text: string): string {
  return text.replace(PRESSURE_ROLE_PATTERN, '').replace(/\s+/g, ' ').trim();
}

function isDiastolic({ searchText }: PressureSensor): boolean {
  return DIASTOLIC_PATTERN.test(searchText) && !SYSTOLIC_PATTERN.test(searchText);
}

function getDeviceKey({ entityId }: PressureSensor): string {
  return removeRoleWord(entityId.replaceAll('_', ' '));
}

/** Assigns `sensor` its role, and finds the other blood pressure sensor of the same device. */
export function findPressurePair<Sensor extends PressureSensor>(
  sensor: Sensor,
  sensors: Sensor[],
): Record<'systolic' | 'diastolic', Sensor | undefined> {
  const pairedSensor = sensors.find(
    (otherSensor) =>
      otherSensor.unit === sensor.unit &&
      isDiastolic(otherSensor) !== isDiastolic(sensor) &&
      getDeviceKey(otherSensor) === getDeviceKey(sensor),
  );
  return isDiastolic(sensor)
    ? { systolic: pairedSensor, diastolic: sensor }
    : { systolic: sensor, diastolic: pairedSensor };
}
