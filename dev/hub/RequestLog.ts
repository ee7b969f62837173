import type { ServerResponse } from 'node:http';

export interface RecordedRequest {
  method: string;
  /** Includes the query string. */
  path: string;
  /** The parsed JSON, the text of a body that is not JSON, or null without a body. */
  body: unknown;
}

export class RequestLog {
  readonly requests: RecordedRequest[] = [];
  maxConcurrentCount = 0;
  failedLoginCount = 0;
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
    this.maxConcurrentCount = 0;
  }
}
