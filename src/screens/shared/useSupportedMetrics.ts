import { type MetricDef, METRICS } from '@/metrics/catalog';

import { useRuntime } from './runtimeHooks';

/** Returns the metrics that this phone can read. Demo mode shows more than a purchase unlocks. */
export function useSupportedMetrics(): MetricDef[] {
  const { healthStore } = useRuntime().services;
  return METRICS.filter((metric) => healthStore.supportsMetric(metric, 'read'));
}
