import type { UseQueryResult } from '@tanstack/react-query';

import type { AccessStatus } from '@/health/HealthStore';
import type { MetricDef } from '@/metrics/catalog';
import { getHealthQueryKey } from '@/sync/queryKeys';

import { useContextQuery, useSyncContext } from './runtime';

/** Returns a predicate for the active health store, which in demo mode has every metric. */
export function useMetricSupport(): (metric: MetricDef) => boolean {
  const { healthStore } = useSyncContext();
  return (metric) => healthStore.supportsMetric(metric, 'read');
}

export function useHealthSettings(): { openSettings: () => Promise<void> } {
  const { healthStore } = useSyncContext();
  return { openSettings: () => healthStore.openSettings() };
}

interface MetricAccess {
  statusQuery: UseQueryResult<AccessStatus>;
  /** Shows the system prompt for reading the metric, then reloads it. */
  requestAccess: () => Promise<void>;
  reloadMetric: () => void;
}

export function useMetricAccess(metric: MetricDef): MetricAccess {
  const { healthStore, invalidateQueries } = useSyncContext();
  const statusQuery = useContextQuery({
    queryKey: getHealthQueryKey(metric.key, 'readAccessStatus'),
    queryFn: () => healthStore.getAccessStatus(metric, 'read'),
  });
  const reloadMetric = (): void => invalidateQueries(getHealthQueryKey(metric.key));

  return {
    statusQuery,
    requestAccess: () => healthStore.requestAccess({ read: [metric] }).then(reloadMetric),
    reloadMetric,
  };
}
