import { bisector, greatest, pairs } from 'd3-array';

import { getCachedDayStart, getTimeAtHour } from '@/time/days';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { getSpan, type Interval, mergeIntervals } from '@/time/intervals';

import { createBucketIntervals } from './buckets';
import { getMetric, type MetricDef, type MetricKey } from './catalog';
import type { Sample, SleepStage } from './Sample';
import {
  ASLEEP_STAGES,
  createSleepTimeline,
  getStageMinutes,
  hasSpecificStages,
  rankSleepSources,
  type SleepSegment,
} from './sleepTimeline';

/**
 * A night or a day sleep, from falling asleep to waking; for time in bed, from lying down to
 * rising.
 */
export interface SleepPeriod extends Interval {
  /** Includes the awake or in-bed segment that adjoins either end of the period. */
  segments: SleepSegment[];
  /** The `sourceName` of the highest-ranked source. */
  sourceName: string | null;
  isOwn: boolean;
}

/** A local day and the sleep period that is its reading. */
export interface SleepDay {
  day: Interval;
  period: SleepPeriod;
}

/** Sleep that resumes within this time continues the same period. */
const MAX_SLEEP_GAP_MS = 2 * HOUR_MS;

/** All sleep periods that overlap these local hours are one night. */
const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 8;

/** Separates a shift worker's main sleep from a nap. */
const MIN_DAY_SLEEP_MINUTES = 180;

/** A longer sample is implausible, and would join all the nights that it covers. */
const MAX_SAMPLE_DURATION_MS = getMetric('sleep_duration').plausibleRange.max * MINUTE_MS;

const IN_BED_STAGES: readonly SleepStage[] = [...ASLEEP_STAGES, 'awake', 'inBed'];

export const STAGE_BY_METRIC: Partial<Record<MetricKey, SleepStage>> = {
  sleep_deep: 'deep',
  sleep_rem: 'rem',
  sleep_light: 'light',
  sleep_awake: 'awake',
};

/**
 * The end times of the sleep that is dated `day`: after 22:00 of the previous day, until its own.
 */
interface SleepDate extends Interval {
  day: Interval;
  nightEndTime: number;
}

const endTimeBisector = bisector((interval: Interval) => interval.endTime);

/**
 * Returns the `items`, which ascend by end time, that end after `since` and no later than `until`.
 */
function sliceByEndTime<Item extends Interval>(
  items: readonly Item[],
  since: number,
  until: number,
): Item[] {
  return items.slice(endTimeBisector.right(items, since), endTimeBisector.right(items, until));
}

/** Time in bed has its own periods, because a phone without a watch records no asleep stage. */
function getPeriodStages(metric: MetricDef): readonly SleepStage[] {
  return metric.key === 'time_in_bed' ? IN_BED_STAGES : ASLEEP_STAGES;
}

function createSleepDates(range: Interval, timeZone: string): SleepDate[] {
  const startTime = getCachedDayStart(range.startTime, timeZone, -1);
  const days = createBucketIntervals({ ...range, startTime }, 'day', timeZone);
  return pairs(days, (previousDay, day) => ({
    startTime: getTimeAtHour(previousDay, NIGHT_START_HOUR, timeZone),
    endTime: getTimeAtHour(day, NIGHT_START_HOUR, timeZone),
    day,
    nightEndTime: getTimeAtHour(day, NIGHT_END_HOUR, timeZone),
  }));
}

/** Returns the period within `span`, or null when higher-ranked sources record it all as awake. */
function createPeriod(
  samples: readonly Sample[],
  stages: readonly SleepStage[],
  span: Interval,
): SleepPeriod | null {
  // The margins hold the adjoining awake and in-bed samples, and no sleep of another period.
  const startTime = span.startTime - MAX_SLEEP_GAP_MS;
  const endTime = span.endTime + MAX_SLEEP_GAP_MS;
  const nearbySamples = sliceByEndTime(samples, startTime, endTime + MAX_SAMPLE_DURATION_MS);
  const sources = rankSleepSources(nearbySamples.filter((sample) => sample.startTime < endTime));
  const timeline = createSleepTimeline(sources);

  const period = getSpan(timeline.filter((segment) => stages.includes(segment.stage)));
  const topSample = sources[0]?.[0];
  if (!period || !topSample) return null;
  const segments = timeline.filter(
    (segment) => segment.startTime <= period.endTime && segment.endTime >= period.startTime,
  );
  return { ...period, segments, sourceName: topSample.sourceName, isOwn: topSample.isOwn };
}

/** Returns, for each of `dates`, its night or its longer day sleep, or undefined without either. */
function findMainPeriods(
  samples: readonly Sample[],
  stages: readonly SleepStage[],
  dates: readonly SleepDate[],
): (SleepPeriod | undefined)[] {
  const getMinutes = (period: SleepPeriod): number => getStageMinutes(period.segments, stages);
  const spans = mergeIntervals(
    samples.filter(({ sleepStage }) => sleepStage && stages.includes(sleepStage)),
    MAX_SLEEP_GAP_MS,
  );
  return dates.map((date) => {
    const dateSpans = sliceByEndTime(spans, date.startTime, date.endTime);
    const nightSpan = getSpan(dateSpans.filter((span) => span.startTime < date.nightEndTime));
    const night = nightSpan && createPeriod(samples, stages, nightSpan);
    const daySleeps = dateSpans
      .filter((span) => span.startTime >= date.nightEndTime)
      .flatMap((span) => createPeriod(samples, stages, span) ?? [])
      .filter((period) => getMinutes(period) >= MIN_DAY_SLEEP_MINUTES);
    return greatest(night ? [night, ...daySleeps] : daySleeps, getMinutes);
  });
}

/**
 * Returns the days of `range`, which consists of whole local days, that have a sleep reading. Own
 * samples count only for a day on which no other source has one. `samples` ascend by end time.
 */
export function findSleepDays(
  metric: MetricDef,
  samples: readonly Sample[],
  range: Interval,
  timeZone: string,
): SleepDay[] {
  const stages = getPeriodStages(metric);
  const dates = createSleepDates(range, timeZone);
  const plausibleSamples = samples.filter(
    ({ startTime, endTime }) =>
      startTime < endTime && endTime - startTime <= MAX_SAMPLE_DURATION_MS,
  );
  const recordedSamples = plausibleSamples.filter((sample) => !sample.isOwn);
  const ownSamples = plausibleSamples.filter((sample) => sample.isOwn);
  const recordedPeriods = findMainPeriods(recordedSamples, stages, dates);
  const ownPeriods = findMainPeriods(ownSamples, stages, dates);
  return dates.flatMap(({ day }, index) => {
    const period = recordedPeriods[index] ?? ownPeriods[index];
    return period ? { day, period } : [];
  });
}

/** Returns a sleep metric's total for `period`, or null for a stage that no source recorded. */
export function getSleepMinutes(metric: MetricDef, { segments }: SleepPeriod): number | null {
  const stage = STAGE_BY_METRIC[metric.key];
  if (!stage) return getStageMinutes(segments, getPeriodStages(metric));

  const minutes = getStageMinutes(segments, [stage]);
  return minutes > 0 || hasSpecificStages(segments) ? minutes : null;
}
