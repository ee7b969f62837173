import { detectConversion, getSourceUnit, parseNumericState } from '@/bindings/sourceUnits';
import { getMetric } from '@/metrics/catalog';

import { createEntityState } from './bindingFixtures';

const ENTITY = createEntityState({});

it.each([
  ['lbs', null, 'weight', 0.453592],
  ['inHg', 'pressure', 'blood_pressure_systolic', 25.4],
  ['mmol/l', null, 'blood_glucose', 18.016],
  ['calories', null, 'active_energy', 1],
  ['cal', null, 'active_energy', 1],
  ['cal', 'energy', 'active_energy', 0.001],
  ['mL/(kg·min)', null, 'vo2_max', 1],
  ['brpm', null, 'respiratory_rate', 1],
  ['BMI', null, 'body_mass_index', 1],
  ['\u00B5g', 'weight', 'caffeine', 0.001],
  [null, null, 'steps', 1],
] as const)(
  'converts %s of device class %s to %s with factor %d',
  (unit, deviceClass, metricKey, expectedFactor) => {
    const sourceUnit = getSourceUnit({ ...ENTITY, unit, deviceClass });

    expect(detectConversion(sourceUnit, getMetric(metricKey))?.factor).toBeCloseTo(
      expectedFactor,
      5,
    );
  },
);

it.each(['', '°C', 'constructor'])('finds no conversion from "%s" to weight', (sourceUnit) => {
  expect(detectConversion(sourceUnit, getMetric('weight'))).toBeNull();
});

it.each([
  ['71.4', 71.4],
  ['-3', -3],
  ['1e-05', 0.00001],
  ['0', 0],
])('reads the state "%s" as %d', (state, expectedValue) => {
  expect(parseNumericState({ ...ENTITY, state })?.value).toBe(expectedValue);
});

it.each(['unavailable', 'unknown', '', ' ', 'nan', 'Infinity', '0x1F', '2027-01-08'])(
  'does not read the state "%s" as a number',
  (state) => {
    expect(parseNumericState({ ...ENTITY, state })).toBeNull();
  },
);
