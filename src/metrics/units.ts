import { z } from 'zod';

import type { MetricDef } from './catalog';
import type { CatalogUnit, UnitGroup } from './MetricProperties';
import { applyConversion, findConversion } from './unitConversion';

/** The units that the user can choose from. The first of each group is the catalog unit. */
export const UNIT_CHOICES = {
  weight: ['kg', 'lb', 'st'],
  distance: ['km', 'mi'],
  height: ['cm', 'in'],
  temperature: ['°C', '°F'],
  glucose: ['mg/dL', 'mmol/L'],
  water: ['mL', 'fl. oz.'],
} as const satisfies Record<UnitGroup, readonly string[]>;

export const unitPreferencesSchema = z.object({
  weight: z.enum(UNIT_CHOICES.weight),
  distance: z.enum(UNIT_CHOICES.distance),
  height: z.enum(UNIT_CHOICES.height),
  temperature: z.enum(UNIT_CHOICES.temperature),
  glucose: z.enum(UNIT_CHOICES.glucose),
  water: z.enum(UNIT_CHOICES.water),
});

export type UnitPreferences = z.infer<typeof unitPreferencesSchema>;

export type Unit = CatalogUnit | UnitPreferences[UnitGroup];

export type MeasurementSystem = 'metric' | 'us' | 'uk';

export const DEFAULT_UNITS: Record<MeasurementSystem, UnitPreferences> = {
  metric: {
    weight: 'kg',
    distance: 'km',
    height: 'cm',
    temperature: '°C',
    glucose: 'mg/dL',
    water: 'mL',
  },
  us: {
    weight: 'lb',
    distance: 'mi',
    height: 'in',
    temperature: '°F',
    glucose: 'mg/dL',
    water: 'fl. oz.',
  },
  uk: {
    weight: 'st',
    distance: 'mi',
    height: 'cm',
    temperature: '°C',
    glucose: 'mmol/L',
    water: 'mL',
  },
};

/** The fraction digits of units whose scale differs from that of their catalog unit. */
const UNIT_DECIMALS: Partial<Record<Unit, number>> = { lb: 1, st: 2, 'mmol/L': 1, 'fl. oz.': 1 };

/** A value in the user's unit, rounded to that unit's precision. */
export interface Quantity {
  value: number;
  unit: Unit;
}

export function getPreferredUnit(metric: MetricDef, units: UnitPreferences): Unit {
  return metric.unitGroup ? units[metric.unitGroup] : metric.unit;
}

/** Converts `catalogValue` from the metric's catalog unit to `unit`, without rounding. */
export function convertCatalogValue(metric: MetricDef, catalogValue: number, unit: string): number {
  const conversion = findConversion(metric.unit, unit);
  if (!conversion) {
    throw new RangeError(`Cannot convert ${metric.key} from ${metric.unit} to ${unit}`);
  }
  return applyConversion(catalogValue, conversion);
}

export function roundToDecimals(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/** Converts `catalogValue` to the quantity that the screens show and the hub receives. */
export function createQuantity(
  metric: MetricDef,
  catalogValue: number,
  units: UnitPreferences,
): Quantity {
  const unit = getPreferredUnit(metric, units);
  const value = convertCatalogValue(metric, catalogValue, unit);
  return { value: roundToDecimals(value, UNIT_DECIMALS[unit] ?? metric.decimals), unit };
}
