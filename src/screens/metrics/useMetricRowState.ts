import { useIsEntitled } from '@/data/entitlement';
import { useMetricSetting } from '@/data/metrics';
import { useReading } from '@/data/readings';
import { useSyncContext } from '@/data/runtime';
import { getHealthStoreErrorCode } from '@/health/HealthStoreError';
import type { MetricDef } from '@/metrics/catalog';

/** `unread`: the push is off, or the reading is loading or cannot be read for now. */
export type MetricRowState =
  | { name: 'unsupported' | 'locked' | 'unread' | 'noAccess' | 'noData' }
  | { name: 'read'; value: number };

export function useMetricRowState(metric: MetricDef): MetricRowState {
  const isSupported = useSyncContext().healthStore.supportsMetric(metric, 'read');
  const isAllowed = useIsEntitled(metric.key);
  const { pushEnabled } = useMetricSetting(metric.key);
  const { data: reading, error } = useReading(metric, isSupported && isAllowed && pushEnabled);

  if (!isSupported) return { name: 'unsupported' };
  if (!isAllowed) return { name: 'locked' };
  if (!pushEnabled) return { name: 'unread' };
  if (getHealthStoreErrorCode(error) === 'accessDenied') return { name: 'noAccess' };
  if (reading === null) return { name: 'noData' };
  return reading ? { name: 'read', value: reading.value } : { name: 'unread' };
}
