import { QueryClient } from '@tanstack/query-core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionKind } from '@/hub/hubAddress';
import type { NetworkState } from '@/hub/NetworkMonitor';
import { resolveLocale } from '@/i18n/languages';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import { DEFAULT_UNITS } from '@/metrics/units';
import { type ConnectionStore, createConnectionStore } from '@/stores/connectionStore';
import { createDeviceStore, type DeviceStore } from '@/stores/deviceStore';
import { createDiagnostics, type Diagnostics } from '@/stores/diagnostics';
import { createEntitlementStore, type EntitlementStore } from '@/stores/entitlementStore';
import { loadStores } from '@/stores/persistedStore';
import { createPreferenceStore, type PreferenceStore } from '@/stores/preferenceStore';

import type { Services } from './Services';

const INSTALL_MARKER_KEY = 'vitalume.installed';

interface NetworkStatus extends NetworkState {
  /** The kind of the hub address that last responded. */
  activeRoute: ConnectionKind | null;
}

/** The stores that outlive a sync context. */
export interface RuntimeStores {
  preferenceStore: PreferenceStore;
  connectionStore: ConnectionStore;
  deviceStore: DeviceStore;
  entitlementStore: EntitlementStore;
  diagnostics: Diagnostics;
  localizerStore: StoreApi<Localizer>;
  networkStore: StoreApi<NetworkStatus>;
  /** One client serves every context, because a mounted `useQuery` keeps its first client. */
  queryClient: QueryClient;
}

export type RuntimeDependencies = Services & RuntimeStores;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The health store and a hub on the LAN need no internet access. Sync runs invalidate
      // queries, so nothing expires or is retried on a timer.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      // A mutation's variables can hold the token, so none is cached.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Returns a store whose localizer follows the preferences and the phone's settings. */
function createLocalizerStore(
  { getLocales, clock, appState }: Services,
  preferenceStore: PreferenceStore,
): StoreApi<Localizer> {
  function createCurrentLocalizer(): Localizer {
    const { language, units } = preferenceStore.getState();
    return createLocalizer(resolveLocale(getLocales(), language), units, clock.getTimeZone());
  }

  const localizerStore = createStore(createCurrentLocalizer);
  preferenceStore.subscribe(({ language, units }, previous) => {
    if (language !== previous.language || units !== previous.units) {
      localizerStore.setState(createCurrentLocalizer());
    }
  });
  // The system language and time zone change while the app is in the background.
  appState.subscribeToChanges(() => {
    if (appState.isInForeground()) localizerStore.setState(createCurrentLocalizer());
  });
  return localizerStore;
}

export function createRuntimeStores(services: Services): RuntimeStores {
  const measurementSystem = services.getLocales()[0]?.measurementSystem ?? 'metric';
  const preferenceStore = createPreferenceStore(
    services.keyValueStorage,
    DEFAULT_UNITS[measurementSystem],
  );
  return {
    queryClient: createQueryClient(),
    diagnostics: createDiagnostics(services.keyValueStorage, services.clock),
    preferenceStore,
    connectionStore: createConnectionStore(services.secureStorage),
    deviceStore: createDeviceStore(services.keyValueStorage),
    entitlementStore: createEntitlementStore(services.keyValueStorage),
    localizerStore: createLocalizerStore(services, preferenceStore),
    networkStore: createStore<NetworkStatus>(() => ({
      type: 'other',
      wifiAddress: null,
      activeRoute: null,
    })),
  };
}

export async function refreshNetworkState({
  networkMonitor,
  networkStore,
}: RuntimeDependencies): Promise<void> {
  networkStore.setState(await networkMonitor.getNetworkState());
}

export async function loadRuntimeStores(dependencies: RuntimeDependencies): Promise<void> {
  const { keyValueStorage, preferenceStore, connectionStore, entitlementStore, diagnostics } =
    dependencies;
  if ((await keyValueStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    // iOS keeps keychain items when the app is deleted.
    await connectionStore.deleteState();
    await keyValueStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
  const stores = [
    diagnostics.store,
    preferenceStore,
    connectionStore,
    dependencies.deviceStore,
    entitlementStore,
  ];
  diagnostics.reportUnreadableKeys(await loadStores(stores));
  await refreshNetworkState(dependencies);
  // Stores the default units, so that a later change of region does not change the hub's units.
  await preferenceStore.saveState();
}
