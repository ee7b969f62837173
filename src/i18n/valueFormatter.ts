import type { MetricDef } from '@/metrics/catalog';
import type { ValueRange } from '@/metrics/MetricProperties';
import { createQuantity, type Unit, type UnitPreferences } from '@/metrics/units';

import type { Translate } from './translation';

/** A formatted number and its unit, for drawing them at different sizes. */
export interface ValuePart {
  number: string;
  unit: string;
}

/** Formats values given in catalog units, in the user's units and language. */
export interface ValueFormatter {
  /** Returns the label of `unit` for an amount of `count`: "kg", "step", "steps". */
  formatUnit: (unit: Unit, count?: number) => string;
  /** For a value beside its metric's name: a count has no unit, and 444 min is "7 h", "24 min". */
  formatValueParts: (metric: MetricDef, catalogValue: number) => ValuePart[];
  /** Joins `formatValueParts`: "8,432", "68 bpm", "7 h 24 min". */
  formatValue: (metric: MetricDef, catalogValue: number) => string;
  /** Like `formatValue`, and a count has its unit too: "8,432 steps". */
  formatValueWithUnit: (metric: MetricDef, catalogValue: number) => string;
  /** Returns "66–78 kg". */
  formatRange: (metric: MetricDef, range: ValueRange) => string;
}

export const MINUTES_PER_HOUR = 60;

/** An amount that selects the general plural form in every supported language. */
const PLURAL_COUNT = 100;

export function isCountUnit(unit: Unit): unit is 'steps' | 'floors' | 'pushes' {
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
  function formatUnit(unit: Unit, count = PLURAL_COUNT): string {
    if (isCountUnit(unit)) return translate(`format.countUnits.${unit}`, { count });
    return unit === 'min' ? translate('format.minuteSymbol') : unit;
  }

  function createPart(value: number, unit: Unit): ValuePart {
    return { number: formatNumber(value), unit: formatUnit(unit, value) };
  }

  function createParts(metric: MetricDef, catalogValue: number): ValuePart[] {
    const { value, unit } = createQuantity(metric, catalogValue, units);
    if (unit !== 'min' || value < MINUTES_PER_HOUR) return [createPart(value, unit)];

    const hours = Math.floor(value / MINUTES_PER_HOUR);
    const minutes = value % MINUTES_PER_HOUR;
    const hourPart = { number: formatNumber(hours), unit: translate('format.hourSymbol') };
    return minutes === 0 ? [hourPart] : [hourPart, createPart(minutes, unit)];
  }

  function formatValueParts(metric: MetricDef, catalogValue: number): ValuePart[] {
    const parts = createParts(metric, catalogValue);
    return isCountUnit(metric.unit) ? parts.map((part) => ({ ...part, unit: '' })) : parts;
  }

  return {
    formatUnit,
    formatValueParts,
    formatValue: (metric, catalogValue) => joinParts(formatValueParts(metric, catalogValue)),
    formatValueWithUnit: (metric, catalogValue) => joinParts(createParts(metric, catalogValue)),
    formatRange(metric, range) {
      const min = createQuantity(metric, range.min, units);
      const max = createQuantity(metric, range.max, units);
      return `${formatNumber(min.value)}–${joinParts([createPart(max.value, max.unit)])}`;
    },
  };
}
