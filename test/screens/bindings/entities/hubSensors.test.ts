import { rankSensors, searchSensors } from '@/screens/bindings/entities/hubSensors';

import { createEntity, createSensor } from '../bindingFixtures';

describe('the suggested metric', () => {
  it.each([
    ['Waage', '71.4', 'kg', 'weight'],
    ['Gym scale', '158.2', 'lbs', 'weight'],
    ['Scale', 'unavailable', 'kg', 'weight'],
    ['Garmin weight', '71400', 'g', 'weight'],
    ['Attic weight', '157', null, 'weight'],
    ['Fat free mass', '55', 'kg', 'lean_body_mass'],
    ['Fat ratio', '23.1', '%', 'body_fat'],
    ['Ring SpO₂', '97', '%', 'blood_oxygen'],
    ['Systolic blood pressure', '4.7244', 'inHg', 'blood_pressure_systolic'],
    ['Cuff diastolic', '80', 'mmHg', 'blood_pressure_systolic'],
    ['Resting heart rate', '52', 'bpm', 'resting_heart_rate'],
    ['Thermometer', '98.2', '°F', 'body_temperature'],
    ['Sleep mat', '7.5', 'h', 'sleep_duration'],
    ['Mat deep sleep', '5400', 's', 'sleep_deep'],
    ['Dexcom', '5.5', 'mmol/L', 'blood_glucose'],
    ['Bottle today', '0.75', 'L', 'water'],
  ])('of "%s" at %s %s is %s', (name, state, unit, expectedKey) => {
    expect(createSensor(createEntity(name, state, unit)).suggestedMetricKey).toBe(expectedKey);
  });

  it.each([
    ['Body fat scale battery', '80', '%'],
    ['Bedroom humidity', '46', '%'],
    ['Kitchen thermometer', '21.5', '°C'],
    ['Kitchen thermometer', 'unavailable', '°C'],
    ['CPU temperature', '37', '°C'],
    ['Barometer', '760', 'mmHg'],
    ['Bone mass', '3.1', 'kg'],
    ['Weight goal', '68', 'kg'],
    ['TV sleep timer', '30', 'min'],
    ['Water meter', '130', 'L'],
  ])('of "%s" at %s %s is null', (name, state, unit) => {
    expect(createSensor(createEntity(name, state, unit)).suggestedMetricKey).toBeNull();
  });
});

describe('rankSensors', () => {
  it('lists health sensors first, and each section by name', () => {
    const sensors = rankSensors([
      createEntity('Washer', '412', 'W'),
      createEntity('Scale', '71.4', 'kg'),
      createEntity('Attic', '12', '°C'),
      createEntity('Pulse', 'unavailable', 'bpm'),
    ]);

    expect(sensors.map(({ name }) => name)).toEqual(['Pulse', 'Scale', 'Attic', 'Washer']);
  });

  it('omits an entity that the app pushed', () => {
    expect(rankSensors([{ ...createEntity('Weight', '71.4', 'kg'), isPushed: true }])).toEqual([]);
  });

  it.each(['on', 'unavailable', '', '2027-01-08'])(
    'omits a unitless entity in state "%s"',
    (state) => {
      expect(rankSensors([createEntity('Door', state, null)])).toEqual([]);
    },
  );
});

describe('searchSensors', () => {
  const sensors = rankSensors([
    { ...createEntity('Báscula baño', '71.4', 'kg'), entityId: 'sensor.scale_weight' },
    createEntity('Washer', '412', 'W'),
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
