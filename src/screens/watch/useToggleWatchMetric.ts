import { union } from 'd3-array';

import { playErrorHaptic, playSelectionHaptic } from '@/components/core/feedback';
import { useShowToast } from '@/components/core/Toast';
import { useLocalizer, useRuntime, useSyncContext } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { useProGate } from '@/screens/shared/proGate';
import { useErrorToast } from '@/screens/shared/userActions';
import { MAX_WATCH_METRIC_COUNT } from '@/stores/preferenceStore';

/** Returns a function that removes a metric from the watch, or adds it after the others. */
export function useToggleWatchMetric(): (metric: MetricDef) => void {
  const { translate } = useLocalizer();
  const { preferenceStore } = useRuntime();
  const { healthStore } = useSyncContext();
  const { runWithFeature } = useProGate();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();

  async function addMetric(metric: MetricDef): Promise<void> {
    playSelectionHaptic();
    await healthStore.requestAccess({ read: [metric] });
    await preferenceStore.commitChange(({ watchMetrics }) => ({
      watchMetrics: [...union(watchMetrics, [metric.key])].slice(0, MAX_WATCH_METRIC_COUNT),
    }));
  }

  function removeMetric(metric: MetricDef): Promise<void> {
    playSelectionHaptic();
    return preferenceStore.commitChange(({ watchMetrics }) => ({
      watchMetrics: watchMetrics.filter((key) => key !== metric.key),
    }));
  }

  return (metric) => {
    const { watchMetrics } = preferenceStore.getState();
    if (watchMetrics.includes(metric.key)) {
      showErrorOnFailure(removeMetric(metric));
    } else if (watchMetrics.length < MAX_WATCH_METRIC_COUNT) {
      runWithFeature(metric.key, () => showErrorOnFailure(addMetric(metric)));
    } else {
      playErrorHaptic();
      showToast({ message: translate('watch.selectionFull') });
    }
  };
}
