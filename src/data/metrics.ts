import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { type MetricDef, type MetricKey, METRICS } from '@/metrics/catalog';
import type { SensorKey } from '@/metrics/sensors';
import { isPushEnabled } from '@/stores/metricStore';
import type { MetricActions } from '@/sync/metrics';
import type { PullStatus } from '@/sync/pull/pullBindings';
import type { PushState } from '@/sync/push/pushQueue';
import type { MetricSelection } from '@/sync/selection';
import type { PushStatus } from '@/sync/status';

import { useRuntime, useSyncContext } from './runtime';
import { useSyncStatusValue } from './syncStatus';

export interface MetricSetting {
  pushEnabled: boolean;
  entityId: string;
}

/** A metric's settings and its part of the sync status. */
export interface MetricResource extends MetricSetting {
  pushStatus: PushStatus;
  /** Undefined without an active binding. */
  pullStatus: PullStatus | undefined;
  /** When the hub last confirmed a value. */
  deliveredAt: number | undefined;
  /** When a queued push is next attempted. */
  nextAttemptAt: number | undefined;
}

/** Returns the metrics that this phone can read. Demo mode shows more than a purchase unlocks. */
export function useSupportedMetrics(): MetricDef[] {
  const { healthStore } = useRuntime().services;
  return METRICS.filter((metric) => healthStore.supportsMetric(metric, 'read'));
}

export function useMetricSelection(): MetricSelection {
  return useStore(useSyncContext().selectionStore);
}

export function useMetricActions(): MetricActions {
  return useSyncContext().metrics;
}

export function useEntityId(sensorKey: SensorKey): string {
  return useStore(useSyncContext().metricStore, (state) => state.entityIds[sensorKey]);
}

export function useMetricSetting(metricKey: MetricKey): MetricSetting {
  const pushEnabled = useStore(useSyncContext().metricStore, (state) =>
    isPushEnabled(state, metricKey),
  );
  return { pushEnabled, entityId: useEntityId(metricKey) };
}

/** `selectValue` must return the same value while the queue is unchanged. */
export function usePushState<Value>(selectValue: (state: PushState) => Value): Value {
  const { pushQueue } = useSyncContext();
  const subscribe = useCallback(
    (callback: () => void) => pushQueue.subscribe(callback),
    [pushQueue],
  );
  return useSyncExternalStore(subscribe, () => selectValue(pushQueue.getState()));
}

/** Renders again only when something about this metric changes. */
export function useMetric(metricKey: MetricKey): MetricResource {
  return {
    ...useMetricSetting(metricKey),
    pushStatus: useSyncStatusValue((status) => status.pushStatuses[metricKey]),
    pullStatus: useSyncStatusValue((status) => status.pullStatuses[metricKey]),
    deliveredAt: usePushState(({ deliveries }) => deliveries[metricKey]?.deliveredAt),
    nextAttemptAt: usePushState(({ pushes }) => pushes[metricKey]?.nextAttemptAt),
  };
}
