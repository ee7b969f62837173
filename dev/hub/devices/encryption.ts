import { randomBytes } from 'node:crypto';

import { xsalsa20poly1305 } from '@noble/ciphers/salsa.js';
import { z } from 'zod';

export interface WebhookMessage {
  type: string;
  data: unknown;
}

const NONCE_LENGTH = 24;

const envelopeSchema = z.object({ type: z.string(), encrypted_data: z.base64() });

/** Returns a body whose `encrypted_data` is the nonce followed by the NaCl secretbox of the JSON. */
export function encryptPayload(payload: unknown, secret: string): object {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = xsalsa20poly1305(Buffer.from(secret, 'hex'), nonce);
  const ciphertext = cipher.encrypt(Buffer.from(JSON.stringify(payload)));
  return { encrypted: true, encrypted_data: Buffer.concat([nonce, ciphertext]).toString('base64') };
}

/** Throws when `encryptedData` is not JSON that was encrypted with `secret`. */
export function decryptPayload(encryptedData: string, secret: string): unknown {
  const bytes = Buffer.from(encryptedData, 'base64');
  const cipher = xsalsa20poly1305(Buffer.from(secret, 'hex'), bytes.subarray(0, NONCE_LENGTH));
  return JSON.parse(Buffer.from(cipher.decrypt(bytes.subarray(NONCE_LENGTH))).toString());
}

/** Returns null for a request body that the hub ignores. */
export function decryptMessage(body: unknown, secret: string): WebhookMessage | null {
  try {
    const envelope = envelopeSchema.parse(body);
    const data = decryptPayload(envelope.encrypted_data, secret);
    return data === null ? null : { type: envelope.type, data };
  } catch {
    return null;
  }
}
