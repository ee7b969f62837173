import type { MetricKey } from '@/metrics/catalog';
import type { ImportOutcome, StatisticsState } from '@/stores/statisticsStore';
import type { ImportProgress } from '@/sync/statistics/executeImportAttempt';
import { findCheckpoint } from '@/sync/statistics/statisticId';

export type MetricImportStatus = { metricKey: MetricKey } & (
  | { kind: 'sent'; statisticId: string; oldestRowTime: number }
  | { kind: 'waiting' | 'sending' | Exclude<ImportOutcome, 'sent'> }
);

export function isFailure({ kind }: MetricImportStatus): boolean {
  return kind !== 'waiting' && kind !== 'sending' && kind !== 'sent' && kind !== 'noData';
}

export function getMetricImportStatus(
  state: StatisticsState,
  progress: ImportProgress | null,
  metricKey: MetricKey,
  entityId: string,
): MetricImportStatus {
  const remainingKeys = progress?.remainingMetricKeys ?? [];
  const outcome = state.outcomes[metricKey];
  if (remainingKeys[0] === metricKey) return { metricKey, kind: 'sending' };
  if (remainingKeys.includes(metricKey)) return { metricKey, kind: 'waiting' };
  // Starting an import clears the outcomes.
  if (!outcome && state.requestedRange) return { metricKey, kind: 'waiting' };
  if (outcome && outcome !== 'sent' && outcome !== 'noData') return { metricKey, kind: outcome };

  const checkpoint = findCheckpoint(state, metricKey, entityId);
  if (!checkpoint) return { metricKey, kind: outcome === 'noData' ? 'noData' : 'waiting' };
  const { statisticId, oldestRowTime } = checkpoint;
  return { metricKey, kind: 'sent', statisticId, oldestRowTime };
}
