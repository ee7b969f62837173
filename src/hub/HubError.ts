export const HUB_ERROR_CODES = [
  /** Status 401. */
  'unauthorized',
  /** The token is valid, but its user is not an administrator and cannot set states. */
  'notAdministrator',
  /** Status 403: the hub has banned the phone's IP address. */
  'banned',
  /** A timeout, a network error or a dropped connection. */
  'unreachable',
  /** No request was sent: the only address is plain http and this Wi-Fi is not a home network. */
  'awayFromHome',
  /** Status 5xx, 408 or 429. */
  'serverError',
  /** A successful status whose body is not the hub's JSON, or a text 404. */
  'notAHub',
  /** A push whose response does not echo the state. */
  'notConfirmed',
  /** A text 400: the hub does not trust the reverse proxy in front of it. */
  'proxyNotTrusted',
  /** Any other 4xx status, or a WebSocket command that the hub refused. */
  'rejected',
  'responseTooLarge',
  'recorderMissing',
  /** The caller aborted the request. */
  'cancelled',
] as const;

export type HubErrorCode = (typeof HUB_ERROR_CODES)[number];

/** A failed hub request. It has no `cause`, because an axios error holds the URL and the token. */
export class HubError extends Error {
  override readonly name = 'HubError';
  readonly code: HubErrorCode;
  readonly httpStatus: number | null;

  constructor(code: HubErrorCode, httpStatus: number | null = null) {
    super(`Hub request failed: code=${code}, httpStatus=${httpStatus}`);
    this.code = code;
    this.httpStatus = httpStatus;
  }
}
