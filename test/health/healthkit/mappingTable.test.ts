import type { HealthStore } from '@/health/HealthStore';
import { getMetric, METRICS } from '@/metrics/catalog';

import { createMeasurement, NOON, SAMPLE_METADATA } from '../sampleFixtures';
import { createNativeSample, healthKit, setUpHealthKit } from './setUpHealthKit';

/** The metric, its quantity type and unit, and the HealthKit value of 25 catalog units. */
const WRITABLE_QUANTITIES = [
  ['steps', 'StepCount', 'count', 25],
  ['distance', 'DistanceWalkingRunning', 'km', 25],
  ['active_energy', 'ActiveEnergyBurned', 'kcal', 25],
  ['resting_energy', 'BasalEnergyBurned', 'kcal', 25],
  ['floors_climbed', 'FlightsClimbed', 'count', 25],
  ['wheelchair_pushes', 'PushCount', 'count', 25],
  ['heart_rate', 'HeartRate', 'count/min', 25],
  ['resting_heart_rate', 'RestingHeartRate', 'count/min', 25],
  ['heart_rate_variability', 'HeartRateVariabilitySDNN', 'ms', 25],
  ['vo2_max', 'VO2Max', 'ml/(kg*min)', 25],
  ['blood_oxygen', 'OxygenSaturation', '%', 0.25],
  ['blood_glucose', 'BloodGlucose', 'mg/dL', 25],
  ['respiratory_rate', 'RespiratoryRate', 'count/min', 25],
  ['body_temperature', 'BodyTemperature', 'degC', 25],
  ['basal_body_temperature', 'BasalBodyTemperature', 'degC', 25],
  ['weight', 'BodyMass', 'kg', 25],
  ['height', 'Height', 'cm', 25],
  ['body_mass_index', 'BodyMassIndex', 'count', 25],
  ['body_fat', 'BodyFatPercentage', '%', 0.25],
  ['lean_body_mass', 'LeanBodyMass', 'kg', 25],
  ['water', 'DietaryWater', 'mL', 25],
  ['caffeine', 'DietaryCaffeine', 'mg', 25],
  ['dietary_energy', 'DietaryEnergyConsumed', 'kcal', 25],
  ['protein', 'DietaryProtein', 'g', 25],
  ['carbohydrates', 'DietaryCarbohydrates', 'g', 25],
  ['dietary_fat', 'DietaryFatTotal', 'g', 25],
] as const;

let store: HealthStore;

beforeEach(() => {
  store = setUpHealthKit();
});

describe('quantity types', () => {
  it.each([
    ...WRITABLE_QUANTITIES,
    ['exercise_time', 'AppleExerciseTime', 'min', 25],
    ['stand_time', 'AppleStandTime', 'min', 25],
    ['time_in_daylight', 'TimeInDaylight', 'min', 25],
    ['blood_pressure_systolic', 'BloodPressureSystolic', 'mmHg', 25],
    ['blood_pressure_diastolic', 'BloodPressureDiastolic', 'mmHg', 25],
  ] as const)('reads %s from %s in %s', async (key, type, unit, nativeValue) => {
    healthKit.queryQuantitySamples.mockResolvedValue([createNativeSample({ value: nativeValue })]);

    expect(await store.querySamples(getMetric(key), 0)).toMatchObject([{ value: 25 }]);
    expect(healthKit.queryQuantitySamples).toHaveBeenCalledWith(
      `HKQuantityTypeIdentifier${type}`,
      expect.objectContaining({ unit, limit: 0 }),
    );
  });

  it.each(WRITABLE_QUANTITIES)('writes %s to %s in %s', async (key, type, unit, nativeValue) => {
    await store.writeSamples(getMetric(key), [
      { measurement: createMeasurement(25), metadata: SAMPLE_METADATA },
    ]);

    expect(healthKit.saveQuantitySample.mock.lastCall?.slice(0, 3)).toEqual([
      `HKQuantityTypeIdentifier${type}`,
      unit,
      nativeValue,
    ]);
  });
});

describe('category types', () => {
  it.each([
    [0, 'inBed'],
    [1, 'asleep'],
    [2, 'awake'],
    [3, 'light'],
    [4, 'deep'],
    [5, 'rem'],
    [99, 'inBed'],
  ])('reads sleep value %d as %s for any sleep metric', async (value, sleepStage) => {
    healthKit.queryCategorySamples.mockResolvedValue([createNativeSample({ value })]);

    const samples = await store.querySamples(getMetric('sleep_deep'), 0);

    expect(samples).toMatchObject([{ sleepStage, value: 60 }]);
  });

  it('reads a mindful session as minutes without a sleep stage', async () => {
    healthKit.queryCategorySamples.mockResolvedValue([createNativeSample({})]);

    expect(await store.querySamples(getMetric('mindful_minutes'), 0)).toEqual([
      {
        ...createMeasurement(60),
        sourceId: 'com.apple.health',
        sourceName: 'Apple Watch',
        isOwn: false,
      },
    ]);
  });

  it.each([
    ['sleep_duration', 'HKCategoryTypeIdentifierSleepAnalysis', 1],
    ['time_in_bed', 'HKCategoryTypeIdentifierSleepAnalysis', 0],
    ['mindful_minutes', 'HKCategoryTypeIdentifierMindfulSession', 0],
  ] as const)('writes %s to %s with value %d', async (key, identifier, value) => {
    await store.writeSamples(getMetric(key), [
      { measurement: createMeasurement(25), metadata: SAMPLE_METADATA },
    ]);

    expect(healthKit.saveCategorySample).toHaveBeenCalledWith(
      identifier,
      value,
      new Date('2027-01-08T11:35Z'),
      new Date(NOON),
      expect.objectContaining({ source_entity: 'sensor.scale_weight' }),
    );
  });
});

describe('supportsMetric', () => {
  it('refuses to write read-only types, sleep stages and a lone diastolic value', () => {
    const metrics = METRICS.filter((metric) => !store.supportsMetric(metric, 'write'));

    expect(metrics.map(({ key }) => key)).toEqual([
      'exercise_time',
      'stand_time',
      'blood_pressure_diastolic',
      'sleep_deep',
      'sleep_rem',
      'sleep_light',
      'sleep_awake',
      'time_in_daylight',
    ]);
  });

  it('refuses to read a type that the iOS version lacks', () => {
    healthKit.isObjectTypeAvailable.mockReturnValue(false);

    expect(store.supportsMetric(getMetric('time_in_daylight'), 'read')).toBe(false);
  });
});
