import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '@/scheduling/serialQueue';

import type { KeyValueStorage } from './KeyValueStorage';

/** A zustand store that is read and written explicitly. Each method rejects when storage fails. */
export interface PersistedStore<State> extends StoreApi<State> {
  /** Until this succeeds, writes are refused, so defaults never replace unread data. */
  loadState(): Promise<void>;
  /** Writes the changes made with `setState`, if there are any. */
  saveState(): Promise<void>;
  /** Writes the change first and applies it afterwards, so a failed write changes nothing. */
  commitChange(getChange: (state: State) => Partial<State>): Promise<void>;
  /** Deletes the stored data, restores the defaults, and refuses writes until `loadState`. */
  deleteState(): Promise<void>;
}

interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  version: number;
  /** Gives each field a `.catch()` value, which is its default and replaces an invalid value. */
  schema: z.ZodType<State>;
}

export function createPersistedStore<State extends object>({
  storage,
  key,
  version,
  schema,
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const store = createStore<State>(() => schema.parse({}));
  const envelopeSchema = z.object({ version: z.literal(version), state: schema });
  const backupKey = `${key}.unreadable`;
  const enqueueTask = createSerialQueue();
  let isLoaded = false;
  let savedState: State | null = null;

  async function applyStoredText(text: string): Promise<void> {
    try {
      savedState = envelopeSchema.parse(JSON.parse(text)).state;
    } catch {
      // Corrupt data, or data of an unknown version, is kept for recovery and does not block launch.
      await storage.setItem(backupKey, text);
      return;
    }
    store.setState(savedState, true);
  }

  async function writeState(state: State): Promise<void> {
    if (!isLoaded) throw new Error(`Cannot write key=${key}: its state is not loaded`);
    await storage.setItem(key, JSON.stringify({ version, state }));
    savedState = state;
  }

  return {
    ...store,
    loadState: () =>
      enqueueTask(async () => {
        const text = await storage.getItem(key);
        if (text !== null) await applyStoredText(text);
        isLoaded = true;
      }),
    saveState: () =>
      enqueueTask(async () => {
        if (store.getState() !== savedState) await writeState(store.getState());
      }),
    commitChange: (getChange) =>
      enqueueTask(async () => {
        await writeState({ ...store.getState(), ...getChange(store.getState()) });
        store.setState(getChange);
      }),
    deleteState: () =>
      enqueueTask(async () => {
        isLoaded = false;
        await storage.removeItem(backupKey);
        await storage.removeItem(key);
        savedState = null;
        store.setState(store.getInitialState(), true);
      }),
  };
}
