import { getStatisticId } from '@/hub/statisticsSession';
import type { MetricDef, MetricKey } from '@/metrics/catalog';
import { canWriteEntity, type MetricState } from '@/stores/metricStore';
import type { ImportInterruption, ImportOutcome, StatisticsState } from '@/stores/statisticsStore';

import type { SyncStatus } from '../status';
import type { ImportProgress } from './attempt';
import { findCheckpoint, findResult, isFailedOutcome } from './checkpoints';

export type MetricImportStatus = { metricKey: MetricKey } & (
  | { kind: 'stored'; statisticId: string; oldestRowTime: number }
  | { kind: 'waiting' | 'sending' | Exclude<ImportOutcome, 'stored'> }
);

export type StatisticsSummary =
  | { code: 'notAdministrator' | 'off' | 'noMetrics' | 'entityConflict' }
  | { code: 'waiting' | 'empty' | 'upToDate' }
  | { code: 'sendingHistory' | 'updating'; progress: ImportProgress }
  | { code: 'interrupted'; interruption: ImportInterruption }
  | { code: 'incomplete'; failedCount: number };

export interface StatisticsStatus {
  summary: StatisticsSummary;
  /** One for each pushed metric. */
  metricStatuses: MetricImportStatus[];
}

interface StatusInputs {
  state: StatisticsState;
  progress: ImportProgress | null;
  metricState: MetricState;
  pushedMetrics: readonly MetricDef[];
  syncStatus: Pick<SyncStatus, 'conflictingEntityId' | 'pushStatuses'>;
  hasSyncFailed: boolean;
  isAdministrator: boolean;
}

export function isFailedStatus({ kind }: MetricImportStatus): boolean {
  return kind !== 'waiting' && kind !== 'sending' && isFailedOutcome(kind);
}

function getMetricStatus(inputs: StatusInputs, metricKey: MetricKey): MetricImportStatus {
  const { state, progress, metricState, syncStatus } = inputs;
  const remainingKeys = progress?.remainingMetricKeys ?? [];
  if (remainingKeys[0] === metricKey) return { metricKey, kind: 'sending' };
  if (remainingKeys.includes(metricKey)) return { metricKey, kind: 'waiting' };

  const entityId = metricState.entityIds[metricKey];
  if (!canWriteEntity(metricState, entityId)) {
    // The import waits for the metric's first push, and so for whatever that push waits for.
    const pushStatus = syncStatus.pushStatuses[metricKey];
    const isReadOutcome =
      pushStatus === 'noData' || pushStatus === 'accessDenied' || pushStatus === 'readFailed';
    return { metricKey, kind: isReadOutcome ? pushStatus : 'waiting' };
  }

  const statisticId = getStatisticId(entityId);
  const outcome = findResult(state, metricKey, statisticId)?.outcome;
  if (outcome !== 'stored') return { metricKey, kind: outcome ?? 'waiting' };
  const checkpoint = findCheckpoint(state, metricKey, statisticId);
  if (!checkpoint) return { metricKey, kind: 'waiting' };
  return { metricKey, kind: 'stored', statisticId, oldestRowTime: checkpoint.oldestRowTime };
}

function getSummary(
  { state, progress, syncStatus, hasSyncFailed, isAdministrator }: StatusInputs,
  statuses: readonly MetricImportStatus[],
): StatisticsSummary {
  if (!isAdministrator) return { code: 'notAdministrator' };
  if (!state.isEnabled) return { code: 'off' };
  if (statuses.length === 0) return { code: 'noMetrics' };
  if (progress) return { code: state.requestedRange ? 'sendingHistory' : 'updating', progress };
  if (syncStatus.conflictingEntityId !== null) return { code: 'entityConflict' };
  if (state.interruption) return { code: 'interrupted', interruption: state.interruption };

  const failedCount = statuses.filter(isFailedStatus).length;
  if (failedCount > 0) return { code: 'incomplete', failedCount };
  // No update follows a failed sync run.
  if (hasSyncFailed || statuses.some(({ kind }) => kind === 'waiting')) return { code: 'waiting' };
  return { code: statuses.some(({ kind }) => kind === 'stored') ? 'upToDate' : 'empty' };
}

export function getStatisticsStatus(inputs: StatusInputs): StatisticsStatus {
  const metricStatuses = inputs.pushedMetrics.map(({ key }) => getMetricStatus(inputs, key));
  return { summary: getSummary(inputs, metricStatuses), metricStatuses };
}
