import type { BindingSettings } from '@/bindings/settings';
import { detectConversion, listFallbackUnits } from '@/bindings/sourceUnits';
import type { Localizer } from '@/i18n/localizer';
import { getMetric } from '@/metrics/catalog';
import { convertCatalogValue, getPreferredUnit, roundToDecimals } from '@/metrics/units';

import { formatDecimalText } from './decimalText';
import type { BindingFormValues } from './formSchema';

/** Restores a typed bound after its conversion to the catalog unit and back. */
const RANGE_DECIMALS = 3;

export const DEFAULT_CONVERSION_VALUES = {
  assumedUnit: null,
  isCustomConversion: false,
  factor: '',
  offset: '',
};

export const DEFAULT_RANGE_VALUES = { hasAcceptedRange: false, rangeMin: '', rangeMax: '' };

const EMPTY_VALUES: BindingFormValues = {
  entityId: null,
  diastolicEntityId: null,
  sourceUnit: '',
  metricKey: null,
  name: '',
  suggestedName: '',
  timeEntityId: null,
  timeAttributeName: null,
  reportsAmounts: false,
  historyStartTime: null,
  ...DEFAULT_CONVERSION_VALUES,
  ...DEFAULT_RANGE_VALUES,
};

/** A binding stores only its factor and offset, from which the user's choice is recovered. */
function createConversionValues(
  binding: BindingSettings,
  localizer: Localizer,
): Partial<BindingFormValues> {
  const { factor, offset } = binding;
  const metric = getMetric(binding.metricKey);

  function hasSameConversion(unit: string): boolean {
    const conversion = detectConversion(unit, metric);
    return conversion?.factor === factor && conversion.offset === offset;
  }

  if (hasSameConversion(binding.sourceUnit)) return {};
  const assumedUnit = listFallbackUnits(metric).find(hasSameConversion);
  if (assumedUnit && !detectConversion(binding.sourceUnit, metric)) return { assumedUnit };
  return {
    isCustomConversion: true,
    factor: formatDecimalText(factor, localizer),
    offset: formatDecimalText(offset, localizer),
  };
}

function createRangeValues(
  { acceptedRange, metricKey }: BindingSettings,
  localizer: Localizer,
): Partial<BindingFormValues> {
  if (!acceptedRange) return {};
  const metric = getMetric(metricKey);

  function formatBound(catalogValue: number): string {
    const value = convertCatalogValue(
      metric,
      catalogValue,
      getPreferredUnit(metric, localizer.units),
    );
    return formatDecimalText(roundToDecimals(value, RANGE_DECIMALS), localizer);
  }

  return {
    hasAcceptedRange: true,
    rangeMin: formatBound(acceptedRange.min),
    rangeMax: formatBound(acceptedRange.max),
  };
}

function createTimeValues({ timeSource }: BindingSettings): Partial<BindingFormValues> {
  if (!timeSource) return {};
  return 'entityId' in timeSource
    ? { timeEntityId: timeSource.entityId }
    : { timeAttributeName: timeSource.attributeName };
}

/** Returns the form's initial values. `binding` is null for a new binding. */
export function createFormValues(
  binding: BindingSettings | null,
  localizer: Localizer,
): BindingFormValues {
  if (!binding) return EMPTY_VALUES;
  const {
    entityId,
    diastolicEntityId,
    sourceUnit,
    metricKey,
    name,
    reportsAmounts = false,
  } = binding;
  return {
    ...EMPTY_VALUES,
    ...createConversionValues(binding, localizer),
    ...createRangeValues(binding, localizer),
    ...createTimeValues(binding),
    reportsAmounts,
    entityId,
    diastolicEntityId,
    sourceUnit,
    metricKey,
    name,
  };
}
