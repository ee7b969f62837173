import { min } from 'd3-array';

import type { StopFunction } from '@/scheduling/subscriptions';
import type { SyncInterruption } from '@/stores/statusStore';
import type { SyncContext } from '@/sync/createSyncContext';
import { getRetryDelayMs } from '@/sync/push/retrySchedule';
import { getQueuedPushes } from '@/sync/syncSelectors';

/** These end with a network change or a user action, each of which starts its own run. */
const INTERRUPTIONS_WITHOUT_RETRY: (SyncInterruption | null)[] = [
  'offline',
  'awayFromHome',
  'unauthorized',
  'banned',
];

export function startRetryTrigger(context: SyncContext): StopFunction {
  let cancelTimer: StopFunction | undefined;

  const unsubscribe = context.subscribeToResults(({ interruption }) => {
    cancelTimer?.();
    const nextAttemptAt = min(getQueuedPushes(context), (push) => push.nextAttemptAt);
    if (nextAttemptAt === undefined || INTERRUPTIONS_WITHOUT_RETRY.includes(interruption)) return;

    // An interrupted run can leave pushes due; retrying those at once would loop.
    const dueInMs = nextAttemptAt - context.clock.getTime();
    const delayMs = interruption && dueInMs <= 0 ? getRetryDelayMs(1) : dueInMs;
    cancelTimer = context.clock.startTimer(() => void context.runSync('retryDue'), delayMs);
  });

  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
