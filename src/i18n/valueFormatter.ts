import type { MetricDef } from '@/metrics/catalog';
import type { ValueRange } from '@/metrics/MetricProperties';
import {
  convertCatalogValue,
  createQuantity,
  getPreferredUnit,
  type Unit,
  type UnitPreferences,
} from '@/metrics/units';

import type { PlainTranslationKey, Translate } from './translation';

/** A formatted number and its unit, for drawing them at different sizes. */
export interface ValuePart {
  number: string;
  unit: string;
}

/** Formats values given in catalog units. An optional `unit` replaces the user's preferred one. */
export interface ValueFormatter {
  /** Returns the label of `unit` for an amount of `count`: "kg", "step", "steps". */
  formatUnit: (unit: Unit, count?: number) => string;
  /** For a value beside its metric's name: a count has no unit, and 444 min is "7 h", "24 min". */
  formatValueParts: (metric: MetricDef, catalogValue: number, unit?: Unit) => ValuePart[];
  /** Joins `formatValueParts`: "8,432", "68 bpm", "11 st 2 lb". */
  formatValue: (metric: MetricDef, catalogValue: number, unit?: Unit) => string;
  /** Like `formatValue`, and a count has its unit too: "8,432 steps". */
  formatValueWithUnit: (metric: MetricDef, catalogValue: number, unit?: Unit) => string;
  /** Returns "5 h 30 min". */
  formatDuration: (minutes: number) => string;
  /** Returns "66–78 kg". */
  formatRange: (metric: MetricDef, range: ValueRange, unit?: Unit) => string;
}

type DisplayUnit = Unit | 'h' | 'ft';

export const MINUTES_PER_HOUR = 60;
/** An amount that selects the general plural form in every supported language. */
const PLURAL_COUNT = 100;

export interface CompoundUnit {
  majorUnit: DisplayUnit;
  minorUnit: Unit;
  minorPerMajor: number;
}

const HOURS_AND_MINUTES: CompoundUnit = {
  majorUnit: 'h',
  minorUnit: 'min',
  minorPerMajor: MINUTES_PER_HOUR,
};

/** The units that are displayed as two whole numbers, such as "5 ft 10 in". */
export const COMPOUND_UNITS: Partial<Record<Unit, CompoundUnit>> = {
  min: HOURS_AND_MINUTES,
  st: { majorUnit: 'st', minorUnit: 'lb', minorPerMajor: 14 },
  in: { majorUnit: 'ft', minorUnit: 'in', minorPerMajor: 12 },
};

/** The symbols that depend on the language. Every other symbol is international. */
const SYMBOL_KEYS: Partial<Record<DisplayUnit, PlainTranslationKey>> = {
  h: 'format.unitSymbols.hours',
  min: 'format.unitSymbols.minutes',
  bpm: 'format.unitSymbols.beatsPerMinute',
  'br/min': 'format.unitSymbols.breathsPerMinute',
  st: 'format.unitSymbols.stone',
  lb: 'format.unitSymbols.pounds',
  ft: 'format.unitSymbols.feet',
  in: 'format.unitSymbols.inches',
  mi: 'format.unitSymbols.miles',
  'fl. oz.': 'format.unitSymbols.fluidOunces',
};

export function isCountUnit(unit: DisplayUnit): unit is 'steps' | 'floors' | 'pushes' {
  return unit === 'steps' || unit === 'floors' || unit === 'pushes';
}

function joinParts(parts: ValuePart[]): string {
  return parts.map(({ number, unit }) => `${number} ${unit}`.trim()).join(' ');
}

export function createValueFormatter(
  translate: Translate,
  formatNumber: (value: number) => string,
  units: UnitPreferences,
): ValueFormatter {
  function formatUnit(unit: DisplayUnit, count = PLURAL_COUNT): string {
    if (isCountUnit(unit)) return translate(`format.countUnits.${unit}`, { count });
    const symbolKey = SYMBOL_KEYS[unit];
    return symbolKey ? translate(symbolKey) : unit;
  }

  function createPart(value: number, unit: DisplayUnit): ValuePart {
    return { number: formatNumber(value), unit: formatUnit(unit, value) };
  }

  function createCompoundParts(
    minorTotal: number,
    { majorUnit, minorUnit, minorPerMajor }: CompoundUnit,
  ): ValuePart[] {
    if (minorTotal < minorPerMajor) return [createPart(minorTotal, minorUnit)];
    const majorPart = createPart(Math.floor(minorTotal / minorPerMajor), majorUnit);
    const remainder = minorTotal % minorPerMajor;
    return remainder === 0 ? [majorPart] : [majorPart, createPart(remainder, minorUnit)];
  }

  function createParts(
    metric: MetricDef,
    catalogValue: number,
    unit = getPreferredUnit(metric, units),
  ): ValuePart[] {
    const compoundUnit = COMPOUND_UNITS[unit];
    if (compoundUnit) {
      const minorTotal = convertCatalogValue(metric, catalogValue, compoundUnit.minorUnit);
      return createCompoundParts(Math.round(minorTotal), compoundUnit);
    }
    const displayUnits = metric.unitGroup ? { ...units, [metric.unitGroup]: unit } : units;
    const quantity = createQuantity(metric, catalogValue, displayUnits);
    return [createPart(quantity.value, quantity.unit)];
  }

  function formatValueParts(metric: MetricDef, catalogValue: number, unit?: Unit): ValuePart[] {
    const parts = createParts(metric, catalogValue, unit);
    return isCountUnit(metric.unit) ? parts.map((part) => ({ ...part, unit: '' })) : parts;
  }

  function formatRange(metric: MetricDef, range: ValueRange, unit?: Unit): string {
    const minParts = createParts(metric, range.min, unit);
    const maxParts = createParts(metric, range.max, unit);
    const hasOneUnit = new Set([...minParts, ...maxParts].map((part) => part.unit)).size === 1;
    const minNumber = minParts[0]?.number;
    const minText = hasOneUnit || minNumber === formatNumber(0) ? minNumber : joinParts(minParts);
    return `${minText}–${joinParts(maxParts)}`;
  }

  return {
    formatUnit,
    formatValueParts,
    formatValue: (metric, value, unit) => joinParts(formatValueParts(metric, value, unit)),
    formatValueWithUnit: (metric, value, unit) => joinParts(createParts(metric, value, unit)),
    formatDuration: (minutes) =>
      joinParts(createCompoundParts(Math.round(minutes), HOURS_AND_MINUTES)),
    formatRange,
  };
}
