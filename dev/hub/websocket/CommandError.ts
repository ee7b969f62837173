/** A refused WebSocket command. `code` and `message` are sent to the client. */
export class CommandError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}
