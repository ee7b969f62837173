import { STATUS_CODES } from 'node:http';

import type { Response } from 'express';

/** Returns the hub's default error body, such as "404: Not Found". */
export function getStatusText(status: number): string {
  return `${status}: ${STATUS_CODES[status] ?? 'Error'}`;
}

export function sendStatusText(response: Response, status: number): void {
  response.status(status).type('text').send(getStatusText(status));
}
