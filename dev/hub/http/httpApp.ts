import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import { ZodError } from 'zod';

import { RequestError, UnauthorizedError } from '../errors';
import type { HubState } from '../HubState';
import { createPageRouter } from '../page/pageRoutes';
import { createAuthRouter } from './authRoutes';
import { createAutomationRouter } from './automationRoutes';
import { createDeviceRouter } from './deviceRoutes';
import { createHistoryRouter } from './historyRoutes';
import { createLogbookRouter } from './logbookRoutes';
import { allowOrigins, interceptRequests, sendStatusText } from './middleware';
import { createStateRouter } from './stateRoutes';

/** Serves the hub's HTTP API and the page, with the hub's responses to errors. */
export function createHttpApp(hubState: HubState, allowedOrigins: string[]): Express {
  const app = express();
  // The hub sends no ETag, so a client never gets status 304.
  app.disable('etag');
  app.use(rejectForwardedRequest);
  app.use(
    ['/api', '/auth'],
    allowOrigins(allowedOrigins),
    express.text({ type: '*/*', limit: '16mb' }),
    interceptRequests(hubState),
  );
  app.use(
    createStateRouter(hubState),
    createDeviceRouter(hubState),
    createHistoryRouter(hubState),
    createLogbookRouter(hubState),
    createAuthRouter(hubState),
    createAutomationRouter(hubState),
    createPageRouter(hubState),
  );
  app.use((_request, response) => sendStatusText(response, 404));

  app.use((error: unknown, _request: Request, response: Response, next: NextFunction) => {
    if (error instanceof UnauthorizedError) {
      hubState.authStore.failedLoginCount += 1;
      sendStatusText(response, 401);
    } else if (error instanceof RequestError) {
      response.status(error.status).json({ message: error.message });
    } else if (error instanceof ZodError) {
      response.status(400).json({ message: error.issues[0]?.message });
    } else {
      next(error);
    }
  });
  return app;
}

/** By default the hub trusts no reverse proxy. */
function rejectForwardedRequest(request: Request, response: Response, next: NextFunction): void {
  if (request.get('X-Forwarded-For')) sendStatusText(response, 400);
  else next();
}
