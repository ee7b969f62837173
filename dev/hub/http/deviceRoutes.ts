import { type Response, Router } from 'express';
import { ZodError } from 'zod';

import { type Device, registrationSchema } from '../devices/Device';
import { decryptMessage, encryptPayload } from '../devices/encryption';
import { WEBHOOK_HANDLERS } from '../devices/webhookHandlers';
import { RequestError } from '../errors';
import type { HubState } from '../HubState';
import { requireAdministrator, requireUser } from './authorization';
import { requireComponent } from './middleware';

export function createDeviceRouter(hubState: HubState): Router {
  const { authStore, deviceRegistry, settings } = hubState;
  const router = Router({ strict: true });

  router.post('/api/webhook/:webhookId', (request, response) => {
    const { webhookId } = request.params;
    const device = deviceRegistry.findWebhookDevice(webhookId);
    if (settings.isMobileAppDisabled) response.end();
    else if (device) handleWebhook(hubState, device, request.body, response);
    else response.status(deviceRegistry.isWebhookGone(webhookId) ? 410 : 200).end();
  });

  router.delete('/api/config/config_entries/entry/:entryId', (request, response) => {
    requireAdministrator(authStore, request);
    const device = deviceRegistry
      .listDevices()
      .find(({ configEntryId }) => configEntryId === request.params.entryId);
    if (!device) throw new RequestError(404, 'Invalid entry specified');
    deviceRegistry.removeDevice(device.id);
    response.json({ require_restart: false });
  });

  router.use(requireComponent(settings, 'mobile_app'));

  router.post('/api/mobile_app/registrations', (request, response) => {
    const user = requireUser(authStore, request);
    const device = deviceRegistry.registerDevice(registrationSchema.parse(request.body), user.name);
    response.status(201).json({
      cloudhook_url: null,
      remote_ui_url: null,
      secret: device.secret,
      webhook_id: device.webhookId,
    });
  });

  return router;
}

/** A wrong secret, an unknown type and invalid data all get an unencrypted `{}` with status 200. */
function handleWebhook(
  hubState: HubState,
  device: Device,
  body: unknown,
  response: Response,
): Response {
  if (typeof body !== 'object' || body === null) return response.status(400).json({});
  if (!('encrypted' in body)) {
    const error = { code: 'encryption_required', message: 'Encryption required' };
    return response.status(400).json({ success: false, error });
  }
  const message = decryptMessage(body, device.secret);
  const handleMessage = message && WEBHOOK_HANDLERS[message.type];
  if (!handleMessage) return response.json({});

  try {
    const payload = handleMessage(hubState, device, message.data);
    const status = message.type === 'register_sensor' ? 201 : 200;
    return response.status(status).json(encryptPayload(payload, device.secret));
  } catch (error) {
    if (error instanceof ZodError) return response.json({});
    throw error;
  }
}
