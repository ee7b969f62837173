import type { HealthStore } from '@/health/HealthStore';
import { getMetric, type MetricKey } from '@/metrics/catalog';

import { createMeasurement, NOON, SAMPLE_METADATA } from '../sampleFixtures';
import { createNativeError, healthConnect, setUpHealthConnect } from './setUpHealthConnect';

const time = '2027-01-08T12:00:00.000Z';

let store: HealthStore;

beforeEach(() => {
  ({ store } = setUpHealthConnect());
});

/** Writes a measurement and returns the records that the library received. */
async function writeMeasurement(key: MetricKey, value: number, diastolicValue?: number) {
  const measurement = { ...createMeasurement(value), diastolicValue };
  await store.writeSamples(getMetric(key), [{ measurement, metadata: SAMPLE_METADATA }]);
  return healthConnect.insertRecords.mock.lastCall?.[0];
}

describe('writeSamples', () => {
  const weight = getMetric('weight');

  function createWrites(values: number[]) {
    return values.map((value) => ({
      measurement: createMeasurement(value),
      metadata: SAMPLE_METADATA,
    }));
  }

  it('inserts a batch with one request', async () => {
    await store.writeSamples(weight, createWrites([71, 72]));

    expect(healthConnect.insertRecords.mock.calls).toMatchObject([
      [[{ weight: { value: 71 } }, { weight: { value: 72 } }]],
    ]);
  });

  it('inserts nothing when one sample of a batch is invalid', async () => {
    await expect(store.writeSamples(weight, createWrites([71, NaN]))).rejects.toMatchObject({
      code: 'invalidSample',
    });

    expect(healthConnect.insertRecords).not.toHaveBeenCalled();
  });

  it('extends a total without a length by one millisecond', async () => {
    const measurement = { startTime: NOON, endTime: NOON, value: 250 };

    await store.writeSamples(getMetric('water'), [{ measurement, metadata: SAMPLE_METADATA }]);

    expect(healthConnect.insertRecords.mock.lastCall).toMatchObject([
      [{ startTime: time, endTime: '2027-01-08T12:00:00.001Z' }],
    ]);
  });

  it.each<[MetricKey, string, object]>([
    ['steps', 'Steps', { count: 38 }],
    ['distance', 'Distance', { distance: { value: 37.5, unit: 'kilometers' } }],
    ['active_energy', 'ActiveCaloriesBurned', { energy: { value: 37.5, unit: 'kilocalories' } }],
    ['floors_climbed', 'FloorsClimbed', { floors: 37.5 }],
    ['water', 'Hydration', { volume: { value: 37.5, unit: 'milliliters' } }],
    ['caffeine', 'Nutrition', { caffeine: { value: 37.5, unit: 'milligrams' } }],
    ['dietary_energy', 'Nutrition', { energy: { value: 37.5, unit: 'kilocalories' } }],
    ['protein', 'Nutrition', { protein: { value: 37.5, unit: 'grams' } }],
    ['carbohydrates', 'Nutrition', { totalCarbohydrate: { value: 37.5, unit: 'grams' } }],
    ['dietary_fat', 'Nutrition', { totalFat: { value: 37.5, unit: 'grams' } }],
    ['heart_rate', 'HeartRate', { startTime: time, samples: [{ time, beatsPerMinute: 38 }] }],
    ['sleep_duration', 'SleepSession', { startTime: '2027-01-08T11:22:30.000Z' }],
  ])('writes %s of 37.5 as a %s interval', async (key, recordType, fields) => {
    expect(await writeMeasurement(key, 37.5)).toMatchObject([
      { recordType, startTime: '2027-01-08T11:00:00.000Z', endTime: time, ...fields },
    ]);
  });

  it.each<[MetricKey, string, object]>([
    ['resting_heart_rate', 'RestingHeartRate', { beatsPerMinute: 38 }],
    ['heart_rate_variability', 'HeartRateVariabilityRmssd', { heartRateVariabilityMillis: 37.5 }],
    ['vo2_max', 'Vo2Max', { vo2MillilitersPerMinuteKilogram: 37.5 }],
    ['blood_oxygen', 'OxygenSaturation', { percentage: 37.5 }],
    ['blood_glucose', 'BloodGlucose', { level: { value: 37.5, unit: 'milligramsPerDeciliter' } }],
    ['respiratory_rate', 'RespiratoryRate', { rate: 37.5 }],
    ['body_temperature', 'BodyTemperature', { temperature: { value: 37.5, unit: 'celsius' } }],
    [
      'basal_body_temperature',
      'BasalBodyTemperature',
      { temperature: { value: 37.5, unit: 'celsius' } },
    ],
    ['weight', 'Weight', { weight: { value: 37.5, unit: 'kilograms' } }],
    ['height', 'Height', { height: { value: 0.375, unit: 'meters' } }],
    ['body_fat', 'BodyFat', { percentage: 37.5 }],
    ['lean_body_mass', 'LeanBodyMass', { mass: { value: 37.5, unit: 'kilograms' } }],
  ])('writes %s of 37.5 as a %s instant', async (key, recordType, fields) => {
    expect(await writeMeasurement(key, 37.5)).toMatchObject([{ recordType, time, ...fields }]);
  });

  it('writes both blood pressure values in one record', async () => {
    expect(await writeMeasurement('blood_pressure_systolic', 120, 80)).toMatchObject([
      {
        recordType: 'BloodPressure',
        systolic: { value: 120, unit: 'millimetersOfMercury' },
        diastolic: { value: 80, unit: 'millimetersOfMercury' },
      },
    ]);
  });

  it('carries the sync identifier, its version and the source name in the metadata', async () => {
    const records = await writeMeasurement('weight', 71.4);

    expect(records?.[0]?.metadata).toEqual({
      clientRecordId: 'sensor.scale_weight:weight:1',
      clientRecordVersion: 2,
      recordingMethod: 2,
      device: { manufacturer: 'Home Assistant', model: 'Bathroom scale' },
    });
  });

  it.each([
    ['weight', NaN, 'invalidSample'],
    ['time_in_bed', 480, 'unavailable'],
    ['body_mass_index', 22, 'unavailable'],
  ] as const)('rejects %s of %d as %s without an insert', async (key, value, code) => {
    await expect(writeMeasurement(key, value)).rejects.toMatchObject({ code });

    expect(healthConnect.insertRecords).not.toHaveBeenCalled();
  });

  it('rejects a plausible value outside the range of Health Connect as invalidSample', async () => {
    healthConnect.insertRecords.mockRejectedValue(createNativeError('ARGUMENT_VALIDATION_ERROR'));

    await expect(writeMeasurement('heart_rate', 320)).rejects.toMatchObject({
      code: 'invalidSample',
    });
  });
});

describe('deleteSamples', () => {
  it('deletes the remaining records when one does not exist', async () => {
    healthConnect.deleteRecordsByUuids.mockRejectedValueOnce(
      createNativeError('UNDERLYING_ERROR', 'Request contains invalid UID.'),
    );

    await store.deleteSamples(getMetric('steps'), ['missing', 'stored']);

    expect(healthConnect.deleteRecordsByUuids).toHaveBeenLastCalledWith('Steps', [], ['stored']);
  });
});
