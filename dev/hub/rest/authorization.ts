import type { RequestHandler } from 'express';

import { sendStatusText } from '../statusText';
import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../tokens';

export const requireUser = createTokenCheck([ADMIN_TOKEN, NON_ADMIN_TOKEN]);

/** The hub gives a non-administrator the same 401 as an invalid token. */
export const requireAdministrator = createTokenCheck([ADMIN_TOKEN]);

function createTokenCheck(acceptedTokens: string[]): RequestHandler {
  return (request, response, next) => {
    const header = request.get('Authorization');
    if (acceptedTokens.some((token) => header === `Bearer ${token}`)) next();
    else sendStatusText(response, 401);
  };
}
