import {
  type Bar,
  createBars,
  type Point,
  type Rectangle,
  type Scale,
} from '@/components/charts/chartGeometry';
import { STACKED_STAGES } from '@/components/charts/sleepStages';
import type { Bucket, SleepStage } from '@/metrics/Sample';
import type { SleepBucket } from '@/metrics/Series';

import type { ChartMarks, GridSeries } from './ChartLayout';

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

export function createGridMarks(series: GridSeries, geometry: GridGeometry): ChartMarks {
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
