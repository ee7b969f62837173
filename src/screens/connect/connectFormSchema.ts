import { z } from 'zod';

import { accessTokenSchema } from '@/hub/accessToken';
import { createHubUrlSchema } from '@/hub/hubAddress';

export const connectFormSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('local'),
    baseUrl: createHubUrlSchema('local'),
    token: accessTokenSchema,
  }),
  z.object({
    kind: z.literal('remote'),
    baseUrl: createHubUrlSchema('remote'),
    token: accessTokenSchema,
  }),
]);
