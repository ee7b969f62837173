import type { z } from 'zod';

import type { Clock } from '@/time/clock';
import { hasElapsed, MINUTE_MS } from '@/time/durations';

import { type AddressVerifier, getPeerKey } from './addressVerifier';
import type { Connection } from './connection';
import {
  type ConnectionKind,
  getAddressType,
  hasLocalHost,
  isProtectedAddress,
} from './hubAddress';
import { hasHubErrorCode, HubError, type HubErrorCode, requireHubError } from './HubError';
import type { HubEndpoint } from './hubHttp';
import type { NetworkMonitor, NetworkState } from './NetworkMonitor';
import { type HubRoute, isAwayFromHome, selectRoutes } from './routes';
import { carriesChallenge, sendWebhookMessage, type WebhookMessage } from './webhook';

/** A failed address is tried last for this long, so each request does not wait for its timeout. */
const ROUTE_BACKOFF_MS = 5 * MINUTE_MS;

/** Holds the pause that follows an error whose policy has the status `paused`. */
export interface SyncPause {
  getPauseCode: () => HubErrorCode | null;
  /** Resolves once the pause is stored. */
  startPause: (code: HubErrorCode) => Promise<void>;
}

/**
 * Chooses the local or the remote address for each exchange with the hub. Calls reject with
 * `HubError`. Those that share a `signal` are one run, in which an address is verified once.
 */
export interface HubRouter {
  /** Calls `operation` with each address that may receive the token, until the hub responds. */
  callHub: <Result>(
    operation: (endpoint: HubEndpoint) => Promise<Result>,
    signal: AbortSignal | undefined,
  ) => Promise<Result>;
  /** Sends `message` to the device's webhook, which needs no token. */
  callWebhook: <Result>(
    message: WebhookMessage,
    resultSchema: z.ZodType<Result>,
    signal: AbortSignal | undefined,
  ) => Promise<Result>;
  /** Routes the `callHub` calls with `signal` as without a device, to replace a removed one. */
  skipChallenge: (signal: AbortSignal) => void;
}

export interface RoutingServices {
  networkMonitor: NetworkMonitor;
  addressVerifier: AddressVerifier;
  clock: Clock;
  getRandomBytes: (byteCount: number) => Uint8Array;
}

interface HubRouterOptions extends RoutingServices {
  getConnection: () => Connection | null;
  pause?: SyncPause;
  /** Receives the kind of each address that responds. */
  onRouteUsed?: (kind: ConnectionKind) => void;
}

/** One try of one address. */
interface Attempt {
  route: HubRoute;
  connection: Connection;
  network: NetworkState;
}

/** A saved name stops resolving when the hub is off, or when the phone has left its network. */
function interpretNetworkError(error: HubError, { route, network }: Attempt): HubError {
  if (!hasHubErrorCode(error, 'unreachable', 'nameNotResolved')) return error;
  const isAway = network.type === 'cellular' && hasLocalHost(route.baseUrl);
  return new HubError(isAway ? 'awayFromHome' : 'unreachable');
}

/** On another network, a plain http address belongs to another host or to none. */
function interpretUnverifiedError(error: HubError, { connection, network }: Attempt): HubError {
  // Only the hub that issued the webhook returns 410 for it.
  if (error.code === 'cancelled' || error.httpStatus === 410) return error;
  if (isAwayFromHome(connection, network)) return new HubError('awayFromHome');
  return error.code === 'deviceRemoved' ? new HubError('deviceUnknown', error.httpStatus) : error;
}

/** Returns the error of a call that has no address left to try. */
function selectFinalError(connection: Connection, errors: HubError[]): HubError {
  const isRefused = getAddressType(connection.baseUrl) === 'public';
  return (
    errors.find(({ code }) => code !== 'awayFromHome') ??
    new HubError(isRefused ? 'addressUnencrypted' : 'awayFromHome')
  );
}

export function createHubRouter({
  getConnection,
  networkMonitor,
  addressVerifier: { verifyAddress, awaitChallenge },
  clock,
  getRandomBytes,
  pause,
  onRouteUsed,
}: HubRouterOptions): HubRouter {
  const failureTimesByPeer = new Map<string, number>();
  const signalsWithoutChallenge = new WeakSet<AbortSignal>();

  function isInBackoff(route: HubRoute, network: NetworkState): boolean {
    const failedAt = failureTimesByPeer.get(getPeerKey(route, network));
    return !hasElapsed(failedAt, ROUTE_BACKOFF_MS, clock.getTime());
  }

  async function tryRoutes<Result>(
    sendAttempt: (attempt: Attempt) => Promise<Result>,
    signal: AbortSignal | undefined,
    { ignoresDevice = false } = {},
  ): Promise<Result> {
    const errorsByUrl = new Map<string, HubError>();

    while (true) {
      // Leaving a network is a common cause of a failure, so each attempt reads it again.
      const network = await networkMonitor.getNetworkState();
      const savedConnection = getConnection();
      const pauseCode = pause?.getPauseCode();
      if (!savedConnection || signal?.aborted) throw new HubError('cancelled');
      if (pauseCode) throw new HubError(pauseCode);
      if (network.type === 'none') throw new HubError('offline');

      const connection = ignoresDevice ? { ...savedConnection, device: null } : savedConnection;
      const routes = selectRoutes(connection, network).filter(
        ({ baseUrl }) => !errorsByUrl.has(baseUrl),
      );
      const route = routes.find((candidate) => !isInBackoff(candidate, network)) ?? routes[0];
      if (!route) throw selectFinalError(connection, [...errorsByUrl.values()]);

      const attempt = { route, connection, network };
      try {
        const result = await sendAttempt(attempt);
        failureTimesByPeer.delete(getPeerKey(route, network));
        onRouteUsed?.(route.kind);
        return result;
      } catch (caughtError) {
        const error = interpretNetworkError(requireHubError(caughtError), attempt);
        if (!error.policy.triesNextAddress) throw error;
        failureTimesByPeer.set(getPeerKey(route, network), clock.getTime());
        errorsByUrl.set(route.baseUrl, error);
      }
    }
  }

  /** Awaits a `request` whose 401 or 403 is the hub's own, and therefore pauses sync. */
  async function pauseOnRefusal<Result>(request: Promise<Result>): Promise<Result> {
    try {
      return await request;
    } catch (error) {
      const { code, policy } = requireHubError(error);
      if (policy.status === 'paused') await pause?.startPause(code);
      throw error;
    }
  }

  /** Awaits a `request` to a host that may not be the hub, and then must not pause sync. */
  async function awaitUnverified<Result>(
    request: Promise<Result>,
    attempt: Attempt,
  ): Promise<Result> {
    if (isProtectedAddress(attempt.route.baseUrl)) return pauseOnRefusal(request);
    try {
      return await request;
    } catch (error) {
      throw interpretUnverifiedError(requireHubError(error), attempt);
    }
  }

  return {
    skipChallenge: (signal) => void signalsWithoutChallenge.add(signal),

    callHub(operation, signal) {
      const ignoresDevice = signal !== undefined && signalsWithoutChallenge.has(signal);
      const isChallengeSkipped = ignoresDevice && Boolean(getConnection()?.device);
      return tryRoutes(
        async (attempt) => {
          const { route, connection, network } = attempt;
          const { device, token } = connection;
          await awaitUnverified(
            verifyAddress({ address: route, device, network, signal }),
            attempt,
          );
          const request = operation({ baseUrl: route.baseUrl, headers: route.headers, token });
          return isChallengeSkipped ? awaitUnverified(request, attempt) : pauseOnRefusal(request);
        },
        signal,
        { ignoresDevice },
      );
    },

    callWebhook: (message, resultSchema, signal) =>
      tryRoutes(async (attempt) => {
        const { route: address, connection, network } = attempt;
        const { device } = connection;
        if (!device) throw new HubError('cancelled');

        const verification = { address, device, network, signal };
        const sendMessage = (): Promise<z.output<typeof resultSchema>> =>
          sendWebhookMessage({ address, device, getRandomBytes }, message, resultSchema, signal);
        // A message without a challenge cannot tell a recorded response from a new one.
        const request = carriesChallenge(message)
          ? awaitChallenge(verification, sendMessage())
          : verifyAddress(verification).then(sendMessage);
        return awaitUnverified(request, attempt);
      }, signal),
  };
}
