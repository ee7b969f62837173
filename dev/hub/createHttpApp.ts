import express, {
  type Express,
  type NextFunction,
  type Request,
  type Response,
  type Router,
} from 'express';
import { ZodError } from 'zod';

import { sendStatusText } from './statusText';

/** Serves `routers`, with the hub's responses to unknown routes and invalid input. */
export function createHttpApp(routers: Router[]): Express {
  const app = express();
  // The hub sends no ETag, so a client never gets status 304.
  app.disable('etag');
  app.use(rejectForwardedRequest);
  app.use(routers);
  app.use((_request, response) => sendStatusText(response, 404));
  app.use(handleValidationError);
  return app;
}

/** By default the hub trusts no reverse proxy. */
function rejectForwardedRequest(request: Request, response: Response, next: NextFunction): void {
  if (request.get('X-Forwarded-For')) sendStatusText(response, 400);
  else next();
}

function handleValidationError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (error instanceof ZodError) response.status(400).json({ message: error.issues[0]?.message });
  else next(error);
}
