import { listBindableSensors } from '@/bindings/bindableSensors';
import { METRIC_KEYS } from '@/metrics/catalog';

import { createNamedEntity } from './bindingFixtures';

function suggestMetric(
  name: string,
  state: string,
  unit: string | null,
  writableKeys = METRIC_KEYS,
) {
  return listBindableSensors([createNamedEntity(name, state, unit)], writableKeys).numericSensors[0]
    ?.suggestedMetricKey;
}

describe('the suggested metric', () => {
  it.each([
    ['Waage', '71.4', 'kg', 'weight'],
    ['Gym scale', '158.2', 'lbs', 'weight'],
    ['Scale weight', 'unavailable', 'kg', 'weight'],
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
    ['Mi Body Composition Scale Gewicht', '3.2', 'kg', 'weight'],
    ['Withings Masa ciała', '71.4', 'kg', 'weight'],
    ['体重', '71.4', 'kg', 'weight'],
    ['Ciśnienie rozkurczowe', '80', 'mmHg', 'blood_pressure_systolic'],
    ['Active calories burnt today', '420', 'calories', 'active_energy'],
    ['Steps today', '7000', 'steps', 'steps'],
    ['Sleep minutes asleep', '420', 'min', 'sleep_duration'],
    ['Sleep time in bed', '460', 'min', 'time_in_bed'],
    ['Dexcom', '5.5', 'mmol/L', 'blood_glucose'],
    ['Bottle today', '0.75', 'L', 'water'],
  ])('of "%s" at %s %s is %s', (name, state, unit, expectedKey) => {
    expect(suggestMetric(name, state, unit)).toBe(expectedKey);
  });

  it.each([
    ['Body fat scale battery', '80', '%'],
    ['Bedroom humidity', '46', '%'],
    ['Kitchen thermometer', '21.5', '°C'],
    ['Kitchen thermometer', 'unavailable', '°C'],
    ['CPU temperature', '37', '°C'],
    ['Barometer', '760', 'mmHg'],
    ['Bone mass', '3.1', 'kg'],
    ['Knochenmasse', '3.1', 'kg'],
    ['Waage Muskelmasse', '54', 'kg'],
    ['Balance masse hydrique', '42', 'kg'],
    ['Waga Masa mięśniowa', '54', 'kg'],
    ['Luumassa', '3.1', 'kg'],
    ['Beehive weight', '48', 'kg'],
    ['Weight non-stabilized', '71.4', 'kg'],
    ['Total calories', '2300', 'kcal'],
    ['Yesterday steps', '9000', 'steps'],
    ['Sleep latency', '12', 'min'],
    ['Sleep minutes awake', '35', 'min'],
    ['Mat deep sleep', '5400', 's'],
    ['Fat free mass in left arm', '3.4', 'kg'],
    ['Maximum heart rate', '172', 'bpm'],
    ['Skin temperature', '34', '°C'],
    ['Weight goal', '68', 'kg'],
    ['TV sleep timer', '30', 'min'],
    ['Water meter', '130', 'L'],
  ])('of "%s" at %s %s is null', (name, state, unit) => {
    expect(suggestMetric(name, state, unit)).toBeNull();
  });
});

it('suggests no metric that the phone cannot write', () => {
  expect(suggestMetric('Scale BMI', '22.5', 'BMI', ['weight'])).toBeNull();
});
