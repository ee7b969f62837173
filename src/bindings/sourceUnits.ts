import { z } from 'zod';

import type { EntityState } from '@/hub/entityState';
import type { MetricDef } from '@/metrics/catalog';
import type { CatalogUnit } from '@/metrics/MetricProperties';
import { type Conversion, findConversion, IDENTITY_CONVERSION } from '@/metrics/unitConversion';
import { UNIT_CHOICES } from '@/metrics/units';

/** Maps the lower-case spellings that integrations use to the units of the conversion table. */
const UNIT_ALIASES = new Map([
  ['kg', 'kg'],
  ['lb', 'lb'],
  ['lbs', 'lb'],
  ['kcal', 'kcal'],
  ['cal', 'kcal'],
  ['calories', 'kcal'],
  ['bpm', 'bpm'],
  ['brpm', 'br/min'],
  ['breaths/min', 'br/min'],
  ['ml/kg/min', 'mL/kg/min'],
  ['ml/min/kg', 'mL/kg/min'],
  ['ml/(kg·min)', 'mL/kg/min'],
  ['bmi', 'kg/m²'],
  ['kg/m2', 'kg/m²'],
  ['mmhg', 'mmHg'],
  ['mg/dl', 'mg/dL'],
  ['mmol/l', 'mmol/L'],
  ['ml', 'mL'],
  ['l', 'L'],
  ['fl oz', 'fl. oz.'],
  ['minutes', 'min'],
  ['hours', 'h'],
]);

const MICRO_SIGN = '\u00B5';
const GREEK_MU = '\u03BC';

/** Sensors for these often declare no unit. */
const DIMENSIONLESS_UNITS: readonly CatalogUnit[] = ['steps', 'floors', 'pushes', 'kg/m²'];

/** Units that sensors report, and that the app itself does not offer for display. */
const SENSOR_ONLY_UNITS: Partial<Record<CatalogUnit, string[]>> = {
  kg: ['g'],
  km: ['m'],
  cm: ['m'],
  mL: ['L'],
  min: ['h', 's'],
  kcal: ['kJ'],
  mmHg: ['kPa'],
};

/** `Number()` alone also accepts "", "0x1F" and "Infinity". */
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i;

export const numericStateSchema = z.object({ value: z.number(), unit: z.string() });

/** An entity's state as a number, in the entity's own unit. */
export type NumericState = z.infer<typeof numericStateSchema>;

/** Returns the entity's unit in its canonical spelling, or "" when it has none. */
export function getSourceUnit({ unit, deviceClass }: EntityState): string {
  if (unit === null) return '';
  // Fitness integrations write "cal" for kilocalories; in the energy device class it is a calorie.
  if (deviceClass === 'energy') return unit;
  return UNIT_ALIASES.get(unit.toLowerCase()) ?? unit.replace(MICRO_SIGN, GREEK_MU);
}

/** Returns the conversion from `sourceUnit` to the metric's catalog unit, or null when none exists. */
export function detectConversion(sourceUnit: string, metric: MetricDef): Conversion | null {
  if (sourceUnit === '' && DIMENSIONLESS_UNITS.includes(metric.unit)) return IDENTITY_CONVERSION;
  return findConversion(sourceUnit, metric.unit);
}

/** Returns the units from which the user chooses when `detectConversion` finds none. */
export function listFallbackUnits(metric: MetricDef): string[] {
  const displayUnits = metric.unitGroup ? UNIT_CHOICES[metric.unitGroup] : [metric.unit];
  return [...displayUnits, ...(SENSOR_ONLY_UNITS[metric.unit] ?? [])];
}

/** Returns null for a state that is not a number, such as "unavailable". */
export function parseNumericState(entity: EntityState): NumericState | null {
  if (!DECIMAL_PATTERN.test(entity.state.trim())) return null;
  return { value: Number(entity.state), unit: getSourceUnit(entity) };
}
