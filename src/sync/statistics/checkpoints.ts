import type { MetricQuery } from '@/health/MetricQuery';
import type { MetricKey } from '@/metrics/catalog';
import type {
  ImportCheckpoint,
  ImportOutcome,
  ImportRange,
  ImportResult,
  StatisticsState,
  StatisticsStore,
} from '@/stores/statisticsStore';
import { getCachedDayStart, getTrailingDays } from '@/time/days';
import { HOUR_MS } from '@/time/durations';

import type { SyncDependencies } from '../dependencies';
import { floorToHour } from './rows';

const DAY_COUNTS: Record<ImportRange, number> = { month: 30, year: 365 };

/** A watch can deliver samples long after it recorded them. */
const UPDATE_OVERLAP_MS = 48 * HOUR_MS;

/** The hub's rows are hourly, so more frequent updates would add little. */
export const UPDATE_INTERVAL_MS = HOUR_MS;

/** The hours that one import of a metric reads. */
interface ImportPlan extends Pick<ImportCheckpoint, 'coverageStart' | 'enabledAt'> {
  metricKey: MetricKey;
  /** A whole UTC hour. */
  startTime: number;
  /** Whether the import covers the range of "Send history". */
  isBackfill: boolean;
}

/** Ignores a checkpoint from before a change of the entity ID, which starts a new statistic. */
export function findCheckpoint(
  { checkpoints }: StatisticsState,
  metricKey: MetricKey,
  statisticId: string,
): ImportCheckpoint | null {
  const checkpoint = checkpoints[metricKey];
  return checkpoint?.statisticId === statisticId ? checkpoint : null;
}

export function findResult(
  { results }: StatisticsState,
  metricKey: MetricKey,
  statisticId: string,
): ImportResult | null {
  const result = results[metricKey];
  return result?.statisticId === statisticId ? result : null;
}

/** Returns the first hour in which samples are expected to have changed since `checkpoint`. */
export function getUpdateStart({ importedAt, lastRow }: ImportCheckpoint, now: number): number {
  return floorToHour(Math.min(importedAt, lastRow?.startTime ?? now, now) - UPDATE_OVERLAP_MS);
}

/**
 * Plans an update of `storedCheckpoint`, which the hub is known to have. Without it, or for a
 * backfill, the import reads the whole coverage: from the day on which the metric was enabled, or
 * from the start of a "Send history" since then.
 */
export function planImport(
  dependencies: Pick<SyncDependencies, 'statisticsStore' | 'metricStore' | 'isAllowed'>,
  { metric: { key: metricKey }, now, timeZone }: MetricQuery,
  storedCheckpoint: ImportCheckpoint | null,
): ImportPlan {
  const state = dependencies.statisticsStore.getState();
  const enabledAt = dependencies.metricStore.getState().enabledTimes[metricKey] ?? now;
  const startTimes = [getCachedDayStart(Math.min(enabledAt, now), timeZone, 0)];

  const lastCheckpoint = state.checkpoints[metricKey];
  if (lastCheckpoint && (lastCheckpoint.enabledAt ?? enabledAt) === enabledAt) {
    startTimes.push(lastCheckpoint.coverageStart);
  }
  // The sums of an import in the hub's write queue cannot be read, and so cannot be continued.
  const unconfirmedStart = state.unconfirmedStartTimes[metricKey];
  if (unconfirmedStart) startTimes.push(unconfirmedStart);

  const range = state.requestedRange ?? state.completedRange;
  const isBackfill =
    range !== null &&
    state.backfillMetricKeys.includes(metricKey) &&
    dependencies.isAllowed('statistics');
  if (isBackfill) startTimes.push(getTrailingDays(now, DAY_COUNTS[range], timeZone).startTime);

  const coverageStart = floorToHour(Math.min(...startTimes));
  const isUpdate = storedCheckpoint && !isBackfill && !unconfirmedStart;
  const startTime = isUpdate
    ? Math.max(coverageStart, getUpdateStart(storedCheckpoint, now))
    : coverageStart;
  return { metricKey, startTime, coverageStart, enabledAt, isBackfill };
}

/**
 * Also saves the earlier metrics' checkpoints, so that a backfill survives the end of the process.
 */
export function saveUnconfirmedImport(store: StatisticsStore, plan: ImportPlan): Promise<void> {
  return store.commitChange(({ unconfirmedStartTimes }) => ({
    unconfirmedStartTimes: { ...unconfirmedStartTimes, [plan.metricKey]: plan.startTime },
  }));
}

export function recordCheckpoint(
  store: StatisticsStore,
  { metricKey, coverageStart, enabledAt, isBackfill }: ImportPlan,
  storedImport: Omit<ImportCheckpoint, keyof ImportPlan>,
): void {
  store.setState(({ checkpoints, unconfirmedStartTimes, backfillMetricKeys }) => ({
    checkpoints: { ...checkpoints, [metricKey]: { ...storedImport, coverageStart, enabledAt } },
    unconfirmedStartTimes: { ...unconfirmedStartTimes, [metricKey]: null },
    backfillMetricKeys: backfillMetricKeys.filter((key) => !isBackfill || key !== metricKey),
  }));
}

export function recordResult(
  store: StatisticsStore,
  metricKey: MetricKey,
  result: ImportResult,
): void {
  store.setState(({ results }) => ({ results: { ...results, [metricKey]: result } }));
}

export function isFailedOutcome(outcome: ImportOutcome): boolean {
  return outcome !== 'stored' && outcome !== 'noData';
}

/** Makes the metrics whose import failed due. */
export function omitFailedResults({ results }: StatisticsState): Partial<StatisticsState> {
  const entries = Object.entries(results).filter(([, { outcome }]) => !isFailedOutcome(outcome));
  return { results: Object.fromEntries(entries) };
}

/** Makes every metric due after a change of hub. The checkpoints stay, for their coverage. */
export function resetImportResults(store: StatisticsStore): Promise<void> {
  return store.commitChange(() => ({ results: {}, interruption: null, lastCompletedAt: null }));
}
