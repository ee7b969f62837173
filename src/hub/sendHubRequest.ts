import axios from 'axios';

import { DEFAULT_TIMEOUT_MS, type HubEndpoint } from './HubEndpoint';
import { HubError } from './HubError';
import { parseJsonOrText } from './parseJsonOrText';

/** 50,000 entities take about 24 MB. Parsing much more would freeze the app for seconds. */
export const MAX_RESPONSE_MEGABYTES = 32;

/** In characters. The hub's JSON is nearly all ASCII, where a character is a byte. */
const MAX_RESPONSE_LENGTH = MAX_RESPONSE_MEGABYTES * 1_000_000;

interface HubRequest {
  method?: 'GET' | 'POST';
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

/** Resolves for every HTTP status. Rejects with `HubError` when there is no usable response. */
export async function sendHubRequest(
  { baseUrl, token, timeoutMs = DEFAULT_TIMEOUT_MS }: HubEndpoint,
  { method = 'GET', path, query, body, signal }: HubRequest,
): Promise<HubResponse> {
  const { status, data: text } = await axios
    .request<string>({
      method,
      url: baseUrl + path,
      params: query,
      data: body,
      headers: { Authorization: `Bearer ${token}` },
      responseType: 'text',
      validateStatus: null,
      timeout: timeoutMs,
      signal,
    })
    .catch((error: unknown) => {
      throw new HubError(axios.isCancel(error) ? 'cancelled' : 'unreachable');
    });

  // axios ignores `maxContentLength` in its XMLHttpRequest adapter, which React Native uses.
  if (text.length > MAX_RESPONSE_LENGTH) throw new HubError('responseTooLarge', status);
  return { status, body: parseJsonOrText(text) };
}
