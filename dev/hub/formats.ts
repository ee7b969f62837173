import { randomBytes } from 'node:crypto';
import { STATUS_CODES } from 'node:http';

import { transliterate } from 'transliteration';
import { z } from 'zod';

export const ENTITY_ID_PATTERN = /^[a-z0-9]+(_[a-z0-9]+)*\.[a-z0-9]+(_[a-z0-9]+)*$/;

export function createHexId(byteCount = 16): string {
  return randomBytes(byteCount).toString('hex');
}

export function createSlug(text: string): string {
  const words = transliterate(text)
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return words?.join('_') ?? 'unknown';
}

/** The schema parses an ISO 8601 time with an offset into epoch milliseconds. */
export function createTimestampSchema(errorMessage: string): z.ZodType<number, string> {
  return z.iso
    .datetime({ offset: true, error: errorMessage })
    .transform((text) => Date.parse(text));
}

/** Formats `time` as Python's `isoformat` does: with microseconds, unless they are zero. */
export function formatTimestamp(time: number): string {
  return new Date(time).toISOString().replace('Z', '000+00:00').replace('.000000', '');
}

/** Returns the hub's default error body, such as "404: Not Found". */
export function formatStatusText(status: number): string {
  return `${status}: ${STATUS_CODES[status] ?? 'Error'}`;
}

/** Returns the parsed JSON, `text` when it is not JSON, or null when it is empty. */
export function parseBody(text: string): unknown {
  if (text === '') return null;
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}
