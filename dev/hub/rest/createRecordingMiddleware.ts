import type { RequestHandler } from 'express';

import { parseJsonOrText } from '@/hub/parseJsonOrText';

import type { RequestLog } from '../RequestLog';

/** Records the request, and replaces its text body with the recorded one. */
export function createRecordingMiddleware(requestLog: RequestLog): RequestHandler {
  return (request, response, next) => {
    const body = request.body ? parseJsonOrText(String(request.body)) : null;
    request.body = body;
    requestLog.requests.push({ method: request.method, path: request.originalUrl, body });
    requestLog.trackResponse(response);
    next();
  };
}
