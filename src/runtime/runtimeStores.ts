import type { QueryClient } from '@tanstack/query-core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectionKind } from '@/hub/hubAddress';
import type { NetworkState } from '@/hub/NetworkMonitor';
import type { Localizer } from '@/i18n/localizer';
import { DEFAULT_UNITS } from '@/metrics/units';
import { type ConnectionStore, createConnectionStore } from '@/stores/connectionStore';
import { createEntitlementStore, type EntitlementStore } from '@/stores/entitlementStore';
import { createPreferenceStore, type PreferenceStore } from '@/stores/preferenceStore';

import { createLocalizerStore } from './createLocalizerStore';
import { createQueryClient } from './createQueryClient';
import type { Services } from './Services';

interface NetworkStatus extends NetworkState {
  /** The kind of the hub address that last responded. */
  activeRoute: ConnectionKind | null;
}

/** The stores that outlive a sync context. */
export interface RuntimeStores {
  preferenceStore: PreferenceStore;
  connectionStore: ConnectionStore;
  entitlementStore: EntitlementStore;
  localizerStore: StoreApi<Localizer>;
  networkStore: StoreApi<NetworkStatus>;
  /** One client serves every context, because a mounted `useQuery` keeps its first client. */
  queryClient: QueryClient;
}

export type RuntimeDependencies = Services & RuntimeStores;

export function createRuntimeStores(services: Services): RuntimeStores {
  const measurementSystem = services.getLocales()[0]?.measurementSystem ?? 'metric';
  const preferenceStore = createPreferenceStore(
    services.keyValueStorage,
    DEFAULT_UNITS[measurementSystem],
  );
  return {
    queryClient: createQueryClient(),
    preferenceStore,
    connectionStore: createConnectionStore(services.secureStorage),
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
