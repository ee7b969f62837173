import { Router } from 'express';
import { z } from 'zod';

import type { Entity } from '../EntityStore';
import { RequestError } from '../errors';
import { ENTITY_ID_PATTERN } from '../formats';
import { getHubConfig } from '../hubConfig';
import type { HubState } from '../HubState';
import { requireAdministrator, requireUser } from './authorization';

const MAX_STATE_LENGTH = 255;

const entityIdSchema = z
  .string()
  .toLowerCase()
  .regex(ENTITY_ID_PATTERN, 'Invalid entity ID specified.');

const stateUpdateSchema = z.object(
  {
    state: z
      .union([z.string(), z.number()], 'No state specified.')
      .transform(String)
      .refine((state) => state.length <= MAX_STATE_LENGTH, 'Invalid state specified.'),
    attributes: z.record(z.string(), z.unknown()).default({}),
  },
  {
    error: ({ input }) =>
      typeof input === 'string' ? 'Invalid JSON specified.' : 'State data should be a JSON object.',
  },
);

const templateRequestSchema = z.object({
  template: z.string(),
  variables: z.looseObject({}).optional(),
});

/** The routes of the hub's `api` integration. */
export function createStateRouter({
  authStore,
  entityStore,
  settings,
  templateRenderer,
}: HubState): Router {
  // On the hub a trailing slash makes a different route.
  const router = Router({ strict: true });

  function getEntity(entityId: string): Entity {
    const entity = entityStore.getEntity(entityId.toLowerCase());
    if (!entity) throw new RequestError(404, 'Entity not found.');
    return entity;
  }

  router.get('/api/', (request, response) => {
    requireUser(authStore, request);
    response.json({ message: 'API running.' });
  });

  router.get('/api/config', (request, response) => {
    requireUser(authStore, request);
    response.json({
      ...getHubConfig(settings),
      state: 'RUNNING',
      internal_url: null,
      external_url: null,
    });
  });

  router.get('/api/states', (request, response) => {
    requireUser(authStore, request);
    response.json(entityStore.listEntities());
  });

  router.get('/api/states/:entityId', (request, response) => {
    requireUser(authStore, request);
    response.json(getEntity(request.params.entityId));
  });

  router.post('/api/states/:entityId', (request, response) => {
    requireAdministrator(authStore, request);
    const { state, attributes } = stateUpdateSchema.parse(request.body);
    const entityId = entityIdSchema.parse(request.params.entityId);
    const status = entityStore.getEntity(entityId) ? 200 : 201;
    entityStore.postEntity(entityId, state, attributes);
    response.status(status).location(request.path).json(getEntity(entityId));
  });

  router.delete('/api/states/:entityId', (request, response) => {
    requireAdministrator(authStore, request);
    entityStore.deleteEntity(getEntity(request.params.entityId).entity_id);
    response.json({ message: 'Entity removed.' });
  });

  router.post('/api/template', (request, response) => {
    requireAdministrator(authStore, request);
    const { template, variables } = templateRequestSchema.parse(request.body);
    try {
      const text = templateRenderer.renderTemplate(template, variables);
      response.type('text').send(text);
    } catch (error) {
      throw new RequestError(400, `Error rendering template: ${String(error)}`);
    }
  });

  return router;
}
