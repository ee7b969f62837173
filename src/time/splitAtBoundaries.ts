import { pairs, sort } from 'd3-array';

import type { Interval } from './intervals';

/** Returns the consecutive intervals between all distinct start and end times of `intervals`. */
export function splitAtBoundaries(intervals: readonly Interval[]): Interval[] {
  const boundaries = new Set<number>();
  for (const { startTime, endTime } of intervals) boundaries.add(startTime).add(endTime);
  return pairs(sort(boundaries), (startTime, endTime) => ({ startTime, endTime }));
}
