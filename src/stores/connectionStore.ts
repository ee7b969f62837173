import { z } from 'zod';

import { connectionSchema } from '@/hub/connection';

import { createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

const schema = z.object({ connection: connectionSchema.nullable().default(null) });

export type ConnectionStore = PersistedStore<z.infer<typeof schema>>;

/** The connection is one keychain item, so an interrupted edit cannot mix two hubs' credentials. */
export function createConnectionStore(secureStorage: KeyValueStorage): ConnectionStore {
  return createPersistedStore({
    storage: secureStorage,
    key: 'vitalume.connection',

    schema,
  });
}
