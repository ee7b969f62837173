import type { IncomingHttpHeaders, ServerResponse } from 'node:http';

import type { WebhookMessage } from './devices/encryption';

export interface RecordedRequest {
  method: string;
  /** Includes the query string. */
  path: string;
  /** The names are in lower case. */
  headers: IncomingHttpHeaders;
  rawBody: string;
  /** The parsed JSON, the text of a body that is not JSON, or null without a body. */
  body: unknown;
  /** Null unless this is a webhook request that the hub can decrypt. */
  webhook: WebhookMessage | null;
}

export interface SocketMessage {
  type: string;
  [key: string]: unknown;
}

export class RequestLog {
  readonly requests: RecordedRequest[] = [];
  readonly socketMessages: SocketMessage[] = [];
  maxConcurrentCount = 0;
  private concurrentCount = 0;

  /** Counts a request as in flight until `response` ends or its connection closes. */
  trackResponse(response: ServerResponse): void {
    this.concurrentCount += 1;
    this.maxConcurrentCount = Math.max(this.maxConcurrentCount, this.concurrentCount);
    response.once('close', () => {
      this.concurrentCount -= 1;
    });
  }

  clearRequests(): void {
    this.requests.length = 0;
    this.socketMessages.length = 0;
    this.maxConcurrentCount = 0;
  }
}
