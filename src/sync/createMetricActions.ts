import { getDefaultEntityId } from '@/hub/entityId';
import { createMetricRecord, getMetric, type MetricKey } from '@/metrics/catalog';
import { changeSetting, EMPTY_PUSH_STATE } from '@/stores/metricStore';

import type { SyncEngine } from './createSyncEngine';
import { findPushConflict, type PushConflict } from './entityRules';
import type { SyncDependencies } from './SyncDependencies';

/** An action that returns a conflict has changed nothing. */
export interface MetricActions {
  /**
   * Requests read access, enables the metric, and pushes it at once. An existing entity that this
   * installation never pushed is left unchanged and becomes `overwrittenEntityId`.
   */
  enablePush: (metricKey: MetricKey) => Promise<PushConflict | null>;
  disablePush: (metricKey: MetricKey) => Promise<void>;
  /** Deletes the queue and the record of deliveries, which describe the previous hub. */
  clearPushState: () => Promise<void>;
  /** Enables `metricKeys` and disables the other free metrics, without a prompt or a sync run. */
  enableInitialPushes: (metricKeys: readonly MetricKey[]) => Promise<void>;
  /** `entityId` must be an output of `entityIdSchema`. */
  setEntityId: (metricKey: MetricKey, entityId: string) => Promise<PushConflict | null>;
  /** Returns whether the hub has the entity although this installation never pushed to it. */
  isForeignEntity: (entityId: string) => Promise<boolean>;
}

export function createMetricActions(
  dependencies: SyncDependencies,
  { runSync }: SyncEngine,
): MetricActions {
  const { metricStore, statusStore, healthStore, hubClient } = dependencies;

  function getEntityId(metricKey: MetricKey): string {
    return metricStore.getState().settings[metricKey].entityId;
  }

  function hasPushedToEntity(entityId: string): boolean {
    return metricStore.getState().pushedEntityIds.includes(entityId);
  }

  /** An edited entity ID is checked when the user saves it, and a default one is not. */
  function isUnusedDefaultEntity(metricKey: MetricKey): boolean {
    const defaultId = getDefaultEntityId(metricKey, metricStore.getState().personName);
    return getEntityId(metricKey) === defaultId && !hasPushedToEntity(defaultId);
  }

  return {
    async enablePush(metricKey) {
      const conflict = findPushConflict(dependencies, metricKey, getEntityId(metricKey));
      if (conflict) return conflict;
      await healthStore.requestAccess({ read: [getMetric(metricKey)] });
      const needsEntityCheck = isUnusedDefaultEntity(metricKey);
      await metricStore.commitChange(
        changeSetting(metricKey, { pushEnabled: true, needsEntityCheck }),
      );
      // The entity check replaces the run's read of a pushed entity.
      void runSync('settingsChange', {
        metricKeys: [metricKey],
        checksPushedEntity: !needsEntityCheck,
      });
      return null;
    },

    disablePush: (metricKey) =>
      metricStore.commitChange(
        changeSetting(metricKey, { pushEnabled: false, ...EMPTY_PUSH_STATE }),
      ),

    async clearPushState() {
      await metricStore.commitChange(({ settings }) => ({
        settings: createMetricRecord((key) => ({ ...settings[key], ...EMPTY_PUSH_STATE })),
        pushedEntityIds: [],
      }));
      await statusStore.commitChange(() => ({ overwrittenEntityId: null }));
    },

    enableInitialPushes: (metricKeys) =>
      metricStore.commitChange(({ settings }) => ({
        settings: createMetricRecord((key) => ({
          ...settings[key],
          pushEnabled:
            metricKeys.includes(key) || (getMetric(key).proOnly && settings[key].pushEnabled),
        })),
      })),

    async setEntityId(metricKey, entityId) {
      if (entityId === getEntityId(metricKey)) return null;
      const conflict = findPushConflict(dependencies, metricKey, entityId);
      if (conflict) return conflict;
      await metricStore.commitChange(changeSetting(metricKey, { entityId, ...EMPTY_PUSH_STATE }));
      void runSync('settingsChange', { metricKeys: [metricKey] });
      return null;
    },

    async isForeignEntity(entityId) {
      if (hasPushedToEntity(entityId)) return false;
      return (await hubClient.getState(entityId)) !== null;
    },
  };
}
