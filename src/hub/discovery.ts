import { z } from 'zod';

import { ConnectError } from './ConnectError';
import type { ParsedAddress } from './connectionInput';
import { isProtectedAddress } from './hubAddress';
import { hasHubErrorCode, HubError, type HubErrorCode } from './HubError';
import {
  classifyResponse,
  type HubAddress,
  type HubResponse,
  MISSING_ROUTE_BODY,
  parseResponse,
  sendHubRequest,
} from './hubHttp';

const PROVIDERS_PATH = '/auth/providers';

/** The hub has no such route, so it returns 404 without counting a failed login. */
const MISSING_API_PATH = '/api/states/';

/** How many leading segments of a typed path can be a proxy's prefix. */
const MAX_SUB_PATH_DEPTH = 2;

const providersSchema = z.object({
  providers: z.array(z.object({ type: z.string(), id: z.string().nullable() })),
});

export type AuthProvider = z.infer<typeof providersSchema>['providers'][number];

function hasProviders({ body }: HubResponse): boolean {
  return providersSchema.safeParse(body).success;
}

/** Needs no token, so it also shows whether `address` is a Home Assistant. */
export async function fetchAuthProviders(
  address: HubAddress,
  signal?: AbortSignal,
): Promise<AuthProvider[]> {
  const response = await sendHubRequest(address, { path: PROVIDERS_PATH, signal });
  return parseResponse(response, providersSchema).providers;
}

/** Returns the target's origin when `response` redirects to https on the same host. */
function getUpgradedOrigin({ baseUrl }: HubAddress, { location }: HubResponse): string | null {
  if (location === null || !URL.canParse(location)) return null;
  const { protocol, hostname, origin } = new URL(location);
  const isUpgrade = protocol === 'https:' && hostname === new URL(baseUrl).hostname;
  return isUpgrade && origin !== baseUrl ? origin : null;
}

async function assertNoSubPath(
  address: HubAddress,
  typedPath: string,
  signal?: AbortSignal,
): Promise<void> {
  let prefix = '';
  for (const segment of typedPath.split('/').filter(Boolean).slice(0, MAX_SUB_PATH_DEPTH)) {
    prefix += `/${segment}`;
    const response = await sendHubRequest(address, { path: prefix + PROVIDERS_PATH, signal });
    if (hasProviders(response)) throw new ConnectError('subPath');
  }
}

/** Returns whether a proxy that answered the providers request with `code` may forward `/api/`. */
async function mayForwardApi(
  address: HubAddress,
  code: HubErrorCode,
  signal?: AbortSignal,
): Promise<boolean> {
  if (code === 'proxyRefused') return true;
  if (code !== 'proxyLogin' && code !== 'notAHub') return false;
  const { body } = await sendHubRequest(address, { path: MISSING_API_PATH, signal });
  return body === MISSING_ROUTE_BODY;
}

async function probeOrigin(
  origin: string,
  { origins, path, headers }: ParsedAddress,
  signal?: AbortSignal,
): Promise<string> {
  let address = { baseUrl: origin, headers };
  let response = await sendHubRequest(address, { path: PROVIDERS_PATH, signal });
  const upgradedOrigin = getUpgradedOrigin(address, response);
  // Custom headers belong to the typed address alone.
  if (upgradedOrigin !== null && headers.length === 0) {
    address = { baseUrl: upgradedOrigin, headers };
    response = await sendHubRequest(address, { path: PROVIDERS_PATH, signal });
  }
  if (hasProviders(response)) return address.baseUrl;

  await assertNoSubPath(address, path, signal);
  const code = classifyResponse(response);
  const needsProviders = !isProtectedAddress(address.baseUrl) || origins.length > 1;
  if (!needsProviders && (await mayForwardApi(address, code, signal))) return address.baseUrl;
  throw new HubError(response.status === 404 ? 'notAHub' : code, response.status);
}

/**
 * Returns the origin at which the hub responds, and sends no token. Rejects with `HubError` or
 * `ConnectError`.
 */
export async function discoverOrigin(
  address: ParsedAddress,
  signal?: AbortSignal,
): Promise<string> {
  // The probes run concurrently, so that Test ends within one timeout.
  const probes = address.origins.map((origin) =>
    probeOrigin(origin, address, signal).catch((error: unknown) => ({ error })),
  );
  const errors: unknown[] = [];
  for (const probe of probes) {
    const result = await probe;
    if (typeof result === 'string') return result;
    errors.push(result.error);
  }

  // A port that responded explains the failure better than a closed one.
  const errorIndex = errors.findIndex((error) => !hasHubErrorCode(error, 'unreachable'));
  throw errors[Math.max(errorIndex, 0)];
}

/** Resolves when anything but a failing proxy responds at `address`. It sends no token. */
export async function assertReachable(address: HubAddress, signal?: AbortSignal): Promise<void> {
  const { status } = await sendHubRequest(address, { path: PROVIDERS_PATH, signal });
  if (status >= 500) throw new HubError('serverError', status);
}
