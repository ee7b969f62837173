import { useStore } from 'zustand';

import { type MetricDef, type MetricKey, METRICS } from '@/metrics/catalog';
import type { MetricSetting } from '@/stores/metricStore';

import { useRuntime, useSyncContext } from './runtime';

/** Returns the metrics that this phone can read. Demo mode shows more than a purchase unlocks. */
export function useSupportedMetrics(): MetricDef[] {
  const { healthStore } = useRuntime().services;
  return METRICS.filter((metric) => healthStore.supportsMetric(metric, 'read'));
}

export function useMetricSetting(metricKey: MetricKey): MetricSetting {
  return useStore(useSyncContext().metricStore, (state) => state.settings[metricKey]);
}
