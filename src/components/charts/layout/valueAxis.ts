import { ticks } from 'd3-array';

import type { Localizer } from '@/i18n/localizer';
import { COMPOUND_UNITS, type CompoundUnit } from '@/i18n/valueFormatter';
import type { MetricDef } from '@/metrics/catalog';
import type { ValueRange } from '@/metrics/MetricProperties';
import { applyConversion, findConversion, IDENTITY_CONVERSION } from '@/metrics/unitConversion';
import {
  convertCatalogValue,
  createQuantity,
  getPreferredUnit,
  roundToDecimals,
} from '@/metrics/units';

import type { GridSeries } from './ChartLayout';

const APPROXIMATE_TICK_COUNT = 4;
const MIN_MAJOR_TICK_COUNT = 3;
/** The bounds are rounded, because d3's `ticks` throws for a range as short as 1e-320. */
const BOUND_DECIMALS = 6;
/** The space below a line's minimum, as a fraction of the distance to the axis maximum. */
const LINE_PADDING_RATIO = 0.2;
/** The space below a constant line, as a fraction of its value. */
const CONSTANT_LINE_PADDING_RATIO = 0.05;
/** A shorter axis would have too few whole hours to label. */
const MIN_MINUTES_FOR_HOUR_AXIS = 180;

/** Values are in the metric's catalog unit. */
export interface ValueAxis {
  /** The values that are round in the user's unit, and no finer than its displayed precision. */
  roundValues: number[];
  formatTick: (value: number) => string;
  /** Empty when the ticks include their unit. */
  unitCaption: string;
}

/** The maximum is max(data, `scaleMax`). Bars start at zero, and a line just below its minimum. */
export function getAxisRange(metric: MetricDef, { kind, buckets }: GridSeries): ValueRange {
  const max = Math.max(...buckets.map((bucket) => bucket.max), metric.scaleMax ?? 0);
  if (kind !== 'line') return { min: 0, max };

  const dataMin = Math.min(...buckets.map((bucket) => bucket.min));
  const padding =
    max > dataMin ? (max - dataMin) * LINE_PADDING_RATIO : max * CONSTANT_LINE_PADDING_RATIO;
  return { min: dataMin < 0 ? dataMin : Math.max(dataMin - padding, 0), max };
}

/** Returns round numbers of `unit` inside `axisRange`, each with its value in the catalog unit. */
function createRoundValues(
  metric: MetricDef,
  axisRange: ValueRange,
  unit: string,
): { value: number; displayValue: number }[] {
  const toCatalogUnit = findConversion(unit, metric.unit) ?? IDENTITY_CONVERSION;
  const displayValues = ticks(
    roundToDecimals(convertCatalogValue(metric, axisRange.min, unit), BOUND_DECIMALS),
    roundToDecimals(convertCatalogValue(metric, axisRange.max, unit), BOUND_DECIMALS),
    APPROXIMATE_TICK_COUNT,
  );
  return displayValues.map((displayValue) => ({
    value: applyConversion(displayValue, toCatalogUnit),
    displayValue,
  }));
}

/** An axis in hours, stone or feet. It has ticks between those only when few fit in `axisRange`. */
function createCompoundAxis(
  metric: MetricDef,
  axisRange: ValueRange,
  { majorUnit, minorUnit }: CompoundUnit,
  { formatNumber, formatValueParts }: Localizer,
): ValueAxis {
  function listWholeValues(unit: string): number[] {
    return createRoundValues(metric, axisRange, unit)
      .filter(({ displayValue }) => Number.isInteger(displayValue))
      .map(({ value }) => value);
  }

  /** Omits the second unit, which would take width from the plot: "7 h 27". */
  function formatTick(value: number): string {
    if (value === 0) return formatNumber(0);
    return formatValueParts(metric, value)
      .map(({ number, unit }, index) => (index === 0 ? `${number} ${unit}` : number))
      .join(' ');
  }

  const majorValues = listWholeValues(majorUnit);
  return {
    roundValues:
      majorValues.length >= MIN_MAJOR_TICK_COUNT ? majorValues : listWholeValues(minorUnit),
    formatTick,
    unitCaption: '',
  };
}

export function createValueAxis(
  metric: MetricDef,
  axisRange: ValueRange,
  localizer: Localizer,
): ValueAxis {
  const { units, formatNumber, formatUnit } = localizer;
  const unit = getPreferredUnit(metric, units);
  const compoundUnit = COMPOUND_UNITS[unit];
  const isMinuteAxis = unit === 'min' && axisRange.max < MIN_MINUTES_FOR_HOUR_AXIS;
  if (compoundUnit && !isMinuteAxis) {
    return createCompoundAxis(metric, axisRange, compoundUnit, localizer);
  }

  const getDisplayValue = (value: number): number => createQuantity(metric, value, units).value;
  return {
    roundValues: createRoundValues(metric, axisRange, unit)
      .filter(({ value, displayValue }) => getDisplayValue(value) === displayValue)
      .map(({ value }) => value),
    formatTick: (value) => formatNumber(getDisplayValue(value)),
    unitCaption: formatUnit(unit),
  };
}
