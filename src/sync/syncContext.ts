import { createStore } from 'zustand/vanilla';

import type { SyncPause } from '@/hub/hubRouter';
import { createBackgroundDeadline } from '@/scheduling/backgroundDeadline';
import { createBindingStore } from '@/stores/bindingStore';
import type { ReportError } from '@/stores/diagnostics';
import { createSyncLog } from '@/stores/logStore';
import { createMetricStore } from '@/stores/metricStore';
import type { LogServices } from '@/stores/persistedLog';
import { loadStores } from '@/stores/persistedStore';
import { createPushStores } from '@/stores/pushStores';
import { createStatisticsStore } from '@/stores/statisticsStore';
import { createRunHistory, createStatusStore, type StatusStore } from '@/stores/statusStore';
import type { KeyValueStorage } from '@/stores/storage';
import { copySplitStores } from '@/stores/version1';
import { createWatchReadingStore } from '@/stores/watchReadingStore';
import type { Clock } from '@/time/clock';

import { type BindingActions, createBindingActions } from './bindings';
import type { SyncActivity, SyncDependencies, SyncServices } from './dependencies';
import { createSyncEngine, type SyncEngine } from './engine';
import { createHouseholdActions, type HouseholdActions } from './household';
import { createMetricActions, type MetricActions } from './metrics';
import { PushQueue } from './push/pushQueue';
import { HEALTH_QUERY_KEY } from './queryKeys';
import { createSelectionStore } from './selection';
import { createStatisticsImporter, type StatisticsImporter } from './statistics/importer';
import { createStatusMonitor, type StatusMonitor } from './status';

/** The stores, the engine and the actions over one health store and one hub. */
export interface SyncContext extends SyncDependencies {
  /** The first element of the keys of this context's queries. */
  contextId: string;
  engine: SyncEngine;
  status: StatusMonitor;
  metrics: MetricActions;
  household: HouseholdActions;
  bindings: BindingActions;
  statistics: StatisticsImporter;
  /** Invalidates this context's queries whose key starts with `queryKey`. */
  invalidateQueries: (queryKey: string[]) => void;
  /** Resolves when the sync runs, and the statistics update that follows them, have ended. */
  waitUntilIdle: () => Promise<void>;
  /** Cancels all work. Once it resolves, the context sends and writes nothing. */
  stopContext: () => Promise<void>;
}

type SettingStores = Pick<
  SyncDependencies,
  'metricStore' | 'bindingStore' | 'statusStore' | 'statisticsStore' | 'watchReadingStore'
>;

function createSettingStores(storage: KeyValueStorage, clock: Clock): SettingStores {
  return {
    metricStore: createMetricStore(storage, clock),
    bindingStore: createBindingStore(storage),
    statusStore: createStatusStore(storage),
    statisticsStore: createStatisticsStore(storage),
    watchReadingStore: createWatchReadingStore(storage),
  };
}

/** Deletes everything that a sync context stores. No context over `storage` may be running. */
export async function deleteSyncData(services: LogServices, clock: Clock): Promise<void> {
  const { queueStore, deliveryStore } = createPushStores(services.storage);
  const stores = [
    ...Object.values(createSettingStores(services.storage, clock)),
    queueStore,
    deliveryStore,
  ];
  for (const store of stores) await store.deleteState();
  await createSyncLog(services).deleteEntries();
  await createRunHistory(services).deleteEntries();
}

function createSyncPause(statusStore: StatusStore, reportError: ReportError): SyncPause {
  return {
    getPauseCode: () => statusStore.getState().pauseCode,
    async startPause(pauseCode) {
      statusStore.setState({ pauseCode, failureCode: pauseCode });
      await statusStore.saveState().catch((error: unknown) => reportError(error, 'saveStatus'));
    },
  };
}

/** Creates a context and loads its stores. Rejects when they cannot be read. */
export async function createSyncContext(services: SyncServices): Promise<SyncContext> {
  const { storage, clock, appState, healthStore, isAllowed, createUuid, reportError } = services;
  const stores = createSettingStores(storage, clock);
  const pushStores = createPushStores(storage);
  await copySplitStores(storage);
  services.reportUnreadableKeys(
    await loadStores([...Object.values(stores), pushStores.queueStore, pushStores.deliveryStore]),
  );

  const { selectionStore, stopSelection } = createSelectionStore(
    { ...stores, healthStore, isAllowed },
    services.subscribeToEntitlement,
  );
  const dependencies: SyncDependencies = {
    ...services,
    ...stores,
    selectionStore,
    hub: services.createHub(createSyncPause(stores.statusStore, reportError)),
    deadline: createBackgroundDeadline(appState, clock, services.runProtected),
    pushQueue: new PushQueue(pushStores, clock, createUuid),
    log: createSyncLog(services),
    runHistory: createRunHistory(services),
    activityStore: createStore<SyncActivity>(() => ({
      isSyncing: false,
      isOffline: false,
      unreadChangeCounts: {},
      hasBackgroundRegistrationFailed: false,
    })),
  };
  const engine = createSyncEngine(dependencies);
  const statistics = createStatisticsImporter(dependencies, engine);
  const contextId = createUuid();

  function invalidateQueries(queryKey: string[]): void {
    void services.queryClient.invalidateQueries({ queryKey: [contextId, ...queryKey] });
  }

  engine.subscribeToResults(({ trigger, failureCode }) => {
    // A change notification invalidates only its own metric, before its run.
    if (trigger !== 'healthChange' && failureCode !== 'cancelled') {
      invalidateQueries(HEALTH_QUERY_KEY);
    }
  });

  return {
    ...dependencies,
    contextId,
    engine,
    statistics,
    status: createStatusMonitor(dependencies),
    metrics: createMetricActions(dependencies, engine),
    household: createHouseholdActions(dependencies, engine),
    bindings: createBindingActions(dependencies, engine),
    invalidateQueries,

    async waitUntilIdle() {
      await engine.waitUntilIdle();
      await statistics.waitUntilIdle();
    },

    async stopContext() {
      stopSelection();
      await Promise.all([engine.stopEngine(), statistics.stopImporter()]);
    },
  };
}
