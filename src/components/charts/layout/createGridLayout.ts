import {
  createBucketScale,
  createHorizontalLine,
  createValueScale,
  type Point,
} from '@/components/charts/chartGeometry';
import type { Bucket } from '@/metrics/Sample';

import type { AxisLabel, ChartLayout, GridSeries, LayoutOptions, ScrubTarget } from './ChartLayout';
import { createGridMarks } from './createGridMarks';
import { createGridLabels } from './timeAxis';
import { createValueTicks, getAxisRange } from './valueAxis';

const MIN_LABEL_DISTANCE = 14;

function describeBucket(
  bucket: Bucket,
  { bucketSize }: GridSeries,
  { metric, localizer }: LayoutOptions,
): Pick<ScrubTarget, 'title' | 'detail'> {
  const { translate, formatTime, formatValue, formatValueWithUnit, formatRange } = localizer;
  const title = translate('metricDetail.chart.tooltip', {
    value: formatValueWithUnit(metric, bucket.value),
    time: formatTime(bucket.startTime, bucketSize === 'hour' ? 'time' : 'shortDate'),
  });
  if (formatValue(metric, bucket.min) === formatValue(metric, bucket.max)) return { title };
  return {
    title,
    detail: translate('metricDetail.chart.spread', { range: formatRange(metric, bucket) }),
  };
}

/** Adds the average line's label, and removes the tick labels that it would overlap. */
function addAverageLabel(tickLabels: AxisLabel[], averageY: number, text: string): AxisLabel[] {
  return [
    ...tickLabels.filter(({ position }) => Math.abs(position - averageY) >= MIN_LABEL_DISTANCE),
    { position: averageY, text, isEmphasized: true },
  ];
}

/** Lays out a line, bars or stacked bars over the series' hours or days. */
export function createGridLayout(series: GridSeries, options: LayoutOptions): ChartLayout {
  const { metric, localizer, plotArea } = options;
  const axisRange = getAxisRange(metric, series);
  const valueScale = createValueScale(axisRange, plotArea);
  const bucketScale = createBucketScale(series.intervals.length, plotArea);
  const getPoint = (bucket: Bucket): Point => ({
    x: bucketScale(series.intervals.findIndex(({ endTime }) => bucket.startTime < endTime)),
    y: valueScale(bucket.value),
  });

  const tickLabels = createValueTicks(metric, axisRange, localizer).map(({ value, text }) => ({
    position: valueScale(value),
    text,
  }));
  const hasAverageLine = series.kind !== 'line' && series.buckets.length > 1;
  const averageY = valueScale(series.summary.average);

  return {
    marks: createGridMarks(series, { plotArea, axisMax: axisRange.max, valueScale, getPoint }),
    gridLines: tickLabels.map(({ position }) => createHorizontalLine(position, plotArea)),
    averageY: hasAverageLine ? averageY : null,
    valueLabels: hasAverageLine
      ? addAverageLabel(tickLabels, averageY, localizer.translate('metricDetail.chart.averageLine'))
      : tickLabels,
    timeLabels: createGridLabels(series, bucketScale, options),
    targets: series.buckets.map((bucket) => ({
      ...getPoint(bucket),
      width: 0,
      ...describeBucket(bucket, series, options),
    })),
  };
}
