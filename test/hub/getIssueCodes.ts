import type { z } from 'zod';

export function getIssueCodes(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input).error?.issues.map((issue) => issue.message) ?? [];
}
