import { getHealthStoreErrorCode } from '@/health/HealthStoreError';
import type { MetricDef } from '@/metrics/catalog';
import { useIsAllowed, useMetricSetting, useSyncContext } from '@/screens/shared/runtimeHooks';
import { useReading } from '@/screens/shared/useReading';

/** `unread`: the push is off, or the reading is loading or cannot be read for now. */
export type MetricRowState =
  | { name: 'unsupported' | 'locked' | 'unread' | 'noAccess' | 'noData' }
  | { name: 'read'; value: number };

export function useMetricRowState(metric: MetricDef): MetricRowState {
  const isSupported = useSyncContext().healthStore.supportsMetric(metric, 'read');
  const isAllowed = useIsAllowed(metric.key);
  const { pushEnabled } = useMetricSetting(metric.key);
  const { data: reading, error } = useReading(metric, isSupported && isAllowed && pushEnabled);

  if (!isSupported) return { name: 'unsupported' };
  if (!isAllowed) return { name: 'locked' };
  if (!pushEnabled) return { name: 'unread' };
  if (getHealthStoreErrorCode(error) === 'accessDenied') return { name: 'noAccess' };
  if (reading === null) return { name: 'noData' };
  return reading ? { name: 'read', value: reading.value } : { name: 'unread' };
}
