export type ConnectErrorCode =
  | 'subPath'
  | 'wifiRequired'
  | 'signInUnavailable'
  | 'loginRejected'
  | 'loginBlocked'
  | 'loginExpired'
  | 'codeRejected'
  | 'tooManyCodes';

/** A failure that only Test or sign-in can have. The text of a code is `connect.errors.<code>`. */
export class ConnectError extends Error {
  override readonly name = 'ConnectError';
  readonly code: ConnectErrorCode;

  constructor(code: ConnectErrorCode) {
    super(`Connecting failed: code=${code}`);
    this.code = code;
  }
}
