import { group, groups, least, sort, sum } from 'd3-array';

import { MINUTE_MS } from '@/time/durations';
import { type Interval, splitAtBoundaries } from '@/time/intervals';

import { getSourceKey, type Sample, type SleepStage } from './Sample';

export interface SleepSegment extends Interval {
  stage: SleepStage;
}

const SPECIFIC_STAGES: readonly SleepStage[] = ['deep', 'rem', 'light'];
export const ASLEEP_STAGES: readonly SleepStage[] = [...SPECIFIC_STAGES, 'asleep'];

/**
 * Where one source's samples overlap, the earlier stage counts. `awake` precedes `asleep` because a
 * source can record a night as one `asleep` sample that its `awake` samples interrupt.
 */
const STAGE_PRECEDENCE: readonly SleepStage[] = [...SPECIFIC_STAGES, 'awake', 'asleep'];

interface RankedSegment extends SleepSegment {
  /** Where segments overlap, the one with the lowest rank counts. */
  rank: number;
}

function rankSample(sample: Sample, sourceIndex: number): RankedSegment {
  const { startTime, endTime, sleepStage: stage = 'asleep' } = sample;
  const rank =
    stage === 'inBed'
      ? Infinity
      : sourceIndex * STAGE_PRECEDENCE.length + STAGE_PRECEDENCE.indexOf(stage);
  return { startTime, endTime, stage, rank };
}

/**
 * Combines each source's samples into ascending segments that do not overlap. A source counts
 * wherever no earlier one in `sources` has an asleep or awake sample.
 */
export function createSleepTimeline(sources: readonly (readonly Sample[])[]): SleepSegment[] {
  const rankedSegments = sources.flatMap((samples, sourceIndex) =>
    samples.map((sample) => rankSample(sample, sourceIndex)),
  );
  const segmentsByStartTime = group(rankedSegments, (segment) => segment.startTime);
  const timeline: SleepSegment[] = [];
  let activeSegments: RankedSegment[] = [];
  for (const { startTime, endTime } of splitAtBoundaries(rankedSegments)) {
    activeSegments = [...activeSegments, ...(segmentsByStartTime.get(startTime) ?? [])].filter(
      (segment) => segment.endTime > startTime,
    );
    const stage = least(activeSegments, (segment) => segment.rank)?.stage;
    if (!stage) continue;

    const lastSegment = timeline.at(-1);
    if (lastSegment?.stage === stage && lastSegment.endTime === startTime) {
      lastSegment.endTime = endTime;
    } else {
      timeline.push({ startTime, endTime, stage });
    }
  }
  return timeline;
}

export function getStageMinutes(
  timeline: readonly SleepSegment[],
  stages: readonly SleepStage[],
): number {
  const segments = timeline.filter((segment) => stages.includes(segment.stage));
  return sum(segments, ({ startTime, endTime }) => endTime - startTime) / MINUTE_MS;
}

export function hasSpecificStages(timeline: readonly SleepSegment[]): boolean {
  return timeline.some((segment) => SPECIFIC_STAGES.includes(segment.stage));
}

/** Groups one night's samples by source: those with stages first, then by minutes asleep. */
export function rankSleepSources(samples: readonly Sample[]): Sample[][] {
  const sampleGroups = groups(samples, getSourceKey);
  if (sampleGroups.length === 1) return [[...samples]];

  const sources = sampleGroups.map(([sourceKey, sourceSamples]) => ({
    sourceKey,
    sourceSamples,
    timeline: createSleepTimeline([sourceSamples]),
  }));
  const rankedSources = sort(
    sources,
    ({ timeline }) => !hasSpecificStages(timeline),
    ({ timeline }) => -getStageMinutes(timeline, ASLEEP_STAGES),
    ({ sourceKey }) => sourceKey,
  );
  return rankedSources.map((source) => source.sourceSamples);
}
