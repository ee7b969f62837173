/** What the user can do about a hub error. */
export type HubErrorAction = 'retry' | 'updateToken' | 'addHomeNetwork' | 'openHubSettings';

interface HubErrorPolicy {
  /**
   * What happens to a push: `backoff` counts an attempt, `wait` counts none because only a network
   * change or the user can end the condition, and `never` fails it.
   */
  retry: 'backoff' | 'wait' | 'never';
  /** Whether every further request of the sync run would fail in the same way. */
  endsRun: boolean;
  /** Whether the hub itself did not respond, so that its other address can. */
  triesNextAddress: boolean;
  /** While `paused` no request is sent, because each failed login counts toward the hub's IP ban. */
  status: 'waiting' | 'failed' | 'paused';
  action: HubErrorAction;
}

const PAUSED = { retry: 'wait', endsRun: true, triesNextAddress: false, status: 'paused' } as const;
const NOT_SENT = {
  retry: 'wait',
  endsRun: true,
  triesNextAddress: false,
  status: 'waiting',
} as const;
const NO_HUB_RESPONSE = {
  retry: 'backoff',
  endsRun: false,
  triesNextAddress: true,
  status: 'failed',
} as const;
const REFUSED = {
  retry: 'never',
  endsRun: false,
  triesNextAddress: false,
  status: 'failed',
} as const;

/** Every way in which a hub request fails. The text of a code is `hubError.<code>`. */
export const HUB_ERROR_POLICIES = {
  /** The hub's own 401. */
  unauthorized: { ...PAUSED, action: 'updateToken' },
  /** The hub's own 403: it has banned the phone's IP address. */
  banned: { ...PAUSED, action: 'retry' },
  /** The phone has no network interface. */
  offline: { ...NOT_SENT, action: 'retry' },
  /** No saved address may be used on this network, or the local one does not reach the hub. */
  awayFromHome: { ...NOT_SENT, triesNextAddress: true, action: 'addHomeNetwork' },
  /** The saved address is plain http to a public host, which format 1 accepted. */
  addressUnencrypted: { ...NOT_SENT, status: 'failed', action: 'openHubSettings' },
  /** The hub no longer has this phone's device. */
  deviceRemoved: { ...NOT_SENT, status: 'failed', action: 'openHubSettings' },
  /** Over plain http on a home network, another hub and a removed device give the same response. */
  deviceUnknown: { ...NOT_SENT, triesNextAddress: true, action: 'openHubSettings' },
  /** The caller aborted the request. */
  cancelled: { ...NOT_SENT, action: 'retry' },
  /** A timeout, a network error or a dropped connection. */
  unreachable: { ...NO_HUB_RESPONSE, endsRun: true, status: 'waiting', action: 'retry' },
  /** The host name has no address. For a saved address the router reports `unreachable` instead. */
  nameNotResolved: { ...NO_HUB_RESPONSE, endsRun: true, status: 'waiting', action: 'retry' },
  certificateInvalid: { ...NO_HUB_RESPONSE, endsRun: true, action: 'retry' },
  /** Status 5xx, 408 or 429. */
  serverError: { ...NO_HUB_RESPONSE, action: 'retry' },
  /** A 4xx status from a proxy or a captive portal. */
  proxyRefused: { ...NO_HUB_RESPONSE, action: 'retry' },
  /** A redirect, which the hub's API never sends. */
  proxyLogin: { ...NO_HUB_RESPONSE, action: 'openHubSettings' },
  /** A successful status whose body is not the hub's JSON. */
  notAHub: { ...NO_HUB_RESPONSE, action: 'retry' },
  /** A push whose response does not confirm the state. */
  notConfirmed: { ...NO_HUB_RESPONSE, action: 'retry' },
  /** The hub's text 400: it does not trust the reverse proxy in front of it. */
  proxyNotTrusted: { ...REFUSED, action: 'retry' },
  /** The request needs an administrator, and the token's user is not one. */
  notAdministrator: { ...REFUSED, action: 'updateToken' },
  /** Any other 4xx status from the hub, or a WebSocket command that it refused. */
  rejected: { ...REFUSED, action: 'retry' },
  responseTooLarge: { ...REFUSED, action: 'retry' },
  recorderMissing: { ...REFUSED, action: 'retry' },
} as const satisfies Record<string, HubErrorPolicy>;

/** The log and the status store these codes, so renaming one needs a migration. */
export type HubErrorCode = keyof typeof HUB_ERROR_POLICIES;

export const HUB_ERROR_CODES = Object.keys(HUB_ERROR_POLICIES) as HubErrorCode[];

export function isHubErrorCode(code: string): code is HubErrorCode {
  return code in HUB_ERROR_POLICIES;
}

/** A failed hub request. It has no `cause`, because an axios error holds the URL and the token. */
export class HubError extends Error {
  override readonly name = 'HubError';
  readonly code: HubErrorCode;
  readonly httpStatus: number | null;
  readonly policy: HubErrorPolicy;

  constructor(code: HubErrorCode, httpStatus: number | null = null) {
    super(`Hub request failed: code=${code}, httpStatus=${httpStatus}`);
    this.code = code;
    this.httpStatus = httpStatus;
    this.policy = HUB_ERROR_POLICIES[code];
  }
}

/** Returns a caught `HubError`, and throws any other error again. */
export function requireHubError(error: unknown): HubError {
  if (error instanceof HubError) return error;
  throw error;
}

export function hasHubErrorCode(error: unknown, ...codes: HubErrorCode[]): boolean {
  return error instanceof HubError && codes.includes(error.code);
}

/** Returns whether `error` can be a proxy's response to a route that it does not forward. */
export function isBlockedByProxy(error: unknown): boolean {
  return hasHubErrorCode(error, 'proxyRefused', 'proxyLogin', 'notAHub');
}

/** Rejects with `cancelled` when `signal` aborts, for work that cannot itself be cancelled. */
export function runUntilAborted<Result>(
  task: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new HubError('cancelled'));
    if (signal.aborted) return handleAbort();
    signal.addEventListener('abort', handleAbort);
    task()
      .finally(() => signal.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}
