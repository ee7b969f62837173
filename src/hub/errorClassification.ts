import { z } from 'zod';

import { HubError, type HubErrorCode } from './HubError';
import type { HubResponse } from './sendHubRequest';

/** The hub's whole body for a forwarded request from a proxy that is not in `trusted_proxies`. */
const UNTRUSTED_PROXY_BODY = '400: Bad Request';

const commandErrorSchema = z.object({ code: z.string() });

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

function classifyErrorResponse({ status, body }: HubResponse): HubErrorCode {
  if (status === 401) return 'unauthorized';
  if (status === 403) return 'banned';
  if (status >= 500 || status === 408 || status === 429) return 'serverError';
  if (status === 400 && body === UNTRUSTED_PROXY_BODY) return 'proxyNotTrusted';

  // The hub's API never redirects, and it explains its own 400 and 404 in JSON.
  const isUnexplained = (status === 400 || status === 404) && typeof body === 'string';
  return status < 400 || isUnexplained ? 'notAHub' : 'rejected';
}

/** Classifies the failure of a WebSocket login or command. */
export function classifySocketError(error: unknown): HubErrorCode {
  if (error instanceof HubError) return error.code;

  switch (commandErrorSchema.safeParse(error).data?.code) {
    // Only an error that the hub sent has a string code.
    case undefined:
      return 'unreachable';
    case 'unauthorized':
      return 'notAdministrator';
    // Every command that the app sends is registered by the recorder.
    case 'unknown_command':
      return 'recorderMissing';
    case 'timeout':
    case 'unknown_error':
      return 'serverError';
    default:
      return 'rejected';
  }
}
