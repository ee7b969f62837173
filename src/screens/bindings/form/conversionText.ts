import { detectConversion } from '@/bindings/sourceUnits';
import type { Localizer } from '@/i18n/localizer';
import type { MetricDef } from '@/metrics/catalog';
import { getPreferredUnit } from '@/metrics/units';

import type { BindingFormValues } from './formSchema';

const NAMED_CONVERSIONS = [
  { sourceUnit: 'lb', targetUnit: 'kg', name: 'poundsToKilograms' },
  { sourceUnit: 'kg', targetUnit: 'lb', name: 'kilogramsToPounds' },
  { sourceUnit: '°F', targetUnit: '°C', name: 'fahrenheitToCelsius' },
  { sourceUnit: '°C', targetUnit: '°F', name: 'celsiusToFahrenheit' },
  { sourceUnit: 'h', targetUnit: 'min', name: 'hoursToMinutes' },
  { sourceUnit: 's', targetUnit: 'min', name: 'secondsToMinutes' },
] as const;

type ConversionChoice = Pick<
  BindingFormValues,
  'sourceUnit' | 'assumedUnit' | 'isCustomConversion'
>;

interface ConversionDescription {
  title: string;
  subtitle: string;
}

function formatConversionName(
  sourceUnit: string,
  metric: MetricDef,
  { translate, units }: Localizer,
): string {
  const targetUnit = getPreferredUnit(metric, units);
  if (sourceUnit === targetUnit || sourceUnit === '') {
    return translate('bindings.conversion.unchanged');
  }

  const namedConversion = NAMED_CONVERSIONS.find(
    (conversion) => conversion.sourceUnit === sourceUnit && conversion.targetUnit === targetUnit,
  );
  return namedConversion
    ? translate(`bindings.conversion.${namedConversion.name}`)
    : translate('bindings.conversion.betweenUnits', { sourceUnit, targetUnit });
}

/** Describes the conversion into the user's unit, or why the user has to choose one. */
export function describeConversion(
  { sourceUnit, assumedUnit, isCustomConversion }: ConversionChoice,
  metric: MetricDef,
  localizer: Localizer,
): ConversionDescription {
  const { translate } = localizer;
  if (isCustomConversion) {
    return {
      title: translate('bindings.conversion.custom'),
      subtitle: translate('bindings.conversion.customCaption'),
    };
  }
  if (assumedUnit !== null) {
    return {
      title: formatConversionName(assumedUnit, metric, localizer),
      subtitle: translate('bindings.conversion.assumed', { unit: assumedUnit }),
    };
  }
  if (detectConversion(sourceUnit, metric)) {
    return {
      title: formatConversionName(sourceUnit, metric, localizer),
      subtitle: translate('bindings.conversion.detected'),
    };
  }
  return {
    title: translate('bindings.conversion.choose'),
    subtitle:
      sourceUnit === ''
        ? translate('bindings.conversion.noUnit')
        : translate('bindings.conversion.unconvertible', { unit: sourceUnit }),
  };
}
