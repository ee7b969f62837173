import { z } from 'zod';

import { HubError } from './HubError';
import { type HubEndpoint, parseResponse, sendHubRequest } from './hubHttp';

const statusSchema = z.object({ message: z.literal('API running.') });

/** Resolves when `endpoint` is a hub that accepts pushes, and rejects with `HubError` otherwise. */
export async function testConnection(endpoint: HubEndpoint, signal?: AbortSignal): Promise<void> {
  const response = await sendHubRequest(endpoint, { path: '/api/', signal });
  // Every hub has this route, so even a JSON 404 comes from another server.
  if (response.status === 404) throw new HubError('notAHub', response.status);
  parseResponse(response, statusSchema);

  await assertAdministrator(endpoint, signal);
}

/** Rendering a template needs the same rights as setting a state, and it writes nothing. */
async function assertAdministrator(endpoint: HubEndpoint, signal?: AbortSignal): Promise<void> {
  // Only a 401 is conclusive: a proxy can block this route and still forward pushes.
  const response = await sendHubRequest(endpoint, {
    method: 'POST',
    path: '/api/template',
    body: { template: '1' },
    signal,
  }).catch(() => null);

  if (signal?.aborted) throw new HubError('cancelled');
  if (response?.status === 401) throw new HubError('notAdministrator', response.status);
}
