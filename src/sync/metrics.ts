import { getMetric, type MetricDef, type MetricKey, METRICS } from '@/metrics/catalog';
import { isPushEnabled } from '@/stores/metricStore';

import type { SyncDependencies } from './dependencies';
import type { SyncEngine } from './engine';
import { findPushConflict, type PushConflict } from './entityRules';
import { resetImportResults } from './statistics/checkpoints';

/** An action that returns a conflict has changed nothing. */
export interface MetricActions {
  /** Requests read access with one prompt, enables the metrics, and pushes them immediately. */
  enablePushes: (metricKeys: readonly MetricKey[]) => Promise<PushConflict | null>;
  /** Disables the metrics, and sets their sensors to `unknown` on the hub. */
  disablePushes: (metricKeys: readonly MetricKey[]) => Promise<void>;
  /** Enables `metricKeys` and disables the other free metrics, without a prompt or a sync run. */
  enableInitialPushes: (metricKeys: readonly MetricKey[]) => Promise<void>;
  /** Forgets the deliveries, the ownership of entities and the status, which describe the previous hub. */
  resetHubState: () => Promise<void>;
}

export function createMetricActions(
  dependencies: SyncDependencies,
  engine: SyncEngine,
): MetricActions {
  const { metricStore, statusStore, pushQueue, healthStore, clock } = dependencies;

  /** A metric that stays enabled keeps its time. */
  function saveEnabledMetrics(
    isEnabled: (metric: MetricDef, wasEnabled: boolean) => boolean,
  ): Promise<void> {
    const now = clock.getTime();
    return metricStore.commitChange((state) => {
      const metrics = METRICS.filter((metric) =>
        isEnabled(metric, isPushEnabled(state, metric.key)),
      );
      return {
        enabledTimes: Object.fromEntries(
          metrics.map(({ key }) => [key, state.enabledTimes[key] ?? now]),
        ),
      };
    });
  }

  return {
    async enablePushes(metricKeys) {
      for (const metricKey of metricKeys) {
        const conflict = findPushConflict(
          dependencies,
          metricKey,
          metricStore.getState().entityIds[metricKey],
        );
        if (conflict) return conflict;
      }
      await healthStore.requestAccess({ read: metricKeys.map(getMetric) });
      await saveEnabledMetrics(({ key }, wasEnabled) => wasEnabled || metricKeys.includes(key));
      void engine.syncMetrics(metricKeys);
      return null;
    },

    async disablePushes(metricKeys) {
      await saveEnabledMetrics(({ key }, wasEnabled) => wasEnabled && !metricKeys.includes(key));
      void engine.syncMetrics(metricKeys);
    },

    enableInitialPushes: (metricKeys) =>
      saveEnabledMetrics(
        ({ key, proOnly }, wasEnabled) => metricKeys.includes(key) || (proOnly && wasEnabled),
      ),

    async resetHubState() {
      pushQueue.resetState();
      await pushQueue.saveState();
      await metricStore.commitChange(() => ({ entityOwnership: {} }));
      await statusStore.commitChange(statusStore.getInitialState);
      await resetImportResults(dependencies.statisticsStore);
    },
  };
}
