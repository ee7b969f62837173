import { formatHubValue, formatReadingValue } from '@/screens/bindings/bindingText';

import { localizer } from './formFixtures';

const SYSTOLIC_STATE = { value: 4.7244094, unit: 'inHg' };

it.each([
  [{ value: 3.1496063, unit: 'inHg' }, '4.724/3.15 inHg'],
  [null, '4.724/— inHg'],
])(
  "formats the hub's pressure with the diastolic state %j as %s",
  (diastolicState, expectedText) => {
    const hubValue = { primaryState: SYSTOLIC_STATE, diastolicState };

    expect(formatHubValue('blood_pressure_systolic', hubValue, localizer).text).toBe(expectedText);
  },
);

it.each([
  [{ value: 119.999999, diastolicValue: 80 }, '120/80 mmHg'],
  [{ value: null }, '—'],
])('formats the converted pressure %j as %s', (reading, expectedText) => {
  expect(formatReadingValue('blood_pressure_systolic', reading, localizer).text).toBe(expectedText);
});
