import { xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { base64, hex, utf8 } from '@scure/base';
import { z } from 'zod';

import type { HubDevice } from './connection';
import { HubError } from './HubError';
import { assertSuccessStatus, type HubAddress, parseJsonOrText, sendHubRequest } from './hubHttp';

const NONCE_BYTE_COUNT = 24;
const CHALLENGE_BYTE_COUNT = 16;
const CHALLENGE_TEMPLATE = 'ok';

/** A request to the `mobile_app` webhook. */
export type WebhookMessage =
  | { type: 'render_template'; data: Record<string, { template: string; variables?: object }> }
  | { type: 'update_sensor_states'; data: object[] }
  | { type: 'register_sensor' | 'update_registration' | 'get_config'; data: object };

/** A device's webhook at one of the hub's addresses. */
export interface Webhook {
  address: HubAddress;
  device: Pick<HubDevice, 'webhookId' | 'secret'>;
  getRandomBytes: (byteCount: number) => Uint8Array;
}

/** A message with a random key, and what the hub's response has under that key. */
interface Challenge {
  data: object;
  responseSchema: z.ZodType;
}

const envelopeSchema = z.object({ encrypted_data: z.string() });

/** Returns the base64 of `nonce` followed by the NaCl secretbox of `payload`'s JSON. */
export function encryptPayload(payload: unknown, secret: string, nonce: Uint8Array): string {
  const cipher = xsalsa20poly1305(hex.decode(secret), nonce);
  const ciphertext = cipher.encrypt(utf8.decode(JSON.stringify(payload)));
  return base64.encode(concatBytes(nonce, ciphertext));
}

/** Returns undefined when `encryptedData` was not encrypted with `secret`. */
export function decryptPayload(encryptedData: string, secret: string): unknown {
  try {
    const bytes = base64.decode(encryptedData);
    const cipher = xsalsa20poly1305(hex.decode(secret), bytes.slice(0, NONCE_BYTE_COUNT));
    return parseJsonOrText(utf8.encode(cipher.decrypt(bytes.slice(NONCE_BYTE_COUNT))));
  } catch {
    return undefined;
  }
}

/** Returns whether the response to `message` proves that the peer holds the secret now. */
export function carriesChallenge({ type }: WebhookMessage): boolean {
  return type === 'render_template' || type === 'update_sensor_states';
}

function createChallenge(message: WebhookMessage, key: string): Challenge {
  switch (message.type) {
    case 'render_template':
      return {
        data: { ...message.data, [key]: { template: CHALLENGE_TEMPLATE } },
        responseSchema: z.literal(CHALLENGE_TEMPLATE),
      };
    case 'update_sensor_states':
      // The hub reports a sensor that is not registered, and stores nothing for it.
      return {
        data: [...message.data, { type: 'sensor', unique_id: key, state: 0 }],
        responseSchema: z.object({ success: z.literal(false) }),
      };
    default:
      return { data: message.data, responseSchema: z.undefined() };
  }
}

/**
 * Sends `message` encrypted and without a token, and returns the decrypted response. Rejects with
 * `deviceRemoved` when the peer does not know the webhook, and with `notConfirmed` when the
 * response is not encrypted, is the reflected request, or belongs to an earlier challenge.
 */
export async function sendWebhookMessage<Result>(
  { address, device, getRandomBytes }: Webhook,
  message: WebhookMessage,
  resultSchema: z.ZodType<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const challengeKey = `c-${hex.encode(getRandomBytes(CHALLENGE_BYTE_COUNT))}`;
  const challenge = createChallenge(message, challengeKey);
  const sentData = encryptPayload(challenge.data, device.secret, getRandomBytes(NONCE_BYTE_COUNT));
  const response = await sendHubRequest(address, {
    method: 'POST',
    path: `/api/webhook/${encodeURIComponent(device.webhookId)}`,
    body: { type: message.type, encrypted: true, encrypted_data: sentData },
    signal,
  });

  const { status, body } = response;
  if (status === 410 || (status === 200 && body === '')) {
    throw new HubError('deviceRemoved', status);
  }
  assertSuccessStatus(response);
  if (typeof body === 'string') throw new HubError('notAHub', status);

  const receivedData = envelopeSchema.safeParse(body).data?.encrypted_data;
  if (!receivedData || receivedData === sentData) throw new HubError('notConfirmed', status);
  const payload = z.looseObject({}).safeParse(decryptPayload(receivedData, device.secret)).data;
  if (!payload) throw new HubError('notConfirmed', status);

  const { [challengeKey]: challengeResponse, ...resultFields } = payload;
  const result = resultSchema.safeParse(resultFields);
  if (!result.success || !challenge.responseSchema.safeParse(challengeResponse).success) {
    throw new HubError('notConfirmed', status);
  }
  return result.data;
}

/** Resolves when the peer proves that it holds the device's secret. It changes nothing on the hub. */
export async function sendChallenge(webhook: Webhook, signal?: AbortSignal): Promise<void> {
  await sendWebhookMessage(webhook, { type: 'render_template', data: {} }, z.unknown(), signal);
}
