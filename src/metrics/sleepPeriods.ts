import { greatest, groups, sum } from 'd3-array';

import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { type Interval, mergeIntervals } from '@/time/intervals';

import { groupByEndTime } from './bucketSamples';
import type { MetricDef, MetricKey } from './catalog';
import { createSleepTimeline, type SleepSegment } from './createSleepTimeline';
import type { Sample, SleepStage } from './Sample';

/** One night or nap, from falling asleep to waking. For time in bed, from lying down to rising. */
export interface SleepPeriod extends Interval {
  /** Includes the awake or in-bed segment that adjoins either end of the period. */
  segments: SleepSegment[];
  /** The `sourceName` of the period's newest sample. */
  sourceName: string | null;
  isOwn: boolean;
}

/** A local day and the sleep period that counts for it. */
export interface SleepDay {
  day: Interval;
  period: SleepPeriod;
}

/** Separates an interruption of one night from the start of a nap. */
const MAX_SLEEP_GAP_MS = 2 * HOUR_MS;

const SPECIFIC_STAGES: readonly SleepStage[] = ['deep', 'rem', 'light'];
const ASLEEP_STAGES: readonly SleepStage[] = [...SPECIFIC_STAGES, 'asleep'];
const IN_BED_STAGES: readonly SleepStage[] = [...ASLEEP_STAGES, 'awake', 'inBed'];

export const STAGE_BY_METRIC: Partial<Record<MetricKey, SleepStage>> = {
  sleep_deep: 'deep',
  sleep_rem: 'rem',
  sleep_light: 'light',
  sleep_awake: 'awake',
};

/** Time in bed has its own periods, because a phone without a watch records no asleep stage. */
function getPeriodStages(metric: MetricDef): readonly SleepStage[] {
  return metric.key === 'time_in_bed' ? IN_BED_STAGES : ASLEEP_STAGES;
}

function findPeriods(samples: readonly Sample[], stages: readonly SleepStage[]): SleepPeriod[] {
  const timeline = createSleepTimeline(samples);
  const countedSegments = timeline.filter((segment) => stages.includes(segment.stage));
  const countedSamples = samples.filter(
    ({ sleepStage }) => sleepStage && stages.includes(sleepStage),
  );
  return mergeIntervals(countedSegments, MAX_SLEEP_GAP_MS).map((period) => {
    const intersectsPeriod = ({ startTime, endTime }: Interval): boolean =>
      startTime <= period.endTime && endTime >= period.startTime;
    const newestSample = greatest(
      countedSamples.filter(intersectsPeriod),
      (sample) => sample.endTime,
    );
    return {
      ...period,
      segments: timeline.filter(intersectsPeriod),
      sourceName: newestSample?.sourceName ?? null,
      isOwn: newestSample?.isOwn ?? false,
    };
  });
}

export function getStageMinutes(period: SleepPeriod, stages: readonly SleepStage[]): number {
  const segments = period.segments.filter((segment) => stages.includes(segment.stage));
  return sum(segments, ({ startTime, endTime }) => endTime - startTime) / MINUTE_MS;
}

/**
 * Returns the longest period that ends on each of the ascending `days`, omitting days without one.
 * Own samples count only for a day on which no other source has a period.
 */
export function findSleepDays(
  metric: MetricDef,
  samples: readonly Sample[],
  days: readonly Interval[],
): SleepDay[] {
  const stages = getPeriodStages(metric);
  const allPeriods = groups(samples, (sample) => sample.isOwn).flatMap(([, originSamples]) =>
    findPeriods(originSamples, stages),
  );
  return groupByEndTime(allPeriods, days).flatMap(({ interval: day, items: periods }) => {
    const recordedPeriods = periods.filter((period) => !period.isOwn);
    const candidates = recordedPeriods.length > 0 ? recordedPeriods : periods;
    const period = greatest(candidates, (candidate) => getStageMinutes(candidate, stages));
    return period ? { day, period } : [];
  });
}

/** Returns a sleep metric's total for `period`, or null for a stage that no source recorded. */
export function getSleepMinutes(metric: MetricDef, period: SleepPeriod): number | null {
  const stage = STAGE_BY_METRIC[metric.key];
  if (!stage) return getStageMinutes(period, getPeriodStages(metric));

  const minutes = getStageMinutes(period, [stage]);
  const hasStages = period.segments.some((segment) => SPECIFIC_STAGES.includes(segment.stage));
  return minutes > 0 || hasStages ? minutes : null;
}
