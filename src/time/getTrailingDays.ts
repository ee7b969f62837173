import { getCachedDayStart } from './getCachedDayStart';
import type { Interval } from './intervals';

/** Returns the interval of `dayCount` whole local days, the last of which contains `time`. */
export function getTrailingDays(time: number, dayCount: number, timeZone: string): Interval {
  return {
    startTime: getCachedDayStart(time, timeZone, 1 - dayCount),
    endTime: getCachedDayStart(time, timeZone, 1),
  };
}
