import type { KeyValueStorage } from '@/stores/storage';

import { type BindingActions, createBindingActions } from './createBindingActions';
import { createHouseholdActions, type HouseholdActions } from './createHouseholdActions';
import { createMetricActions, type MetricActions } from './createMetricActions';
import { createSyncEngine, type SyncEngine } from './createSyncEngine';
import { monitorHubClient } from './monitorHubClient';
import { HEALTH_QUERY_KEY } from './queryKeys';
import {
  createStatisticsImporter,
  type StatisticsImporter,
} from './statistics/createStatisticsImporter';
import type { SyncDependencies, SyncServices } from './SyncDependencies';
import type { SyncResult } from './SyncRun';
import { createSyncStores } from './syncStores';

/** The stores, the engine and the actions over one health store and one hub. */
export interface SyncContext
  extends SyncDependencies, SyncEngine, MetricActions, BindingActions, HouseholdActions {
  /** The first element of the keys of this context's queries. */
  contextId: string;
  statisticsImporter: StatisticsImporter;
  /** Resolves when the sync runs requested so far, and the statistics import, have ended. */
  waitUntilIdle: () => Promise<void>;
  /** Invalidates this context's queries whose key starts with `queryKey`. */
  invalidateQueries: (queryKey: string[]) => void;
  /** Ends the pause that a 401 or a 403 started, and syncs. */
  resumeSync: () => Promise<SyncResult>;
  /** Cancels all work. Once it resolves, the context sends and writes nothing. */
  stopContext: () => Promise<void>;
  /** Deletes the stored data of a stopped context. */
  deleteData: () => Promise<void>;
}

/** Creates a context and loads its stores from `storage`. Rejects when they cannot be read. */
export async function createSyncContext(
  services: SyncServices,
  storage: KeyValueStorage,
): Promise<SyncContext> {
  const stores = createSyncStores(storage);
  await Promise.all(Object.values(stores).map((store) => store.loadState()));

  const hubClient = monitorHubClient(services.hubClient, stores.statusStore);
  const dependencies: SyncDependencies = { ...services, ...stores, hubClient };
  const engine = createSyncEngine(dependencies);
  const statisticsImporter = createStatisticsImporter(dependencies, engine);
  const contextId = services.createUuid();

  function invalidateQueries(queryKey: string[]): void {
    void services.queryClient.invalidateQueries({ queryKey: [contextId, ...queryKey] });
  }

  engine.subscribeToResults((result) => {
    // A change notification invalidates only its own metric, before its run.
    if (result.trigger !== 'healthChange' && result.interruption !== 'cancelled') {
      invalidateQueries(HEALTH_QUERY_KEY);
    }
  });

  return {
    ...dependencies,
    ...engine,
    ...createMetricActions(dependencies, engine),
    ...createBindingActions(dependencies, engine),
    ...createHouseholdActions(dependencies, engine),
    contextId,
    statisticsImporter,
    invalidateQueries,
    async waitUntilIdle() {
      await engine.waitUntilIdle();
      await statisticsImporter.waitUntilIdle();
    },
    resumeSync() {
      stores.statusStore.setState({ hubStatus: 'unverified' });
      return engine.runSync('manual');
    },
    async stopContext() {
      await Promise.all([engine.stopEngine(), statisticsImporter.stopImporter()]);
    },
    async deleteData() {
      await Promise.all(Object.values(stores).map((store) => store.deleteState()));
    },
  };
}
