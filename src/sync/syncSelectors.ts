import { type MetricDef, type MetricKey, METRICS } from '@/metrics/catalog';
import { type Binding, getBoundMetricKeys } from '@/stores/bindingStore';
import type { PendingPush } from '@/stores/metricStore';

import type { SyncDependencies } from './SyncDependencies';

export interface QueuedPush extends PendingPush {
  metricKey: MetricKey;
}

/** Returns the metrics that are enabled, allowed by the entitlement and present on this platform. */
export function getPushedMetrics({
  metricStore,
  healthStore,
  isAllowed,
}: SyncDependencies): MetricDef[] {
  const { settings } = metricStore.getState();
  return METRICS.filter(
    (metric) =>
      settings[metric.key].pushEnabled &&
      isAllowed(metric.key) &&
      healthStore.supportsMetric(metric, 'read'),
  );
}

/** Returns the queue, without the pushes that the entitlement no longer allows. */
export function getQueuedPushes({ metricStore, isAllowed }: SyncDependencies): QueuedPush[] {
  const { settings } = metricStore.getState();
  return METRICS.flatMap(({ key }) => {
    const { pendingPush } = settings[key];
    return pendingPush && isAllowed(key) ? [{ ...pendingPush, metricKey: key }] : [];
  });
}

/** Returns the bindings that are enabled and allowed by the entitlement. */
export function getActiveBindings({ bindingStore, isAllowed }: SyncDependencies): Binding[] {
  if (!isAllowed('bindings')) return [];
  return bindingStore.getState().bindings.filter((binding) => binding.enabled);
}

/** Returns the metrics that are pushed, pulled or both. */
export function getSyncedMetrics(dependencies: SyncDependencies): MetricDef[] {
  const pushedMetrics = getPushedMetrics(dependencies);
  const pulledKeys = getActiveBindings(dependencies).flatMap(getBoundMetricKeys);
  return METRICS.filter(
    (metric) => pushedMetrics.includes(metric) || pulledKeys.includes(metric.key),
  );
}
