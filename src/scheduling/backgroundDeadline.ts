import type { Clock } from '@/time/clock';
import { SECOND_MS } from '@/time/durations';

import type { AppStateMonitor } from './AppStateMonitor';
import type { StopFunction } from './subscriptions';

/** iOS suspends the app 25 s after a HealthKit notification; the rest is for saving the stores. */
export const BACKGROUND_TIMEOUT_MS = 20 * SECOND_MS;

/** Runs `work`, and asks the OS not to suspend the app until it ends. */
export type RunProtected = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** One time limit for all the work that overlaps in the background. The foreground has none. */
export interface BackgroundDeadline {
  runWork: RunProtected;
  /** Returns a controller that aborts at the deadline. Call it inside `runWork`. */
  createAbortController: () => AbortController;
}

export function createBackgroundDeadline(
  appState: AppStateMonitor,
  clock: Clock,
  runProtected: RunProtected,
): BackgroundDeadline {
  const controllers = new Set<AbortController>();
  let activeWorkCount = 0;
  let hasExpired = false;
  let cancelTimer: StopFunction | undefined;
  let unsubscribe: StopFunction | undefined;

  function abortWork(): void {
    hasExpired = true;
    for (const controller of controllers) controller.abort();
  }

  function restartTimer(): void {
    cancelTimer?.();
    hasExpired = false;
    if (!appState.isInForeground()) {
      cancelTimer = clock.startTimer(abortWork, BACKGROUND_TIMEOUT_MS);
    }
  }

  return {
    async runWork(work) {
      activeWorkCount += 1;
      if (activeWorkCount === 1) {
        unsubscribe = appState.subscribeToChanges(restartTimer);
        restartTimer();
      }
      try {
        return await runProtected(work);
      } finally {
        activeWorkCount -= 1;
        if (activeWorkCount === 0) {
          unsubscribe?.();
          cancelTimer?.();
          controllers.clear();
        }
      }
    },

    createAbortController() {
      const controller = new AbortController();
      controllers.add(controller);
      if (hasExpired) controller.abort();
      return controller;
    },
  };
}
