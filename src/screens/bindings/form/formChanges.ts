import { type BindableSensor, findSensor } from '@/bindings/bindableSensors';
import { findPressurePair, removeRoleWord } from '@/bindings/pressurePairs';
import { detectConversion } from '@/bindings/sourceUnits';
import type { Localizer } from '@/i18n/localizer';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { IDENTITY_CONVERSION } from '@/metrics/unitConversion';
import { createQuantity, roundToDecimals } from '@/metrics/units';

import { formatDecimalText } from './decimalText';
import type { BindingFormValues } from './formSchema';
import { DEFAULT_CONVERSION_VALUES, DEFAULT_RANGE_VALUES } from './formValues';

const PREFILLED_CONVERSION_DECIMALS = 8;
/** Wide enough for months of weight change, and narrow enough to distinguish most adults. */
const WEIGHT_RANGE_FRACTION = 0.08;
/** Below this, as in stones, whole numbers are too coarse for the bounds. */
const MIN_WHOLE_BOUND_VALUE = 30;

function applySuggestedName(values: BindingFormValues, suggestedName: string): BindingFormValues {
  const isEdited = values.name !== '' && values.name !== values.suggestedName;
  return { ...values, suggestedName, name: isEdited ? values.name : suggestedName };
}

/** Assigns `sensor` to its entity field; for blood pressure, the paired sensor to the other field. */
function assignSensor(
  values: BindingFormValues,
  sensor: BindableSensor,
  sensors: BindableSensor[],
): BindingFormValues {
  if (values.metricKey !== 'blood_pressure_systolic') {
    return {
      ...applySuggestedName(values, sensor.name),
      entityId: sensor.entityId,
      diastolicEntityId: null,
    };
  }
  const { systolic, diastolic } = findPressurePair(sensor, sensors);
  return {
    ...applySuggestedName(values, removeRoleWord(sensor.name)),
    entityId: systolic?.entityId ?? null,
    diastolicEntityId: diastolic?.entityId ?? values.diastolicEntityId,
  };
}

/** The conversion and the options are specific to a metric, so another metric resets them. */
function assignMetric(values: BindingFormValues, metricKey: MetricKey | null): BindingFormValues {
  if (metricKey === values.metricKey) return values;
  return {
    ...values,
    ...DEFAULT_CONVERSION_VALUES,
    ...DEFAULT_RANGE_VALUES,
    metricKey,
    reportsAmounts: false,
    historyStartTime: null,
  };
}

/** Returns the values after the user chose `sensor`, with its suggested metric and name. */
export function selectSensor(
  values: BindingFormValues,
  sensor: BindableSensor,
  sensors: BindableSensor[],
): BindingFormValues {
  const isSameSensor = sensor.entityId === values.entityId;
  if (isSameSensor && sensor.unit === values.sourceUnit) return values;

  // The previous entity is gone after a rename, and the user's choices still apply.
  const previousSensor = findSensor(sensors, values.entityId);
  const isRenamed = values.entityId !== null && !previousSensor;
  if (isRenamed && sensor.unit === values.sourceUnit) return assignSensor(values, sensor, sensors);

  // A metric that was only suggested for the previous sensor says nothing about this one.
  const chosenMetricKey =
    values.metricKey === previousSensor?.suggestedMetricKey ? null : values.metricKey;
  const metricKey = isSameSensor
    ? values.metricKey
    : (sensor.suggestedMetricKey ?? chosenMetricKey);
  return {
    ...assignSensor(assignMetric(values, metricKey), sensor, sensors),
    ...DEFAULT_CONVERSION_VALUES,
    sourceUnit: sensor.unit,
    timeAttributeName: isSameSensor ? values.timeAttributeName : null,
    historyStartTime: null,
  };
}

export function selectMetric(
  values: BindingFormValues,
  metricKey: MetricKey,
  sensors: BindableSensor[],
): BindingFormValues {
  if (metricKey === values.metricKey) return values;
  const nextValues = { ...assignMetric(values, metricKey), diastolicEntityId: null };
  const sensor = findSensor(sensors, values.entityId ?? values.diastolicEntityId);
  return sensor ? assignSensor(nextValues, sensor, sensors) : nextValues;
}

/** Switches to a custom conversion, which starts from the one that was in effect. */
export function selectCustomConversion(
  values: BindingFormValues,
  localizer: Localizer,
): BindingFormValues {
  const { metricKey, assumedUnit, sourceUnit } = values;
  if (values.factor !== '' || !metricKey) return { ...values, isCustomConversion: true };

  const { factor, offset } =
    detectConversion(assumedUnit ?? sourceUnit, getMetric(metricKey)) ?? IDENTITY_CONVERSION;
  const formatValue = (value: number): string =>
    formatDecimalText(roundToDecimals(value, PREFILLED_CONVERSION_DECIMALS), localizer);
  return {
    ...values,
    isCustomConversion: true,
    factor: formatValue(factor),
    offset: formatValue(offset),
  };
}

/** Turns the accepted range on. For weight, empty bounds are suggested around `userWeightKg`. */
export function enableAcceptedRange(
  values: BindingFormValues,
  userWeightKg: number | null,
  localizer: Localizer,
): BindingFormValues {
  const hasBounds = values.rangeMin !== '' || values.rangeMax !== '';
  if (values.metricKey !== 'weight' || userWeightKg === null || hasBounds) {
    return { ...values, hasAcceptedRange: true };
  }

  const { value } = createQuantity(getMetric('weight'), userWeightKg, localizer.units);
  const formatBound = (bound: number): string =>
    formatDecimalText(roundToDecimals(bound, value < MIN_WHOLE_BOUND_VALUE ? 1 : 0), localizer);
  return {
    ...values,
    hasAcceptedRange: true,
    rangeMin: formatBound(value * (1 - WEIGHT_RANGE_FRACTION)),
    rangeMax: formatBound(value * (1 + WEIGHT_RANGE_FRACTION)),
  };
}
