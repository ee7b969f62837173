import { type NextFunction, type Request, type Response, Router } from 'express';
import { z } from 'zod';

import type { HubState } from '../HubState';

const ACCESS_TOKEN_LIFETIME_SECONDS = 1800;

const clientIdSchema = z.url({ protocol: /^https?$/, error: 'Invalid client id' });

const flowStartSchema = z.strictObject({
  client_id: clientIdSchema,
  redirect_uri: z.string(),
  handler: z.tuple([z.literal('homeassistant'), z.null()], 'Invalid handler specified'),
});

const flowInputSchema = z.looseObject({ client_id: clientIdSchema });

export function createAuthRouter({ authStore, loginFlows }: HubState): Router {
  const router = Router({ strict: true });

  function rejectGrant(response: Response, body: object): void {
    authStore.failedLoginCount += 1;
    response.status(400).json(body);
  }

  router.get('/auth/providers', (_request, response) => {
    response.json({
      providers: [{ name: 'Home Assistant Local', id: null, type: 'homeassistant' }],
      preselect_remember_me: true,
    });
  });

  router.post('/auth/login_flow', (request, response) => {
    response.json(loginFlows.startFlow(flowStartSchema.parse(request.body).client_id));
  });

  router.post('/auth/login_flow/:flowId', (request, response) => {
    const { client_id: _clientId, ...input } = flowInputSchema.parse(request.body);
    response.json(loginFlows.continueFlow(request.params.flowId, input));
  });

  // The hub counts an error response of the routes above as a failed login.
  router.use((error: unknown, _request: Request, _response: Response, next: NextFunction) => {
    authStore.failedLoginCount += 1;
    next(error);
  });

  router.delete('/auth/login_flow/:flowId', (request, response) => {
    loginFlows.cancelFlow(request.params.flowId);
    response.json({ message: 'Flow aborted' });
  });

  router.post('/auth/token', (request, response) => {
    const form = parseForm(request);
    if (form.get('grant_type') !== 'authorization_code') {
      return rejectGrant(response, { error: 'unsupported_grant_type' });
    }
    const clientId = form.get('client_id') ?? '';
    const user = loginFlows.redeemCode(form.get('code') ?? '', clientId);
    if (!user) {
      return rejectGrant(response, { error: 'invalid_request', error_description: 'Invalid code' });
    }
    const token = authStore.createToken(user, 'normal', clientId);
    response.json({
      access_token: token.accessToken,
      token_type: 'Bearer',
      refresh_token: token.refreshToken,
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
      ha_auth_provider: 'homeassistant',
    });
  });

  router.post('/auth/revoke', (request, response) => {
    authStore.revokeToken('refreshToken', parseForm(request).get('token'));
    response.end();
  });

  return router;
}

/** The hub reads a body of any other content type as an empty form. */
function parseForm(request: Request): URLSearchParams {
  return new URLSearchParams(request.is('urlencoded') ? String(request.body) : '');
}
