import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import type { Interval } from './intervals';

/** Returns the start of the local day that is `dayOffset` calendar days after the one of `time`. */
export function getDayStart(time: number, timeZone: string, dayOffset = 0): number {
  return startOfDay(addDays(new TZDate(time, timeZone), dayOffset)).getTime();
}

/** Returns the local date of `time` as "yyyy-MM-dd", which sorts chronologically. */
export function getLocalDate(time: number, timeZone: string): string {
  return formatISO(new TZDate(time, timeZone), { representation: 'date' });
}

/** Hermes on iOS rejects valid IANA names that Apple does not list, such as "US/Eastern". */
export function isSupportedTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

/** Every UTC offset is a multiple of this, so all times in one quarter hour share a local day. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

const dayStartCache = new Map<string, number>();

/** Memoizes `getDayStart`, which is slow and which every metric calls for the same few days. */
export function getCachedDayStart(time: number, timeZone: string, dayOffset: number): number {
  const cacheKey = `${timeZone} ${Math.floor(time / QUARTER_HOUR_MS)} ${dayOffset}`;
  const dayStart = dayStartCache.get(cacheKey) ?? getDayStart(time, timeZone, dayOffset);
  dayStartCache.set(cacheKey, dayStart);
  return dayStart;
}

/** Returns the interval of `dayCount` whole local days, the last of which contains `time`. */
export function getTrailingDays(time: number, dayCount: number, timeZone: string): Interval {
  return {
    startTime: getCachedDayStart(time, timeZone, 1 - dayCount),
    endTime: getCachedDayStart(time, timeZone, 1),
  };
}

/** Returns the start of the local hour. Some zones are a fraction of an hour from UTC. */
export function getHourStart(time: number, timeZone: string): number {
  return time - ((time - getCachedDayStart(time, timeZone, 0)) % HOUR_MS);
}

/** Returns the time at which clocks show `hour` o'clock on the local `day`. */
export function getTimeAtHour(day: Interval, hour: number, timeZone: string): number {
  const hasOffsetChange = day.endTime - day.startTime !== DAY_MS;
  return hasOffsetChange
    ? setHours(new TZDate(day.startTime, timeZone), hour).getTime()
    : day.startTime + hour * HOUR_MS;
}
