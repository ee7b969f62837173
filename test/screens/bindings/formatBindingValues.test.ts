import { formatConvertedValue, formatHubValue } from '@/screens/bindings/formatBindingValues';

import { SCALE_BINDING } from '../../support/TestApp';
import { localizer } from './bindingFixtures';

const CUFF_BINDING = {
  ...SCALE_BINDING,
  metricKey: 'blood_pressure_systolic',
  sourceUnit: 'inHg',
  factor: 25.4,
} as const;
const CUFF_CANDIDATE = {
  primary: { value: 4.7244094, unit: 'inHg', changedAt: 0 },
  diastolic: { value: 3.1496063, unit: 'inHg', changedAt: 0 },
};

it("shows the hub's values rounded, in the sensor's unit", () => {
  expect(formatHubValue(CUFF_CANDIDATE, localizer).text).toBe('4.724/3.15 inHg');
});

it('shows both converted pressures of a skipped reading', () => {
  const binding = { ...CUFF_BINDING, acceptedRange: { min: 130, max: 160 } };

  expect(formatConvertedValue(binding, CUFF_CANDIDATE, localizer).text).toBe('120/80 mmHg');
});

it('shows a dash for a unit that cannot be converted', () => {
  expect(formatConvertedValue(SCALE_BINDING, CUFF_CANDIDATE, localizer).text).toBe('—');
});
