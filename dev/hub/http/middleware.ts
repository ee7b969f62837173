import cors from 'cors';
import type { Request, RequestHandler, Response } from 'express';

import { decryptMessage } from '../devices/encryption';
import { formatStatusText, parseBody } from '../formats';
import { type HubSettings, listComponents } from '../hubConfig';
import type { HubState } from '../HubState';
import type { RecordedRequest } from '../RequestLog';

export function sendStatusText(response: Response, status: number): void {
  response.status(status).type('text').send(formatStatusText(status));
}

export function allowOrigins(allowedOrigins: string[]): RequestHandler {
  const addCorsHeaders = cors({
    origin: allowedOrigins,
    methods: ['GET', 'POST', 'DELETE'],
    optionsSuccessStatus: 200,
  });

  return (request, response, next) => {
    const isAllowed = allowedOrigins.includes(request.get('Origin') ?? '');
    if (request.method === 'OPTIONS' && !isAllowed) sendStatusText(response, 403);
    else addCorsHeaders(request, response, next);
  };
}

/** Records the request, replaces its text body with the parsed one, and applies its fault. */
export function interceptRequests(hubState: HubState): RequestHandler {
  const { requestLog, faults, authStore } = hubState;
  return async (request, response, next) => {
    const recordedRequest = describeRequest(hubState, request);
    const { method, path, body, webhook } = recordedRequest;
    request.body = body;
    requestLog.requests.push(recordedRequest);
    requestLog.trackResponse(response);
    await faults.waitBeforeHandling();

    const fault = faults.selectFault(webhook ? `webhook ${webhook.type}` : `${method} ${path}`);
    // The body has been read, so a route can still apply the request without the socket.
    if (fault === 'dropConnection' || fault === 'dropResponse') request.socket.destroy();
    if (fault === 'dropConnection') return;

    const forcedResponse = faults.getForcedResponse(recordedRequest, fault);
    if (!forcedResponse) return next();
    if (forcedResponse.body === formatStatusText(401)) authStore.failedLoginCount += 1;
    response.status(forcedResponse.status).set(forcedResponse.headers).send(forcedResponse.body);
  };
}

function describeRequest({ deviceRegistry }: HubState, request: Request): RecordedRequest {
  const { method, originalUrl: path, headers } = request;
  const rawBody = String(request.body ?? '');
  const body = parseBody(rawBody);
  const device = deviceRegistry.findWebhookDevice(path.replace('/api/webhook/', ''));
  const webhook = device ? decryptMessage(body, device.secret) : null;
  return { method, path, headers, rawBody, body, webhook };
}

/** Skips the router, so that its routes do not exist, unless the integration `name` is loaded. */
export function requireComponent(settings: HubSettings, name: string): RequestHandler {
  return (_request, _response, next) => {
    next(listComponents(settings).includes(name) ? undefined : 'router');
  };
}
