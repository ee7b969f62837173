import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { SECOND_MS } from '@/time/durations';

import type { CustomHeader } from './connectionInput';
import { getStringOrNull } from './entityState';
import { HubError, type HubErrorCode, runUntilAborted } from './HubError';

export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

/** 50,000 entities take about 24 MB. Parsing much more would freeze the app for seconds. */
export const MAX_RESPONSE_MEGABYTES = 32;
/** In characters. The hub's JSON is nearly all ASCII, where a character is a byte. */
const MAX_RESPONSE_LENGTH = MAX_RESPONSE_MEGABYTES * 1_000_000;

/** The hub's body for a route that it lacks, such as one of an integration that is not loaded. */
export const MISSING_ROUTE_BODY = '404: Not Found';

/** Android names the exception's class. iOS has only a localized description, matched in English. */
const NAME_ERROR_PATTERN = /UnknownHostException|hostname could not be found/;
const CERTIFICATE_ERROR_PATTERN =
  /SSLPeerUnverifiedException|SSLHandshakeException.*(cert|chain)|certificate for this server/i;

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
  headers?: CustomHeader[];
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
  /** Sent as JSON. */
  body?: object;
  /** Sent URL-encoded, instead of `body`. */
  form?: Record<string, string>;
  signal?: AbortSignal;
}

export interface HubResponse {
  status: number;
  /** The parsed JSON, or the text of a body that is not JSON. */
  body: unknown;
  /** The target of a redirect, which is never followed. */
  location: string | null;
}

/** Returns the parsed JSON, or `text` itself when it is not JSON. */
export function parseJsonOrText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export function getHeaderRecord({ headers = [] }: HubAddress): Record<string, string> {
  return Object.fromEntries(headers.map(({ name, value }) => [name, value]));
}

function classifyNetworkError(error: unknown): HubErrorCode {
  const message = axios.isAxiosError(error) ? error.message : '';
  if (NAME_ERROR_PATTERN.test(message)) return 'nameNotResolved';
  return CERTIFICATE_ERROR_PATTERN.test(message) ? 'certificateInvalid' : 'unreachable';
}

function createRequestConfig(
  target: HubAddress | HubEndpoint,
  { method = 'GET', path, query, body, form }: HubRequest,
): AxiosRequestConfig {
  const headers = getHeaderRecord(target);
  if ('token' in target) headers.Authorization = `Bearer ${target.token}`;
  if (form) headers['Content-Type'] = 'application/x-www-form-urlencoded';

  return {
    // XMLHttpRequest follows redirects, and repeats custom headers and the body at the target.
    adapter: 'fetch',
    // `maxRedirects` has no effect, because React Native's Request class drops `redirect`.
    fetchOptions: { redirect: 'manual' },
    method,
    url: target.baseUrl + path,
    params: query,
    data: form ?? body,
    headers,
    responseType: 'text',
    validateStatus: null,
  };
}

/** Resolves for every HTTP status. Rejects with `HubError` when there is no usable response. */
export async function sendHubRequest(
  target: HubAddress | HubEndpoint,
  request: HubRequest,
): Promise<HubResponse> {
  const { signal } = request;
  if (signal?.aborted) throw new HubError('cancelled');

  // On Android, Expo's fetch never settles after a failure inside the body, so axios's `timeout`
  // would not end the request.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timerId = setTimeout(abortRequest, target.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);

  let response: AxiosResponse<string>;
  try {
    const config = { ...createRequestConfig(target, request), signal: controller.signal };
    response = await runUntilAborted(() => axios.request<string>(config), controller.signal);
  } catch (error) {
    throw new HubError(signal?.aborted ? 'cancelled' : classifyNetworkError(error));
  } finally {
    clearTimeout(timerId);
    signal?.removeEventListener('abort', abortRequest);
  }

  const { status, data: text } = response;
  if (text.length > MAX_RESPONSE_LENGTH) throw new HubError('responseTooLarge', status);
  const location = getStringOrNull(response.headers.location);
  return { status, body: parseJsonOrText(text), location };
}

function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

/** Returns the code for a response that lacks the expected status or body. */
export function classifyResponse({ status, body }: HubResponse): HubErrorCode {
  if (isSuccessStatus(status)) return 'notAHub';
  if (status < 400) return 'proxyLogin';
  if (status >= 500 || status === 408 || status === 429) return 'serverError';

  const isFromHub = !PROXY_STATUSES.includes(status) && hubErrorBodySchema.safeParse(body).success;
  return CODES_BY_HUB_BODY.get(body) ?? (isFromHub ? 'rejected' : 'proxyRefused');
}

/** Throws the `HubError` for a response whose status is not 2xx. */
export function assertSuccessStatus(response: HubResponse): void {
  if (!isSuccessStatus(response.status)) {
    throw new HubError(classifyResponse(response), response.status);
  }
}

/** Returns the body of a 2xx response that matches `schema`, and throws `HubError` otherwise. */
export function parseResponse<Body>(response: HubResponse, schema: z.ZodType<Body>): Body {
  assertSuccessStatus(response);
  const result = schema.safeParse(response.body);
  if (!result.success) throw new HubError('notAHub', response.status);
  return result.data;
}
