import { getMetric, type MetricKey, METRICS } from '@/metrics/catalog';

import { TODAY } from '../sampleFixtures';
import {
  createAggregate,
  healthConnect,
  mockRecordPages,
  setUpHealthConnect,
} from './setUpHealthConnect';

const time = '2027-01-08T12:00:00Z';

describe('MAPPING_TABLE', () => {
  it.each<[MetricKey, string, object]>([
    ['steps', 'Steps', { count: 25 }],
    ['distance', 'Distance', { distance: { inKilometers: 25 } }],
    ['active_energy', 'ActiveCaloriesBurned', { energy: { inKilocalories: 25 } }],
    ['resting_energy', 'BasalMetabolicRate', { basalMetabolicRate: { inKilocaloriesPerDay: 25 } }],
    ['floors_climbed', 'FloorsClimbed', { floors: 25 }],
    ['wheelchair_pushes', 'WheelchairPushes', { count: 25 }],
    ['resting_heart_rate', 'RestingHeartRate', { beatsPerMinute: 25 }],
    ['heart_rate_variability', 'HeartRateVariabilityRmssd', { heartRateVariabilityMillis: 25 }],
    ['blood_pressure_systolic', 'BloodPressure', { systolic: { inMillimetersOfMercury: 25 } }],
    ['blood_pressure_diastolic', 'BloodPressure', { diastolic: { inMillimetersOfMercury: 25 } }],
    ['vo2_max', 'Vo2Max', { vo2MillilitersPerMinuteKilogram: 25 }],
    ['blood_oxygen', 'OxygenSaturation', { percentage: 25 }],
    ['blood_glucose', 'BloodGlucose', { level: { inMilligramsPerDeciliter: 25 } }],
    ['respiratory_rate', 'RespiratoryRate', { rate: 25 }],
    ['body_temperature', 'BodyTemperature', { temperature: { inCelsius: 25 } }],
    ['basal_body_temperature', 'BasalBodyTemperature', { temperature: { inCelsius: 25 } }],
    ['weight', 'Weight', { weight: { inKilograms: 25 } }],
    ['height', 'Height', { height: { inMeters: 0.25 } }],
    ['body_fat', 'BodyFat', { percentage: 25 }],
    ['lean_body_mass', 'LeanBodyMass', { mass: { inKilograms: 25 } }],
    ['water', 'Hydration', { volume: { inMilliliters: 25 } }],
    ['caffeine', 'Nutrition', { caffeine: { inMilligrams: 25 } }],
    ['dietary_energy', 'Nutrition', { energy: { inKilocalories: 25 } }],
    ['protein', 'Nutrition', { protein: { inGrams: 25 } }],
    ['carbohydrates', 'Nutrition', { totalCarbohydrate: { inGrams: 25 } }],
    ['dietary_fat', 'Nutrition', { totalFat: { inGrams: 25 } }],
    ['heart_rate', 'HeartRate', { samples: [{ time, beatsPerMinute: 25 }] }],
    ['exercise_time', 'ExerciseSession', {}],
    ['mindful_minutes', 'MindfulnessSession', {}],
  ])('reads %s from a %s record', async (key, recordType, fields) => {
    const { store } = setUpHealthConnect();
    mockRecordPages([{ time, startTime: '2027-01-08T11:35:00Z', endTime: time, ...fields }]);

    expect(await store.querySamples(getMetric(key), 0)).toMatchObject([{ value: 25 }]);
    expect(healthConnect.readRecords.mock.lastCall?.[0]).toBe(recordType);
  });

  it.each<[MetricKey, object]>([
    ['steps', { COUNT_TOTAL: 25 }],
    ['distance', { DISTANCE: { inKilometers: 25 } }],
    ['active_energy', { ACTIVE_CALORIES_TOTAL: { inKilocalories: 25 } }],
    ['floors_climbed', { FLOORS_CLIMBED_TOTAL: 25 }],
    ['exercise_time', { EXERCISE_DURATION_TOTAL: { inSeconds: 1500 } }],
    ['wheelchair_pushes', { COUNT_TOTAL: 25 }],
    ['water', { VOLUME_TOTAL: { inMilliliters: 25 } }],
    ['caffeine', { CAFFEINE_TOTAL: { inMilligrams: 25 } }],
    ['dietary_energy', { ENERGY_TOTAL: { inKilocalories: 25 } }],
    ['protein', { PROTEIN_TOTAL: { inGrams: 25 } }],
    ['carbohydrates', { TOTAL_CARBOHYDRATE_TOTAL: { inGrams: 25 } }],
    ['dietary_fat', { TOTAL_FAT_TOTAL: { inGrams: 25 } }],
  ])('reads the %s total from %j', async (key, fields) => {
    const { store } = setUpHealthConnect();
    healthConnect.aggregateRecord.mockResolvedValue(createAggregate(fields));

    const buckets = await store.queryStatistics(getMetric(key), { ...TODAY, bucketSize: 'whole' });

    expect(buckets).toEqual([{ ...TODAY, value: 25, min: 25, max: 25 }]);
  });

  it.each<[MetricKey, object]>([
    ['heart_rate', { BPM_AVG: 75, BPM_MIN: 50, BPM_MAX: 100 }],
    ['resting_heart_rate', { BPM_AVG: 75, BPM_MIN: 50, BPM_MAX: 100 }],
    [
      'weight',
      {
        WEIGHT_AVG: { inKilograms: 75 },
        WEIGHT_MIN: { inKilograms: 50 },
        WEIGHT_MAX: { inKilograms: 100 },
      },
    ],
    [
      'height',
      {
        HEIGHT_AVG: { inMeters: 0.75 },
        HEIGHT_MIN: { inMeters: 0.5 },
        HEIGHT_MAX: { inMeters: 1 },
      },
    ],
  ])('reads the mean, minimum and maximum of %s from its aggregate', async (key, fields) => {
    const { store } = setUpHealthConnect();
    healthConnect.aggregateRecord.mockResolvedValue(createAggregate(fields));

    const buckets = await store.queryStatistics(getMetric(key), { ...TODAY, bucketSize: 'whole' });

    expect(buckets).toEqual([{ ...TODAY, value: 75, min: 50, max: 100 }]);
  });

  it.each([
    ['read', ['stand_time', 'body_mass_index', 'time_in_daylight']],
    [
      'write',
      [
        'resting_energy',
        'exercise_time',
        'stand_time',
        'wheelchair_pushes',
        'blood_pressure_diastolic',
        'body_mass_index',
        'time_in_bed',
        'sleep_deep',
        'sleep_rem',
        'sleep_light',
        'sleep_awake',
        'mindful_minutes',
        'time_in_daylight',
      ],
    ],
  ] as const)('supports %s access to all metrics but those listed', (accessType, expectedKeys) => {
    const { store } = setUpHealthConnect();

    const metrics = METRICS.filter((metric) => !store.supportsMetric(metric, accessType));

    expect(metrics.map(({ key }) => key)).toEqual(expectedKeys);
  });
});
