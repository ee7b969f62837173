import { z } from 'zod';

import { HUB_ERROR_CODES } from '@/hub/HubError';
import { metricKeySchema } from '@/metrics/catalog';
import { sensorKeySchema, unitSchema } from '@/metrics/sensors';

import {
  createPersistedLog,
  type LogServices,
  type PersistedLog,
  type StoredEntry,
} from './persistedLog';

export const MAX_LOG_ENTRY_COUNT = 2000;
/** A day of successful pushes would otherwise evict the failure that the user is looking for. */
const PROTECTED_FAILURE_COUNT = 200;

const codeSchema = z.enum([
  'sent',
  'saved',
  'accessDenied',
  'readFailed',
  'writeFailed',
  'outOfRange',
  'earlierDate',
  'entityBound',
  'entityConflict',
  'entityDisabled',
  'attemptsExhausted',
  'entityMissing',
  'outsideAcceptedRange',
  'invalidSample',
  'unconvertibleUnit',
  'weightJump',
  'pressureOrder',
  'incompleteReading',
  'historyFailed',
  'historyExpired',
  ...HUB_ERROR_CODES,
]);

const entrySchema = z.object({
  at: z.number(),
  direction: z.enum(['push', 'pull']),
  metricKey: metricKeySchema,
  /** In the metric's catalog unit, as are `diastolicValue` and `range`. */
  value: z.number().nullable(),
  diastolicValue: z.number().optional(),
  /** The unit in which the value was sent. */
  unit: unitSchema.optional(),
  /** Set when the entry is about a further sensor of the metric. */
  sensorKey: sensorKeySchema.optional(),
  result: z.enum(['ok', 'failed', 'skipped']),
  code: codeSchema,
  /** The number of occurrences, when there was more than one. `at` is the time of the last. */
  count: z.number().optional(),
  bindingId: z.string().optional(),
  bindingName: z.string().optional(),
  range: z.object({ min: z.number(), max: z.number() }).optional(),
  /** The unit of a hub sensor that could not be converted. */
  sourceUnit: z.string().optional(),
  attemptCount: z.number().optional(),
  httpStatus: z.number().nullable().optional(),
});

export type LogEvent = z.infer<typeof entrySchema>;
export type SyncLogEntry = StoredEntry<LogEvent>;
export type SyncLog = PersistedLog<LogEvent>;

const VERSION_1_CODES: Partial<Record<string, LogEvent['code']>> = {
  noAccess: 'accessDenied',
  tokenRejected: 'unauthorized',
  hubUnreachable: 'unreachable',
};

const version1Schema = z.object({
  entries: z.array(
    z.looseObject({ message: z.looseObject({ key: z.string(), unit: z.string().optional() }) }),
  ),
});

function migrateVersion1(state: unknown): unknown {
  const entries = version1Schema.parse(state).entries.map((entry, index) => {
    const { message, ...fields } = entry;
    const { key, unit: sourceUnit, ...details } = message;
    return { ...fields, ...details, id: -index, code: VERSION_1_CODES[key] ?? key, sourceUnit };
  });
  return { entries };
}

const SOURCE_FIELDS = ['direction', 'metricKey', 'sensorKey', 'bindingId'] as const;
const CONTENT_FIELDS = ['code', 'value', 'diastolicValue', 'unit', 'httpStatus'] as const;

/** An entry that repeats the previous one of its source replaces it, with their total count. */
function insertEntry(entries: SyncLogEntry[], entry: SyncLogEntry): SyncLogEntry[] {
  const previousEntry = entries.find((other) =>
    SOURCE_FIELDS.every((name) => other[name] === entry[name]),
  );
  const isRepeat =
    previousEntry && CONTENT_FIELDS.every((name) => previousEntry[name] === entry[name]);
  if (!isRepeat) return [entry].concat(entries);

  const count = (previousEntry.count ?? 1) + (entry.count ?? 1);
  return [{ ...entry, count }, ...entries.filter((other) => other !== previousEntry)];
}

function evictEntries(entries: SyncLogEntry[]): SyncLogEntry[] {
  if (entries.length <= MAX_LOG_ENTRY_COUNT) return entries;

  const failures = entries.filter((entry) => entry.result === 'failed');
  const keptEntries = new Set(failures.slice(0, PROTECTED_FAILURE_COUNT));
  for (const entry of entries) {
    if (keptEntries.size < MAX_LOG_ENTRY_COUNT) keptEntries.add(entry);
  }
  return entries.filter((entry) => keptEntries.has(entry));
}

export function createSyncLog(services: LogServices): SyncLog {
  return createPersistedLog<LogEvent>(services, {
    key: 'vitalume.log',
    entrySchema: entrySchema.extend({ id: z.number() }),
    migrations: [migrateVersion1],
    segmentCount: 64,
    insertEntry,
    evictEntries,
  });
}
