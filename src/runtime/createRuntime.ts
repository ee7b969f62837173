import { type Companion, startCompanion } from './companion/startCompanion';
import { type ConnectionActions, createConnectionActions } from './connectionActions';
import { type ContextManager, createContextManager } from './createContextManager';
import { createPurchaseActions, type PurchaseActions } from './purchases';
import { createRuntimeStores, refreshNetworkState, type RuntimeStores } from './runtimeStores';
import type { Services } from './Services';

/** The whole app except its screens. */
export interface Runtime
  extends
    RuntimeStores,
    Omit<ContextManager, 'replaceContext'>,
    ConnectionActions,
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
    ...createPurchaseActions(dependencies),
    ...startCompanion(dependencies, contextManager),
  };

  /** A failure needs no handling here: the screens show a failed load, and the store is read again. */
  function runAfterLoad(task: () => Promise<unknown>): void {
    void Promise.allSettled([runtime.waitForContext().then(task)]);
  }

  function refreshExternalState(): void {
    runAfterLoad(async () => {
      if (appState.isInForeground()) {
        await Promise.all([refreshNetworkState(dependencies), runtime.refreshEntitlement()]);
      }
    });
  }

  backgroundScheduler.defineTask(async () => {
    const context = await runtime.waitForContext();
    const isEnabled = stores.preferenceStore.getState().backgroundEnabled;
    if (context.mode !== 'connected' || !isEnabled) return;
    const { interruption } = await context.runSync('backgroundTask');
    // A cancelled run has exhausted the time that the OS allows.
    if (interruption === 'cancelled') return;
    // The OS can end the process after the task, which would interrupt an import or a command.
    await context.waitUntilIdle();
    await runtime.waitForWatchSnapshot();
  });
  networkMonitor.subscribeToChanges(() => void refreshNetworkState(dependencies));
  billing.subscribeToChanges(() => runAfterLoad(runtime.readOwnership));
  appState.subscribeToChanges(refreshExternalState);
  refreshExternalState();
  return runtime;
}
