import type { StatisticsSession, TotalRow } from '@/hub/statisticsSession';
import type { MetricDef } from '@/metrics/catalog';
import type { Bucket } from '@/metrics/Sample';
import { DAY_MS } from '@/time/durations';
import type { Interval } from '@/time/intervals';

import type { ImportAttempt } from './ImportAttempt';
import { queryHourlyBuckets } from './queryHourlyBuckets';
import { createTotalRows } from './statisticRows';

/** Includes the rows that a phone with a wrong clock dated in the future. */
const MAX_ROW_TIME = Date.UTC(2100, 0);
/** Most statistics have a row within this time, so an update need not download all their rows. */
const RECENT_ROW_LOOKBACK_MS = 2 * DAY_MS;
const EARLIER_DATA_LOOKBACK_MS = 30 * DAY_MS;
/** No history limit is assumed to be shorter than this. Health Connect's is at least 30 days. */
const MIN_READABLE_HISTORY_MS = 7 * DAY_MS;

/** The hourly totals that the health store returned from `startTime` on, in the statistic's unit. */
interface TotalsRead {
  metric: MetricDef;
  statisticId: string;
  startTime: number;
  buckets: readonly Bucket[];
}

/** Returns the rows that replace the hub's newest ones, so that the running sum never decreases. */
export async function continueTotalRows(
  attempt: ImportAttempt,
  read: TotalsRead,
): Promise<TotalRow[]> {
  const { session } = attempt;
  const { statisticId, startTime } = read;
  const hubRows = await session.listTotalRows(statisticId, { startTime, endTime: MAX_ROW_TIME });
  const rewriteTime = await findRewriteTime(attempt, read, hubRows);

  const buckets = read.buckets.filter((bucket) => bucket.startTime >= rewriteTime);
  const replacedRows = hubRows.filter((row) => row.startTime >= rewriteTime);
  if (buckets.length === 0 && replacedRows.length === 0) return [];
  const baseSum = await fetchSumBefore(session, statisticId, rewriteTime);
  return createTotalRows(buckets, replacedRows, baseSum);
}

/**
 * Returns the time from which `read` is known to be complete, or Infinity. The platforms report
 * neither a history limit nor, on iOS, a denied read. So hub rows that precede the first bucket are
 * kept unless something shows that their samples were deleted.
 */
async function findRewriteTime(
  attempt: ImportAttempt,
  { metric, startTime, buckets: [firstBucket] }: TotalsRead,
  hubRows: readonly TotalRow[],
): Promise<number> {
  const firstBucketTime = firstBucket?.startTime ?? Infinity;
  if (hubRows.every((row) => row.startTime >= firstBucketTime)) return startTime;

  const earlierInterval = { startTime: startTime - EARLIER_DATA_LOOKBACK_MS, endTime: startTime };
  const earlierBuckets = await queryHourlyBuckets(attempt, metric, earlierInterval);
  if (earlierBuckets.length > 0) return startTime;
  if (!firstBucket) return Infinity;

  const readableTime = Math.max(startTime, attempt.clock.getTime() - MIN_READABLE_HISTORY_MS);
  const isPartial = firstBucket.value < getHubTotal(hubRows, firstBucket);
  return Math.min(readableTime, isPartial ? firstBucket.endTime : firstBucket.startTime);
}

function getHubTotal(hubRows: readonly TotalRow[], { startTime, endTime }: Interval): number {
  const getSumBefore = (time: number): number =>
    hubRows.findLast((row) => row.startTime < time)?.sum ?? 0;
  return getSumBefore(endTime) - getSumBefore(startTime);
}

async function fetchSumBefore(
  session: StatisticsSession,
  statisticId: string,
  endTime: number,
): Promise<number> {
  for (const startTime of [endTime - RECENT_ROW_LOOKBACK_MS, 0]) {
    const rows = await session.listTotalRows(statisticId, { startTime, endTime });
    const lastRow = rows.at(-1);
    if (lastRow) return lastRow.sum;
  }
  return 0;
}
