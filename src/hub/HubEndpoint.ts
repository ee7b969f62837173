import { SECOND_MS } from '@/time/durations';

export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

/** One address of a hub, with the token that it accepts. */
export interface HubEndpoint {
  /** An http or https origin, without a trailing slash. */
  baseUrl: string;
  token: string;
  /** The timeout of one request. Defaults to `DEFAULT_TIMEOUT_MS`. */
  timeoutMs?: number;
}
