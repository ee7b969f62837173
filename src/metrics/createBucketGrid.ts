import { getDayStart, getTrailingDays } from '@/time/days';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import { createBucketIntervals } from './bucketSamples';
import type { BucketGrid, SeriesRange } from './Series';

const DAY_COUNTS = { '7d': 7, '30d': 30 };

function getTrailingHours(now: number, timeZone: string): Interval {
  // Counted from local midnight, because some zones are a fraction of an hour from UTC.
  const hourStart = now - ((now - getDayStart(now, timeZone)) % HOUR_MS);
  const endTime = hourStart + HOUR_MS;
  return { startTime: endTime - DAY_MS, endTime };
}

export function createBucketGrid(range: SeriesRange, now: number, timeZone: string): BucketGrid {
  const bucketSize = range === '24h' ? 'hour' : 'day';
  const interval =
    range === '24h'
      ? getTrailingHours(now, timeZone)
      : getTrailingDays(now, DAY_COUNTS[range], timeZone);
  return {
    ...interval,
    bucketSize,
    intervals: createBucketIntervals(interval, bucketSize, timeZone),
  };
}
