import { bisector, extent, greatest, group, groups, sum } from 'd3-array';

import { getCachedDayStart } from '@/time/days';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { getOverlapMs, type Interval, mergeIntervals, splitAtBoundaries } from '@/time/intervals';

import type { MetricDef } from './catalog';
import { type Bucket, getSourceKey, type Sample } from './Sample';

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

/** Returns the mean, minimum and maximum of the samples that start in each ascending interval. */
export function averageSamples(
  samples: readonly TimedValue[],
  intervals: readonly Interval[],
): Bucket[] {
  const samplesByIndex = group(samples, ({ startTime }) =>
    endTimeBisector.right(intervals, startTime),
  );
  return intervals.flatMap((interval, index) => {
    const values = (samplesByIndex.get(index) ?? [])
      .filter((sample) => sample.startTime >= interval.startTime)
      .map((sample) => sample.value);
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
  return getOverlapMs(sample, interval) / (endTime - startTime);
}

/** Where several sources cover the same time, keeps only the one that recorded the most. */
function deduplicateSources(samples: readonly Sample[]): readonly TimedValue[] {
  const instantSamples = samples.filter((sample) => sample.startTime === sample.endTime);
  const intervalSamples = samples.filter((sample) => sample.startTime < sample.endTime);
  const sources = groups(intervalSamples, getSourceKey);
  if (sources.length < 2) return samples;

  const intervals = splitAtBoundaries(intervalSamples);
  const sourceTotals = sources.flatMap(([, sourceSamples]) => sumSamples(sourceSamples, intervals));
  const highestTotals = groups(sourceTotals, (total) => total.startTime).flatMap(
    ([, totals]) => greatest(totals, (total) => total.value) ?? [],
  );
  return [...instantSamples, ...highestTotals];
}

/** Computes what the platforms' statistics queries return for `samples`. */
export function computeBuckets(
  metric: MetricDef,
  samples: readonly Sample[],
  intervals: readonly Interval[],
): Bucket[] {
  if (metric.aggregation === 'latest') return averageSamples(samples, intervals);
  if (metric.kind === 'category') return sumSessionMinutes(samples, intervals);
  // A phone and a watch count the same steps, but two apps log different meals.
  const isRecordedTwice = metric.category === 'activity';
  return sumSamples(isRecordedTwice ? deduplicateSources(samples) : samples, intervals);
}
