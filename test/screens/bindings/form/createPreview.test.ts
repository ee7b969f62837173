import { createPreview } from '@/screens/bindings/form/createPreview';

import { chooseEntity, createEntity, localizer } from '../bindingFixtures';

it.each([
  [{}, 'This reading will be saved.'],
  [
    { isCustomConversion: true, factor: '10' },
    'Will be skipped: outside 0.2–700 kg. Check the conversion.',
  ],
  [
    { hasAcceptedRange: true, rangeMin: '54', rangeMax: '63' },
    'Will be skipped: outside your range of 54–63 kg.',
  ],
  [
    { sourceUnit: '', assumedUnit: 'kg' },
    'Will be skipped: the sensor’s unit does not fit. Choose the sensor again.',
  ],
  [{ metricKey: null }, 'Finish the binding to see what will be saved.'],
])('with %j says "%s"', (overrides, expectedText) => {
  const { values, sensors } = chooseEntity(createEntity('Scale', '157.4', 'lb'));

  expect(createPreview({ ...values, ...overrides }, sensors, localizer).status.text).toBe(
    expectedText,
  );
});

it('says that a total of zero is not saved', () => {
  const { values, sensors } = chooseEntity(createEntity('Bottle', '0', 'mL'));

  expect(createPreview(values, sensors, localizer).status.text).toBe(
    'Zero is not saved. The next higher reading will be.',
  );
});

it('waits for a reading while the diastolic sensor is unavailable', () => {
  const { values, sensors } = chooseEntity(
    createEntity('Cuff systolic', '120', 'mmHg'),
    createEntity('Cuff diastolic', 'unavailable', 'mmHg'),
  );

  expect(createPreview(values, sensors, localizer).status.text).toBe(
    'The sensor has no value right now. Its next reading will be saved.',
  );
});
