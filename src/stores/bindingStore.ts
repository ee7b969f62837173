import { z } from 'zod';

import { type Binding, bindingSchema } from '@/bindings/binding';

import { migrateVersion1Bindings } from './bindingMigration';
import { createListSchema, createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

const schema = z.object({
  bindings: createListSchema(bindingSchema),
  /** The highest version with which a sample was written. */
  syncVersion: z.number().catch(0),
});

export type BindingState = z.infer<typeof schema>;
export type BindingStore = PersistedStore<BindingState>;

export function createBindingStore(storage: KeyValueStorage): BindingStore {
  return createPersistedStore({
    storage,
    key: 'vitalume.bindings',
    schema,
    migrations: [migrateVersion1Bindings],
  });
}

export function findBinding(store: BindingStore, bindingId: string): Binding | undefined {
  return store.getState().bindings.find(({ id }) => id === bindingId);
}

/** Stores the result of `getNextBinding` in place of the binding with the ID `bindingId`. */
export function commitBinding(
  store: BindingStore,
  bindingId: string,
  getNextBinding: (binding: Binding) => Binding,
): Promise<void> {
  return store.commitChange(({ bindings }) => ({
    bindings: bindings.map((binding) =>
      binding.id === bindingId ? getNextBinding(binding) : binding,
    ),
  }));
}
