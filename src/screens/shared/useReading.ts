import type { UseQueryResult } from '@tanstack/react-query';

import { queryReading } from '@/health/queryReading';
import type { MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import { getHealthQueryKey } from '@/sync/queryKeys';

import { useSyncContext } from './runtimeHooks';
import { useContextQuery } from './useContextQuery';

/** Queries the metric's current reading, pulled samples included. */
export function useReading(metric: MetricDef, isEnabled = true): UseQueryResult<Reading | null> {
  const { healthStore, clock } = useSyncContext();
  return useContextQuery({
    queryKey: getHealthQueryKey(metric.key, 'reading'),
    queryFn: () => queryReading(healthStore, metric, clock),
    enabled: isEnabled,
  });
}
