import axios from 'axios';
import { z } from 'zod';

import { SECOND_MS } from '@/time/durations';

import { HubError, type HubErrorCode } from './HubError';

export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

/** 50,000 entities take about 24 MB. Parsing much more would freeze the app for seconds. */
export const MAX_RESPONSE_MEGABYTES = 32;
/** In characters. The hub's JSON is nearly all ASCII, where a character is a byte. */
const MAX_RESPONSE_LENGTH = MAX_RESPONSE_MEGABYTES * 1_000_000;

/** The whole bodies of the errors that the hub's HTTP layer sends. */
const CODES_BY_HUB_BODY = new Map<unknown, HubErrorCode>([
  ['400: Bad Request', 'proxyNotTrusted'],
  ['401: Unauthorized', 'unauthorized'],
  ['403: Forbidden', 'banned'],
]);

/** With any other body, these statuses mean that the request did not reach the hub's API. */
const PROXY_STATUSES = [401, 403, 404, 405];

const hubErrorBodySchema = z.union([
  z.object({ message: z.string() }),
  z.string().regex(/^\d{3}: /),
]);

export interface HubAddress {
  /** An http or https origin, without a trailing slash. */
  baseUrl: string;
  /** The total time allowed for one request. Defaults to `DEFAULT_TIMEOUT_MS`. */
  timeoutMs?: number;
}

/** One address of a hub, with the token that it accepts. */
export interface HubEndpoint extends HubAddress {
  token: string;
}

export interface HubRequest {
  method?: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  body?: object;
  signal?: AbortSignal;
}

export interface HubResponse {
  status: number;
  /** The parsed JSON, or the text of a body that is not JSON. */
  body: unknown;
}

/** Returns the parsed JSON, or `text` itself when it is not JSON. */
export function parseJsonOrText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Resolves for every HTTP status. Rejects with `HubError` when there is no usable response. */
export async function sendHubRequest(
  { baseUrl, token, timeoutMs = DEFAULT_TIMEOUT_MS }: HubAddress & { token?: string },
  { method = 'GET', path, query, body, signal }: HubRequest,
): Promise<HubResponse> {
  if (signal?.aborted) throw new HubError('cancelled');

  // iOS applies axios's `timeout` only between bytes, so a timer sets the total deadline.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timerId = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);

  const { status, data: text } = await axios
    .request<string>({
      method,
      url: baseUrl + path,
      params: query,
      data: body,
      headers: { Authorization: token && `Bearer ${token}` },
      responseType: 'text',
      validateStatus: null,
      signal: controller.signal,
    })
    .catch(() => {
      throw new HubError(signal?.aborted ? 'cancelled' : 'unreachable');
    })
    .finally(() => {
      clearTimeout(timerId);
      signal?.removeEventListener('abort', abortRequest);
    });

  // axios ignores `maxContentLength` in its XMLHttpRequest adapter, which React Native uses.
  if (text.length > MAX_RESPONSE_LENGTH) throw new HubError('responseTooLarge', status);
  return { status, body: parseJsonOrText(text) };
}

function classifyErrorResponse({ status, body }: HubResponse): HubErrorCode {
  if (status < 400) return 'notAHub';
  if (status >= 500 || status === 408 || status === 429) return 'serverError';

  const isFromHub = !PROXY_STATUSES.includes(status) && hubErrorBodySchema.safeParse(body).success;
  return CODES_BY_HUB_BODY.get(body) ?? (isFromHub ? 'rejected' : 'proxyRefused');
}

/** Throws the `HubError` for a response whose status is not 2xx. */
export function assertSuccessStatus(response: HubResponse): void {
  if (response.status >= 300) throw new HubError(classifyErrorResponse(response), response.status);
}

/** Returns the body of a 2xx response that matches `schema`, and throws `HubError` otherwise. */
export function parseResponse<Body>(response: HubResponse, schema: z.ZodType<Body>): Body {
  assertSuccessStatus(response);
  const result = schema.safeParse(response.body);
  if (!result.success) throw new HubError('notAHub', response.status);
  return result.data;
}
