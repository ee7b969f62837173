import { pairs, sort, sum } from 'd3-array';

import { MINUTE_MS } from './durations';

/** A half-open time range: `startTime` is included and `endTime` is not. */
export interface Interval {
  startTime: number;
  endTime: number;
}

/** Returns the union of `intervals` in ascending order, joining those at most `maxGapMs` apart. */
export function mergeIntervals(intervals: readonly Interval[], maxGapMs = 0): Interval[] {
  const merged: Interval[] = [];
  for (const { startTime, endTime } of sort(intervals, (interval) => interval.startTime)) {
    const previous = merged.at(-1);
    if (previous && startTime - previous.endTime <= maxGapMs) {
      previous.endTime = Math.max(previous.endTime, endTime);
    } else {
      merged.push({ startTime, endTime });
    }
  }
  return merged;
}

/** Returns the length of the union of `intervals`, so overlapping time counts once. */
export function getUnionMinutes(intervals: readonly Interval[]): number {
  return (
    sum(mergeIntervals(intervals), ({ startTime, endTime }) => endTime - startTime) / MINUTE_MS
  );
}

/** Returns the consecutive intervals between all distinct start and end times of `intervals`. */
export function splitAtBoundaries(intervals: readonly Interval[]): Interval[] {
  const boundaries = new Set<number>();
  for (const { startTime, endTime } of intervals) boundaries.add(startTime).add(endTime);
  return pairs(sort(boundaries), (startTime, endTime) => ({ startTime, endTime }));
}

/** Returns the length of the time that both intervals cover. */
export function getOverlapMs(first: Interval, second: Interval): number {
  const startTime = Math.max(first.startTime, second.startTime);
  return Math.max(0, Math.min(first.endTime, second.endTime) - startTime);
}

/** Returns the interval from the first start to the last end of the ascending `intervals`. */
export function getSpan(intervals: readonly Interval[]): Interval | null {
  const firstInterval = intervals.at(0);
  const lastInterval = intervals.at(-1);
  if (!firstInterval || !lastInterval) return null;
  return { startTime: firstInterval.startTime, endTime: lastInterval.endTime };
}
