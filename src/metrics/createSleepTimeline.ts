import { group } from 'd3-array';

import { type Interval, splitAtBoundaries } from '@/time/intervals';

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

/** Returns the stage at a time that all `samples` cover, or undefined without a sample. */
function resolveStage(samples: readonly Sample[]): SleepStage | undefined {
  // A source can record a night as one `asleep` sample that its own `awake` samples interrupt.
  const isInterrupted = ({ sleepStage, sourceName }: Sample): boolean =>
    sleepStage === 'asleep' &&
    samples.some((sample) => sample.sleepStage === 'awake' && sample.sourceName === sourceName);
  return STAGE_PRECEDENCE.find((stage) =>
    samples.some((sample) => sample.sleepStage === stage && !isInterrupted(sample)),
  );
}

/** Combines the sleep samples of all sources into ascending segments that do not overlap. */
export function createSleepTimeline(samples: readonly Sample[]): SleepSegment[] {
  const samplesByStartTime = group(samples, (sample) => sample.startTime);
  const segments: SleepSegment[] = [];
  let activeSamples: Sample[] = [];
  for (const { startTime, endTime } of splitAtBoundaries(samples)) {
    activeSamples = [...activeSamples, ...(samplesByStartTime.get(startTime) ?? [])].filter(
      (sample) => sample.endTime > startTime,
    );
    const stage = resolveStage(activeSamples);
    if (!stage) continue;

    const previous = segments.at(-1);
    if (previous?.stage === stage && previous.endTime === startTime) previous.endTime = endTime;
    else segments.push({ startTime, endTime, stage });
  }
  return segments;
}
