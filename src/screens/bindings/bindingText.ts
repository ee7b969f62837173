import type { HubValue, PulledReading, SkipReason } from '@/bindings/pulledReadings';
import type { Localizer } from '@/i18n/localizer';
import { preventLineBreaks } from '@/i18n/text';
import type { Translate } from '@/i18n/translation';
import type { ValuePart } from '@/i18n/valueFormatter';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { roundToDecimals } from '@/metrics/units';
import type { BindingConflict } from '@/sync/entityRules';

/** The hub sends converted states unrounded, such as 4.72440944881890 inHg. */
const HUB_VALUE_DECIMALS = 3;
const NO_NUMBER = '—';

interface FormattedValue {
  parts: ValuePart[];
  text: string;
}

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

/** Formats `hubValue` in the sensor's own unit: "157.4 lb", "120/80 mmHg", "120/— mmHg". */
export function formatHubValue(
  metricKey: MetricKey | null,
  hubValue: HubValue | undefined,
  { formatNumber }: Localizer,
): FormattedValue {
  const { primaryState, diastolicState } = hubValue ?? {};
  const unit = (primaryState ?? diastolicState)?.unit;
  if (unit === undefined) return joinNumbers([NO_NUMBER], '');

  const states =
    metricKey === 'blood_pressure_systolic' ? [primaryState, diastolicState] : [primaryState];
  return joinNumbers(
    states.map((state) =>
      state ? formatNumber(roundToDecimals(state.value, HUB_VALUE_DECIMALS)) : NO_NUMBER,
    ),
    unit,
  );
}

/** Formats a converted value in the user's unit. */
export function formatReadingValue(
  metricKey: MetricKey | null,
  reading: Pick<PulledReading, 'value' | 'diastolicValue'> | undefined,
  { formatNumber, formatValueWithUnit, formatValueParts }: Localizer,
): FormattedValue {
  if (!metricKey || !reading || reading.value === null) return joinNumbers([NO_NUMBER], '');
  const { value, diastolicValue } = reading;
  const metric = getMetric(metricKey);
  if (diastolicValue === undefined) {
    return { parts: formatValueParts(metric, value), text: formatValueWithUnit(metric, value) };
  }
  const numbers = [value, diastolicValue].map((pressure) =>
    formatNumber(roundToDecimals(pressure, metric.decimals)),
  );
  return joinNumbers(numbers, metric.unit);
}

/** Returns the text after "Skipped:". */
export function describeSkipReason(
  metricKey: MetricKey,
  { code, range }: SkipReason,
  { translate, formatRange }: Localizer,
): string {
  return translate(`bindings.skipReason.${code}`, {
    range: range ? preventLineBreaks(formatRange(getMetric(metricKey), range)) : '',
  });
}

export function describeBindingConflict(conflict: BindingConflict, translate: Translate): string {
  if (conflict.code === 'duplicateBinding') {
    return translate('bindings.conflict.duplicateBinding', { bindingName: conflict.bindingName });
  }
  const metric = translate(getMetric(conflict.metricKey).labelKey);
  return translate('bindings.conflict.entityPushed', { metric });
}
