import { MINUTE_MS } from './durations';
import { getDayStart } from './localDay';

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
