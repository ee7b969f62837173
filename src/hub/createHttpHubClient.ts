import { z } from 'zod';

import { entityStateListSchema, entityStateSchema } from './entityStateSchema';
import { assertSuccessStatus, parseResponse } from './errorClassification';
import type { HubClient, HubConfig, StateUpdate } from './HubClient';
import type { HubEndpoint } from './HubEndpoint';
import { HubError } from './HubError';
import { openStatisticsSession } from './openStatisticsSession';
import { sendHubRequest } from './sendHubRequest';

const configSchema = z
  .object({ location_name: z.string(), time_zone: z.string() })
  .transform((config): HubConfig => ({
    locationName: config.location_name,
    timeZone: config.time_zone,
  }));

const entityNotFoundSchema = z.object({
  status: z.literal(404),
  body: z.object({ message: z.literal('Entity not found.') }),
});

/** One list for each entity that has rows. */
const historySchema = z.array(entityStateListSchema);

const echoSchema = z.object({ state: z.string(), attributes: z.record(z.string(), z.unknown()) });

export function createHttpHubClient(endpoint: HubEndpoint): HubClient {
  return {
    async getConfig(signal) {
      const response = await sendHubRequest(endpoint, { path: '/api/config', signal });
      return parseResponse(response, configSchema);
    },

    async getState(entityId, signal) {
      const response = await sendHubRequest(endpoint, { path: getStatePath(entityId), signal });
      if (entityNotFoundSchema.safeParse(response).success) return null;
      return parseResponse(response, entityStateSchema);
    },

    async listStates(signal) {
      const response = await sendHubRequest(endpoint, { path: '/api/states', signal });
      return parseResponse(response, entityStateListSchema);
    },

    async getHistory(entityId, interval, signal) {
      const response = await sendHubRequest(endpoint, {
        path: `/api/history/period/${new Date(interval.startTime).toISOString()}`,
        // `minimal_response` would be smaller, but it omits each row's unit.
        query: {
          filter_entity_id: entityId,
          // Without it the period ends 24 hours after its start.
          end_time: new Date(interval.endTime).toISOString(),
          // Without it the first row is an earlier value, dated at the period's start.
          skip_initial_state: '',
        },
        signal,
      });
      // The route exists only while the history integration is loaded.
      if (response.status === 404) return [];
      return parseResponse(response, historySchema).flat();
    },

    async postState(entityId, update, signal) {
      const response = await sendHubRequest(endpoint, {
        method: 'POST',
        path: getStatePath(entityId),
        body: update,
        signal,
      });
      assertSuccessStatus(response);
      if (!isEchoOfUpdate(response.body, update)) {
        throw new HubError('notConfirmed', response.status);
      }
      return { wasCreated: response.status === 201 };
    },

    openStatisticsSession: (signal) => openStatisticsSession(endpoint, signal),
  };
}

function getStatePath(entityId: string): string {
  return `/api/states/${encodeURIComponent(entityId)}`;
}

/**
 * A redirect can turn the POST into a GET, which returns the previous state with status 200.
 * That state can have the same value, so the attributes are compared too.
 */
function isEchoOfUpdate(body: unknown, update: StateUpdate): boolean {
  const echo = echoSchema.safeParse(body).data;
  return (
    echo?.state === update.state &&
    Object.entries(update.attributes).every(([name, value]) => echo.attributes[name] === value)
  );
}
