import { z } from 'zod';

import { convertToCatalogValue } from '@/bindings/conversion';
import {
  type BindingSettings,
  getBindingKind,
  sanitizeBindingName,
  type TimeSource,
} from '@/bindings/settings';
import { detectConversion } from '@/bindings/sourceUnits';
import type { Localizer } from '@/i18n/localizer';
import { getMetric, type MetricDef, metricKeySchema } from '@/metrics/catalog';
import type { ValueRange } from '@/metrics/MetricProperties';
import { type Conversion, findConversion, IDENTITY_CONVERSION } from '@/metrics/unitConversion';
import { getPreferredUnit } from '@/metrics/units';

import { formatBoundMetric } from '../bindingText';
import { parseDecimalText } from './decimalText';

const formValuesSchema = z.object({
  entityId: z.string().nullable(),
  diastolicEntityId: z.string().nullable(),
  sourceUnit: z.string(),
  metricKey: metricKeySchema.nullable(),
  /** The unit that the user chose for a sensor whose own unit is missing or unconvertible. */
  assumedUnit: z.string().nullable(),
  isCustomConversion: z.boolean(),
  factor: z.string(),
  offset: z.string(),
  name: z.string(),
  /** The name that choosing the sensor proposed. Until `name` is edited, it follows the sensor. */
  suggestedName: z.string(),
  hasAcceptedRange: z.boolean(),
  /** With `rangeMax`, in the user's unit. */
  rangeMin: z.string(),
  rangeMax: z.string(),
  /** At most one of these two is set. */
  timeEntityId: z.string().nullable(),
  timeAttributeName: z.string().nullable(),
  reportsAmounts: z.boolean(),
  /** Set when the user has chosen to import past readings. */
  historyStartTime: z.number().nullable(),
});

export type BindingFormValues = z.infer<typeof formValuesSchema>;
export type NumberFieldName = 'factor' | 'offset' | 'rangeMin' | 'rangeMax';
/** The settings that a valid form yields. */
export type BindingDraft = Omit<BindingSettings, 'id' | 'enabled'>;

interface ParseContext {
  values: BindingFormValues;
  localizer: Localizer;
  /** Fails the parse, whatever the caller goes on to return. */
  addError: (field: keyof BindingFormValues, message: string) => void;
}

function parseNumberField(
  { values, localizer, addError }: ParseContext,
  field: NumberFieldName,
): number {
  const result = parseDecimalText(values[field], localizer);
  if ('value' in result) return result.value;
  addError(field, result.errorMessage);
  return NaN;
}

function parseEntityIds({
  values,
  localizer,
  addError,
}: ParseContext): Pick<BindingDraft, 'entityId' | 'diastolicEntityId'> {
  const { entityId, diastolicEntityId } = values;
  if (values.metricKey === 'blood_pressure_systolic') {
    if (entityId && diastolicEntityId && entityId !== diastolicEntityId) {
      return { entityId, diastolicEntityId };
    }
    addError('entityId', localizer.translate('bindings.error.pairRequired'));
    return z.NEVER;
  }
  if (entityId) return { entityId, diastolicEntityId: null };
  addError('entityId', localizer.translate('bindings.error.sensorRequired'));
  return z.NEVER;
}

function parseConversion(context: ParseContext, metric: MetricDef): Conversion {
  const { values, localizer, addError } = context;
  if (values.isCustomConversion) {
    const factor = parseNumberField(context, 'factor');
    if (factor === 0) addError('factor', localizer.translate('bindings.error.zeroFactor'));
    return {
      factor,
      offset: values.offset.trim() === '' ? 0 : parseNumberField(context, 'offset'),
    };
  }
  const conversion = detectConversion(values.assumedUnit ?? values.sourceUnit, metric);
  if (conversion) return conversion;
  addError('assumedUnit', localizer.translate('bindings.error.conversionRequired'));
  return z.NEVER;
}

function parseAcceptedRange(context: ParseContext, metric: MetricDef): ValueRange {
  const { localizer, addError } = context;
  const min = parseNumberField(context, 'rangeMin');
  const max = parseNumberField(context, 'rangeMax');
  if (max <= min) addError('rangeMax', localizer.translate('bindings.error.rangeOrder'));

  const unit = getPreferredUnit(metric, localizer.units);
  const conversion = findConversion(unit, metric.unit) ?? IDENTITY_CONVERSION;
  return {
    min: convertToCatalogValue(min, conversion),
    max: convertToCatalogValue(max, conversion),
  };
}

function parseTimeSource({
  timeEntityId,
  timeAttributeName,
}: BindingFormValues): TimeSource | undefined {
  if (timeEntityId !== null) return { entityId: timeEntityId };
  return timeAttributeName === null ? undefined : { attributeName: timeAttributeName };
}

function parseDraft(context: ParseContext): BindingDraft {
  const { values, localizer, addError } = context;
  const { metricKey, sourceUnit, reportsAmounts } = values;
  const entityIds = parseEntityIds(context);
  if (!metricKey) {
    addError('metricKey', localizer.translate('bindings.error.metricRequired'));
    return z.NEVER;
  }

  const metric = getMetric(metricKey);
  return {
    ...entityIds,
    ...parseConversion(context, metric),
    metricKey,
    sourceUnit,
    reportsAmounts,
    timeSource:
      getBindingKind({ metricKey, reportsAmounts }) === 'total'
        ? undefined
        : parseTimeSource(values),
    name: sanitizeBindingName(values.name) || formatBoundMetric(metricKey, localizer.translate),
    acceptedRange: values.hasAcceptedRange ? parseAcceptedRange(context, metric) : null,
  };
}

/** Returns the rules of the binding sheet, with messages in the user's language. */
export function createBindingFormSchema(
  localizer: Localizer,
): z.ZodType<BindingDraft, BindingFormValues> {
  return formValuesSchema.transform((values, zodContext) =>
    parseDraft({
      values,
      localizer,
      addError: (field, message) => zodContext.addIssue({ code: 'custom', path: [field], message }),
    }),
  );
}
