import { useStore } from 'zustand';

import { fetchAccount } from '@/hub/account';
import type { Connection } from '@/hub/connection';
import { hasHubErrorCode, type HubErrorCode, isHubErrorCode } from '@/hub/HubError';
import { getWifiSubnet, type HubRoute, selectRoutes, usesHomeNetworks } from '@/hub/routes';
import type { ConnectionActions } from '@/runtime/connectionActions';
import { requireConnection, updateConnection } from '@/stores/connectionStore';

import { useAppMode, useContextQuery, useReportError, useRuntime, useSyncContext } from './runtime';
import { useSyncStatus } from './syncStatus';

export function useConnection(): Connection | null {
  return useStore(useRuntime().connectionStore, (state) => state.connection);
}

export function useConnectionActions(): ConnectionActions {
  return useRuntime();
}

/** Returns a function for event handlers, in which the value of `useConnection` can be stale. */
export function useGetConnection(): () => Connection | null {
  const { connectionStore } = useRuntime();
  return () => connectionStore.getState().connection;
}

/** Returns the address that last responded, or else the first one to try on this network. */
export function useActiveRoute(): HubRoute | null {
  const connection = useConnection();
  const network = useStore(useRuntime().networkStore);
  const routes = connection ? selectRoutes(connection, network) : [];
  return routes.find(({ kind }) => kind === network.activeRoute) ?? routes[0] ?? null;
}

export function useWifiSubnet(): string | null {
  return useStore(useRuntime().networkStore, getWifiSubnet);
}

/** Returns whether trusting the current Wi-Fi network would allow one of the hub's addresses. */
export function useCanAddHomeNetwork(): boolean {
  const connection = useConnection();
  const subnet = useWifiSubnet();
  if (!connection || subnet === null) return false;
  return usesHomeNetworks(connection) && !connection.homeSubnets.includes(subnet);
}

/** The part of the sync status that concerns the connection. Demo mode does not contact the hub. */
export type ConnectionStatus = HubErrorCode | 'ok' | 'unverified' | 'demo';

export function useConnectionStatus(): ConnectionStatus {
  const mode = useAppMode();
  const { code, lastSyncAt } = useSyncStatus();
  if (mode === 'demo') return 'demo';
  if (isHubErrorCode(code)) return code;
  return lastSyncAt === null ? 'unverified' : 'ok';
}

/** Returns the name that the hub gives its home, or null until the hub has responded. */
export function useHubName(): string | null {
  const { client } = useSyncContext().hub;
  const { data: config } = useContextQuery({
    queryKey: ['hubConfig'],
    queryFn: ({ signal }) => client.getConfig(signal),
    enabled: useConnectionStatus() === 'ok',
  });
  return config?.locationName || null;
}

/** On mount, saves the user's current role and the hub's integrations, which the hub can change. */
export function useAccountRefresh(): void {
  const { connectionStore } = useRuntime();
  const { client } = useSyncContext().hub;
  const reportError = useReportError();
  useContextQuery({
    queryKey: ['hubAccount'],
    async queryFn({ signal }) {
      try {
        const { token } = requireConnection(connectionStore.getState());
        const account = await fetchAccount(client, signal);
        await updateConnection(connectionStore, (connection) =>
          connection.token === token ? account : {},
        );
      } catch (error) {
        if (!hasHubErrorCode(error, 'cancelled')) reportError(error, 'refreshAccount');
      }
      return null;
    },
    enabled: useConnectionStatus() === 'ok',
    refetchOnMount: 'always',
  });
}
