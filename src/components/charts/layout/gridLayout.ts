import {
  type Bar,
  createBars,
  createBucketScale,
  createHorizontalLine,
  createValueScale,
  type Point,
  type Rectangle,
  type Scale,
} from '@/components/charts/chartGeometry';
import { STACKED_STAGES } from '@/components/charts/sleepStages';
import type { Bucket, SleepStage } from '@/metrics/Sample';
import type { SleepBucket } from '@/metrics/Series';

import type {
  AxisLabel,
  ChartLayout,
  ChartMarks,
  GridSeries,
  LayoutOptions,
  ScrubTarget,
} from './ChartLayout';
import { createGridLabels } from './timeAxis';
import { createValueAxis, getAxisRange, type ValueAxis } from './valueAxis';

const MIN_LABEL_DISTANCE = 16;

interface GridGeometry {
  plotArea: Rectangle;
  axisMax: number;
  valueScale: Scale;
  getPoint: (bucket: Bucket) => Point;
}

function createLineMarks(buckets: Bucket[], { getPoint, valueScale }: GridGeometry): ChartMarks {
  const band = buckets.map((bucket) => ({
    x: getPoint(bucket).x,
    topY: valueScale(bucket.max),
    bottomY: valueScale(bucket.min),
  }));
  const hasSpread = buckets.some(({ min, max }) => min < max);
  return { kind: 'line', points: buckets.map(getPoint), band: hasSpread ? band : [] };
}

function splitBarByStage(
  { x, y, width, height }: Bar,
  { stageMinutes, value }: SleepBucket,
): (Rectangle & { stage: SleepStage })[] {
  let nextY = y;
  return STACKED_STAGES.filter((stage) => stageMinutes[stage] > 0).map((stage) => {
    const block = { stage, x, y: nextY, width, height: (height * stageMinutes[stage]) / value };
    nextY += block.height;
    return block;
  });
}

function createGridMarks(series: GridSeries, geometry: GridGeometry): ChartMarks {
  if (series.kind === 'line') return createLineMarks(series.buckets, geometry);

  const values = series.intervals.map(
    ({ startTime }) =>
      series.buckets.find((bucket) => bucket.startTime === startTime)?.value ?? null,
  );
  const bars = createBars(values, geometry.axisMax, geometry.plotArea);
  if (series.kind !== 'stackedBars') return { kind: 'bars', bars };

  const blocks = series.buckets.flatMap((bucket, targetIndex) => {
    const bar = bars[targetIndex];
    return bar ? splitBarByStage(bar, bucket).map((block) => ({ ...block, targetIndex })) : [];
  });
  return { kind: 'stages', blocks, transitions: [] };
}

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

/** Labels the top of the axis, and each round value whose label would not overlap that one. */
function createValueLabels(
  { roundValues, formatTick }: ValueAxis,
  axisMax: number,
  valueScale: Scale,
): AxisLabel[] {
  const createLabel = (value: number): AxisLabel => ({
    position: valueScale(value),
    text: formatTick(value),
  });
  const topLabel = createLabel(axisMax);
  const lowerLabels = roundValues
    .map(createLabel)
    .filter(
      ({ position, text }) =>
        position - topLabel.position >= MIN_LABEL_DISTANCE && text !== topLabel.text,
    );
  return [...lowerLabels, topLabel];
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

  const valueAxis = createValueAxis(metric, axisRange, localizer);
  const valueLabels = createValueLabels(valueAxis, axisRange.max, valueScale);
  const hasAverageLine = series.kind !== 'line' && series.buckets.length > 1;

  return {
    marks: createGridMarks(series, { plotArea, axisMax: axisRange.max, valueScale, getPoint }),
    gridLines: valueLabels.map(({ position }) => createHorizontalLine(position, plotArea)),
    averageY: hasAverageLine ? valueScale(series.summary.average) : null,
    valueLabels,
    unitCaption: valueAxis.unitCaption,
    timeLabels: createGridLabels(series, bucketScale, options),
    targets: series.buckets.map((bucket) => ({
      ...getPoint(bucket),
      width: 0,
      ...describeBucket(bucket, series, options),
    })),
  };
}
