import { type Companion, startCompanion } from './companion';
import { type ConnectionActions, createConnectionActions } from './connectionActions';
import { type ContextManager, createContextManager } from './contextManager';
import { createDeviceActions, type DeviceActions } from './deviceActions';
import { createDisconnectActions, type DisconnectActions } from './disconnect';
import { createPurchaseActions, type PurchaseActions } from './purchases';
import { createRuntimeStores, refreshNetworkState, type RuntimeStores } from './runtimeStores';
import type { Services } from './Services';
import { startStoppedNotification } from './stoppedNotification';

/** The whole app except its screens. */
export interface Runtime
  extends
    RuntimeStores,
    Omit<ContextManager, 'replaceContext'>,
    ConnectionActions,
    DeviceActions,
    DisconnectActions,
    PurchaseActions,
    Companion {
  services: Services;
}

/**
 * Creates the runtime and starts loading its stores. An entry point calls it at module scope,
 * because the OS can launch the app to sync without mounting a component.
 */
export function createRuntime(services: Services): Runtime {
  const { appState, backgroundScheduler, billing, networkMonitor } = services;
  const stores = createRuntimeStores(services);
  const dependencies = { ...services, ...stores };
  const contextManager = createContextManager(dependencies);
  const runtime: Runtime = {
    services,
    ...stores,
    ...contextManager,
    ...createConnectionActions(dependencies, contextManager),
    ...createDeviceActions(dependencies, contextManager),
    ...createDisconnectActions(dependencies, contextManager),
    ...createPurchaseActions(dependencies),
    ...startCompanion(dependencies, contextManager),
  };

  function runAfterLoad(operation: string, task: () => Promise<unknown>): void {
    runtime
      .waitForContext()
      .then(task)
      .catch((error: unknown) => stores.diagnostics.reportError(error, operation));
  }

  function refreshNetwork(): void {
    runAfterLoad('refreshNetworkState', () => refreshNetworkState(dependencies));
  }

  function refreshExternalState(): void {
    if (!appState.isInForeground()) return;
    refreshNetwork();
    runAfterLoad('refreshEntitlement', runtime.refreshEntitlement);
  }

  async function runBackgroundSync(): Promise<void> {
    const context = await runtime.waitForContext();
    const isEnabled = stores.preferenceStore.getState().backgroundEnabled;
    if (context.mode !== 'connected' || !isEnabled) return;

    await context.engine.runSync('backgroundTask');
    // A cancelled run has exhausted the time that the OS allows.
    if (context.statusStore.getState().failureCode === 'cancelled') return;
    // The OS can end the process after the task, which would interrupt an import or a command.
    await context.waitUntilIdle();
    await runtime.waitForWatchSnapshot();
  }

  startStoppedNotification(dependencies, contextManager);
  backgroundScheduler.defineTask(async () => {
    try {
      await runBackgroundSync();
    } catch (error) {
      stores.diagnostics.reportError(error, 'runBackgroundSync');
      throw error;
    }
  });
  networkMonitor.subscribeToChanges(refreshNetwork);
  billing.subscribeToChanges(() => runAfterLoad('readOwnership', runtime.readOwnership));
  appState.subscribeToChanges(refreshExternalState);
  refreshExternalState();
  return runtime;
}
