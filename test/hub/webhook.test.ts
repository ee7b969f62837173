import { randomBytes } from 'node:crypto';

import { z } from 'zod';

import {
  decryptPayload,
  encryptPayload,
  sendWebhookMessage,
  type WebhookMessage,
} from '@/hub/webhook';

import { setUpFakeHub } from '../support/setUpFakeHub';
import { registerBareDevice } from './registerBareDevice';
import { setUpStubServer } from './setUpStubServer';

/** From the hub's own library, for the key bytes 0 to 31 and a nonce of zeros. */
const TEST_VECTOR = {
  secret: '000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f',
  encryptedData: 'AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAApm04Sg0YrwoWldRb/M6WRTEsgzT7ydpAL3ZIe1cz268=',
};

const WEIGHT = { type: 'sensor', unique_id: 'weight', state: 71.4 };
const REGISTER: WebhookMessage = { type: 'register_sensor', data: { ...WEIGHT, name: 'Weight' } };
const UPDATE: WebhookMessage = { type: 'update_sensor_states', data: [WEIGHT] };
const RENDER: WebhookMessage = { type: 'render_template', data: { name: { template: 'Zoë' } } };

const hub = setUpFakeHub();
const otherHost = setUpStubServer();
let device: Awaited<ReturnType<typeof registerBareDevice>>;

beforeEach(async () => {
  device = await registerBareDevice(hub.url);
  hub.clearRequests();
});

function getRandomBytes(byteCount: number) {
  return new Uint8Array(randomBytes(byteCount));
}

function sendMessage(message: WebhookMessage, baseUrl = hub.url) {
  return sendWebhookMessage({ address: { baseUrl }, device, getRandomBytes }, message, z.unknown());
}

it('encrypts as the hub does', () => {
  expect(encryptPayload({ success: true }, TEST_VECTOR.secret, new Uint8Array(24))).toBe(
    TEST_VECTOR.encryptedData,
  );
});

it('decrypts what the hub encrypted', () => {
  expect(decryptPayload(TEST_VECTOR.encryptedData, TEST_VECTOR.secret)).toEqual({ success: true });
});

it('returns rendered templates without the challenge', async () => {
  expect(await sendMessage(RENDER)).toEqual({ name: 'Zoë' });
});

it('returns sensor results without the challenge', async () => {
  await sendMessage(REGISTER);

  expect(await sendMessage(UPDATE)).toEqual({ weight: { success: true } });
});

it('sends no readable value', async () => {
  await sendMessage(UPDATE);

  expect(hub.requests[0]?.rawBody).not.toMatch(/"weight"|71\.4/);
});

it('uses a new nonce for each message', async () => {
  await sendMessage(REGISTER);
  await sendMessage(REGISTER);

  expect(new Set(hub.requests.map(({ rawBody }) => rawBody)).size).toBe(2);
});

it('is not confirmed when the hub has another secret', async () => {
  device.secret = TEST_VECTOR.secret;

  await expect(sendMessage(REGISTER)).rejects.toMatchObject({ code: 'notConfirmed' });
});

it.each([
  [200, '', 'deviceRemoved'],
  [410, '', 'deviceRemoved'],
  [201, { success: true }, 'notConfirmed'],
  [200, { encrypted: true, encrypted_data: TEST_VECTOR.encryptedData }, 'notConfirmed'],
  [200, { encrypted: true, encrypted_data: 'not base64' }, 'notConfirmed'],
  [200, '<html>Log in</html>', 'notAHub'],
  [404, '<html>Not found</html>', 'proxyRefused'],
])('reports status %i with the body %j as %s', async (status, body, code) => {
  otherHost.setResponse(status, body);

  await expect(sendMessage(REGISTER, otherHost.url)).rejects.toMatchObject({ code });
});

it.each([REGISTER, UPDATE, RENDER])('is not confirmed by a reflected $type', async (message) => {
  otherHost.setListener((request, response) => request.pipe(response));

  await expect(sendMessage(message, otherHost.url)).rejects.toMatchObject({ code: 'notConfirmed' });
});

it.each([UPDATE, RENDER])('is not confirmed by a replayed response to $type', async (message) => {
  await sendMessage(message);
  const { path, rawBody } = hub.requests[0]!;
  const recordedResponse = await fetch(hub.url + path, { method: 'POST', body: rawBody });
  otherHost.setResponse(200, await recordedResponse.text());

  await expect(sendMessage(message, otherHost.url)).rejects.toMatchObject({ code: 'notConfirmed' });
});
