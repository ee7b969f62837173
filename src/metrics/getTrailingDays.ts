import type { Interval } from '@/time/intervals';
import { getDayStart } from '@/time/localDay';

/** Returns the interval of `dayCount` whole local days, the last of which contains `time`. */
export function getTrailingDays(time: number, dayCount: number, timeZone: string): Interval {
  return {
    startTime: getDayStart(time, timeZone, 1 - dayCount),
    endTime: getDayStart(time, timeZone, 1),
  };
}
