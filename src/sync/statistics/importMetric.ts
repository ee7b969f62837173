import { classifyReadError, isDeferralCode } from '@/health/HealthStoreError';
import { HubError } from '@/hub/HubError';
import type { MetricDef } from '@/metrics/catalog';
import type { ImportOutcome } from '@/stores/statisticsStore';

import { continueTotalRows } from './continueTotalRows';
import { createMetadata } from './createMetadata';
import type { ImportAttempt } from './ImportAttempt';
import { getImportInterval, hasCheckpointSum } from './importInterval';
import { type MetricImportResult, recordUnacknowledgedImport } from './importRecords';
import { queryHourlyBuckets } from './queryHourlyBuckets';
import { findCheckpoint, getStatisticId } from './statisticId';
import { convertBucket, createMeasurementRow } from './statisticRows';

/** Imports one metric. Rejects only with an error that would affect every metric. */
export async function importMetric(
  attempt: ImportAttempt,
  metric: MetricDef,
): Promise<MetricImportResult> {
  try {
    return await sendRows(attempt, metric);
  } catch (error) {
    const outcome = getErrorOutcome(error);
    if (!outcome) throw error;
    return { outcome };
  }
}

function getErrorOutcome(error: unknown): ImportOutcome | null {
  if (error instanceof HubError) return error.code === 'rejected' ? 'rejected' : null;
  const failure = classifyReadError(error);
  if (failure === 'accessDenied') return 'noAccess';
  return isDeferralCode(failure) ? null : failure;
}

/** Entities of different domains can have the same object ID. */
function isSharedId(attempt: ImportAttempt, statisticId: string): boolean {
  const { entityIds } = attempt.metricStore.getState();
  const metrics = attempt.selectionStore
    .getState()
    .pushedMetrics.filter(({ key }) => getStatisticId(entityIds[key]) === statisticId);
  return metrics.length > 1;
}

async function sendRows(attempt: ImportAttempt, metric: MetricDef): Promise<MetricImportResult> {
  const { session, clock, metricStore, statisticsStore } = attempt;
  const entityId = metricStore.getState().entityIds[metric.key];
  const statisticId = getStatisticId(entityId);
  const hubMetadata = await session.getMetadata(statisticId);
  const metadata = createMetadata(attempt, metric, statisticId, hubMetadata);
  if (!metadata || isSharedId(attempt, statisticId)) return { outcome: 'idConflict' };

  const previous = findCheckpoint(statisticsStore.getState(), metric.key, entityId);
  const isOnHub =
    previous !== null && hubMetadata !== null && (await hasCheckpointSum(session, previous));
  const importedAt = clock.getTime();
  const interval = getImportInterval(attempt, metric.key, previous, isOnHub);
  const { startTime } = interval;

  const catalogBuckets = await queryHourlyBuckets(attempt, metric, interval);
  const buckets = catalogBuckets.map((bucket) => convertBucket(metric, bucket, metadata.unit));
  const totalRows =
    metadata.kind === 'total'
      ? await continueTotalRows(attempt, { metric, statisticId, startTime, buckets })
      : null;
  const rows = totalRows ?? buckets.map(createMeasurementRow);
  const [firstRow] = rows;
  if (!firstRow) return { outcome: 'noData' };

  if (totalRows) await recordUnacknowledgedImport(attempt, metric.key, startTime);
  await session.importRows(metadata, rows);
  const oldestRowTime = Math.min(firstRow.startTime, isOnHub ? previous.oldestRowTime : Infinity);
  const lastTotalRow = totalRows?.at(-1) ?? null;
  return {
    outcome: 'sent',
    checkpoint: { statisticId, importedAt, startTime, oldestRowTime, lastTotalRow },
  };
}
