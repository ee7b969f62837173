import type { RequestHandler } from 'express';

import type { RequestLog } from '../RequestLog';
import { sendStatusText } from '../statusText';

/** The hub gives a non-administrator the same 401 as an invalid token. Each is a failed login. */
export function createTokenCheck(requestLog: RequestLog, acceptedTokens: string[]): RequestHandler {
  return (request, response, next) => {
    const header = request.get('Authorization');
    if (acceptedTokens.some((token) => header === `Bearer ${token}`)) return next();
    requestLog.failedLoginCount += 1;
    sendStatusText(response, 401);
  };
}
