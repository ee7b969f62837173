import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { querySeries } from '@/health/querySeries';
import type { MetricDef } from '@/metrics/catalog';
import type { Series, SeriesRange } from '@/metrics/Series';
import { useSyncContext } from '@/screens/shared/runtimeHooks';
import { useContextQuery } from '@/screens/shared/useContextQuery';
import { getHealthQueryKey } from '@/sync/queryKeys';

/** Queries a chart's data. The previous range's data stays until the new range has loaded. */
export function useSeries(metric: MetricDef, range: SeriesRange): UseQueryResult<Series> {
  const { healthStore, clock } = useSyncContext();
  return useContextQuery<Series>({
    queryKey: getHealthQueryKey(metric.key, 'series', range),
    queryFn: () => querySeries(healthStore, metric, range, clock),
    placeholderData: keepPreviousData,
  });
}
