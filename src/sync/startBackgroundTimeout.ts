import { SECOND_MS } from '@/time/durations';

import type { SyncDependencies } from './SyncDependencies';

/** iOS suspends the app 25 s after a HealthKit notification; the rest is for saving the stores. */
export const BACKGROUND_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Calls `onTimeout` once the app has stayed in the background for `BACKGROUND_TIMEOUT_MS`. Returns
 * a function that cancels the timeout.
 */
export function startBackgroundTimeout(
  { appState, clock }: SyncDependencies,
  onTimeout: () => void,
): () => void {
  let cancelTimer: (() => void) | undefined;

  function restartTimer(): void {
    cancelTimer?.();
    if (!appState.isInForeground()) {
      cancelTimer = clock.startTimer(onTimeout, BACKGROUND_TIMEOUT_MS);
    }
  }

  const unsubscribe = appState.subscribeToChanges(restartTimer);
  restartTimer();
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
