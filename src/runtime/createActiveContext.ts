import { isFeatureAllowed } from '@/billing/features';
import { createDemoContext } from '@/demo/createDemoContext';
import { createRoutedHubClient } from '@/hub/createRoutedHubClient';
import { createSyncContext, type SyncContext } from '@/sync/createSyncContext';

import type { RuntimeDependencies } from './runtimeStores';

/** `setup` lasts from a first connection until the user continues from Health permissions. */
export type AppMode = 'disconnected' | 'setup' | 'connected' | 'demo';

export interface ActiveContext extends SyncContext {
  mode: AppMode;
}

function getAppMode({ preferenceStore, connectionStore }: RuntimeDependencies): AppMode {
  const { connection } = connectionStore.getState();
  if (preferenceStore.getState().demoMode) return 'demo';
  if (!connection) return 'disconnected';
  return connection.isSetupComplete ? 'connected' : 'setup';
}

/** Creates the sync context for the stored preferences and connection, without starting it. */
export async function createActiveContext(
  dependencies: RuntimeDependencies,
): Promise<ActiveContext> {
  const {
    clock,
    appState,
    createUuid,
    networkMonitor,
    localizerStore,
    connectionStore,
    entitlementStore,
    networkStore,
  } = dependencies;
  const mode = getAppMode(dependencies);
  const sharedServices = {
    clock,
    appState,
    createUuid,
    queryClient: dependencies.queryClient,
    getLocalizer: localizerStore.getState,
  };
  if (mode === 'demo') return { mode, ...(await createDemoContext(sharedServices)) };

  const context = await createSyncContext(
    {
      ...sharedServices,
      healthStore: dependencies.healthStore,
      hubClient: createRoutedHubClient({
        getConnection: () => connectionStore.getState().connection,
        networkMonitor,
        clock,
        onRouteUsed: (activeRoute) => networkStore.setState({ activeRoute }),
      }),
      hasNetwork: async () => (await networkMonitor.getNetworkState()).type !== 'none',
      isAllowed: (feature) => isFeatureAllowed(feature, entitlementStore.getState().pro),
    },
    dependencies.keyValueStorage,
  );
  return { mode, ...context };
}
