import { listBindableSensors } from '@/bindings/bindableSensors';
import type { EntityState } from '@/hub/entityState';
import { createLocalizer } from '@/i18n/localizer';
import { METRIC_KEYS } from '@/metrics/catalog';
import { DEFAULT_UNITS, type MeasurementSystem } from '@/metrics/units';
import { selectSensor } from '@/screens/bindings/form/formChanges';
import { createFormValues } from '@/screens/bindings/form/formValues';

/** Messages are English; `languageTag` selects the number format. */
export function createTestLocalizer(system: MeasurementSystem = 'metric', languageTag = 'en-US') {
  return createLocalizer(
    { language: 'en', languageTag, uses24HourClock: true },
    DEFAULT_UNITS[system],
    'UTC',
  );
}

export const localizer = createTestLocalizer();

/** Returns a new form in which the user has chosen `entity`, on a hub that also has `others`. */
export function chooseEntity(entity: EntityState, ...others: EntityState[]) {
  const sensors = listBindableSensors([entity, ...others], METRIC_KEYS).numericSensors;
  const values = selectSensor(createFormValues(null, localizer), createSensor(entity), sensors);
  return { values, sensors };
}

export function createSensor(entity: EntityState) {
  return listBindableSensors([entity], METRIC_KEYS).numericSensors[0]!;
}
