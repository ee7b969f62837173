import type { HealthStore } from '@/health/HealthStore';
import { getMetric } from '@/metrics/catalog';

import { createMeasurement, SAMPLE_METADATA } from '../sampleFixtures';
import { createNativeError, healthKit, setUpHealthKit } from './setUpHealthKit';

let store: HealthStore;

beforeEach(() => {
  store = setUpHealthKit();
});

function writeWeight(value: number) {
  return store.writeSamples(getMetric('weight'), [
    { measurement: createMeasurement(value), metadata: SAMPLE_METADATA },
  ]);
}

function createExpectedMetadata(syncIdentifier: string) {
  return {
    source_entity: 'sensor.scale_weight',
    source_name: 'Bathroom scale',
    HKMetadataKeySyncIdentifier: syncIdentifier,
    HKMetadataKeySyncVersion: 2,
  };
}

describe('writeSamples', () => {
  it('tags the sample with its source and the full names of the sync keys', async () => {
    await writeWeight(71.4);

    expect(healthKit.saveQuantitySample.mock.lastCall?.[5]).toEqual(
      createExpectedMetadata('sensor.scale_weight:weight:1'),
    );
  });

  it('saves blood pressure as one correlation with three distinct sync identifiers', async () => {
    await store.writeSamples(getMetric('blood_pressure_systolic'), [
      {
        measurement: { ...createMeasurement(120), diastolicValue: 80 },
        metadata: { ...SAMPLE_METADATA, syncIdentifier: 'cuff' },
      },
    ]);

    expect(healthKit.saveCorrelationSample.mock.lastCall).toMatchObject([
      'HKCorrelationTypeIdentifierBloodPressure',
      [
        {
          quantityType: 'HKQuantityTypeIdentifierBloodPressureSystolic',
          quantity: 120,
          unit: 'mmHg',
          metadata: createExpectedMetadata('cuff:systolic'),
        },
        {
          quantityType: 'HKQuantityTypeIdentifierBloodPressureDiastolic',
          quantity: 80,
          unit: 'mmHg',
          metadata: createExpectedMetadata('cuff:diastolic'),
        },
      ],
      new Date('2027-01-08T12:00Z'),
      new Date('2027-01-08T12:00Z'),
      createExpectedMetadata('cuff'),
    ]);
  });

  it('never passes an invalid sample to HealthKit', async () => {
    await expect(writeWeight(NaN)).rejects.toMatchObject({ code: 'invalidSample' });

    expect(healthKit.saveQuantitySample).not.toHaveBeenCalled();
  });

  it('rejects a read-only metric as unavailable', async () => {
    const result = store.writeSamples(getMetric('stand_time'), [
      { measurement: createMeasurement(5), metadata: SAMPLE_METADATA },
    ]);

    await expect(result).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('rejects when HealthKit returns no saved sample', async () => {
    healthKit.saveQuantitySample.mockResolvedValue(undefined);

    await expect(writeWeight(71.4)).rejects.toThrow('HealthKit did not save the weight sample');
  });

  it.each([
    [3, 'invalidSample'],
    [4, 'accessDenied'],
  ])('rejects HealthKit error %d as %s', async (nativeCode, code) => {
    healthKit.saveQuantitySample.mockRejectedValue(createNativeError(nativeCode));

    await expect(writeWeight(71.4)).rejects.toMatchObject({ code });
  });
});

describe('deleteSamples', () => {
  it('deletes a blood pressure correlation and both of its members', async () => {
    await store.deleteSamples(getMetric('blood_pressure_systolic'), ['cuff']);

    expect(healthKit.deleteObjects.mock.calls).toMatchObject([
      ['HKCorrelationTypeIdentifierBloodPressure', { metadata: { value: 'cuff' } }],
      ['HKQuantityTypeIdentifierBloodPressureSystolic', { metadata: { value: 'cuff:systolic' } }],
      ['HKQuantityTypeIdentifierBloodPressureDiastolic', { metadata: { value: 'cuff:diastolic' } }],
    ]);
  });

  it('deletes by the sync identifier', async () => {
    await store.deleteSamples(getMetric('steps'), ['treadmill:1']);

    expect(healthKit.deleteObjects).toHaveBeenCalledWith('HKQuantityTypeIdentifierStepCount', {
      metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: 'treadmill:1' },
    });
  });
});
