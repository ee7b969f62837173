import { bisector, groups, sort } from 'd3-array';

import { type Interval, mergeIntervals } from '@/time/intervals';

import type { Sample, SleepStage } from './Sample';

export interface SleepSegment extends Interval {
  stage: SleepStage;
}

/** Where sources disagree the earlier stage counts, so the stages add up to the sleep duration. */
const STAGE_PRECEDENCE: readonly SleepStage[] = [
  'deep',
  'rem',
  'light',
  'asleep',
  'awake',
  'inBed',
];

const startTimeBisector = bisector((interval: Interval) => interval.startTime);
const endTimeBisector = bisector((interval: Interval) => interval.endTime);

/** Returns the parts of the union of `intervals` that no interval in `exclusions` covers. */
function subtractIntervals(
  intervals: readonly Interval[],
  exclusions: readonly Interval[],
): Interval[] {
  const gaps = mergeIntervals(exclusions);
  const parts: Interval[] = [];
  for (const interval of mergeIntervals(intervals)) {
    const overlappingGaps = gaps.slice(
      endTimeBisector.right(gaps, interval.startTime),
      startTimeBisector.left(gaps, interval.endTime),
    );
    let startTime = interval.startTime;
    for (const gap of overlappingGaps) {
      parts.push({ startTime, endTime: gap.startTime });
      startTime = gap.endTime;
    }
    parts.push({ startTime, endTime: interval.endTime });
  }
  return parts.filter((part) => part.startTime < part.endTime);
}

function filterByStage(samples: readonly Sample[], stage: SleepStage): Sample[] {
  return samples.filter((sample) => sample.sleepStage === stage);
}

function getStageIntervals(samples: readonly Sample[], stage: SleepStage): Interval[] {
  if (stage !== 'asleep') return filterByStage(samples, stage);
  // A source can record a night as one sample that its own awake samples overlap.
  return groups(samples, (sample) => sample.sourceName).flatMap(([, sourceSamples]) =>
    subtractIntervals(filterByStage(sourceSamples, stage), filterByStage(sourceSamples, 'awake')),
  );
}

/** Combines the sleep samples of all sources into ascending segments that do not overlap. */
export function createSleepTimeline(samples: readonly Sample[]): SleepSegment[] {
  let segments: SleepSegment[] = [];
  for (const stage of STAGE_PRECEDENCE) {
    const intervals = subtractIntervals(getStageIntervals(samples, stage), segments);
    segments = segments.concat(intervals.map((interval) => ({ ...interval, stage })));
  }
  return sort(segments, (segment) => segment.startTime);
}
