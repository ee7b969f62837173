import { SECOND_MS } from './durations';

/** The source of time. Every time in the app is milliseconds since the Unix epoch. */
export interface Clock {
  getTime(): number;
  /** Returns the phone's current IANA time zone, such as "Europe/Berlin". */
  getTimeZone(): string;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

/** Constructing a DateTimeFormat is slow on Hermes, and every health query needs the time zone. */
const TIME_ZONE_CACHE_MS = SECOND_MS;

let timeZoneCache: { timeZone: string; readAt: number } | undefined;

function getSystemTimeZone(): string {
  const now = Date.now();
  // The difference is negative after the clock was set back.
  if (!timeZoneCache || Math.abs(now - timeZoneCache.readAt) >= TIME_ZONE_CACHE_MS) {
    timeZoneCache = { timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone, readAt: now };
  }
  return timeZoneCache.timeZone;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getTimeZone: getSystemTimeZone,
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
