// app.config.ts loads this file in Node, so it imports only types from the native library.
import { secondsInMinute } from 'date-fns/constants';
import type { AggregateResult } from 'react-native-health-connect';

import { HealthStoreError } from '@/health/HealthStoreError';
import type { MetricDef, MetricKey } from '@/metrics/catalog';

import type { AccessType } from '../HealthStore';
import {
  parseInstant,
  parseInterval,
  parseNutrient,
  parseSession,
  parseSleepSession,
} from './parseRecords';
import {
  type AggregateMapping,
  defineAggregateMapping,
  defineMapping,
  type RecordMapping,
  type Statistics,
} from './RecordMapping';

const CENTIMETERS_PER_METER = 100;

/** The "unknown" member of the enumerations for meal type, body position and the like. */
const UNKNOWN = 0;

const SLEEP_MAPPING = defineMapping({ recordType: 'SleepSession', parseRecord: parseSleepSession });

function createTotal(value: number): Statistics {
  return { value, min: value, max: value };
}

function parseHeartRateAggregate(aggregate: AggregateResult<'RestingHeartRate'>): Statistics {
  return { value: aggregate.BPM_AVG, min: aggregate.BPM_MIN, max: aggregate.BPM_MAX };
}

/**
 * `null` marks a metric that Health Connect lacks.
 * Google Play requires a purpose for each write permission, so a type that no hub sensor measures
 * has no `createRecord`. Integer fields are rounded because the library truncates.
 */
export const MAPPING_TABLE: Record<MetricKey, RecordMapping | AggregateMapping | null> = {
  steps: defineAggregateMapping({
    recordType: 'Steps',
    parseRecord: (record) => parseInterval(record, record.count),
    parseAggregate: (aggregate) => createTotal(aggregate.COUNT_TOTAL),
    createRecord: ({ value, interval }) => ({
      recordType: 'Steps',
      ...interval,
      count: Math.round(value),
    }),
  }),
  distance: defineAggregateMapping({
    recordType: 'Distance',
    parseRecord: (record) => parseInterval(record, record.distance.inKilometers),
    parseAggregate: (aggregate) => createTotal(aggregate.DISTANCE.inKilometers),
    createRecord: ({ value, interval }) => ({
      recordType: 'Distance',
      ...interval,
      distance: { value, unit: 'kilometers' },
    }),
  }),
  active_energy: defineAggregateMapping({
    recordType: 'ActiveCaloriesBurned',
    parseRecord: (record) => parseInterval(record, record.energy.inKilocalories),
    parseAggregate: (aggregate) => createTotal(aggregate.ACTIVE_CALORIES_TOTAL.inKilocalories),
    createRecord: ({ value, interval }) => ({
      recordType: 'ActiveCaloriesBurned',
      ...interval,
      energy: { value, unit: 'kilocalories' },
    }),
  }),
  // A record holds a rate in kcal per day, so only the aggregate is a total.
  resting_energy: defineAggregateMapping({
    recordType: 'BasalMetabolicRate',
    parseRecord: (record) => parseInstant(record, record.basalMetabolicRate.inKilocaloriesPerDay),
    parseAggregate: (aggregate) => createTotal(aggregate.BASAL_CALORIES_TOTAL.inKilocalories),
  }),
  floors_climbed: defineAggregateMapping({
    recordType: 'FloorsClimbed',
    parseRecord: (record) => parseInterval(record, record.floors),
    parseAggregate: (aggregate) => createTotal(aggregate.FLOORS_CLIMBED_TOTAL),
    createRecord: ({ value, interval }) => ({
      recordType: 'FloorsClimbed',
      ...interval,
      floors: value,
    }),
  }),
  exercise_time: defineAggregateMapping({
    recordType: 'ExerciseSession',
    parseRecord: parseSession,
    parseAggregate: (aggregate) =>
      createTotal(aggregate.EXERCISE_DURATION_TOTAL.inSeconds / secondsInMinute),
  }),
  stand_time: null,
  wheelchair_pushes: defineAggregateMapping({
    recordType: 'WheelchairPushes',
    parseRecord: (record) => parseInterval(record, record.count),
    parseAggregate: (aggregate) => createTotal(aggregate.COUNT_TOTAL),
  }),
  heart_rate: defineAggregateMapping<'HeartRate'>({
    recordType: 'HeartRate',
    parseRecord: ({ samples }) =>
      samples.flatMap((sample) => parseInstant(sample, sample.beatsPerMinute)),
    parseAggregate: parseHeartRateAggregate,
    createRecord: ({ value, time, interval }) => ({
      recordType: 'HeartRate',
      ...interval,
      samples: [{ time, beatsPerMinute: Math.round(value) }],
    }),
  }),
  resting_heart_rate: defineAggregateMapping({
    recordType: 'RestingHeartRate',
    parseRecord: (record) => parseInstant(record, record.beatsPerMinute),
    parseAggregate: parseHeartRateAggregate,
    createRecord: ({ value, time }) => ({
      recordType: 'RestingHeartRate',
      time,
      beatsPerMinute: Math.round(value),
    }),
  }),
  heart_rate_variability: defineMapping({
    recordType: 'HeartRateVariabilityRmssd',
    parseRecord: (record) => parseInstant(record, record.heartRateVariabilityMillis),
    createRecord: ({ value, time }) => ({
      recordType: 'HeartRateVariabilityRmssd',
      time,
      heartRateVariabilityMillis: value,
    }),
  }),
  // The blood pressure aggregate lacks the systolic maximum and fails on some devices.
  blood_pressure_systolic: defineMapping({
    recordType: 'BloodPressure',
    parseRecord: (record) => parseInstant(record, record.systolic.inMillimetersOfMercury),
    createRecord: ({ value, diastolicValue, time }) => ({
      recordType: 'BloodPressure',
      time,
      systolic: { value, unit: 'millimetersOfMercury' },
      diastolic: { value: diastolicValue, unit: 'millimetersOfMercury' },
      bodyPosition: UNKNOWN,
      measurementLocation: UNKNOWN,
    }),
  }),
  // Written together with the systolic value.
  blood_pressure_diastolic: defineMapping({
    recordType: 'BloodPressure',
    parseRecord: (record) => parseInstant(record, record.diastolic.inMillimetersOfMercury),
  }),
  vo2_max: defineMapping({
    recordType: 'Vo2Max',
    parseRecord: (record) => parseInstant(record, record.vo2MillilitersPerMinuteKilogram),
    createRecord: ({ value, time }) => ({
      recordType: 'Vo2Max',
      time,
      vo2MillilitersPerMinuteKilogram: value,
      measurementMethod: UNKNOWN,
    }),
  }),
  blood_oxygen: defineMapping({
    recordType: 'OxygenSaturation',
    parseRecord: (record) => parseInstant(record, record.percentage),
    createRecord: ({ value, time }) => ({
      recordType: 'OxygenSaturation',
      time,
      percentage: value,
    }),
  }),
  blood_glucose: defineMapping({
    recordType: 'BloodGlucose',
    parseRecord: (record) => parseInstant(record, record.level.inMilligramsPerDeciliter),
    createRecord: ({ value, time }) => ({
      recordType: 'BloodGlucose',
      time,
      level: { value, unit: 'milligramsPerDeciliter' },
      specimenSource: UNKNOWN,
      mealType: UNKNOWN,
      relationToMeal: UNKNOWN,
    }),
  }),
  respiratory_rate: defineMapping({
    recordType: 'RespiratoryRate',
    parseRecord: (record) => parseInstant(record, record.rate),
    createRecord: ({ value, time }) => ({ recordType: 'RespiratoryRate', time, rate: value }),
  }),
  body_temperature: defineMapping({
    recordType: 'BodyTemperature',
    parseRecord: (record) => parseInstant(record, record.temperature.inCelsius),
    createRecord: ({ value, time }) => ({
      recordType: 'BodyTemperature',
      time,
      temperature: { value, unit: 'celsius' },
    }),
  }),
  basal_body_temperature: defineMapping({
    recordType: 'BasalBodyTemperature',
    parseRecord: (record) => parseInstant(record, record.temperature.inCelsius),
    createRecord: ({ value, time }) => ({
      recordType: 'BasalBodyTemperature',
      time,
      temperature: { value, unit: 'celsius' },
    }),
  }),
  weight: defineAggregateMapping({
    recordType: 'Weight',
    parseRecord: (record) => parseInstant(record, record.weight.inKilograms),
    parseAggregate: (aggregate) => ({
      value: aggregate.WEIGHT_AVG.inKilograms,
      min: aggregate.WEIGHT_MIN.inKilograms,
      max: aggregate.WEIGHT_MAX.inKilograms,
    }),
    createRecord: ({ value, time }) => ({
      recordType: 'Weight',
      time,
      weight: { value, unit: 'kilograms' },
    }),
  }),
  height: defineAggregateMapping({
    recordType: 'Height',
    parseRecord: (record) => parseInstant(record, record.height.inMeters * CENTIMETERS_PER_METER),
    parseAggregate: (aggregate) => ({
      value: aggregate.HEIGHT_AVG.inMeters * CENTIMETERS_PER_METER,
      min: aggregate.HEIGHT_MIN.inMeters * CENTIMETERS_PER_METER,
      max: aggregate.HEIGHT_MAX.inMeters * CENTIMETERS_PER_METER,
    }),
    createRecord: ({ value, time }) => ({
      recordType: 'Height',
      time,
      height: { value: value / CENTIMETERS_PER_METER, unit: 'meters' },
    }),
  }),
  body_mass_index: null,
  body_fat: defineMapping({
    recordType: 'BodyFat',
    parseRecord: (record) => parseInstant(record, record.percentage),
    createRecord: ({ value, time }) => ({ recordType: 'BodyFat', time, percentage: value }),
  }),
  lean_body_mass: defineMapping({
    recordType: 'LeanBodyMass',
    parseRecord: (record) => parseInstant(record, record.mass.inKilograms),
    createRecord: ({ value, time }) => ({
      recordType: 'LeanBodyMass',
      time,
      mass: { value, unit: 'kilograms' },
    }),
  }),
  sleep_duration: {
    ...SLEEP_MAPPING,
    createRecord: ({ interval }) => ({ recordType: 'SleepSession', ...interval }),
  },
  // Not written, because other apps would read the session as sleep.
  time_in_bed: SLEEP_MAPPING,
  sleep_deep: SLEEP_MAPPING,
  sleep_rem: SLEEP_MAPPING,
  sleep_light: SLEEP_MAPPING,
  sleep_awake: SLEEP_MAPPING,
  water: defineAggregateMapping({
    recordType: 'Hydration',
    parseRecord: (record) => parseInterval(record, record.volume.inMilliliters),
    parseAggregate: (aggregate) => createTotal(aggregate.VOLUME_TOTAL.inMilliliters),
    createRecord: ({ value, interval }) => ({
      recordType: 'Hydration',
      ...interval,
      volume: { value, unit: 'milliliters' },
    }),
  }),
  caffeine: defineAggregateMapping({
    recordType: 'Nutrition',
    parseRecord: (record) => parseNutrient(record, record.caffeine?.inMilligrams),
    parseAggregate: (aggregate) => createTotal(aggregate.CAFFEINE_TOTAL.inMilligrams),
    createRecord: ({ value, interval }) => ({
      recordType: 'Nutrition',
      ...interval,
      caffeine: { value, unit: 'milligrams' },
      mealType: UNKNOWN,
    }),
  }),
  dietary_energy: defineAggregateMapping({
    recordType: 'Nutrition',
    parseRecord: (record) => parseNutrient(record, record.energy?.inKilocalories),
    parseAggregate: (aggregate) => createTotal(aggregate.ENERGY_TOTAL.inKilocalories),
    createRecord: ({ value, interval }) => ({
      recordType: 'Nutrition',
      ...interval,
      energy: { value, unit: 'kilocalories' },
      mealType: UNKNOWN,
    }),
  }),
  protein: defineAggregateMapping({
    recordType: 'Nutrition',
    parseRecord: (record) => parseNutrient(record, record.protein?.inGrams),
    parseAggregate: (aggregate) => createTotal(aggregate.PROTEIN_TOTAL.inGrams),
    createRecord: ({ value, interval }) => ({
      recordType: 'Nutrition',
      ...interval,
      protein: { value, unit: 'grams' },
      mealType: UNKNOWN,
    }),
  }),
  carbohydrates: defineAggregateMapping({
    recordType: 'Nutrition',
    parseRecord: (record) => parseNutrient(record, record.totalCarbohydrate?.inGrams),
    parseAggregate: (aggregate) => createTotal(aggregate.TOTAL_CARBOHYDRATE_TOTAL.inGrams),
    createRecord: ({ value, interval }) => ({
      recordType: 'Nutrition',
      ...interval,
      totalCarbohydrate: { value, unit: 'grams' },
      mealType: UNKNOWN,
    }),
  }),
  dietary_fat: defineAggregateMapping({
    recordType: 'Nutrition',
    parseRecord: (record) => parseNutrient(record, record.totalFat?.inGrams),
    parseAggregate: (aggregate) => createTotal(aggregate.TOTAL_FAT_TOTAL.inGrams),
    createRecord: ({ value, interval }) => ({
      recordType: 'Nutrition',
      ...interval,
      totalFat: { value, unit: 'grams' },
      mealType: UNKNOWN,
    }),
  }),
  mindful_minutes: defineMapping({
    recordType: 'MindfulnessSession',
    parseRecord: parseSession,
  }),
  time_in_daylight: null,
};

/** Throws `unavailable` for a metric that Health Connect lacks. */
export function getMapping(metric: MetricDef): RecordMapping | AggregateMapping {
  const mapping = MAPPING_TABLE[metric.key];
  if (!mapping) {
    throw new HealthStoreError('unavailable', `Health Connect has no record for ${metric.key}`);
  }
  return mapping;
}

export function hasMapping(metric: MetricDef, accessType: AccessType): boolean {
  const mapping = MAPPING_TABLE[metric.key];
  return mapping !== null && (accessType === 'read' || 'createRecord' in mapping);
}
