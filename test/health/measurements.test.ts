import { validateMeasurement } from '@/health/measurements';
import { getMetric } from '@/metrics/catalog';

import { createMeasurement, NOON, SAMPLE_METADATA } from './sampleFixtures';

describe('validateMeasurement', () => {
  it.each([
    ['water', 750, '2027-01-08T11:00Z'],
    ['weight', 71.4, '2027-01-08T12:00Z'],
    ['mindful_minutes', 10, '2027-01-08T11:50Z'],
    ['sleep_duration', 450, '2027-01-08T04:30Z'],
  ] as const)('starts a %s sample of %d at %s', (key, value, expectedStart) => {
    const result = validateMeasurement(getMetric(key), createMeasurement(value), SAMPLE_METADATA);

    expect(result).toMatchObject({ value, startTime: Date.parse(expectedStart), endTime: NOON });
  });

  it.each([
    ['weight', { value: NaN }, 'weight must be 0.2 to 700, got NaN'],
    ['blood_oxygen', { value: 101 }, 'blood_oxygen must be 0 to 100, got 101'],
    ['blood_pressure_systolic', {}, 'blood_pressure_diastolic must be 5 to 400, got NaN'],
    ['water', { startTime: NOON + 1 }, 'The duration must be 0 to 172800000 ms, got -1'],
    ['water', { startTime: NOON - 172_800_001 }, 'got 172800001'],
    ['weight', { endTime: NaN }, 'The duration must be 0 to 172800000 ms, got NaN'],
    ['sleep_duration', { value: 0 }, 'The duration must be 1 to 172800000 ms, got 0'],
  ] as const)('rejects a %s measurement with %p', (key, overrides, expectedMessage) => {
    const measurement = { ...createMeasurement(90), ...overrides };

    expect(() => validateMeasurement(getMetric(key), measurement, SAMPLE_METADATA)).toThrow(
      expectedMessage,
    );
  });

  it.each([
    [{ syncIdentifier: '' }, 'syncIdentifier must not be empty'],
    [{ syncVersion: 0 }, 'syncVersion must be a positive integer, got 0'],
    [{ syncVersion: 1.5 }, 'syncVersion must be a positive integer, got 1.5'],
  ])('rejects metadata with %p', (overrides, expectedMessage) => {
    const metadata = { ...SAMPLE_METADATA, ...overrides };

    expect(() => validateMeasurement(getMetric('weight'), createMeasurement(70), metadata)).toThrow(
      expectedMessage,
    );
  });
});
