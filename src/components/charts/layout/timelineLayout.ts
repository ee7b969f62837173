import { pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { createHorizontalLine, type LineSegment } from '@/components/charts/chartGeometry';
import { getTimelineStages } from '@/components/charts/sleepStages';
import type { SleepStage } from '@/metrics/Sample';
import type { SleepSegment } from '@/metrics/sleepTimeline';
import { getUnionMinutes } from '@/time/intervals';

import type {
  ChartLayout,
  LayoutOptions,
  ScrubTarget,
  StageBlock,
  TimelineSeries,
} from './ChartLayout';
import { createHourLabels } from './timeAxis';

const BLOCK_HEIGHT = 22;
/** Keeps a one-minute awakening visible. */
const MIN_BLOCK_WIDTH = 2;

function describeSegment(
  segment: SleepSegment,
  { metric, localizer }: LayoutOptions,
): Pick<ScrubTarget, 'title' | 'detail'> {
  const { translate, formatTime, formatValue } = localizer;
  return {
    title: translate('metricDetail.chart.stageTooltip', {
      stage: translate(`metric.sleepStages.${segment.stage}`),
      duration: formatValue(metric, getUnionMinutes([segment])),
    }),
    detail: translate('metricDetail.chart.period', {
      start: formatTime(segment.startTime, 'time'),
      end: formatTime(segment.endTime, 'time'),
    }),
  };
}

/** Lays out one night with a row for each stage that occurs in it. */
export function createTimelineLayout(series: TimelineSeries, options: LayoutOptions): ChartLayout {
  const { localizer, plotArea } = options;
  const { segments, startTime, endTime } = series;
  const stages = getTimelineStages(series);
  const timeScale = scaleLinear([startTime, endTime], [plotArea.x, plotArea.x + plotArea.width]);
  const getRowY = (stage: SleepStage): number =>
    plotArea.y + (plotArea.height * (stages.indexOf(stage) + 0.5)) / stages.length;

  function createBlock(segment: SleepSegment, targetIndex: number): StageBlock {
    const x = timeScale(segment.startTime);
    const y = getRowY(segment.stage) - BLOCK_HEIGHT / 2;
    const width = Math.max(timeScale(segment.endTime) - x, MIN_BLOCK_WIDTH);
    return { stage: segment.stage, targetIndex, x, y, width, height: BLOCK_HEIGHT };
  }

  function createTarget(segment: SleepSegment, index: number): ScrubTarget {
    const { x, y, width } = createBlock(segment, index);
    return { x: x + width / 2, y, width, ...describeSegment(segment, options) };
  }

  const transitions = pairs(segments)
    .filter(([previous, next]) => previous.endTime === next.startTime)
    .map(([previous, next]): LineSegment => [
      { x: timeScale(previous.endTime), y: getRowY(previous.stage) },
      { x: timeScale(next.startTime), y: getRowY(next.stage) },
    ]);

  return {
    marks: { kind: 'stages', blocks: segments.map(createBlock), transitions },
    gridLines: stages.map((stage) => createHorizontalLine(getRowY(stage), plotArea)),
    averageY: null,
    valueLabels: stages.map((stage) => ({
      position: getRowY(stage),
      text: localizer.translate(`metric.sleepStages.${stage}`),
    })),
    unitCaption: '',
    timeLabels: createHourLabels(series, timeScale, options),
    targets: segments.map(createTarget),
  };
}
