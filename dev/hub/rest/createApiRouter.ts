import express, { Router } from 'express';
import { z } from 'zod';

import { HUB_CONFIG } from '../hubConfig';
import type { HubState } from '../HubState';
import { createTokenCheck } from './authorization';
import { TemplateRenderer } from '../templates/TemplateRenderer';
import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../tokens';
import { createCorsMiddleware } from './createCorsMiddleware';
import { createFaultMiddleware } from './createFaultMiddleware';
import { createHistoryHandler } from './createHistoryHandler';
import { createRecordingMiddleware } from './createRecordingMiddleware';
import { createGetStateHandler, createPostStateHandler } from './stateHandlers';

const templateRequestSchema = z.object({
  template: z.string(),
  variables: z.looseObject({}).optional(),
});

/** The routes of Home Assistant's REST API that the app uses. */
export function createApiRouter(hubState: HubState, allowedOrigins: string[]): Router {
  const { entityStore, requestLog, faults } = hubState;
  const requireUser = createTokenCheck(requestLog, [ADMIN_TOKEN, NON_ADMIN_TOKEN]);
  const requireAdministrator = createTokenCheck(requestLog, [ADMIN_TOKEN]);
  // On the hub a trailing slash makes a different route.
  const router = Router({ strict: true });

  router.use(
    '/api',
    createCorsMiddleware(allowedOrigins),
    express.text({ type: '*/*' }),
    createRecordingMiddleware(requestLog),
    createFaultMiddleware(faults),
  );

  router.get('/api/', requireUser, (_request, response) => {
    response.json({ message: 'API running.' });
  });
  router.get('/api/config', requireUser, (_request, response) => {
    response.json(HUB_CONFIG);
  });
  router.get('/api/states', requireUser, (_request, response) => {
    response.json(entityStore.listEntities());
  });
  router.get('/api/states/:entityId', requireUser, createGetStateHandler(entityStore));
  router.post('/api/states/:entityId', requireAdministrator, createPostStateHandler(entityStore));
  router.get('/api/history/period/:startTime', requireUser, createHistoryHandler(hubState));
  router.post('/api/template', requireAdministrator, (request, response) => {
    const { template, variables } = templateRequestSchema.parse(request.body);
    try {
      const text = new TemplateRenderer(entityStore).renderTemplate(template, variables);
      response.type('text').send(text);
    } catch (error) {
      response.status(400).json({ message: `Error rendering template: ${String(error)}` });
    }
  });

  return router;
}
