import type { RequestHandler } from 'express';

import type { FaultInjector } from '../FaultInjector';

export function createFaultMiddleware(faults: FaultInjector): RequestHandler {
  return async (request, response, next) => {
    await faults.waitBeforeHandling();

    const { isConnectionDropped, isResponseDropped } = faults.settings;
    // The body has been read, so a route can still apply the request without the socket.
    if (isConnectionDropped || isResponseDropped) request.socket.destroy();
    if (isConnectionDropped) return;

    const forced = faults.getForcedResponse();
    if (forced) response.status(forced.status).type(forced.contentType).send(forced.body);
    else next();
  };
}
