import { BACKGROUND_TIMEOUT_MS } from '../createSyncEngine';
import type { SyncDependencies } from '../SyncDependencies';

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
    if (!appState.isInForeground())
      cancelTimer = clock.startTimer(onTimeout, BACKGROUND_TIMEOUT_MS);
  }

  const unsubscribe = appState.subscribeToChanges(restartTimer);
  restartTimer();
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
