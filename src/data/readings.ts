import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { queryReading } from '@/health/queryReading';
import { querySeries } from '@/health/querySeries';
import type { MetricDef } from '@/metrics/catalog';
import type { Reading } from '@/metrics/Reading';
import type { Series, SeriesRange } from '@/metrics/Series';
import { getHealthQueryKey } from '@/sync/queryKeys';

import { useContextQuery, useSyncContext } from './runtime';

/** Queries the metric's current reading, pulled samples included. */
export function useReading(metric: MetricDef, isEnabled = true): UseQueryResult<Reading | null> {
  const { healthStore, clock } = useSyncContext();
  return useContextQuery({
    queryKey: getHealthQueryKey(metric.key, 'reading'),
    queryFn: () => queryReading(healthStore, metric, clock),
    enabled: isEnabled,
  });
}

/** Queries a chart's data. The previous range's data stays until the new range has loaded. */
export function useSeries(metric: MetricDef, range: SeriesRange): UseQueryResult<Series> {
  const { healthStore, clock } = useSyncContext();
  return useContextQuery<Series>({
    queryKey: getHealthQueryKey(metric.key, 'series', range),
    queryFn: () => querySeries(healthStore, metric, range, clock),
    placeholderData: keepPreviousData,
  });
}
