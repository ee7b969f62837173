import { getMetric, isInRange, type MetricKey } from '@/metrics/catalog';
import type { ValueRange } from '@/metrics/MetricProperties';
import { applyConversion, type Conversion, findConversion } from '@/metrics/unitConversion';
import { roundToDecimals } from '@/metrics/units';

import type { HubValue, SkipReason } from './pulledReadings';
import type { BindingSettings } from './settings';
import type { NumericState } from './sourceUnits';

const CATALOG_VALUE_DECIMALS = 6;
const HUB_VALUE_DECIMALS = 4;
/** The relative error that rounding leaves when the user switches a sensor's unit on the hub. */
const UNIT_SWITCH_TOLERANCE = 0.005;
/** An oximeter reports lower values while it has no contact with a finger. */
const OXIMETER_RANGE: ValueRange = { min: 50, max: 100 };

/** A value in the metric's catalog unit. */
export interface CatalogValue {
  value: number;
  diastolicValue?: number;
}

interface ConversionFailure {
  value: null;
  skipReason: SkipReason;
}

/** Removes floating-point error, which could put a value such as 100 % outside its range. */
export function roundCatalogValue(value: number): number {
  return roundToDecimals(value, CATALOG_VALUE_DECIMALS);
}

/** Range bounds are converted with this too, so that a value equal to a bound is inside it. */
export function convertToCatalogValue(value: number, conversion: Conversion): number {
  return roundCatalogValue(applyConversion(value, conversion));
}

/** Converts by the state's own unit, which can differ from `sourceUnit`. Null if unconvertible. */
function convertState(settings: BindingSettings, state: NumericState): number | null {
  const toSourceUnit = findConversion(state.unit, settings.sourceUnit);
  return (
    toSourceUnit && convertToCatalogValue(applyConversion(state.value, toSourceUnit), settings)
  );
}

export function convertHubValue(
  settings: BindingSettings,
  { primaryState, diastolicState }: HubValue,
): CatalogValue | ConversionFailure {
  if (!primaryState || (settings.diastolicEntityId !== null && !diastolicState)) {
    return { value: null, skipReason: { code: 'incompleteReading' } };
  }
  const value = convertState(settings, primaryState);
  if (value === null) return createUnitFailure(primaryState);
  if (!diastolicState) return { value };

  const diastolicValue = convertState(settings, diastolicState);
  return diastolicValue === null ? createUnitFailure(diastolicState) : { value, diastolicValue };
}

/** The inverse of `convertHubValue`, for a sample whose states are no longer known. */
export function convertToHubValue(
  { factor, offset, sourceUnit }: BindingSettings,
  { value, diastolicValue }: CatalogValue,
): HubValue {
  const createState = (catalogValue: number): NumericState => ({
    value: roundToDecimals((catalogValue - offset) / factor, HUB_VALUE_DECIMALS),
    unit: sourceUnit,
  });
  return {
    primaryState: createState(value),
    diastolicState: diastolicValue === undefined ? null : createState(diastolicValue),
  };
}

function createUnitFailure({ unit }: NumericState): ConversionFailure {
  return { value: null, skipReason: { code: 'unconvertibleUnit', unit } };
}

export function isSameHubValue(first: HubValue, second: HubValue): boolean {
  return (
    isSameState(first.primaryState, second.primaryState) &&
    isSameState(first.diastolicState, second.diastolicState)
  );
}

/** 72.5 kg and 159.84 lb are the same state. */
function isSameState(first: NumericState | null, second: NumericState | null): boolean {
  if (!first || !second) return first === second;
  if (first.unit === second.unit) return first.value === second.value;

  const conversion = findConversion(first.unit, second.unit);
  if (!conversion) return false;
  const difference = applyConversion(first.value, conversion) - second.value;
  return Math.abs(difference) <= Math.abs(second.value) * UNIT_SWITCH_TOLERANCE;
}

export function checkPlausibleRange(metricKey: MetricKey, value: number): SkipReason | null {
  const range = metricKey === 'blood_oxygen' ? OXIMETER_RANGE : getMetric(metricKey).plausibleRange;
  return isInRange(value, range) ? null : { code: 'outOfRange', range };
}

export function checkAcceptedRange(range: ValueRange | null, value: number): SkipReason | null {
  return range && !isInRange(value, range) ? { code: 'outsideAcceptedRange', range } : null;
}

function checkDiastolicValue({ value, diastolicValue }: CatalogValue): SkipReason | null {
  if (diastolicValue === undefined) return null;
  if (value <= diastolicValue) return { code: 'pressureOrder' };
  return checkPlausibleRange('blood_pressure_diastolic', diastolicValue);
}

/** Returns why `catalogValue` must not be written, or null when it passes every check. */
export function findSkipReason(
  { metricKey, acceptedRange }: BindingSettings,
  catalogValue: CatalogValue,
): SkipReason | null {
  return (
    checkPlausibleRange(metricKey, catalogValue.value) ??
    checkDiastolicValue(catalogValue) ??
    checkAcceptedRange(acceptedRange, catalogValue.value)
  );
}
