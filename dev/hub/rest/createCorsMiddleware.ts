import cors from 'cors';
import type { RequestHandler } from 'express';

import { sendStatusText } from '../statusText';

export function createCorsMiddleware(allowedOrigins: string[]): RequestHandler {
  const addCorsHeaders = cors({
    origin: allowedOrigins,
    methods: ['GET', 'POST'],
    optionsSuccessStatus: 200,
  });

  return (request, response, next) => {
    const isAllowed = allowedOrigins.includes(request.get('Origin') ?? '');
    if (request.method === 'OPTIONS' && !isAllowed) sendStatusText(response, 403);
    else addCorsHeaders(request, response, next);
  };
}
