import { difference, union } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Binding } from '@/bindings/binding';
import { getBoundMetricKeys } from '@/bindings/settings';
import { getMetric, type MetricDef, type MetricKey, METRICS } from '@/metrics/catalog';
import { combineStopFunctions, type StopFunction } from '@/scheduling/subscriptions';
import type { BindingState } from '@/stores/bindingStore';
import { isPushEnabled } from '@/stores/metricStore';

import type { SyncDependencies, SyncServices } from './dependencies';

/** Each list keeps its identity until its content changes. */
export interface MetricSelection {
  /** Enabled, allowed by the entitlement and present on this platform. */
  pushedMetrics: MetricDef[];
  /** Pushed, pulled or both. */
  syncedMetrics: MetricDef[];
  /** Enabled or bound, but not allowed since Pro was lost. */
  pausedMetrics: MetricDef[];
}

type SelectionInputs = Pick<
  SyncDependencies,
  'metricStore' | 'bindingStore' | 'healthStore' | 'isAllowed'
>;

/** Returns the bindings that are enabled and allowed by the entitlement. */
export function getActiveBindings({
  bindingStore,
  isAllowed,
}: Pick<SyncDependencies, 'bindingStore' | 'isAllowed'>): Binding[] {
  if (!isAllowed('bindings')) return [];
  return bindingStore.getState().bindings.filter((binding) => binding.enabled);
}

function getPulledMetricKeys({ bindings }: BindingState): MetricKey[] {
  return bindings.filter((binding) => binding.enabled).flatMap(getBoundMetricKeys);
}

function selectMetrics({
  metricStore,
  bindingStore,
  healthStore,
  isAllowed,
}: SelectionInputs): MetricSelection {
  const enabledMetrics = METRICS.filter(
    (metric) =>
      isPushEnabled(metricStore.getState(), metric.key) &&
      healthStore.supportsMetric(metric, 'read'),
  );
  const boundMetrics = getPulledMetricKeys(bindingStore.getState()).map(getMetric);
  const pushedMetrics = enabledMetrics.filter((metric) => isAllowed(metric.key));
  const pulledMetrics = isAllowed('bindings') ? boundMetrics : [];
  return {
    pushedMetrics,
    syncedMetrics: METRICS.filter(
      (metric) => pushedMetrics.includes(metric) || pulledMetrics.includes(metric),
    ),
    pausedMetrics: [
      ...union(difference(enabledMetrics, pushedMetrics), difference(boundMetrics, pulledMetrics)),
    ],
  };
}

/** Returns a store that follows the user's settings and the entitlement, until `stopSelection`. */
export function createSelectionStore(
  inputs: SelectionInputs,
  subscribeToEntitlement: SyncServices['subscribeToEntitlement'],
): { selectionStore: StoreApi<MetricSelection>; stopSelection: StopFunction } {
  const selectionStore = createStore(() => selectMetrics(inputs));

  function updateSelection(): void {
    const selection = selectMetrics(inputs);
    for (const name of ['pushedMetrics', 'syncedMetrics', 'pausedMetrics'] as const) {
      if (!shallow(selection[name], selectionStore.getState()[name])) {
        selectionStore.setState({ [name]: selection[name] });
      }
    }
  }

  const stopSelection = combineStopFunctions([
    subscribeToEntitlement(updateSelection),
    inputs.metricStore.subscribe((state, previousState) => {
      if (state.enabledTimes !== previousState.enabledTimes) updateSelection();
    }),
    inputs.bindingStore.subscribe((state, previousState) => {
      if (!shallow(getPulledMetricKeys(state), getPulledMetricKeys(previousState))) {
        updateSelection();
      }
    }),
  ]);
  return { selectionStore, stopSelection };
}
