import type { Connection } from '@/stores/connectionStore';
import type { Clock } from '@/time/Clock';
import { MINUTE_MS } from '@/time/durations';

import { createHttpHubClient } from './createHttpHubClient';
import type { ConnectionKind } from './hubAddress';
import type { HubClient } from './HubClient';
import { HubError } from './HubError';
import type { NetworkMonitor } from './NetworkMonitor';
import { type HubRoute, selectRoutes } from './selectRoutes';
import { wrapHubClient } from './wrapHubClient';

/** An unreachable address is tried last for this long, so each request does not wait for it. */
const ROUTE_DEMOTION_MS = 5 * MINUTE_MS;

interface RoutedHubClientOptions {
  getConnection: () => Connection | null;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  /** Receives the kind of each address that answers. */
  onRouteUsed: (kind: ConnectionKind) => void;
}

/** Returns a client that chooses the local or the remote address for each request. */
export function createRoutedHubClient({
  getConnection,
  networkMonitor,
  clock,
  onRouteUsed,
}: RoutedHubClientOptions): HubClient {
  const demotionEndByUrl = new Map<string, number>();

  function isDemoted({ baseUrl }: HubRoute): boolean {
    return clock.getTime() < (demotionEndByUrl.get(baseUrl) ?? 0);
  }

  return wrapHubClient(async (request) => {
    const network = await networkMonitor.getNetworkState();
    const connection = getConnection();
    if (!connection) throw new HubError('cancelled');
    const routes = selectRoutes(connection, network);
    if (routes.length === 0) throw new HubError('awayFromHome');

    const orderedRoutes = [
      ...routes.filter((route) => !isDemoted(route)),
      ...routes.filter(isDemoted),
    ];
    for (const { kind, baseUrl } of orderedRoutes) {
      try {
        const result = await request(createHttpHubClient({ baseUrl, token: connection.token }));
        demotionEndByUrl.delete(baseUrl);
        onRouteUsed(kind);
        return result;
      } catch (error) {
        if (!(error instanceof HubError) || error.code !== 'unreachable') throw error;
        demotionEndByUrl.set(baseUrl, clock.getTime() + ROUTE_DEMOTION_MS);
      }
    }
    throw new HubError('unreachable');
  });
}
