import { z } from 'zod';

import type { Connection } from './connection';
import { createHubClient, type HubClient } from './hubClient';
import { hasHubErrorCode, HubError, isBlockedByProxy } from './HubError';
import { type HubEndpoint, parseResponse, sendHubRequest } from './hubHttp';
import type { HubSocket } from './hubSocket';

/** What the hub reports about itself and the token's user. A proxy can withhold each part. */
export type HubAccount = Partial<Pick<Connection, 'isAdministrator' | 'userName' | 'hasMobileApp'>>;

const statusSchema = z.object({ message: z.literal('API running.') });
const componentsSchema = z.object({ components: z.array(z.string()) });
const userSchema = z.object({ name: z.string().nullable(), is_admin: z.boolean() });

async function fetchIntegrations(client: HubClient, signal?: AbortSignal): Promise<HubAccount> {
  try {
    const config = await client.sendRequest({ path: '/api/config', signal }, componentsSchema);
    return { hasMobileApp: config.components.includes('mobile_app') };
  } catch (error) {
    if (isBlockedByProxy(error)) return {};
    throw error;
  }
}

/** Over REST, the only evidence of a user's role is a 401, which counts as a failed login. */
async function fetchUser(client: HubClient, signal?: AbortSignal): Promise<HubAccount> {
  let socket: HubSocket | undefined;
  try {
    socket = await client.openSocket(signal);
    const user = await socket.sendCommand({ type: 'auth/current_user' }, userSchema);
    return { isAdministrator: user.is_admin, userName: user.name };
  } catch (error) {
    // A handshake that a proxy refuses is indistinguishable from a network error.
    if (hasHubErrorCode(error, 'unreachable')) return {};
    throw error;
  } finally {
    socket?.close();
  }
}

/** The requests are sequential, so that a revoked token costs one failed login. */
export async function fetchAccount(client: HubClient, signal?: AbortSignal): Promise<HubAccount> {
  return { ...(await fetchIntegrations(client, signal)), ...(await fetchUser(client, signal)) };
}

/** Returns the account of `endpoint`'s token. Rejects with `HubError` unless a hub accepts it. */
export async function testToken(endpoint: HubEndpoint, signal?: AbortSignal): Promise<HubAccount> {
  const response = await sendHubRequest(endpoint, { path: '/api/', signal });
  // Every hub has this route, so even a JSON 404 comes from another server.
  if (response.status === 404) throw new HubError('notAHub', response.status);
  parseResponse(response, statusSchema);

  return fetchAccount(createHubClient({ callHub: (operation) => operation(endpoint) }), signal);
}
