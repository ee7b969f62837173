import { bisector, extent, sum } from 'd3-array';

import { getCachedDayStart } from '@/time/days';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { type Interval, mergeIntervals } from '@/time/intervals';

import type { Bucket } from './Sample';

type BucketSize = 'hour' | 'day' | 'whole';

/** The part of a sample that statistics need. */
export interface TimedValue extends Interval {
  value: number;
}

const endTimeBisector = bisector((interval: Interval) => interval.endTime);

/**
 * Splits `range` into consecutive intervals, the last of which ends with it. For `day`,
 * `range.startTime` is the start of a local day.
 */
export function createBucketIntervals(
  range: Interval,
  bucketSize: BucketSize,
  timeZone: string,
): Interval[] {
  if (bucketSize === 'whole') return [{ startTime: range.startTime, endTime: range.endTime }];

  const intervals: Interval[] = [];
  let startTime = range.startTime;
  while (startTime < range.endTime) {
    const nextStartTime =
      bucketSize === 'hour' ? startTime + HOUR_MS : getCachedDayStart(startTime, timeZone, 1);
    intervals.push({ startTime, endTime: Math.min(nextStartTime, range.endTime) });
    startTime = nextStartTime;
  }
  return intervals;
}

/** Returns, for each of the ascending `intervals`, the items whose end time lies inside it. */
export function groupByEndTime<Item extends Interval>(
  items: readonly Item[],
  intervals: readonly Interval[],
): { interval: Interval; items: Item[] }[] {
  const groups = intervals.map((interval) => ({ interval, items: new Array<Item>() }));
  for (const item of items) {
    const group = groups[endTimeBisector.right(intervals, item.endTime)];
    if (group && group.interval.startTime <= item.endTime) group.items.push(item);
  }
  return groups;
}

/** Returns the mean, minimum and maximum of the samples that end in each ascending interval. */
export function averageSamples(
  samples: readonly TimedValue[],
  intervals: readonly Interval[],
): Bucket[] {
  return groupByEndTime(samples, intervals).flatMap(({ interval, items }) => {
    const values = items.map((sample) => sample.value);
    const [min, max] = extent(values);
    return min === undefined ? [] : { ...interval, value: sum(values) / values.length, min, max };
  });
}

/**
 * Returns the total of each ascending interval that has samples. A sample that spans several
 * intervals is divided in proportion to time.
 */
export function sumSamples(
  samples: readonly TimedValue[],
  intervals: readonly Interval[],
): Bucket[] {
  const totals = new Map<Interval, number>();
  for (const sample of samples) {
    const firstIndex = endTimeBisector.right(intervals, sample.startTime);
    const lastIndex = endTimeBisector.right(intervals, sample.endTime);
    for (const interval of intervals.slice(firstIndex, lastIndex + 1)) {
      const fraction = getOverlapFraction(sample, interval);
      if (fraction > 0) totals.set(interval, (totals.get(interval) ?? 0) + sample.value * fraction);
    }
  }
  return intervals.flatMap((interval) => {
    const total = totals.get(interval);
    return total === undefined ? [] : createTotalBucket(interval, total);
  });
}

/** Returns the minutes of each ascending interval that at least one session covers. */
export function sumSessionMinutes(
  sessions: readonly Interval[],
  intervals: readonly Interval[],
): Bucket[] {
  const mergedSessions = mergeIntervals(sessions).map((session) => ({
    ...session,
    value: (session.endTime - session.startTime) / MINUTE_MS,
  }));
  return sumSamples(mergedSessions, intervals);
}

export function createTotalBucket({ startTime, endTime }: Interval, total: number): Bucket {
  return { startTime, endTime, value: total, min: total, max: total };
}

/** Returns the fraction of `sample` that lies inside `interval`: 0 or 1 for an instant. */
function getOverlapFraction(sample: Interval, interval: Interval): number {
  const { startTime, endTime } = sample;
  if (startTime === endTime) {
    return startTime >= interval.startTime && startTime < interval.endTime ? 1 : 0;
  }
  const overlapMs = Math.min(endTime, interval.endTime) - Math.max(startTime, interval.startTime);
  return Math.max(overlapMs, 0) / (endTime - startTime);
}
