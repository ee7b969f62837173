import { z } from 'zod';

import { parseResponse, sendHubRequest } from '@/hub/hubHttp';

import { ADMIN_TOKEN } from '../../dev/hub/tokens';

const REGISTRATION = {
  app_id: 'app.vitalume',
  app_name: 'Vitalume',
  app_version: '2.0.0',
  device_id: 'phone',
  device_name: 'Health',
  manufacturer: 'Vitalume',
  model: 'Phone',
  os_name: 'iOS',
  os_version: '26.1',
  supports_encryption: true,
};

/** Registers a device without sensors at the hub at `baseUrl`. */
export async function registerBareDevice(baseUrl: string) {
  const response = await sendHubRequest(
    { baseUrl, token: ADMIN_TOKEN },
    { method: 'POST', path: '/api/mobile_app/registrations', body: REGISTRATION },
  );
  const body = parseResponse(response, z.object({ webhook_id: z.string(), secret: z.string() }));
  return { deviceId: 'phone', webhookId: body.webhook_id, secret: body.secret };
}
