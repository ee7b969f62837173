import type { SyncRunSummary } from '@/stores/statusStore';
import { HOUR_MS } from '@/time/durations';

import type { SyncDependencies } from '../dependencies';

/** The hub's rows are hourly, so more frequent updates would add little. */
const UPDATE_INTERVAL_MS = HOUR_MS;

/** Returns whether an import attempt should follow the sync run that ended with `result`. */
export function isUpdateDue(
  { statisticsStore, statusStore, appState, clock }: SyncDependencies,
  result: SyncRunSummary,
): boolean {
  if (statusStore.getState().failureCode || result.readDeferral) return false;

  const { interruption, lastAttemptAt } = statisticsStore.getState();
  const wasWithheld = interruption === 'offline' || interruption === 'awayFromHome';
  const canResume = interruption === 'suspended' && appState.isInForeground();
  if (lastAttemptAt === null || wasWithheld || canResume) return true;
  // The difference is negative after the clock was set back.
  return Math.abs(clock.getTime() - lastAttemptAt) >= UPDATE_INTERVAL_MS;
}
