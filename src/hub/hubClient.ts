import { z } from 'zod';

import type { Interval } from '@/time/intervals';

import { type EntityState, parseEntityState, parseEntityStates } from './entityState';
import { HubError } from './HubError';
import {
  assertSuccessStatus,
  type HubEndpoint,
  type HubRequest,
  type HubResponse,
  MISSING_ROUTE_BODY,
  parseResponse,
  sendHubRequest,
} from './hubHttp';
import type { HubRouter } from './hubRouter';
import { type HubSocket, openHubSocket } from './hubSocket';
import { createStatisticsSession, type StatisticsSession } from './statisticsSession';

export interface HubConfig {
  locationName: string;
  timeZone: string;
}

export interface HistoryQuery extends Interval {
  /** Adds the state that the entity had at `startTime`, dated at that time. */
  includesInitialState?: boolean;
  /** Adds the rows in which only an attribute changed. */
  includesAttributeChanges?: boolean;
}

/** Home Assistant's API. Methods reject with `HubError`; `signal` cancels a request. */
export interface HubClient {
  getConfig(signal?: AbortSignal): Promise<HubConfig>;
  /** Returns null when the hub has no such entity. */
  getState(entityId: string, signal?: AbortSignal): Promise<EntityState | null>;
  /** Returns every well-formed entity. */
  listStates(signal?: AbortSignal): Promise<EntityState[]>;
  /** Returns the recorded states, oldest first, or null when the hub has no history integration. */
  getHistory(
    entityId: string,
    query: HistoryQuery,
    signal?: AbortSignal,
  ): Promise<EntityState[] | null>;
  /** Returns when the hub started during `interval`; nothing when it has no logbook. */
  getStartTimes(interval: Interval, signal?: AbortSignal): Promise<number[]>;
  /** Returns the body of a successful response. */
  sendRequest<Body>(request: HubRequest, schema: z.ZodType<Body>): Promise<Body>;
  /** Aborting `signal` closes the socket. */
  openSocket(signal?: AbortSignal): Promise<HubSocket>;
  openStatisticsSession(signal?: AbortSignal): Promise<StatisticsSession>;
}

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

const listSchema = z.array(z.unknown());

const startEventSchema = z.object({
  domain: z.literal('homeassistant'),
  message: z.literal('started'),
  when: z.string().transform(Date.parse),
});

export function getStatePath(entityId: string): string {
  return `/api/states/${encodeURIComponent(entityId)}`;
}

function isEntityNotFound(response: HubResponse): boolean {
  return entityNotFoundSchema.safeParse(response).success;
}

export async function fetchStates(
  endpoint: HubEndpoint,
  signal?: AbortSignal,
): Promise<EntityState[]> {
  const response = await sendHubRequest(endpoint, { path: '/api/states', signal });
  return parseEntityStates(parseResponse(response, listSchema));
}

function parseStateResponse(response: HubResponse): EntityState | null {
  if (isEntityNotFound(response)) return null;
  assertSuccessStatus(response);
  const entity = parseEntityState(response.body);
  if (!entity) throw new HubError('notAHub', response.status);
  return entity;
}

function createHistoryRequest(entityId: string, historyQuery: HistoryQuery): HubRequest {
  // `minimal_response` would be smaller, but it omits each row's unit.
  const query: Record<string, string> = {
    filter_entity_id: entityId,
    end_time: new Date(historyQuery.endTime).toISOString(),
  };
  if (!historyQuery.includesInitialState) query.skip_initial_state = '';
  if (historyQuery.includesAttributeChanges) query.significant_changes_only = '0';
  return { path: `/api/history/period/${new Date(historyQuery.startTime).toISOString()}`, query };
}

function parseHistoryResponse(response: HubResponse): EntityState[] | null {
  if (response.body === MISSING_ROUTE_BODY) return null;
  // The response has one list for each entity that has rows.
  return parseEntityStates(parseResponse(response, z.array(listSchema)).flat());
}

function parseStartTimes(response: HubResponse): number[] {
  if (response.body === MISSING_ROUTE_BODY) return [];
  return parseResponse(response, listSchema).flatMap(
    (event) => startEventSchema.safeParse(event).data?.when ?? [],
  );
}

export function createHubClient({ callHub }: Pick<HubRouter, 'callHub'>): HubClient {
  /** Parses inside the call, so that a response that is not the hub's tries the next address. */
  function fetchResult<Result>(
    request: HubRequest,
    parseResult: (response: HubResponse) => Result,
  ): Promise<Result> {
    return callHub(
      async (endpoint) => parseResult(await sendHubRequest(endpoint, request)),
      request.signal,
    );
  }

  function openSocket(signal?: AbortSignal): Promise<HubSocket> {
    return callHub((endpoint) => openHubSocket(endpoint, signal), signal);
  }

  function sendRequest<Body>(request: HubRequest, schema: z.ZodType<Body>): Promise<Body> {
    return fetchResult(request, (response) => parseResponse(response, schema));
  }

  return {
    sendRequest,
    openSocket,
    openStatisticsSession: async (signal) => createStatisticsSession(await openSocket(signal)),
    getConfig: (signal) => sendRequest({ path: '/api/config', signal }, configSchema),
    getState: (entityId, signal) =>
      fetchResult({ path: getStatePath(entityId), signal }, parseStateResponse),
    listStates: (signal) => callHub((endpoint) => fetchStates(endpoint, signal), signal),
    getHistory: (entityId, query, signal) =>
      fetchResult({ ...createHistoryRequest(entityId, query), signal }, parseHistoryResponse),

    getStartTimes({ startTime, endTime }, signal) {
      const path = `/api/logbook/${new Date(startTime).toISOString()}`;
      const query = { end_time: new Date(endTime).toISOString() };
      return fetchResult({ path, query, signal }, parseStartTimes);
    },
  };
}
