import { listBindableSensors, listTimeAttributes, searchSensors } from '@/bindings/bindableSensors';
import type { EntityState } from '@/hub/entityState';
import { METRIC_KEYS } from '@/metrics/catalog';

import { createNamedEntity } from './bindingFixtures';

function listNumericSensors(entities: EntityState[]) {
  return listBindableSensors(entities, METRIC_KEYS).numericSensors;
}

describe('listBindableSensors', () => {
  it('lists health sensors first, and each section by name', () => {
    const sensors = listNumericSensors([
      createNamedEntity('Washer', '412', 'W'),
      createNamedEntity('Scale', '71.4', 'kg'),
      createNamedEntity('Attic', '12', '°C'),
      createNamedEntity('Pulse', 'unavailable', 'bpm'),
    ]);

    expect(sensors.map(({ name }) => name)).toEqual(['Pulse', 'Scale', 'Attic', 'Washer']);
  });

  it('omits an entity that the app pushed', () => {
    expect(
      listNumericSensors([{ ...createNamedEntity('Weight', '71.4', 'kg'), isPushed: true }]),
    ).toEqual([]);
  });

  it.each(['on', 'unavailable', '', '2027-01-08'])(
    'omits a unitless entity in state "%s"',
    (state) => {
      expect(listNumericSensors([createNamedEntity('Door', state, null)])).toEqual([]);
    },
  );
});

describe('searchSensors', () => {
  const sensors = listNumericSensors([
    { ...createNamedEntity('Báscula baño', '71.4', 'kg'), entityId: 'sensor.scale_weight' },
    createNamedEntity('Washer', '412', 'W'),
  ]);

  it.each([
    ['', ['Báscula baño', 'Washer']],
    [' BASCULA ', ['Báscula baño']],
    ['weight scale', ['Báscula baño']],
    ['sensor.scale_weight', ['Báscula baño']],
    ['(*', []],
  ])('matches "%s" to %j', (query, expectedNames) => {
    const matches = [...searchSensors(sensors, query).values()].flat();

    expect(matches.map(({ name }) => name)).toEqual(expectedNames);
  });
});

it('lists a timestamp sensor separately, with its time', () => {
  const entity = {
    ...createNamedEntity('Wake-up', '2027-01-09T05:30:00+00:00', null),
    deviceClass: 'timestamp',
  };

  expect(listBindableSensors([entity], METRIC_KEYS)).toMatchObject({
    numericSensors: [],
    timestampSensors: [{ time: 1_799_472_600_000 }],
  });
});

it('lists the attributes that hold a measurement time', () => {
  const attributes = { date: '2027-01-09T05:30:00Z', last_reset: '2027-01-09T00:00:00Z', delta: 3 };
  const [sensor] = listNumericSensors([
    { ...createNamedEntity('Glucose', '95', 'mg/dL'), attributes },
  ]);

  expect(listTimeAttributes(sensor!)).toEqual([{ attributeName: 'date', time: 1_799_472_600_000 }]);
});
