import type { MetricKey } from '@/metrics/catalog';
import {
  getActiveRange,
  type ImportCheckpoint,
  type ImportInterruption,
  type ImportOutcome,
  type StatisticsState,
  type StatisticsStore,
} from '@/stores/statisticsStore';

import type { SyncDependencies } from '../dependencies';

export interface MetricImportResult {
  outcome: ImportOutcome;
  /** Present only after `sent`: an empty read can be a denied one, whose interval is read again. */
  checkpoint?: ImportCheckpoint;
}

/** After a failed write the change stays in memory. Losing it only repeats an import. */
async function saveChange(store: StatisticsStore, change: Partial<StatisticsState>): Promise<void> {
  store.setState(change);
  await Promise.allSettled([store.saveState()]);
}

/** The attempt counts as `suspended` until it ends, because the OS can end the process first. */
export function recordAttemptStart({ statisticsStore, clock }: SyncDependencies): void {
  void saveChange(statisticsStore, { lastAttemptAt: clock.getTime(), interruption: 'suspended' });
}

export function recordUnacknowledgedImport(
  { statisticsStore }: SyncDependencies,
  metricKey: MetricKey,
  startTime: number,
): Promise<void> {
  const { unacknowledgedStartTimes } = statisticsStore.getState();
  return saveChange(statisticsStore, {
    unacknowledgedStartTimes: { ...unacknowledgedStartTimes, [metricKey]: startTime },
  });
}

export function recordMetricResult(
  { statisticsStore }: SyncDependencies,
  metricKey: MetricKey,
  { outcome, checkpoint }: MetricImportResult,
): Promise<void> {
  const state = statisticsStore.getState();
  return saveChange(statisticsStore, {
    outcomes: { ...state.outcomes, [metricKey]: outcome },
    ...(checkpoint && {
      checkpoints: { ...state.checkpoints, [metricKey]: checkpoint },
      backfillMetricKeys: state.backfillMetricKeys.filter((key) => key !== metricKey),
      unacknowledgedStartTimes: { ...state.unacknowledgedStartTimes, [metricKey]: null },
    }),
  });
}

export function recordAttemptEnd(
  { statisticsStore, clock }: SyncDependencies,
  interruption: ImportInterruption | null,
): Promise<void> {
  // An aborted attempt stays `suspended`, unless the user's action has cleared that.
  if (interruption === 'cancelled') return saveChange(statisticsStore, {});
  if (interruption) return saveChange(statisticsStore, { interruption });
  return saveChange(statisticsStore, {
    interruption: null,
    completedRange: getActiveRange(statisticsStore.getState()),
    requestedRange: null,
    lastCompletedAt: clock.getTime(),
  });
}
