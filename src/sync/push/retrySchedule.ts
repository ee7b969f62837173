import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

/** With the delays below, a push is retried for about 20 hours. */
export const MAX_ATTEMPT_COUNT = 24;

/** The first delays cover a hub restart; the hourly ones cover an outage at little battery cost. */
const INITIAL_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];

/** Returns the delay that follows the failed attempt number `attemptCount`, counted from 1. */
export function getRetryDelayMs(attemptCount: number): number {
  return INITIAL_DELAYS_MS[attemptCount - 1] ?? HOUR_MS;
}
