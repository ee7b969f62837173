import { useStore } from 'zustand';

import { useConnection } from '@/data/connection';
import { useRuntime } from '@/data/runtime';
import { type HubRoute, selectRoutes } from '@/hub/routes';

/** Returns the hub address for the current network, or null when none may be used on it. */
export function useActiveRoute(): HubRoute | null {
  const connection = useConnection();
  const network = useStore(useRuntime().networkStore);
  const routes = connection ? selectRoutes(connection, network) : [];
  return routes.find(({ kind }) => kind === network.activeRoute) ?? routes[0] ?? null;
}
