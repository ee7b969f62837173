import { z } from 'zod';

import type { Connection } from './connection';
import { HubError, requireHubError } from './HubError';
import { type HubEndpoint, parseResponse, sendHubRequest } from './hubHttp';
import { openHubSocket } from './hubSocket';

export type HubAccount = Pick<Connection, 'isAdministrator' | 'userName' | 'hasMobileApp'>;

const statusSchema = z.object({ message: z.literal('API running.') });
const componentsSchema = z.object({ components: z.array(z.string()) });
const userSchema = z.object({ name: z.string().nullable(), is_admin: z.boolean() });

/** Resolves when `endpoint` is a hub that accepts its token, and rejects with `HubError` otherwise. */
export async function testConnection(
  endpoint: HubEndpoint,
  signal?: AbortSignal,
): Promise<HubAccount> {
  const response = await sendHubRequest(endpoint, { path: '/api/', signal });
  // Every hub has this route, so even a JSON 404 comes from another server.
  if (response.status === 404) throw new HubError('notAHub', response.status);
  parseResponse(response, statusSchema);

  const { body } = await sendHubRequest(endpoint, { path: '/api/config', signal });
  const components = componentsSchema.safeParse(body).data?.components ?? [];
  const hasMobileApp = components.includes('mobile_app');
  try {
    const socket = await openHubSocket(endpoint, signal);
    const user = await socket
      .sendCommand({ type: 'auth/current_user' }, userSchema)
      .finally(() => socket.close());
    return { hasMobileApp, isAdministrator: user.is_admin, userName: user.name };
  } catch (error) {
    if (requireHubError(error).code !== 'unreachable') throw error;
    return { hasMobileApp, isAdministrator: true, userName: null };
  }
}
