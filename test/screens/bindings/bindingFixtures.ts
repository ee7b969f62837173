import type { EntityState } from '@/hub/entityState';
import { createLocalizer } from '@/i18n/localizer';
import { DEFAULT_UNITS, type MeasurementSystem } from '@/metrics/units';
import { rankSensors } from '@/screens/bindings/entities/hubSensors';
import { createFormValues } from '@/screens/bindings/form/createFormValues';
import { selectSensor } from '@/screens/bindings/form/formChanges';

/** Messages are English; `languageTag` selects the number format. */
export function createTestLocalizer(system: MeasurementSystem = 'metric', languageTag = 'en-US') {
  return createLocalizer(
    { language: 'en', languageTag, uses24HourClock: true },
    DEFAULT_UNITS[system],
    'UTC',
  );
}

export const localizer = createTestLocalizer();

/** Derives the entity ID from `name`, as the hub does. */
export function createEntity(name: string, state: string, unit: string | null): EntityState {
  return {
    entityId: `sensor.${name.toLowerCase().replaceAll(' ', '_')}`,
    friendlyName: name,
    state,
    unit,
    deviceClass: null,
    isPushed: false,
    lastChangedAt: 0,
  };
}

/** Returns a new form in which the user has chosen `entity`, on a hub that also has `others`. */
export function chooseEntity(entity: EntityState, ...others: EntityState[]) {
  const sensors = rankSensors([entity, ...others]);
  const values = selectSensor(createFormValues(null, localizer), createSensor(entity), sensors);
  return { values, sensors };
}

export function createSensor(entity: EntityState) {
  const [sensor] = rankSensors([entity]);
  if (!sensor) throw new Error(`${entity.entityId} is not a numeric entity`);
  return sensor;
}
