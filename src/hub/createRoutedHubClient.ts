import type { Clock } from '@/time/clock';
import { MINUTE_MS } from '@/time/durations';

import type { Connection } from './connection';
import { createHttpHubClient } from './createHttpHubClient';
import type { ConnectionKind } from './hubAddress';
import type { HubClient } from './HubClient';
import { HubError, type HubErrorCode } from './HubError';
import type { NetworkMonitor } from './NetworkMonitor';
import { type HubRoute, selectRoutes } from './selectRoutes';
import { wrapHubClient } from './wrapHubClient';

/** A failed address is tried last for this long, so each request does not wait for its timeout. */
const ROUTE_DEMOTION_MS = 5 * MINUTE_MS;

/** The hub did not respond at this address: nothing did, or a proxy or another device did. */
const ROUTE_FAILURE_CODES: HubErrorCode[] = [
  'unreachable',
  'serverError',
  'notAHub',
  'notConfirmed',
];

interface RoutedHubClientOptions {
  getConnection: () => Connection | null;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  /** Receives the kind of each address that responds. */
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

  /** Reads the network before each attempt, because leaving it is a common cause of a failure. */
  async function sendRequest<Result>(
    request: (client: HubClient) => Promise<Result>,
    failedUrls: string[] = [],
    lastError?: HubError,
  ): Promise<Result> {
    const network = await networkMonitor.getNetworkState();
    const connection = getConnection();
    if (!connection) throw new HubError('cancelled');
    const routes = selectRoutes(connection, network).filter(
      ({ baseUrl }) => !failedUrls.includes(baseUrl),
    );
    const route = routes.find((candidate) => !isDemoted(candidate)) ?? routes[0];
    if (!route) throw lastError ?? new HubError('awayFromHome');

    const { kind, baseUrl } = route;
    try {
      const result = await request(createHttpHubClient({ baseUrl, token: connection.token }));
      demotionEndByUrl.delete(baseUrl);
      onRouteUsed(kind);
      return result;
    } catch (error) {
      if (!(error instanceof HubError) || !ROUTE_FAILURE_CODES.includes(error.code)) throw error;
      demotionEndByUrl.set(baseUrl, clock.getTime() + ROUTE_DEMOTION_MS);
      return sendRequest(request, [...failedUrls, baseUrl], error);
    }
  }

  return wrapHubClient(sendRequest);
}
