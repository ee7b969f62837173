import type { z } from 'zod';

import type { Clock } from '@/time/clock';
import { MINUTE_MS } from '@/time/durations';

import type { Connection } from './connection';
import type { ConnectionKind } from './hubAddress';
import { HubError, type HubErrorCode, requireHubError } from './HubError';
import type { HubEndpoint } from './hubHttp';
import type { NetworkMonitor } from './NetworkMonitor';
import { type HubRoute, selectRoutes } from './routes';
import { sendWebhookMessage, type WebhookMessage } from './webhook';

/** A failed address is tried last for this long, so each request does not wait for its timeout. */
const ROUTE_BACKOFF_MS = 5 * MINUTE_MS;

/** Holds the pause that follows an error whose policy has the status `paused`. */
export interface SyncPause {
  getPauseCode: () => HubErrorCode | null;
  /** Resolves once the pause is stored. */
  startPause: (code: HubErrorCode) => Promise<void>;
}

/** Chooses the local or the remote address for each exchange with the hub. */
export interface HubRouter {
  /** Calls `operation` with each usable address until the hub responds. Rejects with `HubError`. */
  callHub: <Result>(
    operation: (endpoint: HubEndpoint) => Promise<Result>,
    signal: AbortSignal | undefined,
  ) => Promise<Result>;
  /** Sends `message` to the device's webhook, which needs no token. Rejects with `HubError`. */
  callWebhook: <Result>(
    message: WebhookMessage,
    resultSchema: z.ZodType<Result>,
    signal: AbortSignal | undefined,
  ) => Promise<Result>;
  /** Routes the `callHub` calls with `signal` as without a device, to replace a removed one. */
  skipChallenge: (signal: AbortSignal) => void;
}

interface HubRouterOptions {
  getConnection: () => Connection | null;
  networkMonitor: NetworkMonitor;
  clock: Clock;
  pause: SyncPause;
  getRandomBytes: (byteCount: number) => Uint8Array;
  /** Receives the kind of each address that responds. */
  onRouteUsed: (kind: ConnectionKind) => void;
}

export function createHubRouter({
  getConnection,
  networkMonitor,
  clock,
  pause,
  getRandomBytes,
  onRouteUsed,
}: HubRouterOptions): HubRouter {
  const backoffEndByUrl = new Map<string, number>();

  function isInBackoff({ baseUrl }: HubRoute): boolean {
    return clock.getTime() < (backoffEndByUrl.get(baseUrl) ?? 0);
  }

  const router: HubRouter = {
    skipChallenge: () => undefined,
    callWebhook: (message, resultSchema, signal) =>
      router.callHub(({ baseUrl }) => {
        const device = getConnection()?.device;
        if (!device) throw new HubError('cancelled');
        const webhook = { address: { baseUrl }, device, getRandomBytes };
        return sendWebhookMessage(webhook, message, resultSchema, signal);
      }, signal),
    async callHub(operation, signal) {
      const failedUrls: string[] = [];
      let lastError: HubError | undefined;

      while (true) {
        // Leaving a network is a common cause of a failure, so each attempt reads it again.
        const network = await networkMonitor.getNetworkState();
        const connection = getConnection();
        const pauseCode = pause.getPauseCode();
        if (!connection || signal?.aborted) throw new HubError('cancelled');
        if (pauseCode) throw new HubError(pauseCode);
        if (network.type === 'none') throw new HubError('offline');

        const routes = selectRoutes(connection, network).filter(
          ({ baseUrl }) => !failedUrls.includes(baseUrl),
        );
        const route = routes.find((candidate) => !isInBackoff(candidate)) ?? routes[0];
        if (!route) throw lastError ?? new HubError('awayFromHome');

        try {
          const result = await operation({ baseUrl: route.baseUrl, token: connection.token });
          backoffEndByUrl.delete(route.baseUrl);
          onRouteUsed(route.kind);
          return result;
        } catch (error) {
          lastError = requireHubError(error);
          if (lastError.policy.status === 'paused') await pause.startPause(lastError.code);
          if (!lastError.policy.triesNextAddress) throw lastError;
          backoffEndByUrl.set(route.baseUrl, clock.getTime() + ROUTE_BACKOFF_MS);
          failedUrls.push(route.baseUrl);
        }
      }
    },
  };
  return router;
}
