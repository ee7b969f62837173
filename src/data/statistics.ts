import { useStore } from 'zustand';

import type { ImportRange } from '@/stores/statisticsStore';
import type { StatisticsImporter } from '@/sync/statistics/importer';
import { getStatisticsStatus, type StatisticsStatus } from '@/sync/statistics/status';

import { useMetricSelection } from './metrics';
import { useRuntime, useSyncContext } from './runtime';
import { useSyncStatus } from './syncStatus';

export interface StatisticsResource extends StatisticsStatus {
  lastCompletedAt: number | null;
  /** The range of the last "Send history". */
  historyRange: ImportRange | null;
}

export function useStatistics(): StatisticsResource {
  const { statistics, statisticsStore, metricStore, statusStore, isAdministrator } =
    useSyncContext();
  const state = useStore(statisticsStore);
  const status = getStatisticsStatus({
    state,
    progress: useStore(statistics.progressStore),
    metricState: useStore(metricStore),
    pushedMetrics: useMetricSelection().pushedMetrics,
    syncStatus: useSyncStatus(),
    hasSyncFailed: useStore(statusStore, ({ failureCode }) => failureCode !== null),
    isAdministrator: useStore(useRuntime().connectionStore, isAdministrator),
  });
  return {
    ...status,
    lastCompletedAt: state.lastCompletedAt,
    historyRange: state.requestedRange ?? state.completedRange,
  };
}

export function useStatisticsActions(): Pick<
  StatisticsImporter,
  'startImport' | 'cancelImport' | 'retryImport' | 'setEnabled'
> {
  return useSyncContext().statistics;
}
