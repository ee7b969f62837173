import pMap from 'p-map';
import { z } from 'zod';

import { getStringOrNull } from '../entityState';
import { fetchStates, getStatePath, type HubClient } from '../hubClient';
import { HubError, requireHubError } from '../HubError';
import { assertSuccessStatus, type HubEndpoint, parseResponse, sendHubRequest } from '../hubHttp';
import type { HubRouter } from '../hubRouter';
import type { HubSensor, HubTransport, SendOutcome, SensorUpdate } from '../transport';

/** Android's HTTP client runs at most five requests per host, and queues the rest. */
export const MAX_CONCURRENT_REQUEST_COUNT = 5;

const READ_STATES_TEMPLATE = `[
  {% for state in states if state.entity_id in entityIds %}
    {{ {'entityId': state.entity_id, 'pushId': state.attributes.get('push_id')} | to_json }}
    {{ '' if loop.last else ',' }}
  {% endfor %}
]`;

const renderedStatesSchema = z.array(
  z.object({ entityId: z.string(), pushId: z.string().nullable().catch(null) }),
);

const echoSchema = z.object({ attributes: z.object({ push_id: z.string() }) });

function serializeUpdate({ sensor, friendlyName, value, unit, attributes }: SensorUpdate): object {
  return {
    state: String(value ?? 'unknown'),
    attributes: {
      unit_of_measurement: unit ?? undefined,
      friendly_name: friendlyName,
      // The hub exposes every temperature sensor to its voice assistants.
      device_class: sensor.deviceClass === 'temperature' ? null : sensor.deviceClass,
      state_class: sensor.stateClass ?? undefined,
      icon: sensor.hubIcon,
      ...attributes,
    },
  };
}

async function postState(
  endpoint: HubEndpoint,
  update: SensorUpdate,
  signal: AbortSignal,
): Promise<void> {
  const response = await sendHubRequest(endpoint, {
    method: 'POST',
    path: getStatePath(update.entityId),
    body: serializeUpdate(update),
    signal,
  });
  assertSuccessStatus(response);
  // A login page, or a redirect that turns the POST into a GET, also has status 200.
  if (echoSchema.safeParse(response.body).data?.attributes.push_id !== update.attributes.push_id) {
    throw new HubError('notConfirmed', response.status);
  }
}

async function renderStates(
  endpoint: HubEndpoint,
  entityIds: string[],
  signal: AbortSignal,
): Promise<HubSensor[]> {
  try {
    const body = { template: READ_STATES_TEMPLATE, variables: { entityIds } };
    const response = await sendHubRequest(endpoint, {
      method: 'POST',
      path: '/api/template',
      body,
      signal,
    });
    return parseResponse(response, renderedStatesSchema).map((state) => ({
      ...state,
      deviceSensorKey: null,
    }));
  } catch (error) {
    // A proxy can forward the states routes and refuse all others.
    if (requireHubError(error).code !== 'proxyRefused') throw error;
    return filterAllStates(endpoint, entityIds, signal);
  }
}

async function filterAllStates(
  endpoint: HubEndpoint,
  entityIds: string[],
  signal: AbortSignal,
): Promise<HubSensor[]> {
  const entities = await fetchStates(endpoint, signal);
  return entities
    .filter(({ entityId }) => entityIds.includes(entityId))
    .map(({ entityId, attributes }) => ({
      entityId,
      pushId: getStringOrNull(attributes.push_id),
      deviceSensorKey: null,
    }));
}

/** Deletes states that were set over REST. For a user who is no administrator it is a failed login. */
export async function deleteStates(
  client: HubClient,
  entityIds: string[],
  signal: AbortSignal,
): Promise<void> {
  const responseSchema = z.object({ message: z.string() });
  await pMap(
    entityIds,
    (entityId) =>
      client.sendRequest(
        { method: 'DELETE', path: getStatePath(entityId), signal },
        responseSchema,
      ),
    { concurrency: MAX_CONCURRENT_REQUEST_COUNT },
  );
}

/**
 * Sets each sensor with `POST /api/states/<entity_id>`. That route and the template route count
 * as a failed login unless `isAdministrator`.
 */
export function createStatesTransport(
  { callHub }: HubRouter,
  isAdministrator: boolean,
): HubTransport {
  return {
    async sendStates(updates, signal) {
      if (!isAdministrator) throw new HubError('notAdministrator');
      let finalError: HubError | null = null;

      async function sendState(update: SensorUpdate): Promise<SendOutcome> {
        if (finalError) return { status: 'failed', error: finalError };
        try {
          await callHub((endpoint) => postState(endpoint, update, signal), signal);
          return { status: 'sent', entityId: update.entityId };
        } catch (caughtError) {
          const error = requireHubError(caughtError);
          if (error.policy.endsRun) finalError = error;
          return { status: 'failed', error };
        }
      }

      // The first request goes alone, so that a revoked token costs one failed login.
      const [firstUpdate, ...otherUpdates] = updates;
      if (!firstUpdate) return [];
      const firstOutcome = await sendState(firstUpdate);
      const concurrency = MAX_CONCURRENT_REQUEST_COUNT;
      return [firstOutcome, ...(await pMap(otherUpdates, sendState, { concurrency }))];
    },

    readStates(entityIds, signal) {
      const readStates = isAdministrator ? renderStates : filterAllStates;
      return callHub((endpoint) => readStates(endpoint, entityIds, signal), signal);
    },

    // Each request names its entity, so the hub needs no notice of a new ID.
    renameEntities: () => Promise.resolve(),
  };
}
