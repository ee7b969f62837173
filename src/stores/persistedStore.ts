import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '@/scheduling/serialQueue';

import { type KeyValueStorage, StorageError } from './storage';

/** A zustand store that is read and written explicitly. Each method rejects when storage fails. */
export interface PersistedStore<State> extends StoreApi<State> {
  key: string;
  /**
   * Until this succeeds, writes are refused, so defaults never replace unread data. Resolves with
   * `unreadable` when any stored value was invalid; the original text is then in `<key>.unreadable`.
   */
  loadState(): Promise<'intact' | 'unreadable'>;
  /** Writes the changes made with `setState`, if there are any. */
  saveState(): Promise<void>;
  /** Writes the change first and applies it afterwards, so a failed write changes nothing. */
  commitChange(getChange: (state: State) => Partial<State>): Promise<void>;
  /** Deletes the stored data, restores the defaults, and refuses writes until `loadState`. */
  deleteState(): Promise<void>;
}

/** Converts the state of one format version to the next. It throws when it cannot read `state`. */
export type Migration = (state: unknown) => unknown;

interface StoreFormat<State> {
  /** Gives each field a `.catch()` value, which is its default and replaces an invalid value. */
  schema: z.ZodType<State>;
  /** The first converts version 1 to 2, so the current version is `migrations.length + 1`. */
  migrations?: readonly Migration[];
}

interface PersistedStoreOptions<State> extends StoreFormat<State> {
  storage: KeyValueStorage;
  key: string;
}

interface ParsedState<State> {
  state: State;
  isIntact: boolean;
  wasMigrated: boolean;
}

const envelopeSchema = z.object({ version: z.int().positive(), state: z.unknown() });

/** Returns the schema of a stored list, in which one invalid item does not discard the others. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}

/** Returns whether `parsed` has every value of `stored`. It can have more: the defaults. */
function containsValues(parsed: unknown, stored: unknown): boolean {
  if (stored === undefined || parsed === stored) return true;
  if (typeof parsed !== 'object' || typeof stored !== 'object' || !parsed || !stored) return false;
  return Object.entries(stored).every(([name, value]) =>
    containsValues(Reflect.get(parsed, name), value),
  );
}

function parseStoredText<State>(
  text: string,
  { schema, migrations = [] }: StoreFormat<State>,
): ParsedState<State> {
  try {
    const { version, state: storedState } = envelopeSchema.parse(JSON.parse(text));
    if (version > migrations.length + 1) throw new RangeError(`Unknown version=${version}`);

    const dueMigrations = migrations.slice(version - 1);
    const migratedState = dueMigrations.reduce((state, migrate) => migrate(state), storedState);
    const state = schema.parse(migratedState);
    const isIntact = containsValues(state, migratedState);
    return { state, isIntact, wasMigrated: dueMigrations.length > 0 };
  } catch {
    return { state: schema.parse({}), isIntact: false, wasMigrated: false };
  }
}

export function createPersistedStore<State extends object>({
  storage,
  key,
  schema,
  migrations = [],
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const store = createStore<State>(() => schema.parse({}));
  const backupKey = `${key}.unreadable`;
  const enqueueTask = createSerialQueue();
  let isLoaded = false;
  let savedState: State | null = null;

  async function writeState(state: State): Promise<void> {
    if (!isLoaded) throw new Error(`Cannot write key=${key}: its state is not loaded`);
    const text = JSON.stringify({ version: migrations.length + 1, state });
    try {
      await storage.setItem(key, text);
    } catch (cause) {
      throw new StorageError(`Cannot write key=${key}`, { cause });
    }
    savedState = state;
  }

  async function loadState(): Promise<'intact' | 'unreadable'> {
    const text = await storage.getItem(key);
    if (text === null) {
      isLoaded = true;
      return 'intact';
    }

    const { state, isIntact, wasMigrated } = parseStoredText(text, { schema, migrations });
    if (!isIntact) await storage.setItem(backupKey, text);
    store.setState(state, true);
    savedState = state;
    isLoaded = true;
    if (wasMigrated || !isIntact) await writeState(state);
    return isIntact ? 'intact' : 'unreadable';
  }

  return {
    ...store,
    key,
    loadState: () => enqueueTask(loadState),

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

/** Loads `stores`, and returns the keys of those with unreadable data. */
export async function loadStores(
  stores: readonly Pick<PersistedStore<unknown>, 'key' | 'loadState'>[],
): Promise<string[]> {
  const results = await Promise.all(stores.map((store) => store.loadState()));
  return stores.filter((_, index) => results[index] === 'unreadable').map((store) => store.key);
}
