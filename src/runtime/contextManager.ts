import { createStore, type StoreApi } from 'zustand/vanilla';

import { isFeatureAllowed } from '@/billing/features';
import { createDemoContext } from '@/demo/demoContext';
import { type AddressVerifier, createAddressVerifier } from '@/hub/addressVerifier';
import { createHubRouter, type SyncPause } from '@/hub/hubRouter';
import type { Hub } from '@/hub/transport';
import { createConnectedHub } from '@/hub/transports/connectedHub';
import { createSerialQueue } from '@/scheduling/serialQueue';
import {
  combineStopFunctions,
  type StopFunction,
  subscribeToField,
} from '@/scheduling/subscriptions';
import { requireConnection, updateConnection } from '@/stores/connectionStore';
import type { SyncServices } from '@/sync/dependencies';
import { createSyncContext, type SyncContext } from '@/sync/syncContext';

import { loadRuntimeStores, type RuntimeDependencies } from './runtimeStores';
import { startPhoneTriggers, startSyncTriggers } from './syncTriggers';

/** `setup` lasts from a first connection until the user continues from Health permissions. */
export type AppMode = 'disconnected' | 'setup' | 'connected' | 'demo';

export interface ActiveContext extends SyncContext {
  mode: AppMode;
}

interface ContextState {
  /** Null until the stores have loaded. */
  context: ActiveContext | null;
  hasLoadFailed: boolean;
}

export interface ContextManager {
  contextStore: StoreApi<ContextState>;
  /** Returns the active context once the stores have loaded. After a failure it loads them again. */
  waitForContext: () => Promise<ActiveContext>;
  /** Stops the active context, runs `applyChange`, and starts the context for the new state. */
  replaceContext: (applyChange: (stoppedContext: ActiveContext) => Promise<void>) => Promise<void>;
}

function getAppMode({ preferenceStore, connectionStore }: RuntimeDependencies): AppMode {
  const { connection } = connectionStore.getState();
  if (preferenceStore.getState().demoMode) return 'demo';
  if (!connection) return 'disconnected';
  return connection.isSetupComplete ? 'connected' : 'setup';
}

function createHub(
  dependencies: RuntimeDependencies,
  addressVerifier: AddressVerifier,
  pause: SyncPause,
): Hub {
  const { connectionStore, networkMonitor, networkStore, clock, getRandomBytes } = dependencies;
  const router = createHubRouter({
    getConnection: () => connectionStore.getState().connection,
    networkMonitor,
    addressVerifier,
    clock,
    pause,
    getRandomBytes,
    onRouteUsed: (activeRoute) => networkStore.setState({ activeRoute }),
  });
  return createConnectedHub({
    router,
    getRandomBytes,
    getConnection: () => requireConnection(connectionStore.getState()),
    saveConnection: (change) => updateConnection(connectionStore, () => change),
    deviceStore: dependencies.deviceStore,
    deviceInfo: dependencies.deviceInfo,
    createUuid: dependencies.createUuid,
    reportError: dependencies.diagnostics.reportError,
  });
}

function createSyncServices(dependencies: RuntimeDependencies): SyncServices {
  const { entitlementStore, connectionStore, diagnostics, backgroundScheduler } = dependencies;
  const addressVerifier = createAddressVerifier(
    dependencies.networkMonitor,
    dependencies.getRandomBytes,
  );
  return {
    storage: dependencies.keyValueStorage,
    healthStore: dependencies.healthStore,
    queryClient: dependencies.queryClient,
    clock: dependencies.clock,
    appState: dependencies.appState,
    createUuid: dependencies.createUuid,
    getLocalizer: dependencies.localizerStore.getState,
    reportError: diagnostics.reportError,
    reportUnreadableKeys: diagnostics.reportUnreadableKeys,
    createHub: (pause) => createHub(dependencies, addressVerifier, pause),
    runProtected: (work) => backgroundScheduler.runProtected(work),
    isAdministrator: () => connectionStore.getState().connection?.isAdministrator ?? false,
    isAllowed: (feature) => isFeatureAllowed(feature, entitlementStore.getState().pro),
    subscribeToEntitlement: (callback) => subscribeToField(entitlementStore, 'pro', callback),
  };
}

export function createContextManager(dependencies: RuntimeDependencies): ContextManager {
  const contextStore = createStore<ContextState>(() => ({ context: null, hasLoadFailed: false }));
  const services = createSyncServices(dependencies);
  const enqueueTask = createSerialQueue();
  let stopFunctions: StopFunction[] = [];

  async function activateContext(): Promise<ActiveContext> {
    try {
      if (!contextStore.getState().context) await loadRuntimeStores(dependencies);
      const mode = getAppMode(dependencies);
      const createContext = mode === 'demo' ? createDemoContext : createSyncContext;
      const context = { mode, ...(await createContext(services)) };

      stopFunctions = [];
      if (mode === 'connected') stopFunctions.push(startPhoneTriggers(context, dependencies));
      if (mode === 'connected' || mode === 'demo') {
        stopFunctions.push(startSyncTriggers(context, dependencies));
      }
      contextStore.setState({ context, hasLoadFailed: false });
      return context;
    } catch (error) {
      contextStore.setState({ context: null, hasLoadFailed: true });
      throw error;
    }
  }

  async function loadContext(): Promise<ActiveContext> {
    return contextStore.getState().context ?? activateContext();
  }

  return {
    contextStore,
    waitForContext: () => enqueueTask(loadContext),

    replaceContext: (applyChange) =>
      enqueueTask(async () => {
        const context = await loadContext();
        combineStopFunctions(stopFunctions)();
        await context.stopContext();
        try {
          await applyChange(context);
        } finally {
          await activateContext();
          dependencies.queryClient.removeQueries({ queryKey: [context.contextId] });
        }
      }),
  };
}
