import { getDefaultEntityId } from '@/hub/entityId';
import { createMetricRecord, METRIC_KEYS, type MetricKey } from '@/metrics/catalog';
import {
  changeSetting,
  EMPTY_PUSH_STATE,
  type MetricSetting,
  type MetricState,
} from '@/stores/metricStore';

import type { SyncEngine } from './createSyncEngine';
import { findPushConflict, type PushConflict } from './entityRules';
import { queueLastDelivery } from './push/pushQueue';
import type { SyncDependencies } from './SyncDependencies';

/** Keeps the entities of several phones on one hub apart. A null name selects the plain IDs. */
export interface HouseholdActions {
  /** Returns the default entities of `personName` that exist but are not pushed from here. */
  findForeignEntityIds: (personName: string | null) => Promise<string[]>;
  /** Renames the entities that still have their default ID. A conflict changes nothing. */
  setPersonName: (personName: string | null) => Promise<PushConflict | null>;
  /** Clears `overwrittenEntityId` and sends every metric's last reading, to foreign entities too. */
  reclaimEntities: () => void;
}

function renameSetting(
  state: MetricState,
  key: MetricKey,
  personName: string | null,
): MetricSetting {
  const setting = state.settings[key];
  const entityId = getDefaultEntityId(key, personName);
  const hasDefaultId = setting.entityId === getDefaultEntityId(key, state.personName);
  return hasDefaultId && entityId !== setting.entityId
    ? { ...setting, entityId, ...EMPTY_PUSH_STATE }
    : setting;
}

/** Omits the entities of an earlier name, which another phone may have taken over since. */
function getOwnEntityIds({ settings, pushedEntityIds }: MetricState): string[] {
  return METRIC_KEYS.map((key) => settings[key].entityId).filter((entityId) =>
    pushedEntityIds.includes(entityId),
  );
}

export function createHouseholdActions(
  dependencies: SyncDependencies,
  { runSync }: SyncEngine,
): HouseholdActions {
  const { metricStore, statusStore, hubClient } = dependencies;

  function reclaimEntities(): void {
    statusStore.setState({ overwrittenEntityId: null });
    for (const key of METRIC_KEYS) {
      metricStore.setState(changeSetting(key, { needsEntityCheck: false }));
      queueLastDelivery(dependencies, key);
    }
    void runSync('settingsChange', { resendsFailedPushes: true });
  }

  return {
    reclaimEntities,

    async findForeignEntityIds(personName) {
      const entities = await hubClient.listStates();
      const existingIds = new Set(entities.map((entity) => entity.entityId));
      const ownIds = getOwnEntityIds(metricStore.getState());
      return METRIC_KEYS.map((key) => getDefaultEntityId(key, personName)).filter(
        (entityId) => existingIds.has(entityId) && !ownIds.includes(entityId),
      );
    },

    async setPersonName(personName) {
      for (const key of METRIC_KEYS) {
        const { entityId, pushEnabled } = renameSetting(metricStore.getState(), key, personName);
        const conflict = findPushConflict(dependencies, key, entityId);
        if (conflict && pushEnabled) return conflict;
      }
      await metricStore.commitChange((state) => ({
        personName,
        settings: createMetricRecord((key) => renameSetting(state, key, personName)),
      }));
      // An entity that keeps its ID needs the new friendly name too.
      reclaimEntities();
      return null;
    },
  };
}
