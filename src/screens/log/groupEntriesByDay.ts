import { group } from 'd3-array';

import type { SyncLogEntry } from '@/stores/logStore';
import { getTrailingDays } from '@/time/days';
import type { Interval } from '@/time/intervals';

/** Groups `entries` by the start of their local day, and keeps their order. */
export function groupEntriesByDay(
  entries: readonly SyncLogEntry[],
  timeZone: string,
): Map<number, SyncLogEntry[]> {
  // Time zone arithmetic is slow, so consecutive entries of one day share its result.
  let day: Interval | undefined;
  return group(entries, ({ at }) => {
    if (!day || at < day.startTime || at >= day.endTime) day = getTrailingDays(at, 1, timeZone);
    return day.startTime;
  });
}
