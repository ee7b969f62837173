import { WebSocket } from 'ws';

/**
 * Lets a test give its loopback servers any http or https origin. A request to an origin without
 * a server fails before a packet is sent.
 */
export function setUpHubAddresses() {
  const nodeFetch = globalThis.fetch;
  const serverUrlsByOrigin = new Map<string, string>();
  const errorMessagesByOrigin = new Map<string, string>();

  function resolveUrl(url: string) {
    const { origin } = new URL(url);
    const serverUrl = serverUrlsByOrigin.get(origin);
    if (!serverUrl) throw new Error(errorMessagesByOrigin.get(origin) ?? 'Connection refused');
    return url.replace(origin, serverUrl);
  }

  /** Like Expo's fetch, it reads `redirect` only from `init`. */
  async function fetchFromServer(input: Request | string, init?: RequestInit) {
    const request = new Request(input, init);
    const { url, method, headers, signal } = request;
    const body = (await request.text()) || undefined;
    return nodeFetch(resolveUrl(url), { method, headers, signal, body, redirect: init?.redirect });
  }

  class MappedWebSocket extends WebSocket {
    constructor(url: string, protocols: string[], options: object) {
      super(resolveUrl(url.replace(/^ws/, 'http')), protocols, options);
    }
  }

  beforeEach(() => {
    serverUrlsByOrigin.clear();
    errorMessagesByOrigin.clear();
    Object.assign(globalThis, { fetch: fetchFromServer, WebSocket: MappedWebSocket });
  });

  return {
    /** Makes `server` respond at `origin`; null makes `origin` refuse connections. */
    setServer(origin: string, server: { url: string } | null) {
      if (server) serverUrlsByOrigin.set(origin, server.url);
      else serverUrlsByOrigin.delete(origin);
    },
    /** Makes requests to `origin` fail with `message`, as the phone's HTTP client words it. */
    setNetworkError(origin: string, message: string) {
      serverUrlsByOrigin.delete(origin);
      errorMessagesByOrigin.set(origin, message);
    },
  };
}
