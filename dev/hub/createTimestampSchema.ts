import { z } from 'zod';

/** The schema parses an ISO 8601 time with an offset into epoch milliseconds. */
export function createTimestampSchema(errorMessage: string): z.ZodType<number, string> {
  return z.iso
    .datetime({ offset: true, error: errorMessage })
    .transform((text) => Date.parse(text));
}
