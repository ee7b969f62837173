import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useMetricSelection } from '@/data/metrics';
import { useSyncContext } from '@/data/runtime';
import type { MetricKey } from '@/metrics/catalog';
import { useProGate } from '@/screens/shared/proGate';
import { useErrorToast } from '@/screens/shared/userActions';
import type { ImportRange } from '@/stores/statisticsStore';
import type { ImportProgress } from '@/sync/statistics/executeImportAttempt';

import { getMetricImportStatus, type MetricImportStatus } from './getMetricImportStatus';

interface ImportStart {
  /** Opens the Paywall first when the user lacks Pro. */
  startImport: (range: ImportRange) => void;
  /** True while the system's permission prompt is open. */
  isStarting: boolean;
}

export function useImportStart(): ImportStart {
  const { statistics } = useSyncContext();
  const { runWithFeature } = useProGate();
  const showErrorOnFailure = useErrorToast();
  const { mutateAsync, isPending } = useMutation({ mutationFn: statistics.startImport });
  return {
    startImport: (range) =>
      runWithFeature('statistics', () => showErrorOnFailure(mutateAsync(range))),
    isStarting: isPending,
  };
}

/** A requested import counts as in progress before its attempt starts. */
export function useImportProgress(): ImportProgress | null {
  const { statistics, statisticsStore } = useSyncContext();
  const progress = useStore(statistics.progressStore);
  const { requestedRange, interruption } = useStore(statisticsStore);
  const metricKeys = useImportedMetricKeys();
  const isAwaitingAttempt = requestedRange !== null && !progress && !interruption;
  return isAwaitingAttempt
    ? { metricCount: metricKeys.length, remainingMetricKeys: metricKeys }
    : progress;
}

export function useImportedMetricKeys(): MetricKey[] {
  return useMetricSelection().pushedMetrics.map((metric) => metric.key);
}

export function useMetricImportStatuses(): MetricImportStatus[] {
  const { statisticsStore, metricStore } = useSyncContext();
  const state = useStore(statisticsStore);
  const { entityIds } = useStore(metricStore);
  const progress = useImportProgress();
  return useImportedMetricKeys().map((key) =>
    getMetricImportStatus(state, progress, key, entityIds[key]),
  );
}
