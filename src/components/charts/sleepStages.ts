import type { SleepStage } from '@/metrics/Sample';
import type { SleepBucket } from '@/metrics/Series';
import type { ColorName } from '@/theme/tokens';
import { getUnionMinutes } from '@/time/intervals';

import type { StackedSeries, TimelineSeries } from './layout/ChartLayout';

/** From the top of a chart to its bottom. */
export const STACKED_STAGES = ['rem', 'light', 'deep', 'asleep'] as const;
const TIMELINE_STAGES: readonly SleepStage[] = ['awake', ...STACKED_STAGES, 'inBed'];

export const STAGE_COLORS: Record<SleepStage, ColorName> = {
  awake: 'accent',
  rem: 'sleepRem',
  light: 'sleepLight',
  deep: 'sleepDeep',
  asleep: 'sleep',
  inBed: 'neutral',
};

export function getTimelineStages({ segments }: TimelineSeries): SleepStage[] {
  return TIMELINE_STAGES.filter((stage) => segments.some((segment) => segment.stage === stage));
}

/** Returns each drawn stage's minutes: in the timeline, in `selectedBucket`, or on average. */
export function getStageDurations(
  series: TimelineSeries | StackedSeries,
  selectedBucket?: SleepBucket,
): { stage: SleepStage; minutes: number }[] {
  if (series.kind === 'timeline') {
    return getTimelineStages(series).map((stage) => ({
      stage,
      minutes: getUnionMinutes(series.segments.filter((segment) => segment.stage === stage)),
    }));
  }
  const stages = STACKED_STAGES.filter((stage) =>
    series.buckets.some((bucket) => bucket.stageMinutes[stage] > 0),
  );
  const stageMinutes = selectedBucket?.stageMinutes ?? series.averageStageMinutes;
  return stages.map((stage) => ({ stage, minutes: stageMinutes[stage] }));
}
