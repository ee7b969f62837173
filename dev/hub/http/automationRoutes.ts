import { Router } from 'express';
import { z } from 'zod';

import { RequestError } from '../errors';
import type { HubState } from '../HubState';
import { requireAdministrator } from './authorization';

const stepListSchema = z.array(z.looseObject({}), 'Message malformed: required key not provided');

/** Only the outline. The hub also validates each trigger, condition and action. */
const automationSchema = z.looseObject({
  alias: z.string().optional(),
  triggers: stepListSchema,
  actions: stepListSchema,
});

export function createAutomationRouter({ authStore, automationStore }: HubState): Router {
  const router = Router({ strict: true });

  router
    .route('/api/config/automation/config/:automationId')
    .all((request, _response, next) => {
      requireAdministrator(authStore, request);
      next();
    })
    .get((request, response) => {
      const config = automationStore.getAutomation(request.params.automationId);
      if (!config) throw new RequestError(404, 'Resource not found');
      response.json(config);
    })
    .post((request, response) => {
      const config = automationSchema.parse(request.body);
      automationStore.saveAutomation({ ...config, id: request.params.automationId });
      response.json({ result: 'ok' });
    })
    .delete((request, response) => {
      const { automationId } = request.params;
      if (!automationStore.getAutomation(automationId)) {
        throw new RequestError(400, 'Resource not found');
      }
      automationStore.deleteAutomation(automationId);
      response.json({ result: 'ok' });
    });

  // Saving has already loaded the automation, so a reload changes no state.
  router.post('/api/services/automation/reload', (request, response) => {
    requireAdministrator(authStore, request);
    response.json([]);
  });

  return router;
}
