import { z } from 'zod';

import { type Connection, connectionSchema } from '@/hub/connection';
import { HubError } from '@/hub/HubError';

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

/** Throws after a disconnect, so that an action in progress writes nothing back to the keychain. */
export function requireConnection({ connection }: { connection: Connection | null }): Connection {
  if (!connection) throw new HubError('cancelled');
  return connection;
}

/** Saves the fields that `getChange` returns. Rejects with `cancelled` without a connection. */
export function updateConnection(
  connectionStore: ConnectionStore,
  getChange: (connection: Connection) => Partial<Connection>,
): Promise<void> {
  return connectionStore.commitChange((state) => {
    const connection = requireConnection(state);
    return { connection: { ...connection, ...getChange(connection) } };
  });
}
