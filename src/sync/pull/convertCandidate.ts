import { getMetric, isInRange } from '@/metrics/catalog';
import type { ValueRange } from '@/metrics/MetricProperties';
import { applyConversion, findConversion } from '@/metrics/unitConversion';
import { roundToDecimals } from '@/metrics/units';
import type { BindingSettings, NumericState, PullCandidate } from '@/stores/bindingStore';

/** Removes floating-point error, which could put a value such as 100 % outside its range. */
const CONVERTED_DECIMALS = 6;

/** A candidate's values in the metric's catalog unit. */
export interface AcceptedValue {
  skipReason: null;
  value: number;
  diastolicValue?: number;
}

export interface SkippedValue {
  skipReason:
    | { key: 'outOfRange' | 'outsideAcceptedRange'; range: ValueRange }
    | { key: 'unconvertibleUnit'; unit: string };
  value: number | null;
}

/** The user can switch a sensor's unit on the hub, so each state is converted by its own unit. */
function convertState(
  binding: BindingSettings,
  state: NumericState,
  plausibleRange: ValueRange,
): AcceptedValue | SkippedValue {
  const toSourceUnit = findConversion(state.unit, binding.sourceUnit);
  if (!toSourceUnit)
    return { skipReason: { key: 'unconvertibleUnit', unit: state.unit }, value: null };

  const sourceValue = applyConversion(state.value, toSourceUnit);
  const value = roundToDecimals(applyConversion(sourceValue, binding), CONVERTED_DECIMALS);
  if (isInRange(value, plausibleRange)) return { skipReason: null, value };
  return { skipReason: { key: 'outOfRange', range: plausibleRange }, value };
}

/** Converts `candidate` and applies the metric's plausible range and the binding's accepted range. */
export function convertCandidate(
  binding: BindingSettings,
  candidate: PullCandidate,
): AcceptedValue | SkippedValue {
  const primary = convertState(
    binding,
    candidate.primary,
    getMetric(binding.metricKey).plausibleRange,
  );
  if (primary.skipReason) return primary;

  const { acceptedRange } = binding;
  if (acceptedRange && !isInRange(primary.value, acceptedRange)) {
    return {
      skipReason: { key: 'outsideAcceptedRange', range: acceptedRange },
      value: primary.value,
    };
  }
  if (!candidate.diastolic) return primary;

  const diastolic = convertState(
    binding,
    candidate.diastolic,
    getMetric('blood_pressure_diastolic').plausibleRange,
  );
  return diastolic.skipReason ? diastolic : { ...primary, diastolicValue: diastolic.value };
}
