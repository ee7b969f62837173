import { z } from 'zod';

import { metricKeySchema } from '@/metrics/catalog';

import { createListSchema, createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

const readingSchema = z.object({
  metricKey: metricKeySchema,
  /** In the metric's catalog unit. */
  value: z.number(),
  sampleEnd: z.number(),
});

const schema = z.object({
  readings: createListSchema(readingSchema),
  /** The fingerprint of each metric's last sync read at the time of its watch reading. */
  fingerprints: z.partialRecord(metricKeySchema, z.string()).catch({}),
});

export type WatchReadingStore = PersistedStore<z.infer<typeof schema>>;

/** Holds the readings on the watch, which often launches the app while the phone is locked. */
export function createWatchReadingStore(storage: KeyValueStorage): WatchReadingStore {
  return createPersistedStore({ storage, key: 'vitalume.watchReadings', schema });
}
