import { ticks } from 'd3-array';

import type { Localizer } from '@/i18n/localizer';
import type { MetricDef } from '@/metrics/catalog';
import type { ValueRange } from '@/metrics/MetricProperties';
import { applyConversion, findConversion, IDENTITY_CONVERSION } from '@/metrics/unitConversion';
import { convertCatalogValue, createQuantity, getPreferredUnit } from '@/metrics/units';

import type { GridSeries } from './ChartLayout';

const APPROXIMATE_TICK_COUNT = 4;
/** The space below a line's minimum, as a fraction of the distance to the axis maximum. */
const LINE_PADDING_RATIO = 0.2;
/** The space below a constant line, as a fraction of its value. */
const CONSTANT_LINE_PADDING_RATIO = 0.05;
/** A shorter axis would have too few whole hours to label. */
const MIN_MINUTES_FOR_HOUR_AXIS = 180;

interface ValueTick {
  /** In the metric's catalog unit. */
  value: number;
  text: string;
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
    convertCatalogValue(metric, axisRange.min, unit),
    convertCatalogValue(metric, axisRange.max, unit),
    APPROXIMATE_TICK_COUNT,
  );
  return displayValues.map((displayValue) => ({
    value: applyConversion(displayValue, toCatalogUnit),
    displayValue,
  }));
}

/** Returns ticks that are round in the user's unit and no finer than that unit's precision. */
export function createValueTicks(
  metric: MetricDef,
  axisRange: ValueRange,
  { units, formatNumber, formatValue }: Localizer,
): ValueTick[] {
  if (isHourAxis(metric, axisRange)) {
    return createRoundValues(metric, axisRange, 'h')
      .filter(({ displayValue }) => Number.isInteger(displayValue))
      .map(({ value }) => ({
        value,
        text: value === 0 ? formatNumber(0) : formatValue(metric, value),
      }));
  }
  return createRoundValues(metric, axisRange, getPreferredUnit(metric, units))
    .filter(
      ({ value, displayValue }) => createQuantity(metric, value, units).value === displayValue,
    )
    .map(({ value, displayValue }) => ({ value, text: formatNumber(displayValue) }));
}

/** Returns the caption of the value axis, which is empty when the ticks include their unit. */
export function formatAxisUnit(
  metric: MetricDef,
  series: GridSeries,
  { units, formatUnit }: Localizer,
): string {
  if (isHourAxis(metric, getAxisRange(metric, series))) return '';
  return formatUnit(getPreferredUnit(metric, units));
}

function isHourAxis(metric: MetricDef, axisRange: ValueRange): boolean {
  return metric.unit === 'min' && axisRange.max >= MIN_MINUTES_FOR_HOUR_AXIS;
}
