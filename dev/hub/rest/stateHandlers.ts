import type { RequestHandler } from 'express';
import { z } from 'zod';

import type { EntityStore } from '../EntityStore';

type EntityHandler = RequestHandler<{ entityId: string }>;

const MAX_STATE_LENGTH = 255;

const entityIdSchema = z
  .string()
  .toLowerCase()
  .regex(/^[a-z0-9]+(_[a-z0-9]+)*\.[a-z0-9]+(_[a-z0-9]+)*$/, 'Invalid entity ID specified.');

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

export function createGetStateHandler(entityStore: EntityStore): EntityHandler {
  return (request, response) => {
    const entity = entityStore.getEntity(request.params.entityId.toLowerCase());
    if (entity) response.json(entity);
    else response.status(404).json({ message: 'Entity not found.' });
  };
}

export function createPostStateHandler(entityStore: EntityStore): EntityHandler {
  return (request, response) => {
    const { state, attributes } = stateUpdateSchema.parse(request.body);
    const entityId = entityIdSchema.parse(request.params.entityId);
    const status = entityStore.getEntity(entityId) ? 200 : 201;
    const entity = entityStore.postEntity(entityId, state, attributes);
    response.status(status).location(request.path).json(entity);
  };
}
