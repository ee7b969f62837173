/** A refused HTTP request. The response has `status` and the JSON body `{ message }`. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** A refused WebSocket command. `code`, `message` and `details` are sent to the client. */
export class CommandError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }
}

/** A request without a valid token, or one that its user is not allowed to make. */
export class UnauthorizedError extends Error {}
