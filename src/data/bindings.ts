import { keepPreviousData, skipToken, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { type BindableSensors, listBindableSensors } from '@/bindings/bindableSensors';
import type { Binding } from '@/bindings/binding';
import type { BindingSettings } from '@/bindings/settings';
import { type MetricDef, METRICS } from '@/metrics/catalog';
import type { BindingActions } from '@/sync/bindings';
import type { BindingPreview, PreviewOptions } from '@/sync/pull/preview';
import { getHealthQueryKey } from '@/sync/queryKeys';

import { useIsEntitled } from './entitlement';
import { useContextQuery, useRuntime, useSyncContext } from './runtime';

export function useBindings(): Binding[] {
  return useStore(useSyncContext().bindingStore, (state) => state.bindings);
}

export function useBindingActions(): BindingActions {
  return useSyncContext().bindings;
}

/** Returns whether bindings are stopped for lack of Pro. In demo mode they always run. */
export function useAreBindingsPaused(): boolean {
  const { mode } = useSyncContext();
  return !useIsEntitled('bindings') && mode !== 'demo';
}

export function useWritableMetrics(): MetricDef[] {
  const { healthStore } = useRuntime().services;
  return METRICS.filter((metric) => healthStore.supportsMetric(metric, 'write'));
}

/** Fetches the hub's sensors each time the calling component mounts. */
export function useBindableSensors(): UseQueryResult<BindableSensors> {
  const { hub } = useSyncContext();
  const writableMetricKeys = useWritableMetrics().map(({ key }) => key);
  return useContextQuery({
    queryKey: ['bindableSensors'],
    queryFn: async ({ signal }) =>
      listBindableSensors(await hub.client.listStates(signal), writableMetricKeys),
    staleTime: 0,
    // Comparing thousands of sensors with the previous response costs more than it saves.
    structuralSharing: false,
  });
}

/** Queries what saving `settings` would write. The previous result stays until it has loaded. */
export function useBindingPreview(
  settings: BindingSettings | null,
  options: PreviewOptions,
): UseQueryResult<BindingPreview> {
  const { previewBinding } = useBindingActions();
  return useContextQuery<BindingPreview>({
    queryKey: ['bindingPreview', { ...settings, name: null }, options],
    queryFn: settings ? ({ signal }) => previewBinding(settings, options, signal) : skipToken,
    placeholderData: settings ? keepPreviousData : undefined,
    gcTime: 0,
    structuralSharing: false,
  });
}

/** Returns the user's newest weight in kg that no binding wrote, or null when there is none. */
export function useUserWeight(): number | null {
  const { queryUserWeight } = useBindingActions();
  return (
    useContextQuery({
      queryKey: getHealthQueryKey('weight', 'userWeight'),
      queryFn: queryUserWeight,
      staleTime: 0,
    }).data?.value ?? null
  );
}
