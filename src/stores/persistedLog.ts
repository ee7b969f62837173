import { range, sort } from 'd3-array';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '@/scheduling/serialQueue';

import type { Diagnostics } from './diagnostics';
import {
  createListSchema,
  createPersistedStore,
  type Migration,
  type PersistedStore,
} from './persistedStore';
import { type KeyValueStorage, StorageError } from './storage';

/** The number of consecutive entries that share a storage key. An append rewrites only that key. */
const SEGMENT_LENGTH = 32;

/** `id` increases with each entry. */
export type StoredEntry<Entry> = Entry & { id: number };

/** A bounded list that is stored in segments. */
export interface PersistedLog<Entry> {
  /** `entries` is newest first, and null until it has loaded. */
  store: StoreApi<{ entries: StoredEntry<Entry>[] | null }>;
  /** The entry appears with the next `saveEntries`. */
  addEntry: (entry: Entry) => void;
  /** Loads the log if necessary, and stores the added entries. A failed write is reported. */
  saveEntries: () => Promise<void>;
  /** Rejects when storage fails. */
  deleteEntries: () => Promise<void>;
}

export interface LogServices extends Pick<Diagnostics, 'reportError' | 'reportUnreadableKeys'> {
  storage: KeyValueStorage;
}

interface LogFormat<Entry> {
  key: string;
  entrySchema: z.ZodType<StoredEntry<Entry>>;
  migrations: readonly Migration[];
  /** Part of the stored format, because it determines the keys. */
  segmentCount: number;
  /** Returns `entries` with `entry` first. It can remove entries that `entry` replaces. */
  insertEntry: (entries: StoredEntry<Entry>[], entry: StoredEntry<Entry>) => StoredEntry<Entry>[];
  /** Returns the entries to keep. */
  evictEntries: (entries: StoredEntry<Entry>[]) => StoredEntry<Entry>[];
}

export function createPersistedLog<Entry extends object>(
  { storage, reportError, reportUnreadableKeys }: LogServices,
  { key, entrySchema, migrations, segmentCount, insertEntry, evictEntries }: LogFormat<Entry>,
): PersistedLog<Entry> {
  type Segment = PersistedStore<{ entries: StoredEntry<Entry>[] }>;

  const store = createStore<{ entries: StoredEntry<Entry>[] | null }>(() => ({ entries: null }));
  const schema = z.object({ entries: createListSchema(entrySchema) });
  // `key` can hold a whole log of version 1. As the last segment, it is not rewritten for long.
  const segmentKeys = [...range(1, segmentCount).map((number) => `${key}.${number}`), key];
  const segments = segmentKeys.map((segmentKey) =>
    createPersistedStore({ storage, key: segmentKey, schema, migrations }),
  );
  const unsavedSegments = new Set<Segment>();
  const addedEntries: Entry[] = [];
  const enqueueTask = createSerialQueue();

  async function loadSegment(segment: Segment): Promise<void> {
    try {
      if ((await segment.loadState()) === 'unreadable') reportUnreadableKeys([key]);
    } catch (error) {
      if (error instanceof StorageError) throw error;
      // Android cannot read a value above 2 MB, and can still delete it.
      reportUnreadableKeys([key]);
      await segment.deleteState();
      await segment.loadState();
    }
  }

  async function loadEntries(): Promise<StoredEntry<Entry>[]> {
    await Promise.all(segments.map(loadSegment));
    const entries = segments.flatMap((segment) => segment.getState().entries);
    return evictEntries(sort(entries, (entry) => -entry.id));
  }

  /** An evicted entry stays in its segment until that changes, and is evicted again on loading. */
  function updateSegments(oldEntries: StoredEntry<Entry>[], entries: StoredEntry<Entry>[]): void {
    const oldSet = new Set(oldEntries);
    const keptSet = new Set(entries);
    const newEntries = entries.filter((entry) => !oldSet.has(entry));
    const isReplaced = (entry: StoredEntry<Entry>): boolean =>
      oldSet.has(entry) && !keptSet.has(entry);

    segments.forEach((segment, index) => {
      const storedEntries = segment.getState().entries;
      const additions = newEntries.filter(
        ({ id }) => Math.floor(id / SEGMENT_LENGTH) % segmentCount === index,
      );
      if (additions.length === 0 && !storedEntries.some(isReplaced)) return;
      segment.setState({
        entries: [...additions, ...storedEntries.filter((entry) => keptSet.has(entry))],
      });
      unsavedSegments.add(segment);
    });
  }

  async function writeEntries(): Promise<void> {
    if (!store.getState().entries) store.setState({ entries: await loadEntries() });

    if (addedEntries.length > 0) {
      const oldEntries = store.getState().entries ?? [];
      let entries = oldEntries;
      for (const entry of addedEntries.splice(0)) {
        entries = insertEntry(entries, { ...entry, id: Math.max(entries[0]?.id ?? 0, 0) + 1 });
      }
      updateSegments(oldEntries, entries);
      store.setState({ entries: evictEntries(entries) });
    }

    for (const segment of unsavedSegments) {
      await segment.saveState();
      unsavedSegments.delete(segment);
    }
  }

  return {
    store,
    addEntry: (entry) => void addedEntries.push(entry),

    // After a failure the entries stay in memory, and the next call writes them.
    saveEntries: () =>
      enqueueTask(writeEntries).catch((error: unknown) => reportError(error, 'saveLog')),

    deleteEntries: () =>
      enqueueTask(async () => {
        addedEntries.length = 0;
        unsavedSegments.clear();
        try {
          await Promise.all(segments.map((segment) => segment.deleteState()));
        } finally {
          store.setState({ entries: await loadEntries() });
        }
      }),
  };
}
