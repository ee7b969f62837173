import { z } from 'zod';

import { logMessage } from '@/i18n/locales/en/logMessage';
import { metricKeySchema } from '@/metrics/catalog';

import { createListSchema, createPersistedStore, type PersistedStore } from './persistedStore';
import type { KeyValueStorage } from './storage';

export const MAX_LOG_ENTRY_COUNT = 2000;

const MESSAGE_KEYS = Object.keys(logMessage) as (keyof typeof logMessage)[];

const messageSchema = z.object({
  key: z.enum(MESSAGE_KEYS),
  bindingName: z.string().optional(),
  /** In the metric's catalog unit. */
  range: z.object({ min: z.number(), max: z.number() }).optional(),
  unit: z.string().optional(),
  attemptCount: z.number().optional(),
  httpStatus: z.number().nullable().optional(),
});

const entrySchema = z.object({
  id: z.string(),
  at: z.number(),
  direction: z.enum(['push', 'pull']),
  metricKey: metricKeySchema,
  /** In the metric's catalog unit. */
  value: z.number().nullable(),
  result: z.enum(['ok', 'failed', 'skipped']),
  message: messageSchema,
});

const schema = z.object({
  /** Newest first. */
  entries: createListSchema(entrySchema),
});

/** A translation key and its parameters, so that an entry follows the language and the units. */
export type LogMessage = z.infer<typeof messageSchema>;
export type SyncLogEntry = z.infer<typeof entrySchema>;
export type LogStore = PersistedStore<z.infer<typeof schema>>;

export function createLogStore(storage: KeyValueStorage): LogStore {
  return createPersistedStore({ storage, key: 'vitalume.log', schema });
}

/** A skip, or a failure with no value, describes a condition that every sync run finds again. */
function isRepeatedCondition(entry: SyncLogEntry, entries: SyncLogEntry[]): boolean {
  if (entry.result !== 'skipped' && entry.value !== null) return false;
  const previousEntry = entries.find(
    ({ metricKey, direction }) => metricKey === entry.metricKey && direction === entry.direction,
  );
  return previousEntry?.message.key === entry.message.key;
}

/** Adds `entry` in memory. The caller saves the store. */
export function appendLogEntry(logStore: LogStore, entry: SyncLogEntry): void {
  const { entries } = logStore.getState();
  if (isRepeatedCondition(entry, entries)) return;
  logStore.setState({ entries: [entry, ...entries.slice(0, MAX_LOG_ENTRY_COUNT - 1)] });
}
