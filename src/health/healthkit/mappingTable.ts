import {
  type CategoryTypeIdentifierWriteable,
  type CategoryValueForIdentifier,
  CategoryValueNotApplicable,
  CategoryValueSleepAnalysis,
  type QuantityTypeIdentifier,
  type QuantityTypeIdentifierWriteable,
} from '@kingstinct/react-native-healthkit';

import type { MetricKey } from '@/metrics/catalog';

type QuantityMapping =
  | { identifier: QuantityTypeIdentifierWriteable; unit: string; isReadOnly?: false }
  | { identifier: QuantityTypeIdentifier; unit: string; isReadOnly: true };

type CategoryMapping = { identifier: CategoryTypeIdentifierWriteable } & (
  { writtenValue: CategoryValueForIdentifier; isReadOnly?: false } | { isReadOnly: true }
);

export const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';

export const WORKOUT_IDENTIFIER = 'HKWorkoutTypeIdentifier';

export const SYSTOLIC_MAPPING = {
  identifier: 'HKQuantityTypeIdentifierBloodPressureSystolic',
  unit: 'mmHg',
} as const;

export const DIASTOLIC_MAPPING = {
  identifier: 'HKQuantityTypeIdentifierBloodPressureDiastolic',
  unit: 'mmHg',
} as const;

/** Returns the catalog value of one HealthKit unit. HealthKit's percent is a fraction of 1. */
export function getUnitFactor({ unit }: QuantityMapping): number {
  return unit === '%' ? 100 : 1;
}

export const MAPPING_TABLE: Record<MetricKey, QuantityMapping | CategoryMapping> = {
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  distance: { identifier: 'HKQuantityTypeIdentifierDistanceWalkingRunning', unit: 'km' },
  active_energy: { identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
  resting_energy: { identifier: 'HKQuantityTypeIdentifierBasalEnergyBurned', unit: 'kcal' },
  floors_climbed: { identifier: 'HKQuantityTypeIdentifierFlightsClimbed', unit: 'count' },
  exercise_time: {
    identifier: 'HKQuantityTypeIdentifierAppleExerciseTime',
    unit: 'min',
    isReadOnly: true,
  },
  stand_time: {
    identifier: 'HKQuantityTypeIdentifierAppleStandTime',
    unit: 'min',
    isReadOnly: true,
  },
  wheelchair_pushes: { identifier: 'HKQuantityTypeIdentifierPushCount', unit: 'count' },
  heart_rate: { identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
  resting_heart_rate: { identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
  heart_rate_variability: {
    identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
    unit: 'ms',
  },
  blood_pressure_systolic: SYSTOLIC_MAPPING,
  // Written together with the systolic value.
  blood_pressure_diastolic: { ...DIASTOLIC_MAPPING, isReadOnly: true },
  vo2_max: { identifier: 'HKQuantityTypeIdentifierVO2Max', unit: 'ml/(kg*min)' },
  blood_oxygen: { identifier: 'HKQuantityTypeIdentifierOxygenSaturation', unit: '%' },
  blood_glucose: { identifier: 'HKQuantityTypeIdentifierBloodGlucose', unit: 'mg/dL' },
  respiratory_rate: { identifier: 'HKQuantityTypeIdentifierRespiratoryRate', unit: 'count/min' },
  body_temperature: { identifier: 'HKQuantityTypeIdentifierBodyTemperature', unit: 'degC' },
  basal_body_temperature: {
    identifier: 'HKQuantityTypeIdentifierBasalBodyTemperature',
    unit: 'degC',
  },
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  height: { identifier: 'HKQuantityTypeIdentifierHeight', unit: 'cm' },
  body_mass_index: { identifier: 'HKQuantityTypeIdentifierBodyMassIndex', unit: 'count' },
  body_fat: { identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%' },
  lean_body_mass: { identifier: 'HKQuantityTypeIdentifierLeanBodyMass', unit: 'kg' },
  sleep_duration: {
    identifier: SLEEP_IDENTIFIER,
    writtenValue: CategoryValueSleepAnalysis.asleepUnspecified,
  },
  time_in_bed: { identifier: SLEEP_IDENTIFIER, writtenValue: CategoryValueSleepAnalysis.inBed },
  sleep_deep: { identifier: SLEEP_IDENTIFIER, isReadOnly: true },
  sleep_rem: { identifier: SLEEP_IDENTIFIER, isReadOnly: true },
  sleep_light: { identifier: SLEEP_IDENTIFIER, isReadOnly: true },
  sleep_awake: { identifier: SLEEP_IDENTIFIER, isReadOnly: true },
  water: { identifier: 'HKQuantityTypeIdentifierDietaryWater', unit: 'mL' },
  caffeine: { identifier: 'HKQuantityTypeIdentifierDietaryCaffeine', unit: 'mg' },
  dietary_energy: { identifier: 'HKQuantityTypeIdentifierDietaryEnergyConsumed', unit: 'kcal' },
  protein: { identifier: 'HKQuantityTypeIdentifierDietaryProtein', unit: 'g' },
  carbohydrates: { identifier: 'HKQuantityTypeIdentifierDietaryCarbohydrates', unit: 'g' },
  dietary_fat: { identifier: 'HKQuantityTypeIdentifierDietaryFatTotal', unit: 'g' },
  mindful_minutes: {
    identifier: 'HKCategoryTypeIdentifierMindfulSession',
    writtenValue: CategoryValueNotApplicable.notApplicable,
  },
  time_in_daylight: {
    identifier: 'HKQuantityTypeIdentifierTimeInDaylight',
    unit: 'min',
    isReadOnly: true,
  },
};
