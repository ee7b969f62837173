import { getMetric, isInRange } from '@/metrics/catalog';
import type { ValueRange } from '@/metrics/MetricProperties';
import { applyConversion, type Conversion, findConversion } from '@/metrics/unitConversion';
import { roundToDecimals } from '@/metrics/units';
import type { BindingSettings, NumericState, PullCandidate } from '@/stores/bindingStore';

/** Removes floating-point error, which could put a value such as 100 % outside its range. */
const CONVERTED_DECIMALS = 6;

export type ConversionSettings = Pick<
  BindingSettings,
  'metricKey' | 'sourceUnit' | 'factor' | 'offset' | 'acceptedRange'
>;

/** A candidate's values in the metric's catalog unit. */
interface AcceptedValue {
  skipReason: null;
  value: number;
  diastolicValue?: number;
}

export interface SkippedValue {
  skipReason:
    | { key: 'outOfRange' | 'outsideAcceptedRange'; range: ValueRange }
    | { key: 'unconvertibleUnit'; unit: string };
  value: number | null;
  diastolicValue?: number;
}

/** Range bounds are converted with this too, so that a value equal to a bound is inside it. */
export function convertToCatalogValue(value: number, conversion: Conversion): number {
  return roundToDecimals(applyConversion(value, conversion), CONVERTED_DECIMALS);
}

/** The user can switch a sensor's unit on the hub, so each state is converted by its own unit. */
function convertState(
  binding: ConversionSettings,
  state: NumericState,
  plausibleRange: ValueRange,
): AcceptedValue | SkippedValue {
  const toSourceUnit = findConversion(state.unit, binding.sourceUnit);
  if (!toSourceUnit) {
    return { skipReason: { key: 'unconvertibleUnit', unit: state.unit }, value: null };
  }

  const sourceValue = applyConversion(state.value, toSourceUnit);
  const value = convertToCatalogValue(sourceValue, binding);
  if (isInRange(value, plausibleRange)) return { skipReason: null, value };
  return { skipReason: { key: 'outOfRange', range: plausibleRange }, value };
}

/** Converts `candidate` and applies the metric's plausible range and the binding's accepted range. */
export function convertCandidate(
  binding: ConversionSettings,
  candidate: PullCandidate,
): AcceptedValue | SkippedValue {
  const primary = convertState(
    binding,
    candidate.primary,
    getMetric(binding.metricKey).plausibleRange,
  );
  const diastolic =
    candidate.diastolic &&
    convertState(
      binding,
      candidate.diastolic,
      getMetric('blood_pressure_diastolic').plausibleRange,
    );
  const converted = { ...primary, diastolicValue: diastolic?.value ?? undefined };
  if (converted.skipReason) return converted;

  const { acceptedRange } = binding;
  if (acceptedRange && !isInRange(converted.value, acceptedRange)) {
    return { ...converted, skipReason: { key: 'outsideAcceptedRange', range: acceptedRange } };
  }
  return diastolic?.skipReason ? diastolic : converted;
}
