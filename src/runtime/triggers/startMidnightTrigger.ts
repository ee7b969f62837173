import type { StopFunction } from '@/scheduling/subscriptions';
import type { SyncContext } from '@/sync/createSyncContext';
import { getDayStart } from '@/time/days';

/** Syncs at local midnight, when daily totals return to zero without a change notification. */
export function startMidnightTrigger({
  clock,
  runSync,
  subscribeToResults,
}: SyncContext): StopFunction {
  let cancelTimer: StopFunction | undefined;

  // Scheduling after every run follows time zone changes, and repeats the timer each day.
  const unsubscribe = subscribeToResults(() => {
    cancelTimer?.();
    const now = clock.getTime();
    cancelTimer = clock.startTimer(
      () => void runSync('midnight'),
      getDayStart(now, clock.getTimeZone(), 1) - now,
    );
  });

  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
