import { z } from 'zod';

import { createListSchema } from './createListSchema';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import type { KeyValueStorage } from './KeyValueStorage';

const connectionSchema = z.object({
  kind: z.enum(['local', 'remote']),
  baseUrl: z.string(),
  token: z.string(),
  /** An https address of the same hub, for when a local `baseUrl` cannot be used. */
  remoteUrl: z.string().nullable().catch(null),
  /** The /24 subnets of the Wi-Fi networks on which plain http is allowed. */
  homeSubnets: createListSchema(z.string()),
  /** False until the user continues from Health permissions. Nothing syncs before that. */
  isSetupComplete: z.boolean().catch(false),
});

const schema = z.object({ connection: connectionSchema.nullable().default(null) });

export type Connection = z.infer<typeof connectionSchema>;
export type ConnectionStore = PersistedStore<z.infer<typeof schema>>;

/** The connection is one keychain item, so an interrupted edit cannot mix two hubs' credentials. */
export function createConnectionStore(secureStorage: KeyValueStorage): ConnectionStore {
  return createPersistedStore({
    storage: secureStorage,
    key: 'vitalume.connection',
    version: 1,
    schema,
  });
}
