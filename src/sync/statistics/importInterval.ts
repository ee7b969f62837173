import type { StatisticsSession } from '@/hub/statisticsSession';
import type { MetricKey } from '@/metrics/catalog';
import type { ImportCheckpoint, ImportRange } from '@/stores/statisticsStore';
import { getTrailingDays } from '@/time/days';
import { HOUR_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import type { ImportAttempt } from './ImportAttempt';

const DAY_COUNTS: Record<ImportRange, number> = { month: 30, year: 365 };

/** A watch can deliver samples long after it recorded them. */
const UPDATE_OVERLAP_MS = 48 * HOUR_MS;

function getUtcHourStart(time: number): number {
  return time - (time % HOUR_MS);
}

/** Returns false when the hub lacks the checkpoint's running sum. A measurement has none to compare. */
export async function hasCheckpointSum(
  session: StatisticsSession,
  { statisticId, lastTotalRow }: ImportCheckpoint,
): Promise<boolean> {
  if (!lastTotalRow) return true;
  const { startTime, sum } = lastTotalRow;
  const hour = { startTime, endTime: startTime + HOUR_MS };
  const [hubRow] = await session.listTotalRows(statisticId, hour);
  return hubRow?.sum === sum;
}

/**
 * Returns the whole UTC hours to read, up to and including the current one. An earlier import that
 * is unacknowledged or not on the hub can still be in the hub's write queue. The interval covers
 * such an import, because its sums cannot be read and so cannot be continued.
 */
export function getImportInterval(
  { clock, range, statisticsStore }: ImportAttempt,
  metricKey: MetricKey,
  checkpoint: ImportCheckpoint | null,
  isCheckpointOnHub: boolean,
): Interval {
  const { backfillMetricKeys, unacknowledgedStartTimes } = statisticsStore.getState();
  const now = clock.getTime();
  const rangeStart = getTrailingDays(now, DAY_COUNTS[range], clock.getTimeZone()).startTime;

  function getStartTime(): number {
    if (!checkpoint) return rangeStart;
    if (!isCheckpointOnHub) return Math.min(rangeStart, checkpoint.startTime);
    if (backfillMetricKeys.includes(metricKey)) return rangeStart;
    return Math.min(checkpoint.importedAt, now) - UPDATE_OVERLAP_MS;
  }

  const startTime = Math.min(getStartTime(), unacknowledgedStartTimes[metricKey] ?? Infinity);
  return { startTime: getUtcHourStart(startTime), endTime: getUtcHourStart(now) + HOUR_MS };
}
