import { once } from 'node:events';

import { WebSocket } from 'ws';

import type { Device } from '../../../dev/hub/devices/Device';
import { decryptPayload, encryptPayload } from '../../../dev/hub/devices/encryption';
import type { FakeHub } from '../../../dev/hub/FakeHub';
import { ADMIN_TOKEN, NON_ADMIN_TOKEN } from '../../../dev/hub/tokens';

export interface HttpRequest {
  method: string;
  path: string;
  /** A string is sent verbatim. */
  body?: unknown;
  form?: Record<string, string>;
  headers?: object;
}

/** The token for each `auth` value of a recorded exchange. Any other value means no token. */
export const TOKENS_BY_AUTH: Record<string, string> = {
  admin: ADMIN_TOKEN,
  owner: ADMIN_TOKEN,
  non_admin: NON_ADMIN_TOKEN,
  member: NON_ADMIN_TOKEN,
  invalid: 'invalid-token',
};

export async function sendRequest(baseUrl: string, request: HttpRequest, token?: string) {
  const { method, path, body = null, form, headers } = request;
  const text = body === null || typeof body === 'string' ? body : JSON.stringify(body);
  const response = await fetch(baseUrl + path, {
    method,
    headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
    body: form ? new URLSearchParams(form) : text,
    redirect: 'manual',
  });
  const contentType = response.headers.get('Content-Type')?.split(';')[0] ?? null;
  return {
    status: response.status,
    contentType,
    location: response.headers.get('Location'),
    allowedOrigin: response.headers.get('Access-Control-Allow-Origin'),
    body: contentType === 'application/json' ? await response.json() : await response.text(),
  };
}

export async function registerDevice(hub: FakeHub, deviceName = 'Health') {
  const body = {
    app_id: 'app.vitalume',
    app_name: 'Vitalume',
    app_version: '2.0.0',
    device_id: deviceName,
    device_name: deviceName,
    manufacturer: 'Vitalume',
    model: 'iPhone',
    os_name: 'iOS',
    os_version: '26.1',
    supports_encryption: true,
  };
  await sendRequest(
    hub.url,
    { method: 'POST', path: '/api/mobile_app/registrations', body },
    NON_ADMIN_TOKEN,
  );
  return hub.listDevices().at(-1)!;
}

export async function sendWebhook(
  baseUrl: string,
  { webhookId, secret }: Pick<Device, 'webhookId' | 'secret'>,
  { type, data }: { type: string; data: unknown },
) {
  const { status, body } = await sendRequest(baseUrl, {
    method: 'POST',
    path: `/api/webhook/${webhookId}`,
    body: { type, ...encryptPayload(data, secret) },
  });
  const isEncrypted = body.encrypted === true;
  return {
    status,
    isEncrypted,
    body: isEncrypted ? decryptPayload(body.encrypted_data, secret) : body,
  };
}

async function receiveMessage(socket: WebSocket) {
  const [data] = await once(socket, 'message');
  return JSON.parse(String(data));
}

export async function openSocket(
  baseUrl: string,
  token?: string,
  headers?: Record<string, string>,
) {
  const socket = new WebSocket(`${baseUrl}/api/websocket`, { headers });
  const authRequiredMessage = await receiveMessage(socket);
  socket.send(JSON.stringify({ type: 'auth', access_token: token }));
  return { socket, authRequiredMessage, authResultMessage: await receiveMessage(socket) };
}

/** Sends `command` on a new socket. Returns the result message, or "socket closed". */
export async function sendCommand(baseUrl: string, command: object, token?: string) {
  const { socket } = await openSocket(baseUrl, token);
  socket.send(JSON.stringify({ id: 1, ...command }));
  return Promise.race([receiveMessage(socket), once(socket, 'close').then(() => 'socket closed')]);
}
