import type { Localizer } from '@/i18n/localizer';
import type { Translate } from '@/i18n/translation';
import type { ValuePart } from '@/i18n/valueFormatter';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { roundToDecimals } from '@/metrics/units';
import type { PullCandidate } from '@/stores/bindingStore';
import { type ConversionSettings, convertCandidate } from '@/sync/pull/convertCandidate';

/** The hub sends converted states unrounded, such as 4.72440944881890 inHg. */
const HUB_VALUE_DECIMALS = 3;

interface FormattedValue {
  parts: ValuePart[];
  text: string;
}

const NO_VALUE = joinNumbers(['—'], '');

function joinNumbers(numbers: string[], unit: string): FormattedValue {
  const number = numbers.join('/');
  return { parts: [{ number, unit }], text: `${number} ${unit}`.trim() };
}

/** Names the systolic metric "Blood pressure", because its binding writes both values. */
export function formatBoundMetric(metricKey: MetricKey, translate: Translate): string {
  return metricKey === 'blood_pressure_systolic'
    ? translate('bindings.bloodPressure')
    : translate(getMetric(metricKey).labelKey);
}

/** Formats `candidate` in the sensor's own unit: "157.4 lb", "120/80 mmHg". */
export function formatHubValue(
  candidate: PullCandidate | null,
  { formatNumber }: Localizer,
): FormattedValue {
  if (!candidate) return NO_VALUE;
  const numbers = [candidate.primary, candidate.diastolic]
    .filter((state) => state !== null)
    .map((state) => formatNumber(roundToDecimals(state.value, HUB_VALUE_DECIMALS)));
  return joinNumbers(numbers, candidate.primary.unit);
}

/** Formats what `settings` convert `candidate` to, in the user's unit. */
export function formatConvertedValue(
  settings: ConversionSettings | null,
  candidate: PullCandidate | null,
  { formatNumber, formatValue, formatValueParts }: Localizer,
): FormattedValue {
  if (!settings || !candidate) return NO_VALUE;
  const { value, diastolicValue } = convertCandidate(settings, candidate);
  if (value === null) return NO_VALUE;

  const metric = getMetric(settings.metricKey);
  if (diastolicValue === undefined) {
    return { parts: formatValueParts(metric, value), text: formatValue(metric, value) };
  }
  const numbers = [value, diastolicValue].map((pressure) =>
    formatNumber(roundToDecimals(pressure, metric.decimals)),
  );
  return joinNumbers(numbers, metric.unit);
}
